import { createServer } from 'node:http';
import express, { type RequestHandler } from 'express';
import type { Logger } from 'pino';
import { createApp } from '@server/app';
import { createErrorHandler } from '@server/http/errorHandler';
import { HttpError } from '@server/http/httpError';
import { closeHttpServer, listenOnPort } from '@server/http/httpServer';
import { createLogger } from '@server/logger';
import type { ServerSettings } from '@server/settings';
import { createDevSettings, createFakeServices } from './fakeServices';
import { createFaultsRouter } from './faults';
import { createTestLogins } from './testLogins';

export interface DevServerOptions {
  /** 0 picks a free port. */
  port: number;
  host?: string;
  /** Defaults to `http://localhost:<port>`. */
  publicUrl?: string;
  /** An existing database. With null, API calls fail with 503. */
  databaseUrl: string | null;
  /** A web build, which is served as in production, or a handler such as a proxy to Expo. */
  web?: string | RequestHandler;
  /** Sees every request first. */
  interceptRequest?: RequestHandler;
  settings?: Partial<ServerSettings>;
  getEpochMs?: () => number;
  logger?: Logger;
}

/** Serves the real API, the fake services and the web app from one origin. */
export async function startDevServer(options: DevServerOptions) {
  const { databaseUrl, web, getEpochMs = Date.now, logger = createLogger('warn') } = options;
  const router = express();
  // With an idle timeout, a test whose event loop was blocked can reuse a connection that is closed.
  const httpServer = createServer({ keepAliveTimeout: 0 }, router);
  const port = await listenOnPort(httpServer, options.port, options.host ?? '127.0.0.1');
  const url = options.publicUrl ?? `http://localhost:${port}`;
  const fakes = createFakeServices({ publicUrl: url, getEpochMs });

  let app: Awaited<ReturnType<typeof createApp>> | undefined;
  function getApp() {
    if (!app) throw new HttpError('unavailable', 'The development server has no database.');
    return app;
  }

  /** Replaces the API and its job workers. The fakes keep their state. */
  async function restartApp(settingChanges?: Partial<ServerSettings>): Promise<void> {
    await app?.stop();
    if (!databaseUrl) return;
    const settings = {
      ...createDevSettings(fakes, url, databaseUrl),
      ...(typeof web === 'string' && { webDirectory: web }),
      ...options.settings,
      ...settingChanges,
    };
    app = await createApp({ settings, logger, getEpochMs });
  }

  async function stop(): Promise<void> {
    await closeHttpServer(httpServer, 0);
    await app?.stop();
  }

  const getContext = () => getApp().context;
  const testLogins = createTestLogins(fakes, getContext);
  if (options.interceptRequest) router.use(options.interceptRequest);
  router.use(createFaultsRouter(), testLogins.router);
  router.use(Object.values(fakes).map((fake) => fake.router));
  router.use((request, response, next) =>
    typeof web === 'function' && !request.path.startsWith('/api/')
      ? web(request, response, next)
      : void getApp().requestListener(request, response),
  );
  router.use(createErrorHandler(logger));

  await restartApp().catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { url, fakes, testLogins, getContext, restartApp, stop };
}
export type DevServer = Awaited<ReturnType<typeof startDevServer>>;
