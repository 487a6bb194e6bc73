import { gzipSync } from 'node:zlib';
import { expectAccessiblePage } from './support/accessibility';
import { setServerFaults, signIn } from './support/account';
import {
  chooseRideFiles,
  createFitFile,
  expect,
  getButton,
  getPlanDay,
  openCoach,
  saveRide,
  test,
} from './support/coach';

test('acceptance 9: a purchase replaces the paywall with the score and a plan', async ({
  page,
}) => {
  await signIn(page);
  await expect(getButton(page, 'Restore purchase')).toBeVisible();
  await expect(page.getByTestId('score-value')).toBeHidden();
  await getButton(page, 'Subscribe').click();

  await expect(page.getByTestId('score-value')).toHaveText('0');
  await expect(page.getByTestId('week-card')).toContainText(/[1-9]\d+ scheduled/);
  await getButton(page, '6–8 h').click();
  await expect(page.getByTestId('score-value')).toHaveText('33');
  await expect(page.getByText('How much have you ridden')).toBeHidden();
  await expect(getButton(page, 'Set your riding days')).toBeVisible();

  await page.getByTestId('week-card').click();
  await expect(page.getByTestId('plan-day')).toHaveCount(7);
  await expect(getPlanDay(page, 'Saturday')).toContainText(/\d+ min · \d+\sTSS · Planned/);
  await expectAccessiblePage(page);
});

test('acceptance 11: at form −30, Train Now opens a recovery workout', async ({ page }) => {
  await signIn(page, { isSubscriber: true, path: '/settings' });
  // From no load, 252 TSS gives a form of 252 / 42 − 252 / 7 = −30.
  await saveRide(page, {
    localDate: '2027-03-01',
    isManual: true,
    effortRating: 'easy',
    durationSec: 7.2 * 3600,
  });
  await page.getByRole('tab', { name: 'Coach' }).click();

  await expect(page.getByTestId('form-value')).toHaveText('−30');
  const trainNow = page.getByTestId('train-now');
  await expect(trainNow).toContainText(/Recovery · \d+ min/);
  const [workoutName] = (await trainNow.innerText()).split('\n');
  await getButton(page, 'Train Now').click();
  await expect(page.getByTestId('start-button')).toBeVisible();
  await expect(page.getByRole('main').getByText(workoutName).first()).toBeVisible();
});

test('a manual ride counts in the plan and on the curves until it is removed', async ({ page }) => {
  await openCoach(page);
  await getButton(page, 'Add an outdoor ride').click();
  await page.getByLabel('Riding time').fill('2');
  await getButton(page, 'Add ride').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 5 to 1440 minutes.');
  await page.getByLabel('Riding time').fill(' 120 ');
  await page.getByRole('radio', { name: 'Hard' }).click();
  await page.getByLabel('Name').fill('Hill <b>loop</b>');
  await getButton(page, 'Add ride').click();
  await expect(page.getByTestId('done-tss')).toHaveText('150');
  await expect(page.getByTestId('week-card')).toContainText(/of 368 TSS2[01]\d more scheduled/);
  await expect(page.getByTestId('train-now')).toContainText(/already ridden today.*Train Now$/);

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByTestId('ride-row').click();
  await expect(page.getByTestId('summary-tss')).toHaveText('≈150');
  await expect(page.getByTestId('upload-card')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Coach' }).click();

  await getButton(page, 'Fitness curves').click();
  await page.getByRole('radio', { name: '1 year' }).click();
  const chart = page.getByRole('slider', { name: 'in 365 days' });
  await chart.press('ArrowRight');
  await expect(page.getByTestId('selected-date')).toHaveText('Wed 3 Mar');
  await expect(page.getByText('assume that you ride your plan')).toBeVisible();
  await getButton(page, 'Previous day').click();
  await expect(page.getByTestId('counted-ride')).toContainText('150 TSS (estimated)');

  await getButton(page, 'Remove Hill <b>loop</b>').click();
  await getButton(page, 'Remove ride').click();
  await expect(page.getByTestId('counted-ride')).toHaveCount(0);
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('done-tss')).toHaveText('0');
});

test('a FIT import reports each file, and retries after the server was unreachable', async ({
  page,
}) => {
  const file = createFitFile('monday.fit', '2027-03-01');
  await openCoach(page);
  await getButton(page, 'Add an outdoor ride').click();
  await page.getByLabel('Your FTP').fill('200');
  await setServerFaults(page, { isOffline: true });
  await chooseRideFiles(page, [
    { ...file, name: 'notes.fit', buffer: Buffer.from('not a ride') },
    file,
    { ...file, name: 'copy.fit.gz', buffer: gzipSync(file.buffer) },
  ]);
  const results = page.getByTestId('import-result');
  await expect(results).toHaveText([/notes.fit.*FIT/, /can’t be reached/, /can’t be reached/]);

  await setServerFaults(page, {});
  await getButton(page, 'Retry unsent files').click();
  await expect(results).toHaveText([
    /notes.fit/,
    /monday.fitAdded · Mon 1 Mar · 30 min · 50\sTSS/,
    /copy.fit.gzAlready in your account/,
  ]);
  await getButton(page, 'Back').click();
  await page.getByTestId('week-card').click();
  await expect(getPlanDay(page, 'Monday')).toContainText('30 min · 50 TSS · Done, unplanned');
});
