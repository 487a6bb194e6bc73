import { rm } from 'node:fs/promises';
import { getBuildDirectory } from './buildDirectory';

export default async function removeBuilds() {
  await rm(getBuildDirectory(), { recursive: true, force: true });
}
