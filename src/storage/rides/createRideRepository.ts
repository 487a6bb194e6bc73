import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import { sortNewestFirst } from '@/domain/ride/rideOrder';
import type { RideList, RideRepository } from './rideRepository';
import type { RideEntry } from './rideRows';
import type { RideTables } from './rideTables';

function buildRideList(entries: RideEntry[]): RideList {
  const listRideIds = (kind: RideEntry['kind']) =>
    entries.filter((entry) => entry.kind === kind).map(({ rideId }) => rideId);
  const overviews = entries
    .filter((entry) => entry.kind === 'saved')
    .map(({ overview }) => overview);
  return {
    rides: sortNewestFirst(overviews, ({ startedAt }) => startedAt),
    corruptRideIds: listRideIds('corrupt'),
    deletedRideIds: listRideIds('deleted'),
  };
}

/** Calls `openTables` at the first operation, and at each later one until it has succeeded. */
export function createRideRepository(openTables: () => Promise<RideTables>): RideRepository {
  const events = createNanoEvents<{ change: (rideIds: readonly string[]) => void }>();
  const mutex = new Mutex();
  let openedTables: RideTables | undefined;
  let listCache: { entries: Map<string, RideEntry>; list: RideList } | undefined;
  const staleRideIds = new Set<string>();

  function runExclusively<T>(operation: (tables: RideTables) => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => operation((openedTables ??= await openTables())));
  }

  async function changeRides(
    rideIds: readonly string[],
    writeChange: (tables: RideTables) => Promise<void>,
  ) {
    await runExclusively(async (tables) => {
      for (const rideId of rideIds) staleRideIds.add(rideId);
      await writeChange(tables);
    });
    events.emit('change', rideIds);
  }

  return {
    subscribeToChanges: (listener) => events.on('change', listener),

    listRides: () =>
      runExclusively(async (tables) => {
        if (listCache && staleRideIds.size === 0) return listCache.list;
        const readEntries = await tables.readEntries(listCache && [...staleRideIds]);
        const entries = listCache?.entries ?? new Map<string, RideEntry>();
        for (const entry of readEntries) entries.set(entry.rideId, entry);
        staleRideIds.clear();
        listCache = { entries, list: buildRideList([...entries.values()]) };
        return listCache.list;
      }),

    getRide: (rideId) =>
      runExclusively(async (tables) => {
        const [entry] = await tables.readEntries([rideId]);
        if (entry?.kind === 'corrupt') throw new Error(`the row of ride ${rideId} is corrupt`);
        if (entry?.kind !== 'saved') return null;
        const { laps, pauses, samples } = await tables.readDetails(rideId);
        return { ride: { ...entry.overview, laps, pauses }, samples };
      }),

    saveRide: (summary, samples, syncFields) =>
      changeRides([summary.id], async (tables) => {
        const [entry] = await tables.readEntries([summary.id]);
        if (entry?.kind !== 'deleted') await tables.writeRide(summary, samples, syncFields);
      }),

    updateSyncFields: (rideIds, changes) =>
      changeRides(rideIds, (tables) => tables.writeSyncFields(rideIds, changes)),

    deleteRide: (rideId) => changeRides([rideId], (tables) => tables.writeTombstone(rideId)),

    writeProgress: (progress) => runExclusively((tables) => tables.writeProgress(progress)),

    findUnfinishedRide: () =>
      runExclusively(async (tables) => {
        const checkpoints = await tables.readCheckpoints();
        const [checkpoint] = sortNewestFirst(checkpoints, ({ setup }) => setup.startedAt);
        if (!checkpoint) return null;
        const { setup, timeline } = checkpoint;
        return { checkpoint, ...(await tables.readProgress(setup.rideId, timeline.lapStartT)) };
      }),
  };
}
