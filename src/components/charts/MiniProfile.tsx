import type { Segment } from '@/domain/workout/workout';
import { ZONE_COLORS } from '@/theme/palettes';
import { findPeakPct, layOutSegments } from './geometry/blocks';
import { buildZoneShapes } from './geometry/blockShapes';
import type { Size } from './geometry/shapes';
import { createViewport } from './geometry/viewport';
import { SvgSurface } from './surface/SvgSurface';

/** Workouts up to this intensity share one scale, so that the rows of a list are comparable. */
const MIN_CEILING_PCT = 120;

/** A decorative thumbnail of a workout: SVG with at most one path per zone. */
export function MiniProfile({ segments, width, height }: Size & { segments: readonly Segment[] }) {
  const blocks = layOutSegments(segments);
  const viewport = createViewport(
    [0, blocks.at(-1)?.endSec ?? 0],
    Math.max(MIN_CEILING_PCT, findPeakPct(blocks)),
    { width, height },
  );
  const shapes = buildZoneShapes(blocks, viewport, { keyPrefix: 'mini', zoneColors: ZONE_COLORS });
  return <SvgSurface shapes={shapes} width={width} height={height} />;
}
