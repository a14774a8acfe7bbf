import { getChargeBalanceKrw } from '@city-gas/rules/pay';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import type { OperationContext } from '../../http/route-context.ts';
import type { GatewayTransaction } from '../../ports/payment-gateway.ts';
import type { Services } from '../../services.ts';
import { postLedgerEntries } from '../ledger/post-entries.ts';
import { enqueueMessage } from '../outbox/enqueue.ts';
import { clearIncident, openIncident } from './incidents.ts';
import { getRetryTime, processDueItems } from './retry.ts';

type Refund = Selectable<DB['paymentRefunds']>;
type RefundOutcome = 'refunded' | 'refused' | 'unknown';

/** Shown on the gateway's own receipt. */
const REFUND_REASON = '과오납 환불';

export async function scheduleRefund(
  transaction: Database,
  { paymentId, gatewayTxId, amountKrw }: GatewayTransaction,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('paymentRefunds')
    .values({ paymentId, gatewayTxId, amountKrw, nextAttemptAt: now })
    .execute();
}

function selectPendingRefund(db: Database, paymentId: string) {
  return db
    .selectFrom('paymentRefunds')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .where('state', '=', 'pending');
}

/** Returns the part of the charge that paid bills, which is its balance once `refund` is made. */
async function getAllocatedKrw(db: Database, refund: Refund): Promise<number> {
  const payment = await db
    .selectFrom('payments')
    .select(['status', 'amountKrw'])
    .where('id', '=', refund.paymentId)
    .executeTakeFirstOrThrow();
  return payment.status === 'approved' ? payment.amountKrw - refund.amountKrw : 0;
}

async function requestRefund(
  { db, paymentGateway }: Services,
  refund: Refund,
): Promise<RefundOutcome> {
  const { id, paymentId, gatewayTxId, amountKrw } = refund;
  const { status } = await paymentGateway.refundPayment({
    refundId: id,
    paymentId,
    gatewayTxId,
    amountKrw,
    reason: REFUND_REASON,
  });
  if (status === 'refunded') return status;
  // The gateway also refuses when the money has been returned already, such as from its dashboard.
  const charge = await paymentGateway.getResult(paymentId);
  if (charge.status !== 'approved') return 'refused';
  const allocatedKrw = await getAllocatedKrw(db, refund);
  return getChargeBalanceKrw(charge) <= allocatedKrw ? 'refunded' : 'refused';
}

async function completeRefund(
  transaction: Database,
  { id, paymentId }: Refund,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('paymentRefunds')
    .set({ state: 'refunded', refundedAt: now })
    .where('id', '=', id)
    .execute();
  const payers = await transaction
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .select(['users.id as userId', 'payments.contractId'])
    .where('payments.id', '=', paymentId)
    .execute();
  await enqueueMessage(transaction, payers, { type: 'paymentRefunded', refId: paymentId, now });
}

/** Keeps money that the gateway will not return as credit, which a refund claim can draw on. */
async function convertToCredit(
  transaction: Database,
  { id, paymentId, amountKrw }: Refund,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('paymentRefunds')
    .set({ state: 'credited' })
    .where('id', '=', id)
    .execute();
  const { billId } = await transaction
    .selectFrom('paymentBills')
    .select('billId')
    .where('paymentId', '=', paymentId)
    .orderBy('billId')
    .executeTakeFirstOrThrow();
  await postLedgerEntries(transaction, [
    { billId, kind: 'app', amountKrw, reference: id, receivedAt: now },
  ]);
  await openIncident(
    transaction,
    { kind: 'refundRefused', orderId: paymentId, expectedKrw: amountKrw },
    now,
  );
}

/** Sends the payment's pending refund, if it has one. Returns false if the refund stays pending. */
export async function sendPendingRefund(services: Services, paymentId: string): Promise<boolean> {
  const { db, clock, log } = services;
  const refund = await selectPendingRefund(db, paymentId).executeTakeFirst();
  if (!refund) return true;
  const outcome = await requestRefund(services, refund).catch((error: unknown): RefundOutcome => {
    log.warn({ err: error, paymentId }, 'Refund request failed');
    return 'unknown';
  });

  await db.transaction().execute(async (transaction) => {
    const lockedRefund = await selectPendingRefund(transaction, paymentId)
      .forUpdate()
      .executeTakeFirst();
    if (!lockedRefund) return;
    const now = clock.now();
    if (outcome === 'unknown') {
      await openIncident(
        transaction,
        { kind: 'refundDelayed', orderId: paymentId, expectedKrw: refund.amountKrw },
        now,
      );
      return;
    }
    if (outcome === 'refunded') await completeRefund(transaction, refund, now);
    else await convertToCredit(transaction, refund, now);
    await clearIncident(transaction, 'refundDelayed', paymentId, now);
  });
  return outcome !== 'unknown';
}

function claimDueRefunds({ db, now }: OperationContext, batchSize: number) {
  const dueRefunds = db
    .selectFrom('paymentRefunds')
    .select('id')
    .where('state', '=', 'pending')
    .where('nextAttemptAt', '<=', now)
    .orderBy('nextAttemptAt')
    .limit(batchSize)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('paymentRefunds')
    .set({ nextAttemptAt: getRetryTime(now) })
    .where('id', 'in', dueRefunds)
    .returning('paymentId')
    .execute();
}

export function sendDueRefunds(context: OperationContext): Promise<void> {
  return processDueItems(
    (batchSize) => claimDueRefunds(context, batchSize),
    (refund) => sendPendingRefund(context.services, refund.paymentId),
  );
}
