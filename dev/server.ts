import { devOptions } from './options.ts';
import { exitOnPrerequisiteError } from './prerequisites.ts';
import { printGuide } from './print-guide.ts';
import { startDevServer } from './start-server.ts';

const stopServer = await startDevServer().catch(exitOnPrerequisiteError);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void stopServer().then(() => process.exit()));
}
printGuide({ API: devOptions.server.url });
