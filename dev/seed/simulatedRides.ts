import { calculateFlatRoadSpeed } from '@/domain/ride/flatRoadSpeed';
import type { EffortRating, Lap, RideHeader, Sample } from '@/domain/ride/ride';
import { listBundledWorkouts } from '@/domain/workout/library';
import { calculateTargetPower, interpolateSegmentPct } from '@/domain/workout/targetPower';
import type { WorkoutCategory } from '@/domain/workout/workout';
import { createHeartRateModel } from './heartRateModel';
import { drawElement, type DrawNumber } from './random';
import type { IndoorRidePlan, OutdoorRidePlan } from './trainingSchedule';

type SimulatedRide = { samples: Sample[] } & Omit<
  RideHeader,
  'id' | 'startedAt' | 'localDate' | 'durationSec' | 'distanceM' | 'ftpW' | 'difficultyPct'
>;

const EFFORT_RATINGS: Record<WorkoutCategory, EffortRating[]> = {
  recovery: ['easy'],
  z2: ['easy', 'easy', 'moderate'],
  sweet_spot: ['moderate', 'moderate', 'hard'],
  threshold: ['moderate', 'hard', 'hard'],
  vo2max: ['hard'],
  intervals: ['hard'],
};
const FADE_PROBABILITY = 0.12;
const WORKOUT_CANDIDATE_COUNT = 4;

const roundSpeed = (speedMs: number) => Math.round(speedMs * 100) / 100;

function chooseWorkout({ category, durationMin, level }: IndoorRidePlan, drawNumber: DrawNumber) {
  const candidates = listBundledWorkouts()
    .filter((workout) => workout.category === category && workout.durationSec === durationMin * 60)
    .sort((first, second) => Math.abs(first.level - level) - Math.abs(second.level - level));
  return drawElement(drawNumber, candidates.slice(0, WORKOUT_CANDIDATE_COUNT));
}

/** A library workout in ERG mode. On some hard days, power fades in the second half. */
export function simulateIndoorRide(
  plan: IndoorRidePlan,
  ftpW: number,
  drawNumber: DrawNumber,
): SimulatedRide {
  const workout = chooseWorkout(plan, drawNumber);
  const effortRating = drawElement(drawNumber, EFFORT_RATINGS[workout.category]);
  const isFading = effortRating === 'hard' && drawNumber(0, 1) < FADE_PROBABILITY;
  const calculateHr = createHeartRateModel(drawNumber);
  const samples: Sample[] = [];
  const laps: Lap[] = [];

  for (const segment of workout.segments) {
    laps.push({ segment, startT: samples.length, durationSec: segment.durationSec });
    const cadence = segment.cadenceTarget ?? 78 + segment.startPct * 0.14 + drawNumber(-2, 2);
    for (let offsetSec = 0; offsetSec < segment.durationSec; offsetSec++) {
      const t = samples.length;
      const targetPowerW = calculateTargetPower(ftpW, interpolateSegmentPct(segment, offsetSec));
      const fade =
        isFading && segment.role === 'work' ? Math.max(0, t / workout.durationSec - 0.5) : 0;
      const powerW = Math.round(targetPowerW * (1 - 0.35 * fade) * drawNumber(0.97, 1.03));
      samples.push({
        t,
        powerW,
        targetPowerW,
        hr: calculateHr(targetPowerW / ftpW),
        cadence: Math.round(cadence - 30 * fade + drawNumber(-1.5, 1.5)),
        speedMs: roundSpeed(calculateFlatRoadSpeed(powerW)),
      });
    }
  }
  return {
    source: 'app',
    workoutId: workout.id,
    workoutName: workout.name,
    workoutCategory: workout.category,
    plannedDurationSec: workout.durationSec,
    effortRating: isFading ? 'maximal' : effortRating,
    pauses: [],
    laps,
    samples,
  };
}

/** A flat stretch, a climb and its descent. `intensity` is a fraction of FTP. */
function drawRoadSections(isGroupRide: boolean, drawNumber: DrawNumber) {
  const climbSec = drawNumber(90, 420);
  const climbIntensity = isGroupRide ? drawNumber(0.9, 1.08) : drawNumber(0.72, 0.86);
  return [
    { durationSec: drawNumber(400, 1100), intensity: drawNumber(0.56, 0.7), speedFactor: 0.95 },
    { durationSec: climbSec, intensity: climbIntensity, speedFactor: 0.45 },
    {
      durationSec: isGroupRide ? drawNumber(0, 14) : 0,
      intensity: drawNumber(1.5, 3),
      speedFactor: 0.5,
    },
    { durationSec: climbSec * 0.3, intensity: 0, speedFactor: 1 },
  ];
}

/** A ride on rolling roads, as imported from a head unit. A group ride has a stop halfway. */
export function simulateOutdoorRide(
  { isGroupRide, durationMin }: OutdoorRidePlan,
  ftpW: number,
  drawNumber: DrawNumber,
): SimulatedRide {
  const calculateHr = createHeartRateModel(drawNumber);
  const samples: Sample[] = [];
  let speedMs = 0;
  let powerNoise = 0;

  while (samples.length < durationMin * 60) {
    for (const { durationSec, intensity, speedFactor } of drawRoadSections(
      isGroupRide,
      drawNumber,
    )) {
      const descentSpeedMs = drawNumber(12, 16);
      for (let offsetSec = 0; offsetSec < durationSec; offsetSec++) {
        powerNoise = powerNoise * 0.85 + drawNumber(-0.1, 0.1);
        const powerW = Math.round(ftpW * intensity * (1 + powerNoise));
        const steadySpeedMs = powerW
          ? calculateFlatRoadSpeed(powerW) * speedFactor
          : descentSpeedMs;
        speedMs += (steadySpeedMs - speedMs) / 10;
        samples.push({
          t: samples.length,
          powerW,
          targetPowerW: null,
          hr: calculateHr(Math.max(powerW / ftpW, 0.3)),
          cadence: powerW && Math.round(70 + 20 * speedFactor + 25 * powerNoise),
          speedMs: roundSpeed(speedMs),
        });
      }
    }
  }
  const stop = {
    t: Math.round(samples.length / 2),
    durationSec: Math.round(drawNumber(600, 1500)),
  };
  return {
    source: 'imported',
    workoutId: null,
    workoutName: isGroupRide ? 'Group ride' : 'Outdoor ride',
    workoutCategory: null,
    plannedDurationSec: null,
    effortRating: null,
    pauses: isGroupRide ? [stop] : [],
    laps: [],
    samples,
  };
}
