import { z } from 'zod';

/** One API call. The server validates requests with it and the app validates responses. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Relative to `/api`, with `:name` for each key of `params`. */
  path: string;
  /** `rider` needs a session (401); `subscriber` also Strava access (401) and an entitlement (403). */
  access: 'public' | 'rider' | 'subscriber';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Defaults to `DEFAULT_MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** The JSON body of a 200 response; `z.null()` when there is nothing to return. */
  response: z.ZodType;
}

export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

type RequestPart<E extends Endpoint> = keyof E & ('params' | 'query' | 'body');

/** What a caller passes. */
export type EndpointInput<E extends Endpoint> = { [Part in RequestPart<E>]: z.input<E[Part]> };

/** What a handler receives after validation. */
export type EndpointRequest<E extends Endpoint> = { [Part in RequestPart<E>]: z.output<E[Part]> };

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

/** The body of every response with a status from 400. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum([
      'invalid_request',
      'unauthenticated',
      /** The session is valid, but Strava access has been revoked. */
      'reconnect_required',
      'subscription_required',
      'not_found',
      /** The request is well formed but breaks a rule; `message` is written for the rider. */
      'refused',
      'too_large',
      'rate_limited',
      'unavailable',
      'internal',
    ]),
    message: z.string(),
  }),
});
export type ServerErrorCode = z.infer<typeof errorResponseSchema>['error']['code'];
