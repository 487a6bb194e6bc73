import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

/** Where Linux packages, and Homebrew or a source build, put the server's Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

export const DATABASE_SETUP_HINT =
  'Start PostgreSQL and give your user a role (sudo -u postgres createuser --createdb "$USER"), ' +
  'or set DATABASE_URL=postgres://user:password@host:5432/crankwise_dev.';

/**
 * Prefers a Unix socket, over which a default installation needs no password. A URL without a host
 * lets pg apply `PGHOST`, or use TCP on localhost.
 */
export function getDevDatabaseUrl(
  environment: Partial<NodeJS.ProcessEnv> = process.env,
  socketDirectories = SOCKET_DIRECTORIES,
): string {
  const { DATABASE_URL, PGHOST, PGPORT, PGUSER, PGPASSWORD } = environment;
  if (DATABASE_URL) return DATABASE_URL;
  const query = new URLSearchParams({ user: PGUSER || userInfo().username });
  const socketDirectory = socketDirectories.find((directory) =>
    existsSync(join(directory, `.s.PGSQL.${PGPORT || 5432}`)),
  );
  if (socketDirectory && !PGHOST && !PGPASSWORD) query.set('host', socketDirectory);
  return `postgres:///crankwise_dev?${query.toString()}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs one statement on a connection of its own. */
async function executeStatement(databaseUrl: string, statement: string) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await executeStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getDatabaseIdentifier(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${getDatabaseIdentifier(databaseUrl)} with (force)`,
  );
}
