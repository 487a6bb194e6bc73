import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { createInterface } from 'node:readline';
import { closeHttpServer, listenOnPort } from '@server/http/httpServer';
import { EXPO_ENVIRONMENT, getExpoArguments } from '../../scripts/exportApp';

const READINESS_POLL_INTERVAL_MS = 200;

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server, 0, '127.0.0.1');
  await closeHttpServer(server, 0);
  return port;
}

/** Starts Metro for the dev entry. It ends with this process, and this process with it. */
export async function startExpoServer(port: number, publicUrl: string): Promise<void> {
  const expo = spawn(
    process.execPath,
    [...getExpoArguments('dev'), 'start', '--localhost', '--port', String(port)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PACKAGER_PROXY_URL: publicUrl,
        EXPO_PUBLIC_API_URL: `${publicUrl}/api`,
      },
    },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 1));

  // Metro's own address has no API behind it, so it is not shown.
  createInterface(expo.stdout).on('line', (line) => {
    if (!/Waiting on|is waiting on/.test(line)) console.log(line);
  });
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    await sleep(READINESS_POLL_INTERVAL_MS);
  }
}
