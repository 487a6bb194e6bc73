/** A smaller decrease of the offset is jitter between the two readings. */
const MIN_CLOCK_CHANGE_MS = 1000;

/** Bluetooth notifications wake a riding phone every second, so a larger increase is not sleep. */
const MAX_SLEEP_MS = 20_000;

/**
 * Returns a monotonic clock that, unlike `getUptimeMs`, also counts the time that the device
 * sleeps between two readings: what `getEpochMs` gains on `getUptimeMs`, up to `MAX_SLEEP_MS`. A
 * larger gain, like any loss, is taken as a change of the system time and has no effect.
 */
export function createContinuousTime(getUptimeMs: () => number, getEpochMs: () => number) {
  let referenceOffsetMs = getEpochMs() - getUptimeMs();
  let totalSleepMs = 0;
  return function getContinuousMs(): number {
    const uptimeMs = getUptimeMs();
    const offsetChangeMs = getEpochMs() - uptimeMs - referenceOffsetMs;
    if (offsetChangeMs > 0 || offsetChangeMs < -MIN_CLOCK_CHANGE_MS) {
      referenceOffsetMs += offsetChangeMs;
      if (offsetChangeMs <= MAX_SLEEP_MS) totalSleepMs += Math.max(0, offsetChangeMs);
    }
    return uptimeMs + totalSleepMs;
  };
}
