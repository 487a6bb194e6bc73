import { connectAccount, createLogin } from '../e2e/support/account';
import { expect, test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/locators';
import { captureScreen } from './captureScreen';

test('sign-in, paywall and settings', async ({ page }) => {
  await page.goto('/coach');
  await expect(page.getByText('Connect ride-tracking account')).toBeVisible();
  await captureScreen(page, 'coach-connect');

  await connectAccount(page, await createLogin(page));
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await captureScreen(page, 'paywall');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Not subscribed')).toBeVisible();
  await captureScreen(page, 'settings');

  await getButton(page, 'Delete account data').click();
  await captureScreen(page, 'delete-account');
});
