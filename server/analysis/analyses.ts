import { and, desc, eq, type SQL } from 'drizzle-orm';
import { analyseRide } from '@/domain/analysis/rideAnalysis';
import { measureRideSignals } from '@/domain/analysis/rideSignals';
import { countDaysBetween, getLocalDate } from '@/domain/calendar';
import type { RideAnalysis } from '@/domain/contract/analysis';
import { convertToSamples } from '@/domain/ride/sampleColumns';
import { getTimestamp, type RidesChange, type ServerContext } from '../context';
import { analyses } from '../db/schema/analyses';
import { rides } from '../db/schema/rides';
import type { Rider } from '../db/schema/users';
import { getPlanWeek } from '../plan/planQueries';
import { getRideWithSamples } from '../rides/rideQueries';
import { extractPrescription, findNextItem } from './nextPlanItem';
import { getRideBaseline } from './rideBaseline';

/** The current plan does not follow from an older ride, so its analysis leaves the plan out. */
const MAX_OUTLOOK_AGE_DAYS = 7;

/** Runs for every rider, so that a new subscriber's earlier rides are already analysed. */
export async function storeRideSignals(
  context: ServerContext,
  { userId, savedRideIds }: RidesChange,
) {
  for (const rideId of savedRideIds) {
    const { ride, samples } = await getRideWithSamples(context, userId, rideId);
    const signals = measureRideSignals(ride, convertToSamples(samples));
    await context.db
      .insert(analyses)
      .values({ rideId, signals, createdAt: getTimestamp(context) })
      .onConflictDoNothing();
  }
}

/** Returns at most one row: the rider's latest ride that satisfies `condition`. */
export function selectAnalysedRide({ db }: ServerContext, userId: string, condition?: SQL) {
  return db
    .select({ ride: rides, signals: analyses.signals, createdAt: analyses.createdAt })
    .from(rides)
    .innerJoin(analyses, eq(analyses.rideId, rides.id))
    .where(and(eq(rides.userId, userId), condition))
    .orderBy(desc(rides.startedAt))
    .limit(1);
}
export type AnalysedRide = Awaited<ReturnType<typeof selectAnalysedRide>>[number];

export async function composeAnalysis(
  context: ServerContext,
  rider: Rider,
  { ride, signals, createdAt }: AnalysedRide,
): Promise<RideAnalysis> {
  const today = getLocalDate(context.getEpochMs(), rider.timeZone);
  const isRecent = countDaysBetween(ride.localDate, today) <= MAX_OUTLOOK_AGE_DAYS;
  const nextItem = isRecent
    ? await findNextItem({ context, rider, week: await getPlanWeek(context, rider) })
    : undefined;
  const baseline = await getRideBaseline(context, ride);
  return {
    ...analyseRide(
      { ride, signals, baseline, maxHr: rider.maxHr },
      isRecent ? { today, nextItem } : null,
    ),
    rideId: ride.id,
    rideName: ride.workoutName,
    localDate: ride.localDate,
    nextWorkout: extractPrescription(nextItem),
    createdAt,
  };
}
