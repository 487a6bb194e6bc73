import { callApi, connectAccount, createLogin, setServerFaults, signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { advanceSimulation, endRide, startSimulatedRide } from './support/ride';
import { configureSimulator } from './support/simulator';

async function completeShortRide(page) {
  await startSimulatedRide(page);
  await advanceSimulation(page, 90);
  await configureSimulator(page, { clockSpeed: 1 });
  await endRide(page);
}

test('an upload is pending while offline and completes on reconnection', async ({
  page,
  context,
}) => {
  await signIn(page, { path: '/settings' });
  await completeShortRide(page);
  await expect(getButton(page, 'Upload')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'Upload').click();
  await expect(page.getByTestId('upload-card')).toContainText('Upload pending');

  await context.setOffline(false);
  await expect(page.getByTestId('upload-card')).toContainText(/UploadedActivity \d+/);
  await expect(page.getByRole('link', { name: 'View on Strava' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('ride-row')).toContainText('Uploaded');
});

test('a ride from before sign-in is offered, retried, and kept after account deletion', async ({
  page,
}) => {
  await completeShortRide(page);
  await getButton(page, 'Save').click();
  await page.getByTestId('ride-row').click();
  await expect(page.getByTestId('upload-card')).toContainText('Not uploaded');
  const loginLabel = await createLogin(page);
  await connectAccount(page, loginLabel);
  await getButton(page, 'Add to my account').click();
  await expect.poll(async () => (await callApi(page, 'GET', '/rides')).rides).toHaveLength(1);

  await setServerFaults(page, { refusalStatus: 500 });
  await getButton(page, 'Upload').click();
  await expect(page.getByTestId('upload-card')).toContainText('Upload failed');
  await setServerFaults(page, {});
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('link', { name: 'View on Strava' })).toBeVisible();

  // This deletion bypasses the app, like one on another device.
  await callApi(page, 'DELETE', '/account-data');
  await page.goto('/settings');
  await connectAccount(page, loginLabel);
  await page.getByRole('dialog').getByRole('button', { name: 'Add to my account' }).click();
  await expect.poll(async () => (await callApi(page, 'GET', '/rides')).rides).toHaveLength(1);

  await getButton(page, 'Delete account data').click();
  await getButton(page, 'Delete permanently').click();
  await expect(page.getByText('Not connected')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('ride-row')).toHaveCount(1);
});
