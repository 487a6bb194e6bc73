import dayjs from 'dayjs';
import { Text } from '@/components/ui/Text';
import { countDaysBetween, formatCalendarDate } from '@/domain/calendar';
import { useToday } from '@/services/useToday';

/** Dates the exchanges below it, whose replies say "today" and "tomorrow". */
export function DayLabel({ timestamp }: { timestamp: string }) {
  const today = useToday();
  const date = dayjs(timestamp).format('YYYY-MM-DD');
  return (
    <Text variant="caption" tone="secondary" align="center">
      {['Today', 'Yesterday'][countDaysBetween(date, today)] ??
        formatCalendarDate(date, today, 'dddd D MMMM')}
    </Text>
  );
}
