import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/useTheme';

export function ChartCursor({ x, height }: { x: number; height: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.cursor,
        { height, backgroundColor: colors.text, transform: [{ translateX: x }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({ cursor: { position: 'absolute', top: 0, left: -1, width: 2 } });
