import AsyncStorage from '@react-native-async-storage/async-storage';
import { afterEach, expect, it, vi } from 'vitest';
import { parseWorkoutFile } from '@/domain/formats/workoutFile';
import { createZwo } from '@test/formats/workoutTexts';

function createWorkout(id, repeatCount = 2) {
  const steps = `<IntervalsT Repeat="${repeatCount}" OnDuration="9" OffDuration="9" OnPower="1" OffPower="0.5"/>`;
  return { ...parseWorkoutFile('file', createZwo(steps), 250), id, name: id, bundled: false };
}

/** Loads the store again from the same storage, as a restart of the app does. */
async function restartStore() {
  vi.resetModules();
  const store = await import('./ownWorkouts');
  const { useStorageStatus } = await import('@/storage/persistedStore');
  await vi.waitUntil(() => !store.useOwnWorkouts.getState().isLoading, {
    interval: 1,
    timeout: 30_000,
  });
  return {
    ...store,
    workouts: store.useOwnWorkouts.getState().workouts,
    faults: useStorageStatus.getState().faults,
  };
}

afterEach(async () => {
  vi.restoreAllMocks();
  await AsyncStorage.clear();
});

it('keeps saved workouts, of up to 2,000 segments, and deletions across a restart', async () => {
  const workouts = [createWorkout('a', 1000), createWorkout('b'), createWorkout('c')];
  const store = await restartStore();
  await store.saveOwnWorkouts(workouts);
  await store.deleteOwnWorkout('b');
  expect((await restartStore()).workouts).toEqual([workouts[0], workouts[2]]);
});

it('reports a corrupt entry once and keeps the others', async () => {
  await (await restartStore()).saveOwnWorkouts([createWorkout('a'), createWorkout('b')]);
  await AsyncStorage.setItem('crankwise.workout.a', '{"segments":[[');
  expect(await restartStore()).toMatchObject({
    workouts: [{ id: 'b' }],
    faults: [{ operation: 'read' }],
  });
  expect(await restartStore()).toMatchObject({ workouts: [{ id: 'b' }], faults: [] });
});

it('saves none of the workouts if one write fails', async () => {
  const store = await restartStore();
  const { setItem } = AsyncStorage;
  vi.spyOn(AsyncStorage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockRejectedValueOnce(new Error('quota'));
  await expect(store.saveOwnWorkouts([createWorkout('a'), createWorkout('b')])).rejects.toThrow(
    'quota',
  );
  expect(store.useOwnWorkouts.getState().workouts).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('refuses workouts past the total size limit', async () => {
  const workout = createWorkout('a', 1000);
  const workouts = Array.from({ length: 30 }, (_, index) => ({ ...workout, id: `id-${index}` }));
  await expect((await restartStore()).saveOwnWorkouts(workouts)).rejects.toThrow(/limit of 2 MB/);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
