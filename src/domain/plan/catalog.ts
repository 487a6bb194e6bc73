import { findBundledWorkout, listBundledWorkouts } from '../workout/library';
import { ENDURANCE_PCT } from '../workout/steps';
import type { BundledWorkout, WorkoutCategory } from '../workout/workout';
import { estimateWorkoutLoad } from '../workout/workoutLoad';
import type { PlanItem, Prescription } from './planItem';

const DURATION_STEP_MINUTES = 15;
const MIN_EXTRA_MINUTES = 5;
const MAX_BUNDLED_MINUTES = 120;

/** A prescription with the figures that the search compares. */
export interface Candidate extends Prescription {
  familyId: string;
  level: number;
  intensityFactor: number;
}

interface CandidateIndex {
  candidates: readonly Candidate[];
  /** A sparse array whose index is `targetTss`. */
  candidatesByTss: (Candidate[] | undefined)[];
}

export function isHardCategory(category: WorkoutCategory | null): boolean {
  return category === 'threshold' || category === 'vo2max' || category === 'intervals';
}

export function isEasyCategory(category: WorkoutCategory | null): boolean {
  return category === 'recovery' || category === 'z2';
}

/** Workouts of one family and level differ only in the zone 2 around their main set. */
export function isSameMainSet(
  first: Candidate,
  second: Pick<Candidate, 'familyId' | 'level'>,
): boolean {
  return first.level === second.level && first.familyId === second.familyId;
}

function createCandidate(workout: BundledWorkout, extraEnduranceSec: number): Candidate {
  const durationSec = workout.durationSec + extraEnduranceSec;
  // Normalized power is a fourth-power mean, so the two parts combine without being resampled.
  const fourthPowerSum =
    estimateWorkoutLoad(workout).intensityFactor ** 4 * workout.durationSec +
    (ENDURANCE_PCT / 100) ** 4 * extraEnduranceSec;
  const intensityFactor = (fourthPowerSum / durationSec) ** 0.25;
  return {
    workoutId: workout.id,
    name: workout.name,
    category: workout.category,
    durationSec,
    extraEnduranceSec,
    targetTss: Math.round((durationSec / 3600) * intensityFactor ** 2 * 100),
    familyId: workout.familyId,
    level: workout.level,
    intensityFactor,
  };
}

/** Zone 2 is added to a zone 2 workout only where the library has no longer one that fits. */
function listExtraMinutes({ category, durationSec }: BundledWorkout, maxMinutes: number): number[] {
  const minutes = durationSec / 60;
  const spareMinutes = maxMinutes - minutes;
  if (spareMinutes < 0) return [];
  const hasLongerVersion = minutes < MAX_BUNDLED_MINUTES && spareMinutes >= DURATION_STEP_MINUTES;
  if (category === 'recovery' || (category === 'z2' && hasLongerVersion)) return [0];
  return Array.from({ length: Math.ceil(spareMinutes / DURATION_STEP_MINUTES) + 1 }, (_, index) =>
    Math.min(index * DURATION_STEP_MINUTES, spareMinutes),
  );
}

const candidatesByKey = new Map<string, Candidate>();
const candidateIndexesByKey = new Map<string, CandidateIndex>();

function getCandidate(workout: BundledWorkout, extraEnduranceSec: number): Candidate {
  const key = `${workout.id}+${extraEnduranceSec}`;
  const candidate = candidatesByKey.get(key) ?? createCandidate(workout, extraEnduranceSec);
  candidatesByKey.set(key, candidate);
  return candidate;
}

function createCandidateIndex(category: WorkoutCategory, maxMinutes: number): CandidateIndex {
  const candidates = listBundledWorkouts()
    .filter((workout) => workout.category === category)
    .flatMap((workout) =>
      listExtraMinutes(workout, maxMinutes).map((extra) => getCandidate(workout, extra * 60)),
    );
  const candidatesByTss: CandidateIndex['candidatesByTss'] = [];
  for (const candidate of candidates) (candidatesByTss[candidate.targetTss] ??= []).push(candidate);
  return { candidates, candidatesByTss };
}

/** Indexes every bundled workout of `category` with each amount of zone 2 that fits `minutes`. */
export function getCandidateIndex(category: WorkoutCategory, minutes: number): CandidateIndex {
  const maxMinutes = minutes - (minutes % MIN_EXTRA_MINUTES);
  const key = `${category}:${maxMinutes}`;
  const index = candidateIndexesByKey.get(key) ?? createCandidateIndex(category, maxMinutes);
  candidateIndexesByKey.set(key, index);
  return index;
}

export function listCandidates(category: WorkoutCategory, minutes: number): readonly Candidate[] {
  return getCandidateIndex(category, minutes).candidates;
}

/** Returns undefined for an event. */
export function findItemCandidate(item: PlanItem): Candidate | undefined {
  const workout = item.workoutId === null ? undefined : findBundledWorkout(item.workoutId);
  return workout && getCandidate(workout, item.extraEnduranceSec);
}

export function convertToPrescription(candidate: Candidate): Prescription {
  const { workoutId, name, category, durationSec, extraEnduranceSec, targetTss } = candidate;
  return { workoutId, name, category, durationSec, extraEnduranceSec, targetTss };
}
