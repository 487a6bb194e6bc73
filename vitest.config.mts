import { availableParallelism } from 'node:os';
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
    setupFiles: ['test/vitestSetup.ts'],
    // The default leaves one core idle, which halves the speed on a two-core machine.
    maxWorkers: Math.min(availableParallelism(), 6),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'app',
          include: ['{src,test}/**/*.test.ts'],
          exclude: ['test/{native,server}/**'],
        },
      },
      {
        extends: true,
        // Each file has a server and a database of its own. Sharing modules saves importing the
        // server and training the chat's classifier for every file.
        test: {
          name: 'server',
          include: ['{server,dev,test/server}/**/*.test.ts'],
          isolate: false,
        },
      },
    ],
  },
});
