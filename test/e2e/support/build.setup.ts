import { test as setup } from '@playwright/test';
import { exportApp } from '../../../scripts/exportApp';
import { getBuildDirectory } from './buildDirectory';

const COLD_EXPORT_TIMEOUT_MS = 900_000;

for (const entry of ['dev', 'production'] as const) {
  setup(`export the ${entry} entry for web`, async () => {
    setup.setTimeout(COLD_EXPORT_TIMEOUT_MS);
    await exportApp({ entry, platforms: ['web'], outputDirectory: getBuildDirectory(entry) });
  });
}
