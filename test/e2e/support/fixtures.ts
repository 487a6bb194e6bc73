import { test as baseTest, expect } from '@playwright/test';
import { startIsolatedServer } from '@test/server/isolatedServer';
import { getBuildDirectory } from './buildDirectory';

export { expect };

/** Starts a real server and database per worker, and fails a test on an uncaught page error. */
export const test = baseTest.extend({
  entry: ['dev', { scope: 'worker', option: true }],
  appServer: [
    async ({ entry }, provide) => {
      const appServer = await startIsolatedServer({ web: getBuildDirectory(entry) });
      await provide(appServer);
      await appServer.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appServer }, provide) => provide(appServer.url),
  context: async ({ context }, provide) => {
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
});
