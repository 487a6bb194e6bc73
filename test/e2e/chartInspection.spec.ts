import { expect, test } from './support/fixtures';
import { storeOutdoorRides } from './support/outdoorRides';

/** Drags one finger through `points`, which are fractions of the canvas's width and height. */
async function dragFinger(page, ...points) {
  const box = await page.getByRole('slider').locator('canvas').boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const [index, [xFraction, yFraction]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: box.x + xFraction * box.width, y: box.y + yFraction * box.height }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('the workout chart is inspected by arrow key and hover', async ({ page }) => {
  await page.goto('/workout/sweet-spot-3x12-60');
  const chart = page.getByRole('slider', { name: /Workout profile/ });
  const readout = page.getByTestId('chart-readout');
  await chart.press('ArrowRight');
  await expect(readout).toContainText('0:30 · Warm-up');
  await chart.hover();
  await expect(readout).toContainText(/Sweet spot 2 of 3.*Z3 · 90 % FTP · 162 W/);
  await page.mouse.move(0, 0);
  await expect(readout).toContainText('Drag across the chart');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a horizontal drag inspects the chart, and a vertical one scrolls', async ({ page }) => {
    await page.goto('/workout/sweet-spot-3x12-60');
    const readout = page.getByTestId('chart-readout');
    await dragFinger(page, [0.1, 0.5], [0.3, 0.5], [0.55, 0.7]);
    await expect(readout).toContainText('Sweet spot 2 of 3');
    await dragFinger(page, [0.5, 0.5], [0.8, 0.5], [1.15, 1.5]);
    await expect(readout).toContainText('59:59');

    const { y: originalY } = await readout.boundingBox();
    await dragFinger(page, [0.5, 0.9], [0.5, 0.5], [0.5, 0.1]);
    await expect(readout).toContainText('Drag across the chart');
    await expect.poll(async () => (await readout.boundingBox()).y).toBeLessThan(originalY);
  });

  test('an outdoor ride charts the readings that it has', async ({ page }) => {
    const paths = await storeOutdoorRides(page);
    const readout = page.getByTestId('chart-readout');
    await page.goto(paths.power);
    await dragFinger(page, [0.25, 0.5]);
    await expect(readout).toContainText(/% FTP · \d+ W · \d+ bpm$/);
    await dragFinger(page, [0.47, 0.5]);
    await expect(readout).toContainText('No readings');

    await page.goto(paths.heartRate);
    await expect(page.getByRole('slider')).toHaveAccessibleName(/: heart rate over 180 min/);
    await dragFinger(page, [0.25, 0.5]);
    await expect(readout).toHaveText(/^[\d:]+ bpm$/);

    await page.goto(paths.manual);
    await expect(page.getByText('3:00:00')).toBeVisible();
    await expect(page.getByTestId('ride-chart')).toHaveCount(0);
  });
});
