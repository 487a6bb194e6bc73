import type { Sample } from '@/domain/ride/ride';
import type { Segment } from '@/domain/workout/workout';
import { findCeilingPct, type ChartProfile } from './chartProfile';
import type { RiddenLine } from './profileShapes';
import { clampToRange, type Range } from './scale';
import type { Size } from './shapes';
import { buildTracePath } from './trace';
import { createViewport, type Viewport } from './viewport';

/** The owner of a live plot builds a new profile before `recentSamples` exceeds this length. */
export const MAX_RECENT_SAMPLE_COUNT = 60;

export interface LiveProgress {
  profile: ChartProfile;
  /** The samples since `profile` was built. The cursor is at their end. */
  recentSamples: readonly Sample[];
}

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

/** Returns a viewport that covers every position of the window until the next profile. */
export function createCanvasViewport(
  profile: ChartProfile,
  windowSec: number,
  { width, height }: Size,
) {
  const { timeline, durationSec } = profile;
  const canvasSec = windowSec < durationSec ? windowSec + MAX_RECENT_SAMPLE_COUNT : windowSec;
  const startSec = calculateWindowStart(timeline.length, windowSec, durationSec);
  const timeRange: Range = [startSec, startSec + canvasSec];
  const canvasSize = { width: Math.round((width * canvasSec) / windowSec), height };
  return createViewport(timeRange, findCeilingPct(profile, timeRange), canvasSize);
}

export function getCursorSec({ profile, recentSamples }: LiveProgress): number {
  return profile.timeline.length + recentSamples.length;
}

/** Returns the path that continues the profile's line from its last sample to the cursor. */
export function buildRecentPath(
  progress: LiveProgress,
  { metric, toY }: RiddenLine,
  viewport: Viewport,
) {
  const { timeline } = progress.profile;
  const getValue = (timeSec: number) =>
    (timeline[timeSec] ?? progress.recentSamples[timeSec - timeline.length])?.[metric] ?? null;
  const timeRange: Range = [timeline.length - 1, getCursorSec(progress)];
  return buildTracePath({ getValue, toY }, { ...viewport, timeRange });
}
