import { expectAccessiblePage } from './support/accessibility';
import { expect, test } from './support/fixtures';

async function enterValue(page, label, text) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.keyboard.press('Enter');
}

test('accepts values as riders type them and keeps them after a reload', async ({ page }) => {
  await page.goto('/settings');
  await enterValue(page, 'FTP', ' 250 ');
  await enterValue(page, 'Weight', '72,5');
  await enterValue(page, 'FTP', '12');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 50 to 600 W.');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'FTP' })).toHaveValue('250');
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('72.5');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(0, 0, 0)');

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('159.8');
  await expectAccessiblePage(page);
});

test('reports a corrupt stored value and keeps the others', async ({ page }) => {
  await page.addInitScript(() => {
    localStorage.setItem('crankwise.profile', '{"state":{"ftpW":265,"weightKg":"heavy"}}');
  });
  await page.goto('/settings');

  await expect(page.getByRole('dialog')).toContainText('could not read all of your settings');
  await expectAccessiblePage(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('textbox', { name: 'FTP' })).toHaveValue('265');
});
