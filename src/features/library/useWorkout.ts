import { findBundledWorkout } from '@/domain/workout/library';
import type { Workout } from '@/domain/workout/workout';
import { useOwnWorkouts } from '@/features/imports/ownWorkouts';

/** Finds a bundled or an imported workout. It is unknown if undefined once `isLoading` is false. */
export function useWorkout(workoutId: string): {
  workout: Workout | undefined;
  isLoading: boolean;
} {
  const { workouts: ownWorkouts, isLoading } = useOwnWorkouts();
  const workout = findBundledWorkout(workoutId) ?? ownWorkouts.find(({ id }) => id === workoutId);
  return { workout, isLoading: isLoading && !workout };
}
