import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type SpaceName } from '@/theme/tokens';

interface FlexProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent, and lets text inside wrap. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: FlexProps) {
  return (
    <View
      style={[
        fill && styles.fill,
        wrap && styles.wrap,
        { gap: gap && SPACE[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ align = 'center', style, ...props }: FlexProps) {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
