export interface Clock {
  /** Milliseconds from an arbitrary origin; unaffected by changes of the system time. */
  getMonotonicMs: () => number;
  /** Milliseconds since the Unix epoch. Use it for dates only, never for durations. */
  getEpochMs: () => number;
  /** Calls `callback` once after `delayMs` of monotonic time. The result cancels the call. */
  scheduleTimeout: (callback: () => void, delayMs: number) => () => void;
  /** The longest that a timer is late unless the system sleeps. A phone has no such limit. */
  maxTimerDelayMs?: number;
}
