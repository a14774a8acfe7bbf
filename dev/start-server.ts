import path from 'node:path';
import { migrateDatabase } from '../apps/server/src/db/migrate.ts';
import { createLogger } from '../apps/server/src/logging.ts';
import { createServer } from '../apps/server/src/server.ts';
import { createServices } from '../apps/server/src/services.ts';
import { startWorker } from '../apps/server/src/worker.ts';
import type { DevContext } from './context.ts';
import { prepareDevDatabase } from './dev-database.ts';
import { devOptions } from './options.ts';
import { getDatabaseUrl } from './postgres.ts';
import { assertPortIsFree } from './prerequisites.ts';
import { registerDevRoutes } from './routes.ts';
import { loadSampleData } from './sample-data/load.ts';
import { createDevSettings } from './settings.ts';
import { createStandIns } from './stand-ins/providers.ts';
import type { InboxMessage } from './stand-ins/senders.ts';

/** Keeps `PORT` closed meanwhile, so that a client that waits for /health finds all of the data. */
async function loadSampleDataOnTemporaryPort({ services, ...context }: DevContext): Promise<void> {
  await using app = await createServer(services);
  const settings = {
    ...services.settings,
    publicUrl: await app.listen({ host: '127.0.0.1', port: 0 }),
  };
  await loadSampleData({ ...context, services: { ...services, settings } });
}

/** Starts the server and the worker with stand-in providers. Returns the function that stops them. */
export async function startDevServer(): Promise<() => Promise<void>> {
  const { listenHost, server, app: appAddress } = devOptions;
  await assertPortIsFree(listenHost, server);
  await prepareDevDatabase(devOptions);

  const inbox: InboxMessage[] = [];
  const standIns = createStandIns(path.join(import.meta.dirname, '../.data/files'), (message) => {
    inbox.push(message);
    if (message.channel === 'sms') console.log(`Text to ${message.to}: ${message.text}`);
  });
  const settings = {
    ...createDevSettings(getDatabaseUrl(), server.url),
    appUrl: appAddress.url,
    allowedOrigins: [appAddress.url, `http://127.0.0.1:${appAddress.port}`],
    consoleOrigin: devOptions.console.url,
  };
  const services = createServices(
    settings,
    standIns,
    createLogger(process.env.LOG_LEVEL ?? 'warn'),
  );
  const context = { services, standIns, inbox };
  await migrateDatabase(services.db);
  await loadSampleDataOnTemporaryPort(context);

  const app = await createServer(services);
  await registerDevRoutes(app, context);
  await app.listen({ host: listenHost, port: server.port });
  const worker = await startWorker(services);

  return async () => {
    await Promise.all([app.close(), worker.stop()]);
    await services.pool.end();
  };
}
