import { FileError } from '@/domain/formats/fileError';
import type { Workout } from '@/domain/workout/workout';
import type { PickedFile } from '@/services/files/pickFiles';

export interface ImportPreview {
  workouts: Workout[];
  refusals: { fileName: string; message: string }[];
}

function getFingerprint({ name, segments }: Pick<Workout, 'name' | 'segments'>): string {
  const targets = segments.map(({ durationSec, startPct, endPct, cadenceTarget, isFreeRide }) => [
    durationSec,
    startPct,
    endPct,
    cadenceTarget,
    isFreeRide,
  ]);
  return JSON.stringify([name, targets]);
}

/** Parses `files` and saves nothing. One file's failure does not affect the others. */
export async function buildImportPreview(
  files: PickedFile[],
  {
    ftpW,
    ownWorkouts,
    generateId,
  }: { ftpW: number; ownWorkouts: Workout[]; generateId: () => string },
): Promise<ImportPreview> {
  const { parseWorkoutFile } = await import('@/domain/formats/workoutFile');
  const fingerprints = new Set(ownWorkouts.map(getFingerprint));
  const preview: ImportPreview = { workouts: [], refusals: [] };
  for (const file of files) {
    try {
      const text = new TextDecoder().decode(await file.readBytes());
      const workout = parseWorkoutFile(file.name, text, ftpW);
      const fingerprint = getFingerprint(workout);
      if (fingerprints.has(fingerprint)) throw new FileError('You already have this workout.');
      fingerprints.add(fingerprint);
      preview.workouts.push({ ...workout, id: generateId(), bundled: false });
    } catch (error) {
      const message = error instanceof FileError ? error.message : 'This file could not be opened.';
      preview.refusals.push({ fileName: file.name, message });
    }
  }
  return preview;
}
