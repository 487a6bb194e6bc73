import { removeConnections } from '@server/connections/revocation';
import { expectAccessiblePage } from './support/accessibility';
import { callApi, setServerFaults, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

async function purchaseWithOutcome(page, outcomeLabel) {
  await page.getByTestId('simulator-handle').click();
  await page.getByRole('radio', { name: outcomeLabel, exact: true }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Subscribe').click();
}

test('the coach is locked until a purchase succeeds, and again after a lapse', async ({ page }) => {
  await signIn(page);
  const paywall = page.getByTestId('paywall');
  await expect(paywall.getByRole('radio')).toHaveText([/Monthly.*\$9\.99/, /Yearly.*Save 24 %/]);
  await expectAccessiblePage(page);

  await setServerFaults(page, { refusalStatus: 500 });
  await getButton(page, 'Restore purchase').click();
  await expect(paywall.getByRole('alert')).toContainText('went wrong on our side');
  await setServerFaults(page, {});
  await getButton(page, 'Restore purchase').click();
  await expect(paywall).toContainText('No subscription found');
  await purchaseWithOutcome(page, 'Cancels');
  await expect(paywall).toContainText('Purchase cancelled');
  await purchaseWithOutcome(page, 'Fails');
  await expect(paywall.getByRole('alert')).toContainText('did not go through');

  await purchaseWithOutcome(page, 'Slow');
  await expect(getButton(page, 'Restore purchase')).toBeDisabled();
  await expect(page.getByText('Fitness score', { exact: true })).toBeVisible();

  const { customerReference } = await callApi(page, 'GET', '/entitlement');
  await page.request.post('/dev/store/lapses', { data: { customerReference } });
  await page.reload();
  await expect(paywall).toContainText('Your subscription has ended');
});

test('revoked Strava access locks the coach and keeps the session', async ({ page, appServer }) => {
  await signIn(page, { isSubscriber: true });
  await expect(page.getByText('Fitness score', { exact: true })).toBeVisible();
  const { userId } = await callApi(page, 'GET', '/account');
  await removeConnections(appServer.getContext(), userId);

  await page.reload();
  await expect(page.getByText('Strava access was removed')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Signed in', { exact: true })).toBeVisible();
});
