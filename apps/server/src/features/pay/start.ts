import { randomUUID } from 'node:crypto';
import { type BillFacts, getBillStatus, getOwedKrw } from '@city-gas/rules/bills';
import type { Period } from '@city-gas/rules/calendar';
import { formatPeriod } from '@city-gas/rules/format';
import type { Language } from '@city-gas/rules/languages';
import { APP_URL_PREFIX, checkIssuer, checkPayment, getPaymentExpiry } from '@city-gas/rules/pay';
import { isConstraintViolation } from '../../db/connection.ts';
import { enforceVerdict, RequestError, throwServiceUnavailable } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import type { GatewayOrder } from '../../ports/payment-gateway.ts';
import { loadOverdueCutoff } from '../bills/overdue-cutoff.ts';
import { lockBills } from '../ledger/lock-bills.ts';

type StartContext = RouteContext<'POST /payments'>;

interface GatewaySession extends GatewayOrder {
  contractId: number;
  url: string;
}

function formatOrderName(firstPeriod: Period, billCount: number, language: Language): string {
  const month = formatPeriod(firstPeriod, language);
  const otherCount = billCount - 1;
  if (otherCount === 0)
    return { ko: `${month} 도시가스 요금`, en: `Gas bill for ${month}` }[language];
  return {
    ko: `${month} 도시가스 요금 외 ${otherCount}건`,
    en: `Gas bill for ${month} and ${otherCount} more`,
  }[language];
}

async function assertPayable(context: StartContext, bills: BillFacts[]): Promise<void> {
  const overdueCutoff = await loadOverdueCutoff(context);
  const balances = bills.map((bill) => ({
    status: getBillStatus(bill, overdueCutoff),
    owedKrw: getOwedKrw(bill),
  }));
  enforceVerdict(checkPayment(balances, context.body));
}

/** If `insertPayment` then refuses, nobody learns the session's URL, so it can never be charged. */
export async function openGatewaySession(context: StartContext): Promise<GatewaySession> {
  const { services, db, userId, body } = context;
  enforceVerdict(checkIssuer(body.method, body.issuer), 'issuer');
  const bills = await db
    .selectFrom('bills')
    .innerJoin('links', 'links.contractId', 'bills.contractId')
    .select(['bills.contractId', 'period', 'amountKrw', 'paidKrw', 'dueDate', 'isDebitScheduled'])
    .where('bills.id', 'in', body.billIds)
    .where('links.userId', '=', userId)
    .orderBy('period')
    .execute();
  const [firstBill] = bills;
  if (!firstBill || bills.length < body.billIds.length) throw new RequestError('notFound');
  const { contractId, period } = firstBill;
  if (bills.some((bill) => bill.contractId !== contractId)) {
    throw new RequestError('billsOfSeveralContracts', { field: 'billIds' });
  }
  await assertPayable(context, bills);

  const paymentId = randomUUID();
  const order: GatewayOrder = {
    paymentId,
    orderName: formatOrderName(period, bills.length, body.language),
    amountKrw: body.amountKrw,
    method: body.method,
    issuer: body.method === 'card' ? (body.issuer ?? null) : null,
    language: body.language,
    returnUrl: `${services.settings.publicUrl}/payments/${paymentId}/return/${body.client}`,
    appScheme: body.client === 'app' ? APP_URL_PREFIX : undefined,
  };
  const { url } = await services.paymentGateway.createSession(order).catch(throwServiceUnavailable);
  return { ...order, contractId, url };
}

export async function insertPayment(context: StartContext, session: GatewaySession): Promise<void> {
  const { db, now, userId, body } = context;
  const { paymentId, contractId, method, issuer, amountKrw, url } = session;
  await db
    .insertInto('payments')
    .values({
      id: paymentId,
      userId,
      contractId,
      method,
      issuer,
      amountKrw,
      url,
      hasUnseenResult: true,
      createdAt: now,
      nextCheckAt: getPaymentExpiry(now),
    })
    .execute();

  // A receipt or a correction may have been posted while the gateway was being called.
  const bills = await lockBills(db, body.billIds);
  await assertPayable(context, bills);
  await db
    .insertInto('paymentBills')
    .values(bills.map((bill) => ({ paymentId, billId: bill.id, amountKrw: getOwedKrw(bill) })))
    .execute()
    .catch((error: unknown) => {
      throw isConstraintViolation(error, 'one_pending_payment_per_bill')
        ? new RequestError('paymentPending')
        : error;
    });
}
