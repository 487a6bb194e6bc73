import type { SwapOption } from '../../contract/plan';
import { formatMinutes } from '../../units';
import type { WorkoutCategory } from '../../workout/workout';
import { findMinBy, sumTargetTss } from '../aggregation';
import {
  convertToPrescription,
  findItemCandidate,
  isEasyCategory,
  isHardCategory,
  listCandidates,
  type Candidate,
} from '../catalog';
import { formatCategory } from '../explain/changeExplanation';
import { SWAP_DIRECTIONS, type PlanItem, type SwapDirection } from '../planItem';
import { calculateBudget } from '../week/budget';
import { findViolation, getDayName, MAX_HARD_DAY_COUNT } from '../week/dayRules';
import { collectRecentWorkoutIds } from '../week/recentWorkouts';
import { countHardDays, getItemDay, isPendingWorkout, upsertItem, type Week } from '../week/week';
import { createWorkoutFields } from '../week/weekItems';
import { findEditRefusal, refuseEdit, type EditResult } from './itemEdit';

const SHORTER_DURATION_FRACTION = 0.72;
/** In levels. An easy workout has no main set, so 0.04 of intensity factor counts as one level. */
const DIFFICULTY_STEP = { min: 0.5, ideal: 1.2 };
const LEVELS_PER_INTENSITY_FACTOR = 25;
const SWAP_COSTS = {
  perLevel: 10,
  perMinute: 1,
  otherCategory: 25,
  repeatedWorkout: 8,
  extension: 2,
};

const NEXT_CATEGORIES: Record<SwapDirection, Partial<Record<WorkoutCategory, WorkoutCategory>>> = {
  shorter: {},
  easier: {
    z2: 'recovery',
    sweet_spot: 'z2',
    threshold: 'sweet_spot',
    vo2max: 'sweet_spot',
    intervals: 'sweet_spot',
  },
  harder: { recovery: 'z2', z2: 'sweet_spot', sweet_spot: 'threshold' },
};

function getDifficulty({ category, level, intensityFactor }: Candidate): number {
  return isEasyCategory(category) ? intensityFactor * LEVELS_PER_INTENSITY_FACTOR : level;
}

/** Returns Infinity unless `candidate` differs from `current` in `direction`. */
function scoreSwap(current: Candidate, candidate: Candidate, direction: SwapDirection): number {
  const sign = direction === 'harder' ? 1 : -1;
  const step = sign * (getDifficulty(candidate) - getDifficulty(current));
  if (sign * (candidate.targetTss - current.targetTss) < 0) return Infinity;
  const scoreDuration = (idealSec: number) =>
    (Math.abs(candidate.durationSec - idealSec) / 60) * SWAP_COSTS.perMinute;

  if (direction === 'shorter') {
    if (candidate.durationSec >= current.durationSec || step < -DIFFICULTY_STEP.min)
      return Infinity;
    return (
      scoreDuration(current.durationSec * SHORTER_DURATION_FRACTION) +
      Math.abs(step) * SWAP_COSTS.perLevel
    );
  }
  if (direction === 'easier' && candidate.durationSec > current.durationSec) return Infinity;
  if (candidate.category !== current.category) {
    return scoreDuration(current.durationSec) + SWAP_COSTS.otherCategory + candidate.level;
  }
  if (step < DIFFICULTY_STEP.min) return Infinity;
  return (
    scoreDuration(current.durationSec) +
    Math.abs(step - DIFFICULTY_STEP.ideal) * SWAP_COSTS.perLevel
  );
}

function findSwapWorkout(week: Week, item: PlanItem, direction: SwapDirection) {
  const current = findItemCandidate(item);
  if (!current) return undefined;
  const { minutes } = getItemDay(week, item);
  const recentWorkoutIds = collectRecentWorkoutIds(week);
  const candidates = [current.category, NEXT_CATEGORIES[direction][current.category]].flatMap(
    (category) => (category ? listCandidates(category, minutes) : []),
  );
  return findMinBy(candidates, (candidate) => {
    const isRepeat =
      candidate.workoutId !== item.workoutId && recentWorkoutIds.has(candidate.workoutId);
    return (
      scoreSwap(current, candidate, direction) +
      Number(isRepeat) * SWAP_COSTS.repeatedWorkout +
      Number(candidate.extraEnduranceSec > 0) * SWAP_COSTS.extension
    );
  });
}

/** A harder workout may take TSS from the other days, which the next refresh then shortens. */
export function swapItem(week: Week, item: PlanItem, direction: SwapDirection): EditResult {
  const editRefusal = findEditRefusal(item);
  if (editRefusal) return refuseEdit(editRefusal);
  const day = getItemDay(week, item);
  const workout = findSwapWorkout(week, item, direction);
  if (!workout) {
    return refuseEdit(
      direction === 'harder'
        ? `No harder workout fits ${getDayName(day.index)}’s ${day.minutes} min.`
        : `There is no ${direction} workout of this kind.`,
    );
  }
  const violation = findViolation(week, day, workout);
  if (violation) return refuseEdit(violation);
  if (
    isHardCategory(workout.category) &&
    !item.isHard &&
    countHardDays(week) >= MAX_HARD_DAY_COUNT
  ) {
    return refuseEdit('The week already has two hard days.');
  }

  const addedTss = workout.targetTss - item.targetTss;
  const { freeTss } = calculateBudget(week);
  const adjustableItems = week.items.filter(
    (other) =>
      other !== item &&
      isPendingWorkout(other) &&
      !other.isPinned &&
      getItemDay(week, other).rides.length === 0,
  );
  if (addedTss > Math.max(0, freeTss + sumTargetTss(adjustableItems))) {
    return refuseEdit('A harder workout would take the week over its target.');
  }
  const loadChange =
    addedTss === 0
      ? 'the same load'
      : `${Math.abs(addedTss)} TSS ${addedTss > 0 ? 'more' : 'less'}`;
  const description = `${formatMinutes(workout.durationSec)} of ${formatCategory(workout.category)}, ${loadChange}.`;
  return {
    week: upsertItem(week, { ...item, ...createWorkoutFields(workout), isPinned: true }),
    reason:
      addedTss > Math.max(0, freeTss)
        ? `${description} Another day gets lighter to make room.`
        : description,
  };
}

export function listSwapOptions(week: Week, item: PlanItem): SwapOption[] {
  return SWAP_DIRECTIONS.map((direction) => {
    const result = swapItem(week, item, direction);
    const swappedItem = result.week?.items.find(({ id }) => id === item.id);
    const candidate = swappedItem && findItemCandidate(swappedItem);
    return {
      direction,
      workout: candidate ? convertToPrescription(candidate) : null,
      reason: result.reason,
    };
  });
}
