import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { ServerSettings } from '@server/settings';
import { buildServer } from '../../scripts/buildServer';

function convertToEnvironment(settings: ServerSettings) {
  return {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    DATABASE_URL: settings.databaseUrl,
    DATABASE_POOL_SIZE: String(settings.databasePoolSize),
    PUBLIC_URL: settings.publicUrl,
    TOKEN_ENCRYPTION_KEY: settings.tokenEncryptionKey.toString('base64'),
    STRAVA_CLIENT_ID: settings.strava.clientId,
    STRAVA_CLIENT_SECRET: settings.strava.clientSecret,
    STRAVA_OAUTH_URL: settings.strava.oauthUrl,
    STRAVA_API_URL: settings.strava.apiUrl,
    BILLING_WEBHOOK_SECRET: settings.billing.webhookSecret,
    RIDER_REQUESTS_PER_MINUTE: String(settings.requestsPerMinute.rider),
  };
}

async function startServerProcess(
  mainPath: string,
  settings: ServerSettings,
  nodeOptions: string[],
) {
  const child = spawn(process.execPath, [...nodeOptions, mainPath], {
    env: convertToEnvironment(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode as number | null);
  const port = await new Promise<number>((resolve, reject) => {
    void exit.then((exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"Listening"')) resolve((JSON.parse(line) as { port: number }).port);
    });
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    /** Resolves to the exit code. */
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exit;
    },
  };
}

/** Builds the production server into a directory that has no node_modules above it. */
export async function buildTemporaryServer() {
  const directory = await mkdtemp(join(tmpdir(), 'crankwise-'));
  await buildServer(join(directory, 'server'));
  const mainPath = join(directory, 'server/main.js');
  return {
    mainPath,
    /** Starts a process on the database and the fakes of `settings`. */
    startProcess: (settings: ServerSettings, nodeOptions: string[] = []) =>
      startServerProcess(mainPath, settings, nodeOptions),
    remove: () => rm(directory, { recursive: true }),
  };
}
