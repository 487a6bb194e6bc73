import type { LocalDate } from '@/domain/calendar';
import {
  availabilityOverrideSchema,
  availabilitySchema,
  DEFAULT_EVENT_MINUTES,
  type Availability,
  type AvailabilityOverride,
  type EventKind,
  type TimeOffCause,
} from '@/domain/plan/availability';
import { parseTypedNumber } from '@/domain/text';
import type { FieldErrors } from '../fields/fieldErrors';

const DEFAULT_RIDE_MINUTES = 60;

// A draft holds every field of its form, so that a change of mode loses nothing that was typed.
export interface EventDraft {
  eventKind: EventKind;
  label: string;
  minutesText: string;
  isEasy: boolean;
}

export interface WeekdayDraft extends EventDraft, Pick<Availability, 'weekday' | 'mode'> {}

export interface OverrideDraft
  extends EventDraft, Pick<AvailabilityOverride, 'kind' | 'id' | 'date'> {
  isPriority: boolean;
  endDate: LocalDate;
  cause: TimeOffCause;
  isDayOff: boolean;
}

export interface DraftFieldProps<Draft> {
  draft: Draft;
  errors: FieldErrors;
  onChange: (changes: Partial<Draft>) => void;
}

export function createWeekdayDraft(day: Availability): WeekdayDraft {
  return {
    weekday: day.weekday,
    mode: day.mode,
    eventKind: day.eventKind ?? 'group_ride',
    label: day.label ?? '',
    minutesText: String(day.minutes || DEFAULT_RIDE_MINUTES),
    isEasy: day.isEasy ?? false,
  };
}

export function parseWeekdayDraft({
  weekday,
  mode,
  minutesText,
  label,
  eventKind,
  isEasy,
}: WeekdayDraft) {
  return availabilitySchema.safeParse({
    weekday,
    mode,
    minutes: mode === 'off' ? 0 : parseTypedNumber(minutesText),
    ...(mode === 'event' && { eventKind, label: label.trim() || null, isEasy }),
  });
}

/** `override` is a stored override, or only the kind, id and date of a new one. */
export function createOverrideDraft(
  override: Pick<OverrideDraft, 'kind' | 'id' | 'date'> & {
    label?: string | null;
    minutes?: number;
  },
): OverrideDraft {
  const { label, minutes, ...fields } = override;
  return {
    eventKind: 'race',
    isEasy: false,
    isPriority: false,
    endDate: fields.date,
    cause: 'travel',
    ...fields,
    label: label ?? '',
    isDayOff: minutes === 0,
    minutesText: String(
      minutes || (fields.kind === 'event' ? DEFAULT_EVENT_MINUTES : DEFAULT_RIDE_MINUTES),
    ),
  };
}

export function parseOverrideDraft(draft: OverrideDraft) {
  return availabilityOverrideSchema.safeParse({
    ...draft,
    label: draft.label.trim() || null,
    minutes: draft.isDayOff ? 0 : parseTypedNumber(draft.minutesText),
  });
}
