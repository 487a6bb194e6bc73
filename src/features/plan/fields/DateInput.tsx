import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { LocalDate } from '@/domain/calendar';
import { useTheme } from '@/theme/useTheme';

export interface DateInputProps {
  label: string;
  value: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  /** On web, a typed date can be empty or out of range. */
  onChange: (date: LocalDate) => void;
}

/** The platform's date picker. */
export function DateInput({ label, value, minDate, maxDate, onChange }: DateInputProps) {
  const { colors, isDark } = useTheme();
  const pickerProps = {
    value: dayjs(value).toDate(),
    minimumDate: dayjs(minDate).toDate(),
    maximumDate: dayjs(maxDate).toDate(),
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  };
  return Platform.OS === 'android' ? (
    <Button
      label={dayjs(value).format('ddd D MMM YYYY')}
      accessibilityHint={`Changes the ${label.toLowerCase()}`}
      icon={Calendar}
      isCompact
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  ) : (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      accentColor={colors.accent}
      themeVariant={isDark ? 'dark' : 'light'}
    />
  );
}
