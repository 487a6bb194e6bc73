import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { showToast } from '@/components/ui/toast';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { PlanWeekItem } from '@/domain/contract/plan';
import { findEditRefusal } from '@/domain/plan/adapt/itemEdit';
import { gestureViewsQuery } from '@/features/gestures/gestureViewsQuery';
import type { ItemDrag } from '../drag/useItemDrag';

const PREVIEW_REFUSAL = 'Next week is a preview. You can move its sessions from Monday.';

interface MovableTouchableProps extends TouchableProps {
  item: PlanWeekItem;
  drag: ItemDrag;
  onEdit: () => void;
}

/** A long press drags `item` to another day, calls `onEdit` if it stays, or says why it is fixed. */
export function MovableTouchable({ item, drag, onEdit, ...props }: MovableTouchableProps) {
  const LongPressDrag = useQuery(gestureViewsQuery).data?.LongPressDrag;
  // On web, the end of a drag also presses the item.
  const hasDraggedRef = useRef(false);
  if (!item.canEdit) {
    const refusal = findEditRefusal(item) ?? PREVIEW_REFUSAL;
    return <Touchable {...props} onLongPress={() => showToast(refusal)} />;
  }
  if (!LongPressDrag) return <Touchable {...props} onLongPress={onEdit} />;

  const handlers = drag.createDragHandlers(item, onEdit);
  return (
    <LongPressDrag
      {...handlers}
      onStart={(pointer) => {
        hasDraggedRef.current = true;
        handlers.onStart(pointer);
      }}
      style={[
        styles.grow,
        drag.draggedItem?.id === item.id && styles.dragged,
        drag.isSaving && styles.inert,
      ]}
    >
      <Touchable
        {...props}
        onPressIn={() => (hasDraggedRef.current = false)}
        onPress={(event) => !hasDraggedRef.current && props.onPress?.(event)}
      />
    </LongPressDrag>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  dragged: { opacity: 0.4 },
  inert: { pointerEvents: 'none' },
});
