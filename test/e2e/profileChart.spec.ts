import { expect, test } from './support/fixtures';
import { measurePlot } from './support/plotPixels';
import { advanceSimulation, readClockValue, startSimulatedRide } from './support/ride';
import { VIEWPORTS } from './support/viewports';

// The segments of sweet-spot-3x12-60 end at 600, 660, 1380, 1620 s and so on.
const WORKOUT_DURATION_SEC = 3600;
const TOLERANCE_SEC = 25;

test.use({ colorScheme: 'dark', viewport: VIEWPORTS.tablet });

/** Checks a plot of the whole workout against the highlighted range and the time left in it. */
async function expectPlot(page, testId, startSec, endSec) {
  await expect(async () => {
    const cursorSec = endSec - (await readClockValue(page, 'segment-remaining-value'));
    const plot = await measurePlot(page.getByTestId(testId));
    const expectedSeconds = { highlightStart: startSec, highlightEnd: endSec, cursor: cursorSec };
    for (const [name, expectedSec] of Object.entries(expectedSeconds)) {
      expect(Math.abs(plot[name] * WORKOUT_DURATION_SEC - expectedSec), name).toBeLessThan(
        TOLERANCE_SEC,
      );
    }
  }).toPass({ timeout: 20_000 });
}

function setVisibilityState(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('the canvas shows the segment and cursor after time, a skip, a step back and a difficulty change', async ({
  page,
}) => {
  const mainPlot = page.getByTestId('main-plot');
  await startSimulatedRide(page);
  await expect(page.getByTestId('profile-chart').locator('canvas')).toHaveCount(2);
  await advanceSimulation(page, 150);
  await expectPlot(page, 'strip-plot', 0, 600);
  await setVisibilityState(page, 'hidden');
  await advanceSimulation(page, 950);
  expect((await measurePlot(page.getByTestId('strip-plot'))).highlightStart).toBeCloseTo(0, 1);
  await setVisibilityState(page, 'visible');
  await expectPlot(page, 'strip-plot', 660, 1380);

  await test.step('the zoomed plot follows the cursor between redraws', async () => {
    for (const durationSec of [25, 25]) {
      await advanceSimulation(page, durationSec);
      const { cursor, highlightEnd } = await measurePlot(mainPlot);
      expect(cursor).toBeCloseTo(1 / 3, 2);
      expect((highlightEnd - cursor) * 720).toBeCloseTo(
        await readClockValue(page, 'segment-remaining-value'),
        -1,
      );
    }
  });

  await page.getByTestId('profile-chart').click();
  await page.getByTestId('skip-button').click();
  await expectPlot(page, 'main-plot', 1380, 1620);
  expect((await measurePlot(mainPlot)).isEmptyAt(1270 / WORKOUT_DURATION_SEC)).toBe(true);

  await page.getByTestId('step-back-button').click();
  await expectPlot(page, 'main-plot', 660, 1380);
  const originalPlot = await measurePlot(mainPlot);
  expect(originalPlot.cursor * WORKOUT_DURATION_SEC).toBeGreaterThan(1100);

  await page.getByTestId('difficulty-increase-button').click({ clickCount: 2 });
  const harderPlot = await measurePlot(mainPlot);
  const calculateGrowth = (timeSec) =>
    harderPlot.getHighlightHeight(timeSec / WORKOUT_DURATION_SEC) /
    originalPlot.getHighlightHeight(timeSec / WORKOUT_DURATION_SEC);
  expect(calculateGrowth(900)).toBeCloseTo(1, 2);
  expect(calculateGrowth(1270)).toBeCloseTo(1.1, 1);
});

const SKIA_FAULTS = {
  'CanvasKit failed to load': (page) => page.route('**/canvaskit.wasm', (route) => route.abort()),
  'getContext returned null': (page) =>
    page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null)),
};

for (const [errorText, injectFault] of Object.entries(SKIA_FAULTS)) {
  test(`SVG draws the live chart after ${errorText}`, async ({ page }) => {
    await injectFault(page);
    const loggedError = page.waitForEvent('console', (message) =>
      message.text().includes(errorText),
    );
    await startSimulatedRide(page, { deviceTypes: [] });
    await loggedError;
    await advanceSimulation(page, 5);
    await page.getByTestId('skip-button').click({ clickCount: 2 });
    await expectPlot(page, 'strip-plot', 660, 1380);
    await expect(page.locator('canvas')).toHaveCount(0);
  });
}

test('an error in the chart does not interrupt the ride', async ({ page }) => {
  await startSimulatedRide(page);
  await expect(page.getByTestId('main-plot')).toBeVisible();
  await page.evaluate(() => {
    SVGPathElement.prototype.setAttribute = () => {
      delete SVGPathElement.prototype.setAttribute;
      throw new Error('injected chart fault');
    };
  });
  await advanceSimulation(page, 30);
  await expect(page.getByTestId('profile-chart')).toHaveText('The chart could not be drawn.');
  expect(await readClockValue(page, 'elapsed-time-value')).toBeGreaterThanOrEqual(30);
});

test('a 15-second effort is readable in the zoomed view of a phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await startSimulatedRide(page, { workoutId: '15-15s-3x20-60', deviceTypes: [] });
  await advanceSimulation(page, 1200);
  expect(await readClockValue(page, 'segment-remaining-value')).toBeLessThanOrEqual(15);
  const mainPlot = page.getByTestId('main-plot');
  const { highlightStart, highlightEnd } = await measurePlot(mainPlot);
  const { width } = await mainPlot.boundingBox();
  expect((highlightEnd - highlightStart) * width).toBeGreaterThan(12);
});
