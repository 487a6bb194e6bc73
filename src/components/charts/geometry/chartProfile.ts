import type { Lap, Sample } from '@/domain/ride/ride';
import type { Segment } from '@/domain/workout/workout';
import { clipBlocks, findPeakPct, layOutSegments, type Block } from './blocks';
import { buildAverageBlocks, buildTargetBlocks, findSkippedRanges } from './riddenBlocks';
import { clampToRange, type Range } from './scale';
import type { Timeline } from './trace';

type BlockStyle = 'solid' | 'upcoming' | 'finished' | 'freeRide' | 'skipped';

/** What a profile chart shows, in seconds and percent of FTP, at any size and zoom. */
export interface ChartProfile {
  durationSec: number;
  ftpW: number;
  blocks: Partial<Record<BlockStyle, Block[]>>;
  timeline: Timeline;
  /** What the chart shows foremost: the first of these that the ride has. */
  subject: 'targets' | 'averagePower' | 'heartRate';
  highlightRange: Range | null;
  /** The top of the power axis, unless ridden power exceeds it. */
  ceilingPct: number;
}

/** Keeps the FTP line and its label inside the plot of an easy workout. */
const MIN_CEILING_PCT = 125;
const HEADROOM_RATIO = 1.08;
/** Three difficulty steps fit without a change of scale, which would hide the change. */
const DIFFICULTY_HEADROOM_RATIO = 1.15;
const AVERAGE_BLOCK_COUNT = 60;
/** A higher peak ends at the top edge, so that one sprint does not flatten the average power. */
const MAX_PEAK_RATIO = 1.5;
/** The axis of a free ride grows in steps of this length, and stays at least half a step ahead. */
const FREE_RIDE_AXIS_STEP_SEC = 1200;
/** The height of the strip that stands for the future of a free ride without a target. */
const BASELINE_PCT = 6;

function calculateCeilingPct(peakPct: number): number {
  return Math.max(MIN_CEILING_PCT, peakPct * HEADROOM_RATIO);
}

function layOutPlan(segments: readonly Segment[], difficultyPct?: number) {
  const blocks = layOutSegments(segments, difficultyPct);
  return {
    blocks,
    targetBlocks: blocks.filter((_, index) => !segments[index]!.isFreeRide),
    freeRideBlocks: blocks.filter((_, index) => segments[index]!.isFreeRide),
    durationSec: blocks.at(-1)?.endSec ?? 0,
  };
}

export function buildWorkoutProfile(segments: readonly Segment[], ftpW: number): ChartProfile {
  const { blocks, targetBlocks, freeRideBlocks, durationSec } = layOutPlan(segments);
  return {
    durationSec,
    ftpW,
    blocks: { solid: targetBlocks, freeRide: freeRideBlocks },
    timeline: [],
    subject: 'targets',
    highlightRange: null,
    ceilingPct: calculateCeilingPct(findPeakPct(blocks)),
  };
}

/** The time axis is the ride's timer. A ride without targets shows average power in their place. */
export function buildRideProfile(
  laps: readonly Lap[],
  samples: readonly Sample[],
  ftpW: number,
): ChartProfile {
  const targetBlocks = laps.flatMap(({ startT, durationSec }) =>
    buildTargetBlocks(samples, [startT, startT + durationSec], ftpW),
  );
  const averageBlockSec = Math.ceil(samples.length / AVERAGE_BLOCK_COUNT);
  const hasTargets = targetBlocks.length > 0;
  const blocks = hasTargets ? targetBlocks : buildAverageBlocks(samples, averageBlockSec, ftpW);
  return {
    durationSec: samples.length,
    ftpW,
    blocks: hasTargets ? { finished: blocks } : { solid: blocks },
    timeline: samples,
    subject: hasTargets ? 'targets' : blocks.length > 0 ? 'averagePower' : 'heartRate',
    highlightRange: null,
    ceilingPct: calculateCeilingPct(findPeakPct(blocks)),
  };
}

interface WorkoutProgress {
  segments: readonly Segment[];
  segmentIndex: number;
  ftpW: number;
  difficultyPct: number;
  /** One entry for each second of the workout before the cursor. */
  timeline: Timeline;
}

/** The time axis is the workout's: a skip moves the cursor forward and a step back returns it. */
export function buildLiveProfile(ride: WorkoutProgress): ChartProfile {
  const { segments, segmentIndex, ftpW, difficultyPct, timeline } = ride;
  const { blocks, targetBlocks, freeRideBlocks, durationSec } = layOutPlan(segments, difficultyPct);
  const { startSec, endSec } = blocks[segmentIndex]!;
  const cursorSec = timeline.length;
  const riddenBlocks = clipBlocks(blocks, [0, cursorSec]).flatMap((block) =>
    buildTargetBlocks(timeline, [block.startSec, block.isSegmentEnd ? block.endSec : endSec], ftpW),
  );
  const plannedBlocks = layOutSegments(segments);
  const peakPct = Math.max(
    findPeakPct(segments) * DIFFICULTY_HEADROOM_RATIO,
    findPeakPct([...blocks, ...riddenBlocks]),
  );
  return {
    durationSec,
    ftpW,
    blocks: {
      finished: clipBlocks(riddenBlocks, [0, startSec]),
      skipped: findSkippedRanges(timeline).flatMap((range) => clipBlocks(plannedBlocks, range)),
      solid: [
        ...clipBlocks(riddenBlocks, [startSec, cursorSec]),
        ...clipBlocks(targetBlocks, [cursorSec, endSec]),
      ],
      upcoming: clipBlocks(targetBlocks, [endSec, durationSec]),
      freeRide: freeRideBlocks,
    },
    timeline,
    subject: 'targets',
    highlightRange: [startSec, endSec],
    ceilingPct: calculateCeilingPct(peakPct),
  };
}

/** Shows average power where there was no target, and `targetPct` from the cursor on. */
export function buildFreeRideProfile(
  timeline: Timeline,
  targetPct: number | null,
  ftpW: number,
): ChartProfile {
  const cursorSec = timeline.length;
  const durationSec =
    Math.ceil(cursorSec / FREE_RIDE_AXIS_STEP_SEC + 0.5) * FREE_RIDE_AXIS_STEP_SEC;
  const ftpPct = targetPct ?? BASELINE_PCT;
  const future = [
    {
      startSec: cursorSec,
      endSec: durationSec,
      startPct: ftpPct,
      endPct: ftpPct,
      isSegmentEnd: true,
    },
  ];
  const past = [
    ...buildAverageBlocks(timeline, durationSec / AVERAGE_BLOCK_COUNT, ftpW),
    ...buildTargetBlocks(timeline, [0, cursorSec], ftpW),
  ];
  return {
    durationSec,
    ftpW,
    blocks:
      targetPct === null
        ? { upcoming: past, freeRide: future }
        : { upcoming: [...past, ...future] },
    timeline,
    subject: 'targets',
    highlightRange: null,
    ceilingPct: calculateCeilingPct(findPeakPct([...past, ...future])),
  };
}

/** Returns the top of the power axis for `timeRange`: the profile's, or the ridden peak. */
export function findCeilingPct(profile: ChartProfile, timeRange: Range) {
  const { subject, timeline, ftpW, ceilingPct } = profile;
  const maxPct = subject === 'averagePower' ? ceilingPct * MAX_PEAK_RATIO : Infinity;
  const peakW = timeline
    .slice(...timeRange)
    .reduce((maxW, sample) => Math.max(maxW, sample?.powerW ?? 0), 0);
  return clampToRange((peakW * 100 * 1.02) / ftpW, [ceilingPct, maxPct]);
}
