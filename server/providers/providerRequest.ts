import { isInteger, parse } from 'lossless-json';
import type { z } from 'zod';

/** Below the app's 15 s, so that the app receives the cause of a failure. */
const REQUEST_TIMEOUT_MS = 10_000;

type ProviderErrorKind =
  /** The rider has no connection, or the provider has revoked it. */
  | 'disconnected'
  /** 401: the access token was refused. */
  | 'unauthorized'
  /** 403. */
  | 'forbidden'
  /** 429. */
  | 'rate_limited'
  /** Any other 4xx: repeating the request cannot succeed. */
  | 'rejected'
  /** A network error, a timeout, a 5xx or an unreadable response. */
  | 'unavailable';

interface ProviderResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the text of any other body. */
  body: unknown;
}

export class ProviderError extends Error {
  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    readonly response?: ProviderResponse,
  ) {
    super(message);
  }
}

const ERROR_KIND_BY_STATUS: Record<number, ProviderErrorKind> = {
  401: 'unauthorized',
  403: 'forbidden',
  408: 'unavailable',
  429: 'rate_limited',
};

/** An integer that a double cannot hold, such as a 64-bit id, stays a string of its digits. */
export function parseProviderJson(text: string): unknown {
  try {
    return parse(text, null, (digits) =>
      isInteger(digits) && !Number.isSafeInteger(Number(digits)) ? digits : Number(digits),
    );
  } catch {
    return text;
  }
}

/** Calls a provider and validates its response. Every failure is a `ProviderError`. */
export async function requestProvider<T>(
  url: string,
  init: RequestInit,
  responseSchema: z.ZodType<T>,
): Promise<T> {
  const requestLine = `${init.method ?? 'GET'} ${url.split('?')[0]}`;
  const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS), ...init })
    .then(async (result) => ({
      status: result.status,
      headers: result.headers,
      body: parseProviderJson(await result.text()),
    }))
    .catch((error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new ProviderError('unavailable', `${requestLine} failed: ${message}`);
    });

  const { status } = response;
  if (status >= 400) {
    const kind = ERROR_KIND_BY_STATUS[status] ?? (status < 500 ? 'rejected' : 'unavailable');
    throw new ProviderError(kind, `${requestLine} returned status ${status}`, response);
  }
  const result = responseSchema.safeParse(response.body);
  if (result.success) return result.data;
  throw new ProviderError('unavailable', `${requestLine} returned an unexpected body`);
}
