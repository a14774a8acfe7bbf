import { expect } from 'vitest';
import {
  getContractCreditKrw,
  payOutCredit,
} from '../../../apps/server/src/features/ledger/credit.ts';
import { createBill, createContract } from '../../support/factories.ts';
import { postBankReceipt } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

/** Creates a contract with 1,000 won of credit on each of two bills. */
async function createCredit(server: TestServer) {
  const contract = await createContract(server);
  await postBankReceipt(server, await createBill(server, contract), 39_120);
  await postBankReceipt(server, await createBill(server, contract), 39_120);
  const payout = { contractId: contract.id, now: server.standIns.clock.now() };
  return {
    getCreditKrw: () => getContractCreditKrw(server.db, contract.id),
    payClaim: (reference: string, amountKrw: number) =>
      server.db
        .transaction()
        .execute((transaction) => payOutCredit(transaction, { ...payout, reference, amountKrw })),
  };
}

test('a payout draws on the credit of several bills', async ({ server }) => {
  const { getCreditKrw, payClaim } = await createCredit(server);

  await payClaim('claim-1', 1500);

  expect(await getCreditKrw()).toBe(500);
});

test('concurrent payouts cannot exceed the credit', async ({ server }) => {
  const { getCreditKrw, payClaim } = await createCredit(server);

  const results = await Promise.allSettled([payClaim('claim-1', 1500), payClaim('claim-2', 1500)]);

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { problem: { code: 'creditExceeded' } } },
  ]);
  expect(await getCreditKrw()).toBe(500);
});
