import { createPolledClock } from '@/bluetooth/timers';

/** In a hidden browser tab, `backgroundExecution.web.ts` runs this clock's overdue timers. */
export const systemClock = createPolledClock({
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    // setTimeout truncates its delay, which would make the timer fire early.
    const timeoutId = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timeoutId);
  },
});
