import { inArray } from 'drizzle-orm';
import { HttpError } from '../http/httpError';
import { runOnConnection, type DatabaseAccess } from './database';
import { users, type Rider } from './schema/users';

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

/** Locks and returns the riders that exist. Locking in id order prevents a deadlock. */
export function lockRiders({ db }: DatabaseAccess, userIds: string[]): Promise<Rider[]> {
  return db
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** A transaction that excludes every other one for `userId`, in all processes. It is re-entrant. */
export function runWithRiderLock<Context extends DatabaseAccess, T>(
  context: Context,
  userId: string,
  operation: (context: Context) => Promise<T>,
): Promise<T> {
  return runInTransaction(context, async (transaction) => {
    const [user] = await lockRiders(transaction, [userId]);
    if (!user) throw new HttpError('unauthenticated', 'This account has been deleted.');
    return operation(transaction);
  });
}
