import { openSettings, sendIntent } from 'expo-linking';
import { AppState, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  type BleError,
  type Device,
  type State,
} from 'react-native-ble-plx';
import { createStore } from 'zustand/vanilla';
import type { AdapterState, Advertisement, BleClient, ScanDiscovery } from '../bleClient';
import { expandUuid } from '../gatt/characteristics';
import { hasAndroidPermissions, requestAndroidPermissions } from './androidPermissions';
import { createAttemptArbiter } from './attemptArbiter';
import { openNativeConnection } from './nativeConnection';

const ADAPTER_STATES: Record<`${State}`, AdapterState> = {
  Unknown: 'unknown',
  Resetting: 'off',
  Unsupported: 'unsupported',
  Unauthorized: 'unauthorized',
  PoweredOff: 'off',
  PoweredOn: 'on',
};

const ANDROID_SETTINGS_ACTIONS: Partial<Record<AdapterState, string>> = {
  off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

function convertAdvertisement(device: Device, serviceUuids: readonly number[]): Advertisement {
  const advertisedUuids = (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase());
  return {
    deviceId: device.id,
    name: device.localName ?? device.name,
    // iOS reports 127 when it has no reading.
    rssi: device.rssi !== null && device.rssi < 0 ? device.rssi : null,
    serviceUuids: serviceUuids.filter((uuid) => advertisedUuids.includes(expandUuid(uuid))),
  };
}

/** The react-native-ble-plx client. It touches no native API until `requestAccess`. */
export function createBleClient(): BleClient {
  const adapterStore = createStore<AdapterState>(() => 'unknown');
  const arbiter = createAttemptArbiter();
  let manager: BleManager | undefined;

  /** Creating the manager shows the iOS permission prompt. */
  function getManager(): BleManager {
    if (manager) return manager;
    manager = new BleManager({
      // With these, iOS keeps the connections of a terminated app and relaunches it. The app then
      // connects its remembered devices, and `connectToDevice` adopts the restored connections.
      restoreStateIdentifier: 'crankwise',
      restoreStateFunction: () => {},
    });
    manager.onStateChange(() => void refreshAdapterState());
    // Android has no event for a permission or for location services changed in the settings.
    AppState.addEventListener('change', (status) => {
      if (status === 'active') void refreshAdapterState();
    });
    return manager;
  }

  async function refreshAdapterState() {
    const hasPermissions = await hasAndroidPermissions();
    const adapterState = ADAPTER_STATES[await getManager().state()];
    // Android never reports `Unauthorized` itself.
    adapterStore.setState(
      hasPermissions || adapterState === 'unsupported' ? adapterState : 'unauthorized',
    );
  }

  /** On iOS the state is unknown until the rider has answered the prompt. */
  async function waitForKnownState(): Promise<AdapterState> {
    if (adapterStore.getState() !== 'unknown') return adapterStore.getState();
    return new Promise((resolve) => {
      const unsubscribe = adapterStore.subscribe((adapterState) => {
        unsubscribe();
        resolve(adapterState);
      });
    });
  }

  const startScan: ScanDiscovery['startScan'] = (serviceUuids, onAdvertisement, onError) => {
    const releaseQueue = arbiter.reserveQueue();
    let isScanning = true;

    function stopScan() {
      if (!isScanning) return;
      isScanning = false;
      releaseQueue();
      // It rejects only for a destroyed manager, which has no scan.
      getManager()
        .stopDeviceScan()
        .catch(() => {});
    }

    function handleError(error: BleError) {
      if (!isScanning) return;
      // The library keeps the listener of a failed scan until the scan is stopped.
      stopScan();
      onError(error);
      if (error.errorCode === BleErrorCode.LocationServicesDisabled)
        adapterStore.setState('location_off');
    }

    function reportDevice(device: Device) {
      if (isScanning) onAdvertisement(convertAdvertisement(device, serviceUuids));
    }

    const options = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
    getManager()
      .startDeviceScan(serviceUuids.map(expandUuid), options, (error, device) => {
        if (error) handleError(error);
        else if (device) reportDevice(device);
      })
      .catch(handleError);
    // A device that iOS or another app has connected does not advertise, but can be shared.
    getManager()
      .connectedDevices(serviceUuids.map(expandUuid))
      .then((devices) => devices.forEach(reportDevice), handleError);
    return stopScan;
  };

  return {
    discovery: { kind: 'scan', startScan },
    subscribeToAdapterState: (listener) =>
      adapterStore.subscribe((adapterState) => listener(adapterState)),
    async requestAccess() {
      await requestAndroidPermissions();
      await refreshAdapterState();
      return waitForKnownState();
    },
    openSettings(adapterState) {
      const action = Platform.OS === 'android' && ANDROID_SETTINGS_ACTIONS[adapterState];
      return action ? sendIntent(action) : openSettings();
    },
    connect: (deviceId, options) => openNativeConnection(getManager(), arbiter, deviceId, options),
  };
}
