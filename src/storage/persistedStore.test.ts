import { createMemoryStorage } from '@test/memoryStorage';
import { beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { createPersistedStore, useStorageStatus } from './persistedStore';

async function openStore(storage) {
  const store = createPersistedStore({
    key: 'rider',
    label: 'settings',
    schema: z.object({ ftpW: z.number(), units: z.string() }),
    initialState: { ftpW: 180, units: 'metric' },
    storage,
  });
  await store.hydration;
  return store;
}

beforeEach(() => useStorageStatus.setState({ faults: [] }));

it('restores the state after a restart', async () => {
  const storage = createMemoryStorage();
  await (await openStore(storage)).setState({ ftpW: 250 });

  expect((await openStore(storage)).getState()).toEqual({ ftpW: 250, units: 'metric' });
  expect(useStorageStatus.getState()).toEqual({ hydratingCount: 0, faults: [] });
});

it.each([
  ['one invalid field', '{"state":{"ftpW":"x","units":"imperial"}}', 'imperial'],
  ['truncated JSON', '{"state":{"ftpW":25', 'metric'],
])('reports %s once and keeps the original text', async (_name, text, expectedUnits) => {
  const storage = createMemoryStorage({ 'crankwise.rider': text });

  expect((await openStore(storage)).getState()).toEqual({ ftpW: 180, units: expectedUnits });
  expect(useStorageStatus.getState().faults).toEqual([{ operation: 'read', label: 'settings' }]);
  expect(await storage.getItem('crankwise.rider.corrupt')).toBe(text);

  useStorageStatus.setState({ faults: [] });
  expect((await openStore(storage)).getState().units).toBe(expectedUnits);
  expect(useStorageStatus.getState().faults).toEqual([]);
});

it('reports a failed write and keeps the state in memory', async () => {
  const setItem = () => Promise.reject(new Error('quota exceeded'));
  const store = await openStore({ ...createMemoryStorage(), setItem });
  await store.setState({ ftpW: 250 });

  expect(store.getState().ftpW).toBe(250);
  expect(useStorageStatus.getState().faults).toEqual([{ operation: 'write', label: 'settings' }]);
});
