import { expect } from 'vitest';
import { postLedgerEntries } from '../../../apps/server/src/features/ledger/post-entries.ts';
import { createBill, createContract } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

test('an entry that is posted twice counts once', async ({ server }) => {
  const bill = await createBill(server, await createContract(server));
  const entry = {
    billId: bill.id,
    kind: 'bankCounter',
    amountKrw: 10_000,
    reference: 'R-1',
    receivedAt: server.standIns.clock.now(),
  };

  await postLedgerEntries(server.db, [entry]);
  await postLedgerEntries(server.db, [entry, { ...entry, reference: 'R-2' }]);

  expect(await server.db.selectFrom('bills').select('paidKrw').execute()).toEqual([
    { paidKrw: 20_000 },
  ]);
});

test('the ledger is append-only', async ({ server }) => {
  await expect(server.db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('append-only');
});
