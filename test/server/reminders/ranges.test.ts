import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { billDueSoonReminder } from '../../../apps/server/src/features/reminders/bill-reminders.ts';
import {
  CONTRACTS_PER_RANGE,
  scheduleReminder,
} from '../../../apps/server/src/features/reminders/ranges.ts';
import { runLaneStep } from '../../../apps/server/src/worker.ts';
import { createHouseholdWithDueBill, listMessageRows } from '../../support/reminders.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';

async function createHouseholds(server: TestServer, contractIds: number[]) {
  for (const id of contractIds) {
    await sql`alter table contracts alter id restart ${sql.lit(id)}`.execute(server.db);
    await createHouseholdWithDueBill(server);
  }
}

function scheduleDueSoonReminder({ services, db }: TestServer) {
  return scheduleReminder(
    { services, db, now: services.clock.now(), today: TODAY },
    billDueSoonReminder,
  );
}

function runBulkStep({ services }: TestServer) {
  return runLaneStep(services, { lane: 'bulk', onLocked: 'wait' });
}

test('the contracts at the ends of a range are reminded', async ({ server }) => {
  const contractIds = [CONTRACTS_PER_RANGE - 1, CONTRACTS_PER_RANGE, 3 * CONTRACTS_PER_RANGE];
  await createHouseholds(server, contractIds);

  await server.runDueWork();

  expect(await listMessageRows(server)).toMatchObject(
    contractIds.map((contractId) => ({ contractId, state: 'sent' })),
  );
});

test('a range is sent before the next one is enqueued', async ({ server }) => {
  await createHouseholds(server, [1, CONTRACTS_PER_RANGE]);
  await scheduleDueSoonReminder(server);

  await runBulkStep(server);
  await runBulkStep(server);

  expect(await listMessageRows(server)).toMatchObject([{ contractId: 1, state: 'sent' }]);
});

test('a range stays queued if enqueueing it fails', async ({ server }) => {
  await createHouseholds(server, [1]);
  await scheduleDueSoonReminder(server);
  vi.spyOn(server.services.holidayCache, 'getHolidays').mockRejectedValueOnce(new Error('Lost'));
  await expect(runBulkStep(server)).rejects.toThrow('Lost');

  await runBulkStep(server);

  expect(await listMessageRows(server)).toHaveLength(1);
});
