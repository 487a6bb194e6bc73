import { createServer } from 'node:http';
import { createApp } from './app';
import { ConfigurationError, readConfiguration } from './configuration';
import { PoolConnectError } from './db/connectionError';
import { closeHttpServer, listenOnPort } from './http/httpServer';
import { createLogger } from './logger';

/** The app abandons a request after this time. */
const REQUEST_DRAIN_TIMEOUT_MS = 15_000;
/** A job that is still running then is retried by another process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
/** Above the 60 s for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function main(): Promise<void> {
  const { settings, port, host, logLevel } = readConfiguration(process.env, __dirname);
  const logger = createLogger(logLevel);
  // pg-boss's scheduler leaves a rejection unhandled if the database fails at the wrong moment.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  const app = await createApp({ settings, logger, getEpochMs: Date.now });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app.requestListener);
  // The listeners stay, because npm repeats a signal that the terminal has already sent.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ host, port: await listenOnPort(server, port, host) }, 'Listening');

  await stopSignal;
  logger.info('Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await closeHttpServer(server, REQUEST_DRAIN_TIMEOUT_MS);
  await app.stop();
}

main().then(
  () => process.exit(0),
  (error: unknown) => {
    const isSetupError = error instanceof ConfigurationError || error instanceof PoolConnectError;
    console.error(isSetupError ? error.message : error);
    process.exit(1);
  },
);
