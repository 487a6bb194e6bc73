import { expect } from '@playwright/test';

/** Adds a login to the fake Strava's consent page and returns its label. */
export async function createLogin(page, { isSubscriber = false, historyDayCount = 0 } = {}) {
  const response = await page.request.post('/dev/athletes', {
    data: { isSubscriber, historyDayCount },
  });
  return (await response.json()).label;
}

/** Signs in from the current screen, through the consent page, and waits for the way back. */
export async function connectAccount(page, loginLabel) {
  const startUrl = page.url();
  await page.getByRole('button', { name: 'Connect with Strava' }).click();
  await page.getByRole('button', { name: loginLabel }).click();
  await expect(page).toHaveURL(startUrl);
}

/** Opens `path`, `/coach` or `/settings`, as a signed-in rider that no other test uses. */
export async function signIn(page, { path = '/coach', ...athleteOptions } = {}) {
  const [loginLabel] = await Promise.all([createLogin(page, athleteOptions), page.goto(path)]);
  await connectAccount(page, loginLabel);
  return loginLabel;
}

/** Calls the API with the session of `page`, to arrange or inspect server state. */
export async function callApi(page, method, path, data?) {
  const token = await page.evaluate(
    () => JSON.parse(localStorage.getItem('crankwise.session')).state.session.token,
  );
  const response = await page.request.fetch(`/api${path}`, {
    method,
    data,
    headers: { authorization: `Bearer ${token}` },
  });
  await expect(response).toBeOK();
  return response.json();
}

/** Sets `delayMs`, `isOffline` and `refusalStatus` for the API requests of this browser only. */
export async function setServerFaults(page, faults) {
  await expect(await page.request.put('/dev/faults', { data: faults })).toBeOK();
}
