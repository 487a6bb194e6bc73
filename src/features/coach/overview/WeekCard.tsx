import dayjs from 'dayjs';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import type { PlanWeek } from '@/domain/contract/plan';
import { formatRelativeWeek } from '@/features/plan/planText';
import { WeekProgress } from '@/features/plan/week/WeekProgress';
import { CATEGORY_COLORS } from '@/theme/palettes';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { listBarParts, type BarPart } from './weekBars';

const MAX_BAR_HEIGHT = 64;
/** Keeps the bars of an easy week low. */
const MIN_FULL_SCALE_TSS = 80;

function DayBar({ parts, pointsPerTss }: { parts: BarPart[]; pointsPerTss: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, parts.length === 0 && { backgroundColor: colors.control }]}>
      {parts.map(({ key, tss, category, isDone }) => (
        <View
          key={key}
          style={{
            height: tss * pointsPerTss,
            backgroundColor: category ? CATEGORY_COLORS[category] : colors.accent,
            opacity: isDone ? 1 : 0.45,
          }}
        />
      ))}
    </View>
  );
}

export function WeekCard({ week, today }: { week: PlanWeek; today: LocalDate }) {
  const title = formatRelativeWeek(week.weekStartDate, today);
  const bars = week.days.map((day) => ({ date: day.date, parts: listBarParts(day) }));
  const dailyTotals = bars.map(({ parts }) => parts.reduce((total, { tss }) => total + tss, 0));
  const pointsPerTss = MAX_BAR_HEIGHT / Math.max(MIN_FULL_SCALE_TSS, ...dailyTotals);
  const message =
    week.changes.find(({ date }) => date === today) ?? week.notices[0] ?? week.changes[0];
  return (
    <TouchableCard
      aria-label={`${title}: ${week.doneTss} of ${week.targetTss} TSS ridden. Open the weekly plan`}
      testID="week-card"
      onPress={() => router.navigate('/coach/plan')}
    >
      <Row justify="space-between">
        <Text variant="overline">{title}</Text>
        <Icon icon={ChevronRight} tone="secondary" />
      </Row>
      <WeekProgress week={week} />
      <Row gap="sm" align="flex-end">
        {bars.map(({ date, parts }) => (
          <Column key={date} fill gap="xs">
            <DayBar parts={parts} pointsPerTss={pointsPerTss} />
            <Text
              variant={date === today ? 'label' : 'detail'}
              tone={date === today ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {dayjs(date).format('ddd')}
            </Text>
          </Column>
        ))}
      </Row>
      {message && <Text variant="detail">{message.text}</Text>}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SPACE.xs,
    flexDirection: 'column-reverse',
    borderRadius: SPACE.sm,
    overflow: 'hidden',
  },
});
