// A phone app is the only user of its files, and the system does not evict them.

/** Resolves once no other instance of the app uses storage. `onBlocked` reports a lasting wait. */
export const acquireStorageLock: (onBlocked?: () => void) => Promise<void> = () =>
  Promise.resolve();

/** Asks the platform not to evict the database when space runs low. */
export function requestPersistentStorage() {}

/** Opening the database costs little on a phone, so it is not worth looking for its file. */
export function canDatabaseExist(): Promise<boolean> {
  return Promise.resolve(true);
}
