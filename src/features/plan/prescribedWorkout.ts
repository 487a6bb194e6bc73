import type { PlanItem } from '@/domain/plan/planItem';
import { extendWithEndurance } from '@/domain/workout/extendWorkout';
import { findBundledWorkout } from '@/domain/workout/library';
import type { Workout } from '@/domain/workout/workout';

/** Returns the workout as it will be ridden, or undefined for an event. */
export function findPrescribedWorkout({
  workoutId,
  extraEnduranceSec,
}: Pick<PlanItem, 'workoutId' | 'extraEnduranceSec'>): Workout | undefined {
  const workout = workoutId === null ? undefined : findBundledWorkout(workoutId);
  return workout && extendWithEndurance(workout, extraEnduranceSec);
}
