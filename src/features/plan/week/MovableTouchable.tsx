import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { PlanWeekItem } from '@/domain/contract/plan';
import { findEditRefusal } from '@/domain/plan/adapt/itemEdit';
import { gestureViewsQuery } from '@/features/gestures/gestureViewsQuery';
import { DRAG_START_DELAY_MS } from '../drag/dragGesture';
import type { ItemDrag } from '../drag/useItemDrag';

const PREVIEW_REFUSAL = 'Next week is a preview. You can move its sessions from Monday.';
/** A long press is no press, so one that precedes the drag keeps a drop from calling `onPress`. */
const PRESS_TIMEOUT_MS = DRAG_START_DELAY_MS - 50;

interface MovableTouchableProps extends TouchableProps {
  item: PlanWeekItem;
  drag: ItemDrag;
  onEdit: () => void;
}

/** A long press drags `item` to another day, calls `onEdit` if it stays, or says why it is fixed. */
export function MovableTouchable({ item, drag, onEdit, ...props }: MovableTouchableProps) {
  const LongPressDrag = useQuery(gestureViewsQuery).data?.LongPressDrag;
  if (!item.canEdit) {
    const refusal = findEditRefusal(item) ?? PREVIEW_REFUSAL;
    return <Touchable {...props} onLongPress={() => showToast(refusal)} />;
  }
  if (!LongPressDrag) return <Touchable {...props} onLongPress={onEdit} />;
  return (
    <LongPressDrag
      {...drag.createDragHandlers(item, onEdit)}
      style={[
        styles.grow,
        drag.draggedItem?.id === item.id && styles.dragged,
        drag.isSaving && styles.inert,
      ]}
    >
      <Touchable {...props} delayLongPress={PRESS_TIMEOUT_MS} onLongPress={() => {}} />
    </LongPressDrag>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  dragged: { opacity: 0.4 },
  inert: { pointerEvents: 'none' },
});
