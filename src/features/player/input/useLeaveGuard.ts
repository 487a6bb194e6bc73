import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

/** Keeps the player open on a back button or gesture, and calls `onLeaveAttempt` instead. */
export function useLeaveGuard(onLeaveAttempt: () => void) {
  usePreventRemove(true, onLeaveAttempt);

  // The browser's Back bypasses usePreventRemove. The Navigation API can cancel it once per user
  // interaction. Where it cannot, the ride goes on and InterruptedRideBanner leads back to it.
  const cancelTraversal = useEffectEvent((event: NavigateEvent) => {
    if (event.navigationType !== 'traverse' || !event.cancelable) return;
    event.preventDefault();
    onLeaveAttempt();
  });

  useEffect(() => {
    if (!('navigation' in globalThis)) return;
    const listener = (event: NavigateEvent) => cancelTraversal(event);
    navigation.addEventListener('navigate', listener);
    return () => navigation.removeEventListener('navigate', listener);
  }, []);
}
