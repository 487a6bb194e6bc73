import type { Advertisement } from '../bleClient';
import type { ScanResult } from '../deviceManager';
import type { DeviceContext } from './deviceContext';
import { inferDeviceType, MEASUREMENT_SERVICE_UUIDS } from './deviceProfile';

/** Longer than the 30 s for which Android refuses scans after five starts. */
const SCAN_DURATION_MS = 45_000;
const RETRY_DELAY_MS = 5000;
/** Smaller changes of signal strength are noise, and are not worth a render. */
const MIN_RSSI_CHANGE_DB = 5;

export const UNNAMED_DEVICE_NAME = 'Unnamed device';

export type Scanner = ReturnType<typeof createScanner>;

/** A device spreads its name and services over several packets, so results are merged. */
function mergeAdvertisement(results: ScanResult[], advertisement: Advertisement): ScanResult[] {
  const previous = results.find(({ id }) => id === advertisement.deviceId);
  const result: ScanResult = {
    id: advertisement.deviceId,
    name: advertisement.name?.trim() || (previous?.name ?? UNNAMED_DEVICE_NAME),
    type: inferDeviceType(advertisement.serviceUuids) ?? previous?.type ?? null,
    rssi: advertisement.rssi,
  };
  if (!previous) return [...results, result];
  const isUnchanged =
    result.name === previous.name &&
    result.type === previous.type &&
    Math.abs((result.rssi ?? 0) - (previous.rssi ?? 0)) < MIN_RSSI_CHANGE_DB;
  return isUnchanged ? results : results.map((other) => (other === previous ? result : other));
}

/** Runs the one scan that every screen shares. */
export function createScanner({ bleClient: { discovery }, clock, store, registry }: DeviceContext) {
  let cancelTimeout: (() => void) | undefined;
  /** Stops the platform's scan, or cancels the retry of a failed one. */
  let cancelAttempt: (() => void) | undefined;
  let hasAttemptFailed = false;
  let hasFoundDevice = false;
  let pauseCount = 0;

  function handleAdvertisement(advertisement: Advertisement) {
    if (registry.findDevice(advertisement.deviceId)) return;
    hasFoundDevice = true;
    const scanResults = mergeAdvertisement(store.getState().scanResults, advertisement);
    if (scanResults !== store.getState().scanResults) store.setState({ scanResults });
  }

  function handleError() {
    hasAttemptFailed = true;
    cancelAttempt = clock.scheduleTimeout(restartAttempt, RETRY_DELAY_MS);
  }

  function restartAttempt() {
    cancelAttempt?.();
    cancelAttempt = undefined;
    if (discovery.kind !== 'scan' || !store.getState().isScanning || pauseCount > 0) return;
    hasAttemptFailed = false;
    cancelAttempt = discovery.startScan(
      MEASUREMENT_SERVICE_UUIDS,
      handleAdvertisement,
      handleError,
    );
  }

  function stopScan() {
    cancelTimeout?.();
    store.setState({ isScanning: false });
    restartAttempt();
  }

  function finishScan() {
    stopScan();
    if (hasFoundDevice) return;
    store.setState({
      pairingFailure: { reason: hasAttemptFailed ? 'discovery_failed' : 'nothing_found' },
    });
  }

  return {
    startScan() {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(finishScan, SCAN_DURATION_MS);
      if (store.getState().isScanning) return;
      hasFoundDevice = false;
      store.setState({ isScanning: true, scanResults: [] });
      restartAttempt();
    },
    stopScan,
    /** A scan competes with a connection attempt for the radio. */
    async pauseDuring<T>(runOperation: () => Promise<T>): Promise<T> {
      pauseCount += 1;
      restartAttempt();
      try {
        return await runOperation();
      } finally {
        pauseCount -= 1;
        restartAttempt();
      }
    },
  };
}
