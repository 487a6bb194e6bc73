import type { ServerErrorCode } from '@/domain/contract/endpoint';

const STATUS_BY_CODE: Record<ServerErrorCode, number> = {
  invalid_request: 400,
  unauthenticated: 401,
  reconnect_required: 401,
  subscription_required: 403,
  not_found: 404,
  refused: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class HttpError extends Error {
  readonly status: number;

  constructor(
    readonly code: ServerErrorCode,
    message: string,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}
