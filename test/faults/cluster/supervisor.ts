import path from 'node:path';
import { startDatabaseProxy } from '../../production/database-proxy.ts';
import type { Deployment } from '../../production/deployment.ts';
import { findFreePorts } from '../../production/free-ports.ts';
import type { ProcessOptions } from '../../production/server-process.ts';
import { incrementCount, type Journal } from '../journal.ts';

const entryPath = path.join(import.meta.dirname, 'process-entry.ts');

// With a worker's 12 further connections, the cluster uses about 60 of PostgreSQL's default 100.
const SERVER_POOL_SIZE = '14';
const WORKER_POOL_SIZE = '3';

/** The injected faults cause only connection errors and timeouts, never an error from SQL. */
function recordSqlError(journal: Journal, logLine: string): void {
  if (!logLine.includes('"type":"DatabaseError"')) return;
  const { msg, err } = JSON.parse(logLine) as { msg: string; err: Error };
  incrementCount(journal.unexpectedErrors, `${msg}: ${err.message}\n${err.stack}`);
}

/** Runs one server or worker behind a database proxy of its own. */
export async function startSupervisor(
  deployment: Deployment,
  journal: Journal,
  { role, environment }: ProcessOptions,
) {
  const databaseProxy = await startDatabaseProxy(deployment.environment.DATABASE_URL);

  async function startInstance() {
    const { port } = await findFreePorts('port');
    const child = await deployment.startProcess({
      role,
      entryPath,
      environment: {
        ...environment,
        PORT: String(port),
        DATABASE_URL: databaseProxy.url,
        DATABASE_POOL_SIZE: role === 'server' ? SERVER_POOL_SIZE : WORKER_POOL_SIZE,
      },
    });
    const started = { child, url: `http://127.0.0.1:${port}`, isRunning: true };
    child.logLines.on('line', (line) => recordSqlError(journal, line));
    void child.exitReason.then((reason) => {
      if (!started.isRunning) return;
      started.isRunning = false;
      incrementCount(journal.unexpectedErrors, `A ${role} exited by itself with ${reason}`);
    });
    return started;
  }

  let instance = await startInstance();

  async function killInstance(): Promise<void> {
    instance.isRunning = false;
    await instance.child.stop('SIGKILL');
  }

  return {
    role,
    databaseProxy,
    isRunning: () => instance.isRunning,
    getUrl: () => instance.url,
    async killAndRestart() {
      await killInstance();
      instance = await startInstance();
    },
    async runDueWork() {
      const completion = instance.child.waitForLog('Due work finished');
      instance.child.sendSignal('SIGUSR2');
      // A crash or a failed restart is already in the journal, which a rejection would hide.
      await completion.catch(() => {});
    },
    async [Symbol.asyncDispose]() {
      await killInstance();
      await databaseProxy.stop();
    },
  };
}

export type Supervisor = Awaited<ReturnType<typeof startSupervisor>>;
