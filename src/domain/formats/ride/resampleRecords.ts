import { MAX_RIDE_DURATION_SEC, type Pause, type Sample } from '../../ride/ride';
import { FileError } from '../fileError';

type Readings = Pick<Sample, 'powerW' | 'hr' | 'cadence' | 'speedMs'>;

export interface TimedRecord extends Readings {
  epochSec: number;
}

/** The timer was stopped from `stopSec` until `restartSec`, both in epoch seconds. */
export interface TimerStop {
  stopSec: number;
  restartSec: number;
}

/** A longer time without a record is a pause, even if no timer event says so. */
const MAX_GAP_SEC = 30;
/** Clock jitter makes a 1 Hz recorder skip up to this many seconds; more is a dropout. */
const MAX_JITTER_SEC = 2;
const NO_READINGS: Readings = { powerW: null, hr: null, cadence: null, speedMs: null };

/** Converts to one sample per timer second. Both arrays are in ascending order of time. */
export function resampleRecords(records: readonly TimedRecord[], stops: readonly TimerStop[]) {
  const maxRepeatSec = isSmartRecording(records) ? MAX_GAP_SEC : MAX_JITTER_SEC;
  const samples: Sample[] = [];
  const pauses: Pause[] = [];
  const appendSample = ({ powerW, hr, cadence, speedMs }: Readings) => {
    if (samples.length === MAX_RIDE_DURATION_SEC) {
      throw new FileError('This ride is over the limit of 24 hours.');
    }
    samples.push({ t: samples.length, powerW, hr, cadence, speedMs, targetPowerW: null });
  };

  const runningRecords = listRunningRecords(records, stops);
  runningRecords.forEach(({ record, timerSec }, index) => {
    appendSample(record);
    const next = runningRecords[index + 1];
    if (!next) return;
    const gapSec = Math.max(0, next.timerSec - timerSec - 1);
    const filledSec = gapSec > MAX_GAP_SEC ? 0 : gapSec;
    for (let count = 0; count < filledSec; count++) {
      appendSample(gapSec > maxRepeatSec ? NO_READINGS : record);
    }
    const pausedSec = next.record.epochSec - record.epochSec - 1 - filledSec;
    if (pausedSec > 0) pauses.push({ t: samples.length, durationSec: pausedSec });
  });
  return { samples, pauses };
}

/** Smart recording writes a record only when a value changes, so most intervals exceed 1 s. */
function isSmartRecording(records: readonly TimedRecord[]): boolean {
  const recordsBeforeGap = records.filter(
    ({ epochSec }, index) => (records[index + 1]?.epochSec ?? epochSec) > epochSec + 1,
  );
  return recordsBeforeGap.length > records.length / 5;
}

/** Drops the records that some units write while stopped, and adds a clock that skips the stops. */
function listRunningRecords(records: readonly TimedRecord[], stops: readonly TimerStop[]) {
  let stopIndex = 0;
  let stoppedSec = 0;
  return records.flatMap((record) => {
    let stop = stops[stopIndex];
    while (stop && stop.restartSec <= record.epochSec) {
      stoppedSec += stop.restartSec - stop.stopSec;
      stop = stops[++stopIndex];
    }
    const isStopped = stop && stop.stopSec < record.epochSec;
    return isStopped ? [] : { record, timerSec: record.epochSec - stoppedSec };
  });
}
