import { z } from 'zod';
import type { ProviderSettings } from '../../settings';
import type { OAuthProvider, ProviderTokens } from '../oauthProvider';
import { ProviderError, requestProvider } from '../providerRequest';
import { codeExchangeResponseSchema, faultSchema, tokenResponseSchema } from './stravaSchemas';

export const UPLOAD_SCOPE = 'activity:write';

function convertToTokens(response: z.infer<typeof tokenResponseSchema>): ProviderTokens {
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token,
    expiresAtMs: response.expires_at * 1000,
  };
}

/** A wrong client secret also fails a refresh, but must not erase any rider's connection. */
function isRefreshTokenRefused(error: unknown): boolean {
  const fault = faultSchema.safeParse(error instanceof ProviderError && error.response?.body).data;
  return fault?.errors.some(({ resource }) => resource === 'RefreshToken') ?? false;
}

export function createStravaOAuth({
  clientId,
  clientSecret,
  oauthUrl,
}: ProviderSettings): OAuthProvider {
  function requestToken<T>(grant: Record<string, string>, responseSchema: z.ZodType<T>) {
    const body = new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      ...grant,
    });
    return requestProvider(`${oauthUrl}/token`, { method: 'POST', body }, responseSchema);
  }

  return {
    id: 'strava',

    buildAuthorizationUrl({ state, redirectUri, client }) {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        // Shows the consent page also to a rider who has authorized fewer scopes before.
        approval_prompt: 'force',
        scope: `read,${UPLOAD_SCOPE}`,
        state,
      });
      return `${oauthUrl}${client === 'native' ? '/mobile' : ''}/authorize?${query.toString()}`;
    },

    async exchangeCode({ code, scope }) {
      const grant = { grant_type: 'authorization_code', code };
      const response = await requestToken(grant, codeExchangeResponseSchema);
      const { id, firstname, lastname } = response.athlete;
      return {
        athleteId: id,
        athleteName: [firstname, lastname].filter(Boolean).join(' '),
        // The response separates scopes with spaces, and the redirect with commas.
        scopes: (response.scope ?? scope)?.match(/[\w:]+/g) ?? [],
        tokens: convertToTokens(response),
      };
    },

    async refreshTokens(refreshToken) {
      try {
        const grant = { grant_type: 'refresh_token', refresh_token: refreshToken };
        return convertToTokens(await requestToken(grant, tokenResponseSchema));
      } catch (error) {
        if (!isRefreshTokenRefused(error)) throw error;
        throw new ProviderError('disconnected', 'Strava refused the refresh token');
      }
    },

    async revokeTokens({ accessToken, refreshToken }) {
      const headers = { Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` };
      const body = new URLSearchParams({ token: refreshToken ?? accessToken });
      await requestProvider(`${oauthUrl}/revoke`, { method: 'POST', headers, body }, z.unknown());
    },
  };
}
