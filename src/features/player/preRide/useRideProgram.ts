import { RAMP_TEST_PROGRAM } from '@/domain/player/rampTest';
import { createWorkoutProgram, FREE_RIDE_PROGRAM } from '@/domain/player/rideProgram';
import { extendWithEndurance } from '@/domain/workout/extendWorkout';
import { useWorkout } from '@/features/library/useWorkout';
import { useWorkoutParams } from '@/features/library/workoutRoutes';

/** Resolves the route's parameters. `program` is unknown if undefined once `isLoading` is false. */
export function useRideProgram() {
  const { workoutId, extraEnduranceSec } = useWorkoutParams();
  const { workout, isLoading } = useWorkout(workoutId);
  const program = workout
    ? createWorkoutProgram(extendWithEndurance(workout, extraEnduranceSec))
    : [FREE_RIDE_PROGRAM, RAMP_TEST_PROGRAM].find(({ id }) => id === workoutId);
  return { program, isLoading, extraEnduranceSec: workout ? extraEnduranceSec : 0 };
}
