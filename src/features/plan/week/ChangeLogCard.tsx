import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getWeekdayName } from '@/domain/calendar';
import type { PlanWeek } from '@/domain/contract/plan';

export function ChangeLogCard({ changes }: Pick<PlanWeek, 'changes'>) {
  if (changes.length === 0) return null;
  return (
    <Card title="What changed">
      {changes.map(({ date, text }, index) => (
        <Column key={index}>
          {date !== changes[index - 1]?.date && (
            <Text variant="caption">On {getWeekdayName(date)}</Text>
          )}
          <Text variant="detail" tone="text">
            {text}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
