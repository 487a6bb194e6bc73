import { getDeviceManager } from '@/features/devices/useDeviceManager';
import { prefetchHistory } from '@/features/history/prefetchHistory';
import { startAccountSync } from '@/features/sync/accountSync';
import type { Services } from '@/services/services';

/** Starts what runs regardless of the visible screen. The result ends the subscriptions. */
export function startBackgroundWork(services: Services): () => void {
  // Creating the device manager reconnects the remembered devices.
  getDeviceManager(services);
  void prefetchHistory(services);
  return startAccountSync(services);
}
