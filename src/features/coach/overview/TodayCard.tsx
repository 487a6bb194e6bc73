import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PlanDay, TrainNow } from '@/domain/contract/plan';
import { isPending, type PlanItem, type Prescription } from '@/domain/plan/planItem';
import { openPreRideCheck, openWorkoutDetail } from '@/features/library/workoutRoutes';
import { WorkoutSummary } from '@/features/library/WorkoutSummary';
import { MarkRiddenButton } from '@/features/plan/MarkRiddenButton';
import { formatItemLoad, formatRideLoad } from '@/features/plan/planText';
import { findPrescribedWorkout } from '@/features/plan/prescribedWorkout';
import { MIN_HEIGHT, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface WorkoutOfferProps {
  prescription: Pick<Prescription, 'workoutId' | 'extraEnduranceSec'>;
  reason: string;
  actionLabel: string;
  isPrimary: boolean;
}

function WorkoutOffer({ prescription, reason, actionLabel, isPrimary }: WorkoutOfferProps) {
  const workout = findPrescribedWorkout(prescription);
  if (!workout) return <Notice message="Update Crankwise to ride today’s workout." />;
  return (
    <>
      <Touchable onPress={() => openWorkoutDetail(prescription)} style={styles.summary}>
        <WorkoutSummary workout={workout} />
      </Touchable>
      <Text variant="detail">{reason}</Text>
      <Button
        label={actionLabel}
        icon={Play}
        variant={isPrimary ? 'accent' : 'neutral'}
        onPress={() => openPreRideCheck(prescription)}
      />
    </>
  );
}

function PlannedSection({ item, isPrimary }: { item: PlanItem; isPrimary: boolean }) {
  const { workoutId, extraEnduranceSec, reason } = item;
  return (
    <Column gap="sm">
      {workoutId === null ? (
        <>
          <MenuRow icon={Flag} title={item.name} detail={formatItemLoad(item)} />
          <Text variant="detail">{reason}</Text>
          <MarkRiddenButton item={item} variant={isPrimary ? 'accent' : 'neutral'} />
        </>
      ) : (
        <WorkoutOffer
          prescription={{ workoutId, extraEnduranceSec }}
          reason={reason}
          actionLabel="Ride today’s plan"
          isPrimary={isPrimary}
        />
      )}
    </Column>
  );
}

function TrainNowSection({ trainNow, isPrimary }: { trainNow: TrainNow; isPrimary: boolean }) {
  const { workout, reason, warning, alternative } = trainNow;
  return (
    <Column gap="sm" testID="train-now">
      <WorkoutOffer
        prescription={workout}
        reason={reason}
        actionLabel="Train Now"
        isPrimary={isPrimary}
      />
      {warning !== null && (
        <Notice severity="warning" message={warning}>
          {alternative && (
            <Button
              label={`Ride ${alternative.name} instead`}
              isCompact
              onPress={() => openPreRideCheck(alternative)}
            />
          )}
        </Notice>
      )}
    </Column>
  );
}

function getTrainNowHeading({ isPlanned, plannedItem }: TrainNow, rideCount: number): string {
  if (isPlanned) return 'Still on your plan';
  if (plannedItem) return 'Or ride to your form';
  return rideCount > 0 ? 'If you want more' : 'If you want to ride anyway';
}

interface TodayCardProps {
  /** Undefined when the cached plan does not reach today. */
  day: PlanDay | undefined;
  /** Undefined until the server has chosen a workout for today. */
  trainNow: TrainNow | undefined;
}

export function TodayCard({ day, trainNow }: TodayCardProps) {
  const { colors } = useTheme();
  const rides = day?.rides ?? [];
  const restReason = rides.length === 0 ? day?.restReason : null;
  const plannedItem = trainNow?.isPlanned
    ? undefined
    : (trainNow?.plannedItem ?? day?.items.find(isPending));
  const isPlanPrimary = plannedItem !== undefined && trainNow?.primary !== 'train_now';
  const hasPlanSection = rides.length > 0 || Boolean(restReason) || plannedItem !== undefined;
  // On a rest day, or once the day's ride is done, the card does not urge the rider to train.
  const isTrainNowPrimary = plannedItem
    ? !isPlanPrimary
    : !hasPlanSection || Boolean(trainNow?.isPlanned);
  return (
    <Card title="Today">
      {rides.map((ride) => (
        <MenuRow
          key={ride.id}
          icon={CircleCheck}
          title={ride.name}
          detail={`${formatRideLoad(ride)} · Done`}
        />
      ))}
      {restReason ? <MenuRow icon={Moon} title="Rest day" detail={restReason} /> : null}
      {plannedItem && <PlannedSection item={plannedItem} isPrimary={isPlanPrimary} />}
      {hasPlanSection && trainNow && (
        <Text variant="overline" style={[styles.divider, { borderColor: colors.track }]}>
          {getTrainNowHeading(trainNow, rides.length)}
        </Text>
      )}
      {trainNow && <TrainNowSection trainNow={trainNow} isPrimary={isTrainNowPrimary} />}
      {!hasPlanSection && !trainNow && (
        <Text variant="detail">
          Go online to get today’s workout, or choose one from the Library.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_HEIGHT.control },
  divider: { paddingTop: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
});
