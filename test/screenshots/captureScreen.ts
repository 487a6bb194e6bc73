import { expectAccessiblePage } from '../e2e/support/accessibility';
import { VIEWPORTS } from '../e2e/support/viewports';

/** Covers a layout pass, a chart redraw and a modal's fade. */
const SETTLE_DELAY_MS = 450;

/** Writes `screenshots/<screenName>.<viewport>.<theme>.png`, and runs axe in both themes. */
export async function captureScreen(page, screenName) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${screenName}.${viewportName}.${colorScheme}.png`,
      });
      if (viewportName === 'phone') await expectAccessiblePage(page);
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
