/** A file cannot be read or written. `message` gives the cause in the rider's words. */
export class FileError extends Error {
  override name = 'FileError';
}
