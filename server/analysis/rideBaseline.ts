import { and, between, desc, eq, gt, gte, lt, not, sql } from 'drizzle-orm';
import type { RideBaseline } from '@/domain/analysis/rideFacts';
import { shiftDate } from '@/domain/calendar';
import type { ServerContext } from '../context';
import { rides } from '../db/schema/rides';
import { getBestPowersBefore } from '../rides/rideQueries';

const SIMILAR_RIDE = { maxAgeDays: 90, maxCount: 5, intensityTolerance: 0.05, durationRatio: 1.5 };

type RideRow = typeof rides.$inferSelect;

export async function getRideBaseline(
  context: ServerContext,
  ride: RideRow,
): Promise<RideBaseline> {
  const { maxAgeDays, maxCount, intensityTolerance, durationRatio } = SIMILAR_RIDE;
  const intensityFactor = ride.intensityFactor ?? 0;
  const similarRides = await context.db
    .select({ efficiencyFactor: sql<number>`${rides.npW} / ${rides.avgHr}` })
    .from(rides)
    .where(
      and(
        eq(rides.userId, ride.userId),
        lt(rides.startedAt, ride.startedAt),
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
    bestPowersW: await getBestPowersBefore(context, ride.userId, ride.startedAt),
    similarEfficiencyFactors: similarRides.map(({ efficiencyFactor }) => efficiencyFactor),
  };
}
