import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { Tone } from '@/theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `secondary` for `detail`, `caption` and `overline`, otherwise to `text`. */
  tone?: Tone;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for a value that changes. The metric variants always do. */
  isTabular?: boolean;
  headingLevel?: 1 | 2 | 3;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['detail', 'caption', 'overline'];
const TABULAR_VARIANTS: readonly TextVariant[] = ['heroMetric', 'metric', 'smallMetric'];

export function Text({
  variant = 'body',
  tone,
  align,
  isTabular,
  headingLevel,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const color = colors[tone ?? (SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'text')];
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      style={[
        styles[variant],
        (isTabular ?? TABULAR_VARIANTS.includes(variant)) && styles.tabular,
        { color, textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, tabular: { fontVariant: ['tabular-nums'] } });
