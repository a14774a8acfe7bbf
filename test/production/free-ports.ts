import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Finds a distinct unused loopback port for each name, for a child process to listen on. */
export async function findFreePorts<Name extends string>(
  ...names: Name[]
): Promise<Record<Name, number>> {
  const servers = names.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const entries = servers.map((server, index) => [
    names[index],
    (server.address() as AddressInfo).port,
  ]);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return Object.fromEntries(entries);
}
