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
  // The bundle contains WordNet data, whose licence must accompany every copy.
  await cp('server/chat/language/wordnet/LICENSE', join(outputDirectory, 'WORDNET-LICENSE'));
}
