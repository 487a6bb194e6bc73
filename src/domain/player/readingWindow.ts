export const SENSOR_TIMEOUT_MS = 5000;
const AVERAGE_WINDOW_MS = 3000;

/** A second without a reading records the previous reading if that is younger than this. */
const SAMPLE_HOLD_MS = 3000;

interface TimedValue {
  timestampMs: number;
  value: number;
}

/** One metric's readings of the three seconds up to its newest reading, oldest first. */
export type ReadingWindow = readonly TimedValue[];

function calculateMeanValue(readings: ReadingWindow): number {
  return readings.reduce((sum, { value }) => sum + value, 0) / readings.length;
}

function listReadingsAfter(readings: ReadingWindow, startMs: number): ReadingWindow {
  return readings.filter(({ timestampMs }) => timestampMs > startMs);
}

export function appendReading(
  readings: ReadingWindow,
  timestampMs: number,
  value: number | undefined,
): ReadingWindow {
  if (value === undefined) return readings;
  return [...listReadingsAfter(readings, timestampMs - AVERAGE_WINDOW_MS), { timestampMs, value }];
}

/** Returns the time from which the metric counts as missing. */
export function getExpiryMs(readings: ReadingWindow): number {
  return (readings.at(-1)?.timestampMs ?? -Infinity) + SENSOR_TIMEOUT_MS;
}

/** Returns the rounded 3-second mean, which holds until the next reading or `getExpiryMs`. */
export function getLiveAverage(readings: ReadingWindow, nowMs: number): number | null {
  if (nowMs >= getExpiryMs(readings)) return null;
  const newestMs = readings.at(-1)!.timestampMs;
  const intervalMs = (newestMs - readings[0]!.timestampMs) / Math.max(1, readings.length - 1);
  // A reading covers the interval before it, and counts if most of that is in the window. At
  // 1 Hz this selects three readings whether jitter puts a fourth just inside or just outside.
  const startMs = newestMs - AVERAGE_WINDOW_MS + intervalMs / 2;
  return Math.round(calculateMeanValue(listReadingsAfter(readings, startMs)));
}

/** Returns the unrounded value to record for the second that ends at `endMs`. */
export function getSecondAverage(readings: ReadingWindow, endMs: number): number | null {
  const newestReading = readings.at(-1);
  if (!newestReading || endMs - newestReading.timestampMs >= SAMPLE_HOLD_MS) return null;
  const secondReadings = listReadingsAfter(readings, endMs - 1000);
  return secondReadings.length > 0 ? calculateMeanValue(secondReadings) : newestReading.value;
}
