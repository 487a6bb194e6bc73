import { exportEndpoints, type ExportProviderId } from '@/domain/contract/exports';
import { obtainAuthorizationProof } from '../server/apiClient';

function sumStructureDuration(steps): number {
  return steps.reduce(
    (sum, { Length, Steps }) => sum + Length.Value * (Steps ? sumStructureDuration(Steps) : 1),
    0,
  );
}

const ENTRY_READERS = {
  intervals_icu: (fake, athleteId) =>
    fake.listEvents(athleteId).map(({ start_date_local, name, moving_time }) => ({
      date: start_date_local.slice(0, 10),
      name,
      durationSec: moving_time,
    })),
  training_peaks: (fake, athleteId) =>
    [...fake.workoutsById.values()]
      .filter(({ AthleteId }) => AthleteId === athleteId)
      .map(({ WorkoutDay, Title, Structure }) => ({
        date: WorkoutDay,
        name: Title,
        durationSec: sumStructureDuration(Structure),
      })),
};

/** Signs a subscriber in and connects them to a new athlete of a fake export platform. */
export async function connectCalendar(
  server,
  providerId: ExportProviderId,
  { isPremium = true, timeZone = 'UTC' } = {},
) {
  const rider = await server.signInSubscriber({ timeZone });
  const fake =
    providerId === 'intervals_icu' ? server.fakes.intervalsIcu : server.fakes.trainingPeaks;
  const athleteId = String(3000 + fake.logins.length);
  const params = { providerId };

  async function authorizeAccess(untickedScopes: string[] = []) {
    const proof = await obtainAuthorizationProof(
      (body) => rider.call(exportEndpoints.startExportConnection, { params, body }),
      { athleteId, untickedScopes },
    );
    await rider.call(exportEndpoints.completeExportConnection, { params, body: proof });
  }

  fake.logins.push({ athleteId, label: athleteId, isPremium });
  await authorizeAccess();
  return {
    rider,
    fake,
    athleteId,
    authorizeAccess,
    exportWorkout: (workout, date) =>
      rider.call(exportEndpoints.exportWorkout, { params, body: { workout, date } }),
    exportWeek: (weekStartDate) =>
      rider.call(exportEndpoints.exportWeek, { params, body: { weekStartDate } }),
    listEntries: () =>
      ENTRY_READERS[providerId](fake, athleteId).sort((first, second) =>
        first.date.localeCompare(second.date),
      ),
  };
}
