import { expect } from 'vitest';
import { BATCH_ROW_COUNT } from '../../../apps/server/src/features/imports/input/table.ts';
import { createMandate } from '../../support/auto-debit.ts';
import {
  createBill,
  createContract,
  createHousehold,
  createOfficeClient,
} from '../../support/factories.ts';
import {
  BILL_HEADER,
  generateBillLines,
  importFile,
  listStoredBills,
  previewErrors,
} from '../../support/imports.ts';
import { createBilledHousehold, decideAtGateway, startPayment } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const customerNo = '0012345678';
const ROW = `b-1,${customerNo},2026-05,42.5,38120,2026-06-25`;

async function createHandover(server: TestServer) {
  const leaver = await createContract(server, { customerNo, endsOn: '2026-05-14' });
  const newcomer = await createContract(server, { customerNo, startsOn: '2026-05-14' });
  return { leaver, newcomer };
}

test('a preview gives the counts and the total, and stores nothing', async ({ server }) => {
  await createContract(server, { customerNo });

  const run = await importFile(server, 'bills', generateBillLines(customerNo, 3), {
    isPreview: 'true',
  });

  expect(run).toMatchObject({ state: 'previewed', summary: { createdCount: 3, totalKrw: 3000 } });
  expect(await listStoredBills(server)).toEqual([]);
});

test('an ID repeated in a later batch refuses the whole file', async ({ server }) => {
  await createContract(server, { customerNo });
  const lines = [...generateBillLines(customerNo, BATCH_ROW_COUNT), ROW.replace('b-1', 'g-0')];

  await expect(importFile(server, 'bills', lines)).rejects.toMatchObject({
    code: 'importRefused',
    message: `Row ${lines.length}, column id, value "g-0": This is a duplicate of row 2. [rowRepeated]`,
  });
  expect(await listStoredBills(server)).toEqual([]);
});

test('two simultaneous imports of one file create each bill once', async ({ server }) => {
  await createContract(server, { customerNo });
  const lines = generateBillLines(customerNo, 2000);

  const runs = await Promise.all([
    importFile(server, 'bills', lines),
    importFile(server, 'bills', lines),
  ]);

  expect(new Set(runs.map((run) => run.summary.createdCount))).toEqual(new Set([0, 2000]));
});

test('importing a file again reminds nobody twice', async ({ server }) => {
  await createHousehold(server, { customerNo });
  await importFile(server, 'bills', [BILL_HEADER, ROW]);
  await server.runDueWork();
  server.setSeoulTime('2026-06-17T10:00');

  await importFile(server, 'bills', [BILL_HEADER, ROW]);
  await server.runDueWork();

  expect(server.inbox.filter((message) => message.channel === 'sms')).toHaveLength(1);
});

test('loading past months reminds nobody', async ({ server }) => {
  await createHousehold(server, { customerNo });

  await importFile(server, 'bills', [BILL_HEADER, ROW.replace('2026-06-25', '2026-06-15')]);
  await server.runDueWork();

  expect(server.inbox).toEqual([]);
});

test("a correction keeps the bill's payments and the columns that it omits", async ({ server }) => {
  const contract = await createContract(server, { customerNo });
  const bill = await createBill(server, contract, {
    id: 'b-1',
    amountKrw: 50_000,
    paidKrw: 10_000,
    vatKrw: 3465,
  });

  await importFile(server, 'bills', [BILL_HEADER, ROW]);

  expect(await listStoredBills(server)).toEqual([{ ...bill, amountKrw: 38_120 }]);
});

test('a correction records the previous values once', async ({ server }) => {
  await createBill(server, await createContract(server, { customerNo }), {
    id: 'b-1',
    amountKrw: 50_000,
  });

  await importFile(server, 'bills', [BILL_HEADER, ROW]);
  await importFile(server, 'bills', [BILL_HEADER, ROW]);

  expect(await server.db.selectFrom('billRevisions').selectAll().execute()).toMatchObject([
    { billId: 'b-1', amountKrw: 50_000 },
  ]);
});

test('quotes, commas and backslashes in a value are stored as written', async ({ server }) => {
  await createContract(server, { customerNo });

  await importFile(server, 'bills', [BILL_HEADER, ROW.replace('b-1', '"b,""1""\\N"')]);

  expect(await listStoredBills(server)).toMatchObject([{ id: 'b,"1"\\N' }]);
});

test('a bill ID cannot move to another contract', async ({ server }) => {
  await createContract(server, { customerNo });
  await createBill(server, await createContract(server), { id: 'b-1' });

  expect(await previewErrors(server, 'bills', [BILL_HEADER, ROW])).toMatchObject([
    { column: 'id', cause: 'billOfAnotherContract' },
  ]);
});

test('a bill goes to the contract that covers its period', async ({ server }) => {
  const { leaver } = await createHandover(server);

  await importFile(server, 'bills', [BILL_HEADER, ROW.replace('2026-05', '2026-04')]);

  expect(await listStoredBills(server)).toMatchObject([{ contractId: leaver.id }]);
});

test('a bill that no contract covers is refused', async ({ server }) => {
  await createContract(server, { customerNo, startsOn: '2026-06-01' });

  expect(await previewErrors(server, 'bills', [BILL_HEADER, ROW])).toMatchObject([
    { cause: 'periodNotCovered' },
  ]);
});

test('a bill in the month of a handover must name its contract', async ({ server }) => {
  await createHandover(server);

  expect(await previewErrors(server, 'bills', [BILL_HEADER, ROW])).toMatchObject([
    { cause: 'contractAmbiguous', values: { startDates: '2020-01-01, 2026-05-14' } },
  ]);
});

test('a bill goes to the contract that it names', async ({ server }) => {
  const { newcomer } = await createHandover(server);

  await importFile(server, 'bills', [`${BILL_HEADER},contractStartsOn`, `${ROW},2026-05-14`]);

  expect(await listStoredBills(server)).toMatchObject([{ contractId: newcomer.id }]);
});

test('a stored bill keeps its contract after a newcomer arrives in its month', async ({
  server,
}) => {
  const { leaver } = await createHandover(server);
  await createBill(server, leaver, { id: 'b-1' });

  const { summary } = await importFile(server, 'bills', [BILL_HEADER, ROW]);

  expect(summary.unchangedCount).toBe(1);
});

test('an active mandate schedules only the new bills that are not yet due', async ({ server }) => {
  await createMandate(server, await createContract(server, { customerNo }));

  await importFile(server, 'bills', [
    BILL_HEADER,
    ROW,
    `b-2,${customerNo},2026-04,1,1000,2026-05-25`,
  ]);

  expect(await listStoredBills(server)).toMatchObject([
    { isDebitScheduled: true },
    { isDebitScheduled: false },
  ]);
});

test('a JSON row keeps what it omits, and clears what is null', async ({ server }) => {
  const contract = await createContract(server, { customerNo });
  await createBill(server, contract, { id: 'b-1', vatKrw: 100 });
  await createBill(server, contract, { id: 'b-2', vatKrw: 100 });
  const office = await createOfficeClient(server, 'billing');
  const row = {
    customerNo,
    period: '2026-05',
    usageM3: 1.5,
    amountKrw: 1100,
    dueDate: '2026-06-25',
  };

  await office('POST /office/imports/batches/:kind', {
    params: { kind: 'bills' },
    body: {
      rows: [
        { ...row, id: 'b-1' },
        { ...row, id: 'b-2', vatKrw: null },
      ],
    },
  });

  expect(await listStoredBills(server)).toMatchObject([
    { amountKrw: 1100, vatKrw: 100 },
    { amountKrw: 1100, vatKrw: null },
  ]);
});

test('a household can pay while an import of its next bill is uncommitted', async ({ server }) => {
  const household = await createBilledHousehold(server);
  await createBill(server, await createContract(server, { customerNo }), {
    id: 'b-1',
    amountKrw: 1,
  });
  const lines = [...generateBillLines(household.contract.customerNo, 1), ROW];
  // The import writes the new bill, and then waits for this lock to correct the stored one.
  const blocker = await server.db.startTransaction().execute();
  await blocker.selectFrom('bills').select('id').where('id', '=', 'b-1').forUpdate().execute();
  const runningImport = importFile(server, 'bills', lines);
  await expect
    .poll(() => server.db.selectFrom('imports').select('progressPercent').execute(), {
      timeout: 45_000,
    })
    .toEqual([{ progressPercent: 100 }]);

  await decideAtGateway(server, await startPayment(household.api, [household.bill]), 'approve');
  const billDuringImport = await household.fetchBill();

  await blocker.rollback().execute();
  await runningImport;
  expect(billDuringImport.status).toBe('paid');
});
