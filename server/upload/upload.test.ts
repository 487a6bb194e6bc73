import { beforeEach, describe, expect, it } from 'vitest';
import { accountEndpoints } from '@/domain/contract/account';
import { rideEndpoints } from '@/domain/contract/rides';
import { findBundledWorkout } from '@/domain/workout/library';
import { setUpTestServer, waitUntilPassing } from '@test/server/testServer';
import {
  prepareUpload,
  TOKEN_REQUEST,
  UPLOAD_REQUEST,
  setUpInstantProcessing,
} from '@test/server/uploadFixture';

const SIX_HOURS_MS = 6 * 3_600_000;

const server = setUpTestServer();
const { listActivities } = setUpInstantProcessing(server);
let rider;
beforeEach(async () => {
  rider = await server.signInRider();
  server.requestLines.length = 0;
});

async function runUpload(upload) {
  await upload.requestUpload();
  await server.runJobs();
  return upload.getStatus();
}

const answerRequests = (requestLine, status, body = {}, headers = {}) =>
  server.interceptRequests(requestLine, (_request, response) =>
    response.status(status).set(headers).json(body),
  );

/** Returns the delay of the job that follows `attemptCount` attempts. */
const waitForRetryDelaySec = (attemptCount) =>
  waitUntilPassing(async () => {
    const [job] = await server.queryRows(
      `select extract(epoch from start_after - created_on)::int as delay from pgboss.job
       where (data ->> 'attemptCount')::int >= $1`,
      [attemptCount],
    );
    return job.delay;
  });

describe('the activity', () => {
  it('is a virtual trainer ride with the samples, laps and pauses', async () => {
    const { segments } = findBundledWorkout('threshold-2x20-60');
    const upload = await prepareUpload(rider, {
      workoutName: 'Über "2 × 10"\r\n🚴',
      durationSec: 1200,
      powerW: (t) => 150 + (t % 100),
      pauses: [{ t: 600, durationSec: 300 }],
      laps: [0, 1].map((index) => ({
        segment: segments[index],
        startT: index * 600,
        durationSec: 600,
      })),
    });
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'none' });
    const status = await runUpload(upload);

    const [{ activityId, fields, activity }] = listActivities(rider);
    expect(status).toEqual({
      uploadState: 'uploaded',
      externalActivityId: String(activityId),
      failure: null,
    });
    expect(fields).toMatchObject({
      name: 'Über "2 × 10"\r\n🚴',
      sport_type: 'VirtualRide',
      trainer: '1',
    });
    expect(activity.sessions).toMatchObject([
      { total_timer_time: 1200, total_elapsed_time: 1500, total_distance: 10_800 },
    ]);
    expect(activity.events.map(({ event_type }) => event_type)).toEqual([
      'start',
      'stop_all',
      'start',
      'stop_all',
    ]);
    expect(activity.laps).toHaveLength(2);
    expect(activity.records).toMatchObject(
      Array.from({ length: 1200 }, (_, t) => ({
        timestamp: new Date(Date.parse('2027-01-06T06:00:00Z') + (t < 600 ? t : t + 300) * 1000),
        distance: 9 * (t + 1),
        speed: 9,
        power: 150 + (t % 100),
        heart_rate: 140,
        cadence: 90,
      })),
    );
  });

  it('keeps every digit of an id above 2^53', async () => {
    server.fakes.strava.behavior.nextActivityId = 9007199254740993n;
    await runUpload(await prepareUpload(rider));
    expect((await rider.call(rideEndpoints.listRides)).rides).toMatchObject([
      { externalActivityId: '9007199254740993' },
    ]);
  });

  it('is refused for a manual entry', async () => {
    const upload = await prepareUpload(rider, { isManual: true });
    await expect(upload.requestUpload()).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('Strava gets one activity', () => {
  it('when the upload is requested repeatedly', async () => {
    const upload = await prepareUpload(rider);
    await Promise.all([upload.requestUpload(), runUpload(upload)]);
    expect(await runUpload(upload)).toMatchObject({ uploadState: 'uploaded' });
    expect(server.countRequests(UPLOAD_REQUEST)).toBe(1);
  });

  it('when the server restarts during processing', async () => {
    server.fakes.strava.behavior.processingDurationMs = 30_000;
    const upload = await prepareUpload(rider);
    await upload.requestUpload();
    await server.runQueuedJobs();
    await server.runQueuedJobs();
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'uploading' });

    await server.restartApp();
    server.advanceTime(30_000);
    await server.runJobs();
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'uploaded' });
    expect(server.countRequests(UPLOAD_REQUEST)).toBe(1);
  });

  it.each([
    ['ride.fit duplicate of activity ID', false],
    ['ride.fit duplicate of activity ID', true],
    [`ride.fit duplicate of <a href='/activities/ID' target='_blank'>activity 2</a>`, false],
    ['ride.fit duplicate of &lt;a href=&#39;/activities/ID&#39;&gt;Ride&lt;/a&gt;', true],
  ])(
    'when the first 201 is lost and the retry gets "%s" (at once: %s)',
    async (text, isDuplicateReportedAtOnce) => {
      Object.assign(server.fakes.strava.behavior, {
        isDuplicateReportedAtOnce,
        formatDuplicateError: (id) => text.replace('ID', id),
      });
      const stopDropping = server.interceptRequests(UPLOAD_REQUEST, (request, response, next) => {
        stopDropping();
        response.end = () => request.socket.destroy();
        next();
      });
      const status = await runUpload(await prepareUpload(rider));

      expect(server.countRequests(UPLOAD_REQUEST)).toBe(2);
      expect(listActivities(rider).map(({ activityId }) => String(activityId))).toEqual([
        status.externalActivityId,
      ]);
    },
  );
});

describe('a refusal by Strava', () => {
  const createFault = (resource, field, code) => ({ errors: [{ resource, field, code }] });

  it.each([
    [400, createFault('Upload', 'file', 'empty'), 'rejected', 'file empty'],
    [400, { error: 'Time information is missing.' }, 'rejected', 'Time information is missing.'],
    [
      201,
      { id: 1, status: 'The created activity has been deleted.', error: '' },
      'rejected',
      'deleted',
    ],
    [403, createFault('Application', 'Status', 'Inactive'), 'unavailable', 'Try again later.'],
  ])(
    'with status %i and %j fails at once, and can be retried',
    async (status, body, reason, text) => {
      const stopRefusing = answerRequests(UPLOAD_REQUEST, status, body);
      const upload = await prepareUpload(rider);
      expect(await runUpload(upload)).toMatchObject({
        uploadState: 'failed',
        failure: { reason, message: expect.stringContaining(text) },
      });
      expect(server.countRequests(UPLOAD_REQUEST)).toBe(1);

      stopRefusing();
      expect(await runUpload(upload)).toMatchObject({ uploadState: 'uploaded', failure: null });
    },
  );

  it('is avoided if activity:write was unticked: the rider keeps the session and reconnects', async () => {
    rider = await server.signInRider({ untickedScopes: ['activity:write'] });
    const upload = await prepareUpload(rider);
    expect(await runUpload(upload)).toMatchObject({ failure: { reason: 'reconnect_required' } });
    expect(server.countRequests(UPLOAD_REQUEST)).toBe(0);
    expect(await rider.call(accountEndpoints.getAccount)).toMatchObject({
      rideServiceStatus: 'upload_not_permitted',
    });

    await server.signInRider({ athleteId: rider.athleteId });
    expect(await runUpload(upload)).toMatchObject({ uploadState: 'uploaded' });
  });
});

describe('an outage at Strava', () => {
  it.each([
    ['a dropped connection', (request) => request.socket.destroy()],
    ['status 597', (_request, response) => response.status(597).end()],
    ['a maintenance page', (_request, response) => response.send('<h1>Back soon</h1>')],
  ])('with %s leaves the upload pending until it ends', async (_name, interceptor) => {
    const endOutage = server.interceptRequests(UPLOAD_REQUEST, interceptor);
    const upload = await prepareUpload(rider);
    await upload.requestUpload();
    expect(await waitForRetryDelaySec(1)).toBeGreaterThanOrEqual(4);
    await server.runQueuedJobs();
    expect(await waitForRetryDelaySec(2)).toBeGreaterThanOrEqual(8);
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'pending' });

    endOutage();
    await server.runJobs();
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'uploaded' });
  });

  it('fails the upload after 60 attempts', async () => {
    answerRequests(UPLOAD_REQUEST, 503);
    const { rideId, getStatus } = await prepareUpload(rider);
    await server.queryRows(
      `insert into uploads (ride_id, upload_state, attempt_count) values ($1, 'pending', 59)`,
      [rideId],
    );
    await server.context.jobQueue.send('upload-ride', {
      userId: rider.userId,
      rideId,
      attemptCount: 59,
    });
    await server.runJobs();
    expect(await getStatus()).toMatchObject({
      uploadState: 'failed',
      failure: { reason: 'unavailable' },
    });
    expect(server.countRequests(UPLOAD_REQUEST)).toBe(1);
  });

  it.each([
    ['201,500', 15 * 60],
    ['20,2001', 12 * 3600],
  ])(
    'with rate limit usage %s waits %i s for the window to reset',
    async (usage, expectedDelaySec) => {
      const headers = { 'X-RateLimit-Limit': '200,2000', 'X-RateLimit-Usage': usage };
      const resetLimit = answerRequests(UPLOAD_REQUEST, 429, { errors: 'exceeded' }, headers);
      const upload = await prepareUpload(rider);
      await upload.requestUpload();
      expect(await waitForRetryDelaySec(1)).toBe(expectedDelaySec);
      resetLimit();
      await server.runJobs();
      expect(await upload.getStatus()).toMatchObject({ uploadState: 'uploaded' });
    },
  );
});

describe('the quota of the fake Strava', () => {
  it('postpones a poll to the next quarter hour after 100 reads', async () => {
    server.setTime('2027-01-07T12:05:00Z');
    const pollUrl = `${server.fakes.strava.settings.apiUrl}/uploads/1`;
    for (let readCount = 0; readCount < 100; readCount++) await (await fetch(pollUrl)).text();
    const upload = await prepareUpload(rider);
    await upload.requestUpload();
    await server.runQueuedJobs();
    expect(await waitForRetryDelaySec(2)).toBe(600);

    server.advanceTime(600_000);
    await server.runJobs();
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'uploaded' });
  });
});

describe('the access token', () => {
  const getConnectionStatus = async () =>
    (await rider.call(accountEndpoints.getAccount)).rideServiceStatus;

  it('is refreshed once for simultaneous uploads, and the rotated token is stored', async () => {
    for (const [roundIndex, dates] of [
      ['2027-01-01', '2027-01-02'],
      ['2027-01-03', '2027-01-04'],
    ].entries()) {
      const uploads = await Promise.all(
        dates.map((localDate) => prepareUpload(rider, { localDate })),
      );
      server.advanceTime(SIX_HOURS_MS);
      // The refresh is answered only once the other job is waiting for its result.
      server.interceptRequests(TOKEN_REQUEST, (_request, _response, next) =>
        server.waitForBlockedQueries(1).then(next),
      );
      await Promise.all(uploads.map((upload) => upload.requestUpload()));
      await server.runJobs();
      expect(server.countRequests(TOKEN_REQUEST)).toBe(roundIndex + 1);
    }
    expect(listActivities(rider)).toHaveLength(4);
  });

  it('is erased when Strava refuses the refresh, without ending the session', async () => {
    server.fakes.strava.oauth.revokeGrant(rider.athleteId);
    expect(await runUpload(await prepareUpload(rider))).toMatchObject({
      failure: { reason: 'reconnect_required' },
    });
    expect(await getConnectionStatus()).toBe('revoked');
  });

  it('survives a wrong client secret and a wrong encryption key', async ({ onTestFinished }) => {
    onTestFinished(() => server.restartApp());
    const upload = await prepareUpload(rider);
    server.advanceTime(SIX_HOURS_MS);
    await server.restartApp({ strava: { ...server.fakes.strava.settings, clientSecret: 'wrong' } });
    await upload.requestUpload();
    await server.runQueuedJobs();
    expect(await upload.getStatus()).toMatchObject({ uploadState: 'pending' });

    await server.restartApp({ tokenEncryptionKey: Buffer.alloc(32) });
    expect(await runUpload(upload)).toMatchObject({ failure: { reason: 'reconnect_required' } });
    await server.restartApp();
    expect(await runUpload(upload)).toMatchObject({ uploadState: 'uploaded' });
  });
});
