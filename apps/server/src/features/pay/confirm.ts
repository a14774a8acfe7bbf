import { addMinutes } from '@city-gas/rules/calendar';
import type { Database } from '../../db/connection.ts';
import type { GatewayResult, GatewayTransaction } from '../../ports/payment-gateway.ts';
import type { Services } from '../../services.ts';
import { getRetryTime } from './retry.ts';
import type { PaymentRecord } from './transitions.ts';

/** Longer than any gateway adapter waits for a confirm call. */
const CONFIRM_TIMEOUT_MINUTES = 2;

/** Lists the confirm calls whose outcome is unknown, least recently tried first. */
export function listConfirmations(db: Database, paymentId: string) {
  return db
    .selectFrom('paymentConfirmations')
    .select(['gatewayTxId', 'startedAt'])
    .where('paymentId', '=', paymentId)
    .orderBy('startedAt')
    .execute();
}

export function isInFlight(confirmation: { startedAt: Date }, now: Date): boolean {
  return now < addMinutes(confirmation.startedAt, CONFIRM_TIMEOUT_MINUTES);
}

/**
 * Commits the intent to confirm, so that the worker resumes it after a crash. Returns false if the
 * payment is no longer pending. The update takes the row lock that cancellation and expiry take.
 */
function recordIntent(
  { db, clock }: Services,
  { paymentId, gatewayTxId }: GatewayTransaction,
): Promise<boolean> {
  const startedAt = clock.now();
  return db.transaction().execute(async (transaction) => {
    const pendingPayment = await transaction
      .updateTable('payments')
      .set({ nextCheckAt: getRetryTime(startedAt) })
      .where('id', '=', paymentId)
      .where('status', '=', 'pending')
      .returning('id')
      .executeTakeFirst();
    if (!pendingPayment) return false;
    await transaction
      .insertInto('paymentConfirmations')
      .values({ paymentId, gatewayTxId, startedAt })
      .onConflict((conflict) =>
        conflict.columns(['paymentId', 'gatewayTxId']).doUpdateSet({ startedAt }),
      )
      .execute();
    return true;
  });
}

async function confirmTransaction(
  services: Services,
  transaction: GatewayTransaction,
): Promise<GatewayResult> {
  if (!(await recordIntent(services, transaction))) return { status: 'open' };
  const result = await services.paymentGateway.confirmPayment(transaction);
  if (result.status === 'refused' || result.status === 'open') {
    await services.db
      .deleteFrom('paymentConfirmations')
      .where('paymentId', '=', transaction.paymentId)
      .where('gatewayTxId', '=', transaction.gatewayTxId)
      .execute();
  }
  return result;
}

/** Charges the payment if the customer has authorized it, and returns the gateway's latest result. */
export async function confirmIfAuthorized(
  services: Services,
  payment: PaymentRecord,
  result: GatewayResult,
  hintedTxId: string | null | undefined,
): Promise<GatewayResult> {
  const order = { paymentId: payment.id, amountKrw: payment.amountKrw };
  if (result.status === 'authorized' && result.amountKrw === payment.amountKrw) {
    return confirmTransaction(services, { ...order, gatewayTxId: result.gatewayTxId });
  }
  if (result.status !== 'open') return result;

  // A gateway may report an authorized order as open until it is confirmed.
  const [earlierAttempt] = await listConfirmations(services.db, payment.id);
  const gatewayTxId = hintedTxId || earlierAttempt?.gatewayTxId;
  if (!gatewayTxId) return result;
  const confirmResult = await confirmTransaction(services, { ...order, gatewayTxId });
  // Anyone can send a hint, so a refusal may concern a forged ID and not the order.
  return confirmResult.status === 'refused'
    ? services.paymentGateway.getResult(payment.id)
    : confirmResult;
}
