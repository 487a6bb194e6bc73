import type { Segment } from '@/domain/workout/workout';
import { clampToRange, type Range } from './scale';

const ZOOM_DURATION_RANGE_SEC: Range = [180, 720];
const SHORTEST_SEGMENT_WIDTH = 18;
/** The cursor stays this far across the window, so that most of it shows what is to come. */
const CURSOR_FRACTION = 1 / 3;

/** Returns the longest window in which the shortest of `segments` is still readable. */
export function calculateZoomDuration(segments: readonly Segment[], width: number): number {
  const shortestSec = Math.min(...segments.map(({ durationSec }) => durationSec));
  const durationSec = Math.floor((shortestSec * width) / SHORTEST_SEGMENT_WIDTH);
  return clampToRange(durationSec, ZOOM_DURATION_RANGE_SEC);
}

/** The window follows the cursor, but stops at both ends of the workout. */
export function calculateWindowStart(cursorSec: number, windowSec: number, totalSec: number) {
  const startSec = Math.round(cursorSec - windowSec * CURSOR_FRACTION);
  return clampToRange(startSec, [0, totalSec - windowSec]);
}
