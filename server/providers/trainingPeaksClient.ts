import { stringify } from 'lossless-json';
import { z } from 'zod';
import { shiftDate } from '@/domain/calendar';
import type { ProviderSettings } from '../settings';
import { remoteIdSchema, type CalendarProvider, type EntryLocator } from './calendarProvider';
import type { ProviderTokens } from './oauthProvider';
import { ProviderError, requestProvider } from './providerRequest';
import { buildEntryReference, buildPlannedWorkout } from './trainingPeaksWorkout';

const SCOPES = ['workouts:plan', 'workouts:read', 'athlete:profile'];
/** A plan item moves only within its week. */
const MAX_MOVE_DAY_COUNT = 6;
const REQUIRED_HEADERS = { 'User-Agent': 'Crankwise/1.0' };

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});
const resourceSchema = z.object({ Id: remoteIdSchema });
const workoutListSchema = z.array(resourceSchema.extend({ Description: z.string().nullish() }));

function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ProviderError && error.response?.status === status;
}

function buildRequest(accessToken: string, method: string, body?: object): RequestInit {
  const headers = {
    ...REQUIRED_HEADERS,
    Authorization: `Bearer ${accessToken}`,
    'Content-Type': 'application/json',
  };
  return { method, headers, body: stringify(body) };
}

export function createTrainingPeaksClient(
  { clientId, clientSecret, oauthUrl, apiUrl }: ProviderSettings,
  getEpochMs: () => number,
): CalendarProvider {
  async function requestTokens(grant: Record<string, string>): Promise<ProviderTokens> {
    const body = new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      ...grant,
    });
    const response = await requestProvider(
      `${oauthUrl}/oauth/token`,
      { method: 'POST', headers: REQUIRED_HEADERS, body },
      tokenResponseSchema,
    );
    return {
      accessToken: response.access_token,
      refreshToken: response.refresh_token,
      expiresAtMs: getEpochMs() + response.expires_in * 1000,
    };
  }

  async function refreshTokens(refreshToken: string): Promise<ProviderTokens> {
    try {
      return await requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
    } catch (error) {
      if (!hasStatus(error, 400)) throw error;
      throw new ProviderError('disconnected', 'TrainingPeaks refused the refresh token');
    }
  }

  /** The response to a creation, which alone carries the id, can have been lost. */
  async function findWorkoutId(accessToken: string, { entryKey, date }: EntryLocator) {
    const range = `${shiftDate(date, -MAX_MOVE_DAY_COUNT)}/${shiftDate(date, MAX_MOVE_DAY_COUNT)}`;
    const workouts = await requestProvider(
      `${apiUrl}/v2/workouts/${range}?includeDescription=true`,
      buildRequest(accessToken, 'GET'),
      workoutListSchema,
    );
    const reference = buildEntryReference(entryKey);
    return workouts.find(({ Description }) => Description?.includes(reference))?.Id;
  }

  /** Resolves to false if the rider has deleted the workout. */
  async function changeWorkout(path: string, request: RequestInit): Promise<boolean> {
    try {
      await requestProvider(`${apiUrl}/v2/workouts${path}`, request, z.unknown());
      return true;
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      return false;
    }
  }

  function updateWorkout(accessToken: string, workoutId: string, workout: object) {
    const request = buildRequest(accessToken, 'PUT', { ...workout, Id: BigInt(workoutId) });
    return changeWorkout(`/plan/${workoutId}`, request);
  }

  function deleteWorkout(accessToken: string, workoutId: string) {
    return changeWorkout(`/id/${workoutId}`, buildRequest(accessToken, 'DELETE'));
  }

  return {
    id: 'training_peaks',

    buildAuthorizationUrl({ state, redirectUri }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        redirect_uri: redirectUri,
        scope: SCOPES.join(' '),
        state,
      });
      return `${oauthUrl}/OAuth/Authorize?${query.toString()}`;
    },

    async exchangeCode({ code, redirectUri }) {
      const tokens = await requestTokens({
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const request = buildRequest(tokens.accessToken, 'GET');
      const athlete = await requestProvider(
        `${apiUrl}/v1/athlete/profile`,
        request,
        resourceSchema,
      );
      return { athleteId: athlete.Id, athleteName: '', scopes: SCOPES, tokens };
    },

    refreshTokens,

    async revokeTokens(tokens) {
      // Deauthorization needs a valid access token, and the stored one lasts only minutes.
      const { accessToken } = tokens.refreshToken
        ? await refreshTokens(tokens.refreshToken)
        : tokens;
      const request = buildRequest(accessToken, 'POST');
      await requestProvider(`${oauthUrl}/oauth/deauthorize`, request, z.unknown());
    },

    async saveEntry({ accessToken, athleteId }, entry, remoteId) {
      const workout = buildPlannedWorkout(athleteId, entry);
      if (remoteId && (await updateWorkout(accessToken, remoteId, workout))) return remoteId;
      const foundId = await findWorkoutId(accessToken, entry);
      if (foundId && (await updateWorkout(accessToken, foundId, workout))) return foundId;
      const request = buildRequest(accessToken, 'POST', workout);
      return (await requestProvider(`${apiUrl}/v2/workouts/plan`, request, resourceSchema)).Id;
    },

    async deleteEntry({ accessToken }, entry, remoteId) {
      if (remoteId && (await deleteWorkout(accessToken, remoteId))) return true;
      const foundId = await findWorkoutId(accessToken, entry);
      return foundId !== undefined && deleteWorkout(accessToken, foundId);
    },
  };
}
