import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { shiftDate } from '@/domain/calendar';
import { exportEndpoints } from '@/domain/contract/exports';
import { planEndpoints } from '@/domain/contract/plan';
import { parseWorkoutFile } from '@/domain/formats/workoutFile';
import { findBundledWorkout } from '@/domain/workout/library';
import { createZwo, HILL_REPEATS_ZWO } from '@test/formats/workoutTexts';
import { connectCalendar } from '@test/formats/calendarFixture';
import { setUpTestServer, waitUntilPassing } from '@test/server/testServer';

const weekStartDate = '2027-01-04';
const server = setUpTestServer({ time: `${weekStartDate}T08:00:00Z` });

const createOwnWorkout = (text) => ({
  ...parseWorkoutFile('a.zwo', text, 250),
  id: randomUUID(),
  bundled: false,
});
const BUNDLED_WORKOUT = findBundledWorkout('over-unders-3x12-60');
const LARGEST_WORKOUT = createOwnWorkout(
  createZwo(
    Array.from(
      { length: 2000 },
      (_, index) => `<Ramp Duration="9" Power="${1 + index / 1000}"/>`,
    ).join(''),
  ),
);

async function listPlannedWorkouts(rider) {
  const { days } = await rider.call(planEndpoints.getPlan, { query: {} });
  return days.flatMap(({ items }) => items).filter(({ workoutId }) => workoutId);
}

const clearPlannedWeek = (rider) =>
  rider.call(planEndpoints.saveAvailabilityOverride, {
    body: {
      kind: 'time_off',
      id: randomUUID(),
      date: weekStartDate,
      endDate: '2027-01-10',
      cause: 'travel',
    },
  });

async function moveToLaterDate(rider, item) {
  const params = { itemId: item.id };
  const { moves } = await rider.call(planEndpoints.getPlanItemOptions, { params });
  const { date } = moves.find((move) => move.isAllowed && move.date > item.date);
  await rider.call(planEndpoints.movePlanItem, { params, body: { date } });
}

function dropResponse(_request, response, next) {
  response.end = () => response.destroy();
  next();
}

const getDateAndDuration = ({ date, durationSec }) => ({ date, durationSec });
const matchRefusal = (message) => ({
  status: 409,
  code: 'refused',
  message: expect.stringMatching(message),
});

describe.each([
  ['intervals_icu', 'POST /dev/intervals-icu/api/v1/athlete/0/events/bulk'],
  ['training_peaks', 'POST /dev/training-peaks/v2/workouts/plan'],
])('export to %s', (providerId, createRequestLine) => {
  it('sends bundled and own workouts, with one entry for each workout and date', async () => {
    const calendar = await connectCalendar(server, providerId);
    await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-01-05');
    await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-01-05');
    await calendar.exportWorkout(createOwnWorkout(HILL_REPEATS_ZWO), '2027-03-01');
    await calendar.exportWorkout(LARGEST_WORKOUT, '2027-03-02');
    expect(calendar.listEntries()).toEqual([
      { date: '2027-01-05', name: BUNDLED_WORKOUT.name, durationSec: 3600 },
      { date: '2027-03-01', name: 'Hills & Valleys', durationSec: 3000 },
      { date: '2027-03-02', name: 'Test workout', durationSec: 18_000 },
    ]);
  });

  it('creates one entry for concurrent exports', async () => {
    const calendar = await connectCalendar(server, providerId);
    server.interceptRequests(createRequestLine, async (_request, _response, next) => {
      if (server.countRequests(createRequestLine) === 1) await server.waitForBlockedQueries(1);
      next();
    });
    await Promise.all([1, 2].map(() => calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01')));
    expect(calendar.listEntries()).toHaveLength(1);
  });

  it('creates no second entry after the response to the first was lost', async () => {
    const calendar = await connectCalendar(server, providerId);
    const restoreResponses = server.interceptRequests(createRequestLine, dropResponse);
    await expect(calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01')).rejects.toMatchObject(
      matchRefusal(/not answering/),
    );
    expect(calendar.listEntries()).toHaveLength(1);

    restoreResponses();
    await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01');
    expect(calendar.listEntries()).toHaveLength(1);
  });

  it('leaves database connections to other riders while the provider does not answer', async () => {
    const calendar = await connectCalendar(server, providerId);
    const heldRequests = [];
    const stopHolding = server.interceptRequests(createRequestLine, (_request, _response, next) =>
      heldRequests.push(next),
    );
    const exportCount = server.context.settings.databasePoolSize;
    const exports = Array.from({ length: exportCount }, (_, index) =>
      calendar.exportWorkout(BUNDLED_WORKOUT, shiftDate('2027-03-01', index)),
    );
    await waitUntilPassing(() => expect(heldRequests).not.toEqual([]));
    await (await server.signInRider()).saveRide({ durationSec: 60 });
    expect(heldRequests.length).toBeLessThan(exportCount);

    stopHolding();
    for (const resumeRequest of heldRequests) resumeRequest();
    await Promise.all(exports);
    expect(calendar.listEntries()).toHaveLength(exportCount);
  });

  it('keeps one entry for a plan item that is exported twice, moved and exported again', async () => {
    const { rider, ...calendar } = await connectCalendar(server, providerId);
    const [item] = await listPlannedWorkouts(rider);
    await calendar.exportWorkout(findBundledWorkout(item.workoutId), item.date);
    await calendar.exportWeek(weekStartDate);

    await moveToLaterDate(rider, item);
    await calendar.exportWeek(weekStartDate);

    expect(calendar.listEntries()).toMatchObject(
      (await listPlannedWorkouts(rider)).map(getDateAndDuration),
    );
  });

  it('removes entries that left the plan, but not a workout sent on its own', async () => {
    const { rider, ...calendar } = await connectCalendar(server, providerId);
    await calendar.exportWorkout(createOwnWorkout(HILL_REPEATS_ZWO), '2027-01-06');
    const { sentCount } = await calendar.exportWeek(weekStartDate);
    await clearPlannedWeek(rider);
    expect(sentCount).toBeGreaterThan(1);
    expect(await calendar.exportWeek(weekStartDate)).toEqual({
      sentCount: 0,
      removedCount: sentCount,
    });
    expect(calendar.listEntries()).toMatchObject([{ name: 'Hills & Valleys' }]);
  });

  it.each([
    ['removes an entry whose creation response was lost', dropResponse, 1],
    ['counts no entry that was never created', (_request, response) => response.sendStatus(503), 0],
  ])('%s, after its item has left the plan', async (_name, interceptor, entryCount) => {
    const { rider, ...calendar } = await connectCalendar(server, providerId);
    server.interceptRequests(createRequestLine, interceptor);
    await expect(calendar.exportWeek(weekStartDate)).rejects.toMatchObject({ code: 'refused' });
    expect(calendar.listEntries()).toHaveLength(entryCount);

    await clearPlannedWeek(rider);
    expect(await calendar.exportWeek(weekStartDate)).toMatchObject({ removedCount: entryCount });
    expect(calendar.listEntries()).toEqual([]);
  });

  it('removes an entry on the export after its removal failed', async () => {
    const { rider, ...calendar } = await connectCalendar(server, providerId);
    await calendar.exportWeek(weekStartDate);
    await clearPlannedWeek(rider);
    calendar.fake.oauth.revokeGrant(calendar.athleteId);
    await expect(calendar.exportWeek(weekStartDate)).rejects.toMatchObject({ code: 'refused' });

    await calendar.authorizeAccess();
    await calendar.exportWeek(weekStartDate);
    expect(calendar.listEntries()).toEqual([]);
  });

  it.each([
    ['with no export in between', false],
    ['after the export of the move failed', true],
  ])(
    'removes the entry of an item that was moved earlier and ridden, %s',
    async (_name, hasFailedExport) => {
      const { rider, ...calendar } = await connectCalendar(server, providerId);
      const [item] = await listPlannedWorkouts(rider);
      const { workoutId, date, durationSec } = item;
      await moveToLaterDate(rider, item);
      await calendar.exportWeek(weekStartDate);
      await rider.call(planEndpoints.movePlanItem, { params: { itemId: item.id }, body: { date } });
      if (hasFailedExport) {
        calendar.fake.oauth.revokeGrant(calendar.athleteId);
        await expect(calendar.exportWorkout(findBundledWorkout(workoutId), date)).rejects.toThrow();
        await calendar.authorizeAccess();
      }

      server.setTime(`${date}T22:00:00Z`);
      await rider.saveRide({ localDate: date, workoutId, durationSec });
      const { sentCount } = await calendar.exportWeek(weekStartDate);
      expect(calendar.listEntries().filter((entry) => entry.date > date)).toHaveLength(sentCount);
    },
  );

  it('keeps past entries when the rest of the week is exported again', async () => {
    const calendar = await connectCalendar(server, providerId);
    await calendar.exportWeek(weekStartDate);
    const pastEntries = calendar.listEntries().filter(({ date }) => date < '2027-01-08');
    server.setTime('2027-01-08T08:00:00Z');
    await calendar.exportWeek(weekStartDate);
    expect(pastEntries).not.toEqual([]);
    expect(calendar.listEntries().filter(({ date }) => date < '2027-01-08')).toEqual(pastEntries);
  });

  it('uses the dates of the rider just after midnight in UTC+13', async () => {
    server.setTime('2027-01-03T11:05:00Z');
    const { rider, ...calendar } = await connectCalendar(server, providerId, {
      timeZone: 'Pacific/Auckland',
    });
    await calendar.exportWeek(weekStartDate);
    expect(calendar.listEntries()).toMatchObject(
      (await listPlannedWorkouts(rider)).map(getDateAndDuration),
    );
    expect(calendar.listEntries()[0].date >= weekStartDate).toBe(true);
  });

  it('completes a partly failed week without duplicates', async () => {
    const calendar = await connectCalendar(server, providerId);
    server.interceptRequests(createRequestLine, (_request, response, next) =>
      server.countRequests(createRequestLine) === 2 ? response.sendStatus(503) : next(),
    );
    await expect(calendar.exportWeek(weekStartDate)).rejects.toMatchObject(
      matchRefusal(/not answering/),
    );
    const { sentCount } = await calendar.exportWeek(weekStartDate);
    expect(calendar.listEntries()).toHaveLength(sentCount);
  });

  it.each([
    [422, /Save it as a file/],
    [429, /Try again later/],
  ])('explains status %i', async (status, message) => {
    const calendar = await connectCalendar(server, providerId);
    server.interceptRequests(createRequestLine, (_request, response) =>
      response.sendStatus(status),
    );
    await expect(calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01')).rejects.toMatchObject(
      matchRefusal(message),
    );
  });

  it('asks to connect again after access is revoked, and then updates the same entry', async () => {
    const calendar = await connectCalendar(server, providerId);
    await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01');
    calendar.fake.oauth.revokeGrant(calendar.athleteId);
    await expect(calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01')).rejects.toMatchObject(
      matchRefusal(/Connect it/),
    );
    expect(await calendar.rider.call(exportEndpoints.listExportProviders)).toContainEqual({
      providerId,
      isConnected: false,
    });

    await calendar.authorizeAccess();
    await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01');
    expect(calendar.listEntries()).toHaveLength(1);
  });

  it('revokes access on disconnect, also after the subscription and the token have expired', async () => {
    const { rider, fake, athleteId } = await connectCalendar(server, providerId);
    server.advanceTime(3_600_000);
    await rider.endSubscription();
    await rider.call(exportEndpoints.removeExportConnection, { params: { providerId } });
    await server.runJobs();
    expect(fake.oauth.listGrants().map((grant) => grant.athleteId)).not.toContain(athleteId);
  });
});

it('tells a Basic TrainingPeaks athlete why a future day is refused', async () => {
  const calendar = await connectCalendar(server, 'training_peaks', { isPremium: false });
  await calendar.exportWorkout(BUNDLED_WORKOUT, weekStartDate);
  await expect(calendar.exportWorkout(BUNDLED_WORKOUT, '2027-01-05')).rejects.toMatchObject(
    matchRefusal(/Premium/),
  );
});

it('creates an entry again that the rider deleted in TrainingPeaks', async () => {
  const calendar = await connectCalendar(server, 'training_peaks');
  await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01');
  calendar.fake.workoutsById.clear();
  await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01');
  await calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01');
  expect(calendar.listEntries()).toHaveLength(1);
});

it('asks for calendar access that the rider withheld on intervals.icu', async () => {
  const calendar = await connectCalendar(server, 'intervals_icu');
  await calendar.authorizeAccess(['CALENDAR:WRITE']);
  await expect(calendar.exportWorkout(BUNDLED_WORKOUT, '2027-03-01')).rejects.toMatchObject(
    matchRefusal(/allow calendar access/),
  );
});

it.each(['2027-01-02', '2028-01-04'])('refuses the date %s', async (date) => {
  const calendar = await connectCalendar(server, 'intervals_icu');
  await expect(calendar.exportWorkout(BUNDLED_WORKOUT, date)).rejects.toMatchObject(
    matchRefusal(/from today to a year/),
  );
});

describe('files', () => {
  it('writes ERG watts for the FTP of the account', async () => {
    const rider = await server.signInSubscriber({ profile: { ftpW: 300 } });
    const body = { workout: createOwnWorkout(HILL_REPEATS_ZWO), format: 'erg' };
    const { fileName, contentBase64 } = await rider.call(exportEndpoints.exportWorkoutFile, {
      body,
    });
    expect(fileName).toBe('Hills-Valleys.erg');
    expect(atob(contentBase64)).toContain('10.000\t345');
  });

  it('archives a week as one dated file for each workout', async () => {
    const rider = await server.signInSubscriber();
    const { contentBase64 } = await rider.call(exportEndpoints.exportWeekFiles, {
      body: { weekStartDate, format: 'zwo' },
    });
    const files = Object.entries(unzipSync(Buffer.from(contentBase64, 'base64'))).map(
      ([fileName, bytes]) => ({
        date: fileName.slice(0, 10),
        durationSec: parseWorkoutFile(fileName, strFromU8(bytes), 250).durationSec,
      }),
    );
    expect(files).toEqual((await listPlannedWorkouts(rider)).map(getDateAndDuration));
  });

  it('explains why a workout has no FIT file', async () => {
    const rider = await server.signInSubscriber();
    const body = { workout: LARGEST_WORKOUT, format: 'fit' };
    await expect(rider.call(exportEndpoints.exportWorkoutFile, { body })).rejects.toMatchObject(
      matchRefusal(/50 steps/),
    );
  });
});

it('offers only the providers that are configured', async ({ onTestFinished }) => {
  await server.restartApp({
    exportProviders: { intervals_icu: server.fakes.intervalsIcu.settings },
  });
  onTestFinished(() => server.restartApp());
  const rider = await server.signInRider();
  expect(await rider.call(exportEndpoints.listExportProviders)).toEqual([
    { providerId: 'intervals_icu', isConnected: false },
  ]);
  await expect(connectCalendar(server, 'training_peaks')).rejects.toMatchObject({ status: 404 });
});
