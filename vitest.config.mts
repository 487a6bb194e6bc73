import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

const resolveDirectory = (name: string) => resolve(import.meta.dirname, name);

export default defineConfig({
  resolve: {
    alias: {
      '@': resolveDirectory('src'),
      '@server': resolveDirectory('server'),
      '@dev': resolveDirectory('dev'),
      '@test': resolveDirectory('test'),
    },
  },
  test: {
    include: ['{src,server,dev,test}/**/*.test.ts'],
    setupFiles: ['test/vitestSetup.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
