import type { ServerErrorCode } from '@/domain/contract/endpoint';

type RequestErrorCode = ServerErrorCode | 'no_server' | 'offline' | 'timeout' | 'invalid_response';

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

/** True if the same request can succeed later without any action by the rider. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'timeout', 'rate_limited', 'unavailable');
}

const GENERIC_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

/** For the codes that are absent here, the server's own message names the cause. */
const RIDER_MESSAGES: Partial<Record<RequestErrorCode, string>> = {
  no_server:
    'This copy of Crankwise was built without a server address. You can ride, but not sign in.',
  offline: 'Crankwise can’t be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again in a moment.',
  unauthenticated: 'You have been signed out. Connect with Strava again to continue.',
  subscription_required: 'This needs a Coach subscription.',
  not_found: 'This is no longer in your account.',
  rate_limited: 'That was a lot of requests at once. Wait a minute and try again.',
  unavailable: 'Crankwise is briefly unavailable. Try again in a moment.',
  internal: GENERIC_MESSAGE,
  invalid_response: GENERIC_MESSAGE,
};

/** Says what happened and what to do, in the rider's words. */
export function describeRequestError(error: unknown): string {
  return error instanceof RequestError
    ? (RIDER_MESSAGES[error.code] ?? error.message)
    : GENERIC_MESSAGE;
}
