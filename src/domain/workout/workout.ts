import { z } from 'zod';
import { createTextSchema } from '../text';

/** In order of intensity. */
export const WORKOUT_CATEGORIES = [
  'recovery',
  'z2',
  'sweet_spot',
  'threshold',
  'vo2max',
  'intervals',
] as const;
export const workoutCategorySchema = z.enum(WORKOUT_CATEGORIES);
export type WorkoutCategory = z.infer<typeof workoutCategorySchema>;

export const CATEGORY_LABELS: Record<WorkoutCategory, string> = {
  recovery: 'Recovery',
  z2: 'Zone 2',
  sweet_spot: 'Sweet spot',
  threshold: 'Threshold',
  vo2max: 'VO2max',
  intervals: 'Intervals',
};

export const MAX_SEGMENT_COUNT = 2000;
export const MAX_WORKOUT_DURATION_SEC = 12 * 3600;
export const MAX_SEGMENT_PCT = 1000;
export const MAX_NAME_LENGTH = 120;

/** 90 means 90 % of FTP. */
const percentSchema = z.number().min(0).max(MAX_SEGMENT_PCT);

export const segmentSchema = z.object({
  index: z.int().min(0),
  durationSec: z.int().min(1).max(MAX_WORKOUT_DURATION_SEC),
  startPct: percentSchema,
  endPct: percentSchema,
  cadenceTarget: z.int().min(20).max(220).nullable(),
  label: createTextSchema(MAX_NAME_LENGTH),
  /** `work` is the main set; `endurance` is zone 2 that only adds volume to a harder workout. */
  role: z.enum(['warm_up', 'work', 'recovery', 'endurance', 'cool_down']),
  /** The step plays without ERG; `startPct` and `endPct` then only estimate its load. */
  isFreeRide: z.boolean(),
});
export type Segment = z.infer<typeof segmentSchema>;

export const workoutSchema = z.object({
  /** A permanent slug for a bundled workout, a UUID for an imported one. */
  id: z.string().regex(/^[\w-]{1,100}$/),
  name: createTextSchema(MAX_NAME_LENGTH),
  description: createTextSchema(2000),
  category: workoutCategorySchema,
  durationSec: z.int().min(1).max(MAX_WORKOUT_DURATION_SEC),
  segments: z.array(segmentSchema).min(1).max(MAX_SEGMENT_COUNT),
  bundled: z.boolean(),
});
export type Workout = z.infer<typeof workoutSchema>;

export interface BundledWorkout extends Workout {
  /** Workouts of one family share a structure and form a progression. */
  familyId: string;
  /** Difficulty of the main set from 1.0 to 10.0, comparable within a category. */
  level: number;
}
