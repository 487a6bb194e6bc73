import { createNanoEvents } from 'nanoevents';
import type { AdapterState, BleClient, BleConnection } from '@/bluetooth/bleClient';
import { waitForDelay } from '@/bluetooth/timers';
import type { Clock } from '@/domain/clock';
import type { FakePeripheral, GattSession } from './fakePeripheral';
import { createFakeScanner } from './fakeScanner';

interface FakeBleClient extends BleClient {
  /** Any state but `on` drops every connection. */
  setAdapterState: (adapterState: AdapterState) => void;
  /** The number of calls that could have shown a permission prompt. */
  getAccessRequestCount: () => number;
}

function createConnection(
  clock: Clock,
  peripheral: FakePeripheral,
  session: GattSession,
): BleConnection {
  return {
    hasCharacteristic: ({ serviceUuid, uuid }) => peripheral.hasCharacteristic(serviceUuid, uuid),
    read: ({ uuid }) => new Promise((resolve) => resolve(session.read(uuid))),
    async write({ uuid }, bytes) {
      const delayMs = peripheral.writeDelaysMs.shift();
      if (delayMs) await waitForDelay(clock, delayMs);
      session.write(uuid, bytes);
    },
    subscribe({ uuid }, onValue, onError) {
      new Promise((resolve) => resolve(session.subscribe(uuid, onValue))).catch(() => onError?.());
    },
    readRssi: () => Promise.resolve(peripheral.rssi),
  };
}

/** A scanning client, as on a phone, that exchanges GATT bytes with `peripherals`. */
export function createFakeBleClient(
  clock: Clock,
  peripherals: readonly FakePeripheral[],
): FakeBleClient {
  const emitter = createNanoEvents<{ change: (adapterState: AdapterState) => void }>();
  const startScan = createFakeScanner(clock, peripherals);
  let adapterState: AdapterState = 'on';
  let accessRequestCount = 0;

  function assertAdapterOn(peripheral: FakePeripheral) {
    if (adapterState === 'on') return;
    peripheral.dropConnection();
    throw new Error(`adapterState must be "on" to connect, received "${adapterState}"`);
  }

  return {
    discovery: {
      kind: 'scan',
      startScan: (serviceUuids, onAdvertisement, onError) =>
        startScan(
          serviceUuids,
          ({ id, name, rssi, services }) =>
            onAdvertisement({ deviceId: id, name, rssi, serviceUuids: [...services.keys()] }),
          onError,
        ),
    },
    subscribeToAdapterState: (listener) => emitter.on('change', listener),
    requestAccess() {
      accessRequestCount += 1;
      return Promise.resolve(adapterState);
    },
    async connect(deviceId, { signal, onDisconnect }) {
      const peripheral = peripherals.find(({ id }) => id === deviceId);
      if (!peripheral) throw new Error(`no peripheral has deviceId "${deviceId}"`);
      assertAdapterOn(peripheral);
      let isEstablished = false;
      const session = await peripheral.connect(signal, () => isEstablished && onDisconnect());
      assertAdapterOn(peripheral);
      isEstablished = true;
      return createConnection(clock, peripheral, session);
    },
    setAdapterState(nextState) {
      adapterState = nextState;
      emitter.emit('change', nextState);
      if (nextState !== 'on') for (const peripheral of peripherals) peripheral.dropConnection();
    },
    getAccessRequestCount: () => accessRequestCount,
  };
}
