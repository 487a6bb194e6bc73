import { vi } from 'vitest';

vi.mock('@react-native-async-storage/async-storage', async () => {
  const { createMemoryStorage } = await import('./memoryStorage');
  return { default: createMemoryStorage() };
});

vi.mock('@/storage/secretStorage', async () => {
  const { createMemoryStorage } = await import('./memoryStorage');
  return { secretStorage: createMemoryStorage(), verifierStorage: createMemoryStorage() };
});
