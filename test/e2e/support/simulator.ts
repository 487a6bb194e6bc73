import { expect, type Page } from '@playwright/test';
import type { DeviceType } from '@/domain/player/sensorReading';
import type { Simulator, SimulatorSettings } from '@dev/simulator/simulator';

declare const simulator: Simulator;

/** Changes the dev entry's simulator, as its panel does. A page load restores the defaults. */
export async function configureSimulator(page: Page, settings: Partial<SimulatorSettings>) {
  await page.waitForFunction(() => 'simulator' in globalThis);
  await page.evaluate((changes) => simulator.store.setState(changes), settings);
}

/** The last mode that the simulated trainer accepted; for `expect.poll`. */
export function getTrainerMode(page: Page) {
  return page.evaluate(() => simulator.equipment.trainer.appliedMode);
}

/** Every target in watts that the simulated trainer received, oldest first. */
export function listReceivedTargets(page: Page) {
  return page.evaluate(() =>
    simulator.equipment.trainer.writes.flatMap(({ targetPowerW }) => targetPowerW ?? []),
  );
}

/** Pairs each device through the visible `pair-device-button`, and waits for its connection. */
export async function pairSimulatedDevices(page: Page, ...deviceTypes: DeviceType[]) {
  await page.getByTestId('pair-device-button').filter({ visible: true }).click();
  for (const deviceType of deviceTypes) {
    const hasText = await page.evaluate(
      (type) => simulator.equipment.peripherals[type].name,
      deviceType,
    );
    await page.getByTestId('scan-result-row').filter({ visible: true, hasText }).click();
    await expect(
      page.getByTestId('paired-device-row').filter({ visible: true, hasText }),
    ).toContainText('Connected');
  }
}
