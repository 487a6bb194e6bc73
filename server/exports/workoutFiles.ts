import { zipSync } from 'fflate';
import type { LocalDate } from '@/domain/calendar';
import type { ExportedFile, WorkoutFileFormat } from '@/domain/contract/exports';
import { FileError } from '@/domain/formats/fileError';
import { buildFileName } from '@/domain/formats/fileName';
import { encodeFitWorkout } from '@/domain/formats/fit/fitWorkout';
import { writeErg, writeMrc } from '@/domain/formats/workout/courseWriter';
import { writeZwo } from '@/domain/formats/workout/zwoWriter';
import type { Workout } from '@/domain/workout/workout';
import { HttpError } from '../http/httpError';
import type { CalendarEntry } from '../providers/calendarProvider';

interface FileOptions {
  format: WorkoutFileFormat;
  ftpW: number;
  createdAtMs: number;
}

const ENCODERS: Record<WorkoutFileFormat, (workout: Workout, options: FileOptions) => Uint8Array> =
  {
    fit: (workout, { createdAtMs }) => encodeFitWorkout(workout, createdAtMs),
    zwo: (workout) => Buffer.from(writeZwo(workout)),
    mrc: (workout) => Buffer.from(writeMrc(workout)),
    erg: (workout, { ftpW }) => Buffer.from(writeErg(workout, ftpW)),
  };

function encodeWorkout(workout: Workout, options: FileOptions): Uint8Array {
  try {
    return ENCODERS[options.format](workout, options);
  } catch (error) {
    throw error instanceof FileError ? new HttpError('refused', error.message) : error;
  }
}

function createExportedFile(fileName: string, bytes: Uint8Array): ExportedFile {
  return { fileName, contentBase64: Buffer.from(bytes).toString('base64') };
}

export function buildWorkoutFile(workout: Workout, options: FileOptions): ExportedFile {
  const fileName = buildFileName(workout.name, options.format);
  return createExportedFile(fileName, encodeWorkout(workout, options));
}

export function buildWeekArchive(
  weekStartDate: LocalDate,
  entries: CalendarEntry[],
  options: FileOptions,
): ExportedFile {
  if (entries.length === 0)
    throw new HttpError('refused', 'This week has no workouts left to ride.');
  const files = entries.map(({ date, workout }) => {
    const fileName = buildFileName(`${date} ${workout.name}`, options.format);
    return [fileName, encodeWorkout(workout, options)] as const;
  });
  const archiveName = buildFileName(`Crankwise week ${weekStartDate}`, 'zip');
  return createExportedFile(archiveName, zipSync(Object.fromEntries(files)));
}
