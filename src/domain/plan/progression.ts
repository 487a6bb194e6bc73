import { countDaysBetween, type LocalDate } from '../calendar';
import { findBundledWorkout } from '../workout/library';
import type { BundledWorkout, WorkoutCategory } from '../workout/workout';
import { estimateWorkoutLoad } from '../workout/workoutLoad';
import type { PlanRide } from './rideMatching';

export type WorkoutOutcome =
  'easy' | 'moderate' | 'unrated' | 'hard' | 'maximal' | 'turned_down' | 'abandoned';

/** One level is 15 to 25 % more work time at the same intensity. */
const LEVEL_STEPS: Record<WorkoutOutcome, number> = {
  easy: 1,
  moderate: 0.6,
  unrated: 0.5,
  hard: 0,
  maximal: -0.6,
  turned_down: -0.8,
  abandoned: -1,
};
const MIN_LEVEL = 1;
const MAX_LEVEL = 10;
/** Skipped intervals and an early stop lower TSS; a skipped cool-down hardly does. */
const COMPLETED_TSS_FRACTION = 0.8;
const LEVELS_PER_FTP_PCT = 0.2;
const LEVEL_RETENTION_DAYS = 28;
const LEVELS_LOST_PER_DAY = 0.15;
/** How far above the starting level completions without a rating can lead. */
const MAX_UNRATED_GAIN = 2;

interface Progression {
  /** The level that the next workout should have. */
  level: number;
  latest: { workout: BundledWorkout; outcome: WorkoutOutcome; date: LocalDate } | null;
}

interface ProgressionInput {
  /** In date order. */
  rides: readonly PlanRide[];
  ctl: number;
  today: LocalDate;
  ftpW: number | null;
}

export function getLevelStep(outcome: WorkoutOutcome): number {
  return LEVEL_STEPS[outcome];
}

function classifyOutcome(ride: PlanRide, workout: BundledWorkout): WorkoutOutcome {
  if (ride.difficultyPct < 100) return 'turned_down';
  const completedFraction = ride.isTssEstimated
    ? ride.durationSec / workout.durationSec
    : (ride.tss ?? 0) / estimateWorkoutLoad(workout).tss;
  if (completedFraction < COMPLETED_TSS_FRACTION) return 'abandoned';
  return ride.effortRating ?? 'unrated';
}

/** A higher FTP makes every workout harder, and a category fades while it is not ridden. */
function calculateLevelLoss(ride: PlanRide, date: LocalDate, ftpW: number): number {
  const idleDayCount = countDaysBetween(ride.localDate, date) - LEVEL_RETENTION_DAYS;
  const ftpGainPct = Math.min(15, (ftpW / ride.ftpW - 1) * 100);
  return (
    Math.min(2, Math.max(0, idleDayCount) * LEVELS_LOST_PER_DAY) +
    Math.max(0, ftpGainPct) * LEVELS_PER_FTP_PCT
  );
}

/** Replays the rider's workouts of `category`, starting from a level that suits `ctl`. */
export function calculateProgression(
  { rides, ctl, today, ftpW }: ProgressionInput,
  category: WorkoutCategory,
): Progression {
  const startLevel = Math.min(7, MIN_LEVEL + ctl / 13);
  let level = startLevel;
  let latest: Progression['latest'] = null;
  let latestRide: PlanRide | undefined;
  for (const ride of rides) {
    const workout = ride.workoutId === null ? undefined : findBundledWorkout(ride.workoutId);
    if (workout?.category !== category) continue;
    if (latestRide) level -= calculateLevelLoss(latestRide, ride.localDate, ride.ftpW);
    const outcome = classifyOutcome(ride, workout);
    const maxLevel =
      outcome === 'unrated' ? Math.max(level, startLevel + MAX_UNRATED_GAIN) : MAX_LEVEL;
    const nextLevel = Math.min(maxLevel, workout.level + LEVEL_STEPS[outcome]);
    // Success at a lower level, as in a taper or on a short day, does not lower the level.
    if (LEVEL_STEPS[outcome] > 0) level = Math.max(level, nextLevel);
    else level = outcome === 'hard' ? nextLevel : Math.min(level, nextLevel);
    latest = { workout, outcome, date: ride.localDate };
    latestRide = ride;
  }
  if (latestRide) level -= calculateLevelLoss(latestRide, today, ftpW ?? latestRide.ftpW);
  return { level: Math.min(MAX_LEVEL, Math.max(MIN_LEVEL, level)), latest };
}
