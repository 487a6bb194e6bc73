import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { rideEndpoints } from '@/domain/contract/rides';
import { findBundledWorkout } from '@/domain/workout/library';
import { enqueueJob } from '@server/jobs/jobQueue';
import { refreshPlansJob } from '@server/plan/midnightRefresh';
import { createCaller } from './apiClient';
import { createRideRecording } from './rideRecording';
import { buildTemporaryServer } from './serverProcess';
import { setUpTestServer, waitUntilPassing } from './testServer';
import { prepareUpload, UPLOAD_REQUEST, setUpInstantProcessing } from './uploadFixture';

const MB = 2 ** 20;
const PAST_DATE = '2020-01-06';

// This server only signs riders in and hosts the fakes. The production processes run the jobs, and
// since they read the system clock, it starts from the same time.
const server = setUpTestServer({
  time: new Date().toISOString(),
  settings: { jobPollIntervalMs: 3_600_000 },
});
const { listActivities } = setUpInstantProcessing(server);
let build;
beforeAll(async () => {
  build = await buildTemporaryServer();
});
afterAll(() => build.remove());

async function startProcess(settingChanges = {}) {
  const serverProcess = await build.startProcess({ ...server.context.settings, ...settingChanges });
  onTestFinished(() => serverProcess.stop());
  return serverProcess;
}

/** Blocks every write for the rider until the result is called. */
async function holdRiderLock({ userId }) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for no key update', [userId]);
  return () => client.end();
}

const postRide = (serverProcess, rider) =>
  createCaller(serverProcess.url, rider.sessionToken)(rideEndpoints.saveRide, {
    body: createRideRecording({ localDate: PAST_DATE, durationSec: 300 }),
  });

describe('a production process', () => {
  it('does not start without its settings, and names them', () => {
    const { status, stderr } = spawnSync(process.execPath, [build.mainPath], { env: {} });
    expect(status).toBe(1);
    expect(String(stderr)).toContain('DATABASE_URL is required');
  });

  it('finishes a request in progress after SIGTERM, and accepts no new one', async () => {
    const [serverProcess, rider] = await Promise.all([startProcess(), server.signInRider()]);
    const releaseLock = await holdRiderLock(rider);
    const request = postRide(serverProcess, rider);
    await server.waitForBlockedQueries(1);

    const exit = serverProcess.stop('SIGTERM');
    await waitUntilPassing(() =>
      expect(fetch(`${serverProcess.url}/api/health`)).rejects.toThrow(),
    );
    await releaseLock();
    expect(await request).toMatchObject({ outcome: 'created' });
    expect(await exit).toBe(0);
  });

  it('completes the uploads and the plan rebuild of another that was killed', async () => {
    const riders = await Promise.all([1, 2, 3, 4, 5, 6].map(() => server.signInRider()));
    const uploads = await Promise.all(riders.map((rider) => prepareUpload(rider)));
    await Promise.all(riders.map((rider) => rider.startSubscription()));
    await Promise.all(uploads.map((upload) => upload.requestUpload()));
    await enqueueJob(server.context, refreshPlansJob, {
      userIds: riders.map(({ userId }) => userId),
    });

    // Strava creates the activities but does not answer, and the rebuild stops at one rider.
    const resumeResponses = server.interceptRequests(UPLOAD_REQUEST, (_request, response, next) => {
      response.end = () => response;
      next();
    });
    const releaseLock = await holdRiderLock(riders[3]);
    const killedProcess = await startProcess();
    await server.waitForBlockedQueries(1);
    await waitUntilPassing(() => expect(riders.flatMap(listActivities)).toHaveLength(4));
    resumeResponses();
    await startProcess();
    await killedProcess.stop('SIGKILL');
    await releaseLock();

    // Skips the minute after which pg-boss returns the jobs of a dead process to the queue.
    await server.queryRows(
      `update pgboss.job set started_on = started_on - expire_in where state = 'active'`,
    );
    await server.context.jobQueue.expire();
    await server.runJobs();

    for (const [index, rider] of riders.entries()) {
      const { externalActivityId } = await uploads[index].getStatus();
      expect(listActivities(rider).map(({ activityId }) => String(activityId))).toEqual([
        externalActivityId,
      ]);
      expect(
        await server.queryRows('select from plan_weeks where user_id = $1', [rider.userId]),
      ).toHaveLength(1);
    }
  });

  it('answers 503 while its connections are cut, recovers, and loses no acknowledged ride', async () => {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.searchParams.set('application_name', 'interrupted');
    const [serverProcess, rider] = await Promise.all([
      startProcess({ databaseUrl: databaseUrl.href }),
      server.signInRider(),
    ]);
    const acknowledgedIds = [];
    const errors = [];
    let isRunning = true;
    const clients = Array.from({ length: 8 }, async () => {
      while (isRunning) {
        await postRide(serverProcess, rider).then(
          ({ ride }) => acknowledgedIds.push(ride.id),
          (error) => errors.push(error),
        );
      }
    });

    // More cuts than the pool has connections, so that a leak of one each time would exhaust it.
    for (let cutIndex = 0; cutIndex < 10; cutIndex++) {
      await server.queryRows(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and application_name = 'interrupted'`,
      );
      const rideCount = acknowledgedIds.length;
      await waitUntilPassing(() => expect(acknowledgedIds.length).toBeGreaterThan(rideCount + 1));
    }
    isRunning = false;
    await Promise.all(clients);

    expect(new Set(errors.map(({ status, code }) => `${status} ${code}`))).toEqual(
      new Set(['503 unavailable']),
    );
    const storedRides = await server.queryRows(
      'select ride_id from rides left join ride_samples on ride_id = id where user_id = $1',
      [rider.userId],
    );
    const completeRideIds = storedRides.map(({ ride_id }) => ride_id);
    expect(completeRideIds).toEqual(expect.arrayContaining(acknowledgedIds));
    expect(completeRideIds).not.toContain(null);
  });
});

describe('a production process with a 160 MB heap', () => {
  let serverProcess, headers;
  beforeAll(async () => {
    serverProcess = await build.startProcess(server.context.settings, ['--max-old-space-size=160']);
    const { sessionToken } = await server.signInSubscriber();
    headers = { Authorization: `Bearer ${sessionToken}`, 'Content-Type': 'application/json' };
  });
  afterAll(() => serverProcess.stop());

  async function postBody(path, body) {
    const response = await fetch(`${serverProcess.url}/api${path}`, {
      method: 'POST',
      headers,
      body,
      duplex: 'half',
    });
    return { status: response.status, text: await response.text() };
  }
  const encodeRide = (options) =>
    JSON.stringify(createRideRecording({ localDate: PAST_DATE, ...options }));
  const encodeQuestion = (length) =>
    JSON.stringify({ id: crypto.randomUUID(), text: 'a'.repeat(length) });
  const workout = findBundledWorkout('easy-spin-30');
  const encodeWorkout = (segments) =>
    JSON.stringify({ format: 'zwo', workout: { ...workout, segments } });

  it.each([
    ['a ride body over 16 MB', '/rides', () => ' '.repeat(16 * MB + 1), 413, '16 MB'],
    [
      'a chunked body over 16 MB',
      '/rides',
      () => new Blob([' '.repeat(17 * MB)]).stream(),
      413,
      '16 MB',
    ],
    ['15 MB of empty objects', '/rides', () => `[${'{},'.repeat(5 * MB)}{}]`, 413, '24 hours'],
    ['15 MB of nested arrays', '/rides', () => '['.repeat(15 * MB), 413, '24 hours'],
    [
      '690,000 invalid laps',
      '/rides',
      () => encodeRide({ durationSec: 1, laps: Array(690_000).fill(0) }),
      400,
      'laps',
    ],
    [
      '49,000 empty laps',
      '/rides',
      () => encodeRide({ durationSec: 1, laps: Array(49_000).fill({}) }),
      400,
      'laps',
    ],
    ['a ride over 24 hours', '/rides', () => encodeRide({ durationSec: 86_401 }), 400, '24 hours'],
    ['another body over 64 kB', '/chat', () => encodeQuestion(65_536), 413, '64 kB'],
    [
      'a chat message over 2,000 characters',
      '/chat',
      () => encodeQuestion(2001),
      400,
      '2,000 characters',
    ],
    [
      'a workout over 2,000 segments',
      '/export-files/workout',
      () => encodeWorkout(Array(2001).fill(workout.segments[0])),
      400,
      '2000',
    ],
    [
      '49,000 empty segments',
      '/export-files/workout',
      () => encodeWorkout(Array(49_000).fill({})),
      400,
      'segments',
    ],
  ])('refuses %s', async (_name, path, createBody, status, expectedText) => {
    expect(await postBody(path, createBody())).toEqual({
      status,
      text: expect.stringContaining(expectedText),
    });
  });

  it('refuses more than 32 MB of simultaneous bodies from one rider', async () => {
    const options = { method: 'POST', headers: { ...headers, 'Content-Length': 16 * MB } };
    const requests = [1, 2, 3].map(() => createRequest(`${serverProcess.url}/api/rides`, options));
    for (const request of requests) request.write('{');
    const [firstResponse] = await Promise.race(
      requests.map((request) => once(request, 'response')),
    );
    expect(firstResponse.statusCode).toBe(429);

    for (const request of requests) request.destroy();
    await waitUntilPassing(async () => expect((await postBody('/rides', '{}')).status).toBe(400));
  });

  it('accepts the largest valid ride', async () => {
    const startTs = Array.from({ length: 10_000 }, (_, index) => index * 8);
    const body = encodeRide({
      durationSec: 86_400,
      speedMs: (t) => 9 + Math.sin(t),
      targetPowerW: 200,
      pauses: startTs.map((t) => ({ t, durationSec: 1 })),
      laps: startTs.map((startT) => ({ segment: workout.segments[0], startT, durationSec: 8 })),
    });
    expect(await postBody('/rides', body)).toMatchObject({ status: 200 });
  });
});
