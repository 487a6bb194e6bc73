import type { PairedDevice } from '@/bluetooth/deviceManager';
import type { DeviceType } from '@/domain/player/sensorReading';
import type { Tone } from '@/theme/palettes';

export const SHORT_DEVICE_NAMES: Record<DeviceType, string> = {
  trainer: 'Trainer',
  power: 'Meter',
  hr: 'Strap',
  cadence: 'Sensor',
};

const MAX_LISTED_DEVICE_COUNT = 3;

/** Describes the paired devices in one short line. A missing device takes precedence. */
export function summarizeDevices(devices: readonly PairedDevice[]): { text: string; tone: Tone } {
  if (devices.length === 0) return { text: 'No devices', tone: 'secondary' };
  const missingDevice = devices.find(({ connectionState }) => connectionState !== 'connected');
  if (missingDevice)
    return { text: `${SHORT_DEVICE_NAMES[missingDevice.type]} not connected`, tone: 'warning' };
  const text =
    devices.length > MAX_LISTED_DEVICE_COUNT
      ? `${devices.length} devices`
      : devices.map(({ type }) => SHORT_DEVICE_NAMES[type]).join(' · ');
  return { text, tone: 'success' };
}
