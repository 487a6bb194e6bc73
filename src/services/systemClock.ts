import { Platform } from 'react-native';
import { createPolledClock } from '@/bluetooth/timers';
import { createContinuousTime } from './continuousTime';

const getUptimeMs = () => performance.now();
const getEpochMs = () => Date.now();

/** In a hidden browser tab, `backgroundExecution.web.ts` runs this clock's overdue timers. */
export const systemClock = createPolledClock({
  // React Native's performance.now() stops whenever a locked phone sleeps, also during a ride.
  getMonotonicMs:
    Platform.OS === 'web' ? getUptimeMs : createContinuousTime(getUptimeMs, getEpochMs),
  getEpochMs,
  scheduleTimeout(callback, delayMs) {
    // setTimeout truncates its delay, which would make the timer fire early.
    const timeoutId = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timeoutId);
  },
});
