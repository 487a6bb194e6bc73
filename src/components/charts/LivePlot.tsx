import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sample } from '@/domain/ride/ride';
import { AXIS_HEIGHT, AxisLabels } from './AxisLabels';
import { ChartCursor } from './ChartCursor';
import type { ChartProfile } from './geometry/chartProfile';
import {
  buildDetailedShapes,
  buildSegmentShapes,
  buildTraceShapes,
  findReference,
} from './geometry/profileShapes';
import { clampToRange } from './geometry/scale';
import type { Size } from './geometry/shapes';
import { buildTimeLabels } from './geometry/timeAxis';
import type { Viewport } from './geometry/viewport';
import {
  calculateWindowStart,
  createCanvasViewport,
  type LiveProgress,
} from './geometry/zoomWindow';
import { ReferenceLabel } from './ReferenceLabel';
import { ChartSurface } from './surface/ChartSurface';
import { SvgSurface } from './surface/SvgSurface';
import { useChartColors } from './useChartColors';

interface LayerProps {
  profile: ChartProfile;
  viewport: Viewport;
}

function ProfileLayer({ profile, viewport, isDetailed }: LayerProps & { isDetailed: boolean }) {
  const colors = useChartColors();
  const buildShapes = isDetailed ? buildDetailedShapes : buildSegmentShapes;
  const { width, height } = viewport;
  return (
    <>
      <ChartSurface shapes={buildShapes(profile, viewport, colors)} width={width} height={height} />
      {isDetailed && <AxisLabels labels={buildTimeLabels(viewport)} width={width} />}
    </>
  );
}

function RecentTraceLayer({ profile, viewport, recentSamples }: LayerProps & LiveProgress) {
  const colors = useChartColors();
  // The lines start at the profile's last sample, so that they join those of the layer below.
  const startSec = profile.timeline.length - 1;
  const samples = [profile.timeline[startSec], ...recentSamples];
  const shapes = buildTraceShapes(
    (timeSec) => samples[timeSec - startSec],
    profile.ftpW,
    { ...viewport, timeRange: [startSec, startSec + samples.length] },
    colors,
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgSurface shapes={shapes} width={viewport.width} height={viewport.height} />
    </View>
  );
}

interface LivePlotProps extends LiveProgress, Size {
  /** The visible duration, at most that of `profile`. */
  windowSec: number;
  /** Adds the ridden lines, the FTP line and the time axis. */
  isDetailed: boolean;
}

/**
 * Skia draws `profile` once, on a canvas that is wider than the plot. Each second only translates
 * that canvas and extends two short SVG lines, so its cost is the same at any point of a ride.
 */
export function LivePlot({
  profile,
  recentSamples,
  windowSec,
  isDetailed,
  width,
  height,
}: LivePlotProps) {
  const plotHeight = Math.max(1, isDetailed ? height - AXIS_HEIGHT : height);
  const viewport = useMemo(
    () => createCanvasViewport(profile, windowSec, { width, height: plotHeight }),
    [profile, windowSec, width, plotHeight],
  );
  const cursorSec = profile.timeline.length + recentSamples.length;
  const windowX = viewport.toX(calculateWindowStart(cursorSec, windowSec, profile.durationSec));
  const cursorX = Math.round(viewport.toX(cursorSec) - windowX);

  return (
    <View testID={isDetailed ? 'main-plot' : 'strip-plot'} style={styles.window}>
      <View style={{ width: viewport.width, transform: [{ translateX: -Math.round(windowX) }] }}>
        <ProfileLayer profile={profile} viewport={viewport} isDetailed={isDetailed} />
        {isDetailed && (
          <RecentTraceLayer profile={profile} viewport={viewport} recentSamples={recentSamples} />
        )}
      </View>
      {isDetailed && <ReferenceLabel side="right" {...findReference(profile, viewport)} />}
      <ChartCursor x={clampToRange(cursorX, [1, width - 1])} height={plotHeight} />
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
