import { AxisLabels } from './AxisLabels';
import { findCeilingPct, type ChartProfile } from './geometry/chartProfile';
import { buildDetailedShapes, findReference } from './geometry/profileShapes';
import type { Range } from './geometry/scale';
import type { Size } from './geometry/shapes';
import { buildTimeLabels } from './geometry/timeAxis';
import { createViewport } from './geometry/viewport';
import { ReferenceLabel } from './ReferenceLabel';
import { ChartSurface } from './surface/ChartSurface';
import { useChartColors } from './useChartColors';

/** The time axis is below `height`, and the reference label to the right of `width`. */
export function StaticPlot({ profile, width, height }: Size & { profile: ChartProfile }) {
  const colors = useChartColors();
  const timeRange: Range = [0, profile.durationSec];
  const size = { width, height };
  const viewport = createViewport(timeRange, findCeilingPct(profile, timeRange), size);
  return (
    <>
      <ChartSurface shapes={buildDetailedShapes(profile, viewport, colors)} {...size} />
      <ReferenceLabel {...findReference(profile, viewport)} />
      <AxisLabels labels={buildTimeLabels(viewport)} width={width} />
    </>
  );
}
