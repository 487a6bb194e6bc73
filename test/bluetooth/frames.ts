// The fakes share no codec with the app, so that an error in one cannot cancel itself out.
import type { Measurement } from '@/domain/player/sensorReading';

export const encodeUint16 = (value: number) => [
  Math.round(value) & 0xff,
  (Math.round(value) >> 8) & 0xff,
];

export const encodeUint32 = (value: number) => [
  ...encodeUint16(value),
  ...encodeUint16(value >>> 16),
];

/** Formats as `05 E1 00`. */
export function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0').toUpperCase()).join(' ');
}

export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/[\da-f]{2}/gi) ?? [], (digits) => parseInt(digits, 16));
}

/** Without `speedMs`, the frame has the More Data flag. */
export function encodeIndoorBikeData({ speedMs, cadence, distanceM, powerW, hr }: Measurement) {
  let flags = 0x0001;
  const body: number[] = [];
  const addField = (flag: number, bytes: number[]) => {
    flags ^= flag;
    body.push(...bytes);
  };
  if (speedMs !== undefined) addField(0x0001, encodeUint16(speedMs * 360));
  if (cadence !== undefined) addField(0x0004, encodeUint16(cadence * 2));
  if (distanceM !== undefined) addField(0x0010, encodeUint32(Math.floor(distanceM)).slice(0, 3));
  if (powerW !== undefined) addField(0x0040, encodeUint16(powerW));
  if (hr !== undefined) addField(0x0200, [hr]);
  return [...encodeUint16(flags), ...body];
}

export interface CrankData {
  revolutionCount: number;
  lastRevolutionMs: number;
}

function encodeCrankData({ revolutionCount, lastRevolutionMs }: CrankData) {
  return [...encodeUint16(revolutionCount), ...encodeUint16(lastRevolutionMs * 1.024)];
}

/** Uses flags 002C, as crank meters do: accumulated torque precedes the crank data. */
export function encodePowerMeasurement(powerW: number, crankData: CrankData) {
  return [0x2c, 0x00, ...encodeUint16(powerW), 0x00, 0x00, ...encodeCrankData(crankData)];
}

export function encodeCscMeasurement(crankData: CrankData) {
  return [0x02, ...encodeCrankData(crankData)];
}

export function encodeHeartRate(hr: number, rrIntervalCount: number) {
  const rrIntervals = Array.from({ length: rrIntervalCount }, () => encodeUint16((60 * 1024) / hr));
  return [rrIntervalCount > 0 ? 0x16 : 0x06, hr, ...rrIntervals.flat()];
}
