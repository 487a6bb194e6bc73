import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { advanceSimulation, endRide, startSimulatedRide } from './support/ride';
import { configureSimulator } from './support/simulator';

test('an uploaded ride is analysed in Ride detail and on the Coach tab', async ({ page }) => {
  await signIn(page, { isSubscriber: true });
  await startSimulatedRide(page);
  await advanceSimulation(page, 360);
  await configureSimulator(page, { clockSpeed: 1 });
  await endRide(page);
  await getButton(page, 'Upload').click();
  await expect(page.getByTestId('upload-card')).toContainText('Uploaded');
  await getButton(page, 'Done').click();

  await page.getByRole('tab', { name: 'Coach' }).click();
  const expectedFault = '6 min of the planned 60 min, leaving 3 intervals unfinished';
  await expect(page.getByTestId('latest-analysis-card')).toContainText(expectedFault);
  await page.getByTestId('latest-analysis-card').getByRole('link').click();
  await expect(page.getByTestId('analysis-card')).toContainText(expectedFault);
  await expect(page.getByTestId('analysis-card')).toContainText('Next in your plan');
});
