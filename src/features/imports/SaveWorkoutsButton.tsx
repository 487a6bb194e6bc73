import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { FileError } from '@/domain/formats/fileError';
import type { Workout } from '@/domain/workout/workout';
import { saveOwnWorkouts } from './ownWorkouts';

const WRITE_FAILURE_MESSAGE = 'Free up some storage on this device and try again.';

interface SaveWorkoutsButtonProps {
  workouts: Workout[];
  onSaved: () => void;
}

/** After saving a single workout it opens that workout, ready to ride. */
export function SaveWorkoutsButton({ workouts, onSaved }: SaveWorkoutsButtonProps) {
  const onlyWorkout = workouts.length === 1 ? workouts[0] : undefined;
  const { mutate, isPending, error } = useMutation({
    mutationFn: saveOwnWorkouts,
    onSuccess: () => {
      onSaved();
      showToast(`${onlyWorkout ? 'Workout' : `${workouts.length} workouts`} added to your library`);
      if (onlyWorkout) router.push(`/workout/${onlyWorkout.id}`);
    },
  });
  return (
    <>
      {error && (
        <Notice
          severity="error"
          title="Nothing was saved"
          message={error instanceof FileError ? error.message : WRITE_FAILURE_MESSAGE}
        />
      )}
      <Button
        label={onlyWorkout ? 'Add to library' : `Add ${workouts.length} workouts`}
        variant="accent"
        isBusy={isPending}
        onPress={() => mutate(workouts)}
      />
    </>
  );
}
