import { getOwedKrw } from '@city-gas/rules/bills';
import { getSeoulDate } from '@city-gas/rules/calendar';
import { allocatePayment, getChargeBalanceKrw } from '@city-gas/rules/pay';
import { type Selectable, sql, type Updateable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import type { GatewayCharge } from '../../ports/payment-gateway.ts';
import { lockBills } from '../ledger/lock-bills.ts';
import { postLedgerEntries } from '../ledger/post-entries.ts';
import { openIncident } from './incidents.ts';
import { scheduleRefund } from './refund.ts';

// Every function here expects `transaction` to hold the lock on the payment's row.

export type PaymentRecord = Selectable<DB['payments']>;

/** Stores a payment's outcome and frees its bills for another payment. */
export async function closePayment(
  transaction: Database,
  paymentId: string,
  outcome: Updateable<DB['payments']>,
): Promise<void> {
  await transaction
    .updateTable('payments')
    .set({ failureReason: null, hasUnseenResult: false, nextCheckAt: null, ...outcome })
    .where('id', '=', paymentId)
    .execute();
  await transaction
    .updateTable('paymentBills')
    .set({ isPending: false })
    .where('paymentId', '=', paymentId)
    .execute();
  await transaction.deleteFrom('paymentConfirmations').where('paymentId', '=', paymentId).execute();
}

async function generateReceiptNo(db: Database, now: Date): Promise<string> {
  const { serial } = await db
    .selectNoFrom(sql<number>`nextval('receipt_numbers')`.as('serial'))
    .executeTakeFirstOrThrow();
  return `${getSeoulDate(now).replaceAll('-', '')}-${String(serial).padStart(6, '0')}`;
}

/** Pays what the chosen bills are still owed, and schedules a refund of the rest. */
export async function approvePayment(
  transaction: Database,
  { paymentId, gatewayTxId }: GatewayCharge,
  now: Date,
): Promise<void> {
  const shares = await transaction
    .selectFrom('paymentBills')
    .select(['billId', 'amountKrw'])
    .where('paymentId', '=', paymentId)
    .execute();
  const bills = await lockBills(
    transaction,
    shares.map((share) => share.billId),
  );
  const owedKrwByBillId = new Map(bills.map((bill) => [bill.id, getOwedKrw(bill)]));
  const { allocations, excessKrw } = allocatePayment(
    shares.map((share) => ({ ...share, owedKrw: owedKrwByBillId.get(share.billId) ?? 0 })),
  );
  await postLedgerEntries(
    transaction,
    allocations.map((allocation) => ({
      ...allocation,
      kind: 'app',
      reference: paymentId,
      receivedAt: now,
    })),
  );
  if (excessKrw > 0) {
    await scheduleRefund(transaction, { paymentId, gatewayTxId, amountKrw: excessKrw }, now);
  }
  await closePayment(transaction, paymentId, {
    status: 'approved',
    gatewayTxId,
    receiptNo: await generateReceiptNo(transaction, now),
    approvedAt: now,
    hasUnseenResult: true,
  });
}

/**
 * Handles a charge whose amount is not the payment's, or that was wholly or partly cancelled at the
 * gateway. It pays no bill, and its balance is refunded.
 */
export async function rejectCharge(
  transaction: Database,
  payment: PaymentRecord,
  charge: GatewayCharge,
  now: Date,
): Promise<void> {
  const balanceKrw = getChargeBalanceKrw(charge);
  if (balanceKrw > 0) await scheduleRefund(transaction, { ...charge, amountKrw: balanceKrw }, now);
  await openIncident(
    transaction,
    {
      kind: 'amountMismatch',
      orderId: payment.id,
      expectedKrw: payment.amountKrw,
      gatewayKrw: balanceKrw,
    },
    now,
  );
  await closePayment(transaction, payment.id, {
    status: 'failed',
    failureReason: 'amountMismatch',
    gatewayTxId: charge.gatewayTxId,
  });
}
