import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/theme/palettes';
import { MIN_HEIGHT, SPACE } from '@/theme/tokens';
import { showExplanation } from './dialog';
import { Row } from './Flex';
import { GLOSSARY, type GlossaryTerm } from './glossary';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const MISSING_VALUE = '—';

interface FigureProps {
  label: string;
  value: string | number | null;
  unit?: string;
  variant?: 'heroMetric' | 'metric' | 'smallMetric';
  tone?: Tone;
  /** Makes the figure a button that explains the term. */
  term?: GlossaryTerm;
  /** Identifies the value alone, without label or unit. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled number. Figures in a `Row` share its width equally. */
export function Figure({
  label,
  value,
  unit,
  variant = 'smallMetric',
  tone,
  term,
  testID,
  style,
}: FigureProps) {
  const content = (
    <>
      <Row gap="xs">
        <Text variant="overline" style={styles.label}>
          {label}
        </Text>
        {term && <Icon icon={Info} tone="secondary" size={12} />}
      </Row>
      <Row align="baseline" wrap style={styles.quantity}>
        <Text variant={variant} tone={tone} testID={testID}>
          {value ?? MISSING_VALUE}
        </Text>
        {unit !== undefined && value !== null && <Text variant="detail">{unit}</Text>}
      </Row>
    </>
  );
  return term ? (
    <Touchable
      accessibilityHint="Explains this figure"
      onPress={() => showExplanation(GLOSSARY[term])}
      style={[styles.figure, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={[styles.figure, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, minHeight: MIN_HEIGHT.control },
  label: { flexShrink: 1 },
  quantity: { columnGap: SPACE.xs },
});
