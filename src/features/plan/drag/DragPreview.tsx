import { ActivityIndicator, Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniProfile } from '@/components/charts/MiniProfile';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getWeekdayName } from '@/domain/calendar';
import type { MoveOption } from '@/domain/contract/plan';
import { GUTTER, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { findPrescribedWorkout } from '../prescribedWorkout';
import type { ItemDrag } from './useItemDrag';

const WIDTH = 280;
/** The distance from the top of the window at which the tallest preview still fits. */
const MIN_BOTTOM_Y = 130;
/** Keeps the preview clear of the finger. */
const POINTER_GAP = 28;

function describeDrop(move: MoveOption | undefined): string {
  if (!move) return 'Drag to another day.';
  return move.isAllowed ? `Move to ${getWeekdayName(move.date)}. ${move.reason}` : move.reason;
}

/** Returns `value + offset`, limited to the range from `min` to `max`. */
function offsetWithinRange(value: Animated.Value, offset: number, min: number, max: number) {
  return value.interpolate({
    inputRange: [min - offset, max - offset],
    outputRange: [min, max],
    extrapolate: 'clamp',
  });
}

/** Shows the dragged workout above the pointer, with what dropping it there would do. */
export function DragPreview({ drag }: { drag: ItemDrag }) {
  const { draggedItem, position, hoveredMove, isSaving } = drag;
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const minBottomY = useSafeAreaInsets().top + MIN_BOTTOM_Y;
  const workout = draggedItem && findPrescribedWorkout(draggedItem);
  if (!workout) return null;

  const tone = hoveredMove?.isAllowed === false ? 'danger' : 'accent';
  const maxLeftX = Math.max(GUTTER, width - WIDTH - GUTTER);
  const transform = [
    { translateX: offsetWithinRange(position.x, -WIDTH / 2, GUTTER, maxLeftX) },
    { translateY: offsetWithinRange(position.y, -POINTER_GAP, minBottomY, minBottomY + height) },
  ];
  return (
    <Animated.View aria-hidden testID="drag-preview" style={[styles.preview, { transform }]}>
      <Card style={[styles.card, { borderColor: colors[tone] }]}>
        <Row gap="sm">
          <Column fill>
            <Text variant="strong" numberOfLines={1}>
              {workout.name}
            </Text>
          </Column>
          {isSaving && <ActivityIndicator color={colors.accent} />}
          <MiniProfile segments={workout.segments} width={56} height={24} />
        </Row>
        <Text variant="detail" tone={hoveredMove ? tone : 'secondary'}>
          {describeDrop(hoveredMove)}
        </Text>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', left: 0, bottom: '100%', width: WIDTH, pointerEvents: 'none' },
  card: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
  },
});
