import { MIN_HEIGHT, RADIUS, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import type { DateInputProps } from './DateInput';

export function DateInput({ label, value, minDate, maxDate, onChange }: DateInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      required
      value={value}
      min={minDate}
      max={maxDate}
      onChange={({ target }) => onChange(target.value)}
      style={{
        minHeight: MIN_HEIGHT.button,
        padding: `0 ${SPACE.md}px`,
        border: 'none',
        borderRadius: RADIUS.control,
        backgroundColor: colors.control,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `${TEXT_VARIANTS.body.fontSize}px -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif`,
      }}
    />
  );
}
