import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IsTabScreenContext } from './useBottomClearance';

export function TabScene({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <IsTabScreenContext value>
      <View style={[styles.scene, Platform.OS === 'web' && !isFocused && styles.hiddenOnWeb]}>
        {children}
      </View>
    </IsTabScreenContext>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // An inactive tab stays mounted; this removes its controls from the keyboard's tab order.
  hiddenOnWeb: { visibility: 'hidden' },
});
