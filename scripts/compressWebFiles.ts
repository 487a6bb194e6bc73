import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(html|js|css|json|svg|wasm|ttf|ico|wav)$/;

async function compressFile(path: string): Promise<void> {
  const content = await readFile(path);
  // The highest Brotli quality would take half a minute for CanvasKit.
  const quality = path.endsWith('.wasm') ? 9 : constants.BROTLI_MAX_QUALITY;
  const [gzipContent, brotliContent] = await Promise.all([
    promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
    promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }),
  ]);
  await writeFile(`${path}.gz`, gzipContent);
  await writeFile(`${path}.br`, brotliContent);
}

/** Writes the `.gz` and `.br` variants that the server sends. */
export async function compressWebFiles(webDirectory: string): Promise<void> {
  const paths = await readdir(webDirectory, { recursive: true });
  await Promise.all(
    paths
      .filter((path) => COMPRESSIBLE_FILE_PATTERN.test(path))
      .map((path) => compressFile(join(webDirectory, path))),
  );
}
