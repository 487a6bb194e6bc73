import type { LocalDate } from '../calendar';
import type { RideSummary } from '../ride/ride';
import { findMinBy, sumBy, sumTargetTss } from './aggregation';
import { isHardCategory } from './catalog';
import type { PlanItem } from './planItem';

const DONE_FRACTION = 0.7;
const HARD_RIDE_TSS = 150;
const HARD_RIDE_HIGH_INTENSITY_SEC = 15 * 60;
/** A hard workout that stops sooner has barely left its warm-up. */
const MIN_HARD_WORKOUT_SEC = 15 * 60;
const AS_PLANNED_TOLERANCE = { tss: 10, fraction: 0.15 };

/** The figures of a ride that the plan reads. */
export type PlanRide = Pick<
  RideSummary,
  | 'id'
  | 'localDate'
  | 'workoutId'
  | 'workoutName'
  | 'workoutCategory'
  | 'durationSec'
  | 'ftpW'
  | 'difficultyPct'
  | 'effortRating'
  | 'intensityFactor'
  | 'tss'
  | 'isTssEstimated'
  | 'highIntensitySec'
>;

export function sumRideTss(rides: readonly Pick<PlanRide, 'tss'>[]): number {
  return sumBy(rides, ({ tss }) => tss ?? 0);
}

function isAbovePlan(tss: number, plannedTss: number): boolean {
  const { tss: minTolerance, fraction } = AS_PLANNED_TOLERANCE;
  return tss - plannedTss > Math.max(minTolerance, plannedTss * fraction);
}

/** `item` is the item that the ride completed, if any. */
export function isHardRide(ride: PlanRide, item?: PlanItem): boolean {
  const tss = ride.tss ?? 0;
  const isPlannedLoad = item !== undefined && !isAbovePlan(tss, item.targetTss);
  if (item?.isHard) return true;
  if (isPlannedLoad && item.workoutId !== null && item.workoutId === ride.workoutId) return false;
  return (
    (isHardCategory(ride.workoutCategory) && ride.durationSec >= MIN_HARD_WORKOUT_SEC) ||
    (tss >= HARD_RIDE_TSS && !isPlannedLoad) ||
    ride.highIntensitySec >= HARD_RIDE_HIGH_INTENSITY_SEC ||
    // Without power, the rider's rating is the only evidence of intensity.
    (ride.isTssEstimated && (ride.effortRating === 'hard' || ride.effortRating === 'maximal'))
  );
}

function canCompleteItem(ride: PlanRide, item: PlanItem): boolean {
  const hasTss = (ride.tss ?? 0) >= item.targetTss * DONE_FRACTION;
  if (!hasTss && ride.durationSec < item.durationSec * DONE_FRACTION) return false;
  if (!item.isHard || isHardRide(ride)) return true;
  return item.locked ? hasTss && ride.workoutCategory === null : ride.workoutId === item.workoutId;
}

/** The rider started the item's workout on its day, whether or not that completed it. */
export function isAttempted(item: PlanItem, rides: readonly PlanRide[]): boolean {
  return (
    item.workoutId !== null &&
    rides.some((ride) => ride.localDate === item.date && ride.workoutId === item.workoutId)
  );
}

/** Derives each item's `status` and `rideId` from `rides`, so a late import reverses a miss. */
export function matchRides(
  items: readonly PlanItem[],
  rides: readonly PlanRide[],
  today: LocalDate,
): PlanItem[] {
  const ridesByItem = new Map<PlanItem, PlanRide>();
  const requiredItemsFirst = [...items].sort((a, b) => Number(a.isOptional) - Number(b.isOptional));
  for (const needsSameWorkout of [true, false]) {
    for (const item of requiredItemsFirst.filter((item) => !ridesByItem.has(item))) {
      const matchingRides = rides.filter(
        (ride) =>
          ride.localDate === item.date &&
          (!needsSameWorkout || ride.workoutId === item.workoutId) &&
          ![...ridesByItem.values()].includes(ride) &&
          canCompleteItem(ride, item),
      );
      const ride = findMinBy(matchingRides, ({ tss }) => Math.abs((tss ?? 0) - item.targetTss));
      if (ride) ridesByItem.set(item, ride);
    }
  }
  return items.map((item) => {
    const rideId = ridesByItem.get(item)?.id ?? null;
    const isMissed = item.date < today && !item.isOptional;
    const pendingStatus = item.movedFromDate ? 'moved' : 'planned';
    return { ...item, rideId, status: rideId ? 'done' : isMissed ? 'missed' : pendingStatus };
  });
}

/** Returns the TSS by which one day's rides exceed its items, or 0 within the tolerance. */
export function calculateSurplusTss(
  items: readonly PlanItem[],
  rides: readonly PlanRide[],
): number {
  const isAnyDone = items.some(({ status }) => status === 'done');
  // One longer ride may cover both the planned workout and the day's optional ride.
  const plannedTss = sumTargetTss(
    items.filter(
      (item) =>
        item.status === 'done' || (item.isOptional && isAnyDone) || isAttempted(item, rides),
    ),
  );
  const tss = sumRideTss(rides);
  return isAbovePlan(tss, plannedTss) ? Math.round(tss - plannedTss) : 0;
}
