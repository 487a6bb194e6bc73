import { sumBy } from '../aggregation';
import { isFatiguedDay } from '../week/fatigue';
import { allocateTss, findLongRideIndex, type RideSlot } from './allocation';
import { COSTS, scoreDeviation, scoreTotalTss } from './costs';
import {
  getItemRole,
  isIntenseRole,
  type Layout,
  type Role,
  type SearchSpace,
  type Slot,
} from './searchSpace';

/** Uneven rides matter less here than when workouts are chosen, because time limits cause them. */
const ALLOCATION_DEVIATION_WEIGHT = 0.05;
/** About two hours; further time belongs on easy days. */
const MAX_INTENSE_RIDE_TSS = 140;

function isHardIndex({ week }: SearchSpace, layout: Layout, index: number): boolean {
  if (index === -1) return week.isPreviousSundayHard;
  return index === 7 ? week.isNextMondayHard : layout[index] === 'hard';
}

function scoreIntenseDay(space: SearchSpace, layout: Layout, { day }: Slot): number {
  const { days } = space.week;
  const { index } = day;
  const countHardDaysAt = (distance: number) =>
    Number(isHardIndex(space, layout, index - distance)) +
    Number(isHardIndex(space, layout, index + distance));
  const isHard = layout[index] === 'hard';
  // The same availability gives next Monday the same role, so Monday and Sunday are adjacent.
  const isSundayHard = index === 0 && layout[6] === 'hard' && space.slots[6]!.isOpen;
  if (isHard && (countHardDaysAt(1) > 0 || isSundayHard)) return Infinity;

  const isBesideIntensity =
    countHardDaysAt(1) > 0 ||
    layout[index - 1] === 'sweet_spot' ||
    layout[index + 1] === 'sweet_spot';
  const isNearRace =
    days[index - 1]?.isAfterRace === true || days[index + 1]?.isBeforeRace === true;
  return (
    Number(isFatiguedDay(space.week, day)) * COSTS.intensityWhileFatigued +
    Number(isBesideIntensity) * COSTS.sweetSpotBesideHardDay +
    Number(isNearRace) * COSTS.hardDayTwoDaysFromRace +
    countHardDaysAt(2) * COSTS.hardDaysTwoDaysApart +
    Math.max(0, 60 - day.minutes) * COSTS.intensityPerMinuteUnderAnHour
  );
}

/** Scores the number and placement of hard and sweet spot days; the other roles do not affect it. */
export function scoreIntensity(space: SearchSpace, layout: Layout): number {
  const hardCount = layout.filter((role) => role === 'hard').length;
  const intenseCount = layout.filter(isIntenseRole).length;
  const intenseSlots = space.slots.filter(
    ({ day, isOpen }) => isOpen && isIntenseRole(layout[day.index]),
  );
  return (
    Number(hardCount === 0) * (COSTS.noHardDay - COSTS.missingHardDay) +
    Math.max(0, space.maxHardCount - hardCount) * COSTS.missingHardDay +
    Math.max(0, space.maxIntenseCount - intenseCount) * COSTS.missingSweetSpot +
    sumBy(intenseSlots, (slot) => scoreIntenseDay(space, layout, slot))
  );
}

function scoreLongRide(space: SearchSpace, layout: Layout): number {
  if (space.longRideIndexes.length === 0) return 0;
  const index = findLongRideIndex(space, layout);
  if (index === undefined) return COSTS.noLongRide;
  return (
    Number(layout[index] !== 'endurance') * COSTS.intensityInLongRide +
    Number(isIntenseRole(layout[index + 1])) * COSTS.hardDayAfterLongRide +
    Number(layout[index - 1] === 'hard') * COSTS.longRideAfterHardDay +
    space.longRideIndexes.indexOf(index)
  );
}

/** The first days of a layout, from Monday. */
export interface DaySequence {
  cost: number;
  /** Counts the open days, and a recovery ride as half. */
  rideCount: number;
  ridingRunLength: number;
  restRunLength: number;
}

export const EMPTY_DAY_SEQUENCE: DaySequence = {
  cost: 0,
  rideCount: 0,
  ridingRunLength: 0,
  restRunLength: 0,
};

/** A short spin next to a race is routine, so it is neither penalized nor counted as a ride. */
export function isCountedDay({ day, isOpen }: Slot): boolean {
  return isOpen && !day.isAfterRace && !day.isBeforeRace;
}

function isTrainingRole(role: Role): boolean {
  return role !== 'rest' && role !== 'recovery';
}

/** Scores `role` on an open day, whatever the other days have. */
function scoreOpenDay(space: SearchSpace, slot: Slot, role: Role): number {
  const { day, preferredItem } = slot;
  let cost = 0;
  if (preferredItem !== undefined && getItemRole(preferredItem) !== role) cost += COSTS.changedRole;
  const isIncrease = preferredItem
    ? preferredItem.category === 'recovery' && isTrainingRole(role)
    : role !== 'rest';
  if (space.isReducing && isIncrease) cost += COSTS.increaseWhileReducing;
  if (role === 'endurance' && isFatiguedDay(space.week, day)) cost += COSTS.rideWhileFatigued;
  if (role === 'rest' && day.isBeforeRace) cost += COSTS.restBeforeRace;
  if (role === 'recovery' && isCountedDay(slot)) cost += COSTS.recoveryRide;
  return cost;
}

/** The weeks repeat, so Monday follows Sunday's event, workout or optional ride. */
function scoreMondayRide({ week }: SearchSpace, role: Role): number {
  const { minutes, event } = week.days[6]!;
  if (minutes === 0 && !event) return 0;
  return isIntenseRole(role) ? COSTS.intensityAfterWeekend : COSTS.rideAfterWeekend;
}

/** Scores how rides and rest alternate, and how much a rebuild changes, one day at a time. */
export function appendDay(
  space: SearchSpace,
  sequence: DaySequence,
  slot: Slot,
  role: Role,
): DaySequence {
  const isMonday = slot.day.index === 0;
  const isTraining = isTrainingRole(role);
  const ridingRunLength = isTraining ? sequence.ridingRunLength + 1 : 0;
  const restRunLength = role === 'rest' ? sequence.restRunLength + 1 : 0;
  let { cost, rideCount } = sequence;
  if (ridingRunLength > 1) cost += COSTS.consecutiveRidingDays;
  if (ridingRunLength > 3) cost += COSTS.dayBeyondThreeRidingDays;
  if (restRunLength > 2) cost += COSTS.dayBeyondTwoRestDays;
  if (isMonday && isTraining) cost += scoreMondayRide(space, role);
  if (slot.isOpen) {
    cost += scoreOpenDay(space, slot, role);
    if ((ridingRunLength > 1 || isMonday) && isIntenseRole(role))
      cost += COSTS.intensityAfterRidingDay;
  }
  if (role !== 'rest' && isCountedDay(slot)) rideCount += isTraining ? 1 : 0.5;
  return { cost, rideCount, ridingRunLength, restRunLength };
}

/** Returns the lowest cost of `sequence` once up to `openDayCount` more rides are added to it. */
export function scoreDaySequence(
  { idealRideCount }: SearchSpace,
  { cost, rideCount }: DaySequence,
  openDayCount: number,
): number {
  const deviation = Math.max(
    0,
    rideCount - idealRideCount,
    idealRideCount - rideCount - openDayCount,
  );
  return cost + deviation * COSTS.rideCountDeviation;
}

/** Scores the long ride, and a week that lacks zone 2 or rest. */
export function scoreRoleMix(space: SearchSpace, layout: Layout): number {
  let cost = scoreLongRide(space, layout);
  if (
    space.needsEnduranceDay &&
    !layout.includes('endurance') &&
    layout.filter(isIntenseRole).length > 1
  ) {
    cost += COSTS.intensityWithoutEndurance;
  }
  if (!layout.includes('rest')) {
    cost += layout.includes('recovery') ? COSTS.noRestDay : COSTS.noRestOrRecoveryDay;
  }
  return cost;
}

function estimateTotalTss({ budgetTss }: SearchSpace, rideSlots: readonly RideSlot[]): number {
  return Math.min(
    budgetTss,
    sumBy(rideSlots, ({ maxTss }) => maxTss),
  );
}

/** Scores how much of the budget the rides can hold, before any workout is chosen. */
export function estimateTargetCost(space: SearchSpace, rideSlots: readonly RideSlot[]): number {
  const isTooLarge = sumBy(rideSlots, ({ minTss }) => minTss) > space.budgetTss;
  return isTooLarge ? Infinity : scoreTotalTss(space, estimateTotalTss(space, rideSlots));
}

/** Scores how far time limits force the rides away from their ideal proportions. */
export function scoreBalance(space: SearchSpace, rideSlots: readonly RideSlot[]): number {
  const totalTss = estimateTotalTss(space, rideSlots);
  const tssPerWeight = totalTss / sumBy(rideSlots, ({ weight }) => weight);
  return allocateTss(rideSlots, totalTss).reduce((cost, tss, index) => {
    const { role, weight } = rideSlots[index]!;
    const oversizeTss = isIntenseRole(role) ? tss - MAX_INTENSE_RIDE_TSS : 0;
    return (
      cost +
      scoreDeviation(tss, weight * tssPerWeight) * ALLOCATION_DEVIATION_WEIGHT +
      Math.max(0, oversizeTss) * COSTS.intensityPerOversizeTss
    );
  }, 0);
}
