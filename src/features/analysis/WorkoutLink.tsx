import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { Dot } from '@/components/ui/Dot';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Prescription } from '@/domain/plan/planItem';
import { formatMinutes } from '@/domain/units';
import { CATEGORY_LABELS } from '@/domain/workout/workout';
import { openWorkoutDetail } from '@/features/library/workoutRoutes';
import { CATEGORY_COLORS } from '@/theme/palettes';
import { MIN_HEIGHT, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** A workout that the coach names; it opens the workout's detail. */
export function WorkoutLink({ workout }: { workout: Prescription }) {
  const { colors } = useTheme();
  const { category } = workout;
  return (
    <Touchable
      role="link"
      style={[styles.link, { backgroundColor: colors.control }]}
      onPress={() => openWorkoutDetail(workout)}
    >
      <Column fill>
        <Text variant="strong">{workout.name}</Text>
        <Row gap="sm">
          <Dot color={CATEGORY_COLORS[category]} />
          <Text variant="detail" style={styles.detail}>
            {CATEGORY_LABELS[category]} · {formatMinutes(workout.durationSec)} ·{' '}
            {Math.round(workout.targetTss)} TSS
          </Text>
        </Row>
      </Column>
      <Icon icon={ChevronRight} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_HEIGHT.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.small,
    borderCurve: 'continuous',
  },
  detail: { flexShrink: 1 },
});
