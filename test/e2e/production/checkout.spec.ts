import { signIn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('the web checkout unlocks the coach, and Settings links to the cancellation page', async ({
  page,
}) => {
  await signIn(page);
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Purchase cancelled')).toBeVisible();

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Pay').click();

  await expect(page.getByText('Fitness score', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Monthly, bought on the web')).toBeVisible();

  const managementPagePromise = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Manage or cancel' }).click();
  const managementPage = await managementPagePromise;
  await getButton(managementPage, 'End it now').click();
  await managementPage.getByText('Subscription ended').waitFor();
  await page.reload();
  await expect(page.getByText('Ended. Your plan and analyses are kept.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Manage billing' })).toBeVisible();
});
