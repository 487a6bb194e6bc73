import { usePreventRemove } from 'expo-router/react-navigation';
import { Platform } from 'react-native';

const PLAYER_PATH = '/ride/player';

/** Keeps the player open on a back button or gesture, and calls `onLeaveAttempt` instead. */
export function useLeaveGuard(onLeaveAttempt: () => void) {
  usePreventRemove(true, () => {
    // A browser has already left the player's history entry when the router is asked.
    if (Platform.OS === 'web' && !location.pathname.endsWith(PLAYER_PATH)) history.forward();
    onLeaveAttempt();
  });
}
