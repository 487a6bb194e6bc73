import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findAdjacentWorkout } from '@/domain/workout/familyProgression';
import { WorkoutSummary } from '../WorkoutSummary';

const STEPS = [
  { label: 'Easier', direction: -1 },
  { label: 'Harder', direction: 1 },
] as const;

export function ProgressionCard({ workoutId }: { workoutId: string }) {
  return (
    <Card title="More like this">
      {STEPS.map(({ label, direction }) => {
        const workout = findAdjacentWorkout(workoutId, direction);
        return (
          workout && (
            <Touchable key={label} onPress={() => router.replace(`/workout/${workout.id}`)}>
              <Text variant="caption" tone="accent">
                {label}
              </Text>
              <WorkoutSummary workout={workout} />
            </Touchable>
          )
        );
      })}
    </Card>
  );
}
