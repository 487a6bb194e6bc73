// Exports the production entry for every platform, and fails if it includes dev/ or test/ code.
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, sep } from 'node:path';
import { exportApp } from './exportApp';

const PLATFORMS = ['ios', 'android', 'web'] as const;

async function listSourcePaths(outputDirectory: string, platform: string): Promise<string[]> {
  const mapPaths = (await readdir(outputDirectory, { recursive: true })).filter(
    (path) => path.endsWith('.map') && path.split(sep).includes(platform),
  );
  const mapTexts = await Promise.all(
    mapPaths.map((path) => readFile(join(outputDirectory, path), 'utf8')),
  );
  return mapTexts.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

async function checkBundles() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'crankwise-bundles-'));
  // The Hermes compiler has no Linux binary for Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  try {
    await exportApp({
      entry: 'production',
      platforms: [...PLATFORMS],
      outputDirectory,
      extraArguments: ['--source-maps', ...(hasHermesCompiler ? [] : ['--no-bytecode'])],
    });
    for (const platform of PLATFORMS) {
      const sourcePaths = await listSourcePaths(outputDirectory, platform);
      if (!sourcePaths.includes('/src/entry.tsx'))
        throw new Error(`the ${platform} source maps do not list /src/entry.tsx`);
      const forbiddenPaths = sourcePaths.filter((path) =>
        /^\/(dev|test|server)\/|^\/src\/.*\.test\./.test(path),
      );
      if (forbiddenPaths.length > 0)
        throw new Error(`the ${platform} bundle includes ${forbiddenPaths.join(', ')}`);
      console.log(`${platform}: ${sourcePaths.length} modules, none from dev/, test/ or server/`);
    }
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

void checkBundles();
