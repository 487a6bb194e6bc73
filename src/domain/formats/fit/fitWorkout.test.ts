import FitParser from 'fit-file-parser';
import { describe, expect, it } from 'vitest';
import { findBundledWorkout, listBundledWorkouts } from '../../workout/library';
import { calculateMeanPct, createWork, indexSteps } from '../../workout/steps';
import { encodeFitWorkout } from './fitWorkout';

const createWorkout = (steps, name = 'Test') => ({
  ...findBundledWorkout('easy-spin-30'),
  name,
  segments: indexSteps(steps),
});

async function encodeAndDecode(workout) {
  const bytes = Buffer.from(encodeFitWorkout(workout, Date.parse('2027-01-05')));
  const { messages } = await new FitParser({ force: false, strict: true }).parseAsync(bytes);
  return { header: messages.workout[0], steps: messages.workout_step };
}

/** Returns the steps in the order in which a head unit plays them. */
function expandRepeats(steps, startIndex = 0, endIndex = steps.length) {
  return steps.slice(startIndex, endIndex).flatMap((step, offset) =>
    step.duration_type === 'time'
      ? step
      : Array(step.target_value - 1)
          .fill(expandRepeats(steps, step.duration_value, startIndex + offset))
          .flat(),
  );
}

describe('encodeFitWorkout', () => {
  it('keeps the duration and intensity of every bundled workout within 50 steps', async () => {
    for (const workout of listBundledWorkouts()) {
      const { header, steps } = await encodeAndDecode(workout);
      const ranges = expandRepeats(steps).map((step) => ({
        durationSec: step.duration_value / 1000,
        startPct: step.custom_target_value_low,
        endPct: step.custom_target_value_high,
      }));
      expect(header).toMatchObject({ wkt_name: workout.name, num_valid_steps: steps.length });
      expect(steps.length).toBeLessThanOrEqual(50);
      expect(ranges.reduce((sum, range) => sum + range.durationSec, 0)).toBe(workout.durationSec);
      expect(ranges.filter(({ startPct, endPct }) => !(startPct < endPct))).toEqual([]);
      expect(calculateMeanPct(ranges)).toBeCloseTo(calculateMeanPct(workout.segments), 0);
    }
  });

  it('writes a power range, a cadence range, and no target for a free-ride step', async () => {
    const workout = createWorkout([
      createWork('Spin', 60, 90, 100),
      { ...createWork('Free', 30, 65), isFreeRide: true },
    ]);
    expect((await encodeAndDecode(workout)).steps).toMatchObject([
      {
        wkt_step_name: 'Spin',
        target_type: 'power',
        custom_target_value_low: 87,
        custom_target_value_high: 93,
        secondary_target_type: 'cadence',
        secondary_custom_target_value_low: 95,
      },
      { wkt_step_name: 'Free', target_type: 'open' },
    ]);
  });

  it('cuts a long name at a code point', async () => {
    const { header } = await encodeAndDecode(
      createWorkout([createWork('', 60, 90)], `é${'🚴'.repeat(30)}`),
    );
    expect(header.wkt_name).toBe(`é${'🚴'.repeat(15)}`);
  });

  it('refuses a workout that needs more than 50 steps', () => {
    const steps = Array.from({ length: 51 }, (_, index) => createWork('Step', 60, 50 + index));
    expect(() => encodeFitWorkout(createWorkout(steps), 0)).toThrow(/more than the 50 steps/);
  });
});
