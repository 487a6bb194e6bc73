import { HEART_RATE_COLOR, ZONE_COLORS } from '@/theme/palettes';
import { useTheme } from '@/theme/useTheme';
import type { ChartColors } from './geometry/profileShapes';

export function useChartColors(): ChartColors {
  const { colors } = useTheme();
  return {
    zones: ZONE_COLORS,
    background: colors.card,
    foreground: colors.text,
    muted: colors.secondary,
    heartRate: HEART_RATE_COLOR,
  };
}
