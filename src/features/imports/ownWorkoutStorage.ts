// Each workout has a key of its own, so a corrupt value or a failed write affects no other.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { workoutSchema, type Workout } from '@/domain/workout/workout';

const KEY_PREFIX = 'crankwise.workout.';
const CORRUPT_KEY_SUFFIX = '.corrupt';

/** A segment is stored as an array of these values, which is a third of the size of an object. */
const SEGMENT_COLUMNS = [
  'durationSec',
  'startPct',
  'endPct',
  'cadenceTarget',
  'label',
  'role',
  'isFreeRide',
] as const;

const storedWorkoutSchema = z.looseObject({ segments: z.array(z.array(z.unknown())) });

export const getWorkoutKey = (workoutId: string) => KEY_PREFIX + workoutId;

export function serializeWorkout(workout: Workout): string {
  const segments = workout.segments.map((segment) => SEGMENT_COLUMNS.map((name) => segment[name]));
  return JSON.stringify({ ...workout, segments });
}

function deserializeWorkout(text: string): Workout | undefined {
  try {
    const storedWorkout = storedWorkoutSchema.parse(JSON.parse(text));
    const segments = storedWorkout.segments.map((values, index) => ({
      ...Object.fromEntries(SEGMENT_COLUMNS.map((name, column) => [name, values[column]])),
      index,
    }));
    return workoutSchema.parse({ ...storedWorkout, segments });
  } catch {
    return undefined;
  }
}

/** Moves an invalid value to `<key>.corrupt`, so that it is kept but reported only once. */
async function readWorkout(key: string): Promise<Workout> {
  const text = (await AsyncStorage.getItem(key)) ?? '';
  const workout = deserializeWorkout(text);
  if (workout) return workout;
  await AsyncStorage.setItem(key + CORRUPT_KEY_SUFFIX, text);
  await AsyncStorage.removeItem(key);
  throw new Error(`The value of ${key} is not a valid workout`);
}

export async function readStoredWorkouts(): Promise<{ workouts: Workout[]; isComplete: boolean }> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && !key.endsWith(CORRUPT_KEY_SUFFIX),
  );
  const results = await Promise.allSettled(keys.map(readWorkout));
  const workouts = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return { workouts, isComplete: workouts.length === keys.length };
}

export function writeStoredWorkout(workout: Workout): Promise<void> {
  return AsyncStorage.setItem(getWorkoutKey(workout.id), serializeWorkout(workout));
}

export function removeStoredWorkout(workoutId: string): Promise<void> {
  return AsyncStorage.removeItem(getWorkoutKey(workoutId));
}
