import { eq } from 'drizzle-orm';
import { HttpError } from '../http/httpError';
import { runOnConnection, type DatabaseAccess } from './database';
import { users } from './schema/users';

/**
 * Calls `operation` with a copy of `context` whose `db` is a transaction; a nested call creates a
 * savepoint. Use it instead of `db.transaction`, which never returns its connection to the pool if
 * BEGIN fails.
 */
export function runInTransaction<Context extends DatabaseAccess, T>(
  context: Context,
  operation: (context: Context) => Promise<T>,
): Promise<T> {
  return runOnConnection(context, (connection) =>
    connection.db.transaction((db) => operation({ ...context, ...connection, db })),
  );
}

/** A transaction that excludes every other one for `userId`, in all processes. It is re-entrant. */
export function runWithRiderLock<Context extends DatabaseAccess, T>(
  context: Context,
  userId: string,
  operation: (context: Context) => Promise<T>,
): Promise<T> {
  return runInTransaction(context, async (transaction) => {
    const [user] = await transaction.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw new HttpError('unauthenticated', 'This account has been deleted.');
    return operation(transaction);
  });
}
