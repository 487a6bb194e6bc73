import { setServerFaults, signIn } from '../e2e/support/account';
import { askCoach } from '../e2e/support/chat';
import { expect, test } from '../e2e/support/coach';
import { captureScreen } from './captureScreen';

test('analysis and chat', async ({ page, context }) => {
  await signIn(page, { isSubscriber: true, historyDayCount: 90 });
  await page.getByTestId('latest-analysis-card').getByRole('link').click();
  await page.getByTestId('analysis-card').getByText('What to do next').scrollIntoViewIfNeeded();
  await captureScreen(page, 'analysis');

  await page.goto('/coach/chat');
  await expect(page.getByText('Ask about your training')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await askCoach(page, 'Best 20 minutes this year?');
  await askCoach(page, 'I have 45 minutes, what should I ride?');
  await askCoach(page, 'Can I do Saturday’s ride on Friday instead?');
  await captureScreen(page, 'chat');

  await askCoach(page, 'I felt dizzy in the last interval');
  await captureScreen(page, 'chat-urgent');

  await setServerFaults(page, { refusalStatus: 500 });
  await page.getByLabel('Message your coach').fill('Show me this week’s plan');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('alert')).toContainText('Not sent');
  await context.setOffline(true);
  await captureScreen(page, 'chat-failed');
});
