import { describe, expect, it } from 'vitest';
import { describeRideSecond, describeWorkoutSecond } from './readouts';

const ramp = { durationSec: 100, startPct: 50, endPct: 70, label: 'Warm-up', cadenceTarget: null };
const effort = { durationSec: 60, startPct: 110, endPct: 110, label: 'Over', cadenceTarget: 95 };

describe('describeWorkoutSecond', () => {
  it.each([
    [50, '0:50 · Warm-up', 'Z2 · 60 % FTP · 150 W'],
    [100, '1:40 · Over', 'Z5 · 110 % FTP · 275 W · 95 rpm'],
  ])('describes second %i', (timeSec, title, detail) => {
    expect(describeWorkoutSecond([ramp, effort], 250, timeSec)).toEqual({ title, detail });
  });
});

describe('describeRideSecond', () => {
  const emptySample = { t: 70, powerW: null, targetPowerW: null, hr: null, cadence: null };

  it('shows zero as a reading and omits a missing one', () => {
    const laps = [{ segment: effort, startT: 70, durationSec: 60 }];
    const sample = { ...emptySample, powerW: 0, targetPowerW: 275, hr: 141 };
    expect(describeRideSecond(laps, 250, sample)).toEqual({
      title: '1:10 · Over · target 275 W',
      detail: '0 % FTP · 0 W · 141 bpm',
    });
  });

  it('describes a second without laps or readings', () => {
    expect(describeRideSecond([], 250, emptySample)).toEqual({
      title: '1:10',
      detail: 'No readings',
    });
  });
});
