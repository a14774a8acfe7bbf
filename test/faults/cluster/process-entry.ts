import { readConfiguration } from '../../../apps/server/production/configuration.ts';
import { readEnvironment, text } from '../../../apps/server/production/environment.ts';
import { startHttpServer } from '../../../apps/server/production/http-server.ts';
import { createProviders } from '../../../apps/server/production/providers.ts';
import { createLogger } from '../../../apps/server/src/logging.ts';
import { createServices } from '../../../apps/server/src/services.ts';
import { runDueWork, startWorker } from '../../../apps/server/src/worker.ts';
import { createFileClock } from './file-clock.ts';

// A production server or worker, with the real adapters and the run's clock.

const { clockPath, ...configuration } = readEnvironment(process.env, (read) => ({
  ...readConfiguration(read),
  clockPath: read('CLOCK_PATH', text),
}));
const log = createLogger(configuration.logLevel);
const providers = {
  ...createProviders(configuration.providers),
  clock: createFileClock(clockPath),
};
const services = createServices(configuration.settings, providers, log);

process.on('SIGUSR2', async () => {
  await runDueWork(services).catch((error: unknown) =>
    log.error({ err: error }, 'Due work failed'),
  );
  log.info('Due work finished');
});

if (process.argv[2] === 'server') await startHttpServer(services, configuration);
else await startWorker(services);
log.info('Started');
