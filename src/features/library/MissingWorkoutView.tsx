import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { LoadingView, StatusView } from '@/components/ui/StatusView';

/** Fills a screen for which `useWorkout` returns no workout. */
export function MissingWorkoutView({ isLoading }: { isLoading: boolean }) {
  if (isLoading) return <LoadingView label="Loading the workout…" />;
  return (
    <StatusView
      icon={SearchX}
      title="Workout not found"
      message="It may have been deleted, or imported on another device."
    >
      <Button label="Open the Library" onPress={() => router.dismissTo('/')} />
    </StatusView>
  );
}
