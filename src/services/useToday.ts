import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { LocalDate } from '@/domain/calendar';
import { useServices } from './services';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The device's date, read at each render and when the app returns to the foreground. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () =>
    dayjs(clock.getEpochMs()).format('YYYY-MM-DD'),
  );
}
