import { sliceMainSet } from './segmentSummary';
import { MINUTE, sumDurations } from './steps';
import type { Segment, WorkoutCategory } from './workout';
import { estimateWorkoutLoad } from './workoutLoad';

/** The strain of a level 1 and of a level 10 main set. */
const STRAIN_RANGES: Record<WorkoutCategory, readonly [min: number, max: number]> = {
  recovery: [0.26, 1.7],
  z2: [1.2, 16],
  sweet_spot: [6.7, 40],
  threshold: [11.8, 47],
  vo2max: [10.7, 37],
  intervals: [3.2, 30],
};

/** Minutes × IF⁶ of the main set: it rises with work time, with intensity and with less rest. */
function calculateStrain(segments: readonly Segment[]): number {
  const mainSet = sliceMainSet(segments);
  const { intensityFactor } = estimateWorkoutLoad({ segments: mainSet });
  return (sumDurations(mainSet) / MINUTE) * intensityFactor ** 6;
}

/** Returns 1.0 to 10.0 on a logarithmic scale, so each level adds the same share of strain. */
export function calculateLevel(segments: readonly Segment[], category: WorkoutCategory): number {
  const [minStrain, maxStrain] = STRAIN_RANGES[category];
  const fraction =
    Math.log(calculateStrain(segments) / minStrain) / Math.log(maxStrain / minStrain);
  return Math.round(10 + 90 * Math.min(1, Math.max(0, fraction))) / 10;
}
