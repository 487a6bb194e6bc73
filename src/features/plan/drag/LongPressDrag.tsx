import { useEffect, useEffectEvent } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import type { DragHandlers, DragPointer } from './dragGesture';

const DRAG_START_DELAY_MS = 350;
const ORIGIN_RADIUS = 12;

interface LongPressDragProps extends DragHandlers, ViewProps {
  isDragging: boolean;
}

function convertToPointer(event: PanGestureHandlerEventPayload): DragPointer {
  return {
    x: event.absoluteX,
    y: event.absoluteY,
    isAtOrigin: Math.hypot(event.translationX, event.translationY) < ORIGIN_RADIUS,
  };
}

/** Reports a drag that starts with a long press. An earlier movement scrolls instead. */
export function LongPressDrag({
  isDragging,
  onStart,
  onMove,
  onDrop,
  onCancel,
  ...viewProps
}: LongPressDragProps) {
  // Gesture Handler does not call `onEnd` for a gesture whose view unmounts.
  const cancelActiveDrag = useEffectEvent(() => {
    if (isDragging) onCancel();
  });
  useEffect(() => () => cancelActiveDrag(), []);

  const gesture = Gesture.Pan()
    .activateAfterLongPress(DRAG_START_DELAY_MS)
    .maxPointers(1)
    .runOnJS(true)
    .onStart((event) => onStart(convertToPointer(event)))
    .onUpdate((event) => onMove(convertToPointer(event)))
    .onEnd((event, isReleased) => (isReleased ? onDrop(convertToPointer(event)) : onCancel()));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} {...viewProps} />
    </GestureDetector>
  );
}
