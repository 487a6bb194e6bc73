import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('settings', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('Not connected')).toBeVisible();
  await captureScreen(page, 'settings');
});
