import { countDaysBetween } from '../../calendar';
import { findBundledWorkout } from '../../workout/library';
import type { BundledWorkout, WorkoutCategory } from '../../workout/workout';
import { MIN_DAY_MINUTES } from '../availability';
import {
  findItemCandidate,
  getCandidateIndex,
  isHardCategory,
  isSameMainSet,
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
import { NOVICE_MAX_CTL, type SearchSpace } from './searchSpace';

const MAX_LEVEL_EXCESS = 0.4;
const MIN_EASY_INTENSITY_FACTOR = 0.6;
const REFERENCE_MONDAY = '2001-01-01';

/** A candidate and the part of its cost that does not depend on the week's other workouts. */
export interface WorkoutOption {
  candidate: Candidate;
  cost: number;
}

/** The options for one ride. Most are far from its ideal TSS, so each is scored on first use. */
export interface OptionTable {
  /** No option has a higher TSS. */
  maxTss: number;
  listOptions: (tss: number) => readonly WorkoutOption[];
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
  if (week.ctl < NOVICE_MAX_CTL) return ['threshold'];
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
  const minLevel = Math.min(
    ...listCandidates(category, MIN_DAY_MINUTES).map((candidate) => candidate.level),
  );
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

/** Returns the multiplier for the cost of a zone 2 ride's intensity on `day`. */
function getIntensityCostFactor(week: Week, day: WeekDay): number {
  if (day.isBeforeRace || PHASE_RULES[day.phase].maxIntensity === 'endurance') return 10;
  return day.phase !== 'build' || findAdjacentHardIndex(week, day) !== undefined ? 3 : 1;
}

function createCategoryScorer(
  week: Week,
  day: WeekDay,
  category: WorkoutCategory,
  recentWorkouts: readonly BundledWorkout[],
): (candidate: Candidate) => number {
  if (category === 'recovery') {
    return ({ durationSec }) => (durationSec / 60 - MIN_DAY_MINUTES) * COSTS.recoveryPerMinute;
  }
  if (category === 'z2') {
    const weight = COSTS.easyRideIntensityFactor * getIntensityCostFactor(week, day);
    return ({ intensityFactor }) =>
      Math.max(0, intensityFactor - MIN_EASY_INTENSITY_FACTOR) * weight;
  }
  const scoreLevel = createLevelScorer(week, day, category);
  const mainSets = recentWorkouts
    .filter((workout) => workout.category === category)
    .map(({ familyId, level }) => ({ familyId, level }));
  return (candidate) =>
    scoreLevel(candidate.level) +
    Number(mainSets.some((mainSet) => isSameMainSet(candidate, mainSet))) * COSTS.repeatedMainSet;
}

/** Returns the cost of replacing the slot's preferred workout with `candidate`. */
function scoreChange(
  { isReducing }: SearchSpace,
  { slot: { preferredItem }, isLong }: RideSlot,
  candidate: Candidate,
): number {
  if (preferredItem?.category !== candidate.category) return 0;
  const isIncrease =
    candidate.targetTss > preferredItem.targetTss ||
    candidate.durationSec > preferredItem.durationSec;
  return (
    (isLong ? COSTS.changedLongRide : COSTS.changedWorkout) +
    Number(isReducing && isIncrease) * COSTS.increaseWhileReducing
  );
}

interface RecentWorkouts {
  ids: ReadonlySet<string | null>;
  workouts: readonly BundledWorkout[];
}

function createOptionTable(
  space: SearchSpace,
  rideSlot: RideSlot,
  category: WorkoutCategory,
  recent: RecentWorkouts,
): OptionTable {
  const { day, preferredItem } = rideSlot.slot;
  const minutes = getRoleMinutes(day, rideSlot.role);
  const { candidatesByTss } = getCandidateIndex(category, minutes);
  const scoreForCategory = createCategoryScorer(space.week, day, category, recent.workouts);
  const preferred = preferredItem ? findItemCandidate(preferredItem) : undefined;
  const canKeep = preferred?.category === category && preferred.durationSec <= minutes * 60;

  function scoreOptions(tss: number): WorkoutOption[] {
    const options =
      canKeep && preferred.targetTss === tss ? [{ candidate: preferred, cost: 0 }] : [];
    for (const candidate of candidatesByTss[tss] ?? []) {
      const extraMinutes = candidate.extraEnduranceSec / 60;
      const cost =
        scoreForCategory(candidate) +
        scoreChange(space, rideSlot, candidate) +
        (recent.ids.has(candidate.workoutId) ? COSTS.repeatedWorkout : 0) +
        (extraMinutes > 0 ? COSTS.extension + extraMinutes * COSTS.extensionPerMinute : 0);
      if (cost < Infinity) options.push({ candidate, cost });
    }
    return options;
  }

  const maxTss = Math.max(candidatesByTss.length - 1, canKeep ? preferred.targetTss : 0);
  const optionsByTss = new Array<WorkoutOption[] | undefined>(maxTss + 1);
  return {
    maxTss: Math.min(maxTss, space.budgetTss),
    listOptions: (tss) => (optionsByTss[tss] ??= scoreOptions(tss)),
  };
}

export type GetOptionTable = (rideSlot: RideSlot, category: WorkoutCategory) => OptionTable;

/** Similar days, and the layouts of one search, share their tables. */
export function createOptionTableCache(space: SearchSpace): GetOptionTable {
  const ids = collectRecentWorkoutIds(space.week);
  const workouts = [...ids].flatMap((id) => findBundledWorkout(id ?? '') ?? []);
  const tablesByKey = new Map<string, OptionTable>();

  return (rideSlot, category) => {
    const { day, preferredItem } = rideSlot.slot;
    const dayKey = `${getRoleMinutes(day, rideSlot.role)} ${day.phase} ${getIntensityCostFactor(space.week, day)}`;
    const changeKey = preferredItem ? `${preferredItem.id} ${rideSlot.isLong}` : '';
    const key = `${category} ${dayKey} ${changeKey}`;
    const table =
      tablesByKey.get(key) ?? createOptionTable(space, rideSlot, category, { ids, workouts });
    tablesByKey.set(key, table);
    return table;
  };
}
