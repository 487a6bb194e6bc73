import { createStore } from 'zustand/vanilla';
import type { AdapterState } from '@/bluetooth/bleClient';
import { systemClock } from '@/services/systemClock';
import { createFakeBleClient } from '@test/bluetooth/fakeBleClient';
import { createFakeEquipment } from '@test/bluetooth/fakeEquipment';
import { createAcceleratedClock } from './acceleratedClock';

export const METER_OFFSET_W = 20;

export interface SimulatorSettings {
  isPanelOpen: boolean;
  clockSpeed: number;
  adapterState: AdapterState;
  /** 0 stops pedalling. */
  cadence: number;
  /** Exact values that repeat, one per second. With null the rider follows the trainer's load. */
  powerScriptW: number[] | null;
  outOfRangeIds: string[];
  trainerFault: 'none' | 'refuses_control' | 'never_responds' | 'ignores_targets';
  hasMeterOffset: boolean;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** The clock and Bluetooth client of the dev entry. Writing to `store` controls them. */
export function createSimulator() {
  const clock = createAcceleratedClock(systemClock);
  const equipment = createFakeEquipment(clock);
  const { rider, trainer, powerMeter } = equipment;
  const peripherals = Object.values(equipment.peripherals);
  const fakeClient = createFakeBleClient(clock, peripherals);
  const store = createStore<SimulatorSettings>(() => ({
    isPanelOpen: false,
    clockSpeed: 1,
    adapterState: 'on',
    cadence: rider.cadence,
    powerScriptW: null,
    outOfRangeIds: [],
    trainerFault: 'none',
    hasMeterOffset: false,
  }));

  store.subscribe((settings, previous) => {
    clock.setSpeed(settings.clockSpeed);
    rider.setCadence(settings.cadence);
    rider.scriptPower(settings.powerScriptW);
    trainer.quirks.refusesControl = settings.trainerFault === 'refuses_control';
    trainer.quirks.sendsIndications = settings.trainerFault !== 'never_responds';
    trainer.quirks.ignoresTargets = settings.trainerFault === 'ignores_targets';
    if (trainer.quirks.refusesControl) trainer.revokeControl({ isAnnounced: true });
    if (trainer.quirks.ignoresTargets) rider.setLoad({ kind: 'released' });
    powerMeter.calibratePower = (powerW) => powerW + (settings.hasMeterOffset ? METER_OFFSET_W : 0);
    for (const peripheral of peripherals) {
      peripheral.setInRange(!settings.outOfRangeIds.includes(peripheral.id));
    }
    if (settings.adapterState !== previous.adapterState)
      fakeClient.setAdapterState(settings.adapterState);
  });

  // The panel stands in for the system settings, where Bluetooth is switched on and permitted.
  const openSettings = () => Promise.resolve(store.setState({ isPanelOpen: true }));
  const simulator = { clock, bleClient: { ...fakeClient, openSettings }, equipment, store };
  // For end-to-end tests and the browser console.
  Object.assign(globalThis, { simulator });
  return simulator;
}
