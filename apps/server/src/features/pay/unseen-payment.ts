import type { Database } from '../../db/connection.ts';

/**
 * A column for a `HouseholdQuery`: the caller's latest payment, on any linked number, that is pending
 * or whose receipt they have not seen.
 */
export const UNSEEN_PAYMENT_ID_SQL = `(
  select payments.id from payments
  join links payer_links using (user_id, contract_id)
  where payments.user_id = sessions.user_id and payments.has_unseen_result
  order by payments.created_at desc limit 1)`;

export async function markReceiptSeen(db: Database, paymentId: string): Promise<void> {
  await db
    .updateTable('payments')
    .set({ hasUnseenResult: false })
    .where('id', '=', paymentId)
    .where('status', '=', 'approved')
    .execute();
}
