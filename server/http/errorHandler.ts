import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/connectionError';
import { ProviderError } from '../providers/providerRequest';
import { HttpError } from './httpError';

/** An error of Express or its middleware; `limit` is set when a body was too large. */
interface MiddlewareError extends Error {
  status?: number;
  limit?: number;
}

function formatByteCount(byteCount: number): string {
  return byteCount < 2 ** 20 ? `${byteCount / 2 ** 10} kB` : `${byteCount / 2 ** 20} MB`;
}

function convertToHttpError(error: MiddlewareError): HttpError {
  if (error instanceof HttpError) return error;
  // A provider's 401 or 403 would sign the rider out or show the paywall, so none is passed on.
  if (error instanceof ProviderError) {
    return new HttpError('unavailable', 'A connected service did not answer. Try again later.');
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError('unavailable', 'The server is briefly unavailable. Try again.');
  }
  const { status = 500, limit, message } = error;
  if (limit) {
    return new HttpError('too_large', `The request body exceeds ${formatByteCount(limit)}.`);
  }
  if (status < 500) return new HttpError('invalid_request', `Malformed request: ${message}`);
  return new HttpError('internal', 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, request, response, _next) => {
    const { status, code, message } = convertToHttpError(error);
    if (status >= 500) logger.error({ err: error, path: request.path }, 'Request failed');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message } });
  };
}
