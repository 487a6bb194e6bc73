import { expect, it } from 'vitest';
import { extendWithEndurance } from './extendWorkout';
import { findBundledWorkout } from './library';

const workout = findBundledWorkout('steady-base-60')!;

it('inserts zone 2 before the cool-down and reindexes the segments', () => {
  const extendedWorkout = extendWithEndurance(workout, 1800);
  expect(extendedWorkout).toMatchObject({ id: workout.id, durationSec: 5400 });
  expect(extendedWorkout.segments.slice(-2)).toMatchObject([
    { index: 2, role: 'endurance', durationSec: 1800, startPct: 65 },
    { index: 3, role: 'cool_down' },
  ]);
  expect(workout.segments).toHaveLength(3);
});

it('appends zone 2 to a workout without a cool-down', () => {
  const { segments } = extendWithEndurance(
    { ...workout, segments: workout.segments.slice(0, 2) },
    60,
  );
  expect(segments.map(({ role }) => role)).toEqual(['warm_up', 'work', 'endurance']);
});

it('returns the same workout when extraEnduranceSec is 0', () => {
  expect(extendWithEndurance(workout, 0)).toBe(workout);
});
