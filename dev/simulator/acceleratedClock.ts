import type { Clock } from '@/domain/clock';

/**
 * The most simulated time that one task covers. Promises settle only between tasks, so it must be
 * shorter than the app's shortest timeout.
 */
const MAX_STEP_MS = 2000;

interface Timer {
  dueMs: number;
  callback: () => void;
}

interface AcceleratedClock extends Clock {
  setSpeed: (speed: number) => void;
}

/**
 * A clock whose monotonic time runs at a multiple of `realClock`. Time never passes a timer that
 * has not run, so a slow render delays the simulation and does not look like a sensor dropout.
 * The date is not accelerated, so no ride is dated in the future.
 */
export function createAcceleratedClock(realClock: Clock): AcceleratedClock {
  /** Sorted by `dueMs`. */
  let timers: Timer[] = [];
  let speed = 1;
  let anchor = { simulatedMs: 0, realMs: realClock.getMonotonicMs() };
  let runningTimer: Timer | undefined;
  let cancelRealTimeout: (() => void) | undefined;

  const getUnboundedMs = () =>
    Math.floor(anchor.simulatedMs + (realClock.getMonotonicMs() - anchor.realMs) * speed);
  const getMonotonicMs = () =>
    runningTimer?.dueMs ?? Math.min(getUnboundedMs(), timers[0]?.dueMs ?? Infinity);

  function moveAnchor(simulatedMs: number) {
    anchor = { simulatedMs, realMs: realClock.getMonotonicMs() };
  }

  function scheduleRealTimeout() {
    if (runningTimer) return;
    cancelRealTimeout?.();
    const [nextTimer] = timers;
    if (!nextTimer) return;
    const realDelayMs = Math.max(0, Math.ceil((nextTimer.dueMs - getUnboundedMs()) / speed));
    cancelRealTimeout = realClock.scheduleTimeout(runDueTimers, realDelayMs);
  }

  function runDueTimers() {
    const limitMs = getMonotonicMs() + MAX_STEP_MS;
    if (getUnboundedMs() > limitMs) moveAnchor(limitMs);
    const endMs = Math.min(limitMs, getUnboundedMs());
    try {
      while (timers[0] && timers[0].dueMs <= endMs) {
        runningTimer = timers.shift();
        runningTimer?.callback();
      }
    } finally {
      runningTimer = undefined;
      scheduleRealTimeout();
    }
  }

  return {
    getMonotonicMs,
    getEpochMs: realClock.getEpochMs,
    scheduleTimeout(callback, delayMs) {
      const timer = { dueMs: getMonotonicMs() + Math.max(0, Math.ceil(delayMs)), callback };
      timers.splice(timers.findLastIndex(({ dueMs }) => dueMs <= timer.dueMs) + 1, 0, timer);
      if (timers[0] === timer) scheduleRealTimeout();
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    },
    setSpeed(nextSpeed) {
      moveAnchor(getMonotonicMs());
      speed = nextSpeed;
      scheduleRealTimeout();
    },
  };
}
