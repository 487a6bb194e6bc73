import { CHARACTERISTICS } from '../gatt/characteristics';
import { decodeBatteryLevel } from '../gatt/sensorFrames';
import { waitForDelay } from '../timers';
import type { DeviceContext } from './deviceContext';
import type { DeviceLink } from './deviceLink';
import { readOptionalValue } from './deviceProfile';

const IDLE_POLL_INTERVAL_MS = 10_000;
const RIDE_POLL_INTERVAL_MS = 60_000;

/** Polls battery level and signal strength until `link` ends. Battery notifications are optional. */
export async function pollDeviceStatus(
  { clock, registry, isRideActive }: DeviceContext,
  deviceId: string,
  { connection, signal }: DeviceLink,
): Promise<void> {
  while (!signal.aborted) {
    const batteryPct = decodeBatteryLevel(
      await readOptionalValue(connection, CHARACTERISTICS.batteryLevel),
    );
    const rssi = await connection.readRssi().catch(() => null);
    if (signal.aborted) return;
    registry.updateStatus(deviceId, batteryPct === null ? { rssi } : { rssi, batteryPct });
    await waitForDelay(
      clock,
      isRideActive() ? RIDE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
      signal,
    );
  }
}
