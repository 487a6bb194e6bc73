import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { getDeviceManager } from '@/features/devices/useDeviceManager';
import { getRideSync } from '@/features/sync/useRideSync';
import { startBackgroundExecution } from '@/services/background/backgroundExecution';
import { getRideRepository } from '@/services/rideStorage';
import { defineSingleton, useServices } from '@/services/services';
import { useProfileStore } from '@/storage/profileStore';
import { createRideController } from './createRideController';
import { needsBackgroundExecution, type RideController, type RideState } from './rideController';

const getRideController = defineSingleton((services) => {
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
    if (needsBackgroundExecution(state) === needsBackgroundExecution(previousState)) return;
    stopBackgroundExecution?.();
    stopBackgroundExecution = needsBackgroundExecution(state) ? startBackgroundExecution() : null;
  });
  return controller;
});

export function useRideController(): RideController {
  return getRideController(useServices());
}

export function useRideState<T>(selectValue: (state: RideState) => T): T {
  return useStore(useRideController().store, selectValue);
}
