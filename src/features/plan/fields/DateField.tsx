import dayjs from 'dayjs';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getWeekdayName, localDateSchema, type LocalDate } from '@/domain/calendar';
import { DateInput, type DateInputProps } from './DateInput';

export type DateRange = Pick<DateInputProps, 'minDate' | 'maxDate'>;

export function isDateInRange(date: LocalDate, { minDate, maxDate }: DateRange): boolean {
  return localDateSchema.safeParse(date).success && date >= minDate && date <= maxDate;
}

export function DateField({ error, ...props }: DateInputProps & { error?: string }) {
  const isValid = isDateInRange(props.value, props);
  const [minText, maxText] = [props.minDate, props.maxDate].map((date) =>
    dayjs(date).format('D MMM YYYY'),
  );
  const message = isValid ? error : `Choose a date from ${minText} to ${maxText}.`;
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" wrap>
        <Column>
          <Text variant="label">{props.label}</Text>
          {isValid && <Text variant="detail">{getWeekdayName(props.value)}</Text>}
        </Column>
        <DateInput {...props} />
      </Row>
      {message !== undefined && (
        <Text role="alert" variant="detail" tone="danger">
          {message}
        </Text>
      )}
    </Column>
  );
}
