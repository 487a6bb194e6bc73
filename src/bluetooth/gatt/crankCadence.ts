import { MAX_READINGS } from '@/domain/ride/ride';

/** Both fields are uint16. `eventTime` is in 1/1024 s units and wraps every 64 s. */
export interface CrankEvent {
  revolutionCount: number;
  eventTime: number;
}

const MS_PER_TICK = 1000 / 1024;
/** Without a new event for this long, the cranks have stopped. */
const STOP_TIMEOUT_MS = 3000;
/** After this long, `eventTime` may have wrapped more than once. */
const BASELINE_TIMEOUT_MS = 60_000;
/** An event interval that exceeds the arrival interval by more than this is a counter reset. */
const MAX_DELIVERY_DELAY_MS = 5000;

const subtractUint16 = (minuend: number, subtrahend: number) => (minuend - subtrahend) & 0xffff;

/** Returns undefined when `event` can only serve as a new baseline. */
function calculateCadence(previous: CrankEvent, event: CrankEvent, arrivalIntervalMs: number) {
  const eventIntervalMs = subtractUint16(event.eventTime, previous.eventTime) * MS_PER_TICK;
  const revolutionCount = subtractUint16(event.revolutionCount, previous.revolutionCount);
  const cadence = (revolutionCount * 60_000) / eventIntervalMs;
  const isValid =
    cadence <= MAX_READINGS.cadence &&
    arrivalIntervalMs < BASELINE_TIMEOUT_MS &&
    eventIntervalMs < arrivalIntervalMs + MAX_DELIVERY_DELAY_MS;
  return isValid ? cadence : undefined;
}

/** Derives cadence in rpm from the crank events of one connection. */
export function createCadenceTracker() {
  let previous: (CrankEvent & { timestampMs: number }) | undefined;
  let cadence: number | undefined;

  return (event: CrankEvent, timestampMs: number): number | undefined => {
    previous ??= { ...event, timestampMs };
    const arrivalIntervalMs = timestampMs - previous.timestampMs;
    const isCadenceStale = arrivalIntervalMs >= STOP_TIMEOUT_MS;
    if (event.revolutionCount === previous.revolutionCount) {
      if (isCadenceStale) cadence = 0;
      return cadence;
    }
    cadence =
      calculateCadence(previous, event, arrivalIntervalMs) ??
      (isCadenceStale ? undefined : cadence);
    previous = { ...event, timestampMs };
    return cadence;
  };
}
