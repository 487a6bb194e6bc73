import { chooseFiles } from '../../formats/browserSteps';
import { TEMPO_MRC } from '../../formats/workoutTexts';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test.use({ serviceWorkers: 'allow' });

test('imports a workout offline, without an account', async ({ page, context }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await context.setOffline(true);
  await getButton(page, 'Import workouts').click();
  await chooseFiles(page, { 'tempo.mrc': TEMPO_MRC });
  await getButton(page, 'Add to library').click();
  await expect(page).toHaveURL(/\/workout\//);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Club tempo' })).toBeVisible();
});
