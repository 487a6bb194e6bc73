import { z } from 'zod';
import { countDaysBetween, localDateSchema, type LocalDate } from '../calendar';
import { createRangeSchema } from '../profile';
import { createTextSchema } from '../text';

export const MIN_DAY_MINUTES = 30;
export const MAX_DAY_MINUTES = 300;
export const MAX_DATED_EVENT_MINUTES = 720;
export const DEFAULT_EVENT_MINUTES = 120;
export const MAX_EVENT_LABEL_LENGTH = 60;
const MAX_TIME_OFF_DAY_COUNT = 180;

const eventKindSchema = z.enum(['group_ride', 'race']);
export type EventKind = z.infer<typeof eventKindSchema>;

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  group_ride: 'Group ride',
  race: 'Race',
};

const DAY_MINUTES_MESSAGE = `Enter a number from ${MIN_DAY_MINUTES} to ${MAX_DAY_MINUTES} minutes.`;
const dayMinutesSchema = z
  .int(DAY_MINUTES_MESSAGE)
  .min(0, DAY_MINUTES_MESSAGE)
  .max(MAX_DAY_MINUTES, DAY_MINUTES_MESSAGE);
const eventLabelSchema = createTextSchema(MAX_EVENT_LABEL_LENGTH).nullish();

/** One weekday of the rider's usual week. `minutes` is ignored when `mode` is `off`. */
export const availabilitySchema = z
  .object({
    /** 0 is Monday. */
    weekday: z.int().min(0).max(6),
    mode: z.enum(['off', 'available', 'event']),
    minutes: dayMinutesSchema,
    label: eventLabelSchema,
    eventKind: eventKindSchema.nullish(),
    /** An easy group ride is not a hard day. Ignored for a race. */
    isEasy: z.boolean().optional(),
  })
  .refine(({ mode, minutes }) => mode === 'off' || minutes >= MIN_DAY_MINUTES, {
    path: ['minutes'],
    error: DAY_MINUTES_MESSAGE,
  });
export type Availability = z.infer<typeof availabilitySchema>;

export const weeklyAvailabilitySchema = z
  .array(availabilitySchema)
  .length(7)
  .refine(
    (days) => new Set(days.map(({ weekday }) => weekday)).size === days.length,
    'days must contain each weekday from 0 to 6 once',
  );

export const DEFAULT_AVAILABILITY: Availability[] = [0, 60, 60, 60, 0, 120, 90].map(
  (minutes, weekday) => ({ weekday, mode: minutes > 0 ? 'available' : 'off', minutes }),
);

const datedEventSchema = z.object({
  kind: z.literal('event'),
  id: z.uuid(),
  date: localDateSchema,
  eventKind: eventKindSchema,
  label: eventLabelSchema,
  minutes: createRangeSchema(MIN_DAY_MINUTES, MAX_DATED_EVENT_MINUTES, 'minutes')
    .int('Enter a whole number.')
    .default(DEFAULT_EVENT_MINUTES),
  isEasy: z.boolean().default(false),
  /** A priority race gets a two-week taper. Ignored for a group ride. */
  isPriority: z.boolean().default(false),
});

const timeOffSchema = z
  .object({
    kind: z.literal('time_off'),
    id: z.uuid(),
    /** The first day off. */
    date: localDateSchema,
    /** The last day off. */
    endDate: localDateSchema,
    cause: z.enum(['illness', 'travel', 'other']),
  })
  .refine(({ date, endDate }) => date <= endDate, {
    path: ['endDate'],
    error: 'The last day cannot be before the first.',
  })
  .refine(({ date, endDate }) => countDaysBetween(date, endDate) < MAX_TIME_OFF_DAY_COUNT, {
    path: ['endDate'],
    error: `Time off can last at most ${MAX_TIME_OFF_DAY_COUNT} days.`,
  });
export type TimeOffCause = z.infer<typeof timeOffSchema>['cause'];

const dateDurationSchema = z.object({
  kind: z.literal('duration'),
  id: z.uuid(),
  date: localDateSchema,
  /** 0 makes the date an off day. */
  minutes: dayMinutesSchema.refine(
    (minutes) => minutes === 0 || minutes >= MIN_DAY_MINUTES,
    DAY_MINUTES_MESSAGE,
  ),
});

/**
 * Replaces the usual week on its dates. A date has at most one event or duration, which takes
 * precedence over time off for any cause but illness.
 */
export const availabilityOverrideSchema = z.discriminatedUnion('kind', [
  datedEventSchema,
  timeOffSchema,
  dateDurationSchema,
]);
export type AvailabilityOverride = z.infer<typeof availabilityOverrideSchema>;

export function getOverrideEndDate(override: AvailabilityOverride): LocalDate {
  return override.kind === 'time_off' ? override.endDate : override.date;
}
