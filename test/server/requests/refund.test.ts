import { expect } from 'vitest';
import { createHousehold, createOfficeClient } from '../../support/factories.ts';
import { claimRefund, createHouseholdInCredit } from '../../support/requests.ts';
import { test } from '../../support/server-test.ts';

const completion = { state: 'done', version: 1 } as const;

test('a claim cannot exceed the credit', async ({ server }) => {
  const household = await createHouseholdInCredit(server);

  await expect(claimRefund(household, { amountKrw: 11_881 })).rejects.toMatchObject({
    code: 'refundExceedsCredit',
    field: 'amountKrw',
    values: { creditKrw: 11_880 },
  });
});

test('a claim with no credit on record needs an explanation', async ({ server }) => {
  const household = await createHousehold(server);

  await expect(claimRefund(household)).rejects.toMatchObject({ code: 'required', field: 'body' });
  expect(await claimRefund(household, { body: '은행에서 한 번 더 냈어요.' })).toMatchObject({
    state: 'received',
  });
});

test('a tenant who has left can still claim a refund', async ({ server }) => {
  const household = await createHouseholdInCredit(server);
  await server.db.updateTable('contracts').set({ endsOn: '2026-05-31' }).execute();

  expect(await claimRefund(household)).toMatchObject({ state: 'received' });
});

test('only staff can read the full account number', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const claim = await claimRefund(await createHouseholdInCredit(server));

  const row = await server.db.selectFrom('requests').selectAll().executeTakeFirstOrThrow();
  const detail = await office('GET /office/requests/:id', { params: claim });

  expect(row.accountNoEncrypted?.includes('123456789012')).toBe(false);
  expect(JSON.stringify([claim, row])).not.toContain('123456789012');
  expect(detail.accountNo).toBe('123456789012');
});

test('concurrent completions post one refund to the ledger', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const claim = await claimRefund(await createHouseholdInCredit(server), { amountKrw: 1000 });

  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () =>
      office('PATCH /office/requests/:id', { params: claim, body: completion }),
    ),
  );

  const refunds = await server.db
    .selectFrom('ledgerEntries')
    .select('amountKrw')
    .where('kind', '=', 'refund')
    .execute();
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
  expect(refunds).toEqual([{ amountKrw: -1000 }]);
});

test('two claims cannot both draw on the same credit', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const household = await createHouseholdInCredit(server);
  const firstClaim = await claimRefund(household);
  const secondClaim = await claimRefund(household);
  await office('PATCH /office/requests/:id', { params: firstClaim, body: completion });

  const decision = office('PATCH /office/requests/:id', { params: secondClaim, body: completion });

  await expect(decision).rejects.toMatchObject({ code: 'creditExceeded' });
});

test('a rejected claim leaves the credit', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  const claim = await claimRefund(await createHouseholdInCredit(server));

  const detail = await office('PATCH /office/requests/:id', {
    params: claim,
    body: { state: 'rejected', version: 1, reply: '예금주가 달라요.' },
  });

  expect(detail.creditKrw).toBe(11_880);
});
