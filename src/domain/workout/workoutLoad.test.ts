import { expect, it } from 'vitest';
import { calculateRideMetrics } from '../ride/metrics';
import { listBundledWorkouts } from './library';
import { createWork, indexSteps } from './steps';
import { calculateTargetPower, interpolateSegmentPct } from './targetPower';
import { estimateWorkoutLoad } from './workoutLoad';

it('returns TSS 100 and IF 1 for one hour at FTP', () => {
  const segments = indexSteps([createWork('Effort', 3600, 100)]);
  expect(estimateWorkoutLoad({ segments })).toEqual({ tss: 100, intensityFactor: 1 });
});

it('uses the mean target of a workout shorter than one window', () => {
  const segments = indexSteps([createWork('Effort', 5, 100), createWork('Effort', 5, 200)]);
  expect(estimateWorkoutLoad({ segments }).intensityFactor).toBe(1.5);
});

it('agrees with calculateRideMetrics for a ride that holds every target', () => {
  const ftpW = 300;
  for (const workout of listBundledWorkouts().filter((_, index) => index % 7 === 0)) {
    const samples = workout.segments
      .flatMap((segment) =>
        Array.from({ length: segment.durationSec }, (_, offsetSec) =>
          calculateTargetPower(ftpW, interpolateSegmentPct(segment, offsetSec)),
        ),
      )
      .map((powerW, t) => ({
        t,
        powerW,
        hr: null,
        cadence: null,
        speedMs: null,
        targetPowerW: powerW,
      }));
    const metrics = calculateRideMetrics(samples, ftpW);
    const load = estimateWorkoutLoad(workout);
    expect(load.tss, workout.id).toBeCloseTo(metrics.tss!, 0);
    expect(load.intensityFactor, workout.id).toBeCloseTo(metrics.intensityFactor!, 2);
  }
});
