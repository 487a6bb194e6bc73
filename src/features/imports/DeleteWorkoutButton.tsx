import Trash from 'lucide-react-native/icons/trash';
import { navigateBack } from '@/components/navigation/navigateBack';
import { IconButton } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/dialog';
import { showToast } from '@/components/ui/toast';
import type { Workout } from '@/domain/workout/workout';
import { deleteOwnWorkout } from './ownWorkouts';

async function confirmDeletion({ id, name }: Workout) {
  const isConfirmed = await requestConfirmation({
    title: 'Delete this workout?',
    message: `“${name}” will be removed from your library. Your rides of it stay in History.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  try {
    await deleteOwnWorkout(id);
    navigateBack();
    showToast('Workout deleted');
  } catch {
    showToast('The workout could not be deleted. Try again.', 'error');
  }
}

/** Leaves the screen after the deletion. Renders nothing for a bundled workout. */
export function DeleteWorkoutButton({ workout }: { workout: Workout }) {
  if (workout.bundled) return null;
  return (
    <IconButton label="Delete workout" icon={Trash} onPress={() => void confirmDeletion(workout)} />
  );
}
