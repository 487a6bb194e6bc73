import { expect, test } from '../e2e/support/fixtures';
import { captureScreen } from './captureScreen';

test('library', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByTestId('workout-row').first()).toBeVisible();
  await captureScreen(page, 'library');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'library-empty');
});

test('workout detail', async ({ page }) => {
  await page.goto('/workout/over-unders-3x12-60');
  await expect(page.getByTestId('workout-chart')).toBeVisible();
  await captureScreen(page, 'workout-detail');
});
