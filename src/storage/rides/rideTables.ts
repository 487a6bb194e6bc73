import { and, eq, inArray, sql } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { RideSummary, Sample, SyncFields } from '@/domain/ride/ride';
import type { SqliteConnection } from '../sqlite/connection';
import { prepareDatabase } from '../sqlite/database';
import { rideDetails, rides, sampleBlocks } from '../sqlite/schema';
import type { RideProgress } from './rideRepository';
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

async function upsertRide(executor: Executor, row: typeof rides.$inferInsert) {
  await executor.insert(rides).values(row).onConflictDoUpdate({ target: rides.id, set: row });
}

async function deleteSamples(executor: Executor, rideId: string) {
  await executor.delete(sampleBlocks).where(eq(sampleBlocks.rideId, rideId));
  await executor.delete(rideDetails).where(eq(rideDetails.rideId, rideId));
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
  return {
    /** Reads every ride if `rideIds` is omitted. */
    async readEntries(rideIds?: readonly string[]) {
      const rows = await database
        .select()
        .from(rides)
        .where(rideIds && matchRideIds(rideIds));
      return rows.map(decodeRideRow);
    },

    /** Omits corrupt checkpoints; `readEntries` reports those. */
    async readCheckpoints() {
      const rows = await database
        .select()
        .from(rides)
        .where(inArray(rides.state, ['recording', 'paused']));
      return rows
        .map(decodeRideRow)
        .flatMap((entry) => (entry.kind === 'unfinished' ? entry.checkpoint : []));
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

    async writeSyncFields(rideIds: readonly string[], changes: Partial<SyncFields>) {
      await database
        .update(rides)
        .set(changes)
        .where(and(matchRideIds(rideIds), eq(rides.state, 'completed')));
    },

    async writeTombstone(rideId: string) {
      await database.transaction(async (transaction) => {
        await deleteSamples(transaction, rideId);
        await transaction.delete(rides).where(eq(rides.id, rideId));
        await transaction.insert(rides).values({ id: rideId, state: 'discarded' });
      });
    },
  };
}
