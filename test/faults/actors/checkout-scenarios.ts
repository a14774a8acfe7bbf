import type { ApiClient } from '@city-gas/contract/client';
import type { Payment } from '@city-gas/contract/features/pay';
import type { Authorization, TossPayment } from '../../providers/simulators/toss-records.ts';
import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import { queueCallbacks } from '../injectors/callbacks.ts';
import { incrementCount } from '../journal.ts';

interface Checkout extends RunContext {
  api: ApiClient;
  payment: Payment;
  payAgain: () => Promise<void>;
}

function authorizeOrder(checkout: Checkout, overrides: Partial<Authorization> = {}): TossPayment {
  const { cluster, payment } = checkout;
  const authorization = { orderId: payment.id, amount: payment.amountKrw, ...overrides };
  const order = cluster.providers.toss.records.authorizePayment(authorization);
  queueCallbacks(checkout, order);
  return order;
}

/** Charges `order` with no request from the server, as a long-delayed confirm call would. */
function chargeOrder(checkout: Checkout, order: TossPayment): void {
  checkout.cluster.providers.toss.records.confirmPayment({ ...order, amount: order.totalAmount });
  queueCallbacks(checkout, order);
}

async function returnToApp(checkout: Checkout, order: TossPayment): Promise<void> {
  const { api, journal } = checkout;
  const id = order.orderId;
  await api('GET /payments/:id/return/:client', {
    params: { id, client: 'app' },
    query: { gatewayTxId: order.paymentKey },
  });
  queueCallbacks(checkout, order);
  journal.payments.set(id, await api('GET /payments/:id', { params: { id } }));
}

async function cancelPayment({ api, payment }: Checkout): Promise<void> {
  const params = { id: payment.id };
  await allowRefusal(api('POST /payments/:id/cancel', { params }), 'paymentConfirming');
}

function completeCheckout(checkout: Checkout): Promise<void> {
  return returnToApp(checkout, authorizeOrder(checkout));
}

function useDeclinedCard(checkout: Checkout): Promise<void> {
  return returnToApp(checkout, authorizeOrder(checkout, { declineCode: 'REJECT_CARD_COMPANY' }));
}

async function abandonCheckout(): Promise<void> {}

async function authorizeWithoutReturning(checkout: Checkout): Promise<void> {
  authorizeOrder(checkout);
}

async function cancelDuringConfirmation(checkout: Checkout): Promise<void> {
  await Promise.all([completeCheckout(checkout), cancelPayment(checkout)]);
}

async function chargeAfterCancellation(checkout: Checkout): Promise<void> {
  const order = authorizeOrder(checkout);
  await cancelPayment(checkout);
  if (checkout.random.drawBoolean(0.7)) await checkout.payAgain();
  if (order.status !== 'IN_PROGRESS') return;
  incrementCount(checkout.journal.faultCounts, 'gateway charged after a cancellation');
  chargeOrder(checkout, order);
}

async function chargeWrongAmount(checkout: Checkout): Promise<void> {
  incrementCount(checkout.journal.faultCounts, 'gateway charged a wrong amount');
  chargeOrder(checkout, authorizeOrder(checkout, { amount: checkout.payment.amountKrw - 10 }));
}

/** What can happen after a payment starts. A scenario is repeated to make it more likely. */
export const checkoutScenarios: ((checkout: Checkout) => Promise<void>)[] = [
  ...Array.from({ length: 14 }, () => completeCheckout),
  useDeclinedCard,
  abandonCheckout,
  authorizeWithoutReturning,
  cancelDuringConfirmation,
  chargeAfterCancellation,
  chargeWrongAmount,
];
