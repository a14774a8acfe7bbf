import { getCreditKrw, sumBalances } from '@city-gas/rules/bills';
import type { Database } from '../../db/connection.ts';
import { RequestError } from '../../http/request-error.ts';
import { lockBills } from './lock-bills.ts';
import { type NewLedgerEntry, postLedgerEntries } from './post-entries.ts';

function listUnsettledBills(db: Database, contractId: number) {
  return db
    .selectFrom('bills')
    .select(['id', 'amountKrw', 'paidKrw'])
    .where('contractId', '=', contractId)
    .whereRef('paidKrw', '<>', 'amountKrw')
    .execute();
}

export async function getContractCreditKrw(db: Database, contractId: number): Promise<number> {
  return sumBalances(await listUnsettledBills(db, contractId)).creditKrw;
}

export interface CreditPayout {
  contractId: number;
  amountKrw: number;
  /** The ID of the refund claim. */
  reference: string;
  now: Date;
}

/** Records that credit was paid back to the customer. Throws `creditExceeded` if there is too little. */
export async function payOutCredit(transaction: Database, payout: CreditPayout): Promise<void> {
  const unsettledBills = await listUnsettledBills(transaction, payout.contractId);
  const bills = await lockBills(
    transaction,
    unsettledBills.map((bill) => bill.id),
  );
  const { creditKrw } = sumBalances(bills);
  if (payout.amountKrw > creditKrw) {
    throw new RequestError('creditExceeded', { field: 'amountKrw', values: { creditKrw } });
  }

  const entries: NewLedgerEntry[] = [];
  let remainingKrw = payout.amountKrw;
  for (const bill of bills) {
    const drawnKrw = Math.min(getCreditKrw(bill), remainingKrw);
    if (drawnKrw === 0) continue;
    remainingKrw -= drawnKrw;
    entries.push({
      billId: bill.id,
      kind: 'refund',
      amountKrw: -drawnKrw,
      reference: payout.reference,
      receivedAt: payout.now,
    });
  }
  await postLedgerEntries(transaction, entries);
}
