import type { LocalDate } from '../../calendar';
import type { TimeOffCause } from '../availability';
import type { Phase } from '../week/phase';
import type { MakeUp, Week } from '../week/week';
import { describeWeek, type WeeklyPlan } from '../weeklyPlan';

/** What a day was planned from. A difference from the present is the cause of a rebuild. */
export interface DaySnapshot {
  minutes: number;
  eventName: string | null;
  eventTss: number;
  isEventHard: boolean;
  timeOffCause: TimeOffCause | null;
  phase: Phase;
  isRaceAdjacent: boolean;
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
    surplusTss,
  }));
}

export function createStoredWeek(week: Week, previous?: StoredWeek): StoredWeek {
  const plan = describeWeek(week);
  return {
    ...plan,
    // The schedule describes the present, so a past day keeps the reason that it had.
    restReasons: plan.restReasons.map((reason, index) => {
      const { date, rides, timeOffCause } = week.days[index]!;
      const isSettled = date < week.today && rides.length === 0 && !timeOffCause;
      const hadRide = (previous?.snapshots[index]!.surplusTss ?? 0) > 0;
      return reason !== null && isSettled && !hadRide
        ? (previous?.restReasons[index] ?? reason)
        : reason;
    }),
    ctl: week.ctl,
    firstPlannedDate: week.firstPlannedDate,
    reducedWeekAnswer: previous?.reducedWeekAnswer ?? null,
    snapshots: createSnapshots(week),
    makeUps: week.makeUps,
    changes: previous?.changes ?? [],
  };
}
