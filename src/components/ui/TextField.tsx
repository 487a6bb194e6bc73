import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_HEIGHT, RADIUS, SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as in a search or message field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  unit?: string;
  /** A 44-point control at the end of the field. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  unit,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.danger : isFocused ? colors.accent : colors.control;
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row
        gap="sm"
        style={[
          styles.box,
          Boolean(trailing) && styles.boxWithTrailing,
          { backgroundColor: colors.control, borderColor },
        ]}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          // Only iOS makes the highlight behind selected text translucent itself.
          selectionColor={Platform.OS === 'android' ? `${colors.accent}55` : colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...props}
        />
        {unit !== undefined && <Text tone="secondary">{unit}</Text>}
        {trailing}
      </Row>
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="detail">{hint}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderCurve: 'continuous',
    borderWidth: 1,
  },
  boxWithTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_HEIGHT.button - 2,
    paddingVertical: SPACE.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The border of the box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
