import compression from 'compression';
import { Router, type RequestHandler, type Response } from 'express';
import type { Endpoint } from '@/domain/contract/endpoint';
import { createAuthenticator, type RiderSession } from '../auth/sessions';
import { createRedirectRouter } from '../connections/authorization';
import type { ServerContext } from '../context';
import type { ServerFeature } from '../feature';
import { HttpError } from './httpError';
import { getRouterMethod, type EndpointImplementation } from './implementEndpoint';
import { createJsonBodyParser } from './jsonBody';
import { createBodyBudget, createRateLimit } from './rateLimit';
import { validateRequest } from './validation';

/** A smaller response fits into TCP's initial window, so compressing it saves no round trip. */
const MIN_COMPRESSED_BYTES = 12 * 1024;

function getSession(response: Response): RiderSession | undefined {
  return response.locals.session as RiderSession | undefined;
}

const getUserId = (response: Response) => getSession(response)!.rider.id;

function createEndpointHandler(
  context: ServerContext,
  { endpoint, handleRequest }: EndpointImplementation,
): RequestHandler {
  return async (request, response) => {
    const input = { ...validateRequest(endpoint, request), ...getSession(response) };
    const result = await handleRequest(context, input as never);
    response.json(endpoint.response.parse(result ?? null));
  };
}

export function createApiRouter(context: ServerContext, features: ServerFeature[]): Router {
  const { requestsPerMinute } = context.settings;
  const anonymousRateLimit = createRateLimit(requestsPerMinute.anonymous);
  const riderLimits = [
    createRateLimit(requestsPerMinute.rider, {
      keyGenerator: (_request, response) => getUserId(response),
    }),
    createBodyBudget(getUserId),
  ];

  const authenticateRequest = createAuthenticator(context);

  function createAccessCheck({ access }: Endpoint): RequestHandler {
    return async (request, response, next) => {
      response.locals.session = await authenticateRequest(request.headers, access);
      next();
    };
  }

  const router = Router({ strict: true });
  router.use(compression({ threshold: MIN_COMPRESSED_BYTES }), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  router.get('/health', async (_request, response) => {
    await context.db.execute('select 1');
    response.json({ status: 'ok' });
  });

  for (const implementation of features.flatMap(({ endpoints = [] }) => endpoints)) {
    const { endpoint } = implementation;
    // The access check precedes the parser, so that only a rider can make it buffer a large body.
    router[getRouterMethod(endpoint)](endpoint.path, [
      ...(endpoint.access === 'public'
        ? [anonymousRateLimit]
        : [createAccessCheck(endpoint), ...riderLimits]),
      ...(endpoint.body ? [createJsonBodyParser(endpoint)] : []),
      createEndpointHandler(context, implementation),
    ]);
  }

  // Webhooks come in bursts from few addresses, so they precede the anonymous limit.
  for (const { createRouter } of features) if (createRouter) router.use(createRouter(context));
  router.use(anonymousRateLimit, createRedirectRouter(context), () => {
    throw new HttpError('not_found', 'No endpoint has this method and path.');
  });
  return router;
}
