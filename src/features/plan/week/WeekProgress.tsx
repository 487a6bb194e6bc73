import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PlanWeek } from '@/domain/contract/plan';

export function WeekProgress({ week: { doneTss, remainingTss, targetTss } }: { week: PlanWeek }) {
  return (
    <Column gap="sm">
      <Row justify="space-between" align="baseline" wrap>
        <Row gap="xs" align="baseline">
          <Text variant="smallMetric" testID="done-tss">
            {doneTss}
          </Text>
          <Text variant="detail">of {targetTss} TSS</Text>
        </Row>
        {remainingTss > 0 && (
          <Text variant="detail">{`${remainingTss} ${doneTss > 0 ? 'more ' : ''}scheduled`}</Text>
        )}
      </Row>
      <ProgressBar label="Weekly target ridden" fraction={doneTss / Math.max(targetTss, 1)} />
    </Column>
  );
}
