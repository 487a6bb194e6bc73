import { StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from '@/theme/tokens';
import { Text } from '../ui/Text';
import { MAX_LABEL_FONT_SCALE } from './AxisLabels';

/** A plot leaves this much space on its right, so that the label covers no data. */
export const REFERENCE_LABEL_WIDTH = 30;

/** Names the reference line at `y`, with one line of `text` above it and one below. */
export function ReferenceLabel({ y, text }: { y: number; text: string }) {
  return (
    <Text
      aria-hidden
      variant="caption"
      align="right"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[styles.label, { top: Math.max(0, y - TEXT_VARIANTS.caption.lineHeight) }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', right: 0, userSelect: 'none' } });
