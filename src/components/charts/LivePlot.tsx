import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { LiveLine, LiveTranslation } from '../live/liveElements';
import { AXIS_HEIGHT, AxisLabels, isLabelWithin } from './AxisLabels';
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

interface LayerProps {
  store: StoreApi<LiveProgress>;
  profile: ChartProfile;
  viewport: Viewport;
}

function SegmentLayer({ profile, viewport }: Omit<LayerProps, 'store'>) {
  const shapes = buildSegmentShapes(profile, viewport, useChartColors());
  return <ChartSurface shapes={shapes} width={viewport.width} height={viewport.height} />;
}

function DetailedLayers({ store, profile, viewport }: LayerProps) {
  const colors = useChartColors();
  const size = { width: viewport.width, height: viewport.height };
  return (
    <>
      <ChartSurface shapes={buildDetailedShapes(profile, viewport, colors)} {...size} />
      {listRiddenLines(profile, viewport, colors).map((line) => (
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

interface TimeAxisProps extends Omit<LayerProps, 'profile'> {
  selectWindowX: (progress: LiveProgress) => number;
  windowWidth: number;
}

/** Omits the labels that an edge of the window would cut. */
function TimeAxis({ store, viewport, selectWindowX, windowWidth }: TimeAxisProps) {
  const labels = useMemo(() => buildTimeLabels(viewport), [viewport]);
  const visibleLabels = useStore(
    store,
    useShallow((progress) => {
      const windowX = selectWindowX(progress);
      return labels.filter((label) => isLabelWithin(label, [windowX, windowX + windowWidth]));
    }),
  );
  return <AxisLabels labels={visibleLabels} width={viewport.width} />;
}

interface LivePlotProps extends Size {
  store: StoreApi<LiveProgress>;
  /** The visible duration, at most that of the profile. */
  windowSec: number;
  /** Adds the ridden lines, the time axis and the FTP line, labelled to the right of `width`. */
  isDetailed: boolean;
}

/**
 * Skia draws each profile once, on a canvas that is wider than the plot. Time only translates
 * that canvas and extends two short SVG lines, so its cost is the same at any point of a ride.
 */
export function LivePlot({ store, windowSec, isDetailed, width, height }: LivePlotProps) {
  const profile = useStore(store, (progress) => progress.profile);
  const plotHeight = Math.max(1, isDetailed ? height - AXIS_HEIGHT : height);
  const viewport = useMemo(
    () => createCanvasViewport(profile, windowSec, { width, height: plotHeight }),
    [profile, windowSec, width, plotHeight],
  );

  function selectWindowX(progress: LiveProgress) {
    const startSec = calculateWindowStart(getCursorSec(progress), windowSec, profile.durationSec);
    return viewport.toX(startSec);
  }

  function selectCursorX(progress: LiveProgress) {
    const cursorX = viewport.toX(getCursorSec(progress)) - selectWindowX(progress);
    return clampToRange(Math.round(cursorX), [1, width - 1]);
  }

  return (
    <View>
      <View
        testID={isDetailed ? 'main-plot' : 'strip-plot'}
        style={[styles.window, { width, height }]}
      >
        <LiveTranslation
          store={store}
          selectValue={(progress) => -Math.round(selectWindowX(progress))}
        >
          {isDetailed ? (
            <>
              <DetailedLayers store={store} profile={profile} viewport={viewport} />
              <TimeAxis
                store={store}
                viewport={viewport}
                selectWindowX={selectWindowX}
                windowWidth={width}
              />
            </>
          ) : (
            <SegmentLayer profile={profile} viewport={viewport} />
          )}
        </LiveTranslation>
        <LiveTranslation store={store} selectValue={selectCursorX}>
          <ChartCursor x={0} height={plotHeight} />
        </LiveTranslation>
      </View>
      {isDetailed && <ReferenceLabel {...findReference(profile, viewport)} />}
    </View>
  );
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
