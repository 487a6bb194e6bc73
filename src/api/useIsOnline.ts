import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToNetwork = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

/** Whether the device has a network. The server can be unreachable even so. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, getIsOnline);
}
