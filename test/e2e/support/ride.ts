import { expect, type Page } from '@playwright/test';
import type { DeviceType } from '@/domain/player/sensorReading';
import type { Simulator } from '@dev/simulator/simulator';
import { pairSimulatedDevices } from './simulator';

declare const simulator: Simulator;

interface RideOptions {
  workoutId?: string;
  extraEnduranceSec?: number;
  ftpW?: number;
  deviceTypes?: DeviceType[];
}

export async function openPreRideCheck(
  page: Page,
  { workoutId = 'sweet-spot-3x12-60', extraEnduranceSec = 0, ftpW = 250 }: RideOptions = {},
) {
  await page.goto(`/ride/check?workoutId=${workoutId}&extraEnduranceSec=${extraEnduranceSec}`);
  await page.getByTestId('ftp-input').fill(String(ftpW));
}

export async function pressStart(page: Page) {
  await page.getByTestId('start-button').click();
  await expect(page.getByTestId('pause-button')).toBeVisible();
}

export async function startSimulatedRide(page: Page, options: RideOptions = {}) {
  const { deviceTypes = ['trainer'] } = options;
  await openPreRideCheck(page, options);
  if (deviceTypes.length > 0) await pairSimulatedDevices(page, ...deviceTypes);
  await pressStart(page);
}

/** Runs the simulator for `durationSec`, or up to 2 s more, and then all but stops its clock. */
export async function advanceSimulation(page: Page, durationSec: number) {
  await page.evaluate(async (durationMs) => {
    simulator.store.setState({ clockSpeed: 1000 });
    await new Promise<void>((resolve) => simulator.clock.scheduleTimeout(resolve, durationMs));
    simulator.store.setState({ clockSpeed: 0.0001 });
  }, durationSec * 1000);
}

/** Returns the seconds of a value that is shown as `[h:]m:ss`. */
export async function readClockValue(page: Page, testId: string): Promise<number> {
  const text = await page.getByTestId(testId).innerText();
  return text.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}

export async function endRide(page: Page) {
  await page.getByRole('button', { name: 'End ride' }).click();
  await page.getByTestId('end-ride-button').click();
  await expect(page).toHaveURL(/\/ride\/summary/);
}
