import { listBundledWorkouts } from '@/domain/workout/library';
import type { Workout, WorkoutCategory } from '@/domain/workout/workout';
import { filterWorkouts } from '@/domain/workout/workoutFilter';

export const MIN_FILTER_MINUTES = 30;
export const MAX_FILTER_MINUTES = 120;

export type MinuteRange = readonly [min: number, max: number];

export interface LibraryFilter {
  /** `own` selects the rider's imported workouts. */
  scope: WorkoutCategory | 'all' | 'own';
  minuteRange: MinuteRange;
  searchText: string;
}

export const INITIAL_FILTER: LibraryFilter = {
  scope: 'all',
  minuteRange: [MIN_FILTER_MINUTES, MAX_FILTER_MINUTES],
  searchText: '',
};

/** A thumb at the end of the slider sets no bound, because an imported workout can lie beyond it. */
export function selectWorkouts(
  ownWorkouts: readonly Workout[],
  { scope, minuteRange: [minMinutes, maxMinutes], searchText }: LibraryFilter,
): Workout[] {
  return filterWorkouts(
    scope === 'own' ? ownWorkouts : [...ownWorkouts, ...listBundledWorkouts()],
    {
      category: scope === 'all' || scope === 'own' ? undefined : scope,
      minDurationSec: minMinutes > MIN_FILTER_MINUTES ? minMinutes * 60 : undefined,
      maxDurationSec: maxMinutes < MAX_FILTER_MINUTES ? maxMinutes * 60 : undefined,
      searchText,
    },
  );
}
