import { beforeEach, describe, expect, it } from 'vitest';
import { rideEndpoints } from '@/domain/contract/rides';
import { createRideRecording } from '@test/server/rideRecording';
import { setUpTestServer } from '@test/server/testServer';

const server = setUpTestServer();
let rider;
beforeEach(async () => {
  rider = await server.signInRider();
});

const postRide = (options) =>
  rider.call(rideEndpoints.saveRide, { body: createRideRecording(options) });
const listRideIds = async () =>
  (await rider.call(rideEndpoints.listRides)).rides.map(({ id }) => id);
const getRide = (rideId) => rider.call(rideEndpoints.getRide, { params: { rideId } });

describe('POST /rides', () => {
  it('calculates the metrics from the samples and ignores those of the client', async () => {
    const { ride } = await postRide({ powerW: 250, tss: 999, npW: 999 });
    expect((await getRide(ride.id)).ride).toMatchObject({
      tss: 100,
      npW: 250,
      intensityFactor: 1,
      avgHr: 140,
    });
  });

  it('returns the header and the samples unchanged, with gaps as null', async () => {
    const body = createRideRecording({
      durationSec: 400,
      workoutName: `<b>Rock & "roll"</b>'; -- 🚴`,
      powerW: (t) => (t % 50 === 0 ? null : t),
      speedMs: (t) => t / 33,
      hr: null,
      pauses: [{ t: 100, durationSec: 30 }],
    });
    await rider.call(rideEndpoints.saveRide, { body });
    expect(await getRide(body.header.id)).toMatchObject({
      ride: body.header,
      samples: body.samples,
    });
  });

  it('stores one ride when the same id arrives several times at once', async () => {
    const body = createRideRecording({ durationSec: 60 });
    const results = await Promise.all(
      [1, 2, 3].map(() => rider.call(rideEndpoints.saveRide, { body })),
    );
    expect(results.map(({ outcome }) => outcome).sort()).toEqual([
      'already_saved',
      'already_saved',
      'created',
    ]);
    expect(await listRideIds()).toEqual([body.header.id]);
  });

  it.each([
    [{ workoutName: 'a\0b' }, 'body.header.workoutName: Remove the unreadable character'],
    [{ workoutName: 'a\ud83db' }, 'body.header.workoutName: Remove the unreadable character'],
    [{ powerW: 70_000 }, 'body.samples.powerW'],
    [{ localDate: '1989-12-31' }, 'This ride is dated 1989-12-31.'],
    [{ localDate: '2027-01-09' }, 'This ride is dated 2027-01-09.'],
    [{ localDate: '2026-01-05', startedAt: '2027-01-05T06:00:00Z' }, 'body.header.localDate'],
  ])('refuses %j with the cause', async (options, expectedMessage) => {
    await expect(postRide({ durationSec: 60, ...options })).rejects.toThrow(expectedMessage);
    expect(await listRideIds()).toEqual([]);
  });
});

describe('duplicate detection', () => {
  const describeRide = (source, time, minutes, options = {}) => ({
    source,
    startedAt: `2027-01-05T${time}:00Z`,
    durationSec: minutes * 60,
    ...options,
  });
  const pausedAllDay = { pauses: [{ t: 300, durationSec: 36_000 }] };

  it.each([
    [
      'a file imported twice',
      describeRide('imported', '09:00', 10),
      describeRide('imported', '09:00', 10),
      'first',
    ],
    [
      'a head unit file of an app ride',
      describeRide('app', '09:01', 10),
      describeRide('imported', '09:00', 12),
      'first',
    ],
    [
      'an app ride synced after its file',
      describeRide('imported', '09:00', 12),
      describeRide('app', '09:01', 10),
      'second',
    ],
    [
      'a whole file after a fragment',
      describeRide('imported', '09:00', 3),
      describeRide('imported', '09:00', 12),
      'second',
    ],
    [
      'files that barely overlap',
      describeRide('imported', '09:00', 10),
      describeRide('imported', '09:09', 10),
      'both',
    ],
    [
      'a short app ride within a long file',
      describeRide('imported', '09:00', 20),
      describeRide('app', '09:05', 2),
      'both',
    ],
    [
      'a ride during the pause of another',
      describeRide('imported', '08:00', 10, pausedAllDay),
      describeRide('imported', '12:00', 10),
      'both',
    ],
    [
      'manual entries with one start time',
      describeRide('imported', '12:00', 60, { isManual: true }),
      describeRide('imported', '12:00', 60, { isManual: true }),
      'both',
    ],
  ])('handles %s', async (_name, firstOptions, secondOptions, expectedRides) => {
    const firstId = (await postRide(firstOptions)).ride.id;
    const { outcome, ride } = await postRide(secondOptions);
    const expectedIds = { first: [firstId], second: [ride.id], both: [firstId, ride.id] }[
      expectedRides
    ];

    expect(outcome).toBe(expectedRides === 'first' ? 'duplicate' : 'created');
    expect((await listRideIds()).sort()).toEqual(expectedIds.sort());
  });

  it('replaces only the manual entry of the same date and nearest duration with a file', async () => {
    const enterRide = async (localDate, minutes) =>
      (await postRide({ isManual: true, localDate, durationSec: minutes * 60 })).ride.id;
    const expectedId = await enterRide('2027-01-05', 30);
    await enterRide('2027-01-05', 45);
    await enterRide('2027-01-04', 33);

    expect(await postRide(describeRide('app', '07:00', 30))).not.toHaveProperty(
      'replacedManualEntryId',
    );
    expect(await postRide(describeRide('imported', '08:00', 15))).not.toHaveProperty(
      'replacedManualEntryId',
    );
    expect(await postRide(describeRide('imported', '09:00', 33))).toHaveProperty(
      'replacedManualEntryId',
      expectedId,
    );
    expect(await listRideIds()).toHaveLength(5);
    expect(await listRideIds()).not.toContain(expectedId);
  });
});

describe('GET /rides', () => {
  it('pages newest first, without gaps between rides with the same start', async () => {
    const dates = ['2027-01-03', '2027-01-02', '2027-01-02', '2027-01-02', '2027-01-01'];
    for (const localDate of dates) await postRide({ localDate, isManual: true });

    const rides = [];
    let cursor;
    do {
      const page = await rider.call(rideEndpoints.listRides, { query: { limit: 2, cursor } });
      rides.push(...page.rides);
      cursor = page.nextCursor;
    } while (cursor);
    expect(rides.map(({ localDate }) => localDate)).toEqual(dates);
    expect(new Set(rides.map(({ id }) => id)).size).toBe(dates.length);
  });
});

describe('GET /best-powers', () => {
  it('returns the maximum for each duration over the earlier rides only', async () => {
    const getBestPowers = async ({ startedAt: before }) =>
      (await rider.call(rideEndpoints.getBestPowers, { query: { before } })).bestPowersW;
    const firstRide = await rider.saveRide({ localDate: '2027-01-01', durationSec: 300 });
    await rider.saveRide({ localDate: '2027-01-02', durationSec: 30, powerW: 500 });
    const lastRide = await rider.saveRide({ durationSec: 1200, powerW: 600 });

    expect(await getBestPowers(firstRide)).toEqual([null, null, null, null]);
    expect(await getBestPowers(lastRide)).toEqual([500, 200, 200, null]);
  });
});

describe('PATCH and DELETE /rides/:rideId', () => {
  const rateRide = (rideId, effortRating) =>
    rider.call(rideEndpoints.rateRide, { params: { rideId }, body: { effortRating } });

  it('changes an estimated TSS with the effort rating, and leaves a measured one', async () => {
    const manualRide = await rider.saveRide({ isManual: true, effortRating: 'easy' });
    const measuredRide = await rider.saveRide();
    expect(manualRide.tss).toBe(35);
    expect((await rateRide(manualRide.id, 'hard')).tss).toBe(75);
    await rateRide(measuredRide.id, 'hard');
    expect((await getRide(measuredRide.id)).ride).toMatchObject({
      effortRating: 'hard',
      tss: expect.closeTo(64),
    });
  });

  it('deletes every row of the ride, and succeeds when repeated', async () => {
    const params = { rideId: (await rider.saveRide()).id };
    await rider.call(rideEndpoints.deleteRide, { params });
    await rider.call(rideEndpoints.deleteRide, { params });
    expect((await server.dumpRows()).filter((row) => row.includes(params.rideId))).toEqual([]);
  });
});
