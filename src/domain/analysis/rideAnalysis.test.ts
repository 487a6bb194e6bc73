import { describe, expect, it } from 'vitest';
import { createSamples, createSummary } from '@test/ride/rideData';
import { compareWithTarget, listIntervalResults } from '../ride/intervalResults';
import { findBundledWorkout } from '../workout/library';
import { analyseRide } from './rideAnalysis';
import { measureRideSignals } from './rideSignals';

const NO_BASELINE = { bestPowersW: [null, null, null, null], similarEfficiencyFactors: [] };
const WORK_SEGMENT = findBundledWorkout('sweet-spot-3x12-60').segments.find(
  ({ role }) => role === 'work',
);
const OUTLOOK = {
  today: '2026-01-05',
  nextItem: { name: 'Steady Base', date: '2026-01-06', durationSec: 3600 },
};

function analyseSamples(samples, header = {}, baseline = {}) {
  const ride = createSummary(samples, header);
  return analyseRide(
    {
      ride,
      signals: measureRideSignals(ride, samples),
      baseline: { ...NO_BASELINE, ...baseline },
      maxHr: 190,
    },
    OUTLOOK,
  );
}

/** `getReadings` overrides the readings of each work segment, by its number from 1. */
function analyseWorkout(
  workoutId,
  { getReadings = (_number) => ({}), stopSec = Infinity, ...header } = {},
) {
  const workout = findBundledWorkout(workoutId);
  const [blocks, laps] = [[], []];
  let [startT, workCount] = [0, 0];
  for (const segment of workout.segments) {
    const durationSec = Math.min(segment.durationSec, stopSec - startT);
    if (durationSec <= 0) break;
    const targetPowerW = Math.round(segment.startPct * 2.5);
    blocks.push([
      durationSec,
      {
        targetPowerW,
        powerW: targetPowerW,
        hr: 150,
        cadence: 90,
        ...(segment.role === 'work' && getReadings(++workCount)),
      },
    ]);
    laps.push({ segment, startT, durationSec });
    startT += durationSec;
  }
  return analyseSamples(createSamples(...blocks), {
    workoutId,
    workoutCategory: workout.category,
    plannedDurationSec: workout.durationSec,
    laps,
    ...header,
  });
}

describe('analyseRide', () => {
  it('praises a workout ridden on target and names the next planned item', () => {
    const analysis = analyseWorkout('sweet-spot-3x12-60');
    expect(analysis.wentWell).toContain('all 3 intervals on target, averaging 225 W against 225 W');
    expect(analysis.toFix).toMatch(/^Nothing to fix/);
    expect(analysis.nextStep).toContain('Next in your plan: Steady Base, 60 min, tomorrow.');
    expect(analysis.efficiencyFactor).toBeCloseTo(analysis.npW / 150);
  });

  it('reports the unfinished intervals of an abandoned workout', () => {
    const analysis = analyseWorkout('sweet-spot-3x12-60', { stopSec: 1800 });
    expect(analysis.wentWell).toContain('1 of 3 intervals');
    expect(analysis.toFix).toBe(
      'You rode 30 min of the planned 60 min, leaving 2 intervals unfinished.',
    );
    expect(analysis.nextStep).toContain('lower the difficulty');
  });

  it('does not treat a skipped cool-down as abandonment', () => {
    expect(analyseWorkout('sweet-spot-3x12-60', { stopSec: 3450 }).toFix).toMatch(
      /^Nothing to fix/,
    );
  });

  it('names the interval in which power faded', () => {
    const analysis = analyseWorkout('sweet-spot-3x12-60', {
      getReadings: (number) => (number === 3 ? { powerW: 200 } : {}),
    });
    expect(analysis.toFix).toMatch(/You faded: 1 of 3 .* number 3 .* 200 W against 225 W/);
  });

  it.each([
    [[270, 225, 205], 'starting above the target'],
    [[190, 190, 190], '90 % difficulty'],
    [[210, 210, 210], '95 % difficulty'],
  ])('fits the remedy to intervals at %j W against 225 W', (powersW, expectedText) => {
    const getReadings = (number) => ({ powerW: powersW[number - 1] });
    expect(analyseWorkout('sweet-spot-3x12-60', { getReadings }).nextStep).toContain(expectedText);
  });

  it('reports a zone 2 workout ridden in zone 1', () => {
    expect(
      analyseWorkout('steady-base-60', { getReadings: () => ({ powerW: 95 }) }).toFix,
    ).toContain('too easy');
  });

  it('reports a power source that read 0 W throughout', () => {
    expect(analyseSamples(createSamples([4000, { powerW: 0 }])).toFix).toContain('read 0 W');
  });

  it('neither praises nor judges the targets of a ride at 0 W', () => {
    const header = { workoutCategory: 'recovery' };
    expect(analyseSamples(createSamples([1800, { powerW: 0 }]), header)).toMatchObject({
      npW: null,
      wentWell: 'You got on the bike for 30 min.',
    });
  });

  it('does not blame the difficulty for a workout abandoned in its warm-up', () => {
    expect(analyseWorkout('sweet-spot-3x12-60', { stopSec: 360 }).nextStep).not.toContain(
      'difficulty',
    );
  });

  it('praises an easy workout without power by its heart rate', () => {
    const samples = createSamples([3600, { hr: 130 }]);
    expect(analyseSamples(samples, { workoutCategory: 'z2' }).wentWell).toContain(
      'kept it easy: 130 bpm',
    );
  });

  it('does not call a ride with hard surges an endurance ride', () => {
    const samples = createSamples([2700, { powerW: 170 }], [900, { powerW: 290 }]);
    expect(analyseSamples(samples, { workoutCategory: null }).wentWell).not.toContain('zone 2');
  });

  it('advises recovery after a big ride that also has a fault', () => {
    expect(analyseSamples(createSamples([4 * 3600, { hr: 150 }])).nextStep).toContain('a big day');
  });

  it('detects a cadence drop while ERG holds the power', () => {
    const analysis = analyseWorkout('sweet-spot-3x12-60', {
      getReadings: (number) => ({ cadence: 100 - number * 7 }),
    });
    expect(analysis.toFix).toContain('from 93 rpm in the first interval to 79 rpm');
  });

  it('does not advise a step up after reduced difficulty', () => {
    expect(analyseWorkout('sweet-spot-3x12-60', { difficultyPct: 90 }).nextStep).toContain(
      'Repeat this level',
    );
  });

  it('gives a power ceiling after a recovery ride that was too hard', () => {
    const analysis = analyseWorkout('easy-spin-30', { getReadings: () => ({ powerW: 200 }) });
    expect(analysis.wentWell).not.toContain('easy');
    expect(analysis.toFix).toContain('too hard for a recovery ride');
    expect(analysis.nextStep).toContain('under 135 W');
  });

  it('labels the load of a ride without power as an estimate', () => {
    const analysis = analyseSamples(createSamples([7200, { hr: 150 }]), { source: 'imported' });
    expect(analysis).toMatchObject({ npW: null, efficiencyFactor: null, decouplingPct: null });
    expect(analysis.wentWell).toMatch(/2 h at an average of 150 bpm, and an estimated 11\d TSS/);
    expect(analysis.toFix).toContain('no power data');
  });

  it('omits the efficiency factor without heart rate', () => {
    expect(analyseSamples(createSamples([1800, { powerW: 170 }]))).toMatchObject({
      npW: 170,
      efficiencyFactor: null,
    });
  });

  it('measures decoupling only on a steady ride of at least an hour', () => {
    const createDrift = (halfSec) =>
      createSamples([600 + halfSec, { powerW: 170, hr: 135 }], [halfSec, { powerW: 170, hr: 150 }]);
    expect(analyseSamples(createDrift(1800)).toFix).toContain(
      'from 135 to 150 bpm between the halves, 10.0 %',
    );
    expect(analyseSamples(createDrift(900)).decouplingPct).toBeNull();
    expect(analyseWorkout('vo2max-5x3-45').decouplingPct).toBeNull();
  });

  it('does not report decoupling when power and heart rate fall together', () => {
    const samples = createSamples(
      [2400, { powerW: 200, hr: 147 }],
      [1800, { powerW: 183, hr: 142 }],
    );
    expect(analyseSamples(samples).decouplingPct).toBeNull();
  });

  it.each([
    [30, true],
    [300, false],
  ])(
    'agrees with compareWithTarget on an interval of %i s at 90 %% of its target',
    (durationSec, isOnTarget) => {
      const samples = createSamples([600, { powerW: 270, targetPowerW: 300 }]);
      const laps = [{ segment: { ...WORK_SEGMENT, durationSec }, startT: 0, durationSec }];
      const [result] = listIntervalResults(createSummary(samples, { laps }).laps);
      expect(compareWithTarget(result)).toEqual({ deviationPct: -10, isOnTarget });
      expect(analyseSamples(samples, { laps }).wentWell.includes('on target')).toBe(isOnTarget);
    },
  );

  it('counts an interval that an undone skip split in two as one complete interval', () => {
    const laps = [
      { segment: { ...WORK_SEGMENT, durationSec: 600 }, startT: 0, durationSec: 200 },
      { segment: { ...WORK_SEGMENT, durationSec: 400 }, startT: 200, durationSec: 400 },
    ];
    expect(
      analyseSamples(createSamples([600, { powerW: 225, targetPowerW: 225 }]), { laps }).wentWell,
    ).toContain('the main effort on target');
  });

  it('compares records and efficiency with earlier rides', () => {
    const { wentWell } = analyseSamples(
      createSamples([1800, { powerW: 220, hr: 146 }]),
      {},
      { bestPowersW: [900, 400, 300, 210], similarEfficiencyFactors: [1.38, 1.42] },
    );
    expect(wentWell).toContain('new best 20-minute power of 220 W (up 10 W)');
    expect(wentWell).toContain('1.51 is 8 % above your last 2 similar rides');
  });

  it('flags an FTP that the ride disproves', () => {
    expect(analyseSamples(createSamples([3600, { powerW: 280 }])).toFix).toMatch(
      /FTP of 250 W looks too low: .* 1\.12.* 280 W\.$/,
    );
  });

  it.each([
    ['a manual entry', [], { durationSec: 3600, effortRating: 'easy' }],
    ['a ride of ten seconds', createSamples([10, { powerW: 100 }]), {}],
    ['a ride at zero watts', createSamples([4000, { powerW: 0, hr: 80 }]), {}],
  ])('writes three complete texts for %s', (_name, samples, header) => {
    const { wentWell, toFix, nextStep } = analyseSamples(samples, header);
    for (const text of [wentWell, toFix, nextStep])
      expect(text).toMatch(/^(?!.*(null|undefined|NaN))[A-Z].+\.$/);
  });
});
