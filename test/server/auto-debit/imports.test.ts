import { sql } from 'kysely';
import { expect } from 'vitest';
import { createMandate } from '../../support/auto-debit.ts';
import {
  createBill,
  createContract,
  createHousehold,
  createOfficeClient,
} from '../../support/factories.ts';
import { BILL_HEADER, importFile } from '../../support/imports.ts';
import { startPayment } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';

const customerNo = '0012345678';
const ROW = `b-1,${customerNo},2026-05,42.5,38120,2026-06-25`;

async function createMandatedHousehold(server: TestServer, initialState: 'applied' | 'active') {
  const household = await createHousehold(server, { customerNo });
  const { id, version } = await createMandate(server, household.contract, { state: initialState });
  const office = await createOfficeClient(server, 'billing');
  return {
    ...household,
    decideMandate: (state: 'active' | 'cancelled') =>
      office('PATCH /office/auto-debits/:id', { params: { id }, body: { state, version } }),
    fetchBill: () => household.api('GET /bills/:id', { params: { id: 'b-1' } }),
  };
}

async function waitForBlockedSessions(server: TestServer, sessionCount: number) {
  const query = sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => (await query.execute(server.db)).rows, { timeout: 45_000 })
    .toHaveLength(sessionCount);
}

/** Imports `ROW`, and runs `action` while its bill is planned but uncommitted. */
async function runDuringImport(server: TestServer, action: () => Promise<unknown>) {
  const other = await createContract(server);
  // The import waits for this lock to check the second bill's foreign key.
  const blocker = await server.db.startTransaction().execute();
  await blocker
    .selectFrom('contracts')
    .select('id')
    .where('id', '=', other.id)
    .forUpdate()
    .execute();
  const otherRow = `b-2,${other.customerNo},2026-05,1,1000,2026-06-25`;
  const runningImport = importFile(server, 'bills', [BILL_HEADER, ROW, otherRow]);
  await waitForBlockedSessions(server, 1);
  await action();
  await blocker.rollback().execute();
  await runningImport;
}

test('an activation during an import schedules its new bill', async ({ server }) => {
  const { decideMandate, fetchBill } = await createMandatedHousehold(server, 'applied');

  await runDuringImport(server, () => decideMandate('active'));

  expect(await fetchBill()).toMatchObject({ status: 'autoDebit' });
});

test('a cancellation during an import releases its new bill', async ({ server }) => {
  const { decideMandate, fetchBill } = await createMandatedHousehold(server, 'active');

  await runDuringImport(server, () => decideMandate('cancelled'));

  expect(await fetchBill()).toMatchObject({ status: 'unpaid' });
});

test('replacing a mandate during an import keeps its new bill scheduled', async ({ server }) => {
  const { contract, decideMandate, fetchBill } = await createMandatedHousehold(server, 'active');

  await runDuringImport(server, async () => {
    await decideMandate('cancelled');
    await createMandate(server, contract);
  });

  expect(await fetchBill()).toMatchObject({ status: 'autoDebit' });
});

test('an import waits for an uncommitted activation that began before it', async ({ server }) => {
  const { decideMandate, fetchBill } = await createMandatedHousehold(server, 'applied');
  // The activation schedules the stored bills, and then waits for this lock to enqueue its message.
  const blocker = await server.db.startTransaction().execute();
  await sql`lock table messages in exclusive mode`.execute(blocker);
  const activation = decideMandate('active');
  await waitForBlockedSessions(server, 1);
  const runningImport = importFile(server, 'bills', [BILL_HEADER, ROW]);
  await waitForBlockedSessions(server, 2);

  await blocker.rollback().execute();
  await Promise.all([activation, runningImport]);

  expect(await fetchBill()).toMatchObject({ status: 'autoDebit' });
});

test.for([
  { name: 'raises the amount from 0', stored: { amountKrw: 0 } },
  { name: 'postpones the due date', stored: { dueDate: TODAY } },
])('a correction that $name schedules the bill', async ({ stored }, { server }) => {
  const { contract, fetchBill } = await createMandatedHousehold(server, 'active');
  await createBill(server, contract, { id: 'b-1', ...stored });

  await importFile(server, 'bills', [BILL_HEADER, ROW]);

  expect(await fetchBill()).toMatchObject({ status: 'autoDebit' });
});

test('a correction does not schedule a bill with a pending payment', async ({ server }) => {
  const { api, contract, fetchBill } = await createMandatedHousehold(server, 'active');
  await startPayment(api, [await createBill(server, contract, { id: 'b-1', dueDate: TODAY })]);

  await importFile(server, 'bills', [BILL_HEADER, ROW]);

  expect(await fetchBill()).toMatchObject({ status: 'unpaid' });
});

test('a correction that makes a bill due today does not release it', async ({ server }) => {
  const { contract, fetchBill } = await createMandatedHousehold(server, 'active');
  await createBill(server, contract, { id: 'b-1', isDebitScheduled: true });

  await importFile(server, 'bills', [BILL_HEADER, ROW.replace('2026-06-25', TODAY)]);

  expect(await fetchBill()).toMatchObject({ status: 'autoDebit' });
});
