import { extname } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo puts an MD5 digest of the content in the name of each bundle and asset. */
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}[^/\\]*$/;

/** Serves the web build, with the `.br` or `.gz` variant of a file where one exists. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  // A path without an extension is a route of the single-page app.
  router.get('/{*path}', (request, _response, next) => {
    if (!extname(request.path)) request.url = '/index.html';
    next();
  });
  router.use(
    expressStaticGzip(webDirectory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, path) =>
          response.setHeader(
            'Cache-Control',
            CONTENT_HASH_PATTERN.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  return router;
}
