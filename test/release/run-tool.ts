import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expoEnvironment } from '../../dev/expo-environment.ts';
import { sampleBuildVariables } from '../../dev/sample-supplier.ts';

/** Runs a command in the app's project, with the sample supplier's variables. Returns its output. */
export async function runTool(command: string, args: string[], variables = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: 'apps/mobile',
    env: { ...process.env, ...expoEnvironment, ...sampleBuildVariables, ...variables },
  });
  return stdout;
}
