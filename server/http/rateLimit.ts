import { finished } from 'node:stream';
import type { Request, RequestHandler, Response } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { MAX_RIDE_BODY_BYTES } from '@/domain/contract/rides';
import { HttpError } from './httpError';

const MAX_PENDING_BODY_BYTES = 2 * MAX_RIDE_BODY_BYTES;

/** Counts per process, and per IP address unless `options` has a `keyGenerator`. */
export function createRateLimit(requestsPerMinute: number, options?: Partial<Options>) {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError('rate_limited', 'Too many requests. Wait a minute and try again.')),
    ...options,
  });
}

/** A chunked body counts as the largest that a parser accepts. */
function getBodyByteCount({ headers }: Request): number {
  const byteCount = headers['transfer-encoding']
    ? Infinity
    : Number(headers['content-length'] ?? 0);
  return Math.min(byteCount, MAX_RIDE_BODY_BYTES);
}

/** Bounds the memory that the concurrent requests with one key can occupy. */
export function createBodyBudget(getKey: (response: Response) => string): RequestHandler {
  const pendingByteCounts = new Map<string, number>();

  function addBytes(key: string, byteCount: number): number {
    const totalByteCount = (pendingByteCounts.get(key) ?? 0) + byteCount;
    if (totalByteCount > 0) pendingByteCounts.set(key, totalByteCount);
    else pendingByteCounts.delete(key);
    return totalByteCount;
  }

  return (request, response, next) => {
    const [key, byteCount] = [getKey(response), getBodyByteCount(request)];
    if (byteCount === 0) return next();
    const isExceeded = addBytes(key, byteCount) > MAX_PENDING_BODY_BYTES;
    // Unlike a `close` listener, this also fires if the client has already disconnected.
    finished(response, () => addBytes(key, -byteCount));
    if (isExceeded) throw new HttpError('rate_limited', 'Too many large requests at once.');
    next();
  };
}
