import { createPlayerDriver } from '@test/ride/playerDriver';
import { createProgram, createSamples, createSegment, createSummary } from '@test/ride/rideData';
import { connectToDatabase, createMemoryDatabase } from '@test/ride/sqliteConnection';
import { beforeEach, expect, it, vi } from 'vitest';
import { selectCheckpoint } from '@/domain/player/checkpoint';
import migrationScripts from '../sqlite/migrations/scripts.json';
import { createRideRepository } from './createRideRepository';
import { encodeDetailRow, encodeOverview } from './rideRows';
import { openRideTables } from './rideTables';

const samples = createSamples([400, { powerW: 200, hr: 140, speedMs: 9.417 }], [5, {}]);
const LOCAL_SYNC_FIELDS = {
  ownerUserId: null,
  syncState: 'local',
  uploadState: 'none',
  externalActivityId: null,
};

let database, repository;

const openRepository = (beforeStatement?) =>
  createRideRepository(() => openRideTables(connectToDatabase(database, beforeStatement)));

async function saveRide(fields = {}, syncFields?) {
  const summary = createSummary(samples, fields);
  await repository.saveRide(summary, samples, syncFields);
  return summary;
}

const listRideIds = async (source = repository) =>
  (await source.listRides()).rides.map(({ id }) => id);

beforeEach(async () => {
  database = await createMemoryDatabase();
  repository = openRepository();
});

it('returns a saved ride unchanged after reopening', async () => {
  const summary = await saveRide({
    workoutName: `Rob'); DROP TABLE rides; "🚴" <b>`,
    pauses: [{ t: 7, durationSec: 30 }],
    laps: [{ segment: createSegment(), startT: 0, durationSec: 405 }],
  });
  expect(await openRepository().getRide(summary.id)).toEqual({
    ride: { ...summary, ...LOCAL_SYNC_FIELDS },
    samples,
  });
});

it('lists rides newest first, and announces and reflects each change', async () => {
  const listener = vi.fn();
  repository.subscribeToChanges(listener);
  const middleRide = await saveRide({ startedAt: '2026-02-01T10:00:00Z' });
  expect(await listRideIds()).toEqual([middleRide.id]);
  const oldRide = await saveRide({ startedAt: '2026-01-01T10:00:00Z' });
  const newRide = await saveRide({ startedAt: '2026-02-01T10:00:00.500Z' });
  expect(await listRideIds()).toEqual([newRide.id, middleRide.id, oldRide.id]);
  await repository.updateSyncFields(
    { rideIds: [oldRide.id, 'unknown'] },
    { uploadState: 'pending' },
  );
  expect((await repository.listRides()).rides.map(({ uploadState }) => uploadState)).toEqual([
    'none',
    'none',
    'pending',
  ]);
  expect(listener).toHaveBeenCalledTimes(4);
});

it('lists each ride once across pages, also if their start times are equal', async () => {
  const summaries = Array.from({ length: 200 }, () => createSummary([]));
  for (const summary of summaries) await repository.saveRide(summary, []);
  const firstPage = await repository.listRides();
  const secondPage = await repository.listRides(firstPage.nextOffset);
  expect([firstPage.rides.length, secondPage.nextOffset]).toEqual([100, null]);
  expect([...firstPage.rides, ...secondPage.rides].map(({ id }) => id).sort()).toEqual(
    summaries.map(({ id }) => id).sort(),
  );
});

it('selects rides by owner and sync state, oldest first', async () => {
  const saveOwnedRide = (month, ownerUserId, syncState) =>
    saveRide({ startedAt: `2026-${month}-01T10:00:00Z` }, { ownerUserId, syncState });
  const pendingRide = await saveOwnedRide('03', 'b', 'pending');
  const failedRide = await saveOwnedRide('02', 'b', 'failed');
  for (const userId of ['a', 'a', 'b', 'c']) await saveOwnedRide('01', userId, 'synced');
  await saveRide();
  await repository.deleteRide('tombstone');

  const filter = { ownerUserId: 'b', syncStates: ['pending', 'failed'] };
  expect(await repository.listRideIds(filter)).toEqual([failedRide.id, pendingRide.id]);
  expect(await repository.countRides({ ownerUserId: null })).toBe(1);
  expect(await repository.listOtherOwnerIds('b')).toEqual(['a', 'c']);
});

it('finds the best powers of the earlier rides only', async () => {
  for (const [startedAt, bestPowersW] of [
    ['2026-01-01T10:00:00Z', [800, 350, null, null]],
    ['2026-02-01T10:00:00Z', [700, 400, 300, null]],
    ['2026-02-01T10:00:00.500Z', [999, 999, 999, 999]],
  ]) {
    await repository.saveRide({ ...createSummary(samples, { startedAt }), bestPowersW }, samples);
  }
  const findBests = repository.findBestPowersBefore;
  expect(await findBests('2026-02-01T10:00:00.500Z')).toEqual([800, 400, 300, null]);
  expect(await findBests('2026-01-01T10:00:00.000Z')).toEqual([null, null, null, null]);
});

it('scans no table to list, sync, save or recover rides', async () => {
  const statements = new Set();
  await repository.listRides();
  repository = openRepository((sql) => statements.add(sql));
  const { id, startedAt } = await saveRide();
  await repository.listRides();
  await repository.getRide(id);
  await repository.findUnfinishedRide();
  await repository.findBestPowersBefore(startedAt);
  await repository.listOtherOwnerIds('user');
  await repository.listRideIds({ ownerUserId: 'user', syncStates: ['pending', 'failed'] });
  await repository.updateSyncFields({ rideIds: [id] }, { syncState: 'synced' });

  const planSteps = [...statements]
    .filter((sql) => /^(select|update|delete)/.test(sql))
    .flatMap((sql) => database.exec(`explain query plan ${sql}`)[0].values)
    .map((row) => row.at(-1));
  expect(planSteps.filter((step) => /^SCAN (ride|sample)/.test(step))).toEqual([]);
});

it('lists and reads the rides of a database at version 1, beside a corrupt row', async () => {
  const summary = createSummary(samples);
  const insertRide = `insert into rides (id, state, overview_json) values (?, 'completed', ?)`;
  database.exec(`${migrationScripts[0]}; PRAGMA user_version = 1`);
  database.run(insertRide, [summary.id, encodeOverview(summary)]);
  database.run(insertRide, ['corrupt', '{"id":']);
  database.run(
    'insert into ride_details values (?, ?, ?, ?)',
    Object.values(encodeDetailRow(summary, samples)),
  );
  expect(await repository.listRides()).toMatchObject({
    rides: [{ id: summary.id }],
    corruptRideIds: ['corrupt'],
  });
  expect(await repository.getRide(summary.id)).toMatchObject({ ride: summary, samples });
});

it('keeps the sync fields when a ride is saved again', async () => {
  const summary = await saveRide({}, { ownerUserId: 'user', syncState: 'synced' });
  await repository.saveRide({ ...summary, effortRating: 'hard' }, samples);
  expect((await repository.getRide(summary.id)).ride).toMatchObject({
    effortRating: 'hard',
    ownerUserId: 'user',
    syncState: 'synced',
  });
});

it('erases a deleted ride and does not let it reappear', async () => {
  const summary = await saveRide();
  await repository.deleteRide(summary.id);
  await repository.saveRide(summary, samples);
  expect(await repository.listRides()).toEqual({
    rides: [],
    corruptRideIds: [],
    deletedRideIds: [summary.id],
    nextOffset: null,
  });
  expect(await repository.getRide(summary.id)).toBeNull();
  expect(database.exec('select * from ride_details')).toEqual([]);
});

it.each([
  `overview_json = '{"id":'`,
  `overview_json = '{}'`,
  `upload_state = 'lost'`,
  `state = 'paused'`,
])('reports a row with %s and still lists the others', async (assignment) => {
  const [corruptRide, intactRide] = await Promise.all([saveRide(), saveRide()]);
  database.run(`update rides set ${assignment} where id = ?`, [corruptRide.id]);
  expect(await repository.listRides()).toMatchObject({
    rides: [{ id: intactRide.id }],
    corruptRideIds: [corruptRide.id],
  });
  await expect(repository.getRide(corruptRide.id)).rejects.toThrow('corrupt');
  expect(await repository.findUnfinishedRide()).toBeNull();

  await repository.eraseRide(corruptRide.id);
  expect(await repository.listRides()).toMatchObject({ corruptRideIds: [], deletedRideIds: [] });
});

it('loses only the seconds of a corrupt block of an unfinished ride', async () => {
  const checkpoint = selectCheckpoint(createPlayerDriver(createProgram({})).state);
  const progress = {
    rideId: checkpoint.setup.rideId,
    change: { checkpoint, isTimerRunning: true },
  };
  for (const t of [0, 1, 2])
    await repository.writeProgress({ ...progress, newSamples: [samples[t]], distanceM: t });
  database.run(`update sample_blocks set sample_columns_json = '?' where start_t = 1`);
  expect(await repository.findUnfinishedRide()).toMatchObject({
    checkpoint,
    distanceM: 2,
    samples: [samples[0], { t: 1, powerW: null }, samples[2]],
  });
});

it.each(['CREATE TABLE', 'insert into "ride_details"'])(
  'rolls back when %s fails, and then recovers',
  async (failingSql) => {
    let isFailing = true;
    repository = openRepository((sql) => {
      if (isFailing && sql.includes(failingSql)) throw new Error('disk I/O error');
    });
    await expect(saveRide()).rejects.toThrow();
    isFailing = false;
    const { id } = await saveRide();
    expect(await listRideIds()).toEqual([id]);
  },
);

it('refuses a database of a newer app version', async () => {
  database.run('PRAGMA user_version = 999');
  await expect(repository.listRides()).rejects.toThrow('database version 999');
});
