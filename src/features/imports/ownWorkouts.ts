import { create } from 'zustand';
import { FileError } from '@/domain/formats/fileError';
import type { Workout } from '@/domain/workout/workout';
import { reportStorageFault } from '@/storage/persistedStore';
import {
  readStoredWorkouts,
  removeStoredWorkout,
  serializeWorkout,
  writeStoredWorkout,
} from './ownWorkoutStorage';

/** AsyncStorage holds about 5 MB on web and Android, and the app's other stores need their part. */
const MAX_STORED_LENGTH = 2_000_000;

/** The workouts that the rider imported on this device, in order of name. */
export const useOwnWorkouts = create(() => ({ workouts: [] as Workout[], isLoading: true }));

function addToState(newWorkouts: Workout[]) {
  useOwnWorkouts.setState(({ workouts }) => ({
    workouts: [...workouts, ...newWorkouts].sort((first, second) =>
      first.name.localeCompare(second.name),
    ),
    isLoading: false,
  }));
}

async function loadOwnWorkouts(): Promise<void> {
  const result = await readStoredWorkouts().catch(() => null);
  addToState(result?.workouts ?? []);
  if (!result?.isComplete) reportStorageFault({ operation: 'read', label: 'imported workouts' });
}

const hydration = loadOwnWorkouts();

/** Saves all of `newWorkouts`, or rejects and saves none. */
export async function saveOwnWorkouts(newWorkouts: Workout[]): Promise<void> {
  await hydration;
  const storedLength = [...useOwnWorkouts.getState().workouts, ...newWorkouts].reduce(
    (sum, workout) => sum + serializeWorkout(workout).length,
    0,
  );
  if (storedLength > MAX_STORED_LENGTH) {
    throw new FileError(
      'Your imported workouts would be over the limit of 2 MB. Delete some, or import fewer.',
    );
  }
  try {
    for (const workout of newWorkouts) await writeStoredWorkout(workout);
  } catch (error) {
    await Promise.allSettled(newWorkouts.map(({ id }) => removeStoredWorkout(id)));
    throw error;
  }
  addToState(newWorkouts);
}

/** Rides hold their own copy of the workout's name and segments, so they are unaffected. */
export async function deleteOwnWorkout(workoutId: string): Promise<void> {
  await removeStoredWorkout(workoutId);
  useOwnWorkouts.setState(({ workouts }) => ({
    workouts: workouts.filter(({ id }) => id !== workoutId),
  }));
}
