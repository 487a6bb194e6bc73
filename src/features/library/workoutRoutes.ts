import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { localDateSchema, type LocalDate } from '@/domain/calendar';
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
  plannedDate: localDateSchema.optional().catch(undefined),
});

/** Reads the route parameters of Workout detail and of the Pre-ride check. */
export function useWorkoutParams() {
  return workoutParamsSchema.parse(useLocalSearchParams());
}

function toRouteParams({ workoutId, extraEnduranceSec }: WorkoutParams) {
  return extraEnduranceSec ? { workoutId, extraEnduranceSec } : { workoutId };
}

/** `plannedDate` is the default date of an export to a training calendar. */
export function openWorkoutDetail(params: WorkoutParams, plannedDate?: LocalDate) {
  router.navigate({
    pathname: '/workout/[workoutId]',
    params: { ...toRouteParams(params), ...(plannedDate && { plannedDate }) },
  });
}

export function openPreRideCheck(params: WorkoutParams) {
  router.navigate({ pathname: '/ride/check', params: toRouteParams(params) });
}
