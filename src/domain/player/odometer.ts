import { MAX_READINGS } from '../ride/ride';
import { SENSOR_TIMEOUT_MS } from './readingWindow';
import type { SensorReading } from './sensorReading';

const MAX_COUNTER_STEP_M = (MAX_READINGS.speedMs * SENSOR_TIMEOUT_MS) / 1000;

/** Follows the trainer's distance counter while that works, and integrates speed otherwise. */
export interface Odometer {
  distanceM: number;
  counterM: number;
  counterTimestampMs: number;
  /** The distance by speed since the counter last changed. */
  uncountedM: number;
}

export function createOdometer(distanceM = 0): Odometer {
  return { distanceM, counterM: 0, counterTimestampMs: -Infinity, uncountedM: 0 };
}

function hasWorkingCounter(odometer: Odometer, nowMs: number): boolean {
  const { counterM, counterTimestampMs, uncountedM } = odometer;
  const isFrozen = counterM === 0 || uncountedM > MAX_COUNTER_STEP_M;
  return !isFrozen && nowMs - counterTimestampMs < SENSOR_TIMEOUT_MS;
}

/** A counter that resets, jumps or advances during a pause only sets the next baseline. */
export function addCounterReading(
  odometer: Odometer,
  { timestampMs, measurement: { distanceM: counterM } }: SensorReading,
  isTimerRunning: boolean,
): Odometer {
  if (counterM === undefined) return odometer;
  const stepM = counterM - odometer.counterM;
  const isRidden =
    isTimerRunning &&
    hasWorkingCounter(odometer, timestampMs) &&
    stepM > 0 &&
    stepM <= MAX_COUNTER_STEP_M;
  return {
    distanceM: odometer.distanceM + (isRidden ? stepM : 0),
    counterM,
    counterTimestampMs: timestampMs,
    uncountedM: stepM === 0 ? odometer.uncountedM : 0,
  };
}

export function addRiddenSecond(
  odometer: Odometer,
  speedMs: number | null,
  endMs: number,
): Odometer {
  if (!speedMs) return odometer;
  const { distanceM } = odometer;
  if (!hasWorkingCounter(odometer, endMs)) return { ...odometer, distanceM: distanceM + speedMs };
  const uncountedM = odometer.uncountedM + speedMs;
  // Once the counter proves to be frozen, the distance that it missed is added.
  const missedM = uncountedM > MAX_COUNTER_STEP_M ? uncountedM : 0;
  return { ...odometer, uncountedM, distanceM: distanceM + missedM };
}
