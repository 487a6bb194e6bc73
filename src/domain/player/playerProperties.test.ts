import { createPlayerDriver } from '@test/ride/playerDriver';
import { createProgram } from '@test/ride/rideData';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { convertToColumns, rideRecordingSchema } from '../ride/sampleColumns';
import { checkpointSchema, restorePlayerState, selectCheckpoint } from './checkpoint';
import { RAMP_TEST_PROGRAM } from './rampTest';
import { FREE_RIDE_PROGRAM } from './rideProgram';
import {
  isTimerRunning,
  selectRideHeader,
  selectTargetPower,
  selectTrainerMode,
} from './selectors';

const segmentArbitrary = fc.record({
  durationSec: fc.integer({ min: 1, max: 40 }),
  startPct: fc.nat(200),
  endPct: fc.nat(200),
  isFreeRide: fc.boolean(),
});
const programArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .array(segmentArbitrary, { minLength: 1, maxLength: 8 })
      .map((segments) => createProgram(...segments)),
  },
  fc.constantFrom(FREE_RIDE_PROGRAM, RAMP_TEST_PROGRAM),
);
const measurementArbitrary = fc.record(
  {
    powerW: fc.oneof(fc.constant(0), fc.nat(3000)),
    cadence: fc.nat(220),
    hr: fc.nat(250),
    speedMs: fc.nat(42),
    distanceM: fc.nat(500),
  },
  { requiredKeys: [] },
);
const inputArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ measurement: measurementArbitrary }) },
  {
    weight: 8,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'tick',
        'pause',
        'resume',
        'resume',
        'skip',
        'step_back',
        'extend',
        'reopen',
      ),
    }),
  },
  fc.record({ type: fc.constant('change_difficulty'), direction: fc.constantFrom(1, -1) }),
  fc.record({ type: fc.constant('set_erg'), isErgEnabled: fc.boolean() }),
  fc.record({ type: fc.constant('set_manual_target'), targetPowerW: fc.option(fc.integer()) }),
  fc.record({
    type: fc.constant('trainer_status'),
    trainerStatus: fc.constantFrom('absent', 'uncontrolled', 'controlled'),
  }),
);
const stepsArbitrary = fc.array(fc.record({ input: inputArbitrary, delayMs: fc.nat(6000) }), {
  maxLength: 60,
  size: 'max',
});

function applyStep(player, { input, delayMs }) {
  if (input.measurement) player.sendReading(input.measurement, delayMs);
  else player.sendInput(input, delayMs);
}

function playSteps(program, steps) {
  const player = createPlayerDriver(program);
  for (const step of steps) applyStep(player, step);
  return player;
}

function assertForAnyRide(predicate) {
  fc.assert(fc.property(programArbitrary, stepsArbitrary, predicate), { seed: 1, numRuns: 200 });
}

it('records a valid ride whose laps cover each second once', () => {
  assertForAnyRide((program, steps) => {
    const { state, samples } = playSteps(program, steps);
    const { header } = rideRecordingSchema.parse({
      header: selectRideHeader(state),
      samples: convertToColumns(samples),
    });
    const expectedSeconds = Array.from({ length: header.durationSec }, (_, t) => t);
    const lapSeconds = header.laps.flatMap(({ startT, durationSec }) =>
      Array.from({ length: durationSec }, (_, offsetSec) => startT + offsetSec),
    );
    expect(samples.map(({ t }) => t)).toEqual(expectedSeconds);
    expect(lapSeconds).toEqual(program.mode === 'free_ride' ? [] : expectedSeconds);
  });
});

it('gives the same result however often timers fire', () => {
  assertForAnyRide((program, steps) => {
    const tickedSteps = steps.flatMap(({ input, delayMs }) => [
      ...new Array(Math.floor(delayMs / 700)).fill({ input: { type: 'tick' }, delayMs: 700 }),
      { input, delayMs: delayMs % 700 },
    ]);
    const [player, tickedPlayer] = [playSteps(program, steps), playSteps(program, tickedSteps)];
    expect(tickedPlayer.samples).toEqual(player.samples);
    expect(tickedPlayer.state).toEqual(player.state);
  });
});

it('never reduces the distance, and never loads a stopped rider', () => {
  assertForAnyRide((program, steps) => {
    const player = createPlayerDriver(program);
    return steps.every((step) => {
      const previousDistanceM = player.state.odometer.distanceM;
      applyStep(player, step);
      const { state } = player;
      return (
        state.odometer.distanceM >= previousDistanceM &&
        (isTimerRunning(state) || selectTrainerMode(state).kind === 'released')
      );
    });
  });
});

it('restores the same ride and target from a stored checkpoint', () => {
  assertForAnyRide((program, steps) => {
    const { state } = playSteps(program, steps);
    const checkpoint = checkpointSchema.parse(JSON.parse(JSON.stringify(selectCheckpoint(state))));
    const restoredState = restorePlayerState(
      { checkpoint, elapsedSec: state.elapsedSec, distanceM: state.odometer.distanceM },
      0,
      0,
    );
    expect(selectRideHeader(restoredState)).toEqual(selectRideHeader(state));
    expect(selectTargetPower(restoredState)).toBe(selectTargetPower(state));
    expect(isTimerRunning(restoredState)).toBe(false);
  });
});
