import { resolve } from 'node:path';

export function getBuildDirectory(entry = '') {
  return resolve(process.env.E2E_RUN_DIRECTORY, 'builds', entry);
}
