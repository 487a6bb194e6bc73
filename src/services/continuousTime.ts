/** A smaller decrease of the offset is jitter between the two readings. */
const MIN_CLOCK_CHANGE_MS = 1000;

/**
 * Returns a monotonic clock that, unlike `getUptimeMs`, also counts the time that the device
 * sleeps. Sleep is what `getEpochMs` gains on `getUptimeMs`, so setting the system time forward
 * counts as sleep. Setting it back has no effect.
 */
export function createContinuousTime(getUptimeMs: () => number, getEpochMs: () => number) {
  let referenceOffsetMs = getEpochMs() - getUptimeMs();
  let totalSleepMs = 0;
  return function getContinuousMs(): number {
    const uptimeMs = getUptimeMs();
    const offsetChangeMs = getEpochMs() - uptimeMs - referenceOffsetMs;
    if (offsetChangeMs > 0 || offsetChangeMs < -MIN_CLOCK_CHANGE_MS) {
      referenceOffsetMs += offsetChangeMs;
      totalSleepMs += Math.max(0, offsetChangeMs);
    }
    return uptimeMs + totalSleepMs;
  };
}
