import { exportEndpoints, type ExportProviderId } from '@/domain/contract/exports';
import { beginAuthorization, redeemAuthorization } from '../connections/authorization';
import { findConnection, saveConnection } from '../connections/connections';
import { removeConnections } from '../connections/revocation';
import type { ServerDependencies } from '../context';
import type { ServerFeature } from '../feature';
import { HttpError } from '../http/httpError';
import { implementEndpoint } from '../http/implementEndpoint';
import { getPlanWeek } from '../plan/planQueries';
import type { CalendarProvider } from '../providers/calendarProvider';
import { createIntervalsIcuClient } from '../providers/intervalsIcuClient';
import { createTrainingPeaksClient } from '../providers/trainingPeaksClient';
import { exportWeek, exportWorkout, listPendingEntries } from './calendarExport';
import { buildWeekArchive, buildWorkoutFile } from './workoutFiles';

function createProviders({ settings, getEpochMs }: ServerDependencies): CalendarProvider[] {
  const { intervals_icu, training_peaks } = settings.exportProviders;
  return [
    intervals_icu && createIntervalsIcuClient(intervals_icu),
    training_peaks && createTrainingPeaksClient(training_peaks, getEpochMs),
  ].filter((provider) => provider !== undefined);
}

function requireProvider(dependencies: ServerDependencies, providerId: ExportProviderId) {
  const provider = createProviders(dependencies).find(({ id }) => id === providerId);
  if (!provider) throw new HttpError('not_found', `Provider ${providerId} is not configured`);
  return provider;
}

export const exportsFeature: ServerFeature = {
  createOAuthProviders: createProviders,
  endpoints: [
    implementEndpoint(exportEndpoints.listExportProviders, (context, { rider }) =>
      Promise.all(
        createProviders(context).map(async ({ id }) => ({
          providerId: id,
          isConnected: (await findConnection(context, rider.id, id)) !== undefined,
        })),
      ),
    ),
    implementEndpoint(exportEndpoints.startExportConnection, (context, { params, body }) =>
      beginAuthorization(context, requireProvider(context, params.providerId), body),
    ),
    implementEndpoint(
      exportEndpoints.completeExportConnection,
      async (context, { rider, params, body }) => {
        const provider = requireProvider(context, params.providerId);
        const grant = await redeemAuthorization(context, provider, body);
        await saveConnection(context, rider.id, provider.id, grant);
      },
    ),
    implementEndpoint(exportEndpoints.removeExportConnection, (context, { rider, params }) =>
      removeConnections(context, rider.id, params.providerId),
    ),
    implementEndpoint(exportEndpoints.exportWorkout, (context, { rider, params, body }) =>
      exportWorkout(context, rider, requireProvider(context, params.providerId), body),
    ),
    implementEndpoint(exportEndpoints.exportWeek, (context, { rider, params, body }) =>
      exportWeek(context, rider, requireProvider(context, params.providerId), body.weekStartDate),
    ),
    implementEndpoint(exportEndpoints.exportWorkoutFile, (context, { rider, body }) => {
      const options = { format: body.format, ftpW: rider.ftpW, createdAtMs: context.getEpochMs() };
      return buildWorkoutFile(body.workout, options);
    }),
    implementEndpoint(exportEndpoints.exportWeekFiles, async (context, { rider, body }) => {
      const week = await getPlanWeek(context, rider, body.weekStartDate);
      const options = { format: body.format, ftpW: rider.ftpW, createdAtMs: context.getEpochMs() };
      return buildWeekArchive(week.weekStartDate, listPendingEntries(week), options);
    }),
  ],
};
