import { getWeekdayIndex, shiftDate, type LocalDate } from '@/domain/calendar';
import type { Availability, AvailabilityOverride } from '@/domain/plan/availability';
import type { PlanItem } from '@/domain/plan/planItem';
import type { PlanRide } from '@/domain/plan/rideMatching';
import { extendWithEndurance } from '@/domain/workout/extendWorkout';
import { findBundledWorkout } from '@/domain/workout/library';
import type { Workout } from '@/domain/workout/workout';
import { estimateWorkoutLoad } from '@/domain/workout/workoutLoad';

// This module restates the rules and shares no code with the planner, so that it can judge it.

const HARD_CATEGORIES: unknown[] = ['threshold', 'vo2max', 'intervals'];

interface CheckedWeek {
  weekStartDate: LocalDate;
  targetTss: number;
  items: readonly PlanItem[];
  availability: readonly Availability[];
  overrides?: readonly AvailabilityOverride[];
  rides?: readonly PlanRide[];
  earlierItems?: readonly PlanItem[];
  today?: LocalDate;
}

function describeDate({ availability, overrides = [] }: CheckedWeek, date: LocalDate) {
  const causes = overrides.flatMap((entry) =>
    entry.kind === 'time_off' && entry.date <= date && date <= entry.endDate ? entry.cause : [],
  );
  const dated = overrides.find((entry) => entry.kind !== 'time_off' && entry.date === date);
  const usual = availability[getWeekdayIndex(date)]!;
  if (causes.includes('illness')) return { minutes: 0 };
  if (dated?.kind === 'event') return { minutes: 0, event: dated };
  if (dated?.kind === 'duration') return { minutes: dated.minutes };
  if (causes.length > 0 || usual.mode === 'off') return { minutes: 0 };
  return usual.mode === 'event' ? { minutes: 0, event: usual } : { minutes: usual.minutes };
}

function isHardDate(week: CheckedWeek, date: LocalDate): boolean {
  const items = [...(week.earlierItems ?? []), ...week.items].filter((item) => item.date === date);
  const { event } = describeDate(week, date);
  const isEventInForce =
    date >= (week.today ?? '') ||
    date < week.weekStartDate ||
    items.some(({ locked, isHard }) => locked && isHard);
  const plannedTss = items.reduce((sum, item) => sum + item.targetTss, 0);
  return (
    (isEventInForce && event !== undefined && (event.eventKind === 'race' || !event.isEasy)) ||
    items.some(
      (item) =>
        HARD_CATEGORIES.includes(item.category) &&
        date >= week.weekStartDate &&
        item.status !== 'missed',
    ) ||
    (week.rides ?? []).some(
      (ride) =>
        ride.localDate === date &&
        ((HARD_CATEGORIES.includes(ride.workoutCategory) && ride.durationSec >= 900) ||
          ride.highIntensitySec >= 900 ||
          (ride.tss ?? 0) >= Math.max(150, plannedTss * 1.16)),
    )
  );
}

const workoutsByKey = new Map<string, Workout>();

/** `estimateWorkoutLoad` caches its result for each workout object. */
function getExtendedWorkout({ workoutId, extraEnduranceSec }: PlanItem): Workout {
  const key = `${workoutId}+${extraEnduranceSec}`;
  const workout =
    workoutsByKey.get(key) ??
    extendWithEndurance(findBundledWorkout(workoutId!)!, extraEnduranceSec);
  workoutsByKey.set(key, workout);
  return workout;
}

function listWorkoutViolations(week: CheckedWeek, item: PlanItem): string[] {
  const { date, category } = item;
  const [previousDate, nextDate] = [shiftDate(date, -1), shiftDate(date, 1)];
  const pendingSec = week.items
    .filter((other) => other.date === date && other.status !== 'done')
    .reduce((sum, other) => sum + other.durationSec, 0);
  const isAfterRace =
    previousDate < week.weekStartDate
      ? describeDate(week, previousDate).event?.eventKind === 'race'
      : week.items.some((other) => other.date === previousDate && other.kind === 'race');
  const isBeforeRace = describeDate(week, nextDate).event?.eventKind === 'race';
  const isEasy = (category === 'recovery' || category === 'z2') && item.durationSec <= 3600;
  const workout = getExtendedWorkout(item);
  return Object.entries({
    'exceeds the available minutes': pendingSec > describeDate(week, date).minutes * 60,
    'is not recovery after a race': isAfterRace && category !== 'recovery',
    'is not easy before a race': isBeforeRace && !isEasy,
    'is hard next to a hard day':
      HARD_CATEGORIES.includes(category) &&
      (isHardDate(week, previousDate) || isHardDate(week, nextDate)),
    'differs from its workout':
      workout.category !== category ||
      workout.durationSec !== item.durationSec ||
      Math.abs(estimateWorkoutLoad(workout).tss - item.targetTss) > 1,
  }).flatMap(([rule, isBroken]) => (isBroken ? `${date} ${item.name} ${rule}` : []));
}

function listDateViolations(week: CheckedWeek, date: LocalDate): string[] {
  const { event } = describeDate(week, date);
  const required = week.items.filter((item) => item.date === date && !item.isOptional);
  const pending = required.filter(({ status }) => status === 'planned' || status === 'moved');
  const isPast = date < (week.today ?? '');
  return Object.entries({
    'has no locked item for its event': !isPast && event && !required.some(({ locked }) => locked),
    'has an event that is not scheduled': !event && pending.some(({ locked }) => locked),
    'has two required items': pending.length > 1,
    'is past and still planned': isPast && pending.length > 0,
  }).flatMap(([rule, isBroken]) => (isBroken ? `${date} ${rule}` : []));
}

/** Returns one message for each broken rule. */
export function listViolations(week: CheckedWeek): string[] {
  const { items, targetTss, weekStartDate, today = weekStartDate } = week;
  const workouts = items.filter(
    (item) => !item.locked && item.status !== 'done' && item.date >= today,
  );
  const scheduledTss = items
    .filter(({ isOptional, status }) => !isOptional && status !== 'missed')
    .reduce((sum, item) => sum + item.targetTss, 0);
  const dates = Array.from({ length: 7 }, (_, index) => shiftDate(weekStartDate, index));
  return [
    ...workouts.flatMap((item) => listWorkoutViolations(week, item)),
    ...dates.flatMap((date) => listDateViolations(week, date)),
    ...Object.entries({
      'exceeds its target':
        scheduledTss > targetTss && workouts.some(({ isOptional }) => !isOptional),
      'has a third hard day that the planner chose':
        workouts.some(({ isHard, isPinned }) => isHard && !isPinned) &&
        dates.filter((date) => isHardDate(week, date)).length > 2,
      'repeats an id': new Set(items.map(({ id }) => id)).size < items.length,
      'has an item without a reason': items.some(
        ({ reason }) => !/^[A-Z].*\.$/.test(reason) || reason.includes('undefined'),
      ),
      'has a missed optional ride': items.some(
        ({ isOptional, status }) => isOptional && status === 'missed',
      ),
    }).flatMap(([rule, isBroken]) => (isBroken ? `The week of ${weekStartDate} ${rule}` : [])),
  ];
}
