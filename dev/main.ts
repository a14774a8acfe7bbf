import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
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

async function waitUntilListening(url: string): Promise<void> {
  while (!(await fetch(url, { method: 'HEAD' }).catch(() => null))) await setTimeout(250);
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
const stopReason = Promise.race([
  once(process, 'SIGINT'),
  once(process, 'SIGTERM'),
  ...bundlers.map((bundler) => once(bundler, 'exit')),
]);

const addresses = { App: app.url, Console: `${staffConsole.url}/console/`, API: server.url };
void Promise.all(Object.values(addresses).map(waitUntilListening)).then(() =>
  printGuide(addresses),
);

await stopReason;
const hasBundlerFailed = bundlers.some((bundler) => bundler.exitCode);
for (const bundler of bundlers) bundler.kill();
await stopServer();
process.exit(hasBundlerFailed ? 1 : 0);
