import type { LocalDate } from '../calendar';
import type { RideSummary } from '../ride/ride';
import { findMinBy, sumBy, sumTargetTss } from './aggregation';
import { isHardCategory } from './catalog';
import { isPending, type PlanItem } from './planItem';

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

type RideLoad = Pick<PlanRide, 'id' | 'localDate' | 'tss'>;

export function sumRideTss(rides: readonly Pick<PlanRide, 'tss'>[]): number {
  return sumBy(rides, ({ tss }) => tss ?? 0);
}

/** Rounds each ride, so that a displayed total equals the sum of the displayed rides. */
export function sumRoundedRideTss(rides: readonly Pick<PlanRide, 'tss'>[]): number {
  return sumBy(rides, ({ tss }) => Math.round(tss ?? 0));
}

function isAbovePlan(tss: number, plannedTss: number): boolean {
  const { tss: minTolerance, fraction } = AS_PLANNED_TOLERANCE;
  return tss - plannedTss > Math.max(minTolerance, plannedTss * fraction);
}

export function isHardRide(ride: PlanRide, completedItems: readonly PlanItem[] = []): boolean {
  const tss = ride.tss ?? 0;
  const isPlannedLoad = !isAbovePlan(tss, sumTargetTss(completedItems));
  if (completedItems.some(({ isHard }) => isHard)) return true;
  if (isPlannedLoad && completedItems.some((item) => isAttempted(item, [ride]))) return false;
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
function isAttempted(item: PlanItem, rides: readonly PlanRide[]): boolean {
  return (
    item.workoutId !== null &&
    rides.some((ride) => ride.localDate === item.date && ride.workoutId === item.workoutId)
  );
}

function assignRides(items: readonly PlanItem[], rides: readonly PlanRide[]) {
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
  // An optional ride on a workout's day may be ridden as an extension of that workout.
  for (const optionalItem of items.filter((item) => item.isOptional && !ridesByItem.has(item))) {
    for (const [{ date, targetTss }, ride] of [...ridesByItem]) {
      const minTss = targetTss + optionalItem.targetTss * DONE_FRACTION;
      if (date === optionalItem.date && (ride.tss ?? 0) >= minTss)
        ridesByItem.set(optionalItem, ride);
    }
  }
  return ridesByItem;
}

/** Derives each item's `status` and `rideId` from `rides`, so a late import reverses a miss. */
export function matchRides(
  items: readonly PlanItem[],
  rides: readonly PlanRide[],
  today: LocalDate,
): PlanItem[] {
  const ridesByItem = assignRides(items, rides);
  return items.map((item) => {
    const rideId = ridesByItem.get(item)?.id ?? null;
    const isMissed = item.date < today && !item.isOptional;
    const pendingStatus = item.movedFromDate ? 'moved' : 'planned';
    return { ...item, rideId, status: rideId ? 'done' : isMissed ? 'missed' : pendingStatus };
  });
}

/** Rides that completed none of `items` have most of the load of `item`, but not its intensity. */
export function isSubstituted(
  item: PlanItem,
  items: readonly PlanItem[],
  rides: readonly RideLoad[],
): boolean {
  if (item.status === 'done' || item.isOptional) return false;
  const unplannedRides = rides.filter(
    ({ id, localDate }) => localDate === item.date && items.every(({ rideId }) => rideId !== id),
  );
  return sumRideTss(unplannedRides) >= item.targetTss * DONE_FRACTION;
}

/** Returns the required items that the rider is still expected to ride. */
export function listRemainingItems(
  items: readonly PlanItem[],
  rides: readonly RideLoad[],
): PlanItem[] {
  return items.filter(
    (item) => isPending(item) && !item.isOptional && !isSubstituted(item, items, rides),
  );
}

/** Returns the TSS by which one day's rides exceed its items, or 0 within the tolerance. */
export function calculateSurplusTss(
  items: readonly PlanItem[],
  rides: readonly PlanRide[],
): number {
  const plannedTss = sumTargetTss(
    items.filter(
      (item) =>
        item.status === 'done' ||
        (!item.isOptional && isAttempted(item, rides)) ||
        isSubstituted(item, items, rides),
    ),
  );
  const tss = sumRideTss(rides);
  return isAbovePlan(tss, plannedTss) ? Math.round(tss - plannedTss) : 0;
}
