import { useEffect, useEffectEvent } from 'react';
import type { LeaveAttemptHandler } from './useBrowserLeaveGuard';

/**
 * Guards closing the tab, and the browser's Back, which bypasses `usePreventRemove`. Cancelling
 * Back needs the Navigation API, which allows it once per user interaction.
 */
export function useBrowserLeaveGuard(isEnabled: boolean, onLeaveAttempt: LeaveAttemptHandler) {
  const reportLeaveAttempt = useEffectEvent(onLeaveAttempt);

  useEffect(() => {
    if (!isEnabled) return;
    const abortController = new AbortController();
    const options = { signal: abortController.signal };

    function cancelTraversal(event: NavigateEvent) {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      const { key } = event.destination;
      reportLeaveAttempt(() => {
        abortController.abort();
        navigation.traverseTo(key);
      });
    }

    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    window.navigation?.addEventListener('navigate', cancelTraversal, options);
    return () => abortController.abort();
  }, [isEnabled]);
}
