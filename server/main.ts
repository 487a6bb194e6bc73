import { createApp } from './app';
import { ConfigurationError, readConfiguration } from './configuration';
import { PoolConnectError } from './db/connectionError';
import { closeHttpServer, createHttpServer, listenOnPort } from './http/httpServer';
import { createLogger } from './logger';

/** The app abandons a request after this time. */
const REQUEST_DRAIN_TIMEOUT_MS = 15_000;
/** A job that is still running then is retried by another process. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function main(): Promise<void> {
  const { settings, port, host, logLevel } = readConfiguration(process.env, __dirname);
  const logger = createLogger(logLevel);
  // pg-boss's scheduler leaves a rejection unhandled if the database fails at the wrong moment.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));

  const app = await createApp({ settings, logger, getEpochMs: Date.now });
  const server = createHttpServer(app.requestListener);
  // The listeners stay, because npm repeats a signal that the terminal has already sent.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  logger.info({ host, port: await listenOnPort(server, port, host) }, 'Listening');

  await stopSignal;
  logger.info('Shutting down');
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await closeHttpServer(server, REQUEST_DRAIN_TIMEOUT_MS);
  await app.stop();
}

/** Returns null for a defect, which is printed with its stack. */
function describeSetupError(error: NodeJS.ErrnoException): string | null {
  if (error instanceof ConfigurationError) return error.message;
  if (error instanceof PoolConnectError) return `${error.message}. Check DATABASE_URL.`;
  const isAddressError = error.syscall === 'listen' || error.syscall === 'getaddrinfo';
  return isAddressError ? `${error.message}. Check HOST and PORT.` : null;
}

main().then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    console.error(describeSetupError(error) ?? error);
    process.exit(1);
  },
);
