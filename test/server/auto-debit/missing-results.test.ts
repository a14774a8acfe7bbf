import { expect } from 'vitest';
import { createBill, createContract, createOfficeClient } from '../../support/factories.ts';
import { importFile, RECEIPT_HEADER } from '../../support/imports.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

/** Debited on Friday the 12th, so the bank answered on Monday, which was yesterday. */
const lateDebit = { id: 'b-1', dueDate: '2026-06-12', isDebitScheduled: true };

async function listMissingResults(server: TestServer) {
  const office = await createOfficeClient(server, 'billing');
  const { items } = await office('GET /office/auto-debits/missing-results', { query: {} });
  return items;
}

test('a debit is listed on the day after the bank should have answered', async ({ server }) => {
  const contract = await createContract(server);
  await createBill(server, contract, lateDebit);

  expect(await listMissingResults(server)).toMatchObject([
    { id: 'b-1', customerNo: contract.customerNo, owedKrw: 38_120 },
  ]);
});

test.for([
  { name: 'whose result is due today', columns: { dueDate: '2026-06-13' } },
  { name: 'that was paid in another way', columns: { paidKrw: 38_120 } },
  { name: 'with no auto-debit', columns: { isDebitScheduled: false } },
])('a bill $name is not listed', async ({ columns }, { server }) => {
  await createBill(server, await createContract(server), { ...lateDebit, ...columns });

  expect(await listMissingResults(server)).toEqual([]);
});

test("a missing result waits on billing staff's overview", async ({ server }) => {
  await createBill(server, await createContract(server), lateDebit);
  const office = await createOfficeClient(server, 'billing');

  const { queues } = await office('GET /office/overview');

  expect(queues.filter((queue) => queue.count > 0)).toMatchObject([
    { kind: 'missingDebitResults', count: 1 },
  ]);
});

test('importing the result removes a debit from the list', async ({ server }) => {
  await createBill(server, await createContract(server), lateDebit);

  await importFile(server, 'receipts', [RECEIPT_HEADER, 'R-1,b-1,autoDebit,0,2026-06-12']);

  expect(await listMissingResults(server)).toEqual([]);
});
