import dayjs from 'dayjs';
import { z } from 'zod';
import { localDateSchema } from '@/domain/calendar';
import { createRangeSchema } from '@/domain/profile';
import { effortRatingSchema, MAX_RIDE_DURATION_SEC, rideHeaderSchema } from '@/domain/ride/ride';
import { convertToColumns, type RideRecording } from '@/domain/ride/sampleColumns';

export const DEFAULT_RIDE_NAME = 'Outdoor ride';
/** A ride under five minutes has no TSS. */
export const MINUTE_RANGE = [5, MAX_RIDE_DURATION_SEC / 60] as const;
const ASSUMED_START_HOUR = 10;

export const manualRideSchema = z.object({
  name: rideHeaderSchema.shape.workoutName,
  date: localDateSchema,
  minutes: createRangeSchema(...MINUTE_RANGE, 'minutes'),
  effortRating: effortRatingSchema,
});

/** The start time is not asked for: it is mid-morning, or earlier if the ride would end after `nowMs`. */
export function createManualRide(
  { name, date, minutes, effortRating }: z.infer<typeof manualRideSchema>,
  { id, ftpW, nowMs }: { id: string; ftpW: number; nowMs: number },
): RideRecording {
  const durationSec = Math.round(minutes * 60);
  const midnight = dayjs(date);
  const latestStartMs = Math.max(midnight.valueOf(), nowMs - durationSec * 1000);
  const startMs = Math.min(midnight.hour(ASSUMED_START_HOUR).valueOf(), latestStartMs);
  return {
    header: {
      id,
      source: 'imported',
      workoutId: null,
      workoutName: name || DEFAULT_RIDE_NAME,
      workoutCategory: null,
      plannedDurationSec: null,
      startedAt: new Date(startMs).toISOString(),
      localDate: date,
      durationSec,
      distanceM: 0,
      ftpW,
      difficultyPct: 100,
      effortRating,
      pauses: [],
      laps: [],
    },
    samples: convertToColumns([]),
  };
}
