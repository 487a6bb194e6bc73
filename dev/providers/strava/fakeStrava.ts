import { Router, type RequestHandler } from 'express';
import { stringify } from 'lossless-json';
import { createFakeOAuth, type FakeEnvironment, type TestLogin } from '../fakeOAuth';
import { createFakeUploads } from './fakeUploads';
import { sendFault } from './fault';
import { createStravaRateLimit } from './rateLimit';
import { createTokenRouter, STRAVA_CLIENT } from './tokenRoutes';

const OAUTH_PATH = '/dev/strava/oauth';
const API_PATH = '/dev/strava/api/v3';

const SCOPE_LABELS = {
  read: 'View data about your public profile',
  read_all: 'View your private routes and segments',
  'profile:read_all': 'View your complete profile',
  'profile:write': 'Update your profile',
  'activity:read': 'View data about your activities',
  'activity:read_all': 'View data about your private activities',
  'activity:write': 'Upload your activities',
};

const requireCodeResponseType: RequestHandler = (request, response, next) => {
  if (request.query.response_type === 'code') next();
  else sendFault(response, 400, 'Authorize', 'response_type');
};

export function createFakeStrava(environment: FakeEnvironment) {
  const { publicUrl, getEpochMs } = environment;
  const logins: TestLogin[] = [];
  const oauth = createFakeOAuth({
    ...environment,
    serviceName: 'Strava',
    clientId: STRAVA_CLIENT.clientId,
    scopeLabels: SCOPE_LABELS,
    scopeSeparator: ',',
    accessTokenLifetimeMs: 6 * 3_600_000,
    logins,
  });
  const { router: uploadsRouter, uploads, behavior } = createFakeUploads(getEpochMs);

  const requireAccessToken: RequestHandler = (request, response, next) => {
    response.locals.grant = oauth.authenticateRequest(request);
    if (response.locals.grant) next();
    else sendFault(response, 401, 'Athlete', 'access_token');
  };

  const router = Router()
    .use(`${OAUTH_PATH}{/mobile}/authorize`, requireCodeResponseType, oauth.consentRouter)
    .use(OAUTH_PATH, createTokenRouter(oauth, logins, getEpochMs))
    .use(
      `${API_PATH}/uploads`,
      createStravaRateLimit(getEpochMs),
      requireAccessToken,
      uploadsRouter,
    );

  /** Sends the webhook event that follows a rider's revoking access on Strava's site. */
  function sendDeauthorizationEvent(athleteId: string): Promise<Response> {
    return fetch(`${publicUrl}/api/auth/ride-service/webhook`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: stringify({
        object_type: 'athlete',
        aspect_type: 'update',
        object_id: BigInt(athleteId),
        owner_id: BigInt(athleteId),
        subscription_id: 1,
        event_time: Math.floor(getEpochMs() / 1000),
        updates: { authorized: 'false' },
      }),
    });
  }

  const settings = {
    ...STRAVA_CLIENT,
    oauthUrl: publicUrl + OAUTH_PATH,
    apiUrl: publicUrl + API_PATH,
    webhookVerifyToken: 'fake-strava-verify-token',
  };
  return { router, settings, logins, oauth, uploads, behavior, sendDeauthorizationEvent };
}
