import { fromByteArray, toByteArray } from 'base64-js';
import { createNanoEvents } from 'nanoevents';
import type { Clock } from '@/domain/clock';
import type { FakePeripheral, GattSession } from './fakePeripheral';
import { createFakeScanner } from './fakeScanner';
import { shortenUuid } from './fakeWebBluetooth';

type Listener<T> = (error: Error | null, value: T | null) => void;

const createBleError = (errorCode: number) =>
  Object.assign(new Error(`BleError with errorCode ${errorCode}`), { errorCode });
const lengthenUuid = (uuid: number) => `0000${uuid.toString(16)}-0000-1000-8000-00805f9b34fb`;

/** A null or omitted argument crashes the library's iOS module in a release build. */
export function assertPresent(name: string, value: unknown) {
  if (value === null || value === undefined)
    throw new TypeError(`${name} must not be ${String(value)}`);
}

/** The methods of react-native-ble-plx's `BleManager` that the app calls, as Android runs them. */
export function createFakeNativeManager(clock: Clock, peripherals: readonly FakePeripheral[]) {
  const emitter = createNanoEvents<Record<string, () => void>>();
  const startScan = createFakeScanner(clock, peripherals);
  const links = new Map<string, { abortController: AbortController; session?: GattSession }>();
  const status = { state: 'PoweredOn', isLocationOn: true, scanListenerCount: 0 };
  let directAttemptQueue: Promise<unknown> = Promise.resolve();
  let stopScan: (() => void) | undefined;

  function getPeripheral(deviceId: string) {
    const peripheral = peripherals.find(({ id }) => id === deviceId);
    if (!peripheral) throw createBleError(204);
    return peripheral;
  }

  function runInSession<T>(
    deviceId: string,
    run: (session: GattSession, peripheral: FakePeripheral) => T,
  ) {
    return Promise.resolve().then(() => {
      const session = links.get(deviceId)?.session;
      if (!session) throw createBleError(205);
      return run(session, getPeripheral(deviceId));
    });
  }

  /** A direct attempt waits for earlier ones. A failed attempt also emits a disconnection. */
  function connectToDevice(deviceId: string, options: { autoConnect: boolean; timeout: number }) {
    assertPresent('options.timeout', options.timeout);
    const abortController = new AbortController();
    const { signal } = abortController;
    const disconnect = () => abortController.abort();
    links.set(deviceId, { abortController });
    return new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => {
        links.delete(deviceId);
        reject(createBleError(200));
        emitter.emit(`disconnection:${deviceId}`);
      });
      const cancelTimeout = clock.scheduleTimeout(disconnect, options.timeout);
      const runAttempt = async () => {
        if (signal.aborted) return;
        const session = await getPeripheral(deviceId).connect(signal, disconnect);
        links.set(deviceId, { abortController, session });
        cancelTimeout();
        resolve();
      };
      const attempt = directAttemptQueue.then(runAttempt).catch(disconnect);
      if (!options.autoConnect) directAttemptQueue = attempt;
    });
  }

  return {
    status,
    setState(state: string) {
      status.state = state;
      emitter.emit('state');
    },
    state: () => Promise.resolve(status.state),
    onStateChange: (listener: () => void) => ({ remove: emitter.on('state', listener) }),
    startDeviceScan(uuids: string[], options: object, listener: Listener<object>) {
      assertPresent('options', options);
      status.scanListenerCount += 1;
      if (!status.isLocationOn)
        return Promise.resolve().then(() => listener(createBleError(601), null));
      stopScan = startScan(
        uuids.map(shortenUuid),
        ({ id, name, rssi, services }) =>
          listener(null, {
            id,
            name: null,
            localName: name,
            rssi,
            serviceUUIDs: [...services.keys()].map(lengthenUuid),
          }),
        () => listener(createBleError(600), null),
      );
      return Promise.resolve();
    },
    stopDeviceScan() {
      status.scanListenerCount -= 1;
      return Promise.resolve(stopScan?.());
    },
    connectedDevices: () =>
      Promise.resolve(
        peripherals
          .filter(({ isConnected }) => isConnected)
          .map(({ id, name }) => ({ id, name, localName: null, rssi: null, serviceUUIDs: null })),
      ),
    connectToDevice,
    cancelDeviceConnection(deviceId: string) {
      const link = links.get(deviceId);
      return link
        ? Promise.resolve(link.abortController.abort())
        : Promise.reject(createBleError(205));
    },
    onDeviceDisconnected: (deviceId: string, listener: () => void) => ({
      remove: emitter.on(`disconnection:${deviceId}`, listener),
    }),
    requestMTUForDevice: () => Promise.reject(createBleError(206)),
    readRSSIForDevice: (deviceId: string) => runInSession(deviceId, (_, { rssi }) => ({ rssi })),
    discoverAllServicesAndCharacteristicsForDevice: (deviceId: string) =>
      runInSession(deviceId, () => {}),
    servicesForDevice: (deviceId: string) =>
      runInSession(deviceId, (_, { services }) =>
        [...services.keys()].map((uuid) => ({ uuid: lengthenUuid(uuid) })),
      ),
    characteristicsForDevice: (deviceId: string, serviceUUID: string) =>
      runInSession(deviceId, (_, { services }) =>
        services
          .get(shortenUuid(serviceUUID))
          ?.map((uuid) => ({ serviceUUID, uuid: lengthenUuid(uuid) })),
      ),
    readCharacteristicForDevice: (deviceId: string, _serviceUuid: string, uuid: string) =>
      runInSession(deviceId, (session) => ({
        value: fromByteArray(session.read(shortenUuid(uuid))),
      })),
    writeCharacteristicWithResponseForDevice: (
      deviceId: string,
      _serviceUuid: string,
      uuid: string,
      value: string,
    ) => runInSession(deviceId, (session) => session.write(shortenUuid(uuid), toByteArray(value))),
    monitorCharacteristicForDevice(
      deviceId: string,
      _serviceUuid: string,
      uuid: string,
      listener: Listener<{ value: string }>,
    ) {
      runInSession(deviceId, (session) =>
        session.subscribe(shortenUuid(uuid), (bytes) =>
          listener(null, { value: fromByteArray(bytes) }),
        ),
      ).catch(() => listener(createBleError(403), null));
      return { remove: () => queueMicrotask(() => listener(createBleError(2), null)) };
    },
  };
}
