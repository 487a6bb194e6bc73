import { BlurView } from 'expo-blur';
import * as Haptics from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { MAX_WIDTH, RADIUS, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BottomFade } from './BottomFade';
import { TabHighlight } from './TabHighlight';
import { useTabBarGeometry } from './useBottomClearance';

export function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { colors, isDark } = useTheme();
  const { isCompact, height, bottomOffset, clearance } = useTabBarGeometry();

  function selectTab({ key, name }: (typeof state.routes)[number]) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (event.defaultPrevented) return;
    if (Platform.OS !== 'web') void Haptics.selectionAsync();
    // A field saves itself on blur, and a phone keeps the focus when a button is pressed.
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.container, { paddingBottom: bottomOffset }]}>
      <BottomFade height={clearance} />
      <View
        style={[styles.bar, isCompact && styles.compactBar, { height, borderColor: colors.track }]}
      >
        {/* Android can blur only a wrapped target view, so its bar is opaque. */}
        {Platform.OS !== 'android' && (
          <BlurView
            intensity={52}
            tint={isDark ? 'dark' : 'light'}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.surface,
            { backgroundColor: Platform.OS === 'android' ? colors.card : colors.glass },
          ]}
        >
          <View role="tablist" style={styles.tabs}>
            <TabHighlight tabIndex={state.index} tabCount={state.routes.length} />
            {state.routes.map((route, index) => {
              const { title, tabBarIcon } = descriptors[route.key]!.options;
              const isSelected = index === state.index;
              const tone = isSelected ? 'accent' : 'secondary';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  aria-label={title}
                  aria-selected={isSelected}
                  onPress={() => selectTab(route)}
                  style={[styles.tab, isCompact && styles.compactTab]}
                >
                  {tabBarIcon?.({ focused: isSelected, color: colors[tone], size: 22 })}
                  <Text
                    variant="tabLabel"
                    tone={tone}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.15}
                  >
                    {title}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.xl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: MAX_WIDTH.dialog,
    borderRadius: RADIUS.pill,
    borderWidth: 0.75,
    overflow: 'hidden',
  },
  compactBar: { maxWidth: 560 },
  surface: { flex: 1, padding: SPACE.xs },
  tabs: { flex: 1, flexDirection: 'row' },
  compactTab: { flexDirection: 'row', gap: SPACE.sm },
  tab: {
    flex: 1,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
