import { expect, test } from '../support/fixtures';
import { injectWebBluetooth, pairThroughChooser } from '../support/webBluetooth';

test('pairs through the chooser, and offers Connect after a reload', async ({ page }) => {
  await injectWebBluetooth(page);
  await page.goto('/devices');
  await pairThroughChooser(page, 'trainer', 'hr');
  await expect(page.getByTestId('live-hr')).toHaveText(/\d+bpm/);

  await page.reload();
  await page.getByRole('button', { name: 'Connect Simulated Trainer' }).click();
  await expect(page.getByTestId('paired-device-row')).toHaveText([/Connected/, /Not connected/]);
  await expect(page.getByTestId('live-powerW')).toHaveText(/\d+W/);
});

test('says that a browser without Web Bluetooth offers targets only', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.bluetooth);
  await page.goto('/devices');
  await expect(
    page.getByRole('status').filter({ hasText: 'This browser can’t use Bluetooth' }),
  ).toContainText('targets only');
  await expect(page.getByTestId('pair-device-button')).toBeHidden();
});
