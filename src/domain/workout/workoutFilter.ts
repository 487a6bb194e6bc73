import { CATEGORY_LABELS, type Workout, type WorkoutCategory } from './workout';

interface WorkoutFilter {
  category?: WorkoutCategory;
  minDurationSec?: number;
  maxDurationSec?: number;
  searchText?: string;
}

/** Splits into lower-case terms without accents or punctuation; `3 × 12` becomes the term `3x12`. */
function splitSearchTerms(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\-–/:.,'’]/g, '')
    .replace(/[×*]/g, 'x')
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?x ?(?=\d|$)/g, '$1x')
    .split(' ');
}

const searchKeysByWorkout = new WeakMap<Workout, string>();

function getSearchKey(workout: Workout): string {
  let searchKey = searchKeysByWorkout.get(workout);
  if (searchKey === undefined) {
    searchKey = [workout.name, CATEGORY_LABELS[workout.category], workout.category]
      .map((text) => splitSearchTerms(text).join(''))
      .join(' ');
    searchKeysByWorkout.set(workout, searchKey);
  }
  return searchKey;
}

/** Duration bounds are inclusive. Every term of `searchText` must occur in the name or category. */
export function filterWorkouts<T extends Workout>(
  workouts: readonly T[],
  { category, minDurationSec = 0, maxDurationSec = Infinity, searchText = '' }: WorkoutFilter,
): T[] {
  const searchTerms = splitSearchTerms(searchText).filter(Boolean);
  return workouts.filter(
    (workout) =>
      (!category || workout.category === category) &&
      workout.durationSec >= minDurationSec &&
      workout.durationSec <= maxDurationSec &&
      searchTerms.every((term) => getSearchKey(workout).includes(term)),
  );
}
