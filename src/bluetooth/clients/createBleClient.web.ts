import { createStore } from 'zustand/vanilla';
import type { AdapterState, BleClient, ChooserDiscovery } from '../bleClient';
import { expandUuid } from '../gatt/characteristics';
import { ignoreNotFound, openWebConnection } from './webConnection';

/** Chromium has `getDevices` only behind a flag. */
type BrowserBluetooth = Pick<Bluetooth, 'requestDevice'> & Partial<Bluetooth>;

/** Chromium raises `NotFoundError` for most of these and for a closed chooser alike. */
const CHOOSER_ERRORS: readonly [RegExp, AdapterState][] = [
  [/^SecurityError|blocked|denied|disabled/, 'unauthorized'],
  [/adapter not available/, 'off'],
  [/not available|not supported/, 'unsupported'],
];

/** The Web Bluetooth client. */
export function createBleClient(): BleClient {
  // Firefox, Safari and pages served without HTTPS have no `navigator.bluetooth`.
  const bluetooth = navigator.bluetooth as BrowserBluetooth | undefined;
  const adapterStore = createStore<AdapterState>(() => 'unknown');
  const permittedDevices = new Map<string, BluetoothDevice>();

  const discovery: ChooserDiscovery = {
    kind: 'chooser',
    async chooseDevice(serviceUuids, optionalServiceUuids) {
      const device = await bluetooth
        ?.requestDevice({
          // A filter matches only devices with all of its services, so each service has its own.
          filters: serviceUuids.map((uuid) => ({ services: [expandUuid(uuid)] })),
          optionalServices: optionalServiceUuids.map(expandUuid),
        })
        .catch((error: unknown) => {
          const adapterState = CHOOSER_ERRORS.find(([pattern]) => pattern.test(String(error)))?.[1];
          if (adapterState) adapterStore.setState(adapterState);
          else ignoreNotFound(error);
        });
      if (!device) return null;
      permittedDevices.set(device.id, device);
      return { deviceId: device.id, name: device.name ?? null, rssi: null, serviceUuids: [] };
    },
    async isDevicePermitted(deviceId) {
      const storedDevices = (await bluetooth?.getDevices?.().catch(() => [])) ?? [];
      for (const device of storedDevices) permittedDevices.set(device.id, device);
      return permittedDevices.has(deviceId);
    },
  };

  return {
    discovery,
    subscribeToAdapterState: (listener) =>
      adapterStore.subscribe((adapterState) => listener(adapterState)),
    requestAccess() {
      // Only opening the chooser reveals whether the adapter is off or the permission is blocked.
      adapterStore.setState(bluetooth ? 'on' : 'unsupported');
      return Promise.resolve(adapterStore.getState());
    },
    subscribeToUnload: (listener) => window.addEventListener('pagehide', listener),
    async connect(deviceId, options) {
      const device = permittedDevices.get(deviceId);
      if (!device) throw new Error(`deviceId "${deviceId}" was not chosen since the page loaded`);
      return openWebConnection(device, options);
    },
  };
}
