import type { Measurement } from '@/domain/player/sensorReading';
import { createFieldReader, FIELD_SIZES, hasBit, type FieldType } from './fields';

interface Field {
  flagBit: number;
  type: FieldType;
  key?: keyof Measurement;
  /** Raw units per unit of `key`. */
  divisor?: number;
}

const MORE_DATA_BIT = 0;
const CADENCE_BIT = 2;
const AVERAGE_CADENCE_BIT = 3;

const FIELDS: readonly Field[] = [
  { flagBit: MORE_DATA_BIT, type: 'u16', key: 'speedMs', divisor: 360 }, // 0.01 km/h
  { flagBit: 1, type: 'u16' }, // Average speed
  { flagBit: CADENCE_BIT, type: 'u16', key: 'cadence', divisor: 2 },
  { flagBit: AVERAGE_CADENCE_BIT, type: 'u16' },
  { flagBit: 4, type: 'u24', key: 'distanceM' },
  { flagBit: 5, type: 's16' }, // Resistance
  { flagBit: 6, type: 's16', key: 'powerW' },
  { flagBit: 7, type: 's16' }, // Average power
  { flagBit: 8, type: 'u16' }, // Total energy
  { flagBit: 8, type: 'u16' }, // Energy per hour
  { flagBit: 8, type: 'u8' }, // Energy per minute
  { flagBit: 9, type: 'u8', key: 'hr' },
  { flagBit: 10, type: 'u8' }, // Metabolic equivalent
  { flagBit: 11, type: 'u16' }, // Elapsed time
  { flagBit: 12, type: 'u16' }, // Remaining time
];

/** More Data is the one inverted flag: speed is present when it is clear. */
function listFlaggedFields(flags: number): Field[] {
  return FIELDS.filter(({ flagBit }) => hasBit(flags, flagBit) !== (flagBit === MORE_DATA_BIT));
}

/** Life Fitness bikes send cadence before average cadence, but flag only the latter. */
function listPresentFields(flags: number, frameLength: number): Field[] {
  const fields = listFlaggedFields(flags);
  const flaggedLength = fields.reduce<number>(
    (length, { type }) => length + FIELD_SIZES[type],
    FIELD_SIZES.u16,
  );
  const hasUnflaggedCadence =
    hasBit(flags, AVERAGE_CADENCE_BIT) && frameLength === flaggedLength + FIELD_SIZES.u16;
  return hasUnflaggedCadence ? listFlaggedFields(flags | (1 << CADENCE_BIT)) : fields;
}

/** Keeps the complete fields of a truncated frame and ignores surplus bytes. */
export function decodeIndoorBikeData(bytes: Uint8Array): Measurement {
  const readField = createFieldReader(bytes);
  const flags = readField('u16') ?? 0;
  const measurement: Measurement = {};
  for (const { type, key, divisor = 1 } of listPresentFields(flags, bytes.length)) {
    const rawValue = readField(type);
    if (key && rawValue !== undefined) measurement[key] = rawValue / divisor;
  }
  return measurement;
}
