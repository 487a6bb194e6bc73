import { callApi, setServerFaults } from './support/account';
import {
  expect,
  getButton,
  getPlanDay,
  openCoach,
  saveRide,
  setDate,
  startTouchDrag,
  test,
  TODAY,
} from './support/coach';
import { VIEWPORTS } from './support/viewports';

async function openPlan(page) {
  await openCoach(page);
  await page.getByTestId('week-card').click();
}

async function addWeeklyEvent(page, weekdayName, { kind, label, minutes }) {
  await getButton(page, weekdayName).click();
  await page.getByRole('radio', { name: 'Fixed event' }).click();
  await page.getByRole('radio', { name: kind }).click();
  await page.getByLabel('Name').fill(label);
  await page.getByRole('textbox', { name: 'Duration' }).fill(minutes);
}

test('acceptance 10: events are locked, and the Monday after a race is easy', async ({ page }) => {
  await openPlan(page);
  await getButton(page, /^Availability/).click();
  await addWeeklyEvent(page, 'Wednesday', { kind: 'Group ride', label: 'Club ride', minutes: '9' });
  await addWeeklyEvent(page, 'Sunday', { kind: 'Race', label: 'Road race', minutes: '120' });
  await getButton(page, 'Save usual week').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 30 to 300 minutes.');
  await page.getByRole('textbox', { name: 'Duration' }).fill('90');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save usual week').click();

  await expect(getPlanDay(page, 'Wednesday')).toContainText(/Club ride90 min.*Locked/);
  await expect(getPlanDay(page, 'Sunday')).toContainText(/Road race120 min.*Locked/);
  await expect(getButton(page, /Move or swap (Club ride|Road race)/)).toHaveCount(0);
  await getButton(page, 'Next week').click();
  await expect(page.getByRole('heading', { name: 'Next week' })).toBeVisible();
  await expect(getPlanDay(page, 'Monday')).toContainText(/Rest day.*race/i);
});

test('a long press moves a session; a refused day says why; a swap shortens it', async ({
  page,
}) => {
  await openPlan(page);
  const { days } = await callApi(page, 'GET', '/plan');
  const [{ name }] = days[3].items;

  await getPlanDay(page, 'Thursday').getByText(name).first().click({ delay: 800 });
  await expect(page.getByRole('group', { name: 'Friday is not possible' })).toContainText(/off/);
  await page
    .getByTestId('move-option')
    .filter({ hasText: /^Sunday/ })
    .click();
  await expect(getPlanDay(page, 'Sunday')).toContainText('Moved from Thursday');
  await expect(getPlanDay(page, 'Sunday')).toContainText(name);

  await getButton(getPlanDay(page, 'Tuesday'), 'Move or swap').first().click();
  await page.getByRole('radio', { name: 'Swap' }).click();
  const shorterOption = getButton(page, /^Shorter/);
  await expect(shorterOption).toContainText(/\d+ TSS less/);
  const [, shorterName] = (await shorterOption.innerText()).split('\n');
  await setServerFaults(page, { refusalStatus: 500 });
  await shorterOption.click();
  await expect(page.getByRole('alert')).toContainText('Your plan was not changed');
  await setServerFaults(page, {});
  await shorterOption.click();
  await getPlanDay(page, 'Tuesday').getByText(shorterName).click();
  await expect(page.getByRole('heading', { name: shorterName })).toBeVisible();
});

test('a touch drag scrolls the week, and moves a session to a day that can take it', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS['small-phone']);
  await openPlan(page);
  const tuesdayItem = getPlanDay(page, 'Tuesday').getByTestId('plan-item');
  const preview = page.getByTestId('drag-preview');

  const refusedDrag = await startTouchDrag(page, tuesdayItem);
  await refusedDrag.moveTo(getPlanDay(page, 'Wednesday'));
  await expect(preview).toContainText('two in a row');
  await refusedDrag.release();
  await expect(page.getByTestId('toast')).toContainText('Saturday or Sunday would work.');

  const drag = await startTouchDrag(page, tuesdayItem);
  await drag.moveToPoint({ x: 180, y: 620 });
  await expect(getButton(page, 'Add an outdoor ride')).toBeInViewport({ ratio: 1 });
  await drag.moveTo(getPlanDay(page, 'Sunday'));
  await expect(preview).toContainText('Move to Sunday');
  await drag.release();
  await expect(getPlanDay(page, 'Sunday')).toContainText('Moved from Tuesday');
  await expect(preview).toBeHidden();
});

test('dated events and time off change the week, and "I rode this" completes an event', async ({
  page,
}) => {
  await openPlan(page);
  await getButton(page, /^Availability/).click();
  await getButton(page, 'Add: Race or event').click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(TODAY);
  await page.getByLabel('Name').fill('Evening crit');
  await page.getByRole('textbox', { name: 'Duration' }).fill('60');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Save$/).click();

  await getButton(page, 'Add: Time off').click();
  await page.getByLabel('First day').fill('2027-03-06');
  await page.getByLabel('Last day').fill('2027-03-05');
  await getButton(page, /^Save$/).click();
  await expect(page.getByRole('alert')).toHaveText('The last day cannot be before the first.');
  await page.getByLabel('Last day').fill('2027-03-07');
  await getButton(page, /^Save$/).click();
  await expect(page.getByTestId('override-row')).toHaveText([
    /Evening crit/,
    /Sat 6 Mar – Sun 7 Mar/,
  ]);

  await getButton(page, 'Back').click();
  await expect(getPlanDay(page, 'Saturday')).toContainText('Rest day');
  await getButton(page, 'I rode this').click();
  await expect(getPlanDay(page, 'Tuesday')).toContainText('60 min · 72 TSS (estimated) · Done');

  await getButton(page, /^Availability/).click();
  await getButton(page, 'Travelling').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Back').click();
  await expect(getPlanDay(page, 'Saturday')).toContainText('Planned');
});

test('a tired rider can lighten the week, and look back at missed sessions', async ({
  page,
  context,
}) => {
  await openCoach(page);
  await setDate(context, '2027-03-08');
  await saveRide(page, {
    localDate: '2027-03-07',
    isManual: true,
    effortRating: 'hard',
    durationSec: 7 * 3600,
  });
  const { targetTss } = await callApi(page, 'GET', '/plan');
  const fullTarget = page.getByText(`of ${targetTss} TSS`, { exact: true });
  await page.goto('/coach/plan');

  await expect(fullTarget).toBeVisible();
  await getButton(page, 'Make it lighter').click();
  await expect(fullTarget).toBeHidden();
  await getButton(page, 'Restore the full week').click();
  await expect(fullTarget).toBeVisible();

  await getButton(page, 'Previous week').click();
  await expect(page.getByRole('heading', { name: 'Last week' })).toBeVisible();
  await expect(getPlanDay(page, 'Tuesday')).toContainText('Missed');
  await expect(getButton(page, 'Move or swap')).toHaveCount(0);
});

test('without the server, a restart shows the cached plan, also in the next week', async ({
  page,
  context,
}) => {
  await openCoach(page);
  const nextWeek = await callApi(page, 'GET', '/plan?weekStartDate=2027-03-08');
  const [nextTuesdayItem] = nextWeek.days[1].items;
  await expect
    .poll(() =>
      page.evaluate(() =>
        JSON.parse(localStorage.getItem('crankwise.queryCache')).clientState.queries.map(
          ({ state }) => state.data,
        ),
      ),
    )
    .toContainEqual(nextWeek);
  await page.route('**/api/**', (route) => route.abort());

  await page.goto('/coach/plan');
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(getPlanDay(page, 'Tuesday, today')).toContainText('Today');

  await setDate(context, '2027-03-09');
  await page.goto('/coach');
  await expect(page.getByText('You are offline')).toBeVisible();
  await getButton(page, 'Ride today’s plan').click();
  await expect(page).toHaveURL(new RegExp(`workoutId=${nextTuesdayItem.workoutId}`));
  await expect(page.getByTestId('start-button')).toBeEnabled();
});
