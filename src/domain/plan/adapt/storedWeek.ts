import type { LocalDate } from '../../calendar';
import type { TimeOffCause } from '../availability';
import type { PlanItem } from '../planItem';
import type { Phase } from '../week/phase';
import type { MakeUp, Week } from '../week/week';
import { describeWeek, type WeeklyPlan } from '../weeklyPlan';

const MAX_CHANGE_COUNT = 10;

/** What a day was planned from. A difference from the present is the cause of a rebuild. */
export interface DaySnapshot {
  minutes: number;
  eventName: string | null;
  eventTss: number;
  isEventHard: boolean;
  timeOffCause: TimeOffCause | null;
  phase: Phase;
  isRaceAdjacent: boolean;
  rideCount: number;
  hasHardEffort: boolean;
  surplusTss: number;
}

/** A week's plan with the state that the next refresh needs. It is plain JSON. */
export interface StoredWeek extends WeeklyPlan {
  ctl: number;
  firstPlannedDate: LocalDate;
  reducedWeekAnswer: 'accepted' | 'declined' | null;
  snapshots: DaySnapshot[];
  makeUps: MakeUp[];
  /** Newest first. */
  changes: { date: LocalDate; text: string }[];
}

export function createSnapshots({ days }: Week): DaySnapshot[] {
  return days.map(({ minutes, event, timeOffCause, phase, surplusTss, ...day }) => ({
    minutes,
    eventName: event?.name ?? null,
    eventTss: event?.tss ?? 0,
    isEventHard: event?.isHard ?? false,
    timeOffCause,
    phase,
    isRaceAdjacent: day.isAfterRace || day.isBeforeRace,
    rideCount: day.rides.length,
    hasHardEffort: day.hasHardEffort,
    surplusTss,
  }));
}

/** Returns the workouts that have become missed since `stored` was refreshed. */
export function listNewlyMissedWorkouts(stored: StoredWeek, { items }: Week): PlanItem[] {
  return items.filter(
    ({ id, status, locked }) =>
      status === 'missed' &&
      !locked &&
      stored.items.some((item) => item.id === id && item.status !== 'missed'),
  );
}

export function prependChange({ changes }: StoredWeek, date: LocalDate, text: string | null) {
  return text === null ? changes : [{ date, text }, ...changes].slice(0, MAX_CHANGE_COUNT);
}

export function createStoredWeek(week: Week, previous?: StoredWeek): StoredWeek {
  const plan = describeWeek(week);
  return {
    ...plan,
    // The schedule describes the present, so a past day keeps the reason that it had.
    restReasons: plan.restReasons.map((reason, index) => {
      const { date, rides, timeOffCause } = week.days[index]!;
      const isUnchanged =
        date < week.today &&
        !timeOffCause &&
        rides.length === previous?.snapshots[index]!.rideCount;
      return reason !== null && isUnchanged ? (previous.restReasons[index] ?? reason) : reason;
    }),
    ctl: week.ctl,
    firstPlannedDate: week.firstPlannedDate,
    reducedWeekAnswer: previous?.reducedWeekAnswer ?? null,
    snapshots: createSnapshots(week),
    makeUps: week.makeUps,
    changes: previous?.changes ?? [],
  };
}
