import { Platform } from 'react-native';
import { createPolledClock } from '@/bluetooth/timers';
import { createContinuousTime } from './continuousTime';

const getUptimeMs = () => performance.now();
const getEpochMs = () => Date.now();

/** A browser runs a hidden page's timers as rarely as this. */
const THROTTLED_TIMER_INTERVAL_MS = 60_000;

// A phone or a tablet suspends a hidden app or page altogether, while its rider carries on.
const isComputer = Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;

/** In a hidden browser tab, `backgroundExecution.web.ts` runs this clock's overdue timers. */
export const systemClock = createPolledClock({
  // React Native's performance.now() stops whenever a locked phone sleeps, also during a ride.
  getMonotonicMs:
    Platform.OS === 'web' ? getUptimeMs : createContinuousTime(getUptimeMs, getEpochMs),
  getEpochMs,
  maxTimerDelayMs: isComputer ? THROTTLED_TIMER_INTERVAL_MS : undefined,
  scheduleTimeout(callback, delayMs) {
    // setTimeout truncates its delay, which would make the timer fire early.
    const timeoutId = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timeoutId);
  },
});
