import { getLocalDate } from '../calendar';
import { rideHeaderSchema, type RideHeader, type Sample } from '../ride/ride';
import { FileError } from './fileError';
import type { RideFile } from './rideFile';

interface ImportContext {
  id: string;
  ftpW: number;
  timeZone: string;
}

/** Throws a `FileError` if the ride exceeds a limit of `rideHeaderSchema`. */
export function createImportedRide(
  { startedAt, samples, pauses, distanceM, isIndoor }: RideFile,
  { id, ftpW, timeZone }: ImportContext,
): { header: RideHeader; samples: Sample[] } {
  if (!rideHeaderSchema.shape.pauses.safeParse(pauses).success) {
    throw new FileError('The clock in this file jumps too often or too far to be one ride.');
  }
  const header: RideHeader = {
    id,
    source: 'imported',
    workoutId: null,
    workoutName: isIndoor ? 'Indoor ride' : 'Outdoor ride',
    workoutCategory: null,
    plannedDurationSec: null,
    startedAt,
    localDate: getLocalDate(Date.parse(startedAt), timeZone),
    durationSec: samples.length,
    distanceM,
    ftpW,
    difficultyPct: 100,
    effortRating: null,
    pauses,
    laps: [],
  };
  return { header, samples };
}
