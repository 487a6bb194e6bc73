import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { countDaysBetween, getWeekdayName, shiftDate, type LocalDate } from '@/domain/calendar';

interface DateStepperProps {
  date: LocalDate;
  /** The earliest date that can be chosen. */
  today: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateStepper({ date, today, onChange }: DateStepperProps) {
  const dayName = ['Today', 'Tomorrow'][countDaysBetween(today, date)] ?? getWeekdayName(date);
  return (
    <Row gap="sm">
      <IconButton
        label="Previous day"
        icon={ChevronLeft}
        disabled={date <= today}
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Column fill>
        <Text variant="strong" align="center" aria-live="polite">
          {dayName}, {dayjs(date).format('D MMMM')}
        </Text>
      </Column>
      <IconButton
        label="Next day"
        icon={ChevronRight}
        onPress={() => onChange(shiftDate(date, 1))}
      />
    </Row>
  );
}
