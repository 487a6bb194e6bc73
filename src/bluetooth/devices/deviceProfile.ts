import type { DeviceType } from '@/domain/player/sensorReading';
import type { BleConnection, Characteristic } from '../bleClient';
import type { Capability, Metric } from '../deviceManager';
import { CHARACTERISTICS } from '../gatt/characteristics';
import {
  decodeMinResistance,
  decodePowerLimits,
  decodeTargetSupport,
} from '../gatt/fitnessMachine';
import { isWheelOnlySensor } from '../gatt/sensorFrames';
import type { TrainerFeatures } from '../trainer/commandSelector';

/** A device with several of these characteristics has the type of the first. */
const MEASUREMENTS: readonly {
  type: DeviceType;
  characteristic: Characteristic;
  metric: Metric;
}[] = [
  { type: 'trainer', characteristic: CHARACTERISTICS.indoorBikeData, metric: 'speedMs' },
  { type: 'power', characteristic: CHARACTERISTICS.powerMeasurement, metric: 'powerW' },
  { type: 'hr', characteristic: CHARACTERISTICS.heartRateMeasurement, metric: 'hr' },
  { type: 'cadence', characteristic: CHARACTERISTICS.cscMeasurement, metric: 'cadence' },
];

export const DEVICE_TYPES = MEASUREMENTS.map(({ type }) => type);
export const MEASUREMENT_SERVICE_UUIDS = MEASUREMENTS.map(
  ({ characteristic }) => characteristic.serviceUuid,
);

export interface DeviceProfile {
  type: DeviceType;
  /** What the services guarantee. Optional metrics become known from the notifications. */
  capabilities: Capability[];
  /** In order of preference. */
  measurementCharacteristics: Characteristic[];
  /** Null for a device without a control point. */
  trainerFeatures: TrainerFeatures | null;
}

export function inferDeviceType(serviceUuids: readonly number[]): DeviceType | null {
  const measurement = MEASUREMENTS.find(({ characteristic }) =>
    serviceUuids.includes(characteristic.serviceUuid),
  );
  return measurement?.type ?? null;
}

/** Resolves to no bytes when `characteristic` is absent or the read fails. */
export async function readOptionalValue(connection: BleConnection, characteristic: Characteristic) {
  const noBytes = new Uint8Array();
  if (!connection.hasCharacteristic(characteristic)) return noBytes;
  return connection.read(characteristic).catch(() => noBytes);
}

async function readTrainerFeatures(connection: BleConnection): Promise<TrainerFeatures | null> {
  const { controlPoint, machineFeature, powerRange, resistanceRange } = CHARACTERISTICS;
  if (!connection.hasCharacteristic(controlPoint)) return null;
  return {
    ...decodeTargetSupport(await readOptionalValue(connection, machineFeature)),
    ...decodePowerLimits(await readOptionalValue(connection, powerRange)),
    minResistance: decodeMinResistance(await readOptionalValue(connection, resistanceRange)),
  };
}

/** Resolves to null for a device that measures nothing of use, such as a treadmill. */
export async function readDeviceProfile(connection: BleConnection): Promise<DeviceProfile | null> {
  const measurements = MEASUREMENTS.filter(({ characteristic }) =>
    connection.hasCharacteristic(characteristic),
  );
  const type = measurements[0]?.type;
  if (!type) return null;
  if (type === 'cadence') {
    const cscFeature = await readOptionalValue(connection, CHARACTERISTICS.cscFeature);
    if (isWheelOnlySensor(cscFeature)) return null;
  }
  const trainerFeatures = type === 'trainer' ? await readTrainerFeatures(connection) : null;
  const metrics = measurements.map(({ metric }) => metric);
  return {
    type,
    capabilities: trainerFeatures?.supportsPower ? ['erg', ...metrics] : metrics,
    measurementCharacteristics: measurements.map(({ characteristic }) => characteristic),
    trainerFeatures,
  };
}
