import type { WorkoutCategory } from '../../workout/workout';
import { findMinBy, sumTargetTss } from '../aggregation';
import { isHardCategory } from '../catalog';
import type { PlanItem } from '../planItem';
import { calculateBudget } from '../week/budget';
import {
  findAdjacentHardIndex,
  findViolation,
  getMaxMinutes,
  MAX_HARD_DAY_COUNT,
} from '../week/dayRules';
import { findMainItem, isHardDay, type Week, type WeekDay } from '../week/week';
import { calculateTargetTss } from '../week/weekInput';

export type Role = 'rest' | 'recovery' | 'endurance' | 'sweet_spot' | 'hard';

/** One role for each day, Monday first. */
export type Layout = readonly Role[];

/**
 * `replace` ignores the previous workouts, `adjust` prefers them, and `reduce` also keeps within
 * their total TSS.
 */
export type RebuildMode = 'replace' | 'adjust' | 'reduce';

export interface Slot {
  day: WeekDay;
  /** The search chooses this day's workout. A closed day has exactly one role. */
  isOpen: boolean;
  /** On an open day the first is zone 2, or recovery where zone 2 is not allowed. */
  roles: Role[];
  /** The workout, or null for the rest day, that a rebuild should keep if it can. */
  preferredItem: PlanItem | null | undefined;
}

export interface SearchSpace {
  /** Holds only the items that stay. */
  week: Week;
  slots: Slot[];
  budgetTss: number;
  /** The rebuild has to remove load or intensity, so no day should get a larger ride than it has. */
  isReducing: boolean;
  /** These two limits include the closed days. */
  maxHardCount: number;
  maxIntenseCount: number;
  /** A week with two intense days should also have a zone 2 day. */
  needsEnduranceDay: boolean;
  /** How many of the open days should have a ride; not an integer. */
  idealRideCount: number;
  /** The open days that can hold the long ride, best first. */
  longRideIndexes: number[];
}

export const MIN_LONG_DAY_MINUTES = 75;
/** Below this CTL the target has room for only one intense day beside a long ride. */
export const NOVICE_MAX_CTL = 17;
/** A first plan from Thursday or later covers about half a week, so it adds one hard day. */
const LAST_FULL_INTENSITY_START_INDEX = 2;
/** Saturday, Sunday, then the latest weekday. */
const LONG_RIDE_DAY_ORDER = [5, 6, 4, 3, 2, 1, 0];

const ROLE_CATEGORIES: [Role, WorkoutCategory][] = [
  ['endurance', 'z2'],
  ['recovery', 'recovery'],
  ['sweet_spot', 'sweet_spot'],
  ['hard', 'threshold'],
];

export function isIntenseRole(role: Role | undefined): boolean {
  return role === 'hard' || role === 'sweet_spot';
}

export function getItemRole(item: PlanItem | null): Role {
  if (!item) return 'rest';
  if (isHardCategory(item.category)) return 'hard';
  return item.category === 'recovery' || item.category === 'sweet_spot'
    ? item.category
    : 'endurance';
}

function getClosedRole(week: Week, day: WeekDay): Role {
  if (isHardDay(week, day.index)) return 'hard';
  const item = findMainItem(week, day.date);
  if (item && item.status !== 'missed') return getItemRole(item);
  return day.rides.length > 0 ? 'endurance' : 'rest';
}

function listOpenRoles(week: Week, day: WeekDay): Role[] {
  const ridingRoles = ROLE_CATEGORIES.filter(
    ([, category]) => findViolation(week, day, { category, durationSec: 0 }) === null,
  ).map(([role]) => role);
  return [...ridingRoles, 'rest'];
}

function listLongRideIndexes(week: Week, slots: readonly Slot[]): number[] {
  const plannedDays = week.days.filter(({ date }) => date >= week.firstPlannedDate);
  const maxMinutes = Math.max(MIN_LONG_DAY_MINUTES, ...plannedDays.map(getMaxMinutes));
  const longestSlots = LONG_RIDE_DAY_ORDER.map((index) => slots[index]!).filter(
    ({ day }) => getMaxMinutes(day) === maxMinutes,
  );
  const longestWorkout = findMinBy(
    [...week.items, ...slots.flatMap(({ preferredItem }) => preferredItem ?? [])],
    ({ category, durationSec }) => (category === 'z2' ? -durationSec : Infinity),
  );
  const isTaken = longestSlots.some(
    ({ day, isOpen }) => !isOpen && day.date === longestWorkout?.date,
  );
  if (isTaken) return [];
  const isBesideHardDay = ({ day }: Slot) => Number(findAdjacentHardIndex(week, day) !== undefined);
  return longestSlots
    .filter(({ isOpen }) => isOpen)
    .sort((a, b) => isBesideHardDay(a) - isBesideHardDay(b))
    .map(({ day }) => day.index);
}

/**
 * Two short days leave no time for a long ride, so both may be intense unless they are adjacent.
 * Monday is adjacent to Sunday.
 */
function needsEnduranceDay({ days }: Week): boolean {
  const ridingDays = days.filter((day) => day.event || day.minutes + day.cancelledMinutes > 0);
  return (
    ridingDays.length > MAX_HARD_DAY_COUNT ||
    ridingDays.some(({ index }) => ridingDays.includes(days[(index + 1) % 7]!)) ||
    ridingDays.some(({ minutes }) => minutes >= MIN_LONG_DAY_MINUTES)
  );
}

/** The limits do not depend on the budget, so intensity is never added to reach the target. */
function calculateIntensityLimits(week: Week, slots: readonly Slot[]) {
  if (week.ctl < NOVICE_MAX_CTL) {
    // A novice alternates between threshold and sweet spot weeks.
    const latestRide = week.rides.findLast(
      ({ workoutCategory }) => workoutCategory === 'threshold' || workoutCategory === 'sweet_spot',
    );
    return {
      maxHardCount: latestRide?.workoutCategory === 'threshold' ? 0 : 1,
      maxIntenseCount: 1,
    };
  }
  const isLateStart = week.firstPlannedDate > week.days[LAST_FULL_INTENSITY_START_INDEX]!.date;
  const hasEarlierHardDay = week.days.some(
    ({ date, hasHardEffort }) => hasHardEffort && date < week.firstPlannedDate,
  );
  if (isLateStart && !hasEarlierHardDay) return { maxHardCount: 1, maxIntenseCount: 1 };
  if (slots.filter(({ roles }) => roles[0] !== 'rest').length <= MAX_HARD_DAY_COUNT) {
    return { maxHardCount: 1, maxIntenseCount: needsEnduranceDay(week) ? 1 : 2 };
  }
  return { maxHardCount: MAX_HARD_DAY_COUNT, maxIntenseCount: MAX_HARD_DAY_COUNT };
}

/** `previousItems` are the workouts that the search replaces. */
export function createSearchSpace(
  week: Week,
  openDays: readonly WeekDay[],
  previousItems: readonly PlanItem[],
  mode: RebuildMode,
): SearchSpace {
  const slots = week.days.map((day): Slot => {
    const isOpen = openDays.includes(day);
    return {
      day,
      isOpen,
      roles: isOpen ? listOpenRoles(week, day) : [getClosedRole(week, day)],
      preferredItem:
        isOpen && mode !== 'replace'
          ? (previousItems.find(({ date }) => date === day.date) ?? null)
          : undefined,
    };
  });

  const { freeTss, workoutScale } = calculateBudget(week);
  const previousTss = sumTargetTss(previousItems);
  const budgetTss = Math.max(0, mode === 'reduce' ? Math.min(freeTss, previousTss) : freeTss);
  // Three rides a week at the lowest target, rising to six from a CTL of about 65. An easy phase
  // keeps that frequency and shortens the rides.
  const fullTargetTss = calculateTargetTss(week.ctl);
  const weeklyRideCount = Math.min(6, 2.1 + fullTargetTss / 125);

  return {
    week,
    slots,
    budgetTss,
    isReducing: mode === 'reduce' || (mode === 'adjust' && previousTss > budgetTss),
    ...calculateIntensityLimits(week, slots),
    needsEnduranceDay: needsEnduranceDay(week),
    idealRideCount: budgetTss && (budgetTss / (fullTargetTss * workoutScale)) * weeklyRideCount,
    longRideIndexes: listLongRideIndexes(week, slots),
  };
}
