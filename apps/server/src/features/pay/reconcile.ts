import { addDays, type CalendarDate, getSeoulInstant } from '@city-gas/rules/calendar';
import { type InferResult, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';
import type { GatewayCharge } from '../../ports/payment-gateway.ts';
import { type NewIncident, openIncident } from './incidents.ts';
import {
  recordReconciliationFailure,
  recordReconciliationSuccess,
} from './reconciliation-results.ts';
import { isPaymentId, settlePayment } from './settle.ts';

function selectRecords(db: Database) {
  return db
    .selectFrom('payments')
    .leftJoin('paymentRefunds as refunds', 'refunds.paymentId', 'payments.id')
    .select(['payments.id', 'payments.status', 'payments.failureReason', 'payments.amountKrw'])
    .select(['refunds.state as refundState', 'refunds.amountKrw as refundKrw']);
}

type LocalRecord = InferResult<ReturnType<typeof selectRecords>>[number];

function findDifference(
  record: LocalRecord,
  charge: GatewayCharge | undefined,
): NewIncident | undefined {
  const { id: orderId, amountKrw: expectedKrw } = record;
  // `settlePayment` has reported this one already.
  if (record.failureReason === 'amountMismatch') return undefined;
  if (!charge) return { kind: 'missingCharge', orderId, expectedKrw, gatewayKrw: 0 };
  const chargedKrw = record.status === 'approved' ? expectedKrw : 0;
  if (charge.amountKrw !== chargedKrw) {
    return {
      kind: 'amountMismatch',
      orderId,
      expectedKrw: chargedKrw,
      gatewayKrw: charge.amountKrw,
    };
  }
  // The gateway may have made a pending refund whose response was lost.
  if (record.refundState === 'pending' && charge.refundedKrw === record.refundKrw) return undefined;
  const refundedKrw = record.refundState === 'refunded' ? (record.refundKrw ?? 0) : 0;
  if (charge.refundedKrw === refundedKrw) return undefined;
  return {
    kind: 'refundMismatch',
    orderId,
    expectedKrw: refundedKrw,
    gatewayKrw: charge.refundedKrw,
  };
}

/**
 * Settles a charge that was never reported to us, then compares fresh copies of both sides: the list
 * may be outdated, and a charge made just before midnight may be approved here on the next date.
 */
async function verifyDifference(
  { services, db, now }: OperationContext,
  paymentId: string,
): Promise<void> {
  await settlePayment(services, paymentId);
  const record = await selectRecords(db)
    .where('payments.id', '=', paymentId)
    .executeTakeFirstOrThrow();
  const result = await services.paymentGateway.getResult(paymentId);
  const incident = findDifference(record, result.status === 'approved' ? result : undefined);
  if (incident) await openIncident(db, incident, now);
}

async function reconcileDate(context: OperationContext, date: CalendarDate): Promise<void> {
  const { services, db, now } = context;
  const charges = new Map<string, GatewayCharge>();
  for await (const charge of services.paymentGateway.listCharges(date)) {
    charges.set(charge.paymentId, charge);
  }
  const chargedPaymentIds = [...charges.keys()].filter(isPaymentId);
  const records = await selectRecords(db)
    .where((where) =>
      where.or([
        where('payments.id', '=', sql<string>`any(${chargedPaymentIds})`),
        where('approvedAt', '>=', getSeoulInstant(date)).and(
          'approvedAt',
          '<',
          getSeoulInstant(addDays(date, 1)),
        ),
      ]),
    )
    .execute();

  for (const record of records) {
    if (findDifference(record, charges.get(record.id))) await verifyDifference(context, record.id);
    charges.delete(record.id);
  }
  for (const [orderId, { amountKrw }] of charges) {
    await openIncident(
      db,
      { kind: 'unknownCharge', orderId, expectedKrw: 0, gatewayKrw: amountKrw },
      now,
    );
  }
}

/** After a longer outage, older dates are skipped. */
const MAX_BACKLOG_DAYS = 7;

/** Compares each finished date with the gateway's records, once. A failed date is retried. */
export async function reconcilePayments(context: OperationContext): Promise<void> {
  const { services, db, today } = context;
  const latest = await db
    .selectFrom('reconciliations')
    .select(['date', 'completedAt'])
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  const firstDate = latest ? addDays(latest.date, latest.completedAt ? 1 : 0) : addDays(today, -1);
  const dates = Array.from({ length: MAX_BACKLOG_DAYS }, (_, index) =>
    addDays(today, index - MAX_BACKLOG_DAYS),
  ).filter((date) => date >= firstDate);
  for (const date of dates) {
    try {
      await reconcileDate(context, date);
    } catch (error) {
      services.log.error({ err: error, date }, 'Payment reconciliation failed');
      await recordReconciliationFailure(context, date);
      return;
    }
    await recordReconciliationSuccess(context, date);
  }
}
