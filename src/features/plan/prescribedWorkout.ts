import type { PlanItem } from '@/domain/plan/planItem';
import { extendWithEndurance } from '@/domain/workout/extendWorkout';
import { findBundledWorkout } from '@/domain/workout/library';
import type { Workout } from '@/domain/workout/workout';
import { formatItemName } from './planText';

/** Returns the workout as it will be ridden, or undefined for an event. */
export function findPrescribedWorkout({
  workoutId,
  extraEnduranceSec,
}: Pick<PlanItem, 'workoutId' | 'extraEnduranceSec'>): Workout | undefined {
  const workout = workoutId === null ? undefined : findBundledWorkout(workoutId);
  if (!workout) return undefined;
  const name = formatItemName({ name: workout.name, extraEnduranceSec });
  return { ...extendWithEndurance(workout, extraEnduranceSec), name };
}
