import { setTimeout } from 'node:timers/promises';
import { PAYMENT_TIMEOUT_MINUTES } from '@city-gas/rules/pay';
import { sql } from 'kysely';
import type { Cluster } from './cluster/cluster.ts';
import type { RunContext } from './context.ts';
import { incrementCount } from './journal.ts';

const SCHEDULER_TIMEOUT_SECONDS = 300;
const MAX_DRAIN_HOURS = 12;

async function hasPendingPayments({ db }: Cluster): Promise<boolean> {
  const { rows } = await sql`select from payments where status = 'pending' limit 1`.execute(db);
  return rows.length > 0;
}

async function hasScheduledWork({ db }: Cluster): Promise<boolean> {
  // Unacknowledged reports page without end, so a page's delivery report is always outstanding.
  const { rows } = await sql`
    select from payments where next_check_at is not null
    union all select from payment_refunds where state = 'pending'
    union all select from messages where state = 'pending'
    union all select from message_batches where lane <> 'urgent'
    union all select from reminder_ranges
    limit 1`.execute(db);
  return rows.length > 0;
}

/** Verifies that the workers' own scheduler, which runs on real time, has survived the faults. */
export async function waitForScheduler({ cluster, journal }: RunContext): Promise<void> {
  cluster.clock.advanceTime(PAYMENT_TIMEOUT_MINUTES);
  for (let second = 0; second < SCHEDULER_TIMEOUT_SECONDS; second++) {
    if (!(await hasPendingPayments(cluster))) return;
    await setTimeout(1000);
    cluster.clock.advanceTime(1 / 60);
  }
  const message = `The scheduler left payments pending for ${SCHEDULER_TIMEOUT_SECONDS} seconds`;
  incrementCount(journal.unexpectedErrors, message);
}

async function runWorkAfter(cluster: Cluster, hourCount: number): Promise<void> {
  cluster.clock.advanceTime(hourCount * 60);
  await Promise.all(cluster.workers.map((worker) => worker.runDueWork()));
}

/** Moves past the late-approval window and the daily reconciliation, until no work is left. */
export async function drainWork(cluster: Cluster): Promise<void> {
  await runWorkAfter(cluster, 24);
  for (let hour = 0; hour < MAX_DRAIN_HOURS; hour++) {
    await runWorkAfter(cluster, 1);
    if (!(await hasScheduledWork(cluster))) return;
  }
}
