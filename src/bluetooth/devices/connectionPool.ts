import { waitForAbort, waitForDelay } from '../timers';
import type { DeviceContext } from './deviceContext';
import { openDeviceLink, type DeviceLink } from './deviceLink';

/** Leaves most of the 3 s in which a target must return for connection and handshake. */
const RIDE_TRAINER_ATTEMPT_INTERVAL_MS = 500;
const MIN_ATTEMPT_INTERVAL_MS = 1000;
const MAX_ATTEMPT_INTERVAL_MS = 8000;
/** Outside a ride, attempts stop when the device has been absent for this long. */
const IDLE_SEARCH_TIMEOUT_MS = 5 * 60_000;

interface LinkHandlers {
  onOpen: (deviceId: string, link: DeviceLink) => void;
  /** A link that the app ends stays open until this resolves. */
  onBeforeClose: (link: DeviceLink) => Promise<void>;
}

interface PoolEntry {
  abortController: AbortController;
  link?: DeviceLink;
}

export type ConnectionPool = ReturnType<typeof createConnectionPool>;

/** Runs one reconnection loop per device. The loops share nothing, so none delays another. */
export function createConnectionPool(context: DeviceContext, handlers: LinkHandlers) {
  const { clock, registry, isRideActive } = context;
  const entries = new Map<string, PoolEntry>();
  const pendingClosures = new Map<string, Promise<void>>();

  /** Resolves to undefined when `signal` aborts or the search times out. */
  async function searchForDevice(deviceId: string, signal: AbortSignal) {
    const isTrainer = registry.findDevice(deviceId)?.type === 'trainer';
    const deadlineMs = clock.getMonotonicMs() + IDLE_SEARCH_TIMEOUT_MS;
    let backoffMs = MIN_ATTEMPT_INTERVAL_MS;
    await pendingClosures.get(deviceId);
    while (!signal.aborted && (isRideActive() || clock.getMonotonicMs() < deadlineMs)) {
      const startMs = clock.getMonotonicMs();
      const result = await openDeviceLink(context, deviceId, isTrainer ? 'high' : 'low', signal);
      if (typeof result === 'object') {
        // Discovery can miss a service, which must not turn a trainer into a power meter.
        if (!isTrainer || result.profile.type === 'trainer') return result;
        result.close();
      }
      // The interval counts from the start of the attempt. A timed-out attempt is thus repeated
      // without a timer, and a suspended iOS app always has a pending connection to wake it.
      const intervalMs = isTrainer && isRideActive() ? RIDE_TRAINER_ATTEMPT_INTERVAL_MS : backoffMs;
      await waitForDelay(clock, startMs + intervalMs - clock.getMonotonicMs(), signal);
      backoffMs = Math.min(MAX_ATTEMPT_INTERVAL_MS, backoffMs * 2);
    }
    return undefined;
  }

  async function holdLink(deviceId: string, link: DeviceLink, signal: AbortSignal) {
    const openedMs = clock.getMonotonicMs();
    if (!link.signal.aborted) {
      handlers.onOpen(deviceId, link);
      registry.updateStatus(deviceId, { connectionState: 'connected' });
      await waitForAbort(link.signal);
    }
    if (signal.aborted) return;
    registry.updateStatus(deviceId, { connectionState: 'connecting', rssi: null });
    // A device that disconnects at once must not cause a busy loop.
    await waitForDelay(clock, openedMs + MIN_ATTEMPT_INTERVAL_MS - clock.getMonotonicMs(), signal);
  }

  async function maintainConnection(deviceId: string, entry: PoolEntry) {
    const { signal } = entry.abortController;
    registry.updateStatus(deviceId, { connectionState: 'connecting' });
    while (!signal.aborted) {
      entry.link ??= await searchForDevice(deviceId, signal);
      if (signal.aborted) entry.link?.close();
      else if (entry.link) await holdLink(deviceId, entry.link, signal);
      else stopConnection(deviceId);
      entry.link = undefined;
    }
  }

  function stopConnection(deviceId: string) {
    const { abortController, link } = entries.get(deviceId) ?? {};
    entries.delete(deviceId);
    abortController?.abort();
    if (link) pendingClosures.set(deviceId, handlers.onBeforeClose(link).then(link.close));
    registry.updateStatus(deviceId, { connectionState: 'disconnected', rssi: null });
  }

  return {
    /** Does nothing while a loop for `deviceId` runs. Pairing hands over its `link`. */
    startConnection(deviceId: string, link?: DeviceLink) {
      if (entries.has(deviceId) || !registry.findDevice(deviceId)) return;
      const entry = { abortController: new AbortController(), link };
      entries.set(deviceId, entry);
      void maintainConnection(deviceId, entry);
    },
    stopConnection,
    waitUntilClosed: async (deviceId: string) => pendingClosures.get(deviceId),
  };
}
