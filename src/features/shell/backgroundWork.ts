import { getDeviceManager } from '@/features/devices/useDeviceManager';
import type { Services } from '@/services/services';

/** Starts what runs regardless of the visible screen. */
export function startBackgroundWork(services: Services) {
  // Creating the device manager reconnects the remembered devices.
  getDeviceManager(services);
}
