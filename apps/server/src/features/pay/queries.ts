import type { Checkout, Payment } from '@city-gas/contract/features/pay';
import { maskName } from '@city-gas/rules/format';
import type { InferResult } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../db/connection.ts';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { listOwedBills } from '../bills/queries.ts';

/** Selects the payments of the contracts that the user is linked to. */
function selectVisiblePayments(db: Database, userId: string) {
  return db
    .selectFrom('payments')
    .innerJoin('links', 'links.contractId', 'payments.contractId')
    .leftJoin('users', 'users.id', 'payments.userId')
    .selectAll('payments')
    .select(['links.customerNo', 'users.name as payerName'])
    .select((builder) => [
      jsonArrayFrom(
        builder
          .selectFrom('paymentBills')
          .innerJoin('bills', 'bills.id', 'paymentBills.billId')
          .select(['bills.id', 'bills.period', 'paymentBills.amountKrw'])
          .whereRef('paymentBills.paymentId', '=', 'payments.id')
          .orderBy('bills.period')
          .orderBy('bills.id'),
      ).as('bills'),
      jsonObjectFrom(
        builder
          .selectFrom('paymentRefunds')
          .select(['paymentRefunds.amountKrw', 'paymentRefunds.state'])
          .whereRef('paymentRefunds.paymentId', '=', 'payments.id'),
      ).as('refund'),
    ])
    .where('links.userId', '=', userId);
}

type PaymentRow = InferResult<ReturnType<typeof selectVisiblePayments>>[number];

function convertPaymentRow(row: PaymentRow, userId: string): Payment {
  const isOwn = row.userId === userId;
  return {
    ...row,
    isOwn,
    url: isOwn ? row.url : null,
    hasUnseenResult: isOwn && row.hasUnseenResult,
    receiptNo: row.receiptNo ?? undefined,
    billIds: row.bills.map((bill) => bill.id),
    payerName: row.payerName && maskName(row.payerName),
    createdAt: row.createdAt.toISOString(),
    approvedAt: row.approvedAt?.toISOString() ?? null,
  };
}

/** Throws `notFound` unless the user is linked to the payment's contract. */
export async function getPayment(
  db: Database,
  userId: string,
  paymentId: string,
): Promise<Payment> {
  const row = await selectVisiblePayments(db, userId)
    .where('payments.id', '=', paymentId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return convertPaymentRow(row, userId);
}

export async function assertPayer(db: Database, userId: string, paymentId: string): Promise<void> {
  const payment = await getPayment(db, userId, paymentId);
  if (!payment.isOwn) throw new RequestError('forbidden');
}

export async function listPayments({
  db,
  userId,
  contract,
  query,
}: RouteContext<'GET /customers/:no/payments'>) {
  const page = await fetchPage(
    selectVisiblePayments(db, userId).where('payments.contractId', '=', contract.id),
    { columns: ['payments.createdAt', 'payments.id'], direction: 'desc' },
    query,
  );
  return { ...page, items: page.items.map((row) => convertPaymentRow(row, userId)) };
}

export async function getCheckout(
  context: RouteContext<'GET /customers/:no/checkout'>,
): Promise<Checkout> {
  const { db, userId, contract } = context;
  const pendingRows = await selectVisiblePayments(db, userId)
    .where('payments.contractId', '=', contract.id)
    .where('payments.status', '=', 'pending')
    .orderBy('payments.createdAt')
    .execute();
  const lastPayment = await db
    .selectFrom('payments')
    .select(['method', 'issuer'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    owedBills: await listOwedBills(context, contract),
    pendingPayments: pendingRows.map((row) => convertPaymentRow(row, userId)),
    lastMethod: lastPayment?.method ?? null,
    lastIssuer: lastPayment?.issuer ?? null,
  };
}
