import { expect, getButton, openCoach, test } from './support/coach';

test('the browser’s Back and the app’s Back both ask before an edited form closes', async ({
  page,
}) => {
  await openCoach(page);
  await page.getByTestId('week-card').click();
  for (const goBack of [
    () => page.evaluate(() => history.back()),
    () => getButton(page, 'Back').click(),
  ]) {
    await getButton(page, /^Availability/).click();
    await getButton(page, 'Wednesday').click();
    await page.getByRole('radio', { name: 'Fixed event' }).click();
    await goBack();
    await getButton(page, 'Keep editing').click();
    await expect(page).toHaveURL(/\/coach\/availability/);
    await goBack();
    await getButton(page, 'Discard changes').click();
    await expect(page).toHaveURL(/\/coach\/plan/);
  }
});
