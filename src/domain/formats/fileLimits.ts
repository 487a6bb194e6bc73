import { FileError } from './fileError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Applies before and after decompression. */
export const MAX_RIDE_FILE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_WORKOUT_FILE_BYTES = BYTES_PER_MEGABYTE;

export function assertFileSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new FileError(`This file is over the limit of ${maxBytes / BYTES_PER_MEGABYTE} MB.`);
  }
}
