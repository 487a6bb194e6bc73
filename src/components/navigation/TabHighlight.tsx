import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';
import { RADIUS } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface TabHighlightProps {
  tabIndex: number;
  tabCount: number;
}

/** The pill behind the selected tab. It uses `Animated` to keep Reanimated out of the first load. */
export function TabHighlight({ tabIndex, tabCount }: TabHighlightProps) {
  const { colors } = useTheme();
  const [animatedIndex] = useState(() => new Animated.Value(tabIndex));
  const [tabWidth, setTabWidth] = useState(0);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) return animatedIndex.setValue(tabIndex);
      Animated.spring(animatedIndex, {
        toValue: tabIndex,
        speed: 20,
        bounciness: 4,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [animatedIndex, tabIndex]);

  return (
    <Animated.View
      aria-hidden
      onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width)}
      style={[
        styles.highlight,
        {
          width: `${100 / tabCount}%`,
          backgroundColor: colors.accentTint,
          transform: [{ translateX: Animated.multiply(animatedIndex, tabWidth) }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
});
