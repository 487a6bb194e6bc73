import { createContext, use } from 'react';
import type { Api } from '@/api/api';
import type { BleClient } from '@/bluetooth/bleClient';
import type { Clock } from '@/domain/clock';
import type { Billing } from './billing';

/** Everything that an entry point chooses for the app. */
export interface Services {
  api: Api;
  billing: Billing;
  bleClient: BleClient;
  clock: Clock;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside the tree of registerApp');
  return services;
}

/**
 * Returns a getter that calls `createInstance` once per `Services`. Objects that must outlive
 * every screen, such as the device manager and the ride controller, are defined with it.
 */
export function defineSingleton<T extends object>(createInstance: (services: Services) => T) {
  const instances = new WeakMap<Services, T>();
  return (services: Services): T => {
    const instance = instances.get(services) ?? createInstance(services);
    instances.set(services, instance);
    return instance;
  };
}
