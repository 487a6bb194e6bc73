import { StyleSheet, View } from 'react-native';
import { SPACE, TEXT_VARIANTS } from '@/theme/tokens';
import { Text } from '../ui/Text';
import type { Range } from './geometry/scale';
import type { AxisLabel } from './geometry/timeAxis';

export const AXIS_HEIGHT = TEXT_VARIANTS.caption.lineHeight + SPACE.xs;
export const MAX_LABEL_FONT_SCALE = 1.2;
const LABEL_BOX_WIDTH = 72;
const CHARACTER_WIDTH = 6.5;

/** Returns whether `label` lies wholly within `[minX, maxX]`. */
export function isLabelWithin({ x, text }: AxisLabel, [minX, maxX]: Range): boolean {
  return Math.min(x - minX, maxX - x) >= (text.length * CHARACTER_WIDTH) / 2;
}

/** A horizontal axis. A label that would cross an edge is omitted. */
export function AxisLabels({ labels, width }: { labels: readonly AxisLabel[]; width: number }) {
  const visibleLabels = labels.filter((label) => isLabelWithin(label, [0, width]));
  return (
    <View aria-hidden style={[styles.axis, { width }]}>
      {visibleLabels.map(({ x, text }, index) => (
        <Text
          key={index}
          variant="caption"
          align="center"
          isTabular
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.label, { left: x - LABEL_BOX_WIDTH / 2 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT, overflow: 'hidden' },
  label: { position: 'absolute', bottom: 0, width: LABEL_BOX_WIDTH, userSelect: 'none' },
});
