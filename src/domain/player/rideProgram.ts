import { MAX_RIDE_DURATION_SEC } from '../ride/ride';
import type { Segment, Workout, WorkoutCategory } from '../workout/workout';

export const RIDE_MODES = ['workout', 'free_ride', 'ramp_test'] as const;
export type RideMode = (typeof RIDE_MODES)[number];

/** What the player plays: a workout, or one of the two ways to ride without one. */
export interface RideProgram {
  mode: RideMode;
  /** Becomes the ride's `workoutId`. */
  id: string;
  name: string;
  description: string;
  category: WorkoutCategory | null;
  /** Null when the rider decides when the ride ends. */
  durationSec: number | null;
  segments: Segment[];
}

export function createWorkoutProgram(workout: Workout): RideProgram {
  const { id, name, description, category, durationSec, segments } = workout;
  return { mode: 'workout', id, name, description, category, durationSec, segments };
}

export const FREE_RIDE_PROGRAM: RideProgram = {
  mode: 'free_ride',
  id: 'free-ride',
  name: 'Free ride',
  description: 'Ride for as long as you like, with your gears or at a power that you set.',
  category: null,
  durationSec: null,
  segments: [
    {
      index: 0,
      durationSec: MAX_RIDE_DURATION_SEC,
      startPct: 65,
      endPct: 65,
      cadenceTarget: null,
      label: 'Free ride',
      role: 'endurance',
      isFreeRide: true,
    },
  ],
};
