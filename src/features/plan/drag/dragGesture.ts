import type { Point } from '@/components/charts/geometry/shapes';

/** The pointer's position in the window. */
export interface DragPointer extends Point {
  /** The pointer is still where the drag started. */
  isAtOrigin: boolean;
}

export interface DragHandlers {
  onStart: (pointer: DragPointer) => void;
  onMove: (pointer: DragPointer) => void;
  onDrop: (pointer: DragPointer) => void;
  onCancel: () => void;
}
