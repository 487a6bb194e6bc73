import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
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
  // On web, the end of a drag also presses the item. A screen reader presses without `onPressIn`.
  const ignoresPressRef = useRef(false);
  if (!item.canEdit) {
    const refusal = findEditRefusal(item) ?? PREVIEW_REFUSAL;
    return <Touchable {...props} onLongPress={() => showToast(refusal)} />;
  }
  if (!LongPressDrag) return <Touchable {...props} onLongPress={onEdit} />;

  const handlers = drag.createDragHandlers(item, onEdit);
  const isDragging = drag.draggedItem?.id === item.id;
  return (
    <LongPressDrag
      {...handlers}
      isDragging={isDragging}
      onStart={(pointer) => {
        ignoresPressRef.current = Platform.OS === 'web';
        handlers.onStart(pointer);
      }}
      style={[styles.grow, isDragging && styles.dragged, drag.isSaving && styles.inert]}
    >
      <Touchable
        {...props}
        onPressIn={() => (ignoresPressRef.current = false)}
        onPress={(event) => {
          if (!ignoresPressRef.current) props.onPress?.(event);
          ignoresPressRef.current = false;
        }}
      />
    </LongPressDrag>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  dragged: { opacity: 0.4 },
  inert: { pointerEvents: 'none' },
});
