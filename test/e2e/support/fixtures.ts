import { test as baseTest, expect } from '@playwright/test';
import { startAppServer } from './appServer';
import { getBuildDirectory } from './buildDirectory';

export { expect };

/** Serves the project's web build once per worker, and fails a test on an uncaught page error. */
export const test = baseTest.extend({
  entry: ['dev', { scope: 'worker', option: true }],
  appServer: [
    async ({ entry }, provide) => {
      const appServer = await startAppServer(getBuildDirectory(entry));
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
