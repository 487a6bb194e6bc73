import { z } from 'zod';
import { localDateSchema } from '../calendar';
import { MAX_WORKOUT_FILE_BYTES } from '../formats/fileLimits';
import { sumDurations } from '../workout/steps';
import { workoutSchema } from '../workout/workout';
import {
  authorizationProofSchema,
  authorizationRequestSchema,
  authorizationUrlSchema,
  providerIdSchema,
} from './auth';
import type { Endpoint } from './endpoint';

const exportProviderIdSchema = providerIdSchema.exclude(['strava']);
export type ExportProviderId = z.infer<typeof exportProviderIdSchema>;

export const EXPORT_PROVIDER_NAMES: Record<ExportProviderId, string> = {
  intervals_icu: 'intervals.icu',
  training_peaks: 'TrainingPeaks',
};

/** Each value is also the file extension. */
const fileFormatSchema = z.enum(['fit', 'zwo', 'mrc', 'erg']);
export type WorkoutFileFormat = z.infer<typeof fileFormatSchema>;

const exportedFileSchema = z.object({ fileName: z.string(), contentBase64: z.string() });
export type ExportedFile = z.infer<typeof exportedFileSchema>;

const weekExportSchema = z.object({ sentCount: z.int(), removedCount: z.int() });
export type WeekExport = z.infer<typeof weekExportSchema>;

const providerParamsSchema = z.object({ providerId: exportProviderIdSchema });

/** Requests carry the whole workout, because a rider's own workouts exist only on their device. */
const exportedWorkoutSchema = workoutSchema.refine(
  ({ durationSec, segments }) => durationSec === sumDurations(segments),
  'durationSec must equal the total duration of segments',
);

export const exportEndpoints = {
  /** Only the providers that the operator has configured. */
  listExportProviders: {
    method: 'GET',
    path: '/export-providers',
    access: 'rider',
    response: z.array(z.object({ providerId: exportProviderIdSchema, isConnected: z.boolean() })),
  },
  startExportConnection: {
    method: 'POST',
    path: '/export-providers/:providerId/start',
    access: 'subscriber',
    params: providerParamsSchema,
    body: authorizationRequestSchema,
    response: authorizationUrlSchema,
  },
  completeExportConnection: {
    method: 'POST',
    path: '/export-providers/:providerId/callback',
    access: 'subscriber',
    params: providerParamsSchema,
    body: authorizationProofSchema,
    response: z.null(),
  },
  /** Stays available after a subscription has lapsed. Exported entries stay in the calendar. */
  removeExportConnection: {
    method: 'DELETE',
    path: '/export-providers/:providerId',
    access: 'rider',
    params: providerParamsSchema,
    response: z.null(),
  },
  /** Updates the entry of an earlier export of the same plan item, or workout and date. */
  exportWorkout: {
    method: 'POST',
    path: '/export-providers/:providerId/workout',
    access: 'subscriber',
    params: providerParamsSchema,
    body: z.object({ workout: exportedWorkoutSchema, date: localDateSchema }),
    maxBodyBytes: MAX_WORKOUT_FILE_BYTES,
    response: z.null(),
  },
  /** Sends the workouts still to be ridden, and removes entries that have left the plan. */
  exportWeek: {
    method: 'POST',
    path: '/export-providers/:providerId/week',
    access: 'subscriber',
    params: providerParamsSchema,
    body: z.object({ weekStartDate: localDateSchema }),
    response: weekExportSchema,
  },
  exportWorkoutFile: {
    method: 'POST',
    path: '/export-files/workout',
    access: 'subscriber',
    body: z.object({ workout: exportedWorkoutSchema, format: fileFormatSchema }),
    maxBodyBytes: MAX_WORKOUT_FILE_BYTES,
    response: exportedFileSchema,
  },
  /** A ZIP archive with one file for each workout still to be ridden. */
  exportWeekFiles: {
    method: 'POST',
    path: '/export-files/week',
    access: 'subscriber',
    body: z.object({ weekStartDate: localDateSchema, format: fileFormatSchema }),
    response: exportedFileSchema,
  },
} as const satisfies Record<string, Endpoint>;
