import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails the test, at its end, if axe finds a serious or critical violation on `page`. */
export async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(descriptions).toEqual([]);
}
