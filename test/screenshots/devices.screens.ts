import { expect, test } from '../e2e/support/fixtures';
import { configureSimulator, pairSimulatedDevices } from '../e2e/support/simulator';
import { captureScreen } from './captureScreen';

test('devices', async ({ page }) => {
  await page.goto('/devices');
  await expect(page.getByTestId('pair-device-button')).toBeVisible();
  await captureScreen(page, 'devices-empty');

  await pairSimulatedDevices(page, 'trainer', 'cadence');
  await captureScreen(page, 'devices-scanning');

  await page.getByTestId('paired-device-row').first().click();
  await captureScreen(page, 'devices-detail');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await configureSimulator(page, { adapterState: 'unauthorized' });
  await captureScreen(page, 'devices-denied');

  await page.getByTestId('simulator-handle').click();
  await captureScreen(page, 'simulator');
});
