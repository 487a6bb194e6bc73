import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { useRideState } from '../controller/useRideController';
import { usePlayerLayout } from '../layout/playerLayout';
import { MetricLabel } from './MetricLabel';
import { LiveDigits, PlayerText } from './PlayerText';
import { PowerGauge } from './PowerGauge';

const TARGET_SIZE_RATIO = 0.56;
/** Both unit symbols, and the least space between the two numbers. */
const RESERVED_WIDTH = 52;

function SegmentAverage() {
  const averageW = useRideState((state) => state.segmentAvgPowerW);
  const isFreeRide = useRideState(({ mode }) => mode === 'free_ride');
  return (
    averageW !== null && (
      <PlayerText
        variant="caption"

        isTabular
        style={styles.average}
      >
        {`${isFreeRide ? 'Average' : 'Segment avg'} ${averageW} W`}
      </PlayerText>
    )
  );
}

export function PowerCard() {
  const { cardPadding, metricsWidth, powerFontSize, isLandscape } = usePlayerLayout();
  const powerWidth =
    (metricsWidth - 2 * cardPadding.paddingHorizontal - RESERVED_WIDTH) / (1 + TARGET_SIZE_RATIO);
  return (
    <Card style={[styles.card, cardPadding, isLandscape && styles.growing]}>
      <Row>
        <MetricLabel label="Power · 3 s" metric="powerW" />
        <SegmentAverage />
      </Row>
      <Row align="flex-end" justify="space-between">
        <Row align="baseline" gap="xs">
          <LiveDigits
            testID="power-value"
            selectValue={(state) => state.powerW}
            maxFontSize={powerFontSize}
            maxWidth={powerWidth}
          />
          <PlayerText variant="detail">W</PlayerText>
        </Row>
        <Column align="flex-end" style={{ paddingBottom: powerFontSize * 0.08 }}>
          <PlayerText variant="overline">Target</PlayerText>
          <Row align="baseline" gap="xs">
            <LiveDigits
              testID="target-power-value"
              tone="accent"
              selectValue={(state) => state.targetPowerW}
              maxFontSize={powerFontSize * TARGET_SIZE_RATIO}
              maxWidth={powerWidth * TARGET_SIZE_RATIO}
            />
            <PlayerText variant="detail">W</PlayerText>
          </Row>
        </Column>
      </Row>
      <PowerGauge />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, justifyContent: 'space-evenly' },
  growing: { flexGrow: 1.5 },
  average: { position: 'absolute', right: 0 },
});
