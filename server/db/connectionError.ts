import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection exception, rollback, lack of resources, operator intervention. */
const TRANSIENT_ERROR_CLASSES = ['08', '40', '53', '57'];

/** The pool could not provide a connection. */
export class PoolConnectError extends Error {}

/** Whether the database failed, as opposed to the statement, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof PoolConnectError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  // pg reports socket errors and timeouts as plain errors.
  if (!(cause instanceof DatabaseError)) return true;
  return cause.severity === 'FATAL' || TRANSIENT_ERROR_CLASSES.includes(cause.code!.slice(0, 2));
}
