import { createServer } from 'node:http';
import express, { Router } from 'express';
import type { Endpoint } from '@/domain/contract/endpoint';
import { createErrorHandler } from '@server/http/errorHandler';
import { HttpError } from '@server/http/httpError';
import { closeHttpServer, listenOnPort } from '@server/http/httpServer';
import { getRouterMethod } from '@server/http/implementEndpoint';
import { createJsonBodyParser } from '@server/http/jsonBody';
import { validateRequest } from '@server/http/validation';
import { createLogger } from '@server/logger';
import { faultsSchema } from './server/devApi';
import { createFaultInjector } from './server/faults';
import { addMemoryEndpoints, type HandleEndpoint } from './server/memoryEndpoints';

/**
 * A backend without a database, for testing the app's API layer. It serves one account from memory,
 * accepts any session token, and validates requests and responses with the contract.
 */
export async function startFakeBackend() {
  const faults = faultsSchema.parse({});
  const handlers = new Map<Endpoint, (request: never) => unknown>();
  const apiRouter = Router();

  /** Adds an endpoint, such as one of the coach's, or replaces its handler. */
  const handleEndpoint: HandleEndpoint = (endpoint, handleRequest) => {
    handlers.set(endpoint, handleRequest);
    apiRouter[getRouterMethod(endpoint)](
      endpoint.path,
      createJsonBodyParser(endpoint),
      (request, response) => {
        if (endpoint.access !== 'public' && !request.headers.authorization) {
          throw new HttpError('unauthenticated', 'The request has no Authorization header.');
        }
        const result = handlers.get(endpoint)!(validateRequest(endpoint, request) as never);
        response.json(endpoint.response.parse(result));
      },
    );
  };

  const state = addMemoryEndpoints(handleEndpoint);
  const httpServer = createServer(
    express().use(
      '/api',
      createFaultInjector(() => faults),
      apiRouter,
      createErrorHandler(createLogger('silent')),
    ),
  );
  const port = await listenOnPort(httpServer, 0, '127.0.0.1');
  return {
    url: `http://127.0.0.1:${port}`,
    /** Assign `delayMs`, `isOffline` or `refusalStatus`. */
    faults,
    state,
    handleEndpoint,
    stop: () => closeHttpServer(httpServer, 0),
  };
}
