import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { useProfileStore } from '@/storage/profileStore';
import { ThemeContext, THEMES } from './useTheme';

/** Resolves the rider's theme setting, for the app and for the system's own surfaces. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const themeSetting = useProfileStore((profile) => profile.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeSetting === 'system' ? systemThemeName : themeSetting];

  // Date pickers, share sheets and the sign-in browser follow this.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
