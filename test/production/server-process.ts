import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

const serverDirectory = path.resolve(import.meta.dirname, '../../apps/server');

export interface ProcessOptions {
  role?: 'all' | 'server' | 'worker';
  environment?: NodeJS.ProcessEnv;
  /** Replaces the production entry. */
  entryPath?: string;
}

/** Spawns the production entry. It inherits no variable, so it cannot reach a real provider. */
export function spawnServerProcess({
  role = 'all',
  environment = {},
  entryPath = `${serverDirectory}/main.ts`,
}: ProcessOptions) {
  const child = spawn(process.execPath, [entryPath, role], { env: environment });
  const exit = once(child, 'exit');
  const exitReason = Promise.all([text(child.stderr), exit]).then(
    ([errorOutput]) => `${child.signalCode ?? `code ${child.exitCode}`}: ${errorOutput}`,
  );
  const logLines = createInterface({ input: child.stdout });

  return {
    /** Emits `line` for each JSON log line. */
    logLines,
    /** Resolves on exit, with the signal or the exit code, and standard error. */
    exitReason,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),
    /** Resolves at the next log line with this `msg`. Rejects with `exitReason` on exit. */
    waitForLog: (message: string) =>
      new Promise<void>((resolve, reject) => {
        logLines.on('line', function checkLine(line) {
          if (!line.includes(`"msg":"${message}"`)) return;
          logLines.off('line', checkLine);
          resolve();
        });
        void exitReason.then((reason) => reject(new Error(`The process exited with ${reason}`)));
      }),
    /** Resolves with the exit code, which is `null` if the signal killed the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServerProcess>;

/** Runs the back-office command line, and resolves with its standard output. */
export async function runOfficeCommand(environment: NodeJS.ProcessEnv, args: string[]) {
  const command = [`${serverDirectory}/office.ts`, ...args];
  const { stdout } = await promisify(execFile)(process.execPath, command, { env: environment });
  return stdout.trim();
}
