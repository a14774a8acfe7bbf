import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expoEnvironment } from './expo-environment.ts';
import { devOptions } from './options.ts';
import { assertPortIsFree, exitOnPrerequisiteError } from './prerequisites.ts';
import { printGuide } from './print-guide.ts';
import { startDevServer } from './start-server.ts';

const { listenHost, server, app, console: staffConsole } = devOptions;

function spawnBundler(
  directory: string,
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
): ChildProcess {
  return spawn(command, args, {
    cwd: path.join(import.meta.dirname, '..', directory),
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

for (const address of [app, staffConsole]) {
  await assertPortIsFree(listenHost, address).catch(exitOnPrerequisiteError);
}
const stopServer = await startDevServer().catch(exitOnPrerequisiteError);

const bundlers = [
  spawnBundler(
    'dev/mobile',
    'expo',
    ['start', `--port=${app.port}`, devOptions.lan ? '--lan' : '--localhost'],
    { ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: server.url },
  ),
  spawnBundler(
    'apps/console',
    'vite',
    [`--port=${staffConsole.port}`, `--host=${listenHost}`, '--strictPort', '--logLevel=warn'],
    { SERVER_URL: server.url },
  ),
];
printGuide({ App: app.url, Console: `${staffConsole.url}/console/`, API: server.url });

await Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  ...bundlers.map((bundler) => once(bundler, 'exit')),
]);
const hasBundlerFailed = bundlers.some((bundler) => bundler.exitCode);
for (const bundler of bundlers) bundler.kill();
await stopServer();
process.exit(hasBundlerFailed ? 1 : 0);
