import { StyleSheet } from 'react-native';
import { MIN_HEIGHT, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Two to four exclusive choices, side by side. */
export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      style={[styles.group, { backgroundColor: colors.control }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              isSelected && { backgroundColor: colors.accentTint, borderColor: colors.accent },
            ]}
          >
            <Text variant="label" tone={isSelected ? 'accent' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.control },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_HEIGHT.control,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
