import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateTargetPower, interpolateSegmentPct } from '@/domain/workout/targetPower';
import { buildLiveProfile, buildRideProfile, findCeilingPct } from './chartProfile';

const FTP_W = 200;

function createSegments(...steps) {
  return steps.map(([durationSec, startPct, endPct = startPct, isFreeRide = false]) => ({
    durationSec,
    startPct,
    endPct,
    isFreeRide,
  }));
}

function createSamples(sampleCount, targetPowerW, powerW = targetPowerW) {
  return Array.from({ length: sampleCount }, () => ({ targetPowerW, powerW, hr: null }));
}

function toRows(blocks) {
  return blocks.map(({ startSec, endSec, startPct, endPct }) => [
    startSec,
    endSec,
    startPct,
    endPct,
  ]);
}

function buildProfile(ride) {
  const segments = createSegments([60, 50], [60, 100], [60, 120], [60, 60, 40]);
  return buildLiveProfile({ segments, ftpW: FTP_W, difficultyPct: 100, ...ride });
}

describe('buildLiveProfile', () => {
  const timeline = [...createSamples(60, 100), ...createSamples(20, 200)];

  it('separates finished, current and upcoming segments', () => {
    const { blocks, highlightRange } = buildProfile({ segmentIndex: 1, timeline });
    expect(highlightRange).toEqual([60, 120]);
    expect(toRows(blocks.finished)).toEqual([[0, 60, 50, 50]]);
    expect(blocks.solid.map(({ endSec, isSegmentEnd }) => [endSec, isSegmentEnd])).toEqual([
      [80, false],
      [120, true],
    ]);
    expect(blocks.upcoming.map(({ startSec }) => startSec)).toEqual([120, 180]);
    expect(blocks.skipped).toEqual([]);
  });

  it('applies difficultyPct only after the cursor, on an unchanged power axis', () => {
    const { blocks, ceilingPct } = buildProfile({ segmentIndex: 1, timeline, difficultyPct: 110 });
    expect(toRows([...blocks.finished, ...blocks.solid, ...blocks.upcoming])).toEqual([
      [0, 60, 50, 50],
      [60, 80, 100, 100],
      [80, 120, 110, 110],
      [120, 180, 132, 132],
      [180, 240, 66, 44],
    ]);
    expect(ceilingPct).toBe(buildProfile({ segmentIndex: 1, timeline }).ceilingPct);
  });

  it('marks the part of a segment that a skip left out', () => {
    const { blocks } = buildProfile({ segmentIndex: 2, timeline: [...timeline, ...Array(40)] });
    expect(toRows(blocks.skipped)).toEqual([[80, 120, 100, 100]]);
    expect(blocks.finished.at(-1).endSec).toBe(80);
  });

  it('gives a free-ride segment no zone colour', () => {
    const segments = createSegments([60, 50], [60, 70, 70, true]);
    const { blocks } = buildProfile({ segments, segmentIndex: 0, timeline: [] });
    expect(blocks.upcoming).toEqual([]);
    expect(toRows(blocks.freeRide)).toEqual([[60, 120, 70, 70]]);
  });
});

describe('buildRideProfile', () => {
  it('keeps a change of difficulty inside a lap as a step', () => {
    const samples = [...createSamples(30, 200), ...createSamples(30, 210)];
    const { blocks } = buildRideProfile([{ startT: 0, durationSec: 60 }], samples, FTP_W);
    expect(toRows(blocks.finished)).toEqual([
      [0, 30, 100, 100],
      [30, 60, 105, 105],
    ]);
  });

  it('recovers any ramp as one block despite rounded targets', () => {
    const percent = fc.integer({ min: 30, max: 200 });
    const rampArbitrary = fc.record({
      durationSec: fc.integer({ min: 15, max: 900 }),
      startPct: percent,
      endPct: percent,
    });
    const property = fc.property(rampArbitrary, fc.integer({ min: 50, max: 600 }), (ramp, ftpW) => {
      const samples = Array.from({ length: ramp.durationSec }, (_, offsetSec) => ({
        targetPowerW: calculateTargetPower(ftpW, interpolateSegmentPct(ramp, offsetSec)),
      }));
      const laps = [{ startT: 0, durationSec: ramp.durationSec }];
      expect(buildRideProfile(laps, samples, ftpW).blocks.finished).toHaveLength(1);
    });
    fc.assert(property, { seed: 4, numRuns: 200 });
  });

  it('shows average power for a ride without laps, and no block without power', () => {
    const samples = [...createSamples(300, null, 150), ...createSamples(300, null, null)];
    const { solid } = buildRideProfile([], samples, FTP_W).blocks;
    expect(solid.at(-1).endSec).toBe(300);
    expect(new Set(solid.map(({ startPct }) => startPct))).toEqual(new Set([75]));
  });

  it('raises the ceiling only for a ridden peak inside timeRange', () => {
    const samples = [...createSamples(1, 100, 900), ...createSamples(5999, 100, 100)];
    const profile = buildRideProfile([{ startT: 0, durationSec: 6000 }], samples, FTP_W);
    expect(findCeilingPct(profile, [0, 6000])).toBeGreaterThanOrEqual(450);
    expect(findCeilingPct(profile, [1, 6000])).toBe(profile.ceilingPct);
  });

  it('does not let one sprint flatten a ride without targets', () => {
    const samples = [...createSamples(1, null, 1200), ...createSamples(5999, null, 150)];
    expect(findCeilingPct(buildRideProfile([], samples, FTP_W), [0, 6000])).toBeLessThan(200);
  });
});
