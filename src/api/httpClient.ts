import {
  errorResponseSchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@/domain/contract/endpoint';
import { RequestError } from './requestError';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with a `RequestError`, or with the abort error if `signal` cancels the request. */
export type CallEndpoint = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  signal?: AbortSignal,
) => Promise<EndpointResponse<E>>;

interface HttpClientOptions {
  baseUrl: string;
  fetch: typeof fetch;
  getSessionToken: () => string | undefined;
  /** Receives each error response to a request of the current session. */
  onErrorResponse?: (error: RequestError) => void;
}

type UrlValues = Record<string, string | number | boolean | undefined>;
type RequestParts = { params?: UrlValues; query?: UrlValues; body?: unknown };

function buildPath(pathPattern: string, { params = {}, query = {} }: RequestParts): string {
  const path = pathPattern.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryText = new URLSearchParams(
    Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, String(value)]],
    ),
  ).toString();
  return queryText ? `${path}?${queryText}` : path;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A proxy or captive portal answers in its own format; its 401 or 403 must not sign anyone out. */
function createResponseError(status: number, body: unknown): RequestError {
  const serverError = errorResponseSchema.safeParse(body).data?.error;
  if (serverError) return new RequestError(serverError.code, serverError.message);
  const isTransient = status === 429 || status > 500;
  return new RequestError(
    isTransient ? 'unavailable' : 'invalid_response',
    `HTTP status ${status}`,
  );
}

export function createHttpClient({
  baseUrl,
  fetch,
  getSessionToken,
  onErrorResponse,
}: HttpClientOptions): CallEndpoint {
  /** The timeout covers the response body as well as the headers. */
  async function sendRequest(path: string, request: RequestInit, signal?: AbortSignal) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(baseUrl + path, { ...request, signal: controller.signal });
      return { status: response.status, body: parseJson(await response.text()) };
    } catch (error) {
      if (signal?.aborted) throw error;
      throw controller.signal.aborted
        ? new RequestError('timeout', `${path} took more than ${REQUEST_TIMEOUT_MS} ms`)
        : new RequestError('offline', `${path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async (endpoint, input, signal) => {
    const parts = input as RequestParts;
    const sessionToken = getSessionToken();
    const { status, body } = await sendRequest(
      buildPath(endpoint.path, parts),
      {
        method: endpoint.method,
        headers: {
          ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
          ...(endpoint.body && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(parts.body),
      },
      signal,
    );

    if (status >= 400) {
      const error = createResponseError(status, body);
      // A late answer to an earlier session says nothing about the current one.
      if (sessionToken === getSessionToken()) onErrorResponse?.(error);
      throw error;
    }

    const result = endpoint.response.safeParse(body);
    if (!result.success)
      throw new RequestError('invalid_response', `${endpoint.path}: ${result.error.message}`);
    return result.data as EndpointResponse<typeof endpoint>;
  };
}
