import { Gunzip, Unzip, UnzipInflate } from 'fflate';
import { FileError } from '../fileError';
import { assertFileSize, MAX_RIDE_FILE_BYTES } from '../fileLimits';

// DEFLATE expands at most 1,032-fold, so one input chunk overshoots the limit by under 9 MB.
const INPUT_CHUNK_BYTES = 8192;

type ChunkHandler = (chunk: Uint8Array) => void;

/** Unpacks ZIP (Garmin Connect's export), then gzip (Strava's); returns other input as is. */
export function decompressRideFile(bytes: Uint8Array): Uint8Array {
  const isZip = bytes[0] === 0x50 && bytes[1] === 0x4b;
  const entryBytes = isZip ? inflateWithinLimit(bytes, createUnzip) : bytes;
  return entryBytes[0] === 0x1f && entryBytes[1] === 0x8b
    ? inflateWithinLimit(entryBytes, (handleChunk) => new Gunzip(handleChunk))
    : entryBytes;
}

function createUnzip(handleChunk: ChunkHandler): Unzip {
  let fitEntryCount = 0;
  const unzip = new Unzip((entry) => {
    if (!/\.fit(\.gz)?$/i.test(entry.name) || entry.name.startsWith('__MACOSX/')) return;
    if (++fitEntryCount > 1) {
      throw new FileError('This archive holds several rides. Unzip it and choose the FIT files.');
    }
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      handleChunk(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  return unzip;
}

function inflateWithinLimit(
  bytes: Uint8Array,
  createStream: (handleChunk: ChunkHandler) => Gunzip | Unzip,
): Uint8Array {
  const chunks: { chunk: Uint8Array; offset: number }[] = [];
  let byteCount = 0;
  const stream = createStream((chunk) => {
    chunks.push({ chunk, offset: byteCount });
    byteCount += chunk.length;
    assertFileSize(byteCount, MAX_RIDE_FILE_BYTES);
  });
  for (let start = 0; start < bytes.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
  }
  if (byteCount === 0) throw new FileError('This archive holds no FIT file.');

  const output = new Uint8Array(byteCount);
  for (const { chunk, offset } of chunks) output.set(chunk, offset);
  return output;
}
