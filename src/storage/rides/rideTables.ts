import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import {
  BEST_POWER_DURATIONS_SEC,
  type RideSummary,
  type Sample,
  type SyncFields,
} from '@/domain/ride/ride';
import type { SqliteConnection } from '../sqlite/connection';
import { prepareDatabase } from '../sqlite/database';
import { rideDetails, rides, sampleBlocks } from '../sqlite/schema';
import type { RideFilter, RideProgress } from './rideRepository';
import {
  decodeBlocks,
  decodeDetailRow,
  decodeRideRow,
  encodeDetailRow,
  encodeOverview,
  encodeSamples,
} from './rideRows';

type Executor = Pick<SqliteRemoteDatabase, 'insert' | 'delete'>;

/** Binds one JSON array, so that SQLite's limit on parameters does not limit `rideIds`. */
function matchRideIds(rideIds: readonly string[]) {
  return sql`${rides.id} in (select value from json_each(${JSON.stringify(rideIds)}))`;
}

function matchOwner(userId: string | null) {
  return userId === null ? isNull(rides.ownerUserId) : eq(rides.ownerUserId, userId);
}

function matchFilter({ rideIds, ownerUserId, syncStates, uploadStates }: RideFilter) {
  return and(
    eq(rides.state, 'completed'),
    rideIds && matchRideIds(rideIds),
    ownerUserId === undefined ? undefined : matchOwner(ownerUserId),
    syncStates && inArray(rides.syncState, syncStates),
    uploadStates && inArray(rides.uploadState, uploadStates),
  );
}

async function upsertRide(executor: Executor, row: typeof rides.$inferInsert) {
  await executor.insert(rides).values(row).onConflictDoUpdate({ target: rides.id, set: row });
}

async function deleteSamples(executor: Executor, rideId: string) {
  await executor.delete(sampleBlocks).where(eq(sampleBlocks.rideId, rideId));
  await executor.delete(rideDetails).where(eq(rideDetails.rideId, rideId));
}

async function deleteRows(executor: Executor, rideId: string) {
  await deleteSamples(executor, rideId);
  await executor.delete(rides).where(eq(rides.id, rideId));
}

/** This statement runs every second of a ride, so its SQL is built only once. */
function prepareBlockWriter(executor: Executor) {
  const statement = executor
    .insert(sampleBlocks)
    .values({
      rideId: sql.placeholder('rideId'),
      startT: sql.placeholder('startT'),
      distanceM: sql.placeholder('distanceM'),
      sampleColumnsJson: sql.placeholder('json'),
    })
    .onConflictDoUpdate({
      target: [sampleBlocks.rideId, sampleBlocks.startT],
      set: {
        distanceM: sql`excluded.distance_m`,
        sampleColumnsJson: sql`excluded.sample_columns_json`,
      },
    })
    .prepare();
  return async ({ rideId, newSamples, distanceM }: RideProgress) => {
    const startT = newSamples[0]?.t;
    if (startT === undefined) return;
    await statement.run({ rideId, startT, distanceM, json: encodeSamples(newSamples) });
  };
}

export type RideTables = Awaited<ReturnType<typeof openRideTables>>;

/** Returns the SQL operations behind `RideRepository`. They must be called one at a time. */
export async function openRideTables(connection: SqliteConnection) {
  const database = await prepareDatabase(connection);
  const writeBlock = prepareBlockWriter(database);
  const selectRides = (condition: SQL) => database.select().from(rides).where(condition);
  const selectOwners = (condition: SQL) =>
    database.select({ ownerUserId: rides.ownerUserId }).from(rides).where(condition);

  return {
    async readEntry(rideId: string) {
      const [row] = await selectRides(eq(rides.id, rideId));
      return row ? decodeRideRow(row) : null;
    },

    /** Newest first. */
    async readDatedEntries(offset: number, limit: number) {
      const rows = await selectRides(isNotNull(rides.startEpochSec))
        .orderBy(desc(rides.startEpochSec))
        .limit(limit)
        .offset(offset);
      return rows.map(decodeRideRow);
    },

    /** Reads the unfinished rides, the tombstones and the rows whose start time is corrupt. */
    async readUndatedEntries() {
      return (await selectRides(isNull(rides.startEpochSec))).map(decodeRideRow);
    },

    async readRideIds(filter: RideFilter) {
      const rows = await database
        .select({ id: rides.id })
        .from(rides)
        .where(matchFilter(filter))
        .orderBy(rides.startEpochSec);
      return rows.map(({ id }) => id);
    },

    async countRides(filter: RideFilter) {
      const [row] = await database
        .select({ rideCount: count() })
        .from(rides)
        .where(matchFilter(filter));
      return row!.rideCount;
    },

    async readOtherOwnerIds(userId: string) {
      // Two index ranges skip the rows of `userId`, all of which `<>` would visit.
      const rows = await selectOwners(lt(rides.ownerUserId, userId)).union(
        selectOwners(gt(rides.ownerUserId, userId)),
      );
      return rows.map(({ ownerUserId }) => ownerUserId!);
    },

    async readBestPowersBefore(startedAt: string) {
      const maxima = BEST_POWER_DURATIONS_SEC.map(
        (_, index) => sql`max(cast(${rides.bestPowersJson} ->> ${`$[${index}]`} as integer))`,
      );
      const [bestPowersW] = await database.values<(number | null)[]>(
        sql`select ${sql.join(maxima, sql`, `)} from ${rides}
          where ${rides.startEpochSec} < unixepoch(${startedAt}, 'subsec')`,
      );
      return bestPowersW!;
    },

    async readDetails(rideId: string) {
      const [row] = await database.select().from(rideDetails).where(eq(rideDetails.rideId, rideId));
      if (!row) throw new Error(`ride ${rideId} has no row in ride_details`);
      return decodeDetailRow(row);
    },

    async readProgress(rideId: string, minSampleCount: number) {
      const blocks = await database
        .select()
        .from(sampleBlocks)
        .where(eq(sampleBlocks.rideId, rideId))
        .orderBy(sampleBlocks.startT);
      return {
        samples: decodeBlocks(blocks, minSampleCount),
        distanceM: blocks.at(-1)?.distanceM ?? 0,
      };
    },

    async writeProgress(progress: RideProgress) {
      const { rideId, change } = progress;
      // The usual write is one statement, which is atomic without a transaction.
      if (!change) return writeBlock(progress);
      await database.transaction(async (transaction) => {
        await upsertRide(transaction, {
          id: rideId,
          state: change.isTimerRunning ? 'recording' : 'paused',
          checkpointJson: JSON.stringify(change.checkpoint),
        });
        await writeBlock(progress);
      });
    },

    async writeRide(
      summary: RideSummary,
      samples: readonly Sample[],
      syncFields?: Partial<SyncFields>,
    ) {
      const row = { id: summary.id, overviewJson: encodeOverview(summary), checkpointJson: null };
      await database.transaction(async (transaction) => {
        await upsertRide(transaction, { ...syncFields, ...row, state: 'completed' });
        await deleteSamples(transaction, summary.id);
        await transaction.insert(rideDetails).values(encodeDetailRow(summary, samples));
      });
    },

    async writeSyncFields(filter: RideFilter, changes: Partial<SyncFields>) {
      await database.update(rides).set(changes).where(matchFilter(filter));
    },

    async eraseRide(rideId: string) {
      await database.transaction((transaction) => deleteRows(transaction, rideId));
    },

    async writeTombstone(rideId: string) {
      await database.transaction(async (transaction) => {
        await deleteRows(transaction, rideId);
        await transaction.insert(rides).values({ id: rideId, state: 'discarded' });
      });
    },
  };
}
