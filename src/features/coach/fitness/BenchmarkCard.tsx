import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { LoadResponse } from '@/domain/contract/plan';
import { BENCHMARK_BANDS } from '@/domain/load/fitnessScore';
import { formatCount } from '@/domain/units';
import { RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { WeeklyHoursCard } from '../overview/WeeklyHoursCard';

function BenchmarkScale({ score, band }: Pick<LoadResponse, 'score' | 'band'>) {
  const { colors } = useTheme();
  return (
    <Column gap="xs" aria-hidden>
      <Row style={styles.scale}>
        {BENCHMARK_BANDS.map(({ label, minScore, maxScore }) => (
          <View
            key={label}
            style={[
              styles.band,
              {
                flex: maxScore - minScore + 1,
                backgroundColor: label === band.label ? colors.accent : colors.track,
              },
            ]}
          />
        ))}
        <View style={[styles.marker, { left: `${score}%`, backgroundColor: colors.text }]} />
      </Row>
      <Row justify="space-between">
        <Text variant="caption">{BENCHMARK_BANDS[0].label}</Text>
        <Text variant="caption">{BENCHMARK_BANDS.at(-1)!.label}</Text>
      </Row>
    </Column>
  );
}

export function BenchmarkCard({ load: { score, band, isEstimated } }: { load: LoadResponse }) {
  const [isEditingHours, setIsEditingHours] = useState(false);
  const nextBand = BENCHMARK_BANDS.find(({ minScore }) => minScore > score);
  return (
    <>
      <Card isTinted>
        <Row gap="md" align="flex-end">
          <Figure
            label={isEstimated ? 'Estimated score' : 'Fitness score'}
            term="score"
            variant="metric"
            value={score}
            unit="of 100"
          />
          <Column fill>
            <Text variant="cardTitle" tone="accent" align="right">
              {band.label}
            </Text>
            {nextBand && (
              <Text variant="detail" align="right">
                {formatCount(nextBand.minScore - score, 'point')} to {nextBand.label.toLowerCase()}
              </Text>
            )}
          </Column>
        </Row>
        <BenchmarkScale score={score} band={band} />
        {isEstimated && (
          <Button
            label="Change my weekly hours"
            variant="plain"
            isCompact
            aria-expanded={isEditingHours}
            onPress={() => setIsEditingHours(!isEditingHours)}
          />
        )}
      </Card>
      {isEditingHours && <WeeklyHoursCard onAnswered={() => setIsEditingHours(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  scale: { height: 18, gap: 2 },
  band: { height: 8, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    width: 4,
    height: '100%',
    marginLeft: -2,
    borderRadius: RADIUS.pill,
  },
});
