import { getZoneIndex, type ZoneIndex } from '@/domain/workout/zones';
import { clipBlocks, splitAtZoneBoundaries, type Block } from './blocks';
import { buildPolygonPath, type Shape } from './shapes';
import type { Viewport } from './viewport';

const SEGMENT_GAP = 1;
/** A narrower block gives up no gap, so that a short effort stays visible. */
const MIN_WIDTH_WITH_GAP = 8;
const MIN_BLOCK_WIDTH = 0.75;

function buildBlockPath(block: Block, { toX, toY, height }: Viewport): string {
  const left = toX(block.startSec);
  const width = Math.max(toX(block.endSec) - left, MIN_BLOCK_WIDTH);
  const gap = block.isSegmentEnd && width >= MIN_WIDTH_WITH_GAP ? SEGMENT_GAP : 0;
  const right = left + width - gap;
  return buildPolygonPath([
    { x: left, y: height },
    { x: left, y: toY(block.startPct) },
    { x: right, y: toY(block.endPct) },
    { x: right, y: height },
  ]);
}

/** Returns one path with the outline of every visible block. */
export function buildBlocksPath(blocks: readonly Block[], viewport: Viewport): string {
  return clipBlocks(blocks, viewport.timeRange)
    .map((block) => buildBlockPath(block, viewport))
    .join('');
}

interface ZoneShapeOptions {
  keyPrefix: string;
  zoneColors: Readonly<Record<ZoneIndex, string>>;
  opacity?: number;
}

/** Returns one shape per zone in use, lowest zone first, so that hard efforts are painted last. */
export function buildZoneShapes(
  blocks: readonly Block[],
  viewport: Viewport,
  { keyPrefix, zoneColors, opacity }: ZoneShapeOptions,
): Shape[] {
  const pathsByZone = new Map<ZoneIndex, string>();
  for (const block of clipBlocks(blocks, viewport.timeRange).flatMap(splitAtZoneBoundaries)) {
    const zoneIndex = getZoneIndex((block.startPct + block.endPct) / 2);
    pathsByZone.set(
      zoneIndex,
      (pathsByZone.get(zoneIndex) ?? '') + buildBlockPath(block, viewport),
    );
  }
  return [...pathsByZone]
    .sort(([first], [second]) => first - second)
    .map(([zoneIndex, path]) => ({
      key: `${keyPrefix}-zone-${zoneIndex + 1}`,
      path,
      color: zoneColors[zoneIndex],
      opacity,
    }));
}
