import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient } from '@city-gas/contract/client';
import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';
import { createServer } from '../../apps/server/src/server.ts';
import { createServices } from '../../apps/server/src/services.ts';
import { runDueWork } from '../../apps/server/src/worker.ts';
import { createScratchDatabase, dropDatabase } from '../../dev/postgres.ts';
import { registerDevRoutes } from '../../dev/routes.ts';
import { createDevSettings } from '../../dev/settings.ts';
import { createStandIns } from '../../dev/stand-ins/providers.ts';
import type { InboxMessage } from '../../dev/stand-ins/senders.ts';

/** A Tuesday. Every test starts at 10:00 on this date in Seoul. */
export const TODAY = '2026-06-16';

type ExtendApp = (app: FastifyInstance) => Promise<void>;

/** Starts the server on a loopback port, with stand-in providers. */
export async function startServerOnDatabase(databaseUrl: string, extendApp?: ExtendApp) {
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'city-gas-files-'));
  const inbox: InboxMessage[] = [];
  const standIns = createStandIns(fileDirectory, (message) => inbox.push(message));
  standIns.clock.setTime(new Date(`${TODAY}T10:00:00+09:00`));

  const settings = createDevSettings(databaseUrl, 'http://127.0.0.1');
  const services = createServices(
    settings,
    standIns,
    pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
  );
  const app = await createServer(services);
  await registerDevRoutes(app, { services, standIns, inbox });
  await extendApp?.(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  // The port is known only after `listen`.
  Object.assign(settings, createDevSettings(databaseUrl, url));

  const createClient = (token?: string) =>
    createApiClient({ baseURL: url, proxy: false, timeout: 60_000, getToken: () => token });

  return {
    url,
    app,
    services,
    db: services.db,
    standIns,
    inbox,
    createClient,
    /** A signed-out client. */
    api: createClient(),
    runDueWork: () => runDueWork(services),
    /** Moves the clock to a Seoul wall-clock time such as `2026-06-17T08:00`. */
    setSeoulTime: (dateTime: string) => standIns.clock.setTime(new Date(`${dateTime}+09:00`)),
    async stop() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await services.pool.end();
      await rm(fileDirectory, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServerOnDatabase>>;

/** Starts the server on a database of its own, which `stop` drops. */
export async function startTestServer(extendApp?: ExtendApp): Promise<TestServer> {
  const database = await createScratchDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const server = await startServerOnDatabase(database.url, extendApp);
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(database.name);
    },
  };
}
