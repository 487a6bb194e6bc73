import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { sortNewestFirst } from '@/domain/ride/rideOrder';
import type { RideEntry, RidePage, RideRepository } from './rideRepository';
import type { RideTables } from './rideTables';

const PAGE_SIZE = 100;

async function readPage(tables: RideTables, offset: number): Promise<RidePage> {
  const datedEntries = await tables.readDatedEntries(offset, PAGE_SIZE + 1);
  const undatedEntries = offset === 0 ? await tables.readUndatedEntries() : [];
  const entries = [...datedEntries.slice(0, PAGE_SIZE), ...undatedEntries];
  const listRideIds = (kind: RideEntry['kind']) =>
    entries.filter((entry) => entry.kind === kind).map(({ rideId }) => rideId);
  return {
    rides: entries.flatMap((entry) => (entry.kind === 'saved' ? entry.overview : [])),
    corruptRideIds: listRideIds('corrupt'),
    deletedRideIds: listRideIds('deleted'),
    nextOffset: datedEntries.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

/** Calls `openTables` at the first operation, and at each later one until it has succeeded. */
export function createRideRepository(openTables: () => Promise<RideTables>): RideRepository {
  const events = createNanoEvents<{ change: () => void }>();
  const mutex = new Mutex();
  let openedTables: RideTables | undefined;

  function runExclusively<T>(operation: (tables: RideTables) => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => operation((openedTables ??= await openTables())));
  }

  async function changeRides(writeChange: (tables: RideTables) => Promise<void>) {
    await runExclusively(writeChange);
    events.emit('change');
  }

  return {
    subscribeToChanges: (listener) => events.on('change', listener),
    listRides: (offset = 0) => runExclusively((tables) => readPage(tables, offset)),
    listRideIds: (filter) => runExclusively((tables) => tables.readRideIds(filter)),
    countRides: (filter) => runExclusively((tables) => tables.countRides(filter)),
    listOtherOwnerIds: (userId) => runExclusively((tables) => tables.readOtherOwnerIds(userId)),
    findBestPowersBefore: (startedAt) =>
      runExclusively((tables) => tables.readBestPowersBefore(startedAt)),
    findEntry: (rideId) => runExclusively((tables) => tables.readEntry(rideId)),

    getRide: (rideId) =>
      runExclusively(async (tables) => {
        const entry = await tables.readEntry(rideId);
        if (entry?.kind === 'corrupt') throw new Error(`the row of ride ${rideId} is corrupt`);
        if (entry?.kind !== 'saved') return null;
        const { laps, pauses, samples } = await tables.readDetails(rideId);
        return { ride: { ...entry.overview, laps, pauses }, samples };
      }),

    saveRide: (summary, samples, syncFields) =>
      changeRides(async (tables) => {
        const entry = await tables.readEntry(summary.id);
        if (entry?.kind !== 'deleted') await tables.writeRide(summary, samples, syncFields);
      }),

    updateSyncFields: (filter, changes) =>
      changeRides((tables) => tables.writeSyncFields(filter, changes)),
    deleteRide: (rideId) => changeRides((tables) => tables.writeTombstone(rideId)),
    eraseRide: (rideId) => changeRides((tables) => tables.eraseRide(rideId)),
    writeProgress: (progress) => runExclusively((tables) => tables.writeProgress(progress)),

    findUnfinishedRide: () =>
      runExclusively(async (tables) => {
        const checkpoints = (await tables.readUndatedEntries()).flatMap((entry) =>
          entry.kind === 'unfinished' ? entry.checkpoint : [],
        );
        const [checkpoint] = sortNewestFirst(checkpoints, ({ setup }) => setup.startedAt);
        if (!checkpoint) return null;
        const { setup, timeline } = checkpoint;
        return { checkpoint, ...(await tables.readProgress(setup.rideId, timeline.lapStartT)) };
      }),
  };
}
