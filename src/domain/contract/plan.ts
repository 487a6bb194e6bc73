import { z } from 'zod';
import { localDateSchema } from '../calendar';
import { loadDaySchema } from '../load/loadDay';
import { availabilityOverrideSchema, weeklyAvailabilitySchema } from '../plan/availability';
import { planItemSchema, prescriptionSchema, SWAP_DIRECTIONS } from '../plan/planItem';
import { createRangeSchema } from '../profile';
import type { Endpoint } from './endpoint';

const availabilityResponseSchema = z.object({
  /** Monday first. */
  days: weeklyAvailabilitySchema,
  /** Those from today on and the time off that affects this week, in date order. */
  overrides: z.array(availabilityOverrideSchema),
  /** The rider has not saved a usual week yet. */
  isDefault: z.boolean(),
  today: localDateSchema,
});
export type AvailabilityResponse = z.infer<typeof availabilityResponseSchema>;

/** A ride that counts towards training load. */
const countedRideSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  durationSec: z.int(),
  tss: z.number(),
  isTssEstimated: z.boolean(),
});
export type CountedRide = z.infer<typeof countedRideSchema>;

const planWeekItemSchema = planItemSchema.extend({
  /** Offer Move and Swap. */
  canEdit: z.boolean(),
  /** Offer "I rode this". */
  canMarkRidden: z.boolean(),
  /** A ride of something else completed this required workout: show the ride instead. */
  isReplaced: z.boolean(),
});
export type PlanWeekItem = z.infer<typeof planWeekItemSchema>;

const planDaySchema = z.object({
  date: localDateSchema,
  /** At most one event or planned workout, then at most one optional ride. */
  items: z.array(planWeekItemSchema),
  /** Why nothing is planned; null when `items` is not empty. */
  restReason: z.string().nullable(),
  /** Every ride of the day. One that no item's `rideId` names was unplanned. */
  rides: z.array(countedRideSchema),
});
export type PlanDay = z.infer<typeof planDaySchema>;

const planNoticeSchema = z.object({
  severity: z.enum(['info', 'warning']),
  text: z.string(),
  /** The screen that a button beside the text opens. */
  action: z.enum(['edit_availability', 'ramp_test']).nullable(),
});
export type PlanNotice = z.infer<typeof planNoticeSchema>;

const planWeekSchema = z.object({
  weekStartDate: localDateSchema,
  /** In the rider's time zone. */
  today: localDateSchema,
  /** `next` is a read-only preview that assumes the rest of this week is ridden as planned. */
  period: z.enum(['past', 'current', 'next']),
  /** Null when there is no such week to show. */
  previousWeekStartDate: localDateSchema.nullable(),
  nextWeekStartDate: localDateSchema.nullable(),
  /** The totals are integers. `scheduledTss` excludes missed and optional items. */
  targetTss: z.number(),
  scheduledTss: z.number(),
  /** Every ride of the week, planned or not. */
  doneTss: z.number(),
  /** The part of `scheduledTss` that is still to be ridden. */
  remainingTss: z.number(),
  /** One sentence on how the target was set. */
  targetReason: z.string(),
  /** Monday first. */
  days: z.array(planDaySchema).length(7),
  /** Warnings, the reason for a shortfall and FTP test advice, most important first. */
  notices: z.array(planNoticeSchema),
  /** Explanations of this week's changes, newest first; `date` is the day of the change. */
  changes: z.array(z.object({ date: localDateSchema, text: z.string() })),
  /** `offered` takes Accept or Decline; `accepted` can be undone by declining. */
  reducedWeek: z.object({ state: z.enum(['offered', 'accepted']), text: z.string() }).nullable(),
  /** Ask the weekly-hours question. */
  needsWeeklyHours: z.boolean(),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

const moveOptionSchema = z.object({
  date: localDateSchema,
  isAllowed: z.boolean(),
  /** What the move would do, or why it is refused. */
  reason: z.string(),
});
export type MoveOption = z.infer<typeof moveOptionSchema>;

const swapOptionSchema = z.object({
  direction: z.enum(SWAP_DIRECTIONS),
  /** Null when the swap is refused. */
  workout: prescriptionSchema.nullable(),
  /** What the swap would do, or why it is refused. */
  reason: z.string(),
});
export type SwapOption = z.infer<typeof swapOptionSchema>;

const planItemOptionsSchema = z.object({
  /** Every other day from today to Sunday. */
  moves: z.array(moveOptionSchema),
  /** One for each direction. */
  swaps: z.array(swapOptionSchema),
});
export type PlanItemOptions = z.infer<typeof planItemOptionsSchema>;

const trainNowSchema = z.object({
  date: localDateSchema,
  /** At the end of yesterday, unrounded. */
  form: z.number(),
  workout: prescriptionSchema,
  reason: z.string(),
  warning: z.string().nullable(),
  /** A recovery workout, offered with a warning unless `workout` already is one. */
  alternative: prescriptionSchema.nullable(),
  /** Today's event or workout, while it is still to be ridden. */
  plannedItem: planItemSchema.nullable(),
  /** `workout` is the workout of `plannedItem`: show it once. */
  isPlanned: z.boolean(),
  /** Which of `plannedItem` and `workout` gets the main button; null when today needs no more riding. */
  primary: z.enum(['planned', 'train_now']).nullable(),
});
export type TrainNow = z.infer<typeof trainNowSchema>;

export const LOAD_RANGE_DAY_COUNTS = { '6w': 42, '3m': 91, '1y': 365 } as const;
export type LoadRange = keyof typeof LOAD_RANGE_DAY_COUNTS;

/** CTL, ATL and TSB are rounded down to two decimals. */
const loadResponseSchema = z.object({
  today: localDateSchema,
  /** The figures to show as "now": the end of yesterday, or of today once it has a ride. */
  current: loadDaySchema,
  score: z.int(),
  /** The entry of `BENCHMARK_BANDS` that contains `score`. */
  band: z.object({ label: z.string(), minScore: z.int(), maxScore: z.int() }),
  /** The figures still depend on the weekly-hours answer: label them estimated. */
  isEstimated: z.boolean(),
  /** Every day of the range, oldest first, ending with `current`. */
  days: z.array(loadDaySchema.extend({ rides: z.array(countedRideSchema) })),
  /** The days after `current` to the end of next week, if the plan is ridden. */
  projection: z.array(loadDaySchema),
});
export type LoadResponse = z.infer<typeof loadResponseSchema>;

/** The one-tap answers to "How much have you ridden in a typical week lately?" */
export const WEEKLY_HOURS_CHOICES = [
  { label: 'Hardly at all', weeklyHours: 0 },
  { label: '2–4 h', weeklyHours: 3 },
  { label: '4–6 h', weeklyHours: 5 },
  { label: '6–8 h', weeklyHours: 7 },
  { label: '8–12 h', weeklyHours: 10 },
  { label: 'Over 12 h', weeklyHours: 13 },
] as const;

const itemParamsSchema = z.object({ itemId: z.uuid() });

/** Every change returns the current week, and also affects Train Now and the load projection. */
export const planEndpoints = {
  getAvailability: {
    method: 'GET',
    path: '/availability',
    access: 'subscriber',
    response: availabilityResponseSchema,
  },
  saveAvailability: {
    method: 'PUT',
    path: '/availability',
    access: 'subscriber',
    body: z.object({ days: weeklyAvailabilitySchema }),
    response: planWeekSchema,
  },
  /** Creates the override, or replaces the one with the same `id`. */
  saveAvailabilityOverride: {
    method: 'POST',
    path: '/availability/overrides',
    access: 'subscriber',
    body: availabilityOverrideSchema,
    response: planWeekSchema,
  },
  deleteAvailabilityOverride: {
    method: 'DELETE',
    path: '/availability/overrides/:overrideId',
    access: 'subscriber',
    params: z.object({ overrideId: z.uuid() }),
    response: planWeekSchema,
  },
  getPlan: {
    method: 'GET',
    path: '/plan',
    access: 'subscriber',
    /** Defaults to the current week. Any date selects the week that contains it. */
    query: z.object({ weekStartDate: localDateSchema.optional() }),
    response: planWeekSchema,
  },
  getPlanItemOptions: {
    method: 'GET',
    path: '/plan/items/:itemId/options',
    access: 'subscriber',
    params: itemParamsSchema,
    response: planItemOptionsSchema,
  },
  movePlanItem: {
    method: 'POST',
    path: '/plan/items/:itemId/move',
    access: 'subscriber',
    params: itemParamsSchema,
    body: z.object({ date: localDateSchema }),
    response: planWeekSchema,
  },
  swapPlanItem: {
    method: 'POST',
    path: '/plan/items/:itemId/swap',
    access: 'subscriber',
    params: itemParamsSchema,
    body: z.object({ direction: z.enum(SWAP_DIRECTIONS) }),
    response: planWeekSchema,
  },
  /** "I rode this": adds a ride with the event's duration and estimated TSS to the account. */
  markEventRidden: {
    method: 'POST',
    path: '/plan/items/:itemId/ride',
    access: 'subscriber',
    params: itemParamsSchema,
    response: planWeekSchema,
  },
  answerReducedWeek: {
    method: 'PUT',
    path: '/plan/reduced-week',
    access: 'subscriber',
    body: z.object({ isAccepted: z.boolean() }),
    response: planWeekSchema,
  },
  saveWeeklyHours: {
    method: 'PUT',
    path: '/plan/weekly-hours',
    access: 'subscriber',
    body: z.object({ weeklyHours: createRangeSchema(0, 25, 'hours') }),
    response: planWeekSchema,
  },
  getTrainNow: {
    method: 'GET',
    path: '/train-now',
    access: 'subscriber',
    response: trainNowSchema,
  },
  getLoad: {
    method: 'GET',
    path: '/load',
    access: 'subscriber',
    query: z.object({ range: z.enum(['6w', '3m', '1y']).default('6w') }),
    response: loadResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
