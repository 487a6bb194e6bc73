import { calculateRampTestFtp, RAMP_TEST_PROGRAM } from '../player/rampTest';
import {
  compareWithTarget,
  listIntervalResults,
  type IntervalResult,
} from '../ride/intervalResults';
import { BEST_POWER_DURATIONS_SEC, type RideSummary } from '../ride/ride';
import { findBundledWorkout } from '../workout/library';
import type { RideSignals } from './rideSignals';

export const FTP_FRACTION_OF_20_MINUTES = 0.95;
/** Nobody holds a higher intensity factor for an hour with a correct FTP. */
export const MAX_PLAUSIBLE_HOUR_IF = 1.05;
export const GOOD_DECOUPLING_PCT = 5;
export const BIG_DAY_TSS = 150;
const MIN_FTP_EXCESS = 1.03;
const MIN_COMPLETED_FRACTION = 0.9;

/** What the rider's earlier rides say. */
export interface RideBaseline {
  /** One entry for each of `BEST_POWER_DURATIONS_SEC`. */
  bestPowersW: (number | null)[];
  /** Of recent rides with a similar intensity and duration. */
  similarEfficiencyFactors: number[];
}

export interface RideEvidence {
  ride: RideSummary;
  signals: RideSignals;
  baseline: RideBaseline;
  maxHr: number | null;
}

export interface JudgedInterval {
  /** Counts from 1. */
  number: number;
  powerW: number;
  targetPowerW: number;
  cadence: number | null;
  cadenceTarget: number | null;
  outcome: 'on_target' | 'under' | 'over' | 'cut_short';
}

function judgeInterval(result: IntervalResult): JudgedInterval['outcome'] {
  if (result.riddenSec < result.plannedSec * MIN_COMPLETED_FRACTION) return 'cut_short';
  const { deviationPct, isOnTarget } = compareWithTarget(result)!;
  if (isOnTarget) return 'on_target';
  return deviationPct < 0 ? 'under' : 'over';
}

function listJudgedIntervals({ laps, workoutId }: RideSummary): JudgedInterval[] {
  // A ramp test ends in failure by design.
  if (workoutId === RAMP_TEST_PROGRAM.id) return [];
  return listIntervalResults(laps.filter(({ segment }) => !segment.isFreeRide))
    .filter((result) => compareWithTarget(result) !== null)
    .map((result, index) => ({
      number: index + 1,
      powerW: result.avgPowerW!,
      targetPowerW: result.avgTargetPowerW!,
      cadence: result.avgCadence,
      cadenceTarget: result.cadenceTarget,
      outcome: judgeInterval(result),
    }));
}

/** Counts the work segments that the rider never started. Only bundled workouts are known. */
function countUnriddenIntervals({ workoutId, laps }: RideSummary): number {
  const segments = findBundledWorkout(workoutId ?? '')?.segments ?? [];
  const riddenIndexes = new Set(
    laps.filter(({ segment }) => segment.role === 'work').map(({ segment }) => segment.index),
  );
  const workCount = segments.filter(({ role }) => role === 'work').length;
  return laps.length === 0 ? 0 : Math.max(0, workCount - riddenIndexes.size);
}

export function getBestPower(
  { bestPowersW }: RideSummary,
  durationSec: (typeof BEST_POWER_DURATIONS_SEC)[number],
): number | null {
  return bestPowersW[BEST_POWER_DURATIONS_SEC.indexOf(durationSec)] ?? null;
}

/** Returns the FTP that the ride proves, if that is clearly above the FTP it was ridden with. */
function inferHigherFtp(ride: RideSummary): number | null {
  const { durationSec, npW, ftpW } = ride;
  const estimateW = (getBestPower(ride, 1200) ?? 0) * FTP_FRACTION_OF_20_MINUTES;
  const isImplausibleHour =
    durationSec >= 3600 && npW !== null && npW > ftpW * MAX_PLAUSIBLE_HOUR_IF;
  if (isImplausibleHour) return Math.round(Math.max(estimateW, npW));
  return estimateW > ftpW * MIN_FTP_EXCESS ? Math.round(estimateW) : null;
}

/** Derives the figures that the strengths, faults and next step share. */
export function deriveRideFacts(evidence: RideEvidence) {
  const { ride, baseline } = evidence;
  // A source that reads 0 W throughout has failed.
  const hasPower = Boolean(ride.npW) && !ride.isTssEstimated;
  const efficiencyFactor = hasPower && ride.avgHr ? ride.npW! / ride.avgHr : null;
  const earlierFactors = baseline.similarEfficiencyFactors;
  const usualEfficiencyFactor =
    earlierFactors.length >= 2
      ? earlierFactors.reduce((sum, factor) => sum + factor) / earlierFactors.length
      : null;
  const isRampTest = ride.workoutId === RAMP_TEST_PROGRAM.id;
  return {
    ...evidence,
    hasPower,
    efficiencyFactor,
    usualEfficiencyFactor,
    efficiencyChange:
      efficiencyFactor && usualEfficiencyFactor ? efficiencyFactor / usualEfficiencyFactor - 1 : 0,
    intervals: hasPower ? listJudgedIntervals(ride) : [],
    unriddenIntervalCount: countUnriddenIntervals(ride),
    isEasyWorkout: ride.workoutCategory === 'recovery' || ride.workoutCategory === 'z2',
    isRampTest,
    testedFtpW: calculateRampTestFtp(ride),
    inferredFtpW: hasPower && !isRampTest ? inferHigherFtp(ride) : null,
  };
}
export type RideFacts = ReturnType<typeof deriveRideFacts>;

/** The highest intensity factor at which an easy workout still serves its purpose. */
export const MAX_EASY_IF = { recovery: 0.6, z2: 0.78 };
const MAX_EASY_HR_FRACTION = { recovery: 0.72, z2: 0.82 };

/** Returns the highest average heart rate for an easy workout that has no power to be judged by. */
export function findEasyHrCeiling({
  ride: { workoutCategory },
  hasPower,
  maxHr,
}: RideFacts): number | null {
  if (hasPower || !maxHr || (workoutCategory !== 'recovery' && workoutCategory !== 'z2'))
    return null;
  return Math.round(maxHr * MAX_EASY_HR_FRACTION[workoutCategory]);
}

export function isEasyWorkoutOverdone({ ride, hasPower }: RideFacts): boolean {
  const category = ride.workoutCategory;
  return (
    hasPower &&
    (category === 'recovery' || category === 'z2') &&
    ride.intensityFactor! > MAX_EASY_IF[category]
  );
}
