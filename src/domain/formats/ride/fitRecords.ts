import type { ParsedFit } from 'fit-file-parser';
import { MAX_READINGS } from '../../ride/ride';
import type { TimedRecord, TimerStop } from './resampleRecords';

type FitRecord = NonNullable<ParsedFit['records']>[number];

/** FIT reserves earlier timestamps (below 0x10000000) for seconds since the unit was powered on. */
const MIN_EPOCH_SEC = Date.parse('1998-07-04') / 1000;

const READING_NAMES = ['powerW', 'hr', 'cadence', 'speedMs'] as const;

/** Returns NaN for a missing or malformed timestamp, which then fails every comparison. */
export function getEpochSec(timestamp: unknown): number {
  return timestamp instanceof Date ? Math.round(timestamp.getTime() / 1000) : NaN;
}

/** A file may declare any type for a field, so `value` need not be a number. */
export function readPlausibleValue(value: unknown, max: number): number | null {
  return typeof value === 'number' && value >= 0 && value <= max ? value : null;
}

/** Returns the dated records in order of time, with those of the same second merged. */
export function listTimedRecords({ records = [] }: ParsedFit): TimedRecord[] {
  const sortedRecords = records
    .map(convertRecord)
    .filter(({ epochSec }) => epochSec >= MIN_EPOCH_SEC)
    .sort((first, second) => first.epochSec - second.epochSec);
  const mergedRecords: TimedRecord[] = [];
  for (const record of sortedRecords) {
    const previousRecord = mergedRecords.at(-1);
    if (previousRecord?.epochSec !== record.epochSec) mergedRecords.push(record);
    else
      for (const name of READING_NAMES) previousRecord[name] = record[name] ?? previousRecord[name];
  }
  return mergedRecords;
}

function readInteger(value: unknown, max: number): number | null {
  const plausibleValue = readPlausibleValue(value, max);
  return plausibleValue && Math.round(plausibleValue);
}

function convertRecord(record: FitRecord): TimedRecord {
  return {
    epochSec: getEpochSec(record.timestamp),
    powerW: readInteger(record.power, MAX_READINGS.powerW),
    // A strap without skin contact reports 0.
    hr: readInteger(record.heart_rate, MAX_READINGS.hr) || null,
    cadence: readInteger(record.cadence, MAX_READINGS.cadence),
    speedMs: readPlausibleValue(record.enhanced_speed ?? record.speed, MAX_READINGS.speedMs),
  };
}

export function listTimerStops({ events = [] }: ParsedFit): TimerStop[] {
  const stops: TimerStop[] = [];
  let stopSec = NaN;
  for (const { event, event_type: eventType, timestamp } of events) {
    if (event !== 'timer') continue;
    const epochSec = getEpochSec(timestamp);
    if (eventType === 'start') {
      const previousRestartSec = stops.at(-1)?.restartSec ?? MIN_EPOCH_SEC;
      if (previousRestartSec <= stopSec && stopSec < epochSec) {
        stops.push({ stopSec, restartSec: epochSec });
      }
      stopSec = NaN;
    } else if (String(eventType).startsWith('stop')) {
      stopSec = epochSec;
    }
  }
  return stops;
}
