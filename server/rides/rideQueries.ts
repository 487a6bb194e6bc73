import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AccountRideListItem } from '@/domain/contract/rides';
import { BEST_POWER_DURATIONS_SEC, type UploadState } from '@/domain/ride/ride';
import type { ServerContext } from '../context';
import { definePreparedQuery } from '../db/preparedQuery';
import { rides, rideSamples } from '../db/schema/rides';
import { uploads } from '../db/schema/uploads';
import { HttpError } from '../http/httpError';
import { validateInput } from '../http/validation';

const CURSOR_SEPARATOR = '_';
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];
const cursorSchema = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[^0]/), z.uuid()]);

/** For a query of `rides` left-joined with `uploads`. */
export const uploadColumns = {
  uploadState: sql<UploadState>`coalesce(${uploads.uploadState}, 'none')`,
  externalActivityId: uploads.externalActivityId,
};

export function matchRide(userId: string, rideId: string) {
  return and(eq(rides.userId, userId), eq(rides.id, rideId));
}

/** Another rider's ride gives the same error as one that does not exist. */
export function requireRide<Row>([row]: Row[]): Row {
  if (!row) throw new HttpError('not_found', 'This ride is not in your account.');
  return row;
}

export function selectListItems({ db }: Pick<ServerContext, 'db'>) {
  return db
    .select({
      id: rides.id,
      source: rides.source,
      workoutId: rides.workoutId,
      workoutName: rides.workoutName,
      workoutCategory: rides.workoutCategory,
      startedAt: rides.startedAt,
      endedAt: rides.endedAt,
      localDate: rides.localDate,
      durationSec: rides.durationSec,
      distanceM: rides.distanceM,
      tss: rides.tss,
      isTssEstimated: rides.isTssEstimated,
      timeInZoneSec: rides.timeInZoneSec,
      bestPowersW: rides.bestPowersW,
      ...uploadColumns,
    })
    .from(rides)
    .leftJoin(uploads, eq(uploads.rideId, rides.id));
}

const getPageQuery = definePreparedQuery((db) => {
  const cursor = sql`(${sql.placeholder('startedAt')}, ${sql.placeholder('id')})`;
  return selectListItems({ db })
    .where(
      and(
        eq(rides.userId, sql.placeholder('userId')),
        sql`(${rides.startedAt}, ${rides.id}) < ${cursor}`,
      ),
    )
    .orderBy(desc(rides.startedAt), desc(rides.id))
    .limit(sql.placeholder('rowCount'))
    .prepare('list_rides');
});

export async function listRides(
  context: ServerContext,
  userId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<{ rides: AccountRideListItem[]; nextCursor: string | null }> {
  const [startedAt, id] = cursor
    ? validateInput(cursorSchema, cursor.split(CURSOR_SEPARATOR), 'query.cursor')
    : FIRST_PAGE_CURSOR;
  const rows = await getPageQuery(context.db).execute({
    userId,
    startedAt,
    id,
    rowCount: limit + 1,
  });
  const lastRide = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    rides: rows.slice(0, limit),
    nextCursor: lastRide ? lastRide.startedAt + CURSOR_SEPARATOR + lastRide.id : null,
  };
}

/** `index` is an index of `BEST_POWER_DURATIONS_SEC`. PostgreSQL arrays count from 1. */
export function selectBestPower(index: number) {
  return sql<number | null>`${rides.bestPowersW}[${sql.raw(String(index + 1))}]`;
}

/** Returns the rider's best power for each duration, over the rides before `startedAt`. */
export async function getBestPowersBefore(
  { db }: ServerContext,
  userId: string,
  startedAt: string,
) {
  const maxima = BEST_POWER_DURATIONS_SEC.map((_, index) => sql`max(${selectBestPower(index)})`);
  const [row] = await db
    .select({ bestPowersW: sql<(number | null)[]>`array[${sql.join(maxima, sql`, `)}]` })
    .from(rides)
    .where(and(eq(rides.userId, userId), lt(rides.startedAt, startedAt)));
  return row!.bestPowersW;
}

/** Throws `not_found` unless the ride belongs to `userId`. */
export async function getRideWithSamples({ db }: ServerContext, userId: string, rideId: string) {
  const { samples, ...ride } = requireRide(
    await db
      .select({ ...getTableColumns(rides), ...uploadColumns, samples: rideSamples.samples })
      .from(rides)
      .innerJoin(rideSamples, eq(rideSamples.rideId, rides.id))
      .leftJoin(uploads, eq(uploads.rideId, rides.id))
      .where(matchRide(userId, rideId)),
  );
  return { ride, samples };
}
