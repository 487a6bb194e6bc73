import { getRideRepository } from '@/services/rideStorage';
import { defineSingleton, useServices } from '@/services/services';
import { createRideSync } from './rideSync';

export const getRideSync = defineSingleton((services) =>
  createRideSync(services.api, getRideRepository(services), services.clock),
);

export const useRideSync = () => getRideSync(useServices());
