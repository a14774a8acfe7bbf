import { getOwedKrw } from '@city-gas/rules/bills';
import { sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import { enqueueMessage, listHouseholdRecipients } from '../outbox/enqueue.ts';

/**
 * Closes the scheduled debits of `billIds`, and notifies the household of each bill that is still
 * owed. Call it after posting the debited amounts to the ledger, in the same transaction.
 */
export async function recordDebitResults(
  { db, now }: Pick<OperationContext, 'db' | 'now'>,
  billIds: string[],
): Promise<void> {
  const bills = await db
    .updateTable('bills')
    .set({ isDebitScheduled: false })
    .where('id', '=', sql<string>`any(${billIds})`)
    .where('isDebitScheduled', '=', true)
    .returning(['id', 'contractId', 'amountKrw', 'paidKrw'])
    .execute();
  for (const bill of bills.filter((candidate) => getOwedKrw(candidate) > 0)) {
    const recipients = await listHouseholdRecipients(db, bill.contractId);
    await enqueueMessage(db, recipients, { type: 'debitBounced', refId: bill.id, now });
  }
}
