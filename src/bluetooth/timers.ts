import type { Clock } from '@/domain/clock';

export interface PolledClock extends Clock {
  runOverdueTimers: () => void;
}

/**
 * iOS suspends timers in the background and browsers throttle them in hidden tabs, but both still
 * deliver notifications. Calling `runOverdueTimers` from each notification keeps timeouts running.
 */
export function createPolledClock(clock: Clock): PolledClock {
  const timers = new Set<{ dueMs: number; run: () => void }>();
  return {
    ...clock,
    scheduleTimeout(callback, delayMs) {
      const timer = {
        dueMs: clock.getMonotonicMs() + delayMs,
        run: () => {
          cancelTimer();
          callback();
        },
      };
      const cancelTimeout = clock.scheduleTimeout(timer.run, delayMs);
      function cancelTimer() {
        timers.delete(timer);
        cancelTimeout();
      }
      timers.add(timer);
      return cancelTimer;
    },
    runOverdueTimers() {
      const nowMs = clock.getMonotonicMs();
      for (const timer of timers) if (timer.dueMs < nowMs) timer.run();
    },
  };
}

/** Resolves after `delayMs` or when `signal` aborts. A `delayMs` of 0 or less needs no timer. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs <= 0 || signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const cancelTimeout = clock.scheduleTimeout(finishWait, delayMs);
    signal?.addEventListener('abort', finishWait);
    function finishWait() {
      cancelTimeout();
      signal?.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

/** Resolves to undefined unless `promise` settles within `timeoutMs`. */
export function raceWithTimeout<T>(clock: Clock, promise: Promise<T>, timeoutMs: number) {
  return new Promise<T | undefined>((resolve, reject) => {
    const cancelTimeout = clock.scheduleTimeout(() => resolve(undefined), timeoutMs);
    void promise.then(resolve, reject).finally(cancelTimeout);
  });
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}
