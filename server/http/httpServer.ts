import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const IDLE_CHECK_INTERVAL_MS = 50;
/** Above the 60 s for which common reverse proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export function createHttpServer(requestListener: RequestListener): Server {
  return createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
}

/** Resolves to the bound port, which the system chooses if `port` is 0. */
export async function listenOnPort(server: Server, port: number, host: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Stops accepting connections, and gives requests in progress `timeoutMs` to finish. */
export async function closeHttpServer(server: Server, timeoutMs: number): Promise<void> {
  // `close` ends only the keep-alive connections that are idle when it is called.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
