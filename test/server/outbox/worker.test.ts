import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { features } from '../../../apps/server/src/features.ts';
import { startWorker } from '../../../apps/server/src/worker.ts';
import {
  createHouseholdWithDueBill,
  listMessageRows,
  listUsedChannels,
  runDueWorkAt,
} from '../../support/reminders.ts';
import { createSafetyDesk, FIRST_ON_CALL, SMELL_REPORT } from '../../support/reports.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const POLL_OPTIONS = { timeout: 40_000 };

/** Blocks the next push call until `release` is called. `started` resolves when the call begins. */
function blockNextPush(server: TestServer) {
  const start = Promise.withResolvers<void>();
  const end = Promise.withResolvers<void>();
  vi.spyOn(server.standIns.pushSender, 'sendMessages').mockImplementationOnce(async (messages) => {
    start.resolve();
    await end.promise;
    return messages.map(() => ({ status: 'delivered' }));
  });
  return { started: start.promise, release: end.resolve };
}

async function enqueueDueReminder(server: TestServer) {
  await createHouseholdWithDueBill(server);
  await runDueWorkAt(server, '2026-06-16T22:00');
  server.setSeoulTime('2026-06-17T08:00');
}

async function terminateConnections(server: TestServer) {
  await sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()
  `.execute(server.db);
}

test('sweep names are unique, because each names a job queue', () => {
  const names = features.flatMap((feature) => feature.sweeps ?? []).map((sweep) => sweep.name);

  expect([...new Set(names)]).toEqual(names);
});

test('two workers schedule and send one reminder between them', async ({ server }) => {
  await createHouseholdWithDueBill(server);

  const workers = await Promise.all([startWorker(server.services), startWorker(server.services)]);
  await expect.poll(() => listUsedChannels(server), POLL_OPTIONS).toContain('sms');
  await Promise.all(workers.map((worker) => worker.stop()));

  expect(listUsedChannels(server)).toEqual(['push', 'messenger', 'sms']);
});

test('a safety page does not wait behind a reminder batch', async ({ server }) => {
  await enqueueDueReminder(server);
  await createSafetyDesk(server);
  const push = blockNextPush(server);
  const worker = await startWorker(server.services);
  await push.started;

  await server.api('POST /reports', { body: SMELL_REPORT });

  await expect.poll(() => server.inbox, POLL_OPTIONS).toMatchObject([{ to: FIRST_ON_CALL.phone }]);
  push.release();
  await worker.stop();
});

test('stopping a worker finishes the batch in progress', async ({ server }) => {
  await enqueueDueReminder(server);
  const push = blockNextPush(server);
  const worker = await startWorker(server.services);
  await push.started;

  const stopping = worker.stop();
  push.release();
  await stopping;

  expect(await listMessageRows(server)).toMatchObject([{ state: 'sent' }]);
});

test('a batch is sent again after its database connection is lost', async ({ server }) => {
  await enqueueDueReminder(server);
  const push = blockNextPush(server);
  const worker = await startWorker(server.services);
  await push.started;

  await terminateConnections(server);

  await expect
    .poll(() => listUsedChannels(server), POLL_OPTIONS)
    .toEqual(['push', 'messenger', 'sms']);
  push.release();
  await worker.stop();
});
