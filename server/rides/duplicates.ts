import { and, between, eq, gt, isNull, sql } from 'drizzle-orm';
import { MS_PER_DAY } from '@/domain/calendar';
import { MAX_RIDE_DURATION_SEC, type RideHeader } from '@/domain/ride/ride';
import type { ServerContext } from '../context';
import { rides } from '../db/schema/rides';
import { selectListItems } from './rideQueries';

/** The schema allows pauses whose total is beyond the range of a date. */
const MAX_PAUSED_MS = MS_PER_DAY;
const MAX_ELAPSED_MS = MAX_RIDE_DURATION_SEC * 1000 + MAX_PAUSED_MS;

const MAX_MANUAL_DURATION_RATIO = 1.5;

interface RecordedPeriod {
  startedAt: string;
  endedAt: string | null;
  durationSec: number;
}

export function calculateEndedAt({ startedAt, durationSec, pauses }: RideHeader): string {
  const pausedMs = pauses.reduce((totalMs, pause) => totalMs + pause.durationSec * 1000, 0);
  const elapsedMs = durationSec * 1000 + Math.min(pausedMs, MAX_PAUSED_MS);
  return new Date(Date.parse(startedAt) + elapsedMs).toISOString();
}

/**
 * Whether `cover` holds more than half of `ride`. Its pauses count as evenly spread, so a ride that
 * was paused all day does not cover another that took place meanwhile.
 */
function isCoveredBy(ride: RecordedPeriod, cover: RecordedPeriod): boolean {
  const [startMs, endMs] = [Date.parse(ride.startedAt), Date.parse(ride.endedAt!)];
  const [coverStartMs, coverEndMs] = [Date.parse(cover.startedAt), Date.parse(cover.endedAt!)];
  const overlapMs = Math.min(endMs, coverEndMs) - Math.max(startMs, coverStartMs);
  const coveredSec = (cover.durationSec * overlapMs) / (coverEndMs - coverStartMs);
  return overlapMs > (endMs - startMs) / 2 && coveredSec > ride.durationSec / 2;
}

/**
 * Compares a new recording with the account's other recordings; manual entries take no part. An
 * imported file is redundant if an `original` covers it. A ride from the app never is, since only
 * it has the workout's targets. `supersededIds` are the imported rides that the new one covers.
 */
export async function findDuplicates(context: ServerContext, userId: string, header: RideHeader) {
  const newRide = { ...header, endedAt: calculateEndedAt(header) };
  const earliestStartedAt = new Date(Date.parse(header.startedAt) - MAX_ELAPSED_MS).toISOString();
  const overlappingRides = await selectListItems(context).where(
    and(
      eq(rides.userId, userId),
      between(rides.startedAt, earliestStartedAt, newRide.endedAt),
      gt(rides.endedAt, newRide.startedAt),
    ),
  );
  const isRedundant = (ride: RecordedPeriod & Pick<RideHeader, 'source'>, cover: RecordedPeriod) =>
    ride.source === 'imported' && isCoveredBy(ride, cover);
  return {
    original: overlappingRides.find((ride) => isRedundant(newRide, ride)),
    supersededIds: overlappingRides
      .filter((ride) => isRedundant(ride, newRide))
      .map(({ id }) => id),
  };
}

/**
 * Returns the id of the manual entry that stood in for an imported file: the one on the same date
 * with the nearest duration, if that is within `MAX_MANUAL_DURATION_RATIO` of the file's.
 */
export async function findMatchingManualEntry(
  { db }: ServerContext,
  userId: string,
  { source, localDate, durationSec }: RideHeader,
): Promise<string | undefined> {
  if (source !== 'imported') return undefined;
  const minDurationSec = Math.ceil(durationSec / MAX_MANUAL_DURATION_RATIO);
  const maxDurationSec = Math.floor(durationSec * MAX_MANUAL_DURATION_RATIO);
  const [entry] = await db
    .select({ id: rides.id })
    .from(rides)
    .where(
      and(
        eq(rides.userId, userId),
        eq(rides.localDate, localDate),
        isNull(rides.endedAt),
        between(rides.durationSec, minDurationSec, maxDurationSec),
      ),
    )
    .orderBy(sql`abs(${rides.durationSec} - ${durationSec})`)
    .limit(1);
  return entry?.id;
}
