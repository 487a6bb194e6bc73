import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Palette, Tone } from '@/theme/palettes';
import { MAX_FONT_SCALE, MIN_HEIGHT, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'accent' | 'neutral' | 'danger' | 'plain' | 'plainDanger';

const VARIANTS: Record<ButtonVariant, { surface?: keyof Palette; tone: Tone }> = {
  accent: { surface: 'accent', tone: 'onAccent' },
  neutral: { surface: 'control', tone: 'text' },
  danger: { surface: 'dangerTint', tone: 'danger' },
  plain: { tone: 'accent' },
  plainDanger: { tone: 'danger' },
};

/** The surface of neutral buttons. A tinted container sets one that stands out from its tint. */
export const NeutralSurfaceContext = createContext(VARIANTS.neutral.surface);

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has at most one `accent` button. */
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** A 44-point pill, for headers and rows. */
  isCompact?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'neutral',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const neutralSurface = use(NeutralSurfaceContext);
  const { tone } = VARIANTS[variant];
  const surface = variant === 'neutral' ? neutralSurface : VARIANTS[variant].surface;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: surface && colors[surface] },
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text
        variant={isCompact ? 'label' : 'strong'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.header : MAX_FONT_SCALE.button}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'isCompact' | 'isBusy'> & { icon: LucideIcon };

/** A round button that shows only `icon`; screen readers announce `label`. */
export function IconButton({ label, variant = 'neutral', icon, style, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const { surface, tone } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.round, { backgroundColor: surface && colors[surface] }, style]}
      {...props}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
  },
  compact: { minHeight: MIN_HEIGHT.control, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
  round: {
    width: MIN_HEIGHT.control,
    height: MIN_HEIGHT.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
