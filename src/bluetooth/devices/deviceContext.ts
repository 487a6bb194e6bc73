import type { StoreApi } from 'zustand/vanilla';
import type { BleClient } from '../bleClient';
import type { DeviceState } from '../deviceManager';
import type { PolledClock } from '../timers';
import type { DeviceRegistry } from './deviceRegistry';

/** What the parts of one device manager share. */
export interface DeviceContext {
  bleClient: BleClient;
  clock: PolledClock;
  store: StoreApi<DeviceState>;
  registry: DeviceRegistry;
  isRideActive: () => boolean;
}
