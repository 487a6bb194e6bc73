export type DeviceType = 'trainer' | 'power' | 'hr' | 'cadence';

/** The valid fields of one notification. An absent field was not in the frame. */
export interface Measurement {
  powerW?: number;
  cadence?: number;
  hr?: number;
  speedMs?: number;
  /** The device's own cumulative counter. */
  distanceM?: number;
}

export interface SensorReading {
  /** Monotonic time of arrival. */
  timestampMs: number;
  deviceId: string;
  deviceType: DeviceType;
  /** Only the metrics for which this device is the selected source. */
  measurement: Measurement;
  /** The trainer's own power, also while a meter is the selected source; for power matching. */
  trainerPowerW?: number;
}
