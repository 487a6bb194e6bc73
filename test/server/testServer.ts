import type { RequestHandler } from 'express';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';
import { createLogger } from '@server/logger';
import type { ServerSettings } from '@server/settings';
import { createCaller } from './apiClient';
import { startIsolatedServer } from './isolatedServer';
import { signInTestRider, type RiderOptions } from './testRider';

/** A Wednesday. */
const DEFAULT_TIME = '2027-01-06T12:00:00Z';
const IS_APP_JOB = `name not like '%pgboss%'`;
const ERROR_LOG_PREFIX = '{"level":50';

export function waitUntilPassing<T>(assertion: () => T | Promise<T>): Promise<T> {
  return vi.waitFor(assertion, { timeout: 40_000, interval: 15 });
}

/**
 * Gives a test file a server with a database of its own. The server's clock stands still; before
 * each test it returns to `time`, and `requestLines` and the interceptors are cleared.
 */
export function setUpTestServer({
  time = DEFAULT_TIME,
  settings = {} as Partial<ServerSettings>,
} = {}) {
  let server: Awaited<ReturnType<typeof startIsolatedServer>>;
  let epochMs = Date.parse(time);
  const logLines: string[] = [];
  const requestLines: string[] = [];
  const interceptors = new Map<string, RequestHandler>();

  beforeAll(async () => {
    server = await startIsolatedServer({
      settings: { jobPollIntervalMs: 50, schedulerIntervalSec: null, ...settings },
      getEpochMs: () => epochMs,
      logger: createLogger('trace', { write: (line) => logLines.push(line) }),
      interceptRequest(request, response, next) {
        const requestLine = `${request.method} ${request.path}`;
        requestLines.push(requestLine);
        const interceptor = interceptors.get(requestLine);
        return interceptor ? interceptor(request, response, next) : next();
      },
    });
  });
  afterAll(() => server?.stop());
  beforeEach(({ onTestFailed }) => {
    epochMs = Date.parse(time);
    requestLines.length = 0;
    interceptors.clear();
    const firstLineIndex = logLines.length;
    onTestFailed(() => {
      const errorLines = logLines
        .slice(firstLineIndex)
        .filter((line) => line.startsWith(ERROR_LOG_PREFIX));
      if (errorLines.length > 0) console.error(errorLines.slice(0, 5).join(''));
    });
  });

  async function queryRows(text: string, values: unknown[] = []) {
    return (await server.getContext().pgClient.query(text, values)).rows;
  }

  /** Returns every row of the app's tables, and every job that has data, as `table: JSON`. */
  async function dumpRows(): Promise<string[]> {
    const tables = await queryRows(`select tablename from pg_tables where schemaname = 'public'`);
    const selects = [
      `select 'job: ' || data::text as line from pgboss.job where data <> '{}' and ${IS_APP_JOB}`,
      ...tables.map(
        ({ tablename: name }) => `select '${name}: ' || to_json(${name})::text from ${name}`,
      ),
    ];
    return (await queryRows(selects.join(' union all '))).map(({ line }) => line).sort();
  }

  /** Runs the jobs that exist now, without their delays, and returns how many there were. */
  async function runQueuedJobs(): Promise<number> {
    const jobs = await queryRows(
      `update pgboss.job set start_after = now()
       where state <= 'active' and ${IS_APP_JOB} returning id`,
    );
    await waitUntilPassing(async () => {
      const jobIds = jobs.map(({ id }) => id);
      expect(
        await queryRows('select name, state from pgboss.job where id = any($1)', [jobIds]),
      ).toEqual([]);
    });
    return jobs.length;
  }

  return {
    get url() {
      return server.url;
    },
    get databaseUrl() {
      return server.databaseUrl;
    },
    get fakes() {
      return server.fakes;
    },
    get context() {
      return server.getContext();
    },
    logLines,
    /** `METHOD /path` of each request to the API or to a fake. */
    requestLines,
    countRequests: (requestLine: string) =>
      requestLines.filter((line) => line === requestLine).length,
    queryRows,
    dumpRows,
    /** Calls an endpoint without a session. */
    get call() {
      return createCaller(server.url);
    },
    signInRider: (options?: RiderOptions) => signInTestRider(server, options),
    signInSubscriber: (options?: RiderOptions) =>
      signInTestRider(server, { ...options, isSubscriber: true }),
    setTime: (timestamp: string) => void (epochMs = Date.parse(timestamp)),
    advanceTime: (durationMs: number) => void (epochMs += durationMs),
    restartApp: (settingChanges?: Partial<ServerSettings>) => server.restartApp(settingChanges),
    /** `interceptor` receives each request with this `METHOD /path` until the result is called. */
    interceptRequests(requestLine: string, interceptor: RequestHandler) {
      interceptors.set(requestLine, interceptor);
      return () => void interceptors.delete(requestLine);
    },
    /** Waits until `queryCount` queries in this database are waiting for a lock. */
    waitForBlockedQueries: (queryCount: number) =>
      waitUntilPassing(async () => {
        const blockedQueries = await queryRows(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        expect(blockedQueries.length).toBeGreaterThanOrEqual(queryCount);
      }),
    runQueuedJobs,
    /** Runs the queued jobs and all their successors. */
    async runJobs() {
      while ((await runQueuedJobs()) > 0);
    },
  };
}
