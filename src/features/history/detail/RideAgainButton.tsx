import Repeat from 'lucide-react-native/icons/repeat';
import { Button } from '@/components/ui/Button';
import { useWorkout } from '@/features/library/useWorkout';
import { openWorkoutDetail } from '@/features/library/workoutRoutes';

/** Renders nothing unless the library on this device has the workout. */
export function RideAgainButton({ workoutId }: { workoutId: string }) {
  const { workout } = useWorkout(workoutId);
  return (
    workout && (
      <Button
        label="Ride this workout again"
        icon={Repeat}
        onPress={() => openWorkoutDetail({ workoutId })}
      />
    )
  );
}
