import { listBundledWorkouts } from '@/domain/workout/library';
import type { BundledWorkout } from '@/domain/workout/workout';

/** Families that riders also use as words for a kind of training or event. */
const GENERIC_FAMILY_IDS = [
  'sweet-spot',
  'threshold',
  'vo2max',
  'sprints',
  'over-unders',
  'time-trial',
  'easy-spin',
];

/** Maps "Criss-Cross 2 × 8" and "criss cross 2x8" to " criss cross 2 8 ", and "30/15s" to " 30/15 ". */
function normalizeName(text: string): string {
  const tokens = text.toLowerCase().match(/[a-z]+|[\d/]+/g) ?? [];
  return ` ${tokens.filter((token) => token !== 'x' && token !== 's').join(' ')} `;
}

const NAMED_WORKOUTS = listBundledWorkouts().flatMap((workout) => {
  const familyNames = GENERIC_FAMILY_IDS.includes(workout.familyId)
    ? []
    : [workout.name.replace(/ \d.*/, '')];
  return [workout.name, ...familyNames].map((name) => ({ workout, name: normalizeName(name) }));
});

export const WORKOUT_NAME_WORDS = new Set(
  NAMED_WORKOUTS.flatMap(({ name }) => name.trim().split(' ')),
);

/** Returns the workouts with the longest name in `text`: one, or a family if it has no numbers. */
export function findNamedWorkouts(text: string): BundledWorkout[] {
  const normalizedText = normalizeName(text);
  const matches = NAMED_WORKOUTS.filter(({ name }) => normalizedText.includes(name));
  const maxLength = Math.max(...matches.map(({ name }) => name.length));
  return matches.filter(({ name }) => name.length === maxLength).map(({ workout }) => workout);
}
