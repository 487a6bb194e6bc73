import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { MAX_DAY_MINUTES } from '@/domain/plan/availability';

interface WorkoutParams {
  workoutId: string;
  extraEnduranceSec?: number;
}

const workoutParamsSchema = z.object({
  workoutId: z.string().catch(''),
  extraEnduranceSec: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_DAY_MINUTES * 60)
    .catch(0),
});

/** Reads the route parameters of Workout detail and of the Pre-ride check. */
export function useWorkoutParams(): Required<WorkoutParams> {
  return workoutParamsSchema.parse(useLocalSearchParams());
}

function toRouteParams({ workoutId, extraEnduranceSec }: WorkoutParams) {
  return extraEnduranceSec ? { workoutId, extraEnduranceSec } : { workoutId };
}

export function openWorkoutDetail(params: WorkoutParams) {
  router.navigate({ pathname: '/workout/[workoutId]', params: toRouteParams(params) });
}

export function openPreRideCheck(params: WorkoutParams) {
  router.navigate({ pathname: '/ride/check', params: toRouteParams(params) });
}
