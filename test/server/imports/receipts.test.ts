import { expect } from 'vitest';
import { postLedgerEntries } from '../../../apps/server/src/features/ledger/post-entries.ts';
import { createBill, createHousehold } from '../../support/factories.ts';
import {
  importFile,
  listStoredBills,
  previewErrors,
  RECEIPT_HEADER,
} from '../../support/imports.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

async function createScheduledBill(server: TestServer) {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, { id: 'b-1', isDebitScheduled: true });
}

function listBounceMessages(server: TestServer) {
  return server.db
    .selectFrom('messages')
    .select('refId')
    .where('type', '=', 'debitBounced')
    .execute();
}

test('a receipt that is imported twice counts once', async ({ server }) => {
  await createScheduledBill(server);
  const lines = [RECEIPT_HEADER, 'R-1,b-1,창구수납,10000,2026-06-15'];

  await importFile(server, 'receipts', lines);
  await importFile(server, 'receipts', lines);

  expect(await listStoredBills(server)).toMatchObject([{ paidKrw: 10_000 }]);
});

test.for([0, 30_000])(
  'a debit of only %i won makes the rest payable and is announced',
  async (paidKrw, { server }) => {
    await createScheduledBill(server);

    await importFile(server, 'receipts', [
      RECEIPT_HEADER,
      `R-1,b-1,autoDebit,${paidKrw},2026-06-15`,
    ]);

    expect(await listStoredBills(server)).toMatchObject([{ paidKrw, isDebitScheduled: false }]);
    expect(await listBounceMessages(server)).toEqual([{ refId: 'b-1' }]);
  },
);

test('a full debit is not announced as a bounce', async ({ server }) => {
  await createScheduledBill(server);

  await importFile(server, 'receipts', [RECEIPT_HEADER, 'R-1,b-1,autoDebit,38120,2026-06-15']);

  expect(await listBounceMessages(server)).toEqual([]);
});

test('a bounce that is imported again is unchanged', async ({ server }) => {
  await createScheduledBill(server);
  const lines = [RECEIPT_HEADER, 'R-1,b-1,autoDebit,0,2026-06-15'];
  await importFile(server, 'receipts', lines);

  const { summary } = await importFile(server, 'receipts', lines);

  expect(summary.unchangedCount).toBe(1);
});

test('a reversal may precede its receipt in the file', async ({ server }) => {
  await createScheduledBill(server);

  await importFile(server, 'receipts', [
    RECEIPT_HEADER,
    'R-1,b-1,reversal,4000,2026-06-15',
    'R-1,b-1,bankCounter,10000,2026-06-15',
  ]);

  expect(await listStoredBills(server)).toMatchObject([{ paidKrw: 6000 }]);
});

test('a reversal cannot take back money that was paid in the app', async ({ server }) => {
  await createScheduledBill(server);
  const receivedAt = server.standIns.clock.now();
  await postLedgerEntries(server.db, [
    { billId: 'b-1', kind: 'app', amountKrw: 38_120, reference: 'p-1', receivedAt },
  ]);

  expect(
    await previewErrors(server, 'receipts', [RECEIPT_HEADER, 'R-1,b-1,reversal,-100,2026-06-15']),
  ).toMatchObject([{ rowNo: 2, cause: 'reversalExceedsReceipts' }]);
});

test('receipts that would overflow the paid total of a bill are refused', async ({ server }) => {
  await createScheduledBill(server);
  const rows = ['R-1', 'R-2', 'R-3'].map((id) => `${id},b-1,bankCounter,900000000,2026-06-15`);

  expect(await previewErrors(server, 'receipts', [RECEIPT_HEADER, ...rows])).toMatchObject([
    { rowNo: 4, cause: 'receiptsTooLarge' },
  ]);
});

test('a recorded receipt cannot change its amount', async ({ server }) => {
  await createScheduledBill(server);
  await importFile(server, 'receipts', [RECEIPT_HEADER, 'R-1,b-1,bankCounter,10000,2026-06-15']);

  expect(
    await previewErrors(server, 'receipts', [
      RECEIPT_HEADER,
      'R-1,b-1,bankCounter,1000,2026-06-15',
    ]),
  ).toMatchObject([{ cause: 'receiptChanged', values: { amountKrw: 10_000 } }]);
});

test.for([
  { row: 'R-1,b-9,bankCounter,100,2026-06-15,,', cause: 'billUnknown' },
  { row: 'R-1,b-1,bankCounter,100,2026-06-15,9999999999,', cause: 'billOfAnotherContract' },
  { row: 'R-1,b-1,bankCounter,-100,2026-06-15,,', cause: 'amountContradictsKind' },
  { row: 'R-1,b-1,autoDebit,38120,2026-06-15,,실패', cause: 'amountContradictsKind' },
])('$row is refused as $cause', async ({ row, cause }, { server }) => {
  await createScheduledBill(server);

  expect(
    await previewErrors(server, 'receipts', [`${RECEIPT_HEADER},customerNo,result`, row]),
  ).toMatchObject([{ cause }]);
});
