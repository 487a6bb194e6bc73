import { clampToRange, createLinearScale, type Range } from './scale';
import type { Size } from './shapes';

/** The part of a profile that a plot shows, and its mapping to points. */
export interface Viewport extends Size {
  timeRange: Range;
  toX: (timeSec: number) => number;
  /** Values above the ceiling are drawn at the top edge. */
  toY: (ftpPct: number) => number;
}

export function createViewport(timeRange: Range, ceilingPct: number, size: Size): Viewport {
  const scaleY = createLinearScale([0, ceilingPct], [size.height, 0]);
  return {
    ...size,
    timeRange,
    toX: createLinearScale(timeRange, [0, size.width]),
    toY: (ftpPct) => scaleY(clampToRange(ftpPct, [0, ceilingPct])),
  };
}
