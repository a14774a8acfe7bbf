import type { OperationContext } from '../../http/route-context.ts';
import { openIncident } from './incidents.ts';
import { getRetryTime, processDueItems } from './retry.ts';
import { settlePayment } from './settle.ts';

/** Moving `nextCheckAt` both claims the payments and schedules their retry if this worker dies. */
function claimDuePayments({ db, now }: OperationContext, batchSize: number) {
  const duePayments = db
    .selectFrom('payments')
    .select('id')
    .where('nextCheckAt', '<=', now)
    .orderBy('nextCheckAt')
    .limit(batchSize)
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('payments')
    .set({ nextCheckAt: getRetryTime(now) })
    .where('id', 'in', duePayments)
    .returning('id')
    .execute();
}

function reportIfPending({ db, now }: OperationContext, paymentId: string): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    // The lock keeps the incident from being opened just after a concurrent settlement cleared it.
    const payment = await transaction
      .selectFrom('payments')
      .select('amountKrw')
      .where('id', '=', paymentId)
      .where('status', '=', 'pending')
      .forShare()
      .executeTakeFirst();
    if (!payment) return;
    await openIncident(
      transaction,
      { kind: 'gatewayUnreachable', orderId: paymentId, expectedKrw: payment.amountKrw },
      now,
    );
  });
}

async function recheckPayment(context: OperationContext, paymentId: string): Promise<boolean> {
  try {
    await settlePayment(context.services, paymentId);
    return true;
  } catch (error) {
    context.services.log.warn({ err: error, paymentId }, 'Payment recheck failed');
    await reportIfPending(context, paymentId);
    return false;
  }
}

export function recheckDuePayments(context: OperationContext): Promise<void> {
  return processDueItems(
    (batchSize) => claimDuePayments(context, batchSize),
    (payment) => recheckPayment(context, payment.id),
  );
}
