import { z } from 'zod';
import { localDateSchema } from '../calendar';
import { ftpSchema } from '../profile';
import { segmentSchema, workoutCategorySchema, workoutSchema } from '../workout/workout';

export const MAX_RIDE_DURATION_SEC = 24 * 3600;
export const MAX_LAP_COUNT = 10_000;
export const MAX_PAUSE_COUNT = 10_000;

/** The largest plausible reading of each sensor value. Decoders and importers drop larger ones. */
export const MAX_READINGS = { powerW: 3000, hr: 250, cadence: 220, speedMs: 42 } as const;

const rideSecondSchema = z
  .int()
  .min(0)
  .max(MAX_RIDE_DURATION_SEC, 'A ride can last at most 24 hours.');

/** One second of a ride. A missing reading is null, never 0. All but `speedMs` are integers. */
export interface Sample {
  /** Timer seconds from the start: 0, 1, 2 and so on, with no gap for a pause. */
  t: number;
  powerW: number | null;
  hr: number | null;
  cadence: number | null;
  speedMs: number | null;
  targetPowerW: number | null;
}

/** The timer was stopped for `durationSec` before the sample at `t`. */
const pauseSchema = z.object({ t: rideSecondSchema, durationSec: z.int32().min(0) });
export type Pause = z.infer<typeof pauseSchema>;

/** One uninterrupted visit to a segment: the samples from `startT`, for `durationSec`. */
const lapSchema = z.object({
  segment: segmentSchema,
  startT: rideSecondSchema,
  durationSec: rideSecondSchema,
});
export type Lap = z.infer<typeof lapSchema>;

const isAfterPreviousPause = (pause: Pause, index: number, pauses: Pause[]) =>
  pause.t >= (pauses[index - 1]?.t ?? 0);

function isAfterPreviousLap(lap: Lap, index: number, laps: Lap[]): boolean {
  const previousLap = laps[index - 1];
  return !previousLap || lap.startT >= previousLap.startT + previousLap.durationSec;
}

export const effortRatingSchema = z.enum(['easy', 'moderate', 'hard', 'maximal']);
export type EffortRating = z.infer<typeof effortRatingSchema>;

/** What is known about a ride apart from its samples. Every other figure is derived. */
export const rideHeaderSchema = z.object({
  id: z.uuid(),
  source: z.enum(['app', 'imported']),
  workoutId: workoutSchema.shape.id.nullable(),
  /** The ride's title, also when it had no workout. */
  workoutName: workoutSchema.shape.name,
  workoutCategory: workoutCategorySchema.nullable(),
  plannedDurationSec: rideSecondSchema.nullable(),
  startedAt: z.iso.datetime(),
  localDate: localDateSchema,
  /** Timer time; equals the sample count, except for a manual entry, which has no samples. */
  durationSec: rideSecondSchema,
  distanceM: z
    .number()
    .min(0)
    .max(MAX_READINGS.speedMs * MAX_RIDE_DURATION_SEC),
  ftpW: ftpSchema,
  /** The difficulty at the end of the ride. */
  difficultyPct: z.int().min(50).max(150),
  effortRating: effortRatingSchema.nullable(),
  pauses: z
    .array(pauseSchema)
    .max(MAX_PAUSE_COUNT)
    .refine((pauses) => pauses.every(isAfterPreviousPause), 'pauses must be ordered by t'),
  laps: z
    .array(lapSchema)
    .max(MAX_LAP_COUNT)
    .refine((laps) => laps.every(isAfterPreviousLap), 'laps must be ordered and must not overlap'),
});
export type RideHeader = z.infer<typeof rideHeaderSchema>;

const nullableNumberSchema = z.number().nullable();

const lapResultSchema = lapSchema.extend({
  avgTargetPowerW: nullableNumberSchema,
  avgPowerW: nullableNumberSchema,
  avgHr: nullableNumberSchema,
  avgCadence: nullableNumberSchema,
});
export type LapResult = z.infer<typeof lapResultSchema>;

export const BEST_POWER_DURATIONS_SEC = [5, 60, 300, 1200] as const;

/** A header with the figures that `summarizeRide` derives, identically on device and server. */
export const rideSummarySchema = rideHeaderSchema.extend({
  laps: z.array(lapResultSchema),
  avgSpeedMs: z.number(),
  avgPowerW: nullableNumberSchema,
  npW: nullableNumberSchema,
  intensityFactor: nullableNumberSchema,
  /** Null for a ride under five minutes. */
  tss: nullableNumberSchema,
  isTssEstimated: z.boolean(),
  workKj: nullableNumberSchema,
  /** Seconds whose 30-second power is at least 95 % of FTP. */
  highIntensitySec: z.number(),
  avgHr: nullableNumberSchema,
  /** Excludes coasting. */
  avgCadence: nullableNumberSchema,
  timeInZoneSec: z.array(z.number()).length(7),
  /** One entry for each of `BEST_POWER_DURATIONS_SEC`. */
  bestPowersW: z.array(nullableNumberSchema).length(BEST_POWER_DURATIONS_SEC.length),
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

export const uploadStateSchema = z.enum(['none', 'pending', 'uploading', 'uploaded', 'failed']);
export type UploadState = z.infer<typeof uploadStateSchema>;

export const syncFieldsSchema = z.object({
  /** The account that the ride belongs to; it is never sent under another. */
  ownerUserId: z.string().nullable(),
  /** Whether the Crankwise server has the ride. */
  syncState: z.enum(['local', 'pending', 'synced', 'failed']),
  /** Whether Strava has the ride. */
  uploadState: uploadStateSchema,
  externalActivityId: z.string().nullable(),
});
export type SyncFields = z.infer<typeof syncFieldsSchema>;

/** A saved ride as this device stores it. */
export type Ride = RideSummary & SyncFields;
