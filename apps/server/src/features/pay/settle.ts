import { getNextLateCheck, getPaymentExpiry } from '@city-gas/rules/pay';
import { z } from 'zod';
import type { Database } from '../../db/connection.ts';
import type { GatewayResult } from '../../ports/payment-gateway.ts';
import type { Services } from '../../services.ts';
import { confirmIfAuthorized, isInFlight, listConfirmations } from './confirm.ts';
import { clearIncident } from './incidents.ts';
import { sendPendingRefund } from './refund.ts';
import { getRetryTime } from './retry.ts';
import { approvePayment, closePayment, type PaymentRecord, rejectCharge } from './transitions.ts';

export interface SettleOptions {
  /** An unverified transaction ID from a callback or a redirect. */
  gatewayTxId?: string | null;
  /** Cancels the payment unless the gateway has decided it or a confirm call is in flight. */
  shouldCancel?: boolean;
}

interface GatewayCheck extends SettleOptions {
  result: GatewayResult;
  /** Taken before the gateway was asked, so `result` is at least this recent. */
  checkedAt: Date;
}

const paymentIdSchema = z.uuid();

/** The gateway account may also hold orders of other systems, whose IDs have another format. */
export function isPaymentId(orderId: string): boolean {
  return paymentIdSchema.safeParse(orderId).success;
}

/** A recorded charge is final, which is why a repeat or a late failure changes nothing. */
function isCharged(payment: PaymentRecord): boolean {
  return payment.status === 'approved' || payment.failureReason === 'amountMismatch';
}

function assertSameOrder(result: GatewayResult, paymentId: string): void {
  if ('paymentId' in result && result.paymentId !== paymentId) {
    throw new Error(`The gateway returned order ${result.paymentId} for payment ${paymentId}`);
  }
}

async function scheduleCheck(
  db: Database,
  paymentId: string,
  nextCheckAt: Date | null,
): Promise<void> {
  await db.updateTable('payments').set({ nextCheckAt }).where('id', '=', paymentId).execute();
}

async function recordNoDecision(
  transaction: Database,
  payment: PaymentRecord,
  { checkedAt, shouldCancel }: GatewayCheck,
): Promise<void> {
  const nextCheckAt = getNextLateCheck(payment.createdAt, checkedAt);
  if (payment.status !== 'pending') return scheduleCheck(transaction, payment.id, nextCheckAt);

  const expiresAt = getPaymentExpiry(payment.createdAt);
  const confirmations = await listConfirmations(transaction, payment.id);
  const canClose = !confirmations.some((confirmation) => isInFlight(confirmation, checkedAt));
  if (canClose && shouldCancel) {
    return closePayment(transaction, payment.id, { status: 'cancelled', nextCheckAt });
  }
  if (canClose && checkedAt >= expiresAt) {
    return closePayment(transaction, payment.id, {
      status: 'failed',
      failureReason: 'expired',
      nextCheckAt,
    });
  }
  return scheduleCheck(
    transaction,
    payment.id,
    confirmations.length > 0 ? getRetryTime(checkedAt) : expiresAt,
  );
}

async function recordCheck(
  transaction: Database,
  payment: PaymentRecord,
  check: GatewayCheck,
  now: Date,
): Promise<void> {
  const { result } = check;
  switch (result.status) {
    case 'approved':
      // This server refunds only recorded charges, so any refund here was made at the gateway.
      return result.amountKrw === payment.amountKrw && result.refundedKrw === 0
        ? approvePayment(transaction, result, now)
        : rejectCharge(transaction, payment, result, now);
    case 'refused':
      return payment.status === 'pending'
        ? closePayment(transaction, payment.id, { status: 'failed', failureReason: 'refused' })
        : scheduleCheck(transaction, payment.id, null);
    case 'open':
    case 'authorized':
      return recordNoDecision(transaction, payment, check);
  }
}

/**
 * Asks the gateway about a payment and records the answer under a row lock. This is the only way in
 * which a payment's status changes, and it is safe to repeat or to run concurrently. It ignores an
 * unknown `paymentId`, and rejects if the gateway's answer is unknown.
 *
 * Call it outside any transaction: no connection is held while the gateway is called.
 */
export async function settlePayment(
  services: Services,
  paymentId: string,
  options: SettleOptions = {},
): Promise<void> {
  if (!isPaymentId(paymentId)) return;
  const { db, clock, paymentGateway } = services;
  const selectPayment = (source: Database) =>
    source.selectFrom('payments').selectAll().where('id', '=', paymentId);
  const payment = await selectPayment(db).executeTakeFirst();
  if (!payment || isCharged(payment)) return;

  const checkedAt = clock.now();
  let result = await paymentGateway.getResult(payment.id);
  if (
    payment.status === 'pending' &&
    !options.shouldCancel &&
    checkedAt < getPaymentExpiry(payment.createdAt)
  ) {
    result = await confirmIfAuthorized(services, payment, result, options.gatewayTxId);
  }
  assertSameOrder(result, payment.id);

  await db.transaction().execute(async (transaction) => {
    const lockedPayment = await selectPayment(transaction)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (isCharged(lockedPayment)) return;
    const now = clock.now();
    await recordCheck(transaction, lockedPayment, { ...options, result, checkedAt }, now);
    await clearIncident(transaction, 'gatewayUnreachable', payment.id, now);
  });
  if (result.status === 'approved') await sendPendingRefund(services, payment.id);
}
