import type { ApiClient } from '@city-gas/contract/client';
import type { Payment } from '@city-gas/contract/features/pay';
import { cardIssuers, paymentMethods, sumOwedKrw } from '@city-gas/rules/pay';
import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import type { Session } from '../households.ts';
import { checkoutScenarios } from './checkout-scenarios.ts';

/** Starts a payment of the oldest one or two bills that have no pending payment. */
async function startPayment(
  { journal, random }: RunContext,
  api: ApiClient,
  params: Session['params'],
): Promise<Payment | undefined> {
  const { owedBills, pendingPayments } = await api('GET /customers/:no/checkout', { params });
  const pendingBillIds = pendingPayments.flatMap((payment) => payment.billIds);
  const bills = owedBills
    .filter((bill) => !pendingBillIds.includes(bill.id))
    .slice(0, random.pickItem([1, 1, 1, 2]));
  if (bills.length === 0) return undefined;

  const body = {
    billIds: bills.map((bill) => bill.id),
    amountKrw: sumOwedKrw(bills),
    method: random.pickItem(paymentMethods),
    issuer: random.pickItem(cardIssuers),
  };
  const payment = await allowRefusal(
    api('POST /payments', { body }),
    'paymentPending',
    'billNotPayable',
    'totalChanged',
    'amountBelowMinimum',
  );
  if (payment) journal.payments.set(payment.id, payment);
  return payment;
}

async function makePayment(context: RunContext, api: ApiClient, params: Session['params']) {
  const payment = await startPayment(context, api, params);
  if (!payment) return;
  const runScenario = context.random.pickItem(checkoutScenarios);
  await runScenario({
    ...context,
    api,
    payment,
    payAgain: () => makePayment(context, api, params),
  });
}

export function payBills(context: RunContext, { member, params }: Session): Promise<void> {
  return makePayment(context, member.api, params);
}

export async function payBillsConcurrently(context: RunContext, session: Session): Promise<void> {
  const { member, partner, params } = session;
  await Promise.all([member, partner].map(({ api }) => makePayment(context, api, params)));
}
