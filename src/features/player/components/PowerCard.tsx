import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { RideState } from '../controller/rideController';
import { usePlayerLayout } from '../layout/playerLayout';
import { MetricLabel } from './MetricLabel';
import { LiveDigits, LiveValue, PlayerText } from './PlayerText';
import { PowerGauge } from './PowerGauge';

const TARGET_SIZE_RATIO = 0.56;
/** Both unit symbols, and the least space between the two numbers. */
const RESERVED_WIDTH = 52;

function describeAverage({ mode, segmentAvgPowerW }: RideState): string {
  if (segmentAvgPowerW === null) return '';
  return `${mode === 'free_ride' ? 'Average' : 'Segment avg'} ${segmentAvgPowerW} W`;
}

export function PowerCard() {
  const { cardPadding, metricsWidth, powerFontSize, isLandscape } = usePlayerLayout();
  const powerWidth =
    (metricsWidth - 2 * cardPadding.paddingHorizontal - RESERVED_WIDTH) / (1 + TARGET_SIZE_RATIO);
  return (
    <Card style={[styles.card, cardPadding, isLandscape && styles.growing]}>
      <Row>
        <MetricLabel label="Power · 3 s" metric="powerW" />
        <PlayerText variant="caption" align="right" isTabular style={styles.average}>
          <LiveValue selectValue={describeAverage} />
        </PlayerText>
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
  average: { flex: 1 },
});
