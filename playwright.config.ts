import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS } from './test/chromium';

// Workers inherit the variable, so each run has one directory for its builds and failure files.
const runDirectory = (process.env.E2E_RUN_DIRECTORY ??= `test-results/${process.pid}`);

export default defineConfig({
  testDir: 'test',
  outputDir: `${runDirectory}/failures`,
  globalTeardown: './test/e2e/support/removeBuilds.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    navigationTimeout: 30_000,
    screenshot: 'only-on-failure',
    serviceWorkers: 'block',
  },
  projects: [
    { name: 'dev-build', testMatch: 'e2e/support/build.setup.ts', grep: /dev entry/ },
    {
      name: 'production-build',
      testMatch: 'e2e/support/build.setup.ts',
      grep: /production entry/,
      // Run in parallel, both exports would fill an empty Metro cache with the same modules.
      dependencies: ['dev-build'],
    },
    { name: 'dev', testMatch: 'e2e/*.spec.ts', dependencies: ['dev-build'] },
    {
      name: 'production',
      testMatch: 'e2e/production/*.spec.ts',
      dependencies: ['production-build'],
      use: { entry: 'production' },
    },
    {
      name: 'screenshots',
      testMatch: 'screenshots/*.screens.ts',
      dependencies: ['dev-build'],
      timeout: 600_000,
    },
  ],
});
