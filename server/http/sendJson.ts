import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { Response } from 'express';

/** A smaller body fits into one TCP segment with its headers. */
const MIN_COMPRESSED_LENGTH = 1024;
/** Up to this length, gzip takes less main-thread time than passing the body to the thread pool. */
const MAX_SYNCHRONOUS_LENGTH = 32 * 1024;

const gzipInThreadPool = promisify(gzip);

/** Sends `value` as JSON, compressed if the client accepts gzip. */
export async function sendJson(response: Response, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  let body: string | Buffer = text;
  if (text.length >= MIN_COMPRESSED_LENGTH && response.req.acceptsEncodings('gzip')) {
    body = text.length <= MAX_SYNCHRONOUS_LENGTH ? gzipSync(text) : await gzipInThreadPool(text);
    response.setHeader('Content-Encoding', 'gzip').vary('Accept-Encoding');
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);
}
