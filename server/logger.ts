import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Logs only the type, code, message and stack of an error. Other properties can hold a request
 * body, a provider's response or a database client, and a `DrizzleQueryError` quotes the query's
 * parameters in its message.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...serializeError(error.cause), query: error.query.slice(0, 500) };
  }
  const { name, code, message, stack } = Object(error) as NodeJS.ErrnoException;
  return { type: name, code, message, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
