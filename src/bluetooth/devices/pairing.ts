import type { RememberedDevice } from '../deviceManager';
import { waitForDelay } from '../timers';
import type { ConnectionPool } from './connectionPool';
import type { DeviceContext } from './deviceContext';
import { openDeviceLink, type DeviceLink, type LinkFailure } from './deviceLink';
import type { Scanner } from './scanner';

/** Android often fails a first attempt with GATT status 133. */
const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;
/** No attempt starts after this long, because the rider is waiting. */
const PAIRING_TIMEOUT_MS = 15_000;

/** Returns a function that makes a device's first connection and then remembers the device. */
export function createPairing(context: DeviceContext, pool: ConnectionPool, scanner: Scanner) {
  const { clock, store, registry } = context;

  async function openFirstLink(deviceId: string): Promise<DeviceLink | LinkFailure> {
    await pool.waitUntilClosed(deviceId);
    const deadlineMs = clock.getMonotonicMs() + PAIRING_TIMEOUT_MS;
    for (let attemptCount = 1; ; attemptCount += 1) {
      const result = await openDeviceLink(context, deviceId, 'high');
      const canRetry = attemptCount < MAX_ATTEMPT_COUNT && clock.getMonotonicMs() < deadlineMs;
      if (result !== 'connection_failed' || !canRetry) return result;
      await waitForDelay(clock, RETRY_DELAY_MS);
    }
  }

  return async ({ id, name }: Pick<RememberedDevice, 'id' | 'name'>): Promise<void> => {
    const { pairingDeviceIds } = store.getState();
    if (pairingDeviceIds.includes(id)) return;
    if (registry.findDevice(id)) return pool.startConnection(id);

    store.setState({ pairingDeviceIds: [...pairingDeviceIds, id], pairingFailure: null });
    const result = await scanner.pauseDuring(() => openFirstLink(id));
    if (typeof result === 'string') {
      store.setState({ pairingFailure: { reason: result, deviceName: name } });
    } else {
      const { type, capabilities } = result.profile;
      const lastSeen = new Date(clock.getEpochMs()).toISOString();
      registry.saveDevice({ id, name, type, capabilities, lastSeen, autoConnect: true });
      pool.startConnection(id, result);
    }
    store.setState((state) => ({
      pairingDeviceIds: state.pairingDeviceIds.filter((deviceId) => deviceId !== id),
      scanResults: state.scanResults.filter((scanResult) => !registry.findDevice(scanResult.id)),
    }));
  };
}
