import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Above the size of canvaskit.wasm, the largest file. */
const MAX_CACHED_FILE_BYTES = 16 * 1024 * 1024;

/** Precaching downloads the whole app, so it must not compete with the first screen. */
const REGISTRATION_DELAY_MS = 2000;

/**
 * Makes an exported web build start offline. Without `skipWaiting`, a new version takes over only
 * after every tab has closed, so an update never reloads a ride or deletes a file that it needs.
 */
export async function addServiceWorker(webDirectory: string) {
  await writeFile(
    join(webDirectory, 'register-service-worker.js'),
    `addEventListener('load', () => setTimeout(() => navigator.serviceWorker?.register('/service-worker.js'), ${REGISTRATION_DELAY_MS}));\n`,
  );
  const indexPath = join(webDirectory, 'index.html');
  const indexHtml = await readFile(indexPath, 'utf8');
  await writeFile(
    indexPath,
    indexHtml.replace(
      '</body>',
      '<script src="/register-service-worker.js" defer></script></body>',
    ),
  );

  await generateSW({
    globDirectory: webDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, which is also in the path of exported library assets.
    globIgnores: ['**/*.map', 'metadata.json', '_expo/static/js/{ios,android}/**'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    swDest: join(webDirectory, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
