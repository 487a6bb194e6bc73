import { expect, it } from 'vitest';
import { findBundledWorkout } from '@/domain/workout/library';
import { INITIAL_FILTER, selectWorkouts } from './libraryFilter';

const ownWorkouts = [10, 240].map((minutes) => ({
  ...findBundledWorkout('easy-spin-30')!,
  id: `own-${minutes}`,
  durationSec: minutes * 60,
  bundled: false,
}));

it('lists imported workouts of any duration before the bundled ones', () => {
  const workouts = selectWorkouts(ownWorkouts, INITIAL_FILTER);
  expect(workouts).toHaveLength(668);
  expect(workouts.slice(0, 2)).toEqual(ownWorkouts);
});

it('applies only the duration bound whose thumb has moved', () => {
  const workouts = selectWorkouts(ownWorkouts, {
    ...INITIAL_FILTER,
    scope: 'own',
    minuteRange: [45, 120],
  });
  expect(workouts.map(({ id }) => id)).toEqual(['own-240']);
});
