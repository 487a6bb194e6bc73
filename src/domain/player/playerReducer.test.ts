import { createPlayerDriver } from '@test/ride/playerDriver';
import { createProgram, createSummary } from '@test/ride/rideData';
import { describe, expect, it } from 'vitest';
import { MAX_RIDE_DURATION_SEC } from '../ride/ride';
import { calculateRampTestFtp, RAMP_TEST_PROGRAM } from './rampTest';
import { FREE_RIDE_PROGRAM } from './rideProgram';
import { selectRideHeader, selectTargetPower, selectTrainerMode } from './selectors';

const createSteadyPlayer = (segment = {}) => createPlayerDriver(createProgram(segment));

describe('targets', () => {
  it.each([
    [2, 248],
    [30, 338],
    [-30, 113],
  ])('%i difficulty steps turn 225 W into %i W', (stepCount, expectedPowerW) => {
    const player = createSteadyPlayer({ startPct: 90 });
    for (let index = 0; index < Math.abs(stepCount); index += 1) {
      player.sendInput({ type: 'change_difficulty', direction: Math.sign(stepCount) });
    }
    expect(selectTrainerMode(player.state)).toEqual({ kind: 'erg', targetPowerW: expectedPowerW });
  });

  it('plays a free-ride step without ERG or a target', () => {
    const player = createPlayerDriver(createProgram({ durationSec: 5, isFreeRide: true }, {}));
    expect(selectTrainerMode(player.state)).toEqual({ kind: 'flat_road' });
    player.passSeconds(6);
    expect(player.samples.slice(4).map(({ targetPowerW }) => targetPowerW)).toEqual([null, 200]);
  });

  it.each([
    [180, { kind: 'erg', targetPowerW: 180 }],
    [9999, { kind: 'erg', targetPowerW: 1500 }],
    [null, { kind: 'flat_road' }],
  ])('applies the manual target %s of a free ride', (targetPowerW, expectedMode) => {
    const player = createPlayerDriver(FREE_RIDE_PROGRAM);
    player.sendInput({ type: 'set_manual_target', targetPowerW });
    expect(selectTrainerMode(player.state)).toEqual(expectedMode);
  });

  it('keeps the load at 45 rpm in a 50 rpm segment', () => {
    const player = createSteadyPlayer({ cadenceTarget: 50 });
    player.rideSeconds(10, { powerW: 150, cadence: 45 });
    expect(selectTrainerMode(player.state).kind).toBe('erg');
    player.rideSeconds(3, { powerW: 100, cadence: 30 });
    expect(selectTrainerMode(player.state).kind).toBe('released');
  });
});

describe('pauses', () => {
  it.each([
    [{ powerW: 0, cadence: 0 }, 10],
    [{ powerW: 0 }, 10],
    [{ powerW: 0, cadence: 60 }, 30],
    [{ powerW: 140, cadence: 0 }, 30],
    [{ cadence: 0 }, 30],
  ])('30 s of %j run the timer for %i s', (measurement, expectedSec) => {
    const player = createSteadyPlayer();
    player.rideSeconds(30, measurement);
    expect(player.state.elapsedSec).toBe(expectedSec);
  });

  it('pedalling ends an automatic pause and not a manual one', () => {
    const player = createSteadyPlayer();
    player.rideSeconds(30, { powerW: 0 });
    player.sendReading({ powerW: 50 });
    expect(player.state).toMatchObject({ pauseReason: null, pauses: [{ t: 10, durationSec: 20 }] });
    player.sendInput({ type: 'pause' });
    player.sendInput({ type: 'trainer_status', trainerStatus: 'absent' });
    player.sendInput({ type: 'trainer_status', trainerStatus: 'controlled' });
    player.rideSeconds(5, { powerW: 200, cadence: 90 });
    expect(player.state.pauseReason).toBe('manual');
  });

  it('ten pauses lose no timer time', () => {
    const player = createSteadyPlayer();
    for (let index = 0; index < 10; index += 1) {
      player.sendInput({ type: 'pause' }, 1730);
      player.sendInput({ type: 'resume' }, 2410);
    }
    expect(player.state).toMatchObject({ elapsedSec: 17, partialSecondMs: 300 });
  });

  it('a ride ends at MAX_RIDE_DURATION_SEC', () => {
    const player = createPlayerDriver(FREE_RIDE_PROGRAM);
    player.sendInput({ type: 'trainer_status', trainerStatus: 'absent' });
    player.sendInput({ type: 'resume' });
    player.passSeconds(MAX_RIDE_DURATION_SEC + 60);
    expect(player.state).toMatchObject({
      elapsedSec: MAX_RIDE_DURATION_SEC,
      finishReason: 'time_limit',
    });
  });
});

describe('distance', () => {
  it.each([
    ['the speed', { powerW: 200, speedMs: 8 }, 80],
    ['the speed when the counter stays at zero', { speedMs: 8, distanceM: 0 }, 80],
    ['the power', { powerW: 200 }, 94],
    ['the power when the speed stays at zero', { powerW: 200, speedMs: 0 }, 94],
  ])('follows %s', (_source, measurement, expectedDistanceM) => {
    const player = createSteadyPlayer();
    player.rideSeconds(10, measurement);
    expect(selectRideHeader(player.state).distanceM).toBe(expectedDistanceM);
  });

  it.each([
    ['is frozen', 1_000_000],
    ['advances in steps of 100 m', 100],
  ])('is complete when the counter %s', (_description, resolutionM) => {
    const player = createSteadyPlayer();
    for (let riddenM = 0; riddenM <= 2000; riddenM += 10) {
      const distanceM = 5000 + riddenM - (riddenM % resolutionM);
      player.sendReading({ speedMs: 10, distanceM }, riddenM === 0 ? 0 : 1000);
    }
    expect(selectRideHeader(player.state).distanceM).toBe(2000);
  });

  it('follows the counter, except across a reset, a jump and a pause', () => {
    const player = createSteadyPlayer();
    const sendCounters = (...countersM) =>
      countersM.forEach((distanceM) => player.rideSeconds(1, { speedMs: 3, distanceM }));
    sendCounters(5000, 5010, 5, 15, 90_000, 90_010);
    player.sendInput({ type: 'pause' });
    sendCounters(90_020, 90_030);
    player.sendInput({ type: 'resume' });
    sendCounters(90_040);
    expect(selectRideHeader(player.state).distanceM).toBe(40);
  });
});

describe('ramp test', () => {
  function rideMinutes(minuteCount) {
    const player = createPlayerDriver(RAMP_TEST_PROGRAM);
    for (let index = 0; index < minuteCount; index += 1) {
      player.rideSeconds(60, { powerW: selectTargetPower(player.state), cadence: 90 });
    }
    return player;
  }
  const getTestedFtp = ({ state, samples }) =>
    calculateRampTestFtp(createSummary(samples, selectRideHeader(state)));

  it.each([
    ['falls short of the target', { powerW: 250, cadence: 70 }, 10],
    ['stalls', { powerW: 150, cadence: 35 }, 3],
    ['stops, without a cadence source', { powerW: 0 }, 10],
  ])('ends when the rider %s', (_description, measurement, expectedDelaySec) => {
    const player = rideMinutes(20);
    player.rideSeconds(30, measurement);
    expect(player.state).toMatchObject({
      finishReason: 'exhausted',
      elapsedSec: 1200 + expectedDelaySec,
    });
    expect(getTestedFtp(player)).toBe(255);
  });

  it('adds steps for a rider who outlasts the initial ones', () => {
    const player = rideMinutes(35);
    expect(player.state.finishReason).toBeNull();
    expect(selectTargetPower(player.state)).toBe(580);
  });

  it('only pauses, and has no result, when the rider stops in the warm-up', () => {
    const player = rideMinutes(3);
    player.rideSeconds(30, { powerW: 0, cadence: 0 });
    expect(player.state.pauseReason).toBe('auto');
    expect(getTestedFtp(player)).toBeNull();
  });
});
