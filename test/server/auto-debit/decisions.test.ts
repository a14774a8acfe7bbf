import type { RequestOf } from '@city-gas/contract/types';
import { expect } from 'vitest';
import { createMandate } from '../../support/auto-debit.ts';
import { createBill, createHousehold, createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';

type Decision = Omit<RequestOf<'PATCH /office/auto-debits/:id'>['body'], 'version'>;

async function createApplication(server: TestServer) {
  const household = await createHousehold(server);
  const { id, version } = await createMandate(server, household.contract, { state: 'applied' });
  const office = await createOfficeClient(server, 'billing');
  const decideMandate = (decision: Decision) =>
    office('PATCH /office/auto-debits/:id', { params: { id }, body: { ...decision, version } });
  return { ...household, decideMandate };
}

async function listScheduledDueDates(server: TestServer) {
  const bills = await server.db
    .selectFrom('bills')
    .select('dueDate')
    .where('isDebitScheduled', '=', true)
    .orderBy('dueDate')
    .execute();
  return bills.map((bill) => bill.dueDate);
}

test('activation schedules only the bills that are due after today', async ({ server }) => {
  const { contract, decideMandate } = await createApplication(server);
  for (const dueDate of ['2026-05-25', TODAY, '2026-06-17'])
    await createBill(server, contract, { dueDate });

  await decideMandate({ state: 'active' });

  expect(await listScheduledDueDates(server)).toEqual(['2026-06-17']);
});

test('activation skips a bill with a pending payment', async ({ server }) => {
  const { api, contract, decideMandate } = await createApplication(server);
  const { id, amountKrw } = await createBill(server, contract);
  await api('POST /payments', { body: { billIds: [id], method: 'transfer', amountKrw } });

  await decideMandate({ state: 'active' });

  expect(await listScheduledDueDates(server)).toEqual([]);
});

test('cancelling releases only the bills that the bank cannot have debited', async ({ server }) => {
  const { api, params, contract } = await createHousehold(server);
  await createMandate(server, contract);
  for (const dueDate of ['2026-06-12', '2026-06-13', TODAY, '2026-06-17']) {
    await createBill(server, contract, { dueDate, isDebitScheduled: true });
  }

  await api('DELETE /customers/:no/auto-debit', { params });

  expect(await listScheduledDueDates(server)).toEqual(['2026-06-12', '2026-06-13', TODAY]);
});

test('the household is told of an activation', async ({ server }) => {
  const { decideMandate } = await createApplication(server);

  await decideMandate({ state: 'active' });
  await server.runDueWork();

  expect(server.inbox.at(-1)?.text).toContain('광주은행 ****0123');
});

test('the household is told the reason for a rejection', async ({ server }) => {
  const { decideMandate } = await createApplication(server);

  await decideMandate({ state: 'rejected', rejectionReason: 'birthDateMismatch' });
  await server.runDueWork();

  expect(server.inbox.at(-1)?.text).toContain('생년월일 불일치');
});

test('a rejection needs a reason', async ({ server }) => {
  const { decideMandate } = await createApplication(server);

  await expect(decideMandate({ state: 'rejected' })).rejects.toMatchObject({
    field: 'rejectionReason',
  });
});

test('the second of two decisions is refused', async ({ server }) => {
  const { decideMandate } = await createApplication(server);
  await decideMandate({ state: 'active' });

  const secondDecision = decideMandate({ state: 'rejected', rejectionReason: 'other' });

  await expect(secondDecision).rejects.toMatchObject({ code: 'versionConflict' });
});

test.for([
  ['2026-03-18', 'active'],
  ['2026-03-17', 'cancelled'],
])('the mandate of a contract that ended on %s is %s', async ([endsOn, state], { server }) => {
  const { api, params, contract } = await createHousehold(server, { endsOn });
  await createMandate(server, contract);

  await server.runDueWork();

  expect(await api('GET /customers/:no/auto-debit', { params })).toMatchObject({
    mandate: { state },
  });
});
