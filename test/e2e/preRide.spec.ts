import { expect, test } from './support/fixtures';
import { pressStart } from './support/ride';
import { pairSimulatedDevices } from './support/simulator';

test('validates or estimates the FTP, and rides the plan’s extra zone 2', async ({ page }) => {
  await page.goto('/ride/check?workoutId=sweet-spot-3x12-60&extraEnduranceSec=1800');
  await expect(page.getByText('No trainer: targets only, no ERG')).toBeVisible();
  await page.getByTestId('ftp-input').fill('12');
  await page.getByTestId('start-button').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 50 to 600 W.');

  await page.getByRole('button', { name: 'Not sure?' }).click();
  await page.getByLabel('Weight').fill('72,5');
  await page.getByRole('button', { name: /Training regularly/ }).click();
  await expect(page.getByTestId('ftp-input')).toHaveValue('220');

  await page.getByTestId('ftp-input').fill(' 300 ');
  await expect(page.getByTestId('top-target-value')).toHaveText('270');
  await pressStart(page);
  await expect(page.getByText('Total · 1:30:00')).toBeVisible();
  await expect(page.getByTestId('next-segment')).toContainText('1:00 at 150 W');
});

test('offers power matching with a trainer and a meter, and remembers it', async ({ page }) => {
  const matchSwitch = page.getByRole('switch', { name: /Match my power meter/ });
  await page.goto('/ride/check?workoutId=ramp-test');
  await pairSimulatedDevices(page, 'trainer', 'power');
  await expect(page.getByText('No trainer')).toBeHidden();
  await matchSwitch.click();
  await page.reload();
  await expect(matchSwitch).toBeChecked();
});
