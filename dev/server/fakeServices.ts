import type { ServerSettings } from '@server/settings';
import type { FakeEnvironment } from '../providers/fakeOAuth';
import { createFakeIntervalsIcu } from '../providers/fakeIntervalsIcu';
import { createFakeStore } from '../providers/fakeStore';
import { createFakeTrainingPeaks } from '../providers/fakeTrainingPeaks';
import { createFakeStrava } from '../providers/strava/fakeStrava';

/** Each fake has a `router`, with paths under `/dev`, and the `settings` that point to it. */
export function createFakeServices(environment: FakeEnvironment) {
  return {
    strava: createFakeStrava(environment),
    store: createFakeStore(environment),
    intervalsIcu: createFakeIntervalsIcu(environment),
    trainingPeaks: createFakeTrainingPeaks(environment),
  };
}
export type FakeServices = ReturnType<typeof createFakeServices>;

export function createDevSettings(
  fakes: FakeServices,
  publicUrl: string,
  databaseUrl: string,
): ServerSettings {
  return {
    databaseUrl,
    databasePoolSize: 5,
    migrationsDirectory: 'server/db/migrations',
    webDirectory: null,
    publicUrl,
    webAppUrl: publicUrl,
    trustedProxyCount: 0,
    tokenEncryptionKey: Buffer.alloc(32, 'development'),
    requestsPerMinute: { anonymous: 1_000_000, rider: 1_000_000 },
    jobPollIntervalMs: 500,
    schedulerIntervalSec: 15,
    strava: fakes.strava.settings,
    exportProviders: {
      intervals_icu: fakes.intervalsIcu.settings,
      training_peaks: fakes.trainingPeaks.settings,
    },
    billing: fakes.store.settings,
  };
}
