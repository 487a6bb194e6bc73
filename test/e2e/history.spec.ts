import { createSamples, createSegment, createSummary } from '../ride/rideData';
import { expectAccessiblePage } from './support/accessibility';
import { signIn } from './support/account';
import { saveRide } from './support/coach';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import {
  advanceSimulation,
  endRide,
  openPreRideCheck,
  pressStart,
  startSimulatedRide,
} from './support/ride';
import { configureSimulator, getTrainerMode, pairSimulatedDevices } from './support/simulator';
import { storeRides } from './support/storedRides';

async function scrollToText(page, text) {
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
}

function createRide(workoutName, startedAt, powerW) {
  const samples = createSamples([600, { powerW, targetPowerW: 200 }]);
  const laps = [{ segment: createSegment(), startT: 0, durationSec: 600 }];
  return { summary: createSummary(samples, { workoutName, startedAt, laps }), samples };
}

async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 140, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('an hour at FTP ends on a Summary of TSS 100, and Save keeps it in History', async ({
  page,
}) => {
  await openPreRideCheck(page, { workoutId: 'steady-base-60', ftpW: 250 });
  await configureSimulator(page, { powerScriptW: [250] });
  await pairSimulatedDevices(page, 'trainer');
  await pressStart(page);
  await advanceSimulation(page, 3602);

  await expect(page.getByTestId('summary-tss')).toHaveText('100');
  await expect(page.getByTestId('summary-np')).toHaveText('250');
  await expect(page.getByTestId('summary-if')).toHaveText('1.00');
  await expect(page.getByTestId('summary-duration')).toHaveText('1:00:00');
  expect(await getTrainerMode(page)).toEqual({ kind: 'released' });
  await page.getByRole('radio', { name: 'Hard' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByTestId('week-totals')).toHaveText('1 ride · 60 min · 100 TSS');
  await expect(page).toHaveURL('/history');
  await page.reload();
  await page.getByTestId('ride-row').click();
  await expect(page.getByTestId('summary-np')).toHaveText('250');
  await expect(page.getByRole('radio', { name: 'Hard' })).toBeChecked();
});

test('a ride that was ended early can be ridden on, and Discard asks first', async ({ page }) => {
  await startSimulatedRide(page, { deviceTypes: [] });
  await endRide(page);
  await getButton(page, 'Ride on').click();
  await page.getByTestId('resume-button').click();
  await endRide(page);

  await getButton(page, 'Discard').click();
  await getButton(page, 'Keep ride').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard ride').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('No rides yet')).toBeVisible();
});

test('a ramp test ends in a stall and changes the FTP only on confirmation', async ({ page }) => {
  await startSimulatedRide(page, { workoutId: 'ramp-test' });
  await configureSimulator(page, { powerScriptW: [360] });
  await page.getByTestId('skip-button').click();
  await advanceSimulation(page, 70);
  await configureSimulator(page, { cadence: 0 });
  await advanceSimulation(page, 10);

  await expect(page.getByTestId('tested-ftp')).toHaveText('270');
  await expect(page.getByText('Your FTP stays at 250 W')).toBeVisible();
  await getButton(page, 'Set my FTP to 270 W').click();
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('textbox', { name: /FTP/ })).toHaveValue('270');
});

test('History reports a corrupt ride, shows the others and deletes on confirmation', async ({
  page,
}) => {
  const rides = [
    createRide('Record ride', '2025-03-12T12:00:00Z', 220),
    createRide('Weaker ride', '2025-03-11T12:00:00Z', 150),
    createRide('First ride', '2025-03-04T12:00:00Z', 200),
    createRide('Corrupt ride', '2025-03-03T12:00:00Z', 200),
  ];
  await storeRides(page, rides, {
    sql: `update rides set overview_json = '{' where id = '${rides[3].summary.id}'`,
  });
  await page.goto('/history');
  const rows = page.getByTestId('ride-row').filter({ visible: true });
  await expect(rows).toHaveText([/Record ride/, /Weaker ride/, /First ride/]);
  await expect(page.getByText('1 ride could not be read')).toBeVisible();
  await expectAccessiblePage(page);

  await swipeLeft(page, rows.nth(1));
  await getButton(page, 'Cancel').click();
  await expect(page).toHaveURL('/history');
  await swipeLeft(page, rows.nth(1));
  await getButton(page, 'Delete').click();
  await expect(rows).toHaveCount(2);

  await rows.filter({ hasText: 'Record ride' }).click();
  await expect(page.getByTestId('best-power').first()).toContainText('220WRecord');
  await expect(page.getByRole('cell')).toHaveText(['200 W', '220 W+10 %']);
  await page.getByTestId('ride-chart').getByRole('slider').hover();
  await expect(page.getByTestId('chart-readout')).toContainText('220 W');
  await expectAccessiblePage(page);
  await getButton(page, 'Delete ride').click();
  await getButton(page, 'Delete').click();
  await expect(rows).toHaveText([/First ride/]);
  // A back navigation changes the URL after the screen.
  await expect(page).toHaveURL('/history');
  await page.reload();
  await expect(rows).toHaveText([/First ride/]);
});

test('a long History stays virtualized and keeps its position behind a Ride detail', async ({
  page,
}) => {
  const samples = createSamples([5, { powerW: 200 }]);
  const rides = Array.from({ length: 250 }, (_, index) => {
    const startedAt = new Date(Date.UTC(2025, 5, -index)).toISOString();
    return {
      summary: createSummary(samples, { startedAt, workoutName: `Ride ${index}.` }),
      samples,
    };
  });
  await storeRides(page, rides);
  await page.goto('/history');
  const rows = page.getByTestId('ride-row');
  const row = rows.filter({ hasText: 'Ride 30.' });
  await rows.first().hover();
  await page.mouse.wheel(0, 3000);
  await row.click();
  await expect(page.getByTestId('ride-chart')).toBeVisible();
  expect(await rows.count()).toBeLessThan(60);

  await getButton(page, 'Back').click();
  await expect(row).toBeInViewport();
  await swipeLeft(page, row);
  await getButton(page, 'Delete').click();
  await expect(row).toHaveCount(0);

  await page.mouse.move(200, 400);
  await scrollToText(page, 'Ride 249.');

  await page.goto(`/history/${rides[200].summary.id}`);
  await expect(page.getByRole('heading', { name: 'Ride 200.' })).toBeVisible();
});

test('History loads the next page of the account after a refetch that changes nothing', async ({
  page,
}) => {
  await signIn(page, { path: '/settings' });
  for (let index = 0; index <= 100; index += 1) {
    const startedAt = new Date(Date.UTC(2025, 5, -index)).toISOString();
    await saveRide(page, { startedAt, workoutName: `Ride ${index}.`, durationSec: 5 });
  }
  const firstRow = page.getByTestId('ride-row').first();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(firstRow).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await Promise.all([
    page.waitForResponse(/\/api\/rides/),
    page.getByRole('tab', { name: 'History' }).click(),
  ]);

  await firstRow.hover();
  await scrollToText(page, 'Ride 100.');
});
