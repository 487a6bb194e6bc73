import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { describe, expect, it } from 'vitest';
import { findBundledWorkout, listBundledWorkouts } from '../../workout/library';
import { createStep, createWork, indexSteps } from '../../workout/steps';
import { buildFileName } from '../fileName';
import { parseWorkoutFile } from '../workoutFile';
import { writeErg, writeMrc } from './courseWriter';
import { writeZwo } from './zwoWriter';

const createWorkout = (steps, name = 'Test') => ({
  ...findBundledWorkout('easy-spin-30'),
  name,
  segments: indexSteps(steps),
});
const parseText = (text) => parseWorkoutFile('file', text, 333);
const formatTargets = ({ segments }) =>
  segments
    .map(
      ({ durationSec, startPct, endPct, label }) =>
        `${label}: ${durationSec}s ${startPct}-${endPct}`,
    )
    .join('\n');

describe.each([
  ['ZWO', writeZwo],
  ['MRC', writeMrc],
  // At this FTP each half percent is a whole number of watts.
  ['ERG', (workout) => writeErg(workout, 200)],
])('%s round trip', (_, writeWorkout) => {
  it('keeps the name, duration, targets and labels of every bundled workout', () => {
    for (const workout of listBundledWorkouts()) {
      const parsedWorkout = parseText(writeWorkout(workout));
      expect([parsedWorkout.name, parsedWorkout.durationSec]).toEqual([
        workout.name,
        workout.durationSec,
      ]);
      expect(formatTargets(parsedWorkout)).toBe(formatTargets(workout));
    }
  });

  it('keeps arbitrary steps', () => {
    const pct = fc.integer({ min: 20, max: 2000 }).map((value) => value / 2);
    const step = fc
      .tuple(
        fc.constantFrom('warm_up', 'work', 'cool_down'),
        fc.integer({ min: 1, max: 3600 }),
        pct,
        pct,
      )
      .map(([role, durationSec, ...range]) => createStep(role, 'Step 1', durationSec, range));
    const property = fc.property(fc.array(step, { minLength: 1 }), (steps) => {
      const workout = createWorkout(steps);
      expect(formatTargets(parseText(writeWorkout(workout)))).toBe(formatTargets(workout));
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps a name that contains file syntax as text', () => {
    const name = '</name> ; x=1\n[COURSE DATA]\n0 900';
    const workout = parseText(writeWorkout(createWorkout([createWork(name, 60, 90)], name)));
    expect(workout).toMatchObject({ name: name.replaceAll('\n', ' '), durationSec: 60 });
  });
});

describe('writeZwo', () => {
  it('writes the start of a descending ramp as PowerLow', () => {
    const text = writeZwo(createWorkout([createStep('cool_down', 'Easy', 300, [75, 50])]));
    expect(text).toContain('<Cooldown Duration="300" PowerLow="0.75" PowerHigh="0.5">');
  });

  it('keeps cadence targets and free-ride steps', () => {
    const workout = createWorkout([
      createWork('Spin', 60, 90, 105),
      { ...createWork('Free', 60, 65), isFreeRide: true },
    ]);
    expect(parseText(writeZwo(workout)).segments).toEqual(workout.segments);
  });

  it('writes text that a strict XML parser reads back', () => {
    const text = '"Over" & <under> 🚴';
    const values = [];
    const parser = new SaxesParser();
    parser.on('text', (value) => values.push(value));
    parser.on('attribute', ({ value }) => values.push(value));
    parser.write(writeZwo(createWorkout([createWork(`${text}\x01`, 60, 90)], text))).close();
    expect(values.filter((value) => value === text)).toHaveLength(2);
  });
});

it.each([
  ['Sweet Spot 3 × 12', 'Sweet-Spot-3x12.fit'],
  ['../Côte "d’Azur"\0', 'Cote-d-Azur.fit'],
  ['🚴', 'Crankwise.fit'],
])('buildFileName turns %j into %s', (title, expectedFileName) => {
  expect(buildFileName(title, 'fit')).toBe(expectedFileName);
});
