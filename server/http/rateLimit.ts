import { rateLimit, type Options } from 'express-rate-limit';
import { HttpError } from './httpError';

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
