import type { Sample } from '@/domain/ride/ride';
import { buildLinePath, type Point } from './shapes';
import type { Viewport } from './viewport';

/** Samples indexed by their second on the time axis. A second that was not ridden is undefined. */
export type Timeline = readonly (Sample | undefined)[];

interface Trace {
  /** Returns null where there is no reading. */
  getValue: (timeSec: number) => number | null;
  toY: (value: number) => number;
}

/** Returns the seconds of the lowest and the highest value in time order, without a duplicate. */
function findExtremeSeconds({ getValue }: Trace, startSec: number, endSec: number): number[] {
  let minValue = Infinity;
  let maxValue = -Infinity;
  let minSec = -1;
  let maxSec = -1;
  for (let timeSec = startSec; timeSec < endSec; timeSec++) {
    const value = getValue(timeSec);
    if (value === null) continue;
    if (value < minValue) [minValue, minSec] = [value, timeSec];
    if (value >= maxValue) [maxValue, maxSec] = [value, timeSec];
  }
  if (minSec < 0) return [];
  return minSec === maxSec ? [minSec] : [Math.min(minSec, maxSec), Math.max(minSec, maxSec)];
}

/**
 * Builds a line with at most two vertices per point of width: the minimum and the maximum of each
 * bucket, so that no peak is lost. A bucket without readings breaks the line.
 */
export function buildTracePath(trace: Trace, { timeRange, toX }: Viewport): string {
  const bucketSec = Math.max(1, Math.ceil(1 / (toX(1) - toX(0))));
  // Buckets are aligned to second 0, so the line keeps its shape when the viewport moves.
  const firstSec = Math.max(0, Math.floor(timeRange[0] / bucketSec) * bucketSec);
  const lines: Point[][] = [[]];
  for (let startSec = firstSec; startSec < timeRange[1]; startSec += bucketSec) {
    const line = lines.at(-1)!;
    const extremeSeconds = findExtremeSeconds(trace, startSec, startSec + bucketSec);
    if (extremeSeconds.length === 0 && line.length > 0) lines.push([]);
    for (const timeSec of extremeSeconds) {
      line.push({ x: toX(timeSec + 0.5), y: trace.toY(trace.getValue(timeSec)!) });
    }
  }
  // A line of zero length has round caps, which shows an isolated reading as a dot.
  return lines.map((line) => buildLinePath(line.length === 1 ? [...line, ...line] : line)).join('');
}
