import Play from 'lucide-react-native/icons/play';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';
import { TwoColumns } from '@/components/ui/TwoColumns';
import { formatMinutes } from '@/domain/units';
import { extendWithEndurance } from '@/domain/workout/extendWorkout';
import { CATEGORY_LABELS } from '@/domain/workout/workout';
import { ExportWorkoutButton } from '@/features/exports/ExportWorkoutButton';
import { DeleteWorkoutButton } from '@/features/imports/DeleteWorkoutButton';
import { InterruptedRideBanner } from '@/features/player/controller/InterruptedRideBanner';
import { useProfileStore } from '@/storage/profileStore';
import { ProgressionCard } from './detail/ProgressionCard';
import { SegmentList } from './detail/SegmentList';
import { WorkoutOverview } from './detail/WorkoutOverview';
import { MissingWorkoutView } from './MissingWorkoutView';
import { useWorkout } from './useWorkout';
import { openPreRideCheck, useWorkoutParams } from './workoutRoutes';

export function WorkoutDetailScreen() {
  const params = useWorkoutParams();
  const { workout: baseWorkout, isLoading } = useWorkout(params.workoutId);
  const ftpW = useProfileStore((profile) => profile.ftpW);

  if (!baseWorkout) {
    return (
      <Screen title="Workout" backHref="/">
        <MissingWorkoutView isLoading={isLoading} />
      </Screen>
    );
  }

  const workout = extendWithEndurance(baseWorkout, params.extraEnduranceSec);
  const extension =
    params.extraEnduranceSec > 0
      ? `, with ${formatMinutes(params.extraEnduranceSec)} of extra zone 2`
      : '';
  return (
    <Screen
      title={workout.name}
      subtitle={CATEGORY_LABELS[workout.category] + extension}
      backHref="/"
      maxWidth="wide"
      actions={!workout.bundled && <DeleteWorkoutButton workout={workout} />}
      footer={
        <Row gap="sm">
          <ExportWorkoutButton workout={workout} plannedDate={params.plannedDate} />
          <Column fill>
            <Button
              label="Ride"
              variant="accent"
              icon={Play}
              testID="ride-button"
              onPress={() => openPreRideCheck(params)}
            />
          </Column>
        </Row>
      }
    >
      <InterruptedRideBanner />
      <TwoColumns
        first={<WorkoutOverview workout={workout} ftpW={ftpW} />}
        second={
          <>
            <SegmentList segments={workout.segments} ftpW={ftpW} />
            {workout.bundled && <ProgressionCard workoutId={workout.id} />}
          </>
        }
      />
    </Screen>
  );
}
