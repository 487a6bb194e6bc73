import { sumDurations } from './steps';
import { interpolateSegmentPct } from './targetPower';
import type { Segment } from './workout';

interface WorkoutLoad {
  tss: number;
  intensityFactor: number;
}

const WINDOW_SEC = 30;

/** Normalized power as a percentage of FTP, over the complete 30 s windows of the 1 Hz targets. */
function calculateNormalizedPct(segments: readonly Segment[]): number {
  const windowPcts = new Float64Array(WINDOW_SEC);
  let windowSum = 0;
  let sampleCount = 0;
  let windowCount = 0;
  let fourthPowerSum = 0;
  for (const segment of segments) {
    // After WINDOW_SEC of a constant segment, every further window equals the segment's value.
    const sampledSec =
      segment.startPct === segment.endPct
        ? Math.min(segment.durationSec, WINDOW_SEC)
        : segment.durationSec;
    for (let offsetSec = 0; offsetSec < sampledSec; offsetSec++) {
      const pct = interpolateSegmentPct(segment, offsetSec);
      const slotIndex = sampleCount++ % WINDOW_SEC;
      windowSum += pct - windowPcts[slotIndex]!;
      windowPcts[slotIndex] = pct;
      if (sampleCount < WINDOW_SEC) continue;
      const squaredMean = (windowSum * windowSum) / (WINDOW_SEC * WINDOW_SEC);
      fourthPowerSum += squaredMean * squaredMean;
      windowCount++;
    }
    const constantSec = segment.durationSec - sampledSec;
    fourthPowerSum += constantSec * segment.startPct ** 4;
    windowCount += constantSec;
  }
  return windowCount > 0 ? (fourthPowerSum / windowCount) ** 0.25 : windowSum / sampleCount;
}

const loadsBySegments = new WeakMap<readonly Segment[], WorkoutLoad>();

/** Returns the unrounded load of riding every target exactly. It is the same at any FTP. */
export function estimateWorkoutLoad({ segments }: { segments: readonly Segment[] }): WorkoutLoad {
  let load = loadsBySegments.get(segments);
  if (!load) {
    const intensityFactor = calculateNormalizedPct(segments) / 100;
    load = { tss: (sumDurations(segments) / 3600) * intensityFactor ** 2 * 100, intensityFactor };
    loadsBySegments.set(segments, load);
  }
  return load;
}
