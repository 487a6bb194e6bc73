import { calculateFlatRoadSpeed } from '../ride/flatRoadSpeed';
import type { Sample } from '../ride/ride';
import { appendReading, getSecondAverage, type ReadingWindow } from './readingWindow';
import type { SensorReading } from './sensorReading';

/** The metrics that the player shows as 3-second averages. */
export const LIVE_METRICS = ['powerW', 'hr', 'cadence'] as const;
export type LiveMetric = (typeof LIVE_METRICS)[number];

export type Sensors = Record<
  LiveMetric | 'speedMs' | 'meterPowerW' | 'trainerPowerW',
  ReadingWindow
>;

export const INITIAL_SENSORS: Sensors = {
  powerW: [],
  hr: [],
  cadence: [],
  speedMs: [],
  meterPowerW: [],
  trainerPowerW: [],
};

export function addSensorReading(sensors: Sensors, reading: SensorReading): Sensors {
  const { timestampMs, measurement, deviceType, trainerPowerW } = reading;
  const meterPowerW = deviceType === 'power' ? measurement.powerW : undefined;
  return {
    powerW: appendReading(sensors.powerW, timestampMs, measurement.powerW),
    hr: appendReading(sensors.hr, timestampMs, measurement.hr),
    cadence: appendReading(sensors.cadence, timestampMs, measurement.cadence),
    speedMs: appendReading(sensors.speedMs, timestampMs, measurement.speedMs),
    meterPowerW: appendReading(sensors.meterPowerW, timestampMs, meterPowerW),
    trainerPowerW: appendReading(sensors.trainerPowerW, timestampMs, trainerPowerW),
  };
}

/** Returns the measured fields of the sample for the second that ends at `endMs`. */
export function sampleSensors(sensors: Sensors, endMs: number): Omit<Sample, 't' | 'targetPowerW'> {
  const sampleMetric = (metric: LiveMetric) => {
    const value = getSecondAverage(sensors[metric], endMs);
    return value === null ? null : Math.round(value);
  };
  const powerW = sampleMetric('powerW');
  const measuredSpeedMs = getSecondAverage(sensors.speedMs, endMs);
  // Speed is a mandatory FTMS field, so a trainer that does not measure it sends zero.
  const speedMs =
    powerW === null ? measuredSpeedMs : measuredSpeedMs || calculateFlatRoadSpeed(powerW);
  return {
    powerW,
    hr: sampleMetric('hr'),
    cadence: sampleMetric('cadence'),
    speedMs: speedMs === null ? null : Math.round(speedMs * 1000) / 1000,
  };
}
