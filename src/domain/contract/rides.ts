import { z } from 'zod';
import { effortRatingSchema, rideSummarySchema } from '../ride/ride';
import { rideRecordingSchema, sampleColumnsSchema } from '../ride/sampleColumns';
import type { Endpoint } from './endpoint';
import { rideParamsSchema, uploadStatusSchema } from './upload';

export const MAX_RIDE_BODY_BYTES = 16 * 1024 * 1024;
const MAX_PAGE_SIZE = 500;

const accountRideSchema = rideSummarySchema.extend(
  uploadStatusSchema.pick({ uploadState: true, externalActivityId: true }).shape,
);
export type AccountRide = z.infer<typeof accountRideSchema>;

const accountRideListItemSchema = accountRideSchema.pick({
  id: true,
  source: true,
  workoutId: true,
  workoutName: true,
  workoutCategory: true,
  startedAt: true,
  localDate: true,
  durationSec: true,
  distanceM: true,
  tss: true,
  isTssEstimated: true,
  timeInZoneSec: true,
  bestPowersW: true,
  uploadState: true,
  externalActivityId: true,
});
export type AccountRideListItem = z.infer<typeof accountRideListItemSchema>;

export const rideEndpoints = {
  /** Idempotent by `header.id`. A manual entry has empty sample columns. */
  saveRide: {
    method: 'POST',
    path: '/rides',
    access: 'rider',
    body: rideRecordingSchema,
    maxBodyBytes: MAX_RIDE_BODY_BYTES,
    response: z.object({
      /** `duplicate`: an imported file covers the same time as `ride`, and was not stored. */
      outcome: z.enum(['created', 'already_saved', 'duplicate']),
      ride: accountRideListItemSchema,
      /** Set if an imported file replaced a manual entry of the same date and similar duration. */
      replacedManualEntryId: z.uuid().optional(),
    }),
  },
  /** Newest first. */
  listRides: {
    method: 'GET',
    path: '/rides',
    access: 'rider',
    query: z.object({
      /** The `nextCursor` of the previous page. */
      cursor: z.string().max(100).optional(),
      limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(100),
    }),
    response: z.object({
      rides: z.array(accountRideListItemSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  getRide: {
    method: 'GET',
    path: '/rides/:rideId',
    access: 'rider',
    params: rideParamsSchema,
    response: z.object({ ride: accountRideSchema, samples: sampleColumnsSchema }),
  },
  /** The maximum of each entry of `bestPowersW` over the rides that started before `before`. */
  getBestPowers: {
    method: 'GET',
    path: '/best-powers',
    access: 'rider',
    query: z.object({ before: z.iso.datetime().regex(/^[^0]/, 'The year must be from 1000') }),
    response: rideSummarySchema.pick({ bestPowersW: true }),
  },
  rateRide: {
    method: 'PATCH',
    path: '/rides/:rideId',
    access: 'rider',
    params: rideParamsSchema,
    body: z.object({ effortRating: effortRatingSchema.nullable() }),
    response: accountRideListItemSchema,
  },
  /** Succeeds also if the account has no such ride. Strava's copy stays. */
  deleteRide: {
    method: 'DELETE',
    path: '/rides/:rideId',
    access: 'rider',
    params: rideParamsSchema,
    response: z.null(),
  },
} as const satisfies Record<string, Endpoint>;
