// Runs the real server outside Jest, whose module resolution is React Native's.
import { once } from 'node:events';
import { createLogger } from '@server/logger';
import { startIsolatedServer } from '@test/server/isolatedServer';

/** A Tuesday. A plan depends on the weekday. */
const EPOCH_MS = Date.parse('2027-03-02T12:00:00Z');

async function serveUntilDisconnection() {
  const disconnection = once(process, 'disconnect');
  const server = await startIsolatedServer({
    getEpochMs: () => EPOCH_MS,
    logger: createLogger('error'),
    settings: { jobPollIntervalMs: 50 },
  });
  if (process.connected) process.send({ url: server.url, epochMs: EPOCH_MS });
  await disconnection;
  await server.stop();
}

void serveUntilDisconnection();
