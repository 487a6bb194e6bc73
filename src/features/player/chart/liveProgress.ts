import { layOutSegments } from '@/components/charts/geometry/blocks';
import {
  buildFreeRideProfile,
  buildLiveProfile,
  type ChartProfile,
} from '@/components/charts/geometry/chartProfile';
import type { Timeline } from '@/components/charts/geometry/trace';
import {
  MAX_RECENT_SAMPLE_COUNT,
  type LiveProgress,
} from '@/components/charts/geometry/zoomWindow';
import type { Sample } from '@/domain/ride/ride';
import type { LiveRide } from '../controller/rideController';

/** Arranges the samples by workout second. Where a second was ridden twice, the later visit counts. */
function buildWorkoutTimeline({
  segments,
  segment,
  laps,
  lapStartT,
  elapsedSec,
  samples,
}: LiveRide): Timeline {
  const blocks = layOutSegments(segments);
  const currentLap = { segment, startT: lapStartT, durationSec: elapsedSec - lapStartT };
  // A lap plays a whole segment or its rest, so positions are measured from the segment's end.
  let limitSec = blocks[segment.index]!.endSec - segment.durationSec + currentLap.durationSec;
  const timeline = new Array<Sample | undefined>(limitSec).fill(undefined);
  for (const lap of [...laps, currentLap].reverse()) {
    const block = blocks[lap.segment.index]!;
    if (block.startSec >= limitSec) continue;
    limitSec = Math.min(block.endSec - lap.segment.durationSec, limitSec - lap.durationSec);
    for (let offsetSec = 0; offsetSec < lap.durationSec; offsetSec++) {
      timeline[limitSec + offsetSec] = samples[lap.startT + offsetSec];
    }
  }
  return timeline;
}

function buildProfile(ride: LiveRide): ChartProfile {
  const { mode, segment, manualTargetW, ftpW } = ride;
  const timeline = buildWorkoutTimeline(ride);
  return mode === 'free_ride'
    ? buildFreeRideProfile(timeline, manualTargetW && (manualTargetW * 100) / ftpW, ftpW)
    : buildLiveProfile({ ...ride, segmentIndex: segment.index, timeline });
}

/** About the cursor's own width in the zoomed view. */
const CURSOR_STEP_SEC = 2;

const PROFILE_INPUTS = [
  'samples',
  'segments',
  'segment',
  'lapStartT',
  'difficultyPct',
  'manualTargetW',
] as const;

/**
 * Returns a memoizing selector. It builds a new profile only when the targets or the segment
 * change, or after `MAX_RECENT_SAMPLE_COUNT` seconds; in between, only `recentSamples` grows.
 */
export function createLiveProgressSelector() {
  let cache: { profileRide: LiveRide; elapsedSec: number; progress: LiveProgress } | undefined;

  return (ride: LiveRide): LiveProgress => {
    const { elapsedSec, samples } = ride;
    if (!cache || isProfileStale(cache.profileRide, ride)) {
      cache = {
        profileRide: ride,
        elapsedSec,
        progress: { profile: buildProfile(ride), recentSamples: [] },
      };
    } else if (elapsedSec - cache.elapsedSec >= CURSOR_STEP_SEC) {
      const recentSamples = samples.slice(cache.profileRide.elapsedSec, elapsedSec);
      cache = { ...cache, elapsedSec, progress: { ...cache.progress, recentSamples } };
    }
    return cache.progress;
  };
}

function isProfileStale(profileRide: LiveRide, ride: LiveRide): boolean {
  return (
    ride.elapsedSec - profileRide.elapsedSec > MAX_RECENT_SAMPLE_COUNT ||
    PROFILE_INPUTS.some((fieldName) => ride[fieldName] !== profileRide[fieldName])
  );
}
