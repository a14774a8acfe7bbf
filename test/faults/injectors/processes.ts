import { setTimeout } from 'node:timers/promises';
import type { Supervisor } from '../cluster/supervisor.ts';
import type { RunContext, Step } from '../context.ts';
import { incrementCount } from '../journal.ts';

async function killServer({ cluster, journal, random }: RunContext): Promise<void> {
  incrementCount(journal.faultCounts, 'process killed: server');
  await random.pickItem(cluster.servers).killAndRestart();
}

async function killWorker({ cluster, journal, random }: RunContext): Promise<void> {
  incrementCount(journal.faultCounts, 'process killed: worker');
  await random.pickItem(cluster.workers).killAndRestart();
}

async function disconnectDatabase(supervisors: Supervisor[], durationMs: number): Promise<void> {
  for (const { databaseProxy } of supervisors) databaseProxy.startOutage();
  await setTimeout(durationMs);
  for (const { databaseProxy } of supervisors) databaseProxy.endOutage();
}

async function disconnectOneProcess({ cluster, journal, random }: RunContext): Promise<void> {
  incrementCount(journal.faultCounts, 'database connections cut: one process');
  const supervisor = random.pickItem([...cluster.servers, ...cluster.workers]);
  await disconnectDatabase([supervisor], random.drawInteger(0, 300));
}

async function disconnectAllProcesses({ cluster, journal, random }: RunContext): Promise<void> {
  incrementCount(journal.faultCounts, 'database connections cut: all processes');
  await disconnectDatabase([...cluster.servers, ...cluster.workers], random.drawInteger(200, 1000));
}

/** One loop runs these, because a worker that starts during a database outage exits. */
export const processFaultSteps: Step[] = [
  killServer,
  killWorker,
  disconnectOneProcess,
  disconnectOneProcess,
  disconnectAllProcesses,
];
