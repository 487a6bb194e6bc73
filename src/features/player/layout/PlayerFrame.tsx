import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { calculatePlayerLayout, PlayerLayoutContext, type PlayerLayout } from './playerLayout';

/** Fills the window inside its safe area, and provides the layout for that space. */
export function PlayerFrame({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [layout, setLayout] = useState<PlayerLayout | null>(null);
  return (
    <View
      role="main"
      testID="player"
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, SPACE.xs),
          paddingBottom: Math.max(insets.bottom, SPACE.sm),
          paddingLeft: Math.max(insets.left, GUTTER),
          paddingRight: Math.max(insets.right, GUTTER),
        },
      ]}
    >
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setLayout(calculatePlayerLayout(nativeEvent.layout))}
      >
        {layout && <PlayerLayoutContext value={layout}>{children}</PlayerLayoutContext>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A double click on Start, or a missed button, would otherwise select text for the whole ride.
  frame: { flex: 1, userSelect: 'none' },
  fill: { flex: 1 },
});
