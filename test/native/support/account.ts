import { openAuthSessionAsync } from 'expo-web-browser';
import { launchApp } from './launchApp';
import { findText, pressElement } from './queries';
import { testServer } from './testServer';

/** Adds a login to the fake Strava and returns its athlete id. */
export async function createAthlete(options = {}) {
  const response = await testServer.fetch(`${testServer.url}/dev/athletes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(options),
  });
  return (await response.json()).athleteId;
}

async function getRedirectTarget(url, request?) {
  return (await testServer.fetch(url, { ...request, redirect: 'manual' })).headers.get('location');
}

/** Submits the consent page as a browser would, and resolves to the `crankwise://` return URL. */
export async function grantConsent(authorizationUrl, athleteId) {
  const callbackUrl = await getRedirectTarget(authorizationUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `athleteId=${athleteId}&scope=read&scope=activity:write`,
  });
  return getRedirectTarget(callbackUrl);
}

/** Opens the Coach tab and signs in as a new athlete. */
export async function launchSignedIn(athleteOptions?) {
  const athleteId = await createAthlete(athleteOptions);
  openAuthSessionAsync.mockImplementationOnce(async (authorizationUrl) => ({
    type: 'success',
    url: await grantConsent(authorizationUrl, athleteId),
  }));
  await launchApp('/coach');
  await pressElement(findText('Connect with Strava'));
}
