import { z } from 'zod';
import { buildFileName } from '@/domain/formats/fileName';
import { writeZwo } from '@/domain/formats/workout/zwoWriter';
import type { ProviderSettings } from '../settings';
import { remoteIdSchema, type CalendarProvider } from './calendarProvider';
import { requestProvider } from './providerRequest';

// The API guide uses only `upsert`, but the OpenAPI schema marks all three as required.
const UPSERT_QUERY = 'upsert=true&upsertOnUid=false&updatePlanApplied=false';

const tokenResponseSchema = z.object({
  access_token: z.string(),
  scope: z.string(),
  athlete: z.object({ id: remoteIdSchema, name: z.string().nullish() }),
});

const emptyDeletionSchema = z.object({ eventsDeleted: z.literal(0) });

/** Its tokens never expire. An entry's remote id is its `external_id`, which we choose. */
export function createIntervalsIcuClient(settings: ProviderSettings): CalendarProvider {
  function callApi(accessToken: string, method: string, path: string, body?: object) {
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
    const init = { method, headers, body: JSON.stringify(body) };
    return requestProvider(`${settings.apiUrl}/api/v1${path}`, init, z.unknown());
  }

  return {
    id: 'intervals_icu',

    buildAuthorizationUrl({ state, redirectUri }) {
      const query = new URLSearchParams({
        client_id: settings.clientId,
        redirect_uri: redirectUri,
        scope: 'CALENDAR:WRITE',
        state,
      });
      return `${settings.oauthUrl}/oauth/authorize?${query.toString()}`;
    },

    async exchangeCode({ code }) {
      const body = new URLSearchParams({
        client_id: settings.clientId,
        client_secret: settings.clientSecret,
        code,
      });
      const { access_token, scope, athlete } = await requestProvider(
        `${settings.oauthUrl}/api/oauth/token`,
        { method: 'POST', body },
        tokenResponseSchema,
      );
      return {
        athleteId: athlete.id,
        athleteName: athlete.name ?? '',
        scopes: scope.split(','),
        tokens: { accessToken: access_token, refreshToken: null, expiresAtMs: null },
      };
    },

    async revokeTokens({ accessToken }) {
      await callApi(accessToken, 'DELETE', '/disconnect-app');
    },

    // Athlete 0 is the owner of the token.
    async saveEntry({ accessToken }, { entryKey, date, workout }) {
      await callApi(accessToken, 'POST', `/athlete/0/events/bulk?${UPSERT_QUERY}`, [
        {
          external_id: entryKey,
          category: 'WORKOUT',
          type: 'Ride',
          start_date_local: `${date}T00:00:00`,
          name: workout.name,
          filename: buildFileName(workout.name, 'zwo'),
          file_contents_base64: Buffer.from(writeZwo(workout)).toString('base64'),
        },
      ]);
      return entryKey;
    },

    async deleteEntry({ accessToken }, { entryKey }) {
      const body = [{ external_id: entryKey }];
      const response = await callApi(accessToken, 'PUT', '/athlete/0/events/bulk-delete', body);
      return !emptyDeletionSchema.safeParse(response).success;
    },
  };
}
