import { expect, it } from 'vitest';
import { findAdjacentWorkout } from './familyProgression';

it.each([
  ['steady-base-60', -1, 'light-steady-base-60'],
  ['steady-base-60', 1, 'strong-steady-base-60'],
  ['over-unders-3x12-60', 1, 'over-unders-2x20-60'],
  ['easy-spin-30', -1, undefined],
  ['unknown', 1, undefined],
] as const)('steps from %s in direction %i to %s', (workoutId, direction, expectedId) => {
  expect(findAdjacentWorkout(workoutId, direction)?.id).toBe(expectedId);
});
