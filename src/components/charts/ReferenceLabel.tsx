import { StyleSheet } from 'react-native';
import { SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { MAX_LABEL_FONT_SCALE } from './AxisLabels';

/** Names the reference line at `y`, from just above its left end. */
export function ReferenceLabel({ y, text }: { y: number; text: string }) {
  const { colors } = useTheme();
  const top = Math.max(0, y - TEXT_VARIANTS.caption.lineHeight - 1);
  return (
    <Text
      aria-hidden
      variant="caption"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, { top, backgroundColor: colors.card }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: 0,
    paddingRight: SPACE.xs,
    borderTopRightRadius: SPACE.xs,
    borderBottomRightRadius: SPACE.xs,
    userSelect: 'none',
  },
});
