const LOCK_NAME = 'crankwise.storage';

/** After a reload or a redirect, the previous page can hold the lock for a moment. */
const HANDOVER_TIMEOUT_MS = 750;

let lockGrant: Promise<void> | undefined;

/**
 * SQLite's file handles are exclusive, and after a failed attempt to open them expo-sqlite fails
 * until a reload. So a tab opens the database only under this lock, which it holds for its
 * lifetime. Holding a lock also keeps the page out of the back/forward cache.
 */
export async function acquireStorageLock(onBlocked?: () => void): Promise<void> {
  lockGrant ??= new Promise((resolve, reject) => {
    const holdLock = () => new Promise<never>(() => resolve());
    navigator.locks.request(LOCK_NAME, holdLock).catch(reject);
  });
  let isWaiting = true;
  const timeoutId = setTimeout(() => {
    void navigator.locks.query().then(({ pending = [] }) => {
      if (isWaiting && pending.some(({ name }) => name === LOCK_NAME)) onBlocked?.();
    });
  }, HANDOVER_TIMEOUT_MS);
  try {
    await lockGrant;
  } finally {
    isWaiting = false;
    clearTimeout(timeoutId);
  }
}

export function requestPersistentStorage() {
  void navigator.storage.persist();
}

/** False while the origin private file system, where expo-sqlite keeps its files, is empty. */
export async function canDatabaseExist(): Promise<boolean> {
  const rootDirectory = await navigator.storage.getDirectory();
  return !(await rootDirectory.keys().next()).done;
}
