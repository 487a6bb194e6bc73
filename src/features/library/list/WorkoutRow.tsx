import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import type { Workout } from '@/domain/workout/workout';
import { SPACE } from '@/theme/tokens';
import { openWorkoutDetail } from '../workoutRoutes';
import { WorkoutSummary } from '../WorkoutSummary';

export const ROW_MARGIN = SPACE.xs;

export function WorkoutRow({ workout }: { workout: Workout }) {
  return (
    <TouchableCard
      testID="workout-row"
      onPress={() => openWorkoutDetail({ workoutId: workout.id })}
      style={styles.row}
    >
      <WorkoutSummary workout={workout} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', margin: ROW_MARGIN },
});
