import express, { Router, type Request } from 'express';
import { stringify } from 'lossless-json';
import type { FakeGrant, FakeOAuth, TestLogin } from '../fakeOAuth';
import { sendFault } from './fault';

export const STRAVA_CLIENT = { clientId: '100001', clientSecret: 'fake-strava-client-secret' };

/** A refresh returns the current tokens while the access token has more time left than this. */
const TOKEN_REUSE_THRESHOLD_MS = 3_600_000;

const getForm = (request: Request) => (request.body ?? {}) as Record<string, string | undefined>;

export function createTokenRouter(oauth: FakeOAuth, logins: TestLogin[], getEpochMs: () => number) {
  function describeTokens({ accessToken, refreshToken, expiresAtMs }: FakeGrant) {
    return {
      token_type: 'Bearer',
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_at: Math.floor(expiresAtMs / 1000),
      expires_in: Math.floor((expiresAtMs - getEpochMs()) / 1000),
    };
  }

  function describeAthlete({ athleteId }: FakeGrant) {
    const { label } = logins.find((login) => login.athleteId === athleteId)!;
    const [firstname, ...otherWords] = label.split(' ');
    return { id: BigInt(athleteId), id_str: athleteId, firstname, lastname: otherWords.join(' ') };
  }

  function refreshGrant(refreshToken: string) {
    const grant = oauth.listGrants().find((candidate) => candidate.refreshToken === refreshToken);
    const isReused = grant && grant.expiresAtMs - getEpochMs() > TOKEN_REUSE_THRESHOLD_MS;
    return isReused ? grant : oauth.refreshGrant(refreshToken);
  }

  const router = Router().use(express.urlencoded());

  router.post('/token', (request, response) => {
    const form = getForm(request);
    if (form.client_id !== STRAVA_CLIENT.clientId) {
      return sendFault(response, 400, 'Application', 'client_id');
    }
    if (form.client_secret !== STRAVA_CLIENT.clientSecret) {
      return sendFault(response, 401, 'Application', 'client_secret');
    }
    if (form.grant_type === 'refresh_token') {
      const grant = refreshGrant(form.refresh_token ?? '');
      if (!grant) return sendFault(response, 400, 'RefreshToken', 'refresh_token');
      return void response.json(describeTokens(grant));
    }
    const grant = form.grant_type === 'authorization_code' && oauth.redeemCode(form.code ?? '');
    if (!grant) return sendFault(response, 400, 'AuthorizationCode', 'code');
    const scope = grant.scopes.join(' ');
    response
      .type('json')
      .send(stringify({ ...describeTokens(grant), scope, athlete: describeAthlete(grant) }));
  });

  return router.post('/revoke', (request, response) => {
    const { clientId, clientSecret } = STRAVA_CLIENT;
    if (request.headers.authorization !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) {
      return sendFault(response, 401, 'Application', 'client_secret');
    }
    for (const { athleteId, accessToken, refreshToken } of oauth.listGrants()) {
      if ([accessToken, refreshToken].includes(getForm(request).token!))
        oauth.revokeGrant(athleteId);
    }
    response.end();
  });
}
