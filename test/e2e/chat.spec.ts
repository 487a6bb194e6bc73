import { expectAccessiblePage } from './support/accessibility';
import { callApi, setServerFaults, signIn } from './support/account';
import { askCoach } from './support/chat';
import { expect, getPlanDay, openCoach, saveRide, test } from './support/coach';
import { getButton } from './support/locators';
import { VIEWPORTS } from './support/viewports';

test('chat answers from the ride history, keeps the conversation and links a workout', async ({
  page,
}) => {
  await signIn(page, { isSubscriber: true });
  await saveRide(page, { localDate: '2027-02-10', durationSec: 9000 });
  await saveRide(page, { localDate: '2027-01-20' });
  await page.goto('/coach/chat');

  await expect(await askCoach(page, 'hours last month?')).toContainText('2 h 30 min in 1 ride');
  await expect(await askCoach(page, 'and jan?')).toContainText('January 2027 you rode 60 min');
  await page.reload();
  await expect(page.getByTestId('chat-question')).toHaveText(['hours last month?', 'and jan?']);

  const link = (await askCoach(page, 'suggest a workout')).getByRole('link').first();
  await expect(link).toBeInViewport();
  await expectAccessiblePage(page);

  await page.setViewportSize(VIEWPORTS['phone-landscape']);
  const tallReply = await askCoach(page, 'how did my last ride go? and what is my ftp?');
  await expect(tallReply.getByText(/^Test ride/)).toBeInViewport({ ratio: 1 });
  await expect(tallReply.getByRole('link').last()).not.toBeInViewport();

  await link.click();
  await expect(page.getByTestId('ride-button')).toBeVisible();
});

test('an earlier proposal is applied with one tap and stays in view', async ({ page }) => {
  await openCoach(page);
  const [{ name }] = (await callApi(page, 'GET', '/plan')).days[3].items;
  await page.goto('/coach/chat');

  const reply = await askCoach(page, 'move thurs to fri');
  for (const question of ['what is tss', 'carbs for 3 hours', 'how much should I drink'])
    await expect(await askCoach(page, question)).toBeInViewport();
  await expect(reply).not.toBeInViewport();
  await getButton(reply, 'Move to Friday').click();
  await expect(reply).toContainText('Plan updated');
  await page.getByLabel('Message your coach').fill('a draft\nof two lines');
  await expectAccessiblePage(page);
  await expect(reply.getByText('Plan updated')).toBeInViewport();
  await expect(await askCoach(page, 'what is ftp')).toBeInViewport();
  await reply.getByRole('link', { name: 'Weekly plan' }).click();
  await expect(getPlanDay(page, 'Friday')).toContainText(name);
});

test('a failed question survives a reload, and a retry never duplicates it', async ({
  page,
  context,
}) => {
  await signIn(page, { isSubscriber: true });
  await page.goto('/coach/chat');
  const field = page.getByLabel('Message your coach');
  await field.fill('half a thought');
  await setServerFaults(page, { refusalStatus: 500 });
  await getButton(page, 'Is my fitness going up?').click();
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await setServerFaults(page, {});
  await page.reload();
  await expect(field).toHaveValue('half a thought');

  // The server stores the first retry, but its response is lost.
  await page.route('**/api/chat', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await expect(page.getByText('Sending…')).toBeVisible();
    await route.fetch();
    await route.abort();
  });
  const failure = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await getButton(page, 'Retry').click();
  await failure;
  await page.unrouteAll({ behavior: 'wait' });
  await getButton(page, 'Retry').click();
  await expect(page.getByTestId('chat-reply')).toContainText('Your fitness is');
  await expect(page.getByTestId('chat-question')).toHaveCount(1);
  expect((await callApi(page, 'GET', '/chat')).exchanges).toHaveLength(1);

  await context.setOffline(true);
  await expect(page.getByText('Chat needs a connection')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(field).not.toBeEditable();
});
