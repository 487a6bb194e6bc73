import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

/** Bundles the server with its dependencies, so that a deployment needs no node_modules. */
export async function buildServer(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: ['server/main.ts'],
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['pg-native'],
  });
  await cp('server/db/migrations', join(outputDirectory, 'migrations'), { recursive: true });
}
