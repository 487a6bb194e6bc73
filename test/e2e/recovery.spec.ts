import { expect, test } from './support/fixtures';
import { killPage } from './support/killPage';
import { advanceSimulation, endRide, readClockValue, startSimulatedRide } from './support/ride';
import { getTrainerMode } from './support/simulator';

/** A crash may lose what happened this recently, which includes the ending of the ride. */
const MAX_CRASH_LOSS_MS = 2000;

test('a ride survives a killed page, in mid-ride and on its Summary', async ({
  page: firstPage,
}) => {
  await startSimulatedRide(firstPage);
  await firstPage.getByTestId('skip-button').click();
  await firstPage.getByTestId('difficulty-increase-button').click();
  await expect
    .poll(() => readClockValue(firstPage, 'elapsed-time-value'))
    .toBeGreaterThanOrEqual(4);
  const elapsedSec = await readClockValue(firstPage, 'elapsed-time-value');
  const targetText = await firstPage.getByTestId('target-power-value').innerText();

  const secondPage = await killPage(firstPage);
  await secondPage.goto('/');
  await secondPage.getByTestId('recover-ride-button').click();
  await expect(secondPage.getByTestId('target-power-value')).toHaveText(targetText);
  expect(await readClockValue(secondPage, 'elapsed-time-value')).toBeGreaterThanOrEqual(
    elapsedSec - 2,
  );
  await secondPage.getByTestId('resume-button').click();
  await expect
    .poll(() => getTrainerMode(secondPage))
    .toEqual({ kind: 'erg', targetPowerW: Number(targetText) });
  await advanceSimulation(secondPage, 20);
  await endRide(secondPage);
  const durationText = await secondPage.getByTestId('summary-duration').innerText();
  await expect(secondPage.getByTestId('ride-chart').locator('canvas')).toBeVisible();
  await secondPage.waitForTimeout(MAX_CRASH_LOSS_MS);

  const page = await killPage(secondPage);
  await page.goto('/ride/summary');
  await page.getByRole('button', { name: 'Review and save' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByTestId('ride-row').click();
  await expect(page.getByTestId('summary-duration')).toHaveText(durationText);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await expect(page.getByTestId('workout-row').first()).toBeVisible();
  await expect(page.getByTestId('recover-ride-button')).toHaveCount(0);
});

test('a second tab explains itself, and takes over when the first is closed', async ({
  page,
  context,
}) => {
  await startSimulatedRide(page, { deviceTypes: [] });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Crankwise is open in another tab')).toBeVisible();
  await expect(page.getByTestId('pause-button')).toBeVisible();

  const [question] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(question.type()).toBe('beforeunload');
  await question.accept();
  await secondPage.getByRole('button', { name: 'Save or discard' }).click();
  await expect(secondPage.getByRole('heading', { name: 'Ride complete' })).toBeVisible();
});

test('a hidden tab keeps time while the page’s own timers do not fire', async ({ page }) => {
  await startSimulatedRide(page, { deviceTypes: [] });
  await page.evaluate(() => {
    window.setTimeout = () => 0;
    Object.defineProperty(document, 'hidden', { value: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const elapsedSec = await readClockValue(page, 'elapsed-time-value');
  await expect
    .poll(() => readClockValue(page, 'elapsed-time-value'))
    .toBeGreaterThanOrEqual(elapsedSec + 3);
});
