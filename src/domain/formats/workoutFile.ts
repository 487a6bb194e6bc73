import { classifyWorkout } from '../workout/classifyWorkout';
import { sumDurations } from '../workout/steps';
import { MAX_NAME_LENGTH, type Workout } from '../workout/workout';
import { FileError } from './fileError';
import { assertFileSize, MAX_WORKOUT_FILE_BYTES } from './fileLimits';
import { parseCourse, type CourseUnit } from './workout/courseParser';
import { convertToSegments } from './workout/sourceSegments';
import { sanitizeLine, type WorkoutSource } from './workout/workoutSource';
import { parseZwo } from './workout/zwoParser';

const MAX_DESCRIPTION_LENGTH = 2000;
const UNITS_BY_EXTENSION: Partial<Record<string, CourseUnit>> = {
  '.erg': 'watts',
  '.mrc': 'percent',
};

/**
 * Reads a ZWO, MRC or ERG file. `ftpW` converts the watts of a file that states no FTP. Throws a
 * `FileError` that names the cause.
 */
export function parseWorkoutFile(
  fileName: string,
  text: string,
  ftpW: number,
): Omit<Workout, 'id' | 'bundled'> {
  assertFileSize(text.length, MAX_WORKOUT_FILE_BYTES);
  const source = parseSource(fileName, text, ftpW);
  const segments = convertToSegments(source);
  return {
    name: selectName(source.name, fileName),
    description: sanitizeLine(source.description, MAX_DESCRIPTION_LENGTH),
    category: classifyWorkout(segments),
    durationSec: sumDurations(segments),
    segments,
  };
}

/** The content selects the format, because browsers and mail apps append `.xml` or `.txt`. */
function parseSource(fileName: string, text: string, ftpW: number): WorkoutSource {
  if (/^[\t \ufeff]*\[ *course\s+(header|data) *\]/im.test(text)) {
    return parseCourse(text, UNITS_BY_EXTENSION[fileName.slice(-4).toLowerCase()], ftpW);
  }
  if (/<workout(_file)?[\s>]/i.test(text)) return parseZwo(text);
  if (text.trim() === '') throw new FileError('This file is empty.');
  if (/^\ufffd{0,2}\0?[<[]\0/.test(text)) {
    throw new FileError('This file is saved as UTF-16 text. Save it again as UTF-8.');
  }
  throw new FileError('This is not a ZWO, MRC or ERG workout file.');
}

function selectName(statedName: string, fileName: string): string {
  // U+FFFD replaces the accented letters of a file that is not UTF-8.
  const readableName = statedName.includes('\ufffd') ? '' : statedName;
  const fileStem = fileName.replace(/(\.[a-z]{3}){1,2}$/i, '').replace(/_/g, ' ');
  return (
    sanitizeLine(readableName, MAX_NAME_LENGTH) ||
    sanitizeLine(fileStem, MAX_NAME_LENGTH) ||
    'Imported workout'
  );
}
