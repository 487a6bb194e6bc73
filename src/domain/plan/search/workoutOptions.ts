import { countDaysBetween } from '../../calendar';
import type { WorkoutCategory } from '../../workout/workout';
import {
  findItemCandidate,
  isEasyCategory,
  isHardCategory,
  listCandidates,
  type Candidate,
} from '../catalog';
import { calculateProgression, getLevelStep } from '../progression';
import { findAdjacentHardIndex } from '../week/dayRules';
import { PHASE_RULES } from '../week/phase';
import { collectRecentWorkoutIds } from '../week/recentWorkouts';
import type { Week, WeekDay } from '../week/week';
import { getRoleMinutes, type RideSlot } from './allocation';
import { COSTS } from './costs';
import type { SearchSpace } from './searchSpace';

const MAX_LEVEL_EXCESS = 0.4;
const MIN_EASY_INTENSITY_FACTOR = 0.6;
const REFERENCE_MONDAY = '2001-01-01';

/** A candidate and the part of its cost that does not depend on the week's other workouts. */
export interface WorkoutOption {
  candidate: Candidate;
  cost: number;
}

/**
 * Returns the categories of `count` hard workouts in date order. A pair is one workout above
 * threshold, first while the legs are fresh, and one at threshold. A single workout alternates.
 */
function chooseHardCategories(
  week: Week,
  count: number,
  otherCategories: readonly (WorkoutCategory | null)[],
): WorkoutCategory[] {
  const weekNumber = Math.abs(countDaysBetween(REFERENCE_MONDAY, week.weekStartDate) / 7);
  const highCategory = weekNumber % 3 === 2 ? 'intervals' : 'vo2max';
  if (count > 1) return [highCategory, 'threshold'];
  if (otherCategories.includes('threshold')) return [highCategory];
  if (otherCategories.some(isHardCategory)) return ['threshold'];
  const latestRide = week.rides.findLast(({ workoutCategory }) => isHardCategory(workoutCategory));
  return [latestRide?.workoutCategory === 'threshold' ? highCategory : 'threshold'];
}

/** Returns one category for each ride slot. A rebuild keeps the category of a hard day. */
export function assignCategories(
  { week }: SearchSpace,
  rideSlots: readonly RideSlot[],
): WorkoutCategory[] {
  const categories = rideSlots.map(({ role, slot: { preferredItem } }) => {
    if (role !== 'hard') return role === 'endurance' ? 'z2' : role;
    return preferredItem?.isHard ? preferredItem.category : null;
  });
  const newCategories = chooseHardCategories(
    week,
    categories.filter((category) => !category).length,
    [
      ...categories,
      ...week.items.flatMap(({ category, status }) => (status === 'missed' ? [] : category)),
      ...week.days.flatMap(({ rides }) => rides.map(({ workoutCategory }) => workoutCategory)),
    ],
  );
  return categories.map((category) => category ?? newCategories.shift()!);
}

/** Returns the cost of a level for this rider; Infinity for a level that is too hard. */
export function createLevelScorer(week: Week, day: WeekDay, category: WorkoutCategory) {
  const { level, latest } = calculateProgression(week, category);
  const targetLevel = level + PHASE_RULES[day.phase].levelOffset;
  const step = latest ? getLevelStep(latest.outcome) : 0;
  const latestLevel = latest?.workout.level ?? 0;
  // The easiest workouts of the category always qualify.
  const minLevel = Math.min(...listCandidates(category, 30).map((candidate) => candidate.level));
  const idealLevel = Math.max(minLevel, targetLevel);
  return (candidateLevel: number): number => {
    if (candidateLevel > idealLevel + MAX_LEVEL_EXCESS) return Infinity;
    if (step < 0 && candidateLevel >= latestLevel && candidateLevel > minLevel) return Infinity;
    const isStepMissing = step > 0 && idealLevel > latestLevel && candidateLevel <= latestLevel;
    return (
      Number(isStepMissing) * COSTS.noStepUp +
      Math.max(0, candidateLevel - idealLevel) * COSTS.levelAboveProgression +
      Math.max(0, idealLevel - candidateLevel) * COSTS.levelBelowProgression
    );
  };
}

function createIntensityScorer(week: Week, day: WeekDay, category: WorkoutCategory) {
  if (!isEasyCategory(category)) {
    const scoreLevel = createLevelScorer(week, day, category);
    return ({ level }: Candidate) => scoreLevel(level);
  }
  // Longer and gentler is preferred at equal TSS, above all around events and in easy phases.
  const isSensitive = day.phase !== 'build' || findAdjacentHardIndex(week, day) !== undefined;
  const weight = COSTS.easyRideIntensityFactor * (isSensitive ? 3 : 1);
  return ({ intensityFactor }: Candidate) =>
    Math.max(0, intensityFactor - MIN_EASY_INTENSITY_FACTOR) * weight;
}

export type OptionLister = (rideSlot: RideSlot, category: WorkoutCategory) => WorkoutOption[];

/** The result caches its lists, which the layouts of one search share. */
export function createOptionLister({ week }: SearchSpace): OptionLister {
  const recentWorkoutIds = collectRecentWorkoutIds(week);
  const optionsByKey = new Map<string, WorkoutOption[]>();

  const listOptions: OptionLister = ({ slot: { day, preferredItem }, role }, category) => {
    const minutes = getRoleMinutes(day, role);
    const scoreCandidateIntensity = createIntensityScorer(week, day, category);
    const preferred = preferredItem ? findItemCandidate(preferredItem) : undefined;
    const canKeep = preferred?.category === category && preferred.durationSec <= minutes * 60;
    const options = canKeep ? [{ candidate: preferred, cost: 0 }] : [];
    for (const candidate of listCandidates(category, minutes)) {
      const extraMinutes = candidate.extraEnduranceSec / 60;
      const cost =
        scoreCandidateIntensity(candidate) +
        Number(canKeep) * COSTS.changedWorkout +
        Number(recentWorkoutIds.has(candidate.workoutId)) * COSTS.repeatedWorkout +
        Number(extraMinutes > 0) * COSTS.extension +
        extraMinutes * COSTS.extensionPerMinute;
      if (cost < Infinity) options.push({ candidate, cost });
    }
    return options;
  };

  return (rideSlot, category) => {
    const key = `${rideSlot.slot.day.index}:${category}`;
    const options = optionsByKey.get(key) ?? listOptions(rideSlot, category);
    optionsByKey.set(key, options);
    return options;
  };
}
