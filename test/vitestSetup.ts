import { vi } from 'vitest';

vi.mock('@react-native-async-storage/async-storage', async () => {
  const { createMemoryStorage } = await import('./memoryStorage');
  return { default: createMemoryStorage() };
});
