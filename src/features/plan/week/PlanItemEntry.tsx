import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { MiniProfile } from '@/components/charts/MiniProfile';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import type { CountedRide, PlanWeekItem } from '@/domain/contract/plan';
import { isPending } from '@/domain/plan/planItem';
import { openWorkoutDetail } from '@/features/library/workoutRoutes';
import { MIN_HEIGHT, SPACE } from '@/theme/tokens';
import { useIsWide } from '@/theme/useIsWide';
import type { ItemDrag } from '../drag/useItemDrag';
import { MarkRiddenButton } from '../MarkRiddenButton';
import { formatItemLoad, formatItemName, formatItemStatus, formatRideLoad } from '../planText';
import { findPrescribedWorkout } from '../prescribedWorkout';
import { MovableTouchable } from './MovableTouchable';

const STATUS_TONES = {
  planned: 'secondary',
  moved: 'accent',
  done: 'accent',
  missed: 'danger',
} as const;
const PROFILE_HEIGHT = 36;

interface PlanItemEntryProps {
  item: PlanWeekItem;
  /** The ride that completed `item`. */
  ride: CountedRide | undefined;
  today: LocalDate;
  drag: ItemDrag;
  onEdit: (item: PlanWeekItem) => void;
}

function openItem({ workoutId, extraEnduranceSec, date, rideId }: PlanWeekItem) {
  if (workoutId) openWorkoutDetail({ workoutId, extraEnduranceSec }, date);
  else router.navigate(rideId ? `/history/${rideId}` : '/coach/availability');
}

function ItemGraphic({ item }: { item: PlanWeekItem }) {
  const isWide = useIsWide();
  const workout = findPrescribedWorkout(item);
  if (item.locked) {
    return (
      <Row gap="xs" style={styles.lock}>
        <Icon icon={Lock} tone="secondary" size={16} />
        <Text variant="caption">Locked</Text>
      </Row>
    );
  }
  return (
    workout && (
      <View style={[!isWide && styles.thumbnail, item.status === 'missed' && styles.dimmed]}>
        <ChartFrame height={PROFILE_HEIGHT}>
          {(size) => <MiniProfile segments={workout.segments} {...size} />}
        </ChartFrame>
      </View>
    )
  );
}

export function PlanItemEntry({ item, ride, today, drag, onEdit }: PlanItemEntryProps) {
  const isWide = useIsWide();
  const editLabel = `Move or swap ${item.name}`;
  return (
    <Column gap="sm" testID="plan-item" style={styles.grow}>
      <MovableTouchable
        item={item}
        drag={drag}
        style={styles.body}
        onPress={() => openItem(item)}
        onEdit={() => onEdit(item)}
      >
        <View style={isWide ? styles.stackedHeader : styles.header}>
          <Column fill={!isWide}>
            <Text variant="strong">{formatItemName(item).replace(' × ', '\u00A0×\u00A0')}</Text>
            <Text variant="detail">
              {ride ? formatRideLoad(ride) : formatItemLoad(item)}
              {isWide ? '\n' : ' · '}
              <Text variant="label" tone={STATUS_TONES[item.status]}>
                {formatItemStatus(item, today)}
              </Text>
            </Text>
          </Column>
          <ItemGraphic item={item} />
        </View>
        {(isWide || isPending(item)) && (
          <Text variant="detail" style={item.canEdit && !isWide && styles.reasonBesideButton}>
            {item.reason}
          </Text>
        )}
      </MovableTouchable>
      {item.canEdit &&
        (isWide ? (
          <Button
            label="Move or swap"
            aria-label={editLabel}
            isCompact
            style={styles.columnButton}
            onPress={() => onEdit(item)}
          />
        ) : (
          <IconButton
            label={editLabel}
            icon={Ellipsis}
            variant="plain"
            style={styles.cornerButton}
            onPress={() => onEdit(item)}
          />
        ))}
      {item.canMarkRidden && (
        <MarkRiddenButton
          item={item}
          icon={isWide ? undefined : Check}
          isCompact
          style={styles.columnButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACE.xs, userSelect: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  stackedHeader: { flexDirection: 'column-reverse', gap: SPACE.sm },
  thumbnail: { width: 72 },
  dimmed: { opacity: 0.35 },
  lock: { height: PROFILE_HEIGHT },
  reasonBesideButton: {
    minHeight: MIN_HEIGHT.control - SPACE.md,
    paddingRight: MIN_HEIGHT.control,
  },
  cornerButton: { position: 'absolute', right: -SPACE.sm, bottom: -SPACE.sm },
  columnButton: { paddingHorizontal: SPACE.sm },
});
