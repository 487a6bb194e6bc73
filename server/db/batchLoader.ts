import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that looks up one key. The keys of one turn of the event loop share a call of
 * `loadValues`. It starts after the last of them was requested, so no result is stale.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>,
) {
  let openBatch: { keys: Key[]; values: Promise<Map<Key, Value>> } | undefined;

  function createBatch() {
    const keys: Key[] = [];
    const values = setImmediate().then(() => {
      openBatch = undefined;
      return loadValues(keys);
    });
    return { keys, values };
  }

  return async (key: Key): Promise<Value | undefined> => {
    openBatch ??= createBatch();
    openBatch.keys.push(key);
    return (await openBatch.values).get(key);
  };
}
