import { describe, expect, it } from 'vitest';
import { findBundledWorkout, listBundledWorkouts } from './library';
import { calculateMeanPct, sumDurations } from './steps';
import { interpolateSegmentPct } from './targetPower';
import { WORKOUT_CATEGORIES, workoutSchema, type BundledWorkout } from './workout';
import { estimateWorkoutLoad } from './workoutLoad';

const workouts = listBundledWorkouts();

const CATEGORY_BANDS = {
  recovery: { workPct: [45, 54], workMin: [20, 120], intensityFactor: [0.45, 0.55] },
  z2: { workPct: [56, 75], workMin: [20, 120], intensityFactor: [0.58, 0.73] },
  sweet_spot: { workPct: [88, 94], workMin: [16, 90], intensityFactor: [0.72, 0.87] },
  threshold: { workPct: [95, 105], workMin: [16, 60], intensityFactor: [0.75, 0.93] },
  vo2max: { workPct: [106, 120], workMin: [8, 25], intensityFactor: [0.75, 0.92] },
  intervals: { workPct: [120, 200], workMin: [2, 20], intensityFactor: [0.68, 0.92] },
} as const;

function isInRange(value: number, [min, max]: readonly [number, number]) {
  return value >= min && value <= max;
}

function listViolatingIds(isValid: (workout: BundledWorkout) => boolean) {
  return workouts.filter((workout) => !isValid(workout)).map(({ id }) => id);
}

function listWorkSegments({ segments }: BundledWorkout) {
  return segments.filter(({ role }) => role === 'work');
}

/** Differential W′ balance with CP = FTP and W′ = 60 s × FTP, as a fraction of W′. */
function calculateMinWPrimeBalance({ segments }: Pick<BundledWorkout, 'segments'>) {
  const capacity = 60 * 100;
  let balance = capacity;
  let minBalance = capacity;
  for (const segment of segments) {
    for (let offsetSec = 0; offsetSec < segment.durationSec; offsetSec++) {
      const marginPct = 100 - interpolateSegmentPct(segment, offsetSec);
      balance += marginPct < 0 ? marginPct : (marginPct * (capacity - balance)) / capacity;
      minBalance = Math.min(minBalance, balance);
    }
  }
  return minBalance / capacity;
}

describe('listBundledWorkouts', () => {
  it('returns 666 valid workouts of 30 to 120 minutes', () => {
    expect(workouts).toHaveLength(666);
    expect(
      listViolatingIds(
        (workout) =>
          workoutSchema.safeParse(workout).success &&
          isInRange(workout.durationSec, [1800, 7200]) &&
          sumDurations(workout.segments) === workout.durationSec &&
          workout.segments.every(({ index }, expectedIndex) => index === expectedIndex),
      ),
    ).toEqual([]);
  });

  it('keeps the ids that rides and plans store', async () => {
    const sortedIds = workouts.map(({ id }) => id).sort();
    await expect(`${sortedIds.join('\n')}\n`).toMatchFileSnapshot('__snapshots__/workoutIds.txt');
  });

  it('has no duplicate id, name or power profile', () => {
    const profiles = workouts.map(({ segments }) =>
      segments.map(({ durationSec, startPct, endPct }) => [durationSec, startPct, endPct]).join(),
    );
    expect(new Set(workouts.map(({ id }) => id)).size).toBe(666);
    expect(new Set(workouts.map(({ name }) => name)).size).toBe(666);
    expect(new Set(profiles).size).toBe(666);
  });

  it('starts with at least 7 minutes of warm-up and ends with 3 to 10 of cool-down', () => {
    expect(
      listViolatingIds(({ segments }) => {
        const warmUpSec = sumDurations(segments.filter(({ role }) => role === 'warm_up'));
        const lastSegment = segments.at(-1)!;
        return (
          segments[0]!.role === 'warm_up' &&
          isInRange(warmUpSec, [420, 900]) &&
          lastSegment.role === 'cool_down' &&
          isInRange(lastSegment.durationSec, [180, 600])
        );
      }),
    ).toEqual([]);
  });

  it('uses segments of at least 15 s, in multiples of 5 s', () => {
    expect(
      listViolatingIds(({ segments }) =>
        segments.every(({ durationSec }) => durationSec >= 15 && durationSec % 5 === 0),
      ),
    ).toEqual([]);
  });

  it('keeps work intensity, work time and IF in the bands of the category', () => {
    expect(
      listViolatingIds((workout) => {
        const bands = CATEGORY_BANDS[workout.category];
        const workSegments = listWorkSegments(workout);
        return (
          isInRange(calculateMeanPct(workSegments), bands.workPct) &&
          isInRange(sumDurations(workSegments) / 60, bands.workMin) &&
          isInRange(estimateWorkoutLoad(workout).intensityFactor, bands.intensityFactor)
        );
      }),
    ).toEqual([]);
  });

  it.each(['recovery', 'z2'] as const)('keeps every %s work segment in its zone', (category) => {
    const pcts = workouts
      .filter((workout) => workout.category === category)
      .flatMap(listWorkSegments)
      .flatMap(({ startPct, endPct }) => [startPct, endPct]);
    expect(pcts.filter((pct) => !isInRange(pct, CATEGORY_BANDS[category].workPct))).toEqual([]);
  });

  it('leaves at least 10 % of W′', () => {
    const infeasibleSegments = findBundledWorkout('long-vo2max-5x5-60')!.segments.map((segment) =>
      segment.role === 'work' ? { ...segment, startPct: 120, endPct: 120 } : segment,
    );
    expect(calculateMinWPrimeBalance({ segments: infeasibleSegments })).toBeLessThan(0.1);
    expect(listViolatingIds((workout) => calculateMinWPrimeBalance(workout) >= 0.1)).toEqual([]);
  });

  it('caps IF at 0.95 up to 60 minutes, falling to 0.87 at 120', () => {
    expect(
      listViolatingIds((workout) => {
        const maxIntensityFactor = 0.95 - (0.08 * Math.max(0, workout.durationSec - 3600)) / 3600;
        return estimateWorkoutLoad(workout).intensityFactor <= maxIntensityFactor;
      }),
    ).toEqual([]);
  });

  it.each(WORKOUT_CATEGORIES)('offers a choice of %s at every common duration', (category) => {
    for (const durationMin of [30, 45, 60, 75, 90, 120]) {
      const matches = workouts.filter(
        (workout) => workout.category === category && workout.durationSec === durationMin * 60,
      );
      expect(matches.length).toBeGreaterThanOrEqual(category === 'recovery' ? 2 : 8);
    }
  });

  it('has at least 36 families that each span three levels or more', () => {
    const familyIds = [...new Set(workouts.map(({ familyId }) => familyId))];
    expect(familyIds.length).toBeGreaterThanOrEqual(36);
    for (const id of familyIds) {
      const levels = workouts.filter(({ familyId }) => familyId === id).map(({ level }) => level);
      expect(levels.at(-1)! - levels[0]!, id).toBeGreaterThanOrEqual(3);
    }
  });

  it('orders the stages of an interval family by level, which added zone 2 does not change', () => {
    const intervalWorkouts = workouts.filter(({ category }) => !/recovery|z2/.test(category));
    for (const id of new Set(intervalWorkouts.map(({ familyId }) => familyId))) {
      const levels = workouts.filter(({ familyId }) => familyId === id).map(({ level }) => level);
      expect(levels, id).toEqual([...levels].sort((first, second) => first - second));
    }
    expect(findBundledWorkout('sweet-spot-2x12-60')!.level).toBe(
      findBundledWorkout('sweet-spot-2x12-45')!.level,
    );
  });

  it('numbers repeated work segments across sets', () => {
    const labels = findBundledWorkout('over-unders-3x12-60')!.segments.map(({ label }) => label);
    expect(labels).toEqual(expect.arrayContaining(['Under 1 of 9', 'Over 2 of 9', 'Over 9 of 9']));
  });
});

describe('findBundledWorkout', () => {
  it.each(['unknown', 'constructor', ''])('returns undefined for the id %j', (workoutId) => {
    expect(findBundledWorkout(workoutId)).toBeUndefined();
  });
});
