import { randomUUID } from 'node:crypto';
import { accountEndpoints, type Account } from '@/domain/contract/account';
import { authEndpoints, NATIVE_RETURN_URL, WEB_RETURN_PATH } from '@/domain/contract/auth';
import type { Endpoint, EndpointRequest, EndpointResponse } from '@/domain/contract/endpoint';
import { entitlementEndpoints, type Entitlement } from '@/domain/contract/entitlement';
import { profileEndpoints } from '@/domain/contract/profile';
import { rideEndpoints, type AccountRide } from '@/domain/contract/rides';
import { uploadEndpoints, type UploadStatus } from '@/domain/contract/upload';
import { INITIAL_PROFILE } from '@/domain/profile';
import { BEST_POWER_DURATIONS_SEC } from '@/domain/ride/ride';
import { convertToSamples, type SampleColumns } from '@/domain/ride/sampleColumns';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import { HttpError } from '@server/http/httpError';
import { FAKE_OFFERS } from './devApi';

export type HandleEndpoint = <E extends Endpoint>(
  endpoint: E,
  handleRequest: (request: EndpointRequest<E>) => EndpointResponse<E>,
) => void;

function createInitialState() {
  const account: Account = {
    userId: randomUUID(),
    externalAthleteId: '1',
    rideServiceStatus: 'connected',
  };
  const entitlement: Entitlement = {
    active: false,
    plan: null,
    expiresAt: null,
    source: null,
    customerReference: randomUUID(),
  };
  const rides = new Map<string, { ride: AccountRide & UploadStatus; samples: SampleColumns }>();
  return { account, entitlement, rides, profile: { ...INITIAL_PROFILE, timeZone: 'UTC' } };
}
type BackendState = ReturnType<typeof createInitialState>;

function addAccountEndpoints(handleEndpoint: HandleEndpoint, state: BackendState): void {
  handleEndpoint(authEndpoints.startSignIn, ({ body }) => {
    const returnUrl =
      body.client === 'native' ? NATIVE_RETURN_URL : `http://localhost${WEB_RETURN_PATH}`;
    return { authorizationUrl: `${returnUrl}?provider=strava&code=${randomUUID()}` };
  });
  handleEndpoint(authEndpoints.completeSignIn, () => ({
    ...state,
    sessionToken: randomUUID(),
    athleteName: 'Test rider',
  }));
  handleEndpoint(authEndpoints.signOut, () => null);
  handleEndpoint(authEndpoints.disconnect, () => null);
  handleEndpoint(accountEndpoints.getAccount, () => state.account);
  handleEndpoint(accountEndpoints.getAccountExistence, ({ params }) => ({
    exists: params.userId === state.account.userId,
  }));
  handleEndpoint(accountEndpoints.deleteAccountData, () => {
    Object.assign(state, createInitialState());
    return null;
  });
  handleEndpoint(profileEndpoints.getProfile, () => state.profile);
  handleEndpoint(profileEndpoints.updateProfile, ({ body }) => Object.assign(state.profile, body));
  handleEndpoint(entitlementEndpoints.getEntitlement, () => state.entitlement);
  handleEndpoint(entitlementEndpoints.getOffers, () => ({
    offers: FAKE_OFFERS,
    checkoutUrl: null,
    managementUrl: null,
  }));
}

function addRideEndpoints(handleEndpoint: HandleEndpoint, state: BackendState): void {
  let uploadCount = 0;

  function getEntry({ params }: { params: { rideId: string } }) {
    const entry = state.rides.get(params.rideId);
    if (!entry) throw new HttpError('not_found', `No ride has the id ${params.rideId}`);
    return entry;
  }

  handleEndpoint(rideEndpoints.saveRide, ({ body: { header, samples } }) => {
    const savedRide = state.rides.get(header.id)?.ride;
    if (savedRide) return { outcome: 'already_saved' as const, ride: savedRide };
    const summary = summarizeRide(header, convertToSamples(samples), state.profile);
    const ride = {
      ...summary,
      uploadState: 'none' as const,
      externalActivityId: null,
      failure: null,
    };
    state.rides.set(header.id, { ride, samples });
    return { outcome: 'created' as const, ride };
  });
  handleEndpoint(rideEndpoints.listRides, () => ({
    rides: [...state.rides.values()]
      .map(({ ride }) => ride)
      .sort((first, second) => second.startedAt.localeCompare(first.startedAt)),
    nextCursor: null,
  }));
  handleEndpoint(rideEndpoints.getRide, getEntry);
  handleEndpoint(rideEndpoints.getBestPowers, ({ query }) => {
    const entries = [...state.rides.values()].filter(
      ({ ride }) => Date.parse(ride.startedAt) < Date.parse(query.before),
    );
    const bestPowersW = BEST_POWER_DURATIONS_SEC.map(
      (_, index) => Math.max(0, ...entries.map(({ ride }) => ride.bestPowersW[index] ?? 0)) || null,
    );
    return { bestPowersW };
  });
  handleEndpoint(rideEndpoints.rateRide, (request) =>
    Object.assign(getEntry(request).ride, request.body),
  );
  handleEndpoint(rideEndpoints.deleteRide, ({ params }) => {
    state.rides.delete(params.rideId);
    return null;
  });
  handleEndpoint(uploadEndpoints.requestUpload, (request) => {
    const { ride } = getEntry(request);
    ride.uploadState = 'uploaded';
    ride.externalActivityId ??= String(++uploadCount);
    return ride;
  });
  handleEndpoint(uploadEndpoints.getUploadStatus, (request) => getEntry(request).ride);
}

/** Adds the account, ride and upload endpoints, and returns the state that they share. */
export function addMemoryEndpoints(handleEndpoint: HandleEndpoint): BackendState {
  const state = createInitialState();
  addAccountEndpoints(handleEndpoint, state);
  addRideEndpoints(handleEndpoint, state);
  return state;
}
