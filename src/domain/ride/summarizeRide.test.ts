import { createSamples, createSegment, createSummary } from '@test/ride/rideData';
import { describe, expect, it } from 'vitest';
import { markPersonalRecords } from './bestPower';
import { listIntervalResults } from './intervalResults';

describe('TSS without power', () => {
  it.each([
    ['heart rate', { hr: 150, targetPowerW: 200 }, 'hard', 59],
    ['the effort rating', { targetPowerW: 200 }, 'hard', 75],
    ['the targets', { targetPowerW: 200 }, null, 64],
    ['a moderate effort', {}, null, 55],
  ])('is estimated from %s', (_source, readings, effortRating, expectedTss) => {
    const summary = createSummary(createSamples([3600, readings]), { effortRating });
    expect(summary).toMatchObject({
      isTssEstimated: true,
      avgPowerW: null,
      npW: null,
      intensityFactor: null,
    });
    expect(summary.tss).toBeCloseTo(expectedTss, 0);
  });

  it('is estimated for a manual entry, which has no samples', () => {
    expect(createSummary([], { durationSec: 7200, effortRating: 'easy' }).tss).toBe(70);
  });

  it('is null under five minutes', () => {
    expect(createSummary(createSamples([299, { hr: 150 }]))).toMatchObject({
      tss: null,
      isTssEstimated: false,
    });
  });

  it('is added for the half of a ride that followed a trainer failure', () => {
    const summary = createSummary(
      createSamples([1800, { powerW: 250 }], [1800, { targetPowerW: 250 }]),
    );
    expect(summary).toMatchObject({ tss: 100, isTssEstimated: true, npW: 250 });
  });

  it('is not added for a short dropout', () => {
    const summary = createSummary(createSamples([1800, { powerW: 250 }], [60, {}]));
    expect(summary).toMatchObject({ tss: 50, isTssEstimated: false });
  });
});

it('averages cadence without coasting, and power with it', () => {
  const summary = createSummary(
    createSamples([10, { powerW: 200, cadence: 90 }], [10, { powerW: 0, cadence: 0 }]),
  );
  expect(summary).toMatchObject({ avgPowerW: 100, avgCadence: 90 });
});

describe('best powers', () => {
  const samples = createSamples(
    [100, { powerW: 100 }],
    [60, { powerW: 400 }],
    [140, { powerW: 100 }],
  );

  it('are null for a duration longer than the ride', () => {
    expect(createSummary(samples).bestPowersW).toEqual([400, 400, 160, null]);
  });

  it('do not join the efforts on either side of a pause', () => {
    const { bestPowersW } = createSummary(samples, { pauses: [{ t: 130, durationSec: 600 }] });
    expect(bestPowersW.slice(0, 2)).toEqual([400, 250]);
  });

  it('are records only above those of every earlier ride', () => {
    const earlierBests = [
      [800, 350, null, 250],
      [700, 400, null, null],
    ];
    const recordFlags = markPersonalRecords([900, 400, 300, null], earlierBests);
    expect(recordFlags).toEqual([true, false, true, false]);
  });
});

it('lists an interval once after an undone skip, and again after a repeat', () => {
  const first = createSegment({ index: 0, durationSec: 60, label: 'First' });
  const laps = [
    { segment: first, startT: 0, durationSec: 20 },
    { segment: createSegment({ index: 1, label: 'Mis-tapped' }), startT: 20, durationSec: 2 },
    { segment: { ...first, durationSec: 40 }, startT: 22, durationSec: 40 },
    { segment: createSegment({ index: 1, role: 'recovery' }), startT: 62, durationSec: 10 },
    { segment: first, startT: 72, durationSec: 30 },
  ];
  const samples = createSamples(
    [22, { powerW: 230, targetPowerW: 200 }],
    [80, { powerW: 200, targetPowerW: 200 }],
  );
  expect(listIntervalResults(createSummary(samples, { laps }).laps)).toMatchObject([
    {
      label: 'First',
      riddenSec: 60,
      plannedSec: 60,
      avgPowerW: 210,
      avgTargetPowerW: 200,
      avgHr: null,
    },
    { label: 'First', riddenSec: 30, plannedSec: 60, avgPowerW: 200 },
  ]);
});
