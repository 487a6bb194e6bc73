import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

export async function startAppServer(webDirectory: string) {
  const server = express()
    .use(express.static(webDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: webDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => void server.close(),
  };
}
