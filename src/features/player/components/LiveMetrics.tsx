import { StyleSheet } from 'react-native';
import type { Metric } from '@/bluetooth/deviceManager';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { formatClockTime, formatDistance } from '@/domain/units';
import { useProfileStore } from '@/storage/profileStore';
import type { Tone } from '@/theme/palettes';
import { useRideState } from '../controller/useRideController';
import { usePlayerLayout } from '../layout/playerLayout';
import { MetricLabel } from './MetricLabel';
import { LiveDigits, PlayerText, type ValueSelector } from './PlayerText';
import { PowerCard } from './PowerCard';

const UNIT_WIDTH = 34;
const ENDING_SOON_SEC = 5;

interface TileProps {
  label: string;
  metric?: Metric;
  unit?: string;
  tone?: Tone;
  selectValue: ValueSelector;
  testID: string;
}

function Tile({ label, metric, unit, ...digitsProps }: TileProps) {
  const { cardPadding, metricsWidth, gap, tileFontSize, textScale } = usePlayerLayout();
  const contentWidth = (metricsWidth - gap) / 2 - 2 * cardPadding.paddingHorizontal;
  return (
    <Card accessible style={[styles.tile, cardPadding]}>
      <MetricLabel label={label} metric={metric} />
      <Row align="baseline" gap="xs">
        <LiveDigits
          maxFontSize={tileFontSize}
          maxWidth={contentWidth - (unit ? UNIT_WIDTH * textScale : 0)}
          {...digitsProps}
        />
        {unit !== undefined && <PlayerText variant="detail">{unit}</PlayerText>}
      </Row>
    </Card>
  );
}

function SegmentTimeTile() {
  const isEndingSoon = useRideState((state) => state.segmentRemainingSec <= ENDING_SOON_SEC);
  return (
    <Tile
      label="Segment left"
      testID="segment-remaining-value"
      tone={isEndingSoon ? 'accent' : 'text'}
      selectValue={(state) => formatClockTime(state.segmentRemainingSec)}
    />
  );
}

function DistanceTile() {
  const units = useProfileStore((profile) => profile.units);
  return (
    <Tile
      label="Distance"
      testID="distance-value"
      unit={formatDistance(0, units).unit}
      selectValue={(state) => formatDistance(state.distanceM, units).value}
    />
  );
}

function ElapsedTimeTile() {
  const label = useRideState(({ mode, totalDurationSec }) =>
    mode === 'workout' ? `Total · ${formatClockTime(totalDurationSec)}` : 'Total',
  );
  return (
    <Tile
      label={label}
      testID="elapsed-time-value"
      selectValue={(state) => formatClockTime(state.elapsedSec)}
    />
  );
}

export function LiveMetrics() {
  const { gap, isLandscape } = usePlayerLayout();
  const isFreeRide = useRideState(({ mode }) => mode === 'free_ride');
  const rowStyle = { gap, flexGrow: isLandscape ? 1 : 0 };
  return (
    <>
      <PowerCard />
      <Row align="stretch" style={rowStyle}>
        <Tile
          label="Heart rate"
          metric="hr"
          unit="bpm"
          testID="heart-rate-value"
          selectValue={(state) => state.hr}
        />
        <Tile
          label="Cadence"
          metric="cadence"
          unit="rpm"
          testID="cadence-value"
          selectValue={(state) => state.cadence}
        />
      </Row>
      <Row align="stretch" style={rowStyle}>
        {isFreeRide ? <DistanceTile /> : <SegmentTimeTile />}
        <ElapsedTimeTile />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, gap: 0, justifyContent: 'center' } });
