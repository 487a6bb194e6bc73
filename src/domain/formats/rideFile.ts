import { strFromU8 } from 'fflate';
import FitParser, { type ParsedFit } from 'fit-file-parser';
import { MAX_READINGS, type Pause, type Sample } from '../ride/ride';
import { FileError } from './fileError';
import { assertFileSize, MAX_RIDE_FILE_BYTES } from './fileLimits';
import { decompressRideFile } from './ride/decompressRideFile';
import {
  getEpochSec,
  listTimedRecords,
  listTimerStops,
  readPlausibleValue,
} from './ride/fitRecords';
import { assertMessageCount } from './ride/messageCount';
import { resampleRecords } from './ride/resampleRecords';

export interface RideFile {
  /** ISO 8601, in UTC. */
  startedAt: string;
  samples: Sample[];
  pauses: Pause[];
  distanceM: number;
  isIndoor: boolean;
}

type FitSession = Pick<
  NonNullable<ParsedFit['sessions']>[number],
  'sport' | 'sub_sport' | 'start_time' | 'total_elapsed_time' | 'total_distance'
>;

const CYCLING_SPORTS: unknown[] = ['cycling', 'e_biking'];
const INDOOR_SUB_SPORTS: unknown[] = ['indoor_cycling', 'spin', 'virtual_activity'];

/** Reads a FIT activity, plain or compressed. Rejects with a `FileError` that names the cause. */
export async function parseRideFile(bytes: Uint8Array): Promise<RideFile> {
  const activity = await decodeActivity(bytes);
  const sessions = selectCyclingSessions(activity);
  const isMultisport = sessions.length < (activity.sessions?.length ?? 0);
  const records = listTimedRecords(activity).filter(
    ({ epochSec }) => !isMultisport || sessions.some((session) => isInSession(session, epochSec)),
  );
  const { samples, pauses } = resampleRecords(records, listTimerStops(activity));
  if (!records[0] || samples.length === 0) {
    throw new FileError('This file holds no recorded riding with a date.');
  }
  clearAbsentSensors(samples);
  return {
    startedAt: new Date(records[0].epochSec * 1000).toISOString(),
    samples,
    pauses,
    distanceM: calculateDistance(sessions, samples),
    isIndoor: sessions.every((session) => INDOOR_SUB_SPORTS.includes(session.sub_sport)),
  };
}

async function decodeActivity(bytes: Uint8Array): Promise<ParsedFit> {
  if (bytes.length === 0) throw new FileError('This file is empty.');
  assertFileSize(bytes.length, MAX_RIDE_FILE_BYTES);
  try {
    const fitBytes = new Uint8Array(decompressRideFile(bytes));
    if (strFromU8(fitBytes.subarray(8, 12), true) !== '.FIT') {
      throw new FileError('This is not a FIT file. Export the original ride file, not GPX or TCX.');
    }
    assertMessageCount(fitBytes.buffer);
    return await new FitParser({ force: false }).parseAsync(fitBytes.buffer);
  } catch (cause) {
    if (cause instanceof FileError) throw cause;
    throw new FileError('This file is damaged or incomplete. Export it again.', { cause });
  }
}

function selectCyclingSessions({ file_ids, sessions = [], sports = [] }: ParsedFit): FitSession[] {
  const fileType = file_ids?.[0]?.type;
  if (fileType !== 'activity') {
    throw new FileError(
      `This is a FIT file of type “${formatEnum(fileType)}”, not a recorded ride.`,
    );
  }
  // A unit whose battery ran out wrote its sport, but no session.
  const allSessions: FitSession[] = sessions.length > 0 ? sessions : sports.slice(0, 1);
  const cyclingSessions = allSessions.filter(
    ({ sport, sub_sport }) => CYCLING_SPORTS.includes(sport) || sub_sport === 'indoor_cycling',
  );
  if (cyclingSessions.length === 0) {
    const sport = formatEnum(allSessions[0]?.sport);
    throw new FileError(`The sport in this file is “${sport}”. Only bike rides can be imported.`);
  }
  return cyclingSessions;
}

function formatEnum(value: unknown): string {
  return typeof value === 'string' ? value.replace(/_/g, ' ') : 'unknown';
}

function isInSession({ start_time, total_elapsed_time = 0 }: FitSession, epochSec: number) {
  const offsetSec = epochSec - getEpochSec(start_time);
  return offsetSec >= 0 && offsetSec < total_elapsed_time;
}

/** Some units write 0 throughout for a sensor that is not paired, which would make TSS 0. */
function clearAbsentSensors(samples: Sample[]): void {
  for (const metric of ['powerW', 'cadence'] as const) {
    if (samples.some((sample) => sample[metric])) continue;
    for (const sample of samples) sample[metric] = null;
  }
}

function calculateDistance(sessions: FitSession[], samples: Sample[]): number {
  const storedDistanceM = sessions.reduce(
    (sum, { total_distance = 0 }) => sum + Number(total_distance),
    0,
  );
  return (
    readPlausibleValue(storedDistanceM, MAX_READINGS.speedMs * samples.length) ||
    samples.reduce((sum, { speedMs }) => sum + (speedMs ?? 0), 0)
  );
}
