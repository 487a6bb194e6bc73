import { getLocalDate } from '@/domain/calendar';
import { authEndpoints } from '@/domain/contract/auth';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { rideEndpoints } from '@/domain/contract/rides';
import type { Profile } from '@/domain/profile';
import { SEED_PROFILE } from '@dev/seed/rideHistory';
import type { AthleteOptions } from '@dev/server/devApi';
import type { DevServer } from '@dev/server/devServer';
import { createCaller, obtainAuthorizationProof } from './apiClient';
import { createRideRecording, type RideOptions } from './rideRecording';

export interface RiderOptions extends Partial<AthleteOptions> {
  /** Signs an existing athlete in again. */
  athleteId?: string;
  /** Changes to `SEED_PROFILE`. An account with `historyDayCount` ignores them. */
  profile?: Partial<Profile>;
  untickedScopes?: string[];
}

/** Signs in through the real endpoints and the fake Strava. `timeZone` defaults to UTC. */
export async function signInTestRider(server: DevServer, options: RiderOptions = {}) {
  const { timeZone = 'UTC', historyDayCount = 0, untickedScopes } = options;
  const athleteId =
    options.athleteId ??
    (await server.testLogins.createLogin({ isSubscriber: false, historyDayCount, timeZone }))
      .athleteId;

  const callAnonymously = createCaller(server.url);
  const proof = await obtainAuthorizationProof(
    (body) => callAnonymously(authEndpoints.startSignIn, { body }),
    { athleteId, untickedScopes },
  );
  const { sessionToken, account } = await callAnonymously(authEndpoints.completeSignIn, {
    body: { ...proof, timeZone, profile: { ...SEED_PROFILE, ...options.profile } },
  });
  const call = createCaller(server.url, sessionToken);
  const { customerReference } = await call(entitlementEndpoints.getEntitlement);
  const order = { customerReference, plan: 'yearly', source: 'web' } as const;
  if (options.isSubscriber) await server.fakes.store.startSubscription(order);

  return {
    userId: account.userId,
    athleteId,
    sessionToken,
    customerReference,
    call,
    startSubscription: () => server.fakes.store.startSubscription(order),
    endSubscription: () => server.fakes.store.endSubscription(order),
    /** Saves a ride, by default on the rider's today, and returns its list item. */
    async saveRide(rideOptions: RideOptions = {}) {
      const { startedAt } = rideOptions;
      const epochMs = startedAt ? Date.parse(startedAt) : server.getContext().getEpochMs();
      const body = createRideRecording({
        localDate: getLocalDate(epochMs, timeZone),
        ...rideOptions,
      });
      return (await call(rideEndpoints.saveRide, { body })).ride;
    },
  };
}
export type TestRider = Awaited<ReturnType<typeof signInTestRider>>;
