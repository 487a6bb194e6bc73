import { assembleSegments, isContinuousCategory } from './families/assembleSegments';
import type { Stage, WorkoutFamily } from './families/family';
import { INTERVAL_FAMILIES } from './families/intervals';
import { RECOVERY_FAMILIES } from './families/recovery';
import { SWEET_SPOT_FAMILIES } from './families/sweetSpot';
import { THRESHOLD_FAMILIES } from './families/threshold';
import { VO2MAX_FAMILIES } from './families/vo2max';
import { ZONE_2_FAMILIES } from './families/zone2';
import { calculateLevel } from './progressionLevel';
import { MINUTE } from './steps';
import {
  WORKOUT_CATEGORIES,
  type BundledWorkout,
  type Segment,
  type WorkoutCategory,
} from './workout';

const FAMILIES_BY_CATEGORY: Record<WorkoutCategory, WorkoutFamily[]> = {
  recovery: RECOVERY_FAMILIES,
  z2: ZONE_2_FAMILIES,
  sweet_spot: SWEET_SPOT_FAMILIES,
  threshold: THRESHOLD_FAMILIES,
  vo2max: VO2MAX_FAMILIES,
  intervals: INTERVAL_FAMILIES,
};

function formatWorkoutName(category: WorkoutCategory, stage: Stage, durationMin: number): string {
  if (isContinuousCategory(category)) return `${stage.name} ${durationMin}`;
  return durationMin === stage.durationsMin[0] ? stage.name : `${stage.name} in ${durationMin}`;
}

/** `segments` and `level` are calculated on first use, because the first screen shows few rows. */
function createStageWorkouts(
  category: WorkoutCategory,
  family: WorkoutFamily,
  stage: Stage,
): BundledWorkout[] {
  const slug = stage.name.toLowerCase().replace(' × ', 'x').replace(/\W+/g, '-');
  return stage.durationsMin.map((durationMin) => {
    let segments: Segment[] | undefined;
    let level: number | undefined;
    return {
      id: `${slug}-${durationMin}`,
      name: formatWorkoutName(category, stage, durationMin),
      description: family.description,
      category,
      durationSec: durationMin * MINUTE,
      bundled: true,
      familyId: family.id,
      get segments() {
        return (segments ??= assembleSegments(stage, durationMin * MINUTE, category));
      },
      get level() {
        return (level ??= calculateLevel(this.segments, category));
      },
    };
  });
}

/** Alternates between the categories, each of which stays in family and progression order. */
function buildLibrary(): BundledWorkout[] {
  const categoryLists = WORKOUT_CATEGORIES.map((category) =>
    FAMILIES_BY_CATEGORY[category].flatMap((family) =>
      family.stages.flatMap((stage) => createStageWorkouts(category, family, stage)),
    ),
  );
  const maxLength = Math.max(...categoryLists.map(({ length }) => length));
  return Array.from({ length: maxLength }, (_, index) =>
    categoryLists.flatMap((workouts) => workouts[index] ?? []),
  ).flat();
}

let bundledWorkouts: readonly BundledWorkout[] | undefined;
let bundledWorkoutsById: Map<string, BundledWorkout> | undefined;

export function listBundledWorkouts(): readonly BundledWorkout[] {
  return (bundledWorkouts ??= buildLibrary());
}

export function findBundledWorkout(workoutId: string): BundledWorkout | undefined {
  bundledWorkoutsById ??= new Map(listBundledWorkouts().map((workout) => [workout.id, workout]));
  return bundledWorkoutsById.get(workoutId);
}
