import { toByteArray } from 'base64-js';
import dayjs from 'dayjs';
import type { Api } from '@/api/api';
import type { LocalDate } from '@/domain/calendar';
import {
  exportEndpoints,
  type ExportProviderId,
  type WeekExport,
  type WorkoutFileFormat,
} from '@/domain/contract/exports';
import { formatCount } from '@/domain/units';
import type { Workout } from '@/domain/workout/workout';
import { saveFile } from '@/services/files/saveFile';

export type ExportSubject = { workout: Workout } | { weekStartDate: LocalDate };

function describeWeekExport({ sentCount, removedCount }: WeekExport): string {
  const sentText =
    sentCount === 0
      ? 'This week has no workouts left to send.'
      : `Sent ${formatCount(sentCount, 'workout')}.`;
  return removedCount > 0 ? `${sentText} Removed ${removedCount} that left your plan.` : sentText;
}

/** Resolves to a confirmation for the rider. `date` applies only to a single workout. */
export async function sendToCalendar(
  { callEndpoint }: Api,
  providerId: ExportProviderId,
  subject: ExportSubject,
  date: LocalDate,
): Promise<string> {
  const params = { providerId };
  if ('weekStartDate' in subject) {
    return describeWeekExport(
      await callEndpoint(exportEndpoints.exportWeek, { params, body: subject }),
    );
  }
  await callEndpoint(exportEndpoints.exportWorkout, { params, body: { ...subject, date } });
  return `Sent for ${dayjs(date).format('dddd D MMMM')}.`;
}

export async function saveAsFile(
  { callEndpoint }: Api,
  format: WorkoutFileFormat,
  subject: ExportSubject,
): Promise<void> {
  const { fileName, contentBase64 } = await ('weekStartDate' in subject
    ? callEndpoint(exportEndpoints.exportWeekFiles, { body: { ...subject, format } })
    : callEndpoint(exportEndpoints.exportWorkoutFile, { body: { ...subject, format } }));
  await saveFile(fileName, toByteArray(contentBase64));
}
