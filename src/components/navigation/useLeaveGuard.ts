import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useBrowserLeaveGuard, type LeaveAttemptHandler } from './useBrowserLeaveGuard';

/** While enabled, a back button or gesture calls `onLeaveAttempt` and the screen stays open. */
export function useLeaveGuard(isEnabled: boolean, onLeaveAttempt: LeaveAttemptHandler) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data }) => onLeaveAttempt(() => navigation.dispatch(data.action)));
  useBrowserLeaveGuard(useIsFocused() && isEnabled, onLeaveAttempt);
}
