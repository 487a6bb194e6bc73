import type { Segment } from '@/domain/workout/workout';
import { ZONE_MAX_PCTS } from '@/domain/workout/zones';
import { createLinearScale, type Range } from './scale';

/** A span of the time axis over which the target is constant or changes linearly. */
export interface Block {
  startSec: number;
  endSec: number;
  startPct: number;
  endPct: number;
  /** Whether the next block belongs to another segment. */
  isSegmentEnd: boolean;
}

/** Returns one block per segment, end to end from second 0. */
export function layOutSegments(segments: readonly Segment[], difficultyPct = 100): Block[] {
  let endSec = 0;
  return segments.map(({ durationSec, startPct, endPct }) => {
    endSec += durationSec;
    return {
      startSec: endSec - durationSec,
      endSec,
      startPct: (startPct * difficultyPct) / 100,
      endPct: (endPct * difficultyPct) / 100,
      isSegmentEnd: true,
    };
  });
}

/** Returns the parts of `blocks` inside the time range. A clipped ramp keeps its slope. */
export function clipBlocks(blocks: readonly Block[], [minSec, maxSec]: Range): Block[] {
  return blocks.flatMap((block) => {
    const startSec = Math.max(block.startSec, minSec);
    const endSec = Math.min(block.endSec, maxSec);
    if (startSec >= endSec) return [];
    const getPct = createLinearScale(
      [block.startSec, block.endSec],
      [block.startPct, block.endPct],
    );
    return {
      startSec,
      endSec,
      startPct: getPct(startSec),
      endPct: getPct(endSec),
      isSegmentEnd: block.isSegmentEnd && endSec === block.endSec,
    };
  });
}

// getZoneIndex rounds, so a zone ends half a percent above its highest whole percentage.
const ZONE_BOUNDARY_PCTS = ZONE_MAX_PCTS.map((maxPct) => maxPct + 0.5);

/** Splits a ramp wherever it enters another zone, so that each part has one colour. */
export function splitAtZoneBoundaries(block: Block): Block[] {
  const { startSec, endSec, startPct, endPct } = block;
  if (startPct === endPct) return [block];
  // A part of less than 1 % would be a sliver of another colour.
  const minPct = Math.min(startPct, endPct) + 1;
  const maxPct = Math.max(startPct, endPct) - 1;
  const crossingTimesSec = ZONE_BOUNDARY_PCTS.filter((ftpPct) => ftpPct > minPct && ftpPct < maxPct)
    .map(createLinearScale([startPct, endPct], [startSec, endSec]))
    .sort((first, second) => first - second);
  return [startSec, ...crossingTimesSec].flatMap((timeSec, index) =>
    clipBlocks([block], [timeSec, crossingTimesSec[index] ?? endSec]),
  );
}

export function findPeakPct(blocks: readonly Pick<Block, 'startPct' | 'endPct'>[]): number {
  return blocks.reduce((peakPct, { startPct, endPct }) => Math.max(peakPct, startPct, endPct), 0);
}
