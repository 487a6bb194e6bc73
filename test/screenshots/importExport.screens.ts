import { signIn } from '../e2e/support/account';
import { expect, test } from '../e2e/support/fixtures';
import { chooseFiles, connectProvider } from '../formats/browserSteps';
import { createZwo, HILL_REPEATS_ZWO, TEMPO_MRC } from '../formats/workoutTexts';
import { captureScreen } from './captureScreen';

test('import', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Import workouts' }).click();
  await chooseFiles(page, { 'hills.zwo': HILL_REPEATS_ZWO });
  await expect(page.getByRole('button', { name: 'Add to library' })).toBeVisible();
  await captureScreen(page, 'import-preview');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Import workouts' }).click();
  await chooseFiles(page, {
    'hills.zwo': HILL_REPEATS_ZWO,
    'tempo.mrc': TEMPO_MRC,
    '5k.zwo': createZwo('', '<sportType>run</sportType>'),
  });
  await expect(page.getByTestId('import-preview-row')).toHaveCount(2);
  await captureScreen(page, 'import-several');
});

test('export', async ({ page }) => {
  await signIn(page, { path: '/settings', isSubscriber: true });
  await connectProvider(page, 'TrainingPeaks', 'Basic athlete');
  await page.getByRole('button', { name: 'Disconnect TrainingPeaks' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'export-connections');

  await page.goto('/workout/threshold-2x20-60');
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('button', { name: 'Next day' }).click({ clickCount: 2 });
  await page.getByRole('button', { name: 'Send to TrainingPeaks' }).click();
  await expect(page.getByRole('alert')).toContainText('Premium');
  await captureScreen(page, 'export-workout');
});
