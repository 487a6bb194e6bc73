import { callApi, signIn } from '../e2e/support/account';
import {
  chooseRideFiles,
  createFitFile,
  expect,
  getButton,
  saveRide,
  setDate,
  test,
  TODAY,
} from '../e2e/support/coach';
import { captureScreen } from './captureScreen';

const AVAILABILITY = [
  { mode: 'off', minutes: 0 },
  { mode: 'available', minutes: 60 },
  { mode: 'event', minutes: 90, eventKind: 'group_ride', label: 'Club ride' },
  { mode: 'available', minutes: 60 },
  { mode: 'available', minutes: 75 },
  { mode: 'off', minutes: 0 },
  { mode: 'available', minutes: 180 },
].map((day, weekday) => ({ ...day, weekday }));

/** Opens `path` on Thursday, after Tuesday's workout and a club ride that was longer than planned. */
async function openMidweek(page, path) {
  await signIn(page, { isSubscriber: true, historyDayCount: 120 });
  const { days } = await callApi(page, 'PUT', '/availability', { days: AVAILABILITY });
  for (const { workoutId, name, category, durationSec } of days[1].items.slice(0, 1)) {
    await saveRide(page, {
      localDate: TODAY,
      workoutId,
      workoutName: name,
      workoutCategory: category,
      durationSec,
      powerW: 175,
    });
  }
  await setDate(page.context(), '2027-03-04');
  await saveRide(page, { localDate: '2027-03-03', workoutName: 'Club ride', durationSec: 7200 });
  await page.goto(path);
}

test('coach', async ({ page }) => {
  await openMidweek(page, '/coach');
  await expect(page.getByTestId('train-now')).toBeVisible();
  await captureScreen(page, 'coach');
  await page.getByTestId('week-card').click();
  await captureScreen(page, 'plan');
  await getButton(page, 'Move or swap').nth(1).click();
  await expect(page.getByRole('dialog')).toContainText('Saturday');
  await captureScreen(page, 'plan-move');
  await page.getByRole('radio', { name: 'Swap' }).click();
  await captureScreen(page, 'plan-swap');
});

test('availability', async ({ page }) => {
  await openMidweek(page, '/coach/availability');
  await getButton(page, 'Add: Race or event').click();
  await page.getByLabel('Date', { exact: true }).fill('2027-04-18');
  await page.getByLabel('Name').fill('Spring Classic');
  await page.getByRole('switch', { name: 'Priority race' }).click();
  await captureScreen(page, 'availability-event');
  await getButton(page, /^Save$/).click();
  await getButton(page, 'Tuesday').click();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'availability');
});

test('fitness', async ({ page }) => {
  await openMidweek(page, '/coach/fitness');
  await page.getByRole('radio', { name: '3 months' }).click();
  await expect(page.getByRole('slider', { name: 'in 91 days' })).toBeVisible();
  await captureScreen(page, 'fitness');
});

test('new subscriber', async ({ page }) => {
  await signIn(page, { isSubscriber: true });
  await expect(page.getByTestId('score-value')).toBeVisible();
  await captureScreen(page, 'coach-new');
  await getButton(page, 'Add an outdoor ride').click();
  const file = createFitFile('2027-02-28-morning.fit', '2027-02-28');
  await chooseRideFiles(page, [file, { ...file, name: 'copy.fit' }]);
  await expect(page.getByTestId('toast')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreen(page, 'add-ride');
});
