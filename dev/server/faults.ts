import { setTimeout as sleep } from 'node:timers/promises';
import cookieParser from 'cookie-parser';
import express, { Router, type Request, type RequestHandler } from 'express';
import { createErrorHandler } from '@server/http/errorHandler';
import { HttpError } from '@server/http/httpError';
import { validateInput } from '@server/http/validation';
import { createLogger } from '@server/logger';
import { faultsSchema, type Faults } from './devApi';

const COOKIE_NAME = 'crankwise_faults';
const CODE_BY_STATUS = {
  401: 'unauthenticated',
  403: 'subscription_required',
  500: 'internal',
} as const;

function readFaults(request: Request): Faults {
  return faultsSchema.safeParse(request.cookies[COOKIE_NAME]).data ?? faultsSchema.parse({});
}

/** Delays, drops or refuses requests. */
export function createFaultInjector(getFaults: (request: Request) => Faults): RequestHandler {
  return async (request, _response, next) => {
    const { delayMs, isOffline, refusalStatus } = getFaults(request);
    if (delayMs > 0) await sleep(delayMs, null, { ref: false });
    if (isOffline) return void request.socket.destroy();
    if (refusalStatus) {
      throw new HttpError(CODE_BY_STATUS[refusalStatus], 'The simulator refused this request.');
    }
    next();
  };
}

/** Keeps the switches in a cookie, so that each browser has its own. */
export function createFaultsRouter(): Router {
  const router = Router().use(['/dev/faults', '/api'], cookieParser());

  router.get('/dev/faults', (request, response) => void response.json(readFaults(request)));
  router.put('/dev/faults', express.json(), (request, response) => {
    const faults = validateInput(faultsSchema, request.body, 'body');
    response.cookie(COOKIE_NAME, faults, { sameSite: 'strict' }).json(faults);
  });

  // A simulated 500 is not a defect, so it is not logged.
  return router.use(
    '/api',
    createFaultInjector(readFaults),
    createErrorHandler(createLogger('silent')),
  );
}
