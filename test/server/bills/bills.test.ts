import { expect } from 'vitest';
import { createBill, createContract, createHousehold } from '../../support/factories.ts';
import { createBilledHousehold, postBankReceipt } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';

test("a bill has the specification's fields and the amount owed", async ({ server }) => {
  const { api, params, bill } = await createBilledHousehold(server);

  const { items } = await api('GET /customers/:no/bills', { params, query: { year: 2026 } });

  expect(items).toEqual([
    {
      id: bill.id,
      customerNo: params.no,
      period: '2026-05',
      usageM3: 42.5,
      amountKrw: 38_120,
      owedKrw: 38_120,
      dueDate: '2026-06-25',
      status: 'unpaid',
      paidAt: null,
    },
  ]);
});

test('a year lists only its own bills, newest first, and a month can hold two', async ({
  server,
}) => {
  const { api, params, contract } = await createHousehold(server);
  for (const period of ['2024-12', '2025-01', '2025-12', '2025-12', '2026-01']) {
    await createBill(server, contract, { period });
  }

  const { items } = await api('GET /customers/:no/bills', { params, query: { year: 2025 } });

  expect(items.map((bill) => bill.period)).toEqual(['2025-12', '2025-12', '2025-01']);
});

test('a due date on a holiday moves to the next business day', async ({ server }) => {
  const { api, params, contract } = await createHousehold(server);
  await createBill(server, contract, { dueDate: '2026-09-25' });
  const listBills = () => api('GET /customers/:no/bills', { params, query: {} });

  server.setSeoulTime('2026-09-28T23:50');
  expect(await listBills()).toMatchObject({ items: [{ status: 'unpaid' }] });
  server.setSeoulTime('2026-09-29T00:00');
  expect(await listBills()).toMatchObject({ items: [{ status: 'overdue' }] });
});

test('a part payment leaves the rest owed', async ({ server }) => {
  const { bill, fetchBill } = await createBilledHousehold(server);

  await postBankReceipt(server, bill, 30_000);

  expect(await fetchBill()).toMatchObject({
    status: 'unpaid',
    owedKrw: 8120,
    paidAt: null,
    entries: [{ kind: 'bankCounter', amountKrw: 30_000 }],
  });
});

test('an overpayment is credit', async ({ server }) => {
  const { api, params, bill } = await createBilledHousehold(server);

  await postBankReceipt(server, bill, 40_000);

  expect(await api('GET /customers/:no/balance', { params })).toMatchObject({
    owedBills: [],
    creditKrw: 1880,
  });
});

test('the balance includes unpaid bills of earlier years', async ({ server }) => {
  const { api, params, contract } = await createBilledHousehold(server);
  await createBill(server, contract, { period: '2024-01', dueDate: '2024-02-26' });

  expect(await api('GET /customers/:no/balance', { params })).toMatchObject({
    owedBills: [{ period: '2024-01', status: 'overdue' }, { period: '2026-05' }],
    years: [2024, 2026],
  });
});

test("a newcomer sees none of the previous tenant's bills", async ({ server }) => {
  const previousContract = await createContract(server, { endsOn: '2026-05-31' });
  const { id } = await createBill(server, previousContract);
  const { api, params } = await createHousehold(server, {
    customerNo: previousContract.customerNo,
    startsOn: '2026-06-01',
  });

  expect(await api('GET /customers/:no/bills', { params, query: {} })).toEqual({ items: [] });
  await expect(api('GET /bills/:id', { params: { id } })).rejects.toMatchObject({
    code: 'notFound',
  });
});
