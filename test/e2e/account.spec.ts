import { expectAccessiblePage } from './support/accessibility';
import { callApi, connectAccount, createLogin, setServerFaults, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const getFtpField = (page) => page.getByRole('textbox', { name: 'FTP' });

test('the connect button works again after going back or refusing consent', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, 'Connect with Strava').click();
  await expect(getButton(page, 'New rider')).toBeVisible();
  await page.goBack({ waitUntil: 'commit' });

  await getButton(page, 'Connect with Strava').click();
  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('dialog')).toContainText('You did not give Crankwise access');
  await getButton(page, 'Close').click();

  await connectAccount(page, await createLogin(page));
  await expect(page.getByText('Connected with Strava')).toBeVisible();
  await expectAccessiblePage(page);
});

test('a second device takes the profile, and is signed out by a disconnect', async ({
  page,
  browser,
  baseURL,
}) => {
  const loginLabel = await signIn(page, { path: '/settings' });
  await getFtpField(page).fill('287');
  await page.keyboard.press('Enter');
  await expect.poll(() => callApi(page, 'GET', '/profile')).toMatchObject({ ftpW: 287 });

  const secondPage = await browser.newPage({ baseURL });
  await secondPage.goto('/settings');
  await connectAccount(secondPage, loginLabel);
  await expect(getFtpField(secondPage)).toHaveValue('287');

  await getButton(page, 'Disconnect Strava').click();
  await getButton(page, 'Disconnect').click();
  await expect(page.getByText('Not connected')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('crankwise.queryCache')))
    .toContain('"queries":[]');

  await secondPage.reload();
  await expect(secondPage.getByText('Signed out. Connect with Strava again')).toBeVisible();
  await expect(secondPage.getByText('You have been signed out')).toBeVisible();
  await secondPage.close();
});

test('a failed account deletion is shown and keeps the session', async ({ page }) => {
  await signIn(page, { path: '/settings' });
  await setServerFaults(page, { refusalStatus: 500 });
  await getButton(page, 'Delete account data').click();
  await expect(page.getByRole('dialog')).toContainText('does not cancel a subscription');
  await getButton(page, 'Delete permanently').click();

  await expect(page.getByRole('alert').first()).toContainText('Something went wrong');
  await expect(page.getByText('Connected with Strava')).toBeVisible();
});
