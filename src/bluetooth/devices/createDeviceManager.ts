import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/domain/clock';
import type { BleClient, ChooserDiscovery } from '../bleClient';
import type { DeviceManager, DeviceState } from '../deviceManager';
import { SERVICE_UUIDS } from '../gatt/characteristics';
import { createPolledClock } from '../timers';
import { createConnectionPool } from './connectionPool';
import type { DeviceContext } from './deviceContext';
import type { DeviceLink } from './deviceLink';
import { MEASUREMENT_SERVICE_UUIDS } from './deviceProfile';
import { createDeviceRegistry, type RememberedDeviceStore } from './deviceRegistry';
import { createPairing } from './pairing';
import { createReadingRouter } from './readingRouter';
import { createScanner, UNNAMED_DEVICE_NAME } from './scanner';
import { pollDeviceStatus } from './statusPolling';
import { createTrainerSupervisor } from './trainerSupervisor';

/** A hidden app with no active ride disconnects after this long. */
const HIDDEN_TIMEOUT_MS = 5 * 60_000;

const INITIAL_STATE: DeviceState = {
  adapterState: 'unknown',
  isScanning: false,
  scanResults: [],
  pairingDeviceIds: [],
  pairingFailure: null,
  devices: [],
  sources: { powerW: null, cadence: null, hr: null, speedMs: null },
  ergStatus: 'no_trainer',
  powerRange: null,
};

interface DeviceManagerDependencies {
  bleClient: BleClient;
  clock: Clock;
  rememberedDeviceStore: RememberedDeviceStore;
}

export function createDeviceManager(dependencies: DeviceManagerDependencies): DeviceManager {
  const { bleClient } = dependencies;
  const { discovery } = bleClient;
  let isRideActive = false;
  let isAppVisible = true;
  let cancelHiddenTimeout: (() => void) | undefined;

  const clock = createPolledClock(dependencies.clock);
  const store = createStore(() => INITIAL_STATE);
  const registry = createDeviceRegistry(store, dependencies.rememberedDeviceStore);
  const context: DeviceContext = {
    bleClient,
    clock,
    store,
    registry,
    isRideActive: () => isRideActive,
  };
  const trainer = createTrainerSupervisor(context);
  const router = createReadingRouter(context, trainer.checkMeasurement);
  const scanner = createScanner(context);
  const pool = createConnectionPool(context, {
    onOpen: attachLink,
    onBeforeClose: (link) => trainer.releaseLink(link),
  });
  const pairDevice = createPairing(context, pool, scanner);

  function attachLink(deviceId: string, link: DeviceLink) {
    // The type is read on each connection, because a firmware update can add FTMS to a device.
    const { type, capabilities } = link.profile;
    for (const other of registry.listDevices()) {
      if (other.type === type && other.id !== deviceId) forgetDevice(other.id);
    }
    registry.updateDevice(deviceId, { type, lastSeen: new Date(clock.getEpochMs()).toISOString() });
    registry.addCapabilities(deviceId, capabilities);
    router.attachLink(deviceId, link);
    if (type === 'trainer') trainer.attachLink(registry.findDevice(deviceId)?.name ?? '', link);
    void pollDeviceStatus(context, deviceId, link);
  }

  function forgetDevice(deviceId: string) {
    registry.removeDevice(deviceId);
    pool.stopConnection(deviceId);
  }

  async function requestAccess(): Promise<boolean> {
    const adapterState = await bleClient.requestAccess();
    store.setState({ adapterState });
    return adapterState === 'on';
  }

  async function isReachable(deviceId: string): Promise<boolean> {
    return discovery.kind === 'scan' || discovery.isDevicePermitted(deviceId);
  }

  /** Shows no permission prompt. */
  async function startAutomaticConnections() {
    if (store.getState().adapterState !== 'on' || !(isAppVisible || isRideActive)) return;
    for (const { id, autoConnect } of store.getState().devices) {
      if (autoConnect && (await isReachable(id))) pool.startConnection(id);
    }
  }

  async function connectRememberedDevices() {
    // A browser prompts only in its chooser, so there the state can always be read.
    const shouldRequest =
      discovery.kind === 'chooser' || registry.listDevices().some(({ autoConnect }) => autoConnect);
    // After a refusal, only a press asks again.
    if (shouldRequest && store.getState().adapterState === 'unknown') await requestAccess();
    await startAutomaticConnections();
  }

  async function pairFromChooser({ chooseDevice }: ChooserDiscovery) {
    const choice = await chooseDevice(
      MEASUREMENT_SERVICE_UUIDS,
      Object.values(SERVICE_UUIDS),
    ).catch(() => store.setState({ pairingFailure: { reason: 'discovery_failed' } }));
    if (choice) await pairDevice({ id: choice.deviceId, name: choice.name || UNNAMED_DEVICE_NAME });
  }

  /** Releases the trainer's load first. */
  function stopAllConnections() {
    for (const { id } of registry.listDevices()) pool.stopConnection(id);
  }

  function restartHiddenTimeout() {
    cancelHiddenTimeout?.();
    if (isAppVisible || isRideActive) return;
    cancelHiddenTimeout = clock.scheduleTimeout(stopAllConnections, HIDDEN_TIMEOUT_MS);
  }

  bleClient.subscribeToUnload?.(stopAllConnections);
  bleClient.subscribeToAdapterState((adapterState) => {
    store.setState({ adapterState, scanResults: [] });
    if (adapterState === 'on') void startAutomaticConnections();
    else scanner.stopScan();
  });

  return {
    store,
    subscribeToReadings: router.subscribeToReadings,
    requestTrainerMode: trainer.requestMode,
    setRideActive(isActive) {
      isRideActive = isActive;
      restartHiddenTimeout();
      if (isActive) void connectRememberedDevices();
    },
    setAppVisible(isVisible) {
      isAppVisible = isVisible;
      restartHiddenTimeout();
      if (isVisible) void startAutomaticConnections();
    },
    connectRememberedDevices,
    async discoverDevices() {
      store.setState({ pairingFailure: null });
      if (!(await requestAccess())) return;
      if (discovery.kind === 'chooser') return pairFromChooser(discovery);
      scanner.startScan();
      // Scan results omit paired devices, so those are searched for as well.
      await startAutomaticConnections();
    },
    stopScan: scanner.stopScan,
    resetDiscovery() {
      scanner.stopScan();
      store.setState({ scanResults: [], pairingFailure: null });
    },
    async pairDevice(deviceId) {
      const scanResult = store.getState().scanResults.find(({ id }) => id === deviceId);
      if (scanResult) await pairDevice(scanResult);
    },
    async connectDevice(deviceId) {
      if (!(await requestAccess())) return;
      if (await isReachable(deviceId)) pool.startConnection(deviceId);
      else if (discovery.kind === 'chooser') await pairFromChooser(discovery);
    },
    setAutoConnect: (deviceId, autoConnect) => registry.updateDevice(deviceId, { autoConnect }),
    forgetDevice,
  };
}
