import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { QueryCacheProvider } from '@/api/QueryCacheProvider';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useServices } from '@/services/services';
import { useStorageStatus } from '@/storage/persistedStore';
import { useTheme } from '@/theme/useTheme';
import { startBackgroundWork } from './backgroundWork';
import { SingleTabGate } from './SingleTabGate';
import { useStorageFaultDialog } from './useStorageFaultDialog';

void SplashScreen.preventAutoHideAsync();

/** Stays true once the stores of the first bundle have loaded, also while a later one loads. */
function useHasHydrated(): boolean {
  const [hasHydrated, setHasHydrated] = useState(false);
  // A route creates its stores while it renders, which must not update this component.
  const isReady = useStorageStatus(({ hydratingCount }) => hasHydrated || hydratingCount === 0);
  if (isReady && !hasHydrated) setHasHydrated(true);
  return isReady;
}

export function AppShell() {
  return (
    useHasHydrated() && (
      <SingleTabGate>
        <RootStack />
      </SingleTabGate>
    )
  );
}

function RootStack() {
  const services = useServices();
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useStorageFaultDialog();

  useEffect(() => {
    SplashScreen.hide();
    return startBackgroundWork(services);
  }, [services]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <QueryCacheProvider queryClient={services.api.queryClient}>
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            gestureEnabled: route.name !== 'ride/player',
            // From iOS 26, a drag to the right across a chart would otherwise close the screen.
            fullScreenGestureEnabled: false,
          })}
        />
      </QueryCacheProvider>
      <OverlayHost />
    </ThemeProvider>
  );
}
