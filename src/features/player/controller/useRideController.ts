import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { getDeviceManager } from '@/features/devices/useDeviceManager';
import { getRideSync } from '@/features/sync/useRideSync';
import { startBackgroundExecution } from '@/services/background/backgroundExecution';
import { getRideRepository } from '@/services/rideStorage';
import { defineSingleton, useServices } from '@/services/services';
import { useProfileStore } from '@/storage/profileStore';
import { createRideController } from './createRideController';
import { isRideActive, type RideController, type RideState } from './rideController';

export const getRideController = defineSingleton((services) => {
  const controller = createRideController({
    clock: services.clock,
    deviceManager: getDeviceManager(services),
    repository: getRideRepository(services),
    createRideId: randomUUID,
    getMaxHr: () => useProfileStore.getState().maxHr,
    storeRide: (summary, samples) => getRideSync(services).saveRide(summary, samples),
  });

  let stopBackgroundExecution: (() => void) | null = null;
  controller.store.subscribe((state, previousState) => {
    if (isRideActive(state) === isRideActive(previousState)) return;
    stopBackgroundExecution?.();
    stopBackgroundExecution = isRideActive(state) ? startBackgroundExecution() : null;
  });
  return controller;
});

export function useRideController(): RideController {
  return getRideController(useServices());
}

export function useRideState<T>(selectValue: (state: RideState) => T): T {
  return useStore(useRideController().store, selectValue);
}
