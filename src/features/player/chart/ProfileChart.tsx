import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ChartFrame } from '@/components/charts/ChartFrame';
import type { Size } from '@/components/charts/geometry/shapes';
import { calculateZoomDuration } from '@/components/charts/geometry/zoomWindow';
import { LivePlot } from '@/components/charts/LivePlot';
import { REFERENCE_LABEL_WIDTH } from '@/components/charts/ReferenceLabel';
import { Column } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import { useRideState } from '../controller/useRideController';
import { usePlayerLayout } from '../layout/playerLayout';
import { useLiveProgressStore } from './useLiveProgressStore';

function LivePlots({ isZoomed, width, height }: Size & { isZoomed: boolean }) {
  const { gap, stripHeight } = usePlayerLayout();
  const store = useLiveProgressStore();
  const segments = useRideState((state) => state.segments);
  const totalSec = useStore(store, ({ profile }) => profile.durationSec);
  const mainWidth = width - REFERENCE_LABEL_WIDTH;
  const zoomSec = Math.min(calculateZoomDuration(segments, mainWidth), totalSec);
  return (
    <Column style={{ gap }}>
      <LivePlot
        store={store}
        isDetailed
        windowSec={isZoomed ? zoomSec : totalSec}
        width={mainWidth}
        height={height - gap - stripHeight}
      />
      <LivePlot
        store={store}
        isDetailed={false}
        windowSec={isZoomed ? totalSec : zoomSec}
        width={width}
        height={stripHeight}
      />
    </Column>
  );
}

interface ProfileChartProps {
  /** Whether the large plot is the zoomed one and the strip shows the whole workout. */
  isZoomed: boolean;
  onSwap: () => void;
}

export function ProfileChart({ isZoomed, onSwap }: ProfileChartProps) {
  const segment = useRideState((state) => state.segment);
  const segmentCount = useRideState((state) => state.segments.length);
  const summary = `Workout profile, segment ${segment.index + 1} of ${segmentCount}: ${segment.label}`;
  return (
    <Touchable
      testID="profile-chart"
      aria-label={`${summary}. ${isZoomed ? 'Show the whole workout' : 'Zoom in'}`}
      onPress={onSwap}
      style={styles.chart}
    >
      <ChartFrame>{(size) => <LivePlots isZoomed={isZoomed} {...size} />}</ChartFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({ chart: { flex: 1 } });
