import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createFakeEquipment } from '@test/bluetooth/fakeEquipment';
import { createFakeNativeManager } from '@test/bluetooth/fakeNativeManager';
import { resetNativeModules } from '@test/bluetooth/fakeNativeModules';
import { createFakeClock } from '@test/fakeClock';
import lockfile from '../../../package-lock.json';
import { createDeviceManager } from '../devices/createDeviceManager';
import { createBleClient } from './createBleClient';

vi.mock('react-native', () => import('@test/bluetooth/fakeNativeModules'));
vi.mock('react-native-ble-plx', () => import('@test/bluetooth/fakeNativeModules'));
vi.mock('expo-linking', () => import('@test/bluetooth/fakeNativeModules'));

function createPhoneFixture(os, { apiLevel, rememberedTypes = [] } = {}) {
  const clock = createFakeClock();
  const equipment = createFakeEquipment(clock.peripheralClock);
  const manager = createFakeNativeManager(
    clock.peripheralClock,
    Object.values(equipment.peripherals),
  );
  const phone = resetNativeModules(manager, os, apiLevel);
  const bleClient = createBleClient();
  const devices = rememberedTypes.map((type) => ({
    id: type,
    name: type,
    type,
    capabilities: [],
    autoConnect: true,
  }));
  const deviceManager = createDeviceManager({
    bleClient,
    clock,
    rememberedDeviceStore: createStore(() => ({ devices })),
  });
  async function returnToApp() {
    for (const listener of phone.appStateListeners) listener('active');
    await clock.advance(1000);
  }
  return {
    ...equipment,
    clock,
    manager,
    phone,
    bleClient,
    deviceManager,
    returnToApp,
    getDeviceState: deviceManager.store.getState,
  };
}

it('uses react-native-ble-plx 3.5.1 or later, because a disconnection crashes older releases', () => {
  const { version } = lockfile.packages['node_modules/react-native-ble-plx'];
  expect(version.localeCompare('3.5.1', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});

describe('on iOS', () => {
  it('creates the manager at the first scan, and waits for the answer to its prompt', async () => {
    const { phone, manager, clock, deviceManager, getDeviceState } = createPhoneFixture('ios');
    await deviceManager.connectRememberedDevices();
    expect(phone.managerOptions).toEqual([]);

    manager.setState('Unknown');
    void deviceManager.discoverDevices();
    await clock.advance(60_000);
    expect(getDeviceState().isScanning).toBe(false);
    manager.setState('PoweredOn');
    await clock.advance(1000);
    expect(getDeviceState().scanResults).toHaveLength(4);
    expect(phone.managerOptions).toHaveLength(1);
  });

  it.each([
    ['Unauthorized', 'unauthorized'],
    ['PoweredOff', 'off'],
    ['Unsupported', 'unsupported'],
  ])('reports the state %s as %s', async (state, expectedState) => {
    const { manager, bleClient } = createPhoneFixture('ios');
    manager.setState(state);
    expect(await bleClient.requestAccess()).toBe(expectedState);
  });

  it('lists a device that the system has connected, although it does not advertise', async () => {
    const { heartRateStrap, clock, deviceManager, getDeviceState } = createPhoneFixture('ios');
    void heartRateStrap.connect(new AbortController().signal, expect.unreachable);
    await clock.advance(1000);
    await deviceManager.discoverDevices();
    await clock.advance(1000);
    expect(getDeviceState().scanResults.map(({ id }) => id)).toContain('hr');
  });

  it('reconnects remembered devices after a relaunch with no restored state', async () => {
    const { phone, clock, deviceManager, getDeviceState } = createPhoneFixture('ios', {
      rememberedTypes: ['trainer', 'hr'],
    });
    await deviceManager.connectRememberedDevices();
    phone.managerOptions[0].restoreStateFunction(null);
    await clock.advance(2000);
    expect(getDeviceState()).toMatchObject({ ergStatus: 'ready', sources: { hr: 'hr' } });
  });

  it('keeps an attempt pending through a long outage while timers are suspended', async () => {
    const { trainer, clock, deviceManager } = createPhoneFixture('ios', {
      rememberedTypes: ['trainer'],
    });
    deviceManager.setRideActive(true);
    await clock.advance(2000);
    clock.suspendTimers();
    trainer.setInRange(false);
    deviceManager.requestTrainerMode({ kind: 'erg', targetPowerW: 225 });
    await clock.advance(600_000);
    trainer.setInRange(true);
    await clock.advance(3000);
    expect(trainer.targetPowerW).toBe(225);
  });
});

describe('on Android', () => {
  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('requests the permissions of API level %i', async (apiLevel, expectedPermissions) => {
    const { phone, bleClient } = createPhoneFixture('android', { apiLevel });
    expect(await bleClient.requestAccess()).toBe('on');
    expect(phone.grantedPermissions).toEqual(expectedPermissions);
  });

  it('reports a denied permission, and connects once it is granted in the settings', async () => {
    const fixture = createPhoneFixture('android', { apiLevel: 30, rememberedTypes: ['trainer'] });
    fixture.phone.grantsPermissions = false;
    await fixture.deviceManager.connectRememberedDevices();
    expect(fixture.getDeviceState().adapterState).toBe('unauthorized');
    fixture.phone.grantedPermissions.push('android.permission.ACCESS_FINE_LOCATION');
    await fixture.returnToApp();
    expect(fixture.getDeviceState()).toMatchObject({ adapterState: 'on', ergStatus: 'ready' });
  });

  it('reports disabled location services, and leaks no scan listener', async () => {
    const { manager, clock, deviceManager, getDeviceState } = createPhoneFixture('android', {
      apiLevel: 30,
    });
    manager.status.isLocationOn = false;
    await deviceManager.discoverDevices();
    await clock.advance(60_000);
    expect(getDeviceState()).toMatchObject({ adapterState: 'location_off', isScanning: false });
    expect(manager.status.scanListenerCount).toBe(0);
  });

  it('opens the settings page that resolves each state', async () => {
    const { phone, bleClient } = createPhoneFixture('android');
    await Promise.all(['off', 'location_off', 'unauthorized'].map(bleClient.openSettings));
    expect(phone.openedSettings).toEqual([
      'android.settings.BLUETOOTH_SETTINGS',
      'android.settings.LOCATION_SOURCE_SETTINGS',
      'app',
    ]);
  });

  it.each([0, 9500, 25_000])(
    'lets no absent sensor delay a trainer that was away for %i ms',
    async (outageMs) => {
      const fixture = createPhoneFixture('android', {
        rememberedTypes: ['hr', 'cadence', 'trainer'],
      });
      const { trainer, heartRateStrap, cadenceSensor, clock, deviceManager } = fixture;
      heartRateStrap.setInRange(false);
      cadenceSensor.setInRange(false);
      deviceManager.setRideActive(true);
      await clock.advance(31_000);
      trainer.setInRange(false);
      deviceManager.requestTrainerMode({ kind: 'erg', targetPowerW: 225 });
      await clock.advance(outageMs);
      trainer.setInRange(true);
      await clock.advance(1500);
      expect(trainer.targetPowerW).toBe(225);
    },
  );

  it.each(['trainer', 'hr'])(
    'reconnects a sensor while the %s stays absent',
    async (absentType) => {
      const { peripherals, cadenceSensor, clock, deviceManager } = createPhoneFixture('android', {
        rememberedTypes: [absentType, 'cadence'],
      });
      peripherals[absentType].setInRange(false);
      cadenceSensor.setInRange(false);
      deviceManager.setRideActive(true);
      await clock.advance(61_000);
      cadenceSensor.setInRange(true);
      await clock.advance(15_000);
      expect(cadenceSensor.isConnected).toBe(true);
    },
  );
});
