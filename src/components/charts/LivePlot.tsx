import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { LiveLine, LiveTranslation } from '../live/liveElements';
import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { ChartCursor } from './ChartCursor';
import type { ChartProfile } from './geometry/chartProfile';
import {
  buildDetailedShapes,
  buildSegmentShapes,
  findReference,
  listRiddenLines,
} from './geometry/profileShapes';
import { clampToRange } from './geometry/scale';
import type { Size } from './geometry/shapes';
import { buildTimeLabels } from './geometry/timeAxis';
import type { Viewport } from './geometry/viewport';
import {
  buildRecentPath,
  calculateWindowStart,
  createCanvasViewport,
  getCursorSec,
  type LiveProgress,
} from './geometry/zoomWindow';
import { ReferenceLabel } from './ReferenceLabel';
import { ChartSurface } from './surface/ChartSurface';
import { useChartColors } from './useChartColors';

interface LivePlotProps extends Size {
  store: StoreApi<LiveProgress>;
  /** The visible duration, at most that of the profile. */
  windowSec: number;
  /** Adds the ridden lines, the FTP line and the time axis. */
  isDetailed: boolean;
}

interface LayerProps {
  profile: ChartProfile;
  viewport: Viewport;
}

function SegmentLayer({ profile, viewport }: LayerProps) {
  const shapes = buildSegmentShapes(profile, viewport, useChartColors());
  return <ChartSurface shapes={shapes} width={viewport.width} height={viewport.height} />;
}

function DetailedLayers({ profile, viewport, store }: LayerProps & Pick<LivePlotProps, 'store'>) {
  const colors = useChartColors();
  const size = { width: viewport.width, height: viewport.height };
  return (
    <>
      <ChartSurface shapes={buildDetailedShapes(profile, viewport, colors)} {...size} />
      <AxisLabels labels={buildTimeLabels(viewport)} width={size.width} />
      {listRiddenLines(profile.ftpW, viewport, colors).map((line) => (
        <LiveLine
          key={line.metric}
          store={store}
          selectValue={(progress) => buildRecentPath(progress, line, viewport)}
          color={line.color}
          strokeWidth={line.strokeWidth}
          {...size}
        />
      ))}
    </>
  );
}

/**
 * Skia draws each profile once, on a canvas that is wider than the plot. A second only translates
 * that canvas and extends two short SVG lines, so its cost is the same at any point of a ride.
 */
export function LivePlot({ store, windowSec, isDetailed, width, height }: LivePlotProps) {
  const profile = useStore(store, (progress) => progress.profile);
  const plotHeight = Math.max(1, isDetailed ? height - AXIS_HEIGHT : height);
  const viewport = useMemo(
    () => createCanvasViewport(profile, windowSec, { width, height: plotHeight }),
    [profile, windowSec, width, plotHeight],
  );

  const selectCanvasX = (progress: LiveProgress) =>
    -viewport.toX(calculateWindowStart(getCursorSec(progress), windowSec, profile.durationSec));
  const selectCursorX = (progress: LiveProgress) =>
    clampToRange(selectCanvasX(progress) + viewport.toX(getCursorSec(progress)), [1, width - 1]);

  return (
    <View testID={isDetailed ? 'main-plot' : 'strip-plot'} style={[styles.window, { height }]}>
      <LiveTranslation
        store={store}
        selectValue={(progress) => Math.round(selectCanvasX(progress))}
      >
        {isDetailed ? (
          <DetailedLayers profile={profile} viewport={viewport} store={store} />
        ) : (
          <SegmentLayer profile={profile} viewport={viewport} />
        )}
      </LiveTranslation>
      {isDetailed && <ReferenceLabel side="right" {...findReference(profile, viewport)} />}
      <LiveTranslation
        store={store}
        selectValue={(progress) => Math.round(selectCursorX(progress))}
      >
        <ChartCursor x={0} height={plotHeight} />
      </LiveTranslation>
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
