import { createStore } from 'zustand/vanilla';
import type { RememberedDevice } from '@/bluetooth/deviceManager';
import { createDeviceManager } from '@/bluetooth/devices/createDeviceManager';
import type { DeviceType, SensorReading } from '@/domain/player/sensorReading';
import { createFakeClock, type FakeClock } from '../fakeClock';
import { createFakeBleClient } from './fakeBleClient';
import { createFakeEquipment } from './fakeEquipment';
import type { TrainerQuirks } from './trainerQuirks';

interface DeviceFixtureOptions {
  clock?: FakeClock;
  trainerQuirks?: Partial<TrainerQuirks>;
  /** What an earlier launch stored; see `rememberedDeviceStore` in the result. */
  rememberedDevices?: RememberedDevice[];
}

/** The production device manager with fake equipment in range, on a manual clock. */
export function createDeviceFixture({
  clock = createFakeClock(),
  trainerQuirks,
  rememberedDevices = [],
}: DeviceFixtureOptions = {}) {
  const equipment = createFakeEquipment(clock.peripheralClock, trainerQuirks);
  const nearbyPeripherals = Object.values(equipment.peripherals);
  const bleClient = createFakeBleClient(clock.peripheralClock, nearbyPeripherals);
  const rememberedDeviceStore = createStore(() => ({ devices: rememberedDevices }));
  const deviceManager = createDeviceManager({ bleClient, clock, rememberedDeviceStore });

  return {
    ...equipment,
    /** Add a peripheral to make it discoverable. */
    nearbyPeripherals,
    clock,
    bleClient,
    rememberedDeviceStore,
    deviceManager,
    getDeviceState: () => deviceManager.store.getState(),
    /** Takes 1 s of fake time, which covers the handshake and the first notification. */
    async pairDevices(...deviceIds: (DeviceType | (string & {}))[]) {
      await deviceManager.discoverDevices();
      await clock.advance(100);
      deviceManager.stopScan();
      for (const deviceId of deviceIds) void deviceManager.pairDevice(deviceId);
      await clock.advance(900);
    },
    /** Returns an array that receives every later reading. */
    recordReadings() {
      const readings: SensorReading[] = [];
      deviceManager.subscribeToReadings((reading) => readings.push(reading));
      return readings;
    },
  };
}
