import { z } from 'zod';
import { MAX_READINGS, MAX_RIDE_DURATION_SEC, rideHeaderSchema, type Sample } from './ride';

/** The highest FTP, segment percentage and difficulty together give 9,000 W. */
const MAX_TARGET_POWER_W = 9000;

/** A predicate over the whole column is far faster than a schema per element, and stops early. */
function createColumnSchema(maxValue: number, numberKind: 'integers' | 'numbers') {
  const isNumberOfKind = numberKind === 'integers' ? Number.isInteger : Number.isFinite;
  const isReading = (value: number | null) =>
    value === null || (isNumberOfKind(value) && value >= 0 && value <= maxValue);
  return z
    .custom<(number | null)[]>(Array.isArray, 'A sample column must be an array')
    .refine((column) => column.length <= MAX_RIDE_DURATION_SEC, {
      error: 'A ride can last at most 24 hours.',
      abort: true,
    })
    .refine(
      (column) => column.every(isReading),
      `A sample column must hold only nulls and ${numberKind} from 0 to ${maxValue}`,
    );
}

/** Samples as one array per field, with `t` as the index: the form that is sent and stored. */
export const sampleColumnsSchema = z
  .object({
    powerW: createColumnSchema(MAX_READINGS.powerW, 'integers'),
    hr: createColumnSchema(MAX_READINGS.hr, 'integers'),
    cadence: createColumnSchema(MAX_READINGS.cadence, 'integers'),
    speedMs: createColumnSchema(MAX_READINGS.speedMs, 'numbers'),
    targetPowerW: createColumnSchema(MAX_TARGET_POWER_W, 'integers'),
  })
  .refine(
    (columns) => Object.values(columns).every(({ length }) => length === columns.powerW.length),
    'All sample columns must have the same length',
  );
export type SampleColumns = z.infer<typeof sampleColumnsSchema>;

/** A whole ride. The columns of a manual entry are empty. */
export const rideRecordingSchema = z
  .object({ header: rideHeaderSchema, samples: sampleColumnsSchema })
  .refine(
    ({ header, samples }) => [0, header.durationSec].includes(samples.powerW.length),
    'The sample count must be 0 or header.durationSec',
  );
export type RideRecording = z.infer<typeof rideRecordingSchema>;

export function convertToColumns(samples: readonly Sample[]): SampleColumns {
  return {
    powerW: samples.map((sample) => sample.powerW),
    hr: samples.map((sample) => sample.hr),
    cadence: samples.map((sample) => sample.cadence),
    speedMs: samples.map((sample) => sample.speedMs),
    targetPowerW: samples.map((sample) => sample.targetPowerW),
  };
}

export function convertToSamples(columns: SampleColumns): Sample[] {
  return columns.powerW.map((powerW, t) => ({
    t,
    powerW,
    hr: columns.hr[t] ?? null,
    cadence: columns.cadence[t] ?? null,
    speedMs: columns.speedMs[t] ?? null,
    targetPowerW: columns.targetPowerW[t] ?? null,
  }));
}
