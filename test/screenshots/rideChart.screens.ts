import { test } from '../e2e/support/fixtures';
import { storeOutdoorRides } from '../e2e/support/outdoorRides';
import { captureScreen } from './captureScreen';

test('outdoor rides', async ({ page }) => {
  const { power, heartRate, manual } = await storeOutdoorRides(page);
  for (const [name, path] of Object.entries({ outdoor: power, 'heart-rate': heartRate, manual })) {
    await page.goto(path);
    await page.getByText('3:00:00').first().waitFor();
    await captureScreen(page, `ride-detail-${name}`);
  }
});
