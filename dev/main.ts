import { createProxyMiddleware } from 'http-proxy-middleware';
import { createLogger } from '@server/logger';
import { startDevServer } from './server/devServer';
import { findFreePort, startExpoServer } from './server/expoServer';
import {
  createDatabaseIfMissing,
  DATABASE_SETUP_HINT,
  getDevDatabaseUrl,
} from './server/localDatabase';

const DEFAULT_PORT = 8081;

async function prepareDatabase(): Promise<string | null> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await createDatabaseIfMissing(databaseUrl);
    return databaseUrl;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(
      `PostgreSQL is unreachable (${message || code}). Riding works; sign-in and the coach do not.\n` +
        DATABASE_SETUP_HINT,
    );
    return null;
  }
}

async function main(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

  const [databaseUrl, expoPort] = await Promise.all([prepareDatabase(), findFreePort()]);
  const server = await startDevServer({
    port: Number(process.env.PORT || DEFAULT_PORT),
    host: process.env.HOST || undefined,
    publicUrl: process.env.PUBLIC_URL || undefined,
    databaseUrl,
    web: createProxyMiddleware({ target: `http://localhost:${expoPort}`, ws: true }),
    logger: createLogger(databaseUrl ? 'warn' : 'silent'),
  });
  await Promise.all([
    startExpoServer(expoPort, server.url),
    databaseUrl && server.testLogins.seedSubscriber(),
  ]);
  console.log(`\nCrankwise is running at ${server.url}\n`);
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? `${error.message}. Set PORT to a free port.` : error);
  process.exit(1);
});
