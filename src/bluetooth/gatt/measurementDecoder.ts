import type { Measurement } from '@/domain/player/sensorReading';
import { MAX_READINGS } from '@/domain/ride/ride';
import { CHARACTERISTICS } from './characteristics';
import { createCadenceTracker } from './crankCadence';
import { decodeIndoorBikeData } from './indoorBikeData';
import {
  decodeCscMeasurement,
  decodeHeartRate,
  decodePowerMeasurement,
  type CrankFrame,
} from './sensorFrames';

type MeasurementDecoder = (bytes: Uint8Array, timestampMs: number) => Measurement;

/** Inclusive. Every "unavailable" sentinel (all ones, 32767 W, 0 bpm) is outside its range. */
const VALID_RANGES: readonly [key: keyof Measurement, min: number, max: number][] = [
  ['powerW', 0, MAX_READINGS.powerW],
  ['cadence', 0, MAX_READINGS.cadence],
  ['hr', 1, MAX_READINGS.hr],
  ['speedMs', 0, MAX_READINGS.speedMs],
  ['distanceM', 0, 0xfffffe],
];

function pickValidValues(measurement: Measurement): Measurement {
  const validValues: Measurement = {};
  for (const [key, min, max] of VALID_RANGES) {
    const value = measurement[key];
    if (value !== undefined && value >= min && value <= max) validValues[key] = value;
  }
  return validValues;
}

function createCrankDecoder(decodeFrame: (bytes: Uint8Array) => CrankFrame): MeasurementDecoder {
  const trackCadence = createCadenceTracker();
  return (bytes, timestampMs) => {
    const { powerW, crankEvent } = decodeFrame(bytes);
    return pickValidValues({
      powerW,
      cadence: crankEvent && trackCadence(crankEvent, timestampMs),
    });
  };
}

/** The decoder never throws. It keeps crank state, so create one per connection. */
export function createMeasurementDecoder(characteristicUuid: number): MeasurementDecoder {
  switch (characteristicUuid) {
    case CHARACTERISTICS.indoorBikeData.uuid:
      return (bytes) => pickValidValues(decodeIndoorBikeData(bytes));
    case CHARACTERISTICS.heartRateMeasurement.uuid:
      return (bytes) => pickValidValues({ hr: decodeHeartRate(bytes) });
    case CHARACTERISTICS.powerMeasurement.uuid:
      return createCrankDecoder(decodePowerMeasurement);
    case CHARACTERISTICS.cscMeasurement.uuid:
      return createCrankDecoder(decodeCscMeasurement);
    default:
      throw new RangeError(
        `characteristicUuid must identify a measurement, received 0x${characteristicUuid.toString(16)}`,
      );
  }
}
