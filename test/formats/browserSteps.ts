import { expect, type Page } from '@playwright/test';

/** Picks files, given as text by file name, in the open import sheet. */
export async function chooseFiles(page: Page, textsByFileName: Record<string, string>) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (other )?files/ }).click(),
  ]);
  await fileChooser.setFiles(
    Object.entries(textsByFileName).map(([name, text]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    })),
  );
}

export async function connectProvider(page: Page, providerName: string, loginLabel: string) {
  const startUrl = page.url();
  await page.getByRole('button', { name: `Connect ${providerName}`, exact: true }).click();
  await page.getByRole('button', { name: loginLabel }).click();
  await expect(page).toHaveURL(startUrl);
}
