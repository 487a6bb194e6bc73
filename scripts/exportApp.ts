import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { addServiceWorker } from './addServiceWorker';

/** Keeps the Expo CLI from using the network or starting React Native DevTools. */
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export type AppEntry = 'production' | 'dev';

/** Returns the Node arguments that run the Expo CLI with `#entry` resolved to `entry`. */
export function getExpoArguments(entry: AppEntry): string[] {
  return [...(entry === 'dev' ? ['--conditions=dev-entry'] : []), 'node_modules/expo/bin/cli'];
}

interface ExportOptions {
  entry: AppEntry;
  platforms: ('web' | 'ios' | 'android')[];
  outputDirectory: string;
  extraArguments?: string[];
}

export async function exportApp({
  entry,
  platforms,
  outputDirectory,
  extraArguments = [],
}: ExportOptions) {
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await promisify(execFile)(
    process.execPath,
    [
      ...getExpoArguments(entry),
      'export',
      ...platformArguments,
      '--output-dir',
      outputDirectory,
      ...extraArguments,
    ],
    { env: EXPO_ENVIRONMENT },
  );
  if (entry === 'production' && platforms.includes('web')) await addServiceWorker(outputDirectory);
}
