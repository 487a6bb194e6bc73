import { expect, it } from 'vitest';
import { listBundledWorkouts } from './library';
import { filterWorkouts } from './workoutFilter';

const workouts = listBundledWorkouts();

function searchNames(searchText: string) {
  return filterWorkouts(workouts, { searchText }).map(({ name }) => name);
}

it('filters by category and inclusive duration bounds', () => {
  const matches = filterWorkouts(workouts, {
    category: 'vo2max',
    minDurationSec: 1800,
    maxDurationSec: 2700,
  });
  expect(new Set(matches.map(({ category }) => category))).toEqual(new Set(['vo2max']));
  expect(new Set(matches.map(({ durationSec }) => durationSec))).toEqual(new Set([1800, 2700]));
});

it.each(['sweet spot 3x12', '  SWEET  SPOT 3 X 12 ', 'sweetspot3×12', '3 x12 sweet-spot'])(
  'finds Sweet Spot 3 × 12 for %j',
  (searchText) => {
    expect(searchNames(searchText)).toContain('Sweet Spot 3 × 12');
    expect(searchNames(searchText).filter((name) => !name.includes('3 × 12'))).toEqual([]);
  },
);

it('ignores accents and treats pattern characters as text', () => {
  const ownWorkout = { ...workouts[0]!, name: 'Côte (raide)' };
  expect(filterWorkouts([ownWorkout], { searchText: 'cote (' })).toEqual([ownWorkout]);
  expect(searchNames('[a-z]+')).toEqual([]);
});

it('returns every workout for blank text', () => {
  expect(searchNames(' \t')).toHaveLength(666);
});
