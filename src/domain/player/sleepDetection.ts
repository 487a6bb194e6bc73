import type { PlayerState } from './playerState';
import { getExpiryMs } from './readingWindow';
import { pauseTimer } from './rideTimer';
import { isTimerRunning } from './selectors';

/** A busy thread can delay an event by this much. */
const MAX_EVENT_DELAY_MS = 10_000;

/** A strap alone does not count: no reading of it could end the pause that its dropout causes. */
function hasPedallingReadings({ sensors, nowMs }: PlayerState): boolean {
  return Math.max(getExpiryMs(sensors.powerW), getExpiryMs(sensors.cadence)) > nowMs;
}

/**
 * Pauses the ride at its previous event if the system has slept between that and `timestampMs`.
 * A system that is awake delivers notifications at once, and timers within `maxTimerDelayMs`.
 */
export function pauseIfSlept(
  state: PlayerState,
  timestampMs: number,
  maxTimerDelayMs: number,
): PlayerState {
  const overdueMs = timestampMs - state.nowMs - MAX_EVENT_DELAY_MS;
  if (overdueMs <= 0 || !isTimerRunning(state)) return state;
  if (state.trainerStatus !== 'absent') return pauseTimer(state, 'auto');
  // Where timers can be suspended, a sensor's dropout causes the same gap as a sleep.
  if (maxTimerDelayMs === Infinity) return state;
  if (hasPedallingReadings(state)) return pauseTimer(state, 'auto');
  return overdueMs > maxTimerDelayMs ? pauseTimer(state, 'manual') : state;
}
