import type { FitWriter } from '@markw65/fit-file-writer';
import type { RideSummary, Sample } from '../../ride/ride';
import { encodeFitNumber, finishFitFile, startFitFile } from './fitWriter';

const DISTANCE_SCALE = 100;
const SPEED_SCALE = 1000;

interface Timeline {
  /** The FIT timestamp at which each timer second starts. */
  timestamps: number[];
  /** The distance at the start of each timer second, and at the end of the last one. */
  distancesM: number[];
}

/** `utcOffsetSec` lets a platform show the start in the rider's time zone. */
export function encodeFitActivity(
  ride: RideSummary,
  samples: readonly Sample[],
  utcOffsetSec?: number,
): Uint8Array<ArrayBuffer> {
  const startedAtMs = Date.parse(ride.startedAt);
  const writer = startFitFile('activity', ride.id, startedAtMs);
  const timeline = {
    timestamps: listTimestamps(ride, writer.time(startedAtMs)),
    distancesM: listDistances(ride, samples),
  };
  const totals = calculateTotals(timeline, 0, ride.durationSec);

  writeTimerEvent(writer, 'start', totals.start_time);
  writeRecords(writer, timeline, samples);
  writeTimerEvent(writer, 'stop_all', totals.timestamp);
  const lapCount = writeLaps(writer, timeline, ride);
  writer.writeMessage('session', {
    ...totals,
    message_index: { value: 0 },
    event: 'session',
    event_type: 'stop',
    sport: 'cycling',
    sub_sport: ride.source === 'app' ? 'virtual_activity' : 'generic',
    first_lap_index: 0,
    num_laps: lapCount,
    avg_speed: encodeFitNumber(ride.avgSpeedMs, SPEED_SCALE),
    avg_power: encodeFitNumber(ride.avgPowerW),
    avg_heart_rate: encodeFitNumber(ride.avgHr),
    avg_cadence: encodeFitNumber(ride.avgCadence),
    normalized_power: encodeFitNumber(ride.npW),
    intensity_factor: encodeFitNumber(ride.intensityFactor, 1000),
    training_stress_score: encodeFitNumber(ride.isTssEstimated ? null : ride.tss, 10),
    total_work: encodeFitNumber(ride.workKj && ride.workKj * 1000),
    threshold_power: ride.ftpW,
  });
  writer.writeMessage('activity', {
    timestamp: totals.timestamp,
    local_timestamp: utcOffsetSec === undefined ? undefined : totals.timestamp + utcOffsetSec,
    total_timer_time: ride.durationSec,
    num_sessions: 1,
    type: 'manual',
    event: 'activity',
    event_type: 'stop',
  });
  return finishFitFile(writer);
}

function listTimestamps({ durationSec, pauses }: RideSummary, startTimestamp: number): number[] {
  const pauseSecByT = new Map<number, number>();
  for (const pause of pauses) {
    pauseSecByT.set(pause.t, (pauseSecByT.get(pause.t) ?? 0) + pause.durationSec);
  }
  let pausedSec = 0;
  return Array.from({ length: Math.max(durationSec, 1) }, (_, t) => {
    pausedSec += pauseSecByT.get(t) ?? 0;
    return startTimestamp + t + pausedSec;
  });
}

/** A trainer's distance counter differs from the sum of its speeds, so speeds only distribute it. */
function listDistances({ durationSec, distanceM }: RideSummary, samples: readonly Sample[]) {
  const speedSum = samples.reduce((sum, { speedMs }) => sum + (speedMs ?? 0), 0);
  const distancesM = [0];
  for (let t = 0; t < durationSec; t++) {
    const share = speedSum > 0 ? (samples[t]?.speedMs ?? 0) / speedSum : 1 / durationSec;
    distancesM.push(distancesM[t]! + distanceM * share);
  }
  return distancesM;
}

/** Returns the fields that a lap and a session share, for timer seconds `startT` to `endT − 1`. */
function calculateTotals({ timestamps, distancesM }: Timeline, startT: number, endT: number) {
  const startTimestamp = timestamps[startT]!;
  const endTimestamp = endT > startT ? timestamps[endT - 1]! + 1 : startTimestamp;
  return {
    start_time: startTimestamp,
    timestamp: endTimestamp,
    total_elapsed_time: endTimestamp - startTimestamp,
    total_timer_time: endT - startT,
    total_distance: encodeFitNumber(distancesM[endT]! - distancesM[startT]!, DISTANCE_SCALE),
  };
}

function writeTimerEvent(writer: FitWriter, eventType: 'start' | 'stop_all', timestamp: number) {
  writer.writeMessage('event', { timestamp, event: 'timer', event_type: eventType });
}

function writeRecords(writer: FitWriter, timeline: Timeline, samples: readonly Sample[]) {
  let expectedTimestamp = timeline.timestamps[0]!;
  for (const { t, powerW, hr, cadence, speedMs } of samples) {
    const timestamp = timeline.timestamps[t]!;
    if (timestamp > expectedTimestamp) {
      writeTimerEvent(writer, 'stop_all', expectedTimestamp);
      writeTimerEvent(writer, 'start', timestamp);
    }
    writer.writeMessage('record', {
      timestamp,
      distance: encodeFitNumber(timeline.distancesM[t + 1], DISTANCE_SCALE),
      speed: encodeFitNumber(speedMs, SPEED_SCALE),
      power: encodeFitNumber(powerW),
      heart_rate: encodeFitNumber(hr),
      cadence: encodeFitNumber(cadence),
    });
    expectedTimestamp = timestamp + 1;
  }
}

/** FIT laps must cover the session, so time outside `ride.laps` becomes a lap too. */
function writeLaps(writer: FitWriter, timeline: Timeline, ride: RideSummary): number {
  const boundaries = ride.laps.flatMap(({ startT, durationSec }) => [startT, startT + durationSec]);
  const startTs = [...new Set([0, ...boundaries.filter((t) => t < ride.durationSec)])];
  const lapsByStartT = new Map(ride.laps.map((lap) => [lap.startT, lap]));
  startTs.sort((first, second) => first - second);
  startTs.forEach((startT, index) => {
    const averages = startTs.length === 1 ? ride : lapsByStartT.get(startT);
    writer.writeMessage('lap', {
      ...calculateTotals(timeline, startT, startTs[index + 1] ?? ride.durationSec),
      message_index: { value: index },
      event: 'lap',
      event_type: 'stop',
      sport: 'cycling',
      avg_power: encodeFitNumber(averages?.avgPowerW),
      avg_heart_rate: encodeFitNumber(averages?.avgHr),
      avg_cadence: encodeFitNumber(averages?.avgCadence),
    });
  });
  return startTs.length;
}
