import type { RequestHandler } from 'express';
import { MS_PER_DAY } from '@/domain/calendar';
import { sendFault } from './fault';

const WINDOWS_MS = [15 * 60_000, MS_PER_DAY];

/** `limits` has an entry for each of `WINDOWS_MS`. */
const QUOTAS = [
  { headerPrefix: 'X-RateLimit', limits: [200, 2000], methods: ['GET', 'POST'] },
  { headerPrefix: 'X-ReadRateLimit', limits: [100, 1000], methods: ['GET'] },
];

/** Strava's default limits, which cover all athletes of an application together. */
export function createStravaRateLimit(getEpochMs: () => number): RequestHandler {
  const requestCounts = new Map<string, number>();
  return (request, response, next) => {
    let isExceeded = false;
    for (const { headerPrefix, limits, methods } of QUOTAS) {
      const isCounted = methods.includes(request.method);
      const usage = WINDOWS_MS.map((windowMs) => {
        const key = [headerPrefix, windowMs, Math.floor(getEpochMs() / windowMs)].join();
        const requestCount = (requestCounts.get(key) ?? 0) + Number(isCounted);
        requestCounts.set(key, requestCount);
        return requestCount;
      });
      response
        .set(`${headerPrefix}-Limit`, limits.join())
        .set(`${headerPrefix}-Usage`, usage.join());
      isExceeded ||=
        isCounted && usage.some((requestCount, index) => requestCount > limits[index]!);
    }
    if (isExceeded) sendFault(response, 429, 'Application', 'rate limit', 'exceeded');
    else next();
  };
}
