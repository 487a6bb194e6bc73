import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { PoolConnectError } from './connectionError';

/** The pool, or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseAccess {
  db: Database;
  /** What `db` runs on, for libraries that write their own SQL. */
  pgClient: Pool | PoolClient;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK_ID = 0x6372616e6b;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export function openDatabase(databaseUrl: string, poolSize: number, logger: Logger) {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits `error` on its client, and on the pool too if the client was idle.
  // Without a listener, either event terminates the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => {
      // `pool.end` resolves before its sockets have closed, and losing one of those is harmless.
      if (!pool.ending) logger.warn({ err: error }, 'Database connection lost');
    }),
  );
  pool.on('error', () => {});
  return { db: drizzle(pool, DRIZZLE_CONFIG), pgClient: pool };
}

/** Runs `operation` on one connection. An open transaction already is one. */
export async function runOnConnection<T>(
  { db, pgClient }: DatabaseAccess,
  operation: (connection: DatabaseAccess) => Promise<T>,
): Promise<T> {
  if (!(pgClient instanceof Pool)) return operation({ db, pgClient });
  const client = await pgClient.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new PoolConnectError(`Could not connect to PostgreSQL: ${cause.message || cause.code}`);
  });
  try {
    return await operation({ db: drizzle(client, DRIZZLE_CONFIG), pgClient: client });
  } finally {
    client.release();
  }
}

/** An advisory lock serializes processes that start together. */
export function migrateDatabase(
  database: DatabaseAccess,
  migrationsDirectory: string,
  migrateJobQueue: () => Promise<void>,
): Promise<void> {
  return runOnConnection(database, async ({ db }) => {
    await db.execute(`select pg_advisory_lock(${MIGRATION_LOCK_ID})`);
    try {
      await migrate(db, { migrationsFolder: migrationsDirectory });
      await migrateJobQueue();
    } finally {
      await db.execute(`select pg_advisory_unlock(${MIGRATION_LOCK_ID})`);
    }
  });
}
