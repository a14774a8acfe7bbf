import { Argument, program } from 'commander';
import { readConfiguration } from './production/configuration.ts';
import { readEnvironment } from './production/environment.ts';
import { startHttpServer } from './production/http-server.ts';
import { addSenderMetrics, createMetricsServer } from './production/metrics.ts';
import { createProviders } from './production/providers.ts';
import { migrateDatabase } from './src/db/migrate.ts';
import { createBufferedOutput, createLogger } from './src/logging.ts';
import { createServices } from './src/services.ts';
import { startWorker } from './src/worker.ts';

/** Longer than the slowest request: a payment lookup, a confirmation and another lookup. */
const SHUTDOWN_TIMEOUT_MS = 85_000;

const roles = ['all', 'server', 'worker'] as const;

// The listeners stay registered: under `npm start`, one Ctrl-C delivers its signal twice.
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function runProcess(role: (typeof roles)[number]): Promise<void> {
  const configuration = readEnvironment(process.env, readConfiguration);
  const log = createLogger(configuration.logLevel, createBufferedOutput());
  // Node's own report would print every field of the error, unredacted.
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  const providers = addSenderMetrics(createProviders(configuration.providers));
  const services = createServices(configuration.settings, providers, log);
  await migrateDatabase(services.db);

  const stopSignal = waitForStopSignal();
  const metricsServer = createMetricsServer(services);
  await metricsServer.listen(configuration.metrics);
  const httpServer = role === 'worker' ? undefined : await startHttpServer(services, configuration);
  const worker = role === 'server' ? undefined : await startWorker(services);
  log.info({ role }, 'Started');

  log.info({ signal: await stopSignal }, 'Stopping');
  setTimeout(() => {
    log.fatal(`Work was still in progress ${SHUTDOWN_TIMEOUT_MS} ms after the stop signal`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([httpServer?.stop(), worker?.stop(), metricsServer.close()]);
  await services.pool.end();
  log.info('Stopped');
}

program
  .name('npm start --')
  .addArgument(new Argument('[role]', 'what this process runs').choices(roles).default('all'))
  .action(runProcess);

await program.parseAsync().catch((error: unknown) => {
  // A connection to a host name with several addresses fails with one error for each.
  const errors = error instanceof AggregateError ? error.errors : [error];
  program.error(errors.join('\n'));
});
