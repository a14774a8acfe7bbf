import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expoEnvironment } from '../../dev/expo-environment.ts';

const buildCommands = {
  app: ['exec', '--workspace=dev/mobile', '--', 'expo', 'export', '--platform=web'],
  console: ['run', 'build', '--workspace=apps/console'],
};

/** Global setup. `REUSE_BUNDLES=app,console` keeps the named bundles of the previous run. */
export default async function buildBundles() {
  const reusedNames = process.env.REUSE_BUNDLES?.split(',') ?? [];
  for (const [name, command] of Object.entries(buildCommands)) {
    if (reusedNames.includes(name)) continue;
    await promisify(execFile)('npm', command, { env: { ...process.env, ...expoEnvironment } });
  }
}
