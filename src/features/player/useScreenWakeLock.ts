import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const WAKE_LOCK_TAG = 'player';

/** The system may refuse the lock, as in battery-saver mode. The ride does not depend on it. */
function ignoreRefusal() {}

export function useScreenWakeLock() {
  useEffect(() => {
    const acquireLock = () => void activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreRefusal);
    acquireLock();
    // A browser releases the lock whenever the tab is hidden.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') acquireLock();
    });
    return () => {
      subscription.remove();
      deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreRefusal);
    };
  }, []);
}
