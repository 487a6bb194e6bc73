import { findBundledWorkout, listBundledWorkouts } from './library';
import type { BundledWorkout } from './workout';

/** A smaller difference of level is not noticeable. */
const MIN_LEVEL_STEP = 0.3;
/** The change of duration that counts as much as one level. */
const SECONDS_PER_LEVEL = 900;

/** Returns the closest workout of the same family that is easier (-1) or harder (1). */
export function findAdjacentWorkout(
  workoutId: string,
  direction: -1 | 1,
): BundledWorkout | undefined {
  const origin = findBundledWorkout(workoutId);
  if (!origin) return undefined;
  const calculateDistance = ({ level, durationSec }: BundledWorkout) =>
    Math.abs(level - origin.level) + Math.abs(durationSec - origin.durationSec) / SECONDS_PER_LEVEL;
  return listBundledWorkouts()
    .filter(({ familyId }) => familyId === origin.familyId)
    .filter(({ level }) => (level - origin.level) * direction >= MIN_LEVEL_STEP)
    .sort((first, second) => calculateDistance(first) - calculateDistance(second))[0];
}
