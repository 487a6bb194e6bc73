import { shiftDate, type LocalDate } from '../../calendar';
import { findMinBy } from '../aggregation';
import { isPending, type PlanItem } from '../planItem';
import { calculateSurplusTss, isHardRide, matchRides, type PlanRide } from '../rideMatching';
import { resolveScheduleDay, type ScheduleDay } from '../schedule';
import { listPriorityRaceOffsets, resolvePhase, type Phase } from './phase';
import { calculateTargetTss, type WeekInput } from './weekInput';
import { synchronizeEvents } from './weekItems';

export interface WeekDay extends ScheduleDay {
  /** 0 is Monday. */
  index: number;
  phase: Phase;
  rides: PlanRide[];
  /** The TSS ridden beyond the day's items. */
  surplusTss: number;
  /** A ride or an event makes this a hard day, whatever workout is planned. */
  hasHardEffort: boolean;
  isAfterRace: boolean;
  isBeforeRace: boolean;
  isTwoDaysBeforePriorityRace: boolean;
}

/** Records that a missed hard workout took the place of `displacedItem`, under that item's id. */
export interface MakeUp {
  missedItemId: string;
  displacedItem: PlanItem;
  addedTss: number;
}

/** A week's input, resolved day by day, with its items matched to the rides. */
export interface Week extends WeekInput {
  targetTss: number;
  days: WeekDay[];
  isPreviousSundayHard: boolean;
  isNextMondayHard: boolean;
  items: PlanItem[];
  makeUps: MakeUp[];
}

/** An event counts even when no ride matches it, because the ride may not be imported yet. */
function hasHardEffort(items: readonly PlanItem[], rides: readonly PlanRide[]): boolean {
  return (
    items.some(({ locked, isHard }) => locked && isHard) ||
    rides.some((ride) =>
      isHardRide(
        ride,
        items.filter(({ rideId }) => rideId === ride.id),
      ),
    )
  );
}

function inspectPreviousSunday(input: WeekInput) {
  const date = shiftDate(input.weekStartDate, -1);
  const { event } = resolveScheduleDay(input, date);
  const rides = input.rides.filter(({ localDate }) => localDate === date);
  const sundayItems = input.earlierItems.filter((item) => item.date === date);
  const items = matchRides(sundayItems, rides, input.today);
  return {
    isHard: event?.isHard === true || hasHardEffort(items, rides),
    isRace: event?.kind === 'race' || items.some(({ kind }) => kind === 'race'),
  };
}

export function createWeek(
  input: WeekInput,
  existing: { items: readonly PlanItem[]; makeUps: MakeUp[] } = { items: [], makeUps: [] },
): Week {
  const { weekStartDate, today } = input;
  const resolveDay = (index: number) => resolveScheduleDay(input, shiftDate(weekStartDate, index));
  const scheduleDays = Array.from({ length: 7 }, (_, index) => resolveDay(index));
  const weekRides = input.rides.filter(({ localDate }) => localDate >= weekStartDate);
  const items = matchRides(
    synchronizeEvents(input, scheduleDays, matchRides(existing.items, weekRides, today)),
    weekRides,
    today,
  );
  const previousSunday = inspectPreviousSunday(input);
  const nextMondayEvent = resolveDay(7).event;
  // Index 0 is the previous Sunday and index 8 is the next Monday.
  const raceFlags = [
    previousSunday.isRace,
    ...scheduleDays.map((day) =>
      items.some(({ date, kind }) => date === day.date && kind === 'race'),
    ),
    nextMondayEvent?.kind === 'race',
  ];

  const days = scheduleDays.map((day, index): WeekDay => {
    const rides = weekRides.filter(({ localDate }) => localDate === day.date);
    const dayItems = items.filter(({ date }) => date === day.date);
    return {
      index,
      phase: resolvePhase(input, day.date),
      rides,
      surplusTss: calculateSurplusTss(dayItems, rides),
      hasHardEffort: hasHardEffort(dayItems, rides),
      isAfterRace: raceFlags[index]!,
      isBeforeRace: raceFlags[index + 2]!,
      isTwoDaysBeforePriorityRace: listPriorityRaceOffsets(input, day.date).includes(2),
      // V8 is several times slower at adding new properties after a leading spread.
      ...day,
    };
  });

  return {
    ...input,
    targetTss: calculateTargetTss(input.ctl, input.isReduced),
    days,
    isPreviousSundayHard: previousSunday.isHard,
    isNextMondayHard: nextMondayEvent?.isHard === true,
    items,
    makeUps: existing.makeUps,
  };
}

/** Returns the event of `date`, or else its required workout. */
export function findMainItem(
  { items }: { items: readonly PlanItem[] },
  date: LocalDate,
): PlanItem | undefined {
  const dayItems = items.filter((item) => item.date === date && !item.isOptional);
  return dayItems.find(({ locked }) => locked) ?? dayItems[0];
}

export function getItemDay(week: Week, item: PlanItem): WeekDay {
  return week.days.find(({ date }) => date === item.date)!;
}

/** Whether the item is a required workout that is still to be ridden. */
export function isPendingWorkout(item: PlanItem): boolean {
  return isPending(item) && !item.locked && !item.isOptional;
}

/** `dayIndex` −1 is the previous Sunday and 7 is the next Monday. */
export function isHardDay(week: Week, dayIndex: number): boolean {
  if (dayIndex === -1) return week.isPreviousSundayHard;
  if (dayIndex === 7) return week.isNextMondayHard;
  const day = week.days[dayIndex]!;
  return (
    day.hasHardEffort ||
    week.items.some((item) => item.date === day.date && item.isHard && isPending(item))
  );
}

export function countHardDays(week: Week): number {
  return week.days.filter(({ index }) => isHardDay(week, index)).length;
}

/** Returns the latest item that the rider moved away from `date`, if that left the day empty. */
export function findVacatingItem(week: Week, date: LocalDate): PlanItem | undefined {
  if (findMainItem(week, date)) return undefined;
  return findMinBy(week.items, (item) =>
    item.movedFromDate === date ? -Date.parse(item.date) : Infinity,
  );
}

export function removeItems(week: Week, removedItems: readonly (PlanItem | undefined)[]): Week {
  return { ...week, items: week.items.filter((item) => !removedItems.includes(item)) };
}

/** Adds `item`, or replaces the item with the same id. */
export function upsertItem(week: Week, item: PlanItem): Week {
  return { ...week, items: [...week.items.filter(({ id }) => id !== item.id), item] };
}
