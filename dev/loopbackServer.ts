import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Returns the port on which `server` listens. A `port` of 0 selects a free one. */
export async function listenOnLoopback(server: Server, port = 0, host = '127.0.0.1') {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function closeServer(server: Server): Promise<void> {
  const closeEvent = once(server.close(), 'close');
  server.closeAllConnections();
  await closeEvent;
}
