import { systemClock } from '../systemClock';

/**
 * Until the result is called, keeps `systemClock` on time in a hidden tab and asks before the tab
 * closes. A browser runs a hidden page's timers as rarely as once a minute, but not a worker's.
 */
export function startBackgroundExecution(): () => void {
  const worker = new Worker('/timer-worker.js');
  worker.onmessage = systemClock.runOverdueTimers;
  const reportVisibility = () => worker.postMessage({ isPageHidden: document.hidden });
  reportVisibility();

  const abortController = new AbortController();
  const { signal } = abortController;
  document.addEventListener('visibilitychange', reportVisibility, { signal });
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });

  return () => {
    abortController.abort();
    worker.terminate();
  };
}
