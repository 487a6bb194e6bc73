import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { entitlementEndpoints } from '@/domain/contract/entitlement';
import { profileEndpoints } from '@/domain/contract/profile';
import { setUpTestServer } from '@test/server/testServer';
import { compressWebFiles } from '../../scripts/compressWebFiles';

const BUNDLE_NAME = `entry-${'0123abcd'.repeat(4)}.js`;

const distDirectory = mkdtempSync(join(tmpdir(), 'crankwise-'));
const webDirectory = join(distDirectory, 'web');
mkdirSync(webDirectory);
writeFileSync(join(distDirectory, 'private.txt'), 'private');
writeFileSync(join(webDirectory, 'index.html'), '<title>Crankwise</title>');
writeFileSync(join(webDirectory, BUNDLE_NAME), 'start();');
writeFileSync(join(webDirectory, 'canvaskit.wasm'), 'wasm');
await compressWebFiles(webDirectory);
afterAll(() => rmSync(distDirectory, { recursive: true }));

const server = setUpTestServer({ settings: { webDirectory, webAppUrl: 'https://app.example' } });
const fetchPath = (path, init) => fetch(server.url + path, init);

describe('the web app', () => {
  it.each(['/', '/workout/easy-spin-30', '/auth/callback?code=a.b'])(
    'answers %s with the page',
    async (path) => {
      const response = await fetchPath(path);
      expect(await response.text()).toBe('<title>Crankwise</title>');
      expect(response.headers.get('Cache-Control')).toBe('no-cache');
      expect(response.headers.get('Content-Security-Policy')).toContain(
        `default-src 'self';script-src 'self' 'wasm-unsafe-eval';`,
      );
    },
  );

  it.each(['br', 'gzip'])('sends a bundle in %s, cacheable for a year', async (encoding) => {
    const response = await fetchPath(`/${BUNDLE_NAME}`, {
      headers: { 'Accept-Encoding': `gzip, ${encoding}` },
    });
    expect(await response.text()).toBe('start();');
    expect(response.headers.get('Content-Encoding')).toBe(encoding);
    expect(response.headers.get('Cache-Control')).toContain('immutable');
  });

  it('sends WebAssembly with the type that streaming compilation requires', async () => {
    expect((await fetchPath('/canvaskit.wasm')).headers.get('Content-Type')).toBe(
      'application/wasm',
    );
  });

  it.each([
    ['/entry-old.js', 404],
    ['/..%2fprivate.txt', 404],
    ['/%00.js', 404],
    ['/%E0%A4%A.js', 400],
  ])('answers %s with status %i', async (path, expectedStatus) => {
    expect((await fetchPath(path)).status).toBe(expectedStatus);
  });
});

describe('the API', () => {
  it('reports its health, and an unknown path in the error format', async () => {
    expect(await (await fetchPath('/api/health')).json()).toEqual({ status: 'ok' });
    expect(await (await fetchPath('/api/unknown')).json()).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  it('compresses a large response', async () => {
    const rider = await server.signInRider();
    const { id } = await rider.saveRide();
    const headers = { Authorization: `Bearer ${rider.sessionToken}`, 'Accept-Encoding': 'gzip' };
    const response = await fetchPath(`/api/rides/${id}`, { headers });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
    expect((await response.json()).ride.id).toBe(id);
  });

  it('allows cross-origin calls only from WEB_APP_URL', async () => {
    const getAllowedOrigin = async (origin) =>
      (await fetchPath('/api/offers', { headers: { origin } })).headers.get(
        'Access-Control-Allow-Origin',
      );
    expect(await getAllowedOrigin('https://app.example')).toBe('https://app.example');
    expect(await getAllowedOrigin('https://other.example')).toBeNull();
  });

  it('limits anonymous calls by address and other calls by rider', async () => {
    const [busyRider, otherRider] = [await server.signInRider(), await server.signInRider()];
    await server.restartApp({ requestsPerMinute: { anonymous: 1, rider: 1 } });
    const refusal = { status: 429, code: 'rate_limited' };

    await server.call(entitlementEndpoints.getOffers);
    await expect(server.call(entitlementEndpoints.getOffers)).rejects.toMatchObject(refusal);
    await busyRider.call(profileEndpoints.getProfile);
    await expect(busyRider.call(profileEndpoints.getProfile)).rejects.toMatchObject(refusal);
    await expect(otherRider.call(profileEndpoints.getProfile)).resolves.toHaveProperty('ftpW');
  });
});
