import { getWeekdayIndex, type LocalDate } from '../calendar';
import {
  DEFAULT_EVENT_MINUTES,
  EVENT_KIND_LABELS,
  type Availability,
  type AvailabilityOverride,
  type EventKind,
  type TimeOffCause,
} from './availability';

const EVENT_INTENSITY_FACTORS: Record<EventKind, number> = { race: 0.85, group_ride: 0.75 };

export interface Schedule {
  availability: readonly Availability[];
  overrides: readonly AvailabilityOverride[];
}

export interface ScheduledEvent {
  kind: EventKind;
  name: string;
  minutes: number;
  tss: number;
  isHard: boolean;
  isPriority: boolean;
}

/** The usual week and its overrides, resolved for one date. */
export interface ScheduleDay {
  date: LocalDate;
  /** The time for a workout: 0 on an off day, an event day and during time off. */
  minutes: number;
  /** The workout or event time that time off cancels. */
  cancelledMinutes: number;
  event: ScheduledEvent | null;
  timeOffCause: TimeOffCause | null;
  /** A dated event or duration applies. */
  isDated: boolean;
}

type EventSource = Pick<Availability, 'minutes' | 'label' | 'eventKind' | 'isEasy'> & {
  isPriority?: boolean;
};

function createEvent({ label, eventKind, isEasy, isPriority, ...source }: EventSource) {
  const kind = eventKind ?? (/\brace\b/i.test(label ?? '') ? 'race' : 'group_ride');
  const minutes = source.minutes || DEFAULT_EVENT_MINUTES;
  return {
    kind,
    name: label || EVENT_KIND_LABELS[kind],
    minutes,
    tss: Math.round((minutes / 60) * EVENT_INTENSITY_FACTORS[kind] ** 2 * 100),
    isHard: kind === 'race' || !isEasy,
    isPriority: kind === 'race' && isPriority === true,
  };
}

export function resolveScheduleDay(
  { availability, overrides }: Schedule,
  date: LocalDate,
): ScheduleDay {
  const timeOffCauses = overrides.flatMap((override) =>
    override.kind === 'time_off' && override.date <= date && date <= override.endDate
      ? override.cause
      : [],
  );
  const isIll = timeOffCauses.includes('illness');
  const dated = isIll
    ? undefined
    : overrides.find((override) => override.kind !== 'time_off' && override.date === date);
  const offDay: ScheduleDay = {
    date,
    minutes: 0,
    cancelledMinutes: 0,
    event: null,
    timeOffCause: null,
    isDated: dated !== undefined,
  };
  if (dated?.kind === 'event') return { ...offDay, event: createEvent(dated) };
  if (dated?.kind === 'duration') return { ...offDay, minutes: dated.minutes };

  const weekdayIndex = getWeekdayIndex(date);
  const usual = availability.find(
    ({ weekday, mode }) => weekday === weekdayIndex && mode !== 'off',
  );
  const timeOffCause = isIll ? 'illness' : timeOffCauses[0];
  if (timeOffCause) return { ...offDay, timeOffCause, cancelledMinutes: usual?.minutes ?? 0 };
  if (usual?.mode === 'event') return { ...offDay, event: createEvent(usual) };
  return { ...offDay, minutes: usual?.minutes ?? 0 };
}
