import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createFakeBleClient } from '@test/bluetooth/fakeBleClient';
import { createFakeEquipment } from '@test/bluetooth/fakeEquipment';
import { createFakeNativeManager } from '@test/bluetooth/fakeNativeManager';
import { resetNativeModules } from '@test/bluetooth/fakeNativeModules';
import { createFakeWebBluetooth } from '@test/bluetooth/fakeWebBluetooth';
import { createFakeClock } from '@test/fakeClock';
import * as nativeModule from './clients/createBleClient';
import { createBleClient as createWebClient } from './clients/createBleClient.web';
import { createDeviceManager } from './devices/createDeviceManager';
import { CHARACTERISTICS, SERVICE_UUIDS } from './gatt/characteristics';
import { waitForDelay } from './timers';

vi.mock('react-native', () => import('@test/bluetooth/fakeNativeModules'));
vi.mock('react-native-ble-plx', () => import('@test/bluetooth/fakeNativeModules'));
vi.mock('expo-linking', () => import('@test/bluetooth/fakeNativeModules'));

const defineNativeFactory = (os) => (clock, peripherals) => {
  resetNativeModules(createFakeNativeManager(clock, peripherals), os);
  return nativeModule.createBleClient();
};

const CLIENT_FACTORIES = {
  fake: createFakeBleClient,
  Android: defineNativeFactory('android'),
  iOS: defineNativeFactory('ios'),
  web(clock, peripherals) {
    vi.stubGlobal('window', new EventTarget());
    vi.stubGlobal('navigator', {
      bluetooth: createFakeWebBluetooth(peripherals, () => waitForDelay(clock, 30)),
    });
    return createWebClient();
  },
};

const { controlPoint, heartRateMeasurement, indoorBikeData, powerRange } = CHARACTERISTICS;

describe.each(Object.keys(CLIENT_FACTORIES))('the %s client', (clientName) => {
  /** Discovers the trainer, so that the client may connect to it. */
  async function createClientFixture() {
    const clock = createFakeClock();
    const { trainer, peripherals } = createFakeEquipment(clock);
    const bleClient = CLIENT_FACTORIES[clientName](clock, Object.values(peripherals));
    const { discovery } = bleClient;
    expect(await bleClient.requestAccess()).toBe('on');

    const advertisements = [];
    if (discovery.kind === 'scan') {
      const stopScan = discovery.startScan(
        [0x1826],
        (found) => advertisements.push(found),
        expect.unreachable,
      );
      await clock.advance(500);
      stopScan();
      await clock.advance(5000);
    } else {
      advertisements.push(await discovery.chooseDevice([0x1826], Object.values(SERVICE_UUIDS)));
    }

    const settlePromise = async (promise) => (await Promise.all([promise, clock.advance(400)]))[0];
    function startConnection() {
      const abortController = new AbortController();
      const onDisconnect = vi.fn();
      const options = {
        characteristics: Object.values(CHARACTERISTICS),
        priority: 'high',
        signal: abortController.signal,
        onDisconnect,
      };
      return { abortController, onDisconnect, attempt: bleClient.connect('trainer', options) };
    }
    async function openConnection() {
      const started = startConnection();
      return { ...started, connection: await settlePromise(started.attempt) };
    }
    return {
      clock,
      trainer,
      bleClient,
      advertisements,
      settlePromise,
      startConnection,
      openConnection,
    };
  }

  it('discovers only devices with a requested service', async () => {
    const { advertisements } = await createClientFixture();
    expect(advertisements).toMatchObject([{ deviceId: 'trainer', name: 'Simulated Trainer' }]);
  });

  it('discovers the characteristics that the device has', async () => {
    const { connection } = await (await createClientFixture()).openConnection();
    expect([indoorBikeData, heartRateMeasurement].map(connection.hasCharacteristic)).toEqual([
      true,
      false,
    ]);
  });

  it('completes a subscription, a write and a read that are issued together', async () => {
    const { openConnection, settlePromise } = await createClientFixture();
    const { connection } = await openConnection();
    const onValue = vi.fn();
    connection.subscribe(controlPoint, onValue, expect.unreachable);
    const [, bytes] = await settlePromise(
      Promise.all([
        connection.write(controlPoint, Uint8Array.of(0x00)),
        connection.read(powerRange),
      ]),
    );
    expect(bytes).toEqual(Uint8Array.of(0x00, 0x00, 0xd0, 0x07, 0x01, 0x00));
    expect(onValue.mock.calls).toEqual([[Uint8Array.of(0x80, 0x00, 0x01)]]);
  });

  it('reports a rejected write and a failed subscription, and stays usable', async () => {
    const { trainer, openConnection, settlePromise } = await createClientFixture();
    const { connection } = await openConnection();
    await expect(connection.write(controlPoint, Uint8Array.of(0x00))).rejects.toThrow(
      'ATT error FD',
    );
    const onError = vi.fn();
    trainer.failingSubscriptionUuids.add(indoorBikeData.uuid);
    connection.subscribe(indoorBikeData, expect.unreachable, onError);
    expect(await settlePromise(connection.read(powerRange))).toHaveLength(6);
    expect(onError).toHaveBeenCalledOnce();
  });

  it('reports a lost connection once, and isolates it from the next one', async () => {
    const { trainer, clock, openConnection } = await createClientFixture();
    const first = await openConnection();
    first.connection.subscribe(indoorBikeData, expect.unreachable);
    await clock.advance(50);
    trainer.dropConnection();
    await expect(first.connection.read(powerRange)).rejects.toThrow();

    const second = await openConnection();
    const onValue = vi.fn();
    second.connection.subscribe(indoorBikeData, onValue);
    first.abortController.abort();
    await expect(first.connection.read(powerRange)).rejects.toThrow();
    await clock.advance(3000);
    expect(onValue).toHaveBeenCalledTimes(3);
    trainer.dropConnection();
    expect(first.onDisconnect).toHaveBeenCalledOnce();
    expect(second.onDisconnect).toHaveBeenCalledOnce();
  });

  it('disconnects on abort, without calling a listener', async () => {
    const { trainer, clock, openConnection } = await createClientFixture();
    const { connection, abortController, onDisconnect } = await openConnection();
    connection.subscribe(indoorBikeData, expect.unreachable, expect.unreachable);
    await clock.advance(50);
    abortController.abort();
    await clock.advance(3000);
    expect(trainer.isConnected).toBe(false);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  it.each([
    ['fails with status 133', (trainer) => (trainer.connectionFailureCount = 1)],
    ['is aborted', (_trainer, abortController) => abortController.abort()],
  ])(
    'rejects an attempt that %s, without calling onDisconnect',
    async (_description, breakAttempt) => {
      const { trainer, clock, startConnection } = await createClientFixture();
      const { attempt, abortController, onDisconnect } = startConnection();
      breakAttempt(trainer, abortController);
      await Promise.all([expect(attempt).rejects.toThrow(), clock.advance(1000)]);
      expect(trainer.isConnected).toBe(false);
      expect(onDisconnect).not.toHaveBeenCalled();
    },
  );

  it('carries an ERG ramp through battery reads, a dropout and two failed attempts', async () => {
    const { trainer, clock, bleClient } = await createClientFixture();
    trainer.setBatteryLevel(90);
    const deviceManager = createDeviceManager({
      bleClient,
      clock,
      rememberedDeviceStore: createStore(() => ({ devices: [] })),
    });
    void deviceManager.discoverDevices();
    await clock.advance(200);
    void deviceManager.pairDevice('trainer');
    deviceManager.setRideActive(true);
    for (let second = 0; second <= 100; second += 1) {
      if (second === 20) {
        trainer.connectionFailureCount = 2;
        trainer.dropConnection();
      }
      if (second === 50) trainer.setBatteryLevel(89);
      deviceManager.requestTrainerMode({ kind: 'erg', targetPowerW: 150 + second });
      await clock.advance(1000);
      if (second >= 22) expect(trainer.targetPowerW).toBe(150 + second);
    }
    expect(trainer).toMatchObject({ attemptCount: 4, overlapCount: 0 });
    expect(deviceManager.store.getState()).toMatchObject({
      ergStatus: 'ready',
      devices: [{ batteryPct: 89 }],
    });
  });
});
