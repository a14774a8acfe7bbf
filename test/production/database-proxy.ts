import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy that simulates a database restart without touching the PostgreSQL server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let isOnline = true;

  const server = createServer({ noDelay: true }, (client) => {
    if (!isOnline) return client.resetAndDestroy();
    clients.add(client);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(client, upstream, client, () => clients.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Resets every connection, and refuses new ones until `endOutage`. */
  function startOutage() {
    isOnline = false;
    for (const client of clients) {
      // Resetting a socket that is shutting down leaks its handle, and Node then never exits.
      if (client.writableEnded) client.destroy();
      else client.resetAndDestroy();
    }
  }

  return {
    url: proxyUrl.href,
    startOutage,
    endOutage() {
      isOnline = true;
    },
    async stop() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
