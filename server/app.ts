import { Semaphore } from 'async-mutex';
import cors from 'cors';
import express, { type Express, type Request, type Response } from 'express';
import PgBoss from 'pg-boss';
import { pinoHttp } from 'pino-http';
import type { ServerContext, ServerDependencies } from './context';
import { migrateDatabase, openDatabase } from './db/database';
import { FEATURES } from './features';
import { createApiRouter } from './http/apiRouter';
import { createErrorHandler } from './http/errorHandler';
import { createSecurityHeaders } from './http/securityHeaders';
import { createWebAppRouter } from './http/webApp';
import { adaptClient } from './jobs/jobQueue';
import { createQueues, startWorkers } from './jobs/workers';
import { createStravaClient } from './providers/strava/stravaClient';

/** How often pg-boss returns the jobs of a dead process to their queue. */
const JOB_MAINTENANCE_INTERVAL_SEC = 15;

function getSchedulerOptions(intervalSec: number | null): PgBoss.SchedulingOptions {
  return intervalSec === null
    ? { schedule: false }
    : { cronMonitorIntervalSeconds: intervalSec, cronWorkerIntervalSeconds: intervalSec };
}

function createRequestListener(context: ServerContext): Express {
  const { settings, logger } = context;
  const app = express().set('trust proxy', settings.trustedProxyCount).disable('etag');
  app.use(createSecurityHeaders(settings.publicUrl));
  app.use(
    '/api',
    pinoHttp({
      logger,
      wrapSerializers: false,
      // Headers and queries carry tokens and authorization codes.
      serializers: {
        req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split('?')[0] }),
        res: ({ statusCode }: Response) => ({ statusCode }),
      },
    }),
    cors({ origin: [settings.webAppUrl], maxAge: 7200 }),
    createApiRouter(context, FEATURES),
  );
  if (settings.webDirectory) app.use(createWebAppRouter(settings.webDirectory));
  return app.use(createErrorHandler(logger));
}

/** Migrates the database and starts the job workers. The caller binds `requestListener` to a port. */
export async function createApp(dependencies: ServerDependencies) {
  const { settings, logger } = dependencies;
  const database = openDatabase(settings.databaseUrl, settings.databasePoolSize, logger);
  const jobQueue = new PgBoss({
    db: adaptClient(database.pgClient),
    ...getSchedulerOptions(settings.schedulerIntervalSec),
    maintenanceIntervalSeconds: JOB_MAINTENANCE_INTERVAL_SEC,
  }).on('error', (error) => logger.warn({ err: error }, 'Job queue maintenance failed'));

  const rideService = createStravaClient(dependencies);
  const context: ServerContext = {
    ...dependencies,
    ...database,
    jobQueue,
    providerTransactionSemaphore: new Semaphore(Math.floor(settings.databasePoolSize / 2)),
    rideService,
    oauthProviders: [
      rideService,
      ...FEATURES.flatMap((feature) => feature.createOAuthProviders?.(dependencies) ?? []),
    ],
    publishRidesChange: async (transaction, change) => {
      for (const feature of FEATURES) await feature.onRidesChanged?.(transaction, change);
    },
  };

  async function closeConnections() {
    await jobQueue.stop({ graceful: false });
    await database.pgClient.end();
  }

  const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
  try {
    await migrateDatabase(database, settings.migrationsDirectory, async () => {
      await createQueues(await jobQueue.start(), jobs);
    });
  } catch (error) {
    await closeConnections();
    throw error;
  }
  const stopWorkers = startWorkers(context, jobs);

  return {
    context,
    requestListener: createRequestListener(context),
    stop: () => stopWorkers().then(closeConnections),
  };
}
