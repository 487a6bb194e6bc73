import { StyleSheet } from 'react-native';
import { SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { Text } from '../ui/Text';
import { MAX_LABEL_FONT_SCALE } from './AxisLabels';

interface ReferenceLabelProps {
  y: number;
  text: string;
  side?: 'left' | 'right';
}

/** Names the reference line at `y`, from just above one of its ends. */
export function ReferenceLabel({ y, text, side = 'left' }: ReferenceLabelProps) {
  const top = Math.max(0, y - TEXT_VARIANTS.caption.lineHeight - 1);
  return (
    <Text
      aria-hidden
      variant="caption"
      tone="text"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, { top, [side]: SPACE.xs }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', userSelect: 'none' } });
