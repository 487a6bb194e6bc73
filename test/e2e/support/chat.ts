import { expect } from '@playwright/test';

/** Types and sends `question`, and returns the locator of its reply. */
export async function askCoach(page, question) {
  const field = page.getByLabel('Message your coach');
  await field.fill(question);
  const replies = page.getByTestId('chat-reply');
  const reply = replies.nth(await replies.count());
  await field.press('Enter');
  await expect(reply).toBeVisible();
  return reply;
}
