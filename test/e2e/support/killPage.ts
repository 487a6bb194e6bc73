import type { Page } from '@playwright/test';

/** Crashes the renderer of `page`, so that no unload handler runs, and returns a new page. */
export async function killPage(page: Page): Promise<Page> {
  const session = await page.context().newCDPSession(page);
  const crash = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => {});
  await crash;
  await page.close();
  return page.context().newPage();
}
