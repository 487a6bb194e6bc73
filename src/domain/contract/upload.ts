import { z } from 'zod';
import { uploadStateSchema } from '../ride/ride';
import type { Endpoint } from './endpoint';

export const rideParamsSchema = z.object({ rideId: z.uuid() });

const uploadFailureSchema = z.object({
  /** After `reconnect_required`, a retry fails until the rider has signed in again. */
  reason: z.enum(['reconnect_required', 'rejected', 'unavailable']),
  /** Written for the rider. */
  message: z.string(),
});
export type UploadFailure = z.infer<typeof uploadFailureSchema>;

export const uploadStatusSchema = z.object({
  /** The server keeps trying while the state is `pending` or `uploading`. */
  uploadState: uploadStateSchema,
  /** Decimal digits; the value can exceed `Number.MAX_SAFE_INTEGER`. */
  externalActivityId: z.string().nullable(),
  /** Set when the state is `failed`. */
  failure: uploadFailureSchema.nullable(),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

export const UNFINISHED_UPLOAD_STATES = ['pending', 'uploading'] as const;

export function isUploadUnfinished({ uploadState }: Pick<UploadStatus, 'uploadState'>): boolean {
  return UNFINISHED_UPLOAD_STATES.some((state) => state === uploadState);
}

export const uploadEndpoints = {
  /** Queues the Strava upload of a synced ride, or retries a failed one. Idempotent otherwise. */
  requestUpload: {
    method: 'POST',
    path: '/rides/:rideId/upload',
    access: 'rider',
    params: rideParamsSchema,
    response: uploadStatusSchema,
  },
  getUploadStatus: {
    method: 'GET',
    path: '/rides/:rideId/upload',
    access: 'rider',
    params: rideParamsSchema,
    response: uploadStatusSchema,
  },
} as const satisfies Record<string, Endpoint>;
