import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MISSING_VALUE } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import {
  compareWithTarget,
  type IntervalResult,
  listIntervalResults,
} from '@/domain/ride/intervalResults';
import type { LapResult } from '@/domain/ride/ride';
import { formatClockTime, formatSignedInteger } from '@/domain/units';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const COLLAPSED_ROW_COUNT = 6;

const formatPower = (powerW: number | null) => (powerW === null ? MISSING_VALUE : `${powerW} W`);

function describeAttempt({ riddenSec, plannedSec, avgHr }: IntervalResult): string {
  const plannedText = riddenSec < plannedSec ? ` of ${formatClockTime(plannedSec)}` : '';
  return `${formatClockTime(riddenSec)}${plannedText}${avgHr === null ? '' : ` · ${avgHr} bpm`}`;
}

function DeviationText(interval: IntervalResult) {
  const comparison = compareWithTarget(interval);
  if (!comparison) return null;
  const { deviationPct, isOnTarget } = comparison;
  return (
    <Text variant="caption" tone={isOnTarget ? 'success' : 'warning'}>
      {isOnTarget ? 'On target' : `${formatSignedInteger(deviationPct)} %`}
    </Text>
  );
}

function IntervalRow({ interval }: { interval: IntervalResult }) {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="row"
      gap="sm"
      align="flex-start"
      style={[styles.row, { borderColor: colors.track }]}
    >
      <Column role="rowheader" fill>
        <Text variant="label">{interval.label || 'Interval'}</Text>
        <Text variant="caption">{describeAttempt(interval)}</Text>
      </Column>
      <Text role="cell" variant="detail" align="right" isTabular style={styles.number}>
        {formatPower(interval.avgTargetPowerW)}
      </Text>
      <Column role="cell" align="flex-end" style={styles.number}>
        <Text variant="label" isTabular>
          {formatPower(interval.avgPowerW)}
        </Text>
        <DeviationText {...interval} />
      </Column>
    </Row>
  );
}

export function IntervalTableCard({ laps }: { laps: LapResult[] }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const intervals = listIntervalResults(laps);
  if (intervals.length === 0) return null;
  return (
    <Card>
      <Column role="table" aria-label="Target and actual power of each interval">
        <Row role="row" gap="sm">
          <Text role="columnheader" variant="overline" style={styles.name}>
            Interval
          </Text>
          {['Target', 'Actual'].map((heading) => (
            <Text
              key={heading}
              role="columnheader"
              variant="overline"
              align="right"
              style={styles.number}
            >
              {heading}
            </Text>
          ))}
        </Row>
        {intervals.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((interval) => (
          <IntervalRow key={interval.startT} interval={interval} />
        ))}
      </Column>
      {intervals.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${intervals.length} intervals`}
          aria-expanded={isExpanded}
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: StyleSheet.hairlineWidth },
  name: { flex: 1 },
  number: { minWidth: 64 },
});
