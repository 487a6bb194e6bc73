import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createLogger } from '@server/logger';
import { startDevServer } from './devServer';

let server;
const logLines = [];
beforeAll(async () => {
  server = await startDevServer({
    port: 0,
    databaseUrl: null,
    web: (_request, response) => response.send('The app'),
    logger: createLogger('error', { write: (line) => logLines.push(line) }),
  });
});
afterAll(() => server.stop());

describe('startDevServer', () => {
  it('serves the app without a database, and answers API calls with 503', async () => {
    expect(await (await fetch(`${server.url}/history`)).text()).toBe('The app');
    expect((await fetch(`${server.url}/api/offers`)).status).toBe(503);
  });

  it('applies faults only to the browser that set them, and does not log them', async () => {
    const { headers } = await fetch(`${server.url}/dev/faults`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ refusalStatus: 500 }),
    });
    const cookie = headers.get('Set-Cookie').split(';')[0];
    expect((await fetch(`${server.url}/api/offers`, { headers: { cookie } })).status).toBe(500);
    expect(logLines.join()).not.toContain('The simulator refused');
    expect((await fetch(`${server.url}/api/offers`)).status).toBe(503);
  });
});
