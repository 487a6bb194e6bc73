import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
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

interface WorkoutOfferProps extends Partial<Pick<TrainNow, 'warning' | 'alternative'>> {
  prescription: Pick<Prescription, 'workoutId' | 'extraEnduranceSec'>;
  reason: string;
  actionLabel: string;
  isPrimary: boolean;
}

function WorkoutOffer({
  prescription,
  reason,
  warning,
  alternative,
  actionLabel,
  isPrimary,
}: WorkoutOfferProps) {
  const workout = findPrescribedWorkout(prescription);
  if (!workout) return <Notice message="Update Crankwise to ride today’s workout." />;
  return (
    <>
      <Touchable onPress={() => openWorkoutDetail(prescription)} style={styles.summary}>
        <WorkoutSummary workout={workout} />
      </Touchable>
      <Text variant="detail">
        {reason}
        {warning ? (
          <Text variant="label" tone="warning">
            {` ${warning}${alternative ? ' A recovery spin is safer.' : ''}`}
          </Text>
        ) : null}
      </Text>
      <Row gap="sm" wrap>
        {alternative && (
          <Button
            label="Ride recovery"
            style={styles.action}
            onPress={() => openPreRideCheck(alternative)}
          />
        )}
        <Button
          label={actionLabel}
          icon={Play}
          variant={isPrimary ? 'accent' : 'neutral'}
          style={styles.action}
          onPress={() => openPreRideCheck(prescription)}
        />
      </Row>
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
          actionLabel={item.isOptional ? 'Start optional ride' : 'Ride today’s plan'}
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
        warning={warning}
        alternative={alternative}
        actionLabel="Train Now"
        isPrimary={isPrimary}
      />
    </Column>
  );
}

function getTrainNowHeading({ isPlanned, plannedItem }: TrainNow, rideCount: number): string {
  if (isPlanned) return 'Still on your plan';
  if (plannedItem) return 'Or ride to your form';
  return rideCount > 0 ? 'If you want more' : 'If you want to ride anyway';
}

/** The fallback while there is no Train Now response for today. */
function selectCachedItem(
  day: PlanDay | undefined,
): Pick<TrainNow, 'plannedItem' | 'isPlanned' | 'primary'> {
  const plannedItem = day?.items.find(isPending) ?? null;
  return { plannedItem, isPlanned: false, primary: plannedItem?.isOptional ? null : 'planned' };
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
  const { plannedItem, isPlanned, primary } = trainNow ?? selectCachedItem(day);
  const separateItem = isPlanned ? null : plannedItem;
  const hasPlanSection = rides.length > 0 || Boolean(restReason) || separateItem !== null;
  return (
    <Card title="Today">
      {rides.map((ride) => (
        <MenuRow
          key={ride.id}
          icon={CircleCheck}
          title={ride.name}
          detail={`${formatRideLoad(ride)} · Done`}
          onPress={() => router.navigate(`/history/${ride.id}`)}
        />
      ))}
      {restReason ? <MenuRow icon={Moon} title="Rest day" detail={restReason} /> : null}
      {separateItem && <PlannedSection item={separateItem} isPrimary={primary === 'planned'} />}
      {hasPlanSection && trainNow && (
        <Text variant="overline" style={[styles.divider, { borderColor: colors.track }]}>
          {getTrainNowHeading(trainNow, rides.length)}
        </Text>
      )}
      {trainNow && <TrainNowSection trainNow={trainNow} isPrimary={primary === 'train_now'} />}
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
  action: { flexGrow: 1, paddingHorizontal: SPACE.md },
  divider: { paddingTop: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
});
