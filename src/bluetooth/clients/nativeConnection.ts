import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import type { BleManager, Subscription } from 'react-native-ble-plx';
import type { BleConnection, Characteristic, ConnectOptions } from '../bleClient';
import { expandUuid } from '../gatt/characteristics';
import type { AttemptArbiter } from './attemptArbiter';

const DIRECT_TIMEOUT_MS = 10_000;
/** A passive attempt can spend `DIRECT_TIMEOUT_MS` in Android's queue before it starts. */
const PASSIVE_TIMEOUT_MS = 60_000;
/** Indoor Bike Data can be 30 bytes long, but Android's default MTU carries only 20. */
const REQUESTED_MTU = 64;

const expandUuids = ({ serviceUuid, uuid }: Characteristic) =>
  [expandUuid(serviceUuid), expandUuid(uuid)] as const;

async function discoverCharacteristics(manager: BleManager, deviceId: string) {
  await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
  const services = await manager.servicesForDevice(deviceId);
  const lists = await Promise.all(
    services.map(({ uuid }) => manager.characteristicsForDevice(deviceId, uuid)),
  );
  return new Set(
    lists.flat().map(({ serviceUUID, uuid }) => [serviceUUID, uuid].join().toLowerCase()),
  );
}

export async function openNativeConnection(
  manager: BleManager,
  arbiter: AttemptArbiter,
  deviceId: string,
  { priority, signal, onDisconnect }: ConnectOptions,
): Promise<BleConnection> {
  const subscriptions: Subscription[] = [];
  let phase: 'opening' | 'open' | 'closed' = 'opening';

  function removeSubscriptions() {
    phase = 'closed';
    for (const subscription of subscriptions.splice(0)) subscription.remove();
  }

  function closeConnection() {
    // The library addresses connections by device, so a late call would close a newer one.
    if (phase === 'closed') return;
    removeSubscriptions();
    // It rejects when the device is already disconnected, which is the intended state.
    manager.cancelDeviceConnection(deviceId).catch(() => {});
  }

  function assertNotClosed() {
    if (phase === 'closed') throw new Error(`the connection to ${deviceId} is closed`);
  }

  function handleDisconnection() {
    const wasOpen = phase === 'open';
    removeSubscriptions();
    if (wasOpen) onDisconnect();
  }

  const startAttempt = (autoConnect: boolean) =>
    manager.connectToDevice(deviceId, {
      autoConnect,
      timeout: autoConnect ? PASSIVE_TIMEOUT_MS : DIRECT_TIMEOUT_MS,
    });

  async function connectAndDiscover() {
    await (Platform.OS === 'android'
      ? arbiter.runAttempt(priority, startAttempt, closeConnection)
      : startAttempt(false));
    // A cancellation misses an attempt that the library had not yet passed to the native side.
    if (phase === 'closed') await manager.cancelDeviceConnection(deviceId);
    assertNotClosed();
    // Android also sends this event after a failed attempt, so the listener is added only now.
    subscriptions.push(manager.onDeviceDisconnected(deviceId, handleDisconnection));
    // As a connection option, a refused MTU would fail the whole attempt.
    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU).catch(() => {});
    const keys = await discoverCharacteristics(manager, deviceId);
    assertNotClosed();
    phase = 'open';
    return keys;
  }

  signal.addEventListener('abort', closeConnection);
  const characteristicKeys = await connectAndDiscover().catch((error: unknown) => {
    closeConnection();
    throw error;
  });

  return {
    hasCharacteristic: (characteristic) =>
      characteristicKeys.has(expandUuids(characteristic).join()),
    async read(characteristic) {
      assertNotClosed();
      const { value } = await manager.readCharacteristicForDevice(
        deviceId,
        ...expandUuids(characteristic),
      );
      return toByteArray(value ?? '');
    },
    async write(characteristic, bytes) {
      assertNotClosed();
      await manager.writeCharacteristicWithResponseForDevice(
        deviceId,
        ...expandUuids(characteristic),
        fromByteArray(bytes),
      );
    },
    subscribe(characteristic, onValue, onError) {
      if (phase === 'closed') return;
      const subscription = manager.monitorCharacteristicForDevice(
        deviceId,
        ...expandUuids(characteristic),
        (error, update) => {
          if (phase === 'closed') return;
          if (error) onError?.();
          else onValue(toByteArray(update?.value ?? ''));
        },
        undefined,
        characteristic.isIndicated ? 'indication' : 'notification',
      );
      subscriptions.push(subscription);
    },
    async readRssi() {
      assertNotClosed();
      return (await manager.readRSSIForDevice(deviceId)).rssi;
    },
  };
}
