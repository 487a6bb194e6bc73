import { signIn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('the web checkout reports a cancellation, and a payment unlocks the coach', async ({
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
});
