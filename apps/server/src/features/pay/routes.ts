import { setTimeout } from 'node:timers/promises';
import { PAYMENT_RETURN_URL_PREFIX } from '@city-gas/rules/pay';
import { RequestError, throwServiceUnavailable } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { assertPayer, getCheckout, getPayment, listPayments } from './queries.ts';
import { type SettleOptions, settlePayment } from './settle.ts';
import { insertPayment, openGatewaySession } from './start.ts';
import { markReceiptSeen } from './unseen-payment.ts';

const SETTLE_WAIT_MS = 5_000;

/**
 * For requests that a customer waits on. If the gateway is slow or down they get the stored status,
 * while the settlement continues in the background or is left to the worker.
 */
async function trySettlePayment(
  services: Services,
  paymentId: string,
  options?: SettleOptions,
): Promise<void> {
  const settlement = settlePayment(services, paymentId, options).catch((error: unknown) => {
    services.log.warn({ err: error, paymentId }, 'Payment settlement failed');
  });
  await Promise.race([settlement, setTimeout(SETTLE_WAIT_MS, undefined, { ref: false })]);
}

export function addPayRoutes(router: Router): void {
  router.add('GET /customers/:no/checkout', getCheckout);
  router.add('GET /customers/:no/payments', listPayments);

  router.add('POST /payments', {
    prepare: openGatewaySession,
    async handle(context, session) {
      await insertPayment(context, session);
      return getPayment(context.db, context.userId, session.paymentId);
    },
  });

  router.add('GET /payments/:id', async ({ services, db, userId, params }) => {
    const payment = await getPayment(db, userId, params.id);
    if (payment.status === 'approved' || payment.failureReason === 'refused') return payment;
    await trySettlePayment(services, payment.id);
    return getPayment(db, userId, payment.id);
  });

  router.add('POST /payments/:id/cancel', {
    async prepare({ services, db, userId, params }) {
      await assertPayer(db, userId, params.id);
      await settlePayment(services, params.id, { shouldCancel: true }).catch(
        throwServiceUnavailable,
      );
    },
    async handle({ db, userId, params }) {
      const payment = await getPayment(db, userId, params.id);
      if (payment.status === 'pending') throw new RequestError('paymentConfirming');
      return payment;
    },
  });

  router.add('PUT /payments/:id/seen', async ({ db, userId, params }) => {
    await assertPayer(db, userId, params.id);
    await markReceiptSeen(db, params.id);
    return {};
  });

  router.add('GET /payments/:id/return/:client', async ({ services, params, query }) => {
    await trySettlePayment(services, params.id, { gatewayTxId: query.gatewayTxId });
    const prefix =
      params.client === 'app' ? PAYMENT_RETURN_URL_PREFIX : `${services.settings.appUrl}/payments/`;
    return { location: `${prefix}${params.id}` };
  });

  router.add('POST /payments/callback', {
    prepare: ({ services, body }) =>
      settlePayment(services, body.paymentId, { gatewayTxId: body.gatewayTxId }).catch(
        throwServiceUnavailable,
      ),
    handle: () => ({}),
  });
}
