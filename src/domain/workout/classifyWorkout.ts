import { calculateMeanPct, MINUTE, sumDurations } from './steps';
import type { Segment, WorkoutCategory } from './workout';
import { estimateWorkoutLoad } from './workoutLoad';
import { getZoneIndex } from './zones';

/** The work time of a typical workout, which makes efforts of different categories comparable. */
const TYPICAL_WORK_DURATIONS = [
  { category: 'intervals', workSec: 6 * MINUTE },
  { category: 'vo2max', workSec: 14 * MINUTE },
  { category: 'threshold', workSec: 28 * MINUTE },
  { category: 'sweet_spot', workSec: 40 * MINUTE },
] as const;
/** With less than this share of a typical workout's work time, efforts are incidental. */
const MIN_WORK_SHARE = 0.3;
const MAX_RECOVERY_INTENSITY_FACTOR = 0.56;

/** Returns each run of consecutive segments above zone 2. */
function listEfforts(segments: readonly Segment[]): Segment[][] {
  const efforts: Segment[][] = [[]];
  for (const segment of segments) {
    if (getZoneIndex(calculateMeanPct([segment])) > 1) efforts.at(-1)!.push(segment);
    else efforts.push([]);
  }
  return efforts.filter((effort) => effort.length > 0);
}

function classifyEffort(effort: readonly Segment[]): WorkoutCategory {
  const meanPct = Math.round(calculateMeanPct(effort));
  if (meanPct > 120 || (meanPct === 120 && sumDurations(effort) < MINUTE)) return 'intervals';
  if (meanPct > 105) return 'vo2max';
  return meanPct >= 95 ? 'threshold' : 'sweet_spot';
}

/** Returns the category whose efforts dominate `segments`. */
export function classifyWorkout(segments: readonly Segment[]): WorkoutCategory {
  const efforts = listEfforts(segments);
  const workShares = TYPICAL_WORK_DURATIONS.map(({ category, workSec }) => ({
    category,
    share:
      sumDurations(efforts.filter((effort) => classifyEffort(effort) === category).flat()) /
      workSec,
  }));
  if (workShares.reduce((total, { share }) => total + share, 0) >= MIN_WORK_SHARE) {
    return workShares.reduce((max, entry) => (entry.share > max.share ? entry : max)).category;
  }
  const { intensityFactor } = estimateWorkoutLoad({ segments });
  return intensityFactor < MAX_RECOVERY_INTENSITY_FACTOR ? 'recovery' : 'z2';
}
