import { expect, it } from 'vitest';
import { classifyWorkout } from './classifyWorkout';
import { listBundledWorkouts } from './library';
import { createWork, indexSteps, repeatSet } from './steps';

it('returns the category of every bundled workout', () => {
  const mismatches = listBundledWorkouts().filter(
    ({ segments, category }) => classifyWorkout(segments) !== category,
  );
  expect(mismatches.map(({ id }) => id)).toEqual([]);
});

it.each([
  ['z2', 'one sprint in a long ride', [createWork('', 5400, 68), createWork('', 15, 200)]],
  ['sweet_spot', 'tempo blocks', repeatSet(2, createWork('', 1200, 82), 300)],
  ['intervals', 'Tabata sets', repeatSet(8, createWork('', 20, 170), 10)],
  ['recovery', 'zero power', [createWork('', 600, 0)]],
])('returns %s for %s', (expectedCategory, _, steps) => {
  expect(classifyWorkout(indexSteps(steps))).toBe(expectedCategory);
});
