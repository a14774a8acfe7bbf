import { randomUUID } from 'node:crypto';
import type { ExportFormat, ExportKind } from '@city-gas/rules/exports';
import { parse } from 'csv-parse/sync';
import { readSheet } from 'read-excel-file/node';
import { expect } from 'vitest';
import { postLedgerEntries } from '../../../apps/server/src/features/ledger/post-entries.ts';
import { createMandate } from '../../support/auto-debit.ts';
import { createBill, createContract, createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';

const customerNo = '0012345678';

async function downloadExport(server: TestServer, kind: ExportKind, format: ExportFormat) {
  const office = await createOfficeClient(server);
  const query = { from: TODAY, to: TODAY, format };
  return Buffer.from(
    await office(`GET /office/exports/${kind}`, { query, responseType: 'arraybuffer' }),
  );
}

async function exportRecords(server: TestServer, kind: ExportKind) {
  return parse<Record<string, string>>(await downloadExport(server, kind, 'csv'), {
    bom: true,
    columns: true,
  });
}

async function createPayment(
  server: TestServer,
  contract: { id: number },
  seoulTime = `${TODAY}T09:30`,
) {
  const id = randomUUID();
  const approvedAt = new Date(`${seoulTime}+09:00`);
  const { id: billId, amountKrw } = await createBill(server, contract, { paidKrw: 38_120 });
  await server.db
    .insertInto('payments')
    .values({
      id,
      contractId: contract.id,
      method: 'transfer',
      amountKrw,
      status: 'approved',
      url: '',
      createdAt: approvedAt,
      approvedAt,
    })
    .execute();
  await server.db
    .insertInto('paymentBills')
    .values({ paymentId: id, billId, amountKrw, isPending: false })
    .execute();
  return { id, billId };
}

test('a day of payments runs from midnight to midnight in Seoul', async ({ server }) => {
  const contract = await createContract(server);
  for (const time of [
    '2026-06-15T23:59',
    '2026-06-16T00:00',
    '2026-06-16T23:59',
    '2026-06-17T00:00',
  ]) {
    await createPayment(server, contract, time);
  }

  expect(await exportRecords(server, 'payments')).toMatchObject([
    { occurredAt: '2026-06-16 00:00' },
    { occurredAt: '2026-06-16 23:59' },
  ]);
});

test('refunds are exported as negative amounts', async ({ server }) => {
  const { id: paymentId, billId } = await createPayment(server, await createContract(server));
  const now = server.standIns.clock.now();
  await server.db
    .insertInto('paymentRefunds')
    .values({
      paymentId,
      gatewayTxId: 'T1',
      amountKrw: 120,
      state: 'refunded',
      nextAttemptAt: now,
      refundedAt: now,
    })
    .execute();
  await postLedgerEntries(server.db, [
    { billId, kind: 'refund', amountKrw: -500, reference: 'r-1', receivedAt: now },
  ]);

  expect(await exportRecords(server, 'payments')).toMatchObject([
    { kind: 'payment', billId, amountKrw: '38120' },
    { kind: 'gatewayRefund', id: paymentId, amountKrw: '-120' },
    { kind: 'claimRefund', billId, amountKrw: '-500' },
  ]);
});

test('a workbook holds leading zeros and formula-like names as text', async ({ server }) => {
  await createPayment(server, await createContract(server, { customerNo, payerName: '=김똠' }));

  const [, row] = await readSheet(await downloadExport(server, 'payments', 'xlsx'));

  expect(row).toEqual(expect.arrayContaining(['납부', customerNo, '=김똠', 38_120]));
});

test('no CSV cell starts a formula', async ({ server }) => {
  await createPayment(server, await createContract(server, { payerName: '=1+1' }));

  expect(await exportRecords(server, 'payments')).toMatchObject([{ payerName: "'=1+1" }]);
});

test('the audit log shows whose data was exported', async ({ server }) => {
  await createPayment(server, await createContract(server, { customerNo }));

  await exportRecords(server, 'payments');

  const entries = await server.db
    .selectFrom('auditLog')
    .select(['action', 'customerNos'])
    .execute();
  expect(entries).toContainEqual({
    action: 'GET /office/exports/payments',
    customerNos: [customerNo],
  });
});

test('only accepted readings are exported', async ({ server }) => {
  const now = server.standIns.clock.now();
  for (const [state, value] of [
    ['accepted', 1250],
    ['rejected', 9999],
  ] as const) {
    const { id: contractId } = await createContract(server);
    await server.db
      .insertInto('readings')
      .values({
        contractId,
        state,
        value,
        windowStart: TODAY,
        windowEnd: TODAY,
        submittedAt: now,
        decidedAt: now,
      })
      .execute();
  }

  expect(await exportRecords(server, 'readings')).toMatchObject([{ value: '1250' }]);
});

test('a mandate is exported with its full account number', async ({ server }) => {
  const accountNoEncrypted = server.services.cipher.encrypt('001234567890');
  await createMandate(server, await createContract(server), { accountNoEncrypted });

  expect(await exportRecords(server, 'mandates')).toMatchObject([{ accountNo: '001234567890' }]);
});

test('an export of several pages has every visit once', async ({ server }) => {
  const visit = {
    region: 'naju',
    type: 'moveIn',
    date: TODAY,
    slot: 'am',
    address: '온누리길 7',
  } as const;
  const visits = await server.db
    .insertInto('visits')
    .values(
      Array.from({ length: 1200 }, () => ({ ...visit, createdAt: server.standIns.clock.now() })),
    )
    .returning('id')
    .execute();

  const records = await exportRecords(server, 'visits');

  expect(records.map(({ id }) => id)).toEqual(visits.map(({ id }) => id).sort());
});

test('a range that ends before it starts is refused', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');

  await expect(
    office('GET /office/exports/payments', { query: { from: TODAY, to: '2026-06-01' } }),
  ).rejects.toMatchObject({
    code: 'exportRangeReversed',
  });
});
