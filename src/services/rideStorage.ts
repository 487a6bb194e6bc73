import { createRideRepository } from '@/storage/rides/createRideRepository';
import type { RideRepository } from '@/storage/rides/rideRepository';
import {
  acquireStorageLock,
  canDatabaseExist,
  requestPersistentStorage,
} from '@/storage/sqlite/storageAccess';
import { defineSingleton, useServices } from './services';

/** SQLite and Drizzle load with the first operation, so they are not part of the first screen. */
async function openDeviceTables() {
  const [{ openExpoConnection }, { openRideTables }] = await Promise.all([
    import('@/storage/sqlite/expoConnection'),
    import('@/storage/rides/rideTables'),
    acquireStorageLock(),
  ]);
  return openRideTables(await openExpoConnection());
}

/** A query whose key starts with this is read again after each change of the stored rides. */
export const RIDE_QUERY_KEY = ['device', 'rides'] as const;

export const getRideRepository = defineSingleton(({ api }): RideRepository => {
  const repository = createRideRepository(openDeviceTables);
  repository.subscribeToChanges(() => {
    void api.queryClient.invalidateQueries({ queryKey: RIDE_QUERY_KEY, refetchType: 'all' });
  });
  // A browser may ask the rider about this, so it waits until there is a ride to keep.
  const unsubscribe = repository.subscribeToChanges(() => {
    unsubscribe();
    requestPersistentStorage();
  });
  return {
    ...repository,
    // This runs at every launch, and must not make a first visit download SQLite.
    findUnfinishedRide: async () =>
      (await canDatabaseExist()) ? repository.findUnfinishedRide() : null,
  };
});

export function useRideRepository(): RideRepository {
  return getRideRepository(useServices());
}
