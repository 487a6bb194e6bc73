import { describe, expect, it } from 'vitest';
import { authEndpoints } from '@/domain/contract/auth';
import { profileEndpoints } from '@/domain/contract/profile';
import { INITIAL_PROFILE } from '@/domain/profile';
import {
  createVerifier,
  getRedirectTarget,
  obtainAuthorizationProof,
  submitConsent,
} from '@test/server/apiClient';
import { setUpTestServer } from '@test/server/testServer';
import { TOKEN_REQUEST } from '@test/server/uploadFixture';

const NEW_RIDER = { athleteId: '1001' };

const server = setUpTestServer();

const startSignIn = (body) => server.call(authEndpoints.startSignIn, { body });
const completeSignIn = (proof) =>
  server.call(authEndpoints.completeSignIn, {
    body: { ...proof, timeZone: 'UTC', profile: INITIAL_PROFILE },
  });

async function obtainProviderRedirect(client, consent = NEW_RIDER) {
  const { authorizationUrl } = await startSignIn({ client, ...createVerifier() });
  return submitConsent(authorizationUrl, consent);
}

describe('sign-in', () => {
  it.each([
    [
      'web',
      '/dev/strava/oauth/authorize',
      /^http:\/\/localhost:\d+\/auth\/callback\?provider=strava&code=/,
    ],
    [
      'native',
      '/dev/strava/oauth/mobile/authorize',
      /^crankwise:\/\/auth\/callback\?provider=strava&code=/,
    ],
  ])(
    'passes the strict provider from a %s client',
    async (client, expectedPath, expectedReturnUrl) => {
      const { codeChallenge, codeVerifier } = createVerifier();
      const { authorizationUrl } = await startSignIn({ client, codeChallenge });
      const returnUrl = await getRedirectTarget(await submitConsent(authorizationUrl, NEW_RIDER));
      const code = new URL(returnUrl).searchParams.get('code');

      expect(new URL(authorizationUrl).pathname).toBe(expectedPath);
      expect(returnUrl).toMatch(expectedReturnUrl);
      expect(await completeSignIn({ code, codeVerifier })).toMatchObject({
        athleteName: 'New rider',
        account: { externalAthleteId: '1001', rideServiceStatus: 'connected' },
      });
    },
  );

  it.each([
    ['redirect_uri', 'crankwise://auth/callback'],
    ['scope', 'read,write'],
    ['client_id', '2'],
    ['response_type', 'token'],
  ])('would be refused by the provider with %s=%s', async (name, value) => {
    const url = new URL(
      (await startSignIn({ client: 'web', ...createVerifier() })).authorizationUrl,
    );
    expect((await fetch(url)).status).toBe(200);
    url.searchParams.set(name, value);
    expect((await fetch(url)).status).toBe(400);
  });

  it('derives the redirect URI of a release from PUBLIC_URL', async ({ onTestFinished }) => {
    await server.restartApp({ publicUrl: 'https://crankwise.example' });
    onTestFinished(() => server.restartApp());
    const { authorizationUrl } = await startSignIn({ client: 'native', ...createVerifier() });
    expect(Object.fromEntries(new URL(authorizationUrl).searchParams)).toMatchObject({
      redirect_uri: 'https://crankwise.example/api/oauth/strava/redirect',
      scope: 'read,activity:write',
    });
  });

  it('reports a cancelled consent, and signs in after that and an abandoned attempt', async () => {
    const redirectUrl = await obtainProviderRedirect('native', { athleteId: null });
    expect(await getRedirectTarget(redirectUrl)).toBe(
      'crankwise://auth/callback?provider=strava&error=access_denied',
    );
    await startSignIn({ client: 'native', ...createVerifier() });
    await expect(server.signInRider(NEW_RIDER)).resolves.toHaveProperty('sessionToken');
  });

  it('exchanges the code once if the redirect arrives twice', async () => {
    const redirectUrl = await obtainProviderRedirect('web');
    const returnUrls = await Promise.all([
      getRedirectTarget(redirectUrl),
      getRedirectTarget(redirectUrl),
    ]);
    expect(returnUrls.sort()).toEqual([
      expect.stringContaining('code='),
      expect.stringContaining('error=expired'),
    ]);
    expect(server.countRequests(TOKEN_REQUEST)).toBe(1);
  });

  it('returns an expired state to the app that began it, without an exchange', async () => {
    const redirectUrl = await obtainProviderRedirect('native');
    server.advanceTime(16 * 60_000);
    expect(await getRedirectTarget(redirectUrl)).toBe(
      'crankwise://auth/callback?provider=strava&error=expired',
    );
    expect(server.countRequests(TOKEN_REQUEST)).toBe(0);
  });

  it('reports a provider that fails the exchange', async () => {
    server.interceptRequests(TOKEN_REQUEST, (_request, response) => response.sendStatus(401));
    expect(await getRedirectTarget(await obtainProviderRedirect('web'))).toContain(
      'error=provider_unavailable',
    );
  });

  it('accepts its code only with the verifier, once, and for two minutes', async () => {
    const refusal = { code: 'refused' };
    const proof = await obtainAuthorizationProof(startSignIn, NEW_RIDER);
    await expect(completeSignIn({ ...proof, ...createVerifier() })).rejects.toMatchObject(refusal);
    await completeSignIn(proof);
    await expect(completeSignIn(proof)).rejects.toMatchObject(refusal);

    const lateProof = await obtainAuthorizationProof(startSignIn, NEW_RIDER);
    server.advanceTime(121_000);
    await expect(completeSignIn(lateProof)).rejects.toMatchObject(refusal);
  });

  it('keeps athlete ids apart that differ only beyond 2^53', async () => {
    const athleteIds = ['9007199254740992', '9007199254740993'];
    for (const athleteId of athleteIds) {
      server.fakes.strava.logins.push({ athleteId, label: 'Large id' });
      const { account } = await completeSignIn(
        await obtainAuthorizationProof(startSignIn, { athleteId }),
      );
      expect(account.externalAthleteId).toBe(athleteId);
    }
  });
});

describe('profile sync', () => {
  it('keeps the profile of the account when a fresh device signs in', async () => {
    const { athleteId } = await server.signInRider({ profile: { ftpW: 280, weightKg: 68.5 } });
    const { profile } = await completeSignIn(
      await obtainAuthorizationProof(startSignIn, { athleteId }),
    );
    expect(profile).toMatchObject({ ftpW: 280, weightKg: 68.5 });
  });

  it('merges the changes of two devices', async () => {
    const phone = await server.signInRider();
    const tablet = await server.signInRider({ athleteId: phone.athleteId });
    await phone.call(profileEndpoints.updateProfile, { body: { ftpW: 262, maxHr: null } });
    await tablet.call(profileEndpoints.updateProfile, { body: { timeZone: 'Australia/Sydney' } });
    await tablet.call(profileEndpoints.updateProfile, { body: {} });
    expect(await phone.call(profileEndpoints.getProfile)).toMatchObject({
      ftpW: 262,
      maxHr: null,
      timeZone: 'Australia/Sydney',
    });
  });

  it('names the field that is out of range', async () => {
    const rider = await server.signInRider();
    await expect(
      rider.call(profileEndpoints.updateProfile, { body: { ftpW: 12 } }),
    ).rejects.toMatchObject({
      status: 400,
      message: 'body.ftpW: Enter a number from 50 to 600 W.',
    });
  });
});
