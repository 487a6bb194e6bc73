import { encodeFitActivity } from '@/domain/formats/fit/fitActivity';
import { convertToSamples } from '@/domain/ride/sampleColumns';
import { summarizeRide } from '@/domain/ride/summarizeRide';
import { startIsolatedServer } from '@test/server/isolatedServer';
import { createRideRecording } from '@test/server/rideRecording';
import { callApi, signIn } from './account';
import { getBuildDirectory } from './buildDirectory';
import { test as baseTest, expect } from './fixtures';

export { expect };

/** A Tuesday. */
export const TODAY = '2027-03-02';

let serverEpochMs = Date.parse(TODAY);

/** Sets the clocks of the server and of the browser to noon on `date`. */
export async function setDate(context, date) {
  serverEpochMs = Date.parse(`${date}T12:00:00Z`);
  await context.clock.setSystemTime(serverEpochMs);
}

/** A plan depends on the weekday, so each of these tests starts on `TODAY`. */
export const test = baseTest.extend({
  timezoneId: 'UTC',
  appServer: [
    async ({ entry }, provide) => {
      const appServer = await startIsolatedServer({
        web: getBuildDirectory(entry),
        getEpochMs: () => serverEpochMs,
      });
      await provide(appServer);
      await appServer.stop();
    },
    { scope: 'worker' },
  ],
  context: async ({ context }, provide) => {
    await setDate(context, TODAY);
    await provide(context);
  },
});

export const getButton = (scope, name) => scope.getByRole('button', { name });
export const getPlanDay = (page, weekdayName) =>
  page.getByRole('group', { name: weekdayName }).and(page.getByTestId('plan-day'));

/** Opens the Coach tab as a new subscriber who has ridden seven hours a week (CTL 50). */
export async function openCoach(page) {
  await signIn(page, { isSubscriber: true });
  await getButton(page, '6–8 h').click();
  await expect(getButton(page, '6–8 h')).toBeHidden();
  await expect(page.getByTestId('score-value')).toHaveText('33');
}

/** Touches and holds `source` until its drag starts. Playwright's own touchscreen can only tap. */
export async function startTouchDrag(page, source) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  async function getTopLeftPoint(locator) {
    const { x, y } = await locator.boundingBox();
    return { x: x + 20, y: y + 20 };
  }

  // Gesture Handler reports no position for the one move that leaves the source's bounds.
  async function moveToPoint({ x, y }) {
    await sendTouch('touchMove', { x: x + 1, y });
    await sendTouch('touchMove', { x, y });
  }

  await source.scrollIntoViewIfNeeded();
  await sendTouch('touchStart', await getTopLeftPoint(source));
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  return {
    moveToPoint,
    moveTo: async (target) => moveToPoint(await getTopLeftPoint(target)),
    release: () => sendTouch('touchEnd'),
  };
}

export function saveRide(page, rideOptions) {
  return callApi(page, 'POST', '/rides', createRideRecording(rideOptions));
}

export function createFitFile(name, localDate) {
  const { header, samples: columns } = createRideRecording({ localDate, durationSec: 1800 });
  const samples = convertToSamples(columns);
  const bytes = encodeFitActivity(summarizeRide(header, samples, { maxHr: null }), samples);
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
}

export async function chooseRideFiles(page, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose files').click(),
  ]);
  await chooser.setFiles(files);
}
