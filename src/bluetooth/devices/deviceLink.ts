import type { Clock } from '@/domain/clock';
import type { BleClient, BleConnection, ConnectOptions } from '../bleClient';
import { CHARACTERISTICS } from '../gatt/characteristics';
import { waitForAbort } from '../timers';
import { readDeviceProfile, type DeviceProfile } from './deviceProfile';

/** Bounds an attempt whose connection, discovery or first reads never settle. */
const ATTEMPT_TIMEOUTS_MS = { high: 20_000, low: 70_000 };

/** A connection to an identified device. */
export interface DeviceLink {
  connection: BleConnection;
  profile: DeviceProfile;
  /** Aborts when the connection is lost or closed. */
  signal: AbortSignal;
  close: () => void;
}

export type LinkFailure = 'connection_failed' | 'unsupported_device';

/** Makes one connection attempt. `cancelSignal` affects only the attempt, not the link. */
export async function openDeviceLink(
  { bleClient, clock }: { bleClient: BleClient; clock: Clock },
  deviceId: string,
  priority: ConnectOptions['priority'],
  cancelSignal?: AbortSignal,
): Promise<DeviceLink | LinkFailure> {
  const abortController = new AbortController();
  const { signal } = abortController;
  const close = () => abortController.abort();

  async function connectAndIdentify() {
    const characteristics = Object.values(CHARACTERISTICS);
    const options = { characteristics, priority, signal, onDisconnect: close };
    const connection = await bleClient.connect(deviceId, options);
    return { connection, profile: await readDeviceProfile(connection) };
  }

  const cancelTimeout = clock.scheduleTimeout(close, ATTEMPT_TIMEOUTS_MS[priority]);
  cancelSignal?.addEventListener('abort', close);
  const result = await Promise.race([connectAndIdentify().catch(close), waitForAbort(signal)]);
  cancelSignal?.removeEventListener('abort', close);
  cancelTimeout();

  if (!result || signal.aborted) return 'connection_failed';
  const { connection, profile } = result;
  if (profile) return { connection, profile, signal, close };
  close();
  return 'unsupported_device';
}
