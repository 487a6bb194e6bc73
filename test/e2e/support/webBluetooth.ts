import { expect, type BrowserContext, type Page } from '@playwright/test';
import { build } from 'esbuild';
import type { DeviceType } from '@/domain/player/sensorReading';
import type { TrainerQuirks } from '../../bluetooth/trainerQuirks';
import type {} from '../../bluetooth/webBluetoothInjection';

/**
 * Gives every later page load a fake `navigator.bluetooth`. In the page, `window.fakeBluetooth` is
 * the `FakeEquipment` behind it; its timestamps are values of `performance.now()`.
 */
export async function injectWebBluetooth(
  target: Page | BrowserContext,
  trainerQuirks: Partial<TrainerQuirks> = {},
) {
  const { outputFiles } = await build({
    entryPoints: ['test/bluetooth/webBluetoothInjection.ts'],
    bundle: true,
    write: false,
    define: { TRAINER_QUIRKS: JSON.stringify(trainerQuirks) },
  });
  await target.addInitScript({ content: outputFiles[0]?.text });
}

/** Pairs each device through the visible `pair-device-button`, and waits for its connection. */
export async function pairThroughChooser(page: Page, ...deviceTypes: DeviceType[]) {
  for (const deviceType of deviceTypes) {
    const deviceName = await page.evaluate((type) => {
      window.fakeBluetooth.chooserOutcomes.push(type);
      return window.fakeBluetooth.peripherals[type].name;
    }, deviceType);
    await page.getByTestId('pair-device-button').filter({ visible: true }).click();
    const row = page
      .getByTestId('paired-device-row')
      .filter({ visible: true, hasText: deviceName });
    await expect(row).toContainText('Connected');
  }
}
