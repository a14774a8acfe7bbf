import { postLedgerEntries } from '../../apps/server/src/features/ledger/post-entries.ts';
import { createBill, createHousehold } from './factories.ts';
import type { Household } from './readings.ts';
import type { TestServer } from './test-server.ts';

/** Creates a household that paid 50,000 won for a bill of 38,120, which leaves 11,880 in credit. */
export async function createHouseholdInCredit(server: TestServer): Promise<Household> {
  const household = await createHousehold(server);
  const bill = await createBill(server, household.contract, { amountKrw: 38_120 });
  await postLedgerEntries(server.db, [
    {
      billId: bill.id,
      kind: 'bankCounter',
      amountKrw: 50_000,
      reference: 'receipt-1',
      receivedAt: server.standIns.clock.now(),
    },
  ]);
  return household;
}

export function claimRefund(
  { api, params }: Household,
  overrides: { amountKrw?: number; accountNo?: string; body?: string; attachments?: string[] } = {},
) {
  return api('POST /customers/:no/requests', {
    params,
    body: {
      kind: 'refund',
      amountKrw: 11_880,
      bank: '034',
      accountNo: '123-456-789012',
      holderName: '홍길동',
      ...overrides,
    },
  });
}
