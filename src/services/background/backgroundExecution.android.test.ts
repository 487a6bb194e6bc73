import { setImmediate as flushPromises } from 'node:timers/promises';
import { beforeEach, expect, it, vi } from 'vitest';
import { startBackgroundExecution } from './backgroundExecution.android';

const android = vi.hoisted(() => ({ hasPermission: true, serviceCount: 0, listeners: new Set() }));

vi.mock('react-native', () => ({
  Platform: { Version: 34 },
  PermissionsAndroid: { check: async () => android.hasPermission },
  AppState: {
    currentState: 'active',
    addEventListener(_eventName, listener) {
      android.listeners.add(listener);
      return { remove: () => android.listeners.delete(listener) };
    },
  },
}));
vi.mock('react-native-background-actions', () => ({
  default: {
    async start(runTask) {
      android.serviceCount += 1;
      void runTask().then(() => (android.serviceCount -= 1));
    },
  },
}));

async function countServicesAfterActivation() {
  android.listeners.forEach((listener) => listener('active'));
  await flushPromises();
  return android.serviceCount;
}

beforeEach(() => void Object.assign(android, { hasPermission: true, serviceCount: 0 }));

it('runs one service from the grant of BLUETOOTH_CONNECT until it is stopped', async () => {
  android.hasPermission = false;
  const stopExecution = startBackgroundExecution();
  expect(await countServicesAfterActivation()).toBe(0);
  android.hasPermission = true;
  expect(await countServicesAfterActivation()).toBe(1);
  expect(await countServicesAfterActivation()).toBe(1);
  stopExecution();
  expect(await countServicesAfterActivation()).toBe(0);
});

it('leaves no service when it is stopped during the permission check', async () => {
  startBackgroundExecution()();
  expect(await countServicesAfterActivation()).toBe(0);
});
