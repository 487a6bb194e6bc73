import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { Animated, type View } from 'react-native';
import { describeRequestError } from '@/api/requestError';
import type { Point } from '@/components/charts/geometry/shapes';
import { showToast } from '@/components/ui/toast';
import type { LocalDate } from '@/domain/calendar';
import { planEndpoints, type PlanWeekItem } from '@/domain/contract/plan';
import { useEndpointMutation } from '@/services/useEndpoint';
import { formatMoveConfirmation } from '../planText';
import { useItemOptions } from '../week/useItemOptions';
import type { DragHandlers, DragPointer } from './dragGesture';
import { useEdgeScroll } from './useEdgeScroll';
import { useTouchScrollLock } from './useTouchScrollLock';

export type DropState = 'allowed' | 'hovered' | 'refused';

export type ItemDrag = ReturnType<typeof useItemDrag>;

/** Moves an item to the day on which it is dropped. The server decides which days are allowed. */
export function useItemDrag() {
  const [draggedItem, setDraggedItem] = useState<PlanWeekItem>();
  const [hoveredDate, setHoveredDate] = useState<LocalDate>();
  const [position] = useState(() => new Animated.ValueXY());
  const pointerRef = useRef<Point>(null);
  const dayViewsRef = useRef(new Map<LocalDate, View>());

  const move = useEndpointMutation(planEndpoints.movePlanItem, {
    onSuccess: (_, { body }) => showToast(formatMoveConfirmation(body.date)),
    onError: (error) => showToast(describeRequestError(error), 'warning'),
    onSettled: () => setDraggedItem(undefined),
  });
  const moves = useItemOptions(draggedItem, !move.isPending).data?.moves;
  const findMove = (date: LocalDate | undefined) => moves?.find((option) => option.date === date);

  function findDateAt({ x, y }: Point): LocalDate | undefined {
    for (const [date, view] of dayViewsRef.current) {
      const { left, right, top, bottom } = view.getBoundingClientRect();
      if (x >= left && x <= right && y >= top && y <= bottom) return date;
    }
  }

  const { scrollViewProps, followPointer, stopScrolling } = useEdgeScroll(() => {
    if (pointerRef.current) setHoveredDate(findDateAt(pointerRef.current));
  });
  useTouchScrollLock(draggedItem !== undefined && !move.isPending);

  function trackPointer({ isAtOrigin, ...point }: DragPointer) {
    pointerRef.current = point;
    position.setValue(point);
    setHoveredDate(findDateAt(point));
    if (!isAtOrigin) followPointer(point.y);
  }

  function releasePointer() {
    pointerRef.current = null;
    stopScrolling();
  }

  /** `onLongPress` is called when the item is released without having been dragged. */
  function createDragHandlers(item: PlanWeekItem, onLongPress: () => void): DragHandlers {
    return {
      onStart: (pointer) => {
        void Haptics.selectionAsync();
        setDraggedItem(item);
        trackPointer(pointer);
      },
      onMove: trackPointer,
      onDrop: (pointer) => {
        releasePointer();
        const date = findDateAt(pointer) ?? item.date;
        if (date !== item.date) return move.mutate({ params: { itemId: item.id }, body: { date } });
        setDraggedItem(undefined);
        if (pointer.isAtOrigin) onLongPress();
      },
      onCancel: () => {
        releasePointer();
        setDraggedItem(undefined);
      },
    };
  }

  function getDropState(date: LocalDate): DropState | undefined {
    if (!draggedItem || !moves || date === draggedItem.date) return undefined;
    if (!findMove(date)?.isAllowed) return 'refused';
    return date === hoveredDate ? 'hovered' : 'allowed';
  }

  function registerDayView(date: LocalDate, view: View | null) {
    if (view) dayViewsRef.current.set(date, view);
    else dayViewsRef.current.delete(date);
  }

  return {
    draggedItem,
    position,
    hoveredMove: findMove(hoveredDate),
    isSaving: move.isPending,
    scrollViewProps,
    createDragHandlers,
    getDropState,
    registerDayView,
  };
}
