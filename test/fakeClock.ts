import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Clock } from '@/domain/clock';

export interface FakeClock extends Clock {
  /** Runs the timers due within `durationMs` in order, and settles promises after each. */
  advance: (durationMs: number) => Promise<void>;
  /** Holds back timers while time passes, as iOS does for an app in the background. */
  suspendTimers: () => void;
  /** Overdue timers run in the next `advance`. */
  resumeTimers: () => void;
  /** Changes the system time; monotonic time is unaffected. */
  setEpochMs: (epochMs: number) => void;
  /** The same time, with timers that `suspendTimers` does not hold back: for fake peripherals. */
  peripheralClock: Clock;
}

interface Timer {
  dueMs: number;
  callback: () => void;
  isSuspendable: boolean;
}

export function createFakeClock(initialEpochMs = Date.UTC(2026, 0, 5, 12)): FakeClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let epochOffsetMs = initialEpochMs;
  let isSuspended = false;

  const createClock = (isSuspendable: boolean): Clock => ({
    getMonotonicMs: () => monotonicMs,
    getEpochMs: () => epochOffsetMs + monotonicMs,
    scheduleTimeout(callback, delayMs) {
      const timer = { dueMs: monotonicMs + Math.max(0, delayMs), callback, isSuspendable };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  });

  function findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueMs > endMs || (isSuspended && timer.isSuspendable)) continue;
      if (!nextTimer || timer.dueMs < nextTimer.dueMs) nextTimer = timer;
    }
    return nextTimer;
  }

  return {
    ...createClock(true),
    peripheralClock: createClock(false),
    async advance(durationMs) {
      const endMs = monotonicMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        monotonicMs = Math.max(monotonicMs, timer.dueMs);
        timer.callback();
        await flushPromises();
      }
      monotonicMs = endMs;
    },
    suspendTimers() {
      isSuspended = true;
    },
    resumeTimers() {
      isSuspended = false;
    },
    setEpochMs(epochMs) {
      epochOffsetMs = epochMs - monotonicMs;
    },
  };
}
