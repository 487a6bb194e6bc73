import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showExplanation } from '@/components/ui/dialog';
import { Column, Row } from '@/components/ui/Flex';
import { GLOSSARY } from '@/components/ui/glossary';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/calendar';
import type { PlanWeek } from '@/domain/contract/plan';
import { SPACE } from '@/theme/tokens';
import { formatWeekDates } from '../planText';
import { WeekProgress } from './WeekProgress';

interface WeekSummaryCardProps {
  week: PlanWeek;
  onSelectWeek: (weekStartDate: LocalDate) => void;
}

export function WeekSummaryCard({ week, onSelectWeek }: WeekSummaryCardProps) {
  const [latestChange] = week.changes;
  const getStepProps = (weekStartDate: LocalDate | null) => ({
    disabled: weekStartDate === null,
    onPress: () => weekStartDate && onSelectWeek(weekStartDate),
  });
  return (
    <Card isTinted>
      <Row style={styles.navigator}>
        <IconButton
          label="Previous week"
          icon={ChevronLeft}
          variant="plain"
          {...getStepProps(week.previousWeekStartDate)}
        />
        <Column fill>
          <Text variant="label" align="center">
            {formatWeekDates(week.weekStartDate)}
          </Text>
        </Column>
        <IconButton
          label="Next week"
          icon={ChevronRight}
          variant="plain"
          {...getStepProps(week.nextWeekStartDate)}
        />
      </Row>
      <Touchable accessibilityHint="Explains TSS" onPress={() => showExplanation(GLOSSARY.tss)}>
        <Column gap="sm">
          <WeekProgress week={week} />
          <Text variant="detail">{week.targetReason}</Text>
        </Column>
      </Touchable>
      {latestChange && week.period === 'current' && (
        <Row gap="sm" role="status">
          <Icon icon={RefreshCw} tone="accent" size={16} />
          <Column fill>
            <Text variant="detail" tone="text">
              {latestChange.text}
            </Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ navigator: { margin: -SPACE.md } });
