import { randomBytes } from 'node:crypto';
import { startDevServer, type DevServerOptions } from '@dev/server/devServer';
import {
  createDatabaseIfMissing,
  DATABASE_SETUP_HINT,
  dropDatabase,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '@dev/server/localDatabase';

/** Starts the development server on a free port and a new database, which `stop` drops. */
export async function startIsolatedServer(options: Partial<DevServerOptions> = {}) {
  const databaseName = `crankwise_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(databaseUrl).catch((cause: unknown) => {
    throw new Error(`Could not create a test database. ${DATABASE_SETUP_HINT}`, {
      cause,
    });
  });
  try {
    const server = await startDevServer({ ...options, port: 0, databaseUrl });
    const stop = () => server.stop().finally(() => dropDatabase(databaseUrl));
    return { ...server, databaseUrl, stop };
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
}
