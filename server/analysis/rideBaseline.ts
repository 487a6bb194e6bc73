import { and, between, desc, eq, gt, gte, lt, not, sql } from 'drizzle-orm';
import type { RideBaseline } from '@/domain/analysis/rideFacts';
import { shiftDate } from '@/domain/calendar';
import { BEST_POWER_DURATIONS_SEC } from '@/domain/ride/ride';
import type { ServerContext } from '../context';
import { rides } from '../db/schema/rides';

const SIMILAR_RIDE = { maxAgeDays: 90, maxCount: 5, intensityTolerance: 0.05, durationRatio: 1.5 };

export type RideRow = typeof rides.$inferSelect;

/** `index` is an index of `BEST_POWER_DURATIONS_SEC`. PostgreSQL arrays count from 1. */
export function selectBestPower(index: number) {
  return sql<number | null>`${rides.bestPowersW}[${sql.raw(String(index + 1))}]`;
}

export async function getRideBaseline({ db }: ServerContext, ride: RideRow): Promise<RideBaseline> {
  const { maxAgeDays, maxCount, intensityTolerance, durationRatio } = SIMILAR_RIDE;
  const intensityFactor = ride.intensityFactor ?? 0;
  const isEarlier = and(eq(rides.userId, ride.userId), lt(rides.startedAt, ride.startedAt));
  const maxima = BEST_POWER_DURATIONS_SEC.map((_, index) => sql`max(${selectBestPower(index)})`);

  const [bests] = await db
    .select({ powersW: sql<(number | null)[]>`array[${sql.join(maxima, sql`, `)}]` })
    .from(rides)
    .where(isEarlier);
  const similarRides = await db
    .select({ efficiencyFactor: sql<number>`${rides.npW} / ${rides.avgHr}` })
    .from(rides)
    .where(
      and(
        isEarlier,
        gte(rides.localDate, shiftDate(ride.localDate, -maxAgeDays)),
        gt(rides.avgHr, 0),
        not(rides.isTssEstimated),
        between(
          rides.intensityFactor,
          intensityFactor - intensityTolerance,
          intensityFactor + intensityTolerance,
        ),
        between(
          rides.durationSec,
          Math.floor(ride.durationSec / durationRatio),
          Math.ceil(ride.durationSec * durationRatio),
        ),
      ),
    )
    .orderBy(desc(rides.startedAt))
    .limit(maxCount);
  return {
    bestPowersW: bests!.powersW,
    similarEfficiencyFactors: similarRides.map(({ efficiencyFactor }) => efficiencyFactor),
  };
}
