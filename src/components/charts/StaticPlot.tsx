import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { findCeilingPct, type ChartProfile } from './geometry/chartProfile';
import { buildDetailedShapes, findReference } from './geometry/profileShapes';
import type { Range } from './geometry/scale';
import type { Size } from './geometry/shapes';
import { buildTimeLabels } from './geometry/timeAxis';
import { createViewport } from './geometry/viewport';
import { ReferenceLabel } from './ReferenceLabel';
import { ChartSurface } from './surface/ChartSurface';
import { useChartColors } from './useChartColors';

export function StaticPlot({ profile, size }: { profile: ChartProfile; size: Size }) {
  const colors = useChartColors();
  const timeRange: Range = [0, profile.durationSec];
  const plotSize = { width: size.width, height: size.height - AXIS_HEIGHT };
  const viewport = createViewport(timeRange, findCeilingPct(profile, timeRange), plotSize);
  const reference = findReference(profile, viewport);
  return (
    <>
      <ChartSurface shapes={buildDetailedShapes(profile, viewport, colors)} {...plotSize} />
      <ReferenceLabel {...reference} />
      <AxisLabels labels={buildTimeLabels(viewport)} width={size.width} />
    </>
  );
}
