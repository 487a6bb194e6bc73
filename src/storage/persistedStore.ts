import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage, type StateStorage } from 'zustand/middleware';

export interface StorageFault {
  operation: 'read' | 'write';
  /** The `label` of the store. */
  label: string;
}

/** The app shell waits for `hydratingCount` to reach 0, and reports `faults` to the rider. */
export const useStorageStatus = create(() => ({ hydratingCount: 0, faults: [] as StorageFault[] }));

export function reportStorageFault(fault: StorageFault) {
  useStorageStatus.setState(({ faults }) => ({
    faults: [...faults.filter(({ label }) => label !== fault.label), fault],
  }));
}

function changeHydratingCount(delta: number) {
  useStorageStatus.setState(({ hydratingCount }) => ({ hydratingCount: hydratingCount + delta }));
}

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & { hydration: Promise<void> };

interface PersistedStoreOptions<Schema extends z.ZodObject> {
  key: string;
  /** Completes "Crankwise could not read your …" on screen. */
  label: string;
  schema: Schema;
  initialState: z.output<Schema>;
  storage?: StateStorage;
}

const envelopeSchema = z.object({ state: z.record(z.string(), z.unknown()) });

function createValidatedStorage<Schema extends z.ZodObject>({
  label,
  schema,
  storage = AsyncStorage,
}: PersistedStoreOptions<Schema>): PersistStorage<unknown> {
  /** Copies each valid field into `state`, then throws if any field was invalid. */
  function readFields(text: string, state: Record<string, unknown>) {
    const storedState = envelopeSchema.parse(JSON.parse(text)).state;
    const fieldNames = Object.keys(schema.shape).filter((name) => name in storedState);
    for (const name of fieldNames) {
      const result = z.safeParse(schema.shape[name] as z.ZodType, storedState[name]);
      if (result.success) state[name] = result.data;
    }
    const invalidNames = fieldNames.filter((name) => !(name in state));
    if (invalidNames.length > 0) throw new Error(`invalid stored fields: ${invalidNames.join()}`);
  }

  async function writeText(key: string, text: string) {
    try {
      await storage.setItem(key, text);
    } catch {
      reportStorageFault({ operation: 'write', label });
    }
  }

  return {
    async getItem(key) {
      const state = {};
      let text: string | null = null;
      try {
        text = await storage.getItem(key);
        if (text !== null) readFields(text, state);
      } catch {
        reportStorageFault({ operation: 'read', label });
        if (text !== null) {
          await writeText(`${key}.corrupt`, text);
          await writeText(key, JSON.stringify({ state }));
        }
      }
      return { state };
    },
    setItem: (key, value) => writeText(key, JSON.stringify(value)),
    removeItem: (key) => storage.removeItem(key),
  };
}

/**
 * Creates a zustand store that is saved in AsyncStorage. A stored field that fails `schema` falls
 * back to `initialState` and is reported; the other fields are kept, and so is the original text,
 * under `<key>.corrupt`. `hydration` resolves once the stored state has been applied.
 */
export function createPersistedStore<Schema extends z.ZodObject>(
  options: PersistedStoreOptions<Schema>,
): PersistedStore<z.output<Schema>> {
  const useStore = create<z.output<Schema>>()(
    persist(() => options.initialState, {
      name: `crankwise.${options.key}`,
      storage: createValidatedStorage(options),
      skipHydration: true,
    }),
  );
  changeHydratingCount(1);
  const hydration = Promise.resolve(useStore.persist.rehydrate()).then(() =>
    changeHydratingCount(-1),
  );
  return Object.assign(useStore, { hydration });
}
