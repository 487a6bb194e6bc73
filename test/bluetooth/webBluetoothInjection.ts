// Bundled by test/e2e/support/webBluetooth.ts, and run in the page before the app's scripts.
import type { Clock } from '@/domain/clock';
import { createFakeEquipment, type FakeEquipment } from './fakeEquipment';
import { createFakeWebBluetooth } from './fakeWebBluetooth';
import type { TrainerQuirks } from './trainerQuirks';

declare global {
  interface Window {
    fakeBluetooth: FakeEquipment & { chooserOutcomes: (string | Error)[] };
  }
}

/** Defined by the bundler. */
declare const TRAINER_QUIRKS: Partial<TrainerQuirks>;

const pageClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getEpochMs: () => Date.now(),
  scheduleTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

const equipment = createFakeEquipment(pageClock, TRAINER_QUIRKS);
const bluetooth = createFakeWebBluetooth(
  Object.values(equipment.peripherals),
  () => new Promise((resolve) => setTimeout(resolve)),
);
Object.defineProperty(navigator, 'bluetooth', { value: bluetooth });
window.fakeBluetooth = { ...equipment, chooserOutcomes: bluetooth.chooserOutcomes };
