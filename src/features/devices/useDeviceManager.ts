import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { DeviceManager, DeviceState, Metric } from '@/bluetooth/deviceManager';
import { createDeviceManager } from '@/bluetooth/devices/createDeviceManager';
import { defineSingleton, useServices } from '@/services/services';
import { rememberedDeviceStore } from './rememberedDeviceStore';

/** The first call starts connecting the remembered devices. */
export const getDeviceManager = defineSingleton(({ bleClient, clock }) => {
  const deviceManager = createDeviceManager({ bleClient, clock, rememberedDeviceStore });
  const reportVisibility = () =>
    deviceManager.setAppVisible(AppState.currentState !== 'background');
  AppState.addEventListener('change', reportVisibility);
  // iOS state restoration launches the app in the background, with no `change` event.
  void rememberedDeviceStore.hydration
    .then(deviceManager.connectRememberedDevices)
    .then(reportVisibility);
  return deviceManager;
});

export function useDeviceManager(): DeviceManager {
  return getDeviceManager(useServices());
}

export function useDeviceState<T>(selectValue: (state: DeviceState) => T): T {
  return useStore(useDeviceManager().store, selectValue);
}

/** Returns the type of the device that feeds `metric`, if any does. */
export function useSourceType(metric: Metric | undefined) {
  return useDeviceState(
    ({ devices, sources }) => metric && devices.find(({ id }) => id === sources[metric])?.type,
  );
}
