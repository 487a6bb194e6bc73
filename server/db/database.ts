import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { PoolConnectError } from './connectionError';

/** The pool, or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK_ID = 0x6372616e6b;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection emits `error` on its client, and on the pool too if the client was idle.
  // Without a listener, either event terminates the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => {});
  return drizzle(pool, DRIZZLE_CONFIG);
}

/** Runs `operation` on one connection. An open transaction already is one. */
export async function runOnConnection<T>(
  db: Database,
  operation: (connection: Database) => Promise<T>,
): Promise<T> {
  if (!('$client' in db && db.$client instanceof Pool)) return operation(db);
  const client = await db.$client.connect().catch((error: Error) => {
    throw new PoolConnectError(`Could not connect to the database: ${error.message}`, {
      cause: error,
    });
  });
  try {
    return await operation(drizzle(client, DRIZZLE_CONFIG));
  } finally {
    client.release();
  }
}

/** An advisory lock serializes processes that start together. */
export function migrateDatabase(
  db: Database,
  migrationsDirectory: string,
  migrateJobQueue: () => Promise<void>,
): Promise<void> {
  return runOnConnection(db, async (connection) => {
    await connection.execute(`select pg_advisory_lock(${MIGRATION_LOCK_ID})`);
    try {
      await migrate(connection, { migrationsFolder: migrationsDirectory });
      await migrateJobQueue();
    } finally {
      await connection.execute(`select pg_advisory_unlock(${MIGRATION_LOCK_ID})`);
    }
  });
}
