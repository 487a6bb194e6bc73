import type { CrankEvent } from './crankCadence';
import { createFieldReader, hasBit, type FieldReader } from './fields';

export interface CrankFrame {
  powerW?: number;
  crankEvent?: CrankEvent;
}

function skipWheelData(readField: FieldReader): void {
  readField('u32');
  readField('u16');
}

function readCrankEvent(readField: FieldReader): CrankEvent | undefined {
  const revolutionCount = readField('u16');
  const eventTime = readField('u16');
  if (revolutionCount === undefined || eventTime === undefined) return undefined;
  return { revolutionCount, eventTime };
}

export function decodePowerMeasurement(bytes: Uint8Array): CrankFrame {
  const readField = createFieldReader(bytes);
  const flags = readField('u16') ?? 0;
  const powerW = readField('s16');
  if (hasBit(flags, 0)) readField('u8'); // Pedal balance
  if (hasBit(flags, 2)) readField('u16'); // Accumulated torque
  if (hasBit(flags, 4)) skipWheelData(readField);
  return { powerW, crankEvent: hasBit(flags, 5) ? readCrankEvent(readField) : undefined };
}

export function decodeCscMeasurement(bytes: Uint8Array): CrankFrame {
  const readField = createFieldReader(bytes);
  const flags = readField('u8') ?? 0;
  if (hasBit(flags, 0)) skipWheelData(readField);
  return { crankEvent: hasBit(flags, 1) ? readCrankEvent(readField) : undefined };
}

/** The contact flags are ignored: the Zwift Hub relays valid rates flagged as "no contact". */
export function decodeHeartRate(bytes: Uint8Array): number | undefined {
  const readField = createFieldReader(bytes);
  const flags = readField('u8') ?? 0;
  return readField(hasBit(flags, 0) ? 'u16' : 'u8');
}

export function decodeBatteryLevel([batteryPct]: Uint8Array): number | null {
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}

/** Whether a CSC Feature value declares wheel data and no crank data. */
export function isWheelOnlySensor([featureFlags = 0]: Uint8Array): boolean {
  return hasBit(featureFlags, 0) && !hasBit(featureFlags, 1);
}
