import { signIn } from '../e2e/support/account';
import { expect, test } from '../e2e/support/fixtures';
import { advanceSimulation, startSimulatedRide } from '../e2e/support/ride';
import { configureSimulator } from '../e2e/support/simulator';
import { captureScreen } from './captureScreen';

test('summary', async ({ page }) => {
  await signIn(page, { path: '/settings' });
  await startSimulatedRide(page, {
    workoutId: 'over-unders-3x12-60',
    deviceTypes: ['trainer', 'hr'],
  });
  await advanceSimulation(page, 3602);
  await expect(page.getByTestId('ride-chart')).toBeVisible();
  await captureScreen(page, 'summary');
  await page.getByRole('table').scrollIntoViewIfNeeded();
  await captureScreen(page, 'summary-intervals');
});

test('interrupted ramp test', async ({ page }) => {
  await page.goto('/history');
  await expect(page.getByText('No rides yet')).toBeVisible();
  await captureScreen(page, 'history-empty');

  await startSimulatedRide(page, { workoutId: 'ramp-test', deviceTypes: ['trainer', 'hr'] });
  await advanceSimulation(page, 1250);
  await configureSimulator(page, { cadence: 35 });
  await advanceSimulation(page, 15);
  await expect(page.getByTestId('tested-ftp')).toBeVisible();
  await captureScreen(page, 'summary-ramp-test');

  await page.goto('/');
  await expect(page.getByTestId('recover-ride-button')).toBeVisible();
  await captureScreen(page, 'library-unsaved-ride');
});

test('history', async ({ page }) => {
  await signIn(page, { path: '/settings', isSubscriber: true, historyDayCount: 42 });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('ride-row').first()).toBeVisible();
  await captureScreen(page, 'history');
  await page.getByTestId('ride-row').first().click();
  await expect(page.getByTestId('ride-chart')).toBeVisible();
  await captureScreen(page, 'ride-detail');
});
