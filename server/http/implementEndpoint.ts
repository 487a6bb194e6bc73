import type { Endpoint, EndpointRequest, EndpointResponse } from '@/domain/contract/endpoint';
import type { RiderSession } from '../auth/sessions';
import type { ServerContext } from '../context';

type HandlerRequest<E extends Endpoint> = EndpointRequest<E> &
  (E['access'] extends 'public' ? unknown : RiderSession);

type HandlerResult<E extends Endpoint> = [EndpointResponse<E>] extends [null]
  ? void | null
  : EndpointResponse<E>;

export interface EndpointImplementation {
  endpoint: Endpoint;
  handleRequest: (context: ServerContext, request: never) => unknown;
}

/**
 * `handleRequest` runs after the access check and validation, and refuses by throwing an
 * `HttpError`. Fields of its result that `endpoint.response` does not declare are not sent.
 */
export function implementEndpoint<E extends Endpoint>(
  endpoint: E,
  handleRequest: (
    context: ServerContext,
    request: HandlerRequest<E>,
  ) => HandlerResult<E> | Promise<HandlerResult<E>>,
): EndpointImplementation {
  return { endpoint, handleRequest };
}

export function getRouterMethod({ method }: Endpoint) {
  return method.toLowerCase() as Lowercase<Endpoint['method']>;
}
