import type { Characteristic } from '../bleClient';

export const SERVICE_UUIDS = {
  fitnessMachine: 0x1826,
  cyclingPower: 0x1818,
  heartRate: 0x180d,
  speedAndCadence: 0x1816,
  battery: 0x180f,
} as const;

export const CHARACTERISTICS = {
  machineFeature: { serviceUuid: SERVICE_UUIDS.fitnessMachine, uuid: 0x2acc },
  indoorBikeData: { serviceUuid: SERVICE_UUIDS.fitnessMachine, uuid: 0x2ad2 },
  resistanceRange: { serviceUuid: SERVICE_UUIDS.fitnessMachine, uuid: 0x2ad6 },
  powerRange: { serviceUuid: SERVICE_UUIDS.fitnessMachine, uuid: 0x2ad8 },
  controlPoint: { serviceUuid: SERVICE_UUIDS.fitnessMachine, uuid: 0x2ad9, isIndicated: true },
  machineStatus: { serviceUuid: SERVICE_UUIDS.fitnessMachine, uuid: 0x2ada },
  powerMeasurement: { serviceUuid: SERVICE_UUIDS.cyclingPower, uuid: 0x2a63 },
  heartRateMeasurement: { serviceUuid: SERVICE_UUIDS.heartRate, uuid: 0x2a37 },
  cscMeasurement: { serviceUuid: SERVICE_UUIDS.speedAndCadence, uuid: 0x2a5b },
  cscFeature: { serviceUuid: SERVICE_UUIDS.speedAndCadence, uuid: 0x2a5c },
  batteryLevel: { serviceUuid: SERVICE_UUIDS.battery, uuid: 0x2a19 },
} as const satisfies Record<string, Characteristic>;

/** Expands a 16-bit UUID with the Bluetooth base UUID, in lower case. */
export function expandUuid(uuid: number): string {
  return `${uuid.toString(16).padStart(8, '0')}-0000-1000-8000-00805f9b34fb`;
}
