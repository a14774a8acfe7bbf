import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createTossGateway } from '../../apps/server/providers/toss/gateway.ts';
import type { PaymentGateway } from '../../apps/server/src/ports/payment-gateway.ts';
import type { Authorization } from './simulators/toss-records.ts';
import { startTossSimulator } from './simulators/toss.ts';
import { LONG_TIMEOUT_MS, SHORT_TIMEOUT_MS } from './timeouts.ts';

let toss: Awaited<ReturnType<typeof startTossSimulator>>;
let gateway: PaymentGateway;

function createGateway(timeoutMs: number) {
  const { url: baseUrl, sdkUrl, credentials } = toss;
  const publicUrl = 'http://127.0.0.1';
  return createTossGateway({
    baseUrl,
    sdkUrl,
    publicUrl,
    timeoutMs,
    slowCallTimeoutMs: timeoutMs,
    ...credentials,
  });
}

beforeEach(async () => {
  toss = await startTossSimulator();
  gateway = createGateway(LONG_TIMEOUT_MS);
});
afterEach(() => toss.stop());

function authorizeOrder(overrides?: Partial<Authorization>) {
  const payment = toss.records.authorizePayment({
    orderId: randomUUID(),
    amount: 38_120,
    ...overrides,
  });
  return { paymentId: payment.orderId, gatewayTxId: payment.paymentKey, amountKrw: 38_120 };
}

function chargeOrder() {
  const order = authorizeOrder();
  toss.records.confirmPayment({
    orderId: order.paymentId,
    paymentKey: order.gatewayTxId,
    amount: order.amountKrw,
  });
  return order;
}

describe('lookup', () => {
  test('an order that Toss does not know is open', async () => {
    expect(await gateway.getResult(randomUUID())).toEqual({ status: 'open' });
  });

  test('a 404 about the merchant says nothing about the order', async () => {
    toss.queueFaults({ status: 404, body: { code: 'NOT_FOUND_MERCHANT' } });

    await expect(gateway.getResult(randomUUID())).rejects.toThrow('NOT_FOUND_MERCHANT');
  });

  test.for([
    ['41', 'authorized'],
    ['21', 'refused'],
  ])('an unconfirmed card of issuer %s is %s', async ([issuerCode, status]) => {
    const { paymentId } = authorizeOrder({ issuerCode });

    expect(await gateway.getResult(paymentId)).toMatchObject({ status });
  });

  test('an expired authorization is refused', async () => {
    const payment = toss.records.authorizePayment({ orderId: randomUUID(), amount: 38_120 });
    payment.status = 'EXPIRED';

    expect(await gateway.getResult(payment.orderId)).toEqual({
      status: 'refused',
      reason: 'EXPIRED',
    });
  });
});

describe('confirmation', () => {
  test('a retry after a lost response is approved and charges once', async () => {
    const order = authorizeOrder();
    toss.queueFaults('dropResponse');
    await expect(gateway.confirmPayment(order)).rejects.toThrow('fetch failed');

    expect(await gateway.confirmPayment(order)).toEqual({
      status: 'approved',
      ...order,
      refundedKrw: 0,
    });
    expect(toss.records.transactions).toHaveLength(1);
  });

  test('an order that Toss has already processed is approved', async () => {
    expect(await gateway.confirmPayment(chargeOrder())).toMatchObject({ status: 'approved' });
  });

  test.for(['INVALID_STOPPED_CARD', 'AN_UNLISTED_DECLINE'])('%s is a refusal', async (reason) => {
    const order = authorizeOrder({ declineCode: reason });

    expect(await gateway.confirmPayment(order)).toEqual({ status: 'refused', reason });
  });

  test('a payment key that Toss never issued is refused', async () => {
    const order = { paymentId: randomUUID(), gatewayTxId: '없는 키', amountKrw: 38_120 };

    expect(await gateway.confirmPayment(order)).toMatchObject({ status: 'refused' });
  });

  test.for([
    [400, 'PROVIDER_ERROR'],
    [401, 'UNAUTHORIZED_KEY'],
    [409, 'IDEMPOTENT_REQUEST_PROCESSING'],
    [500, 'FAILED_INTERNAL_SYSTEM_PROCESSING'],
  ] as const)('%i %s leaves the outcome unknown', async ([status, code]) => {
    toss.queueFaults({ status, body: { code } });

    await expect(gateway.confirmPayment(authorizeOrder())).rejects.toThrow(code);
  });

  test('silence leaves the outcome unknown', async () => {
    toss.queueFaults('hang');

    await expect(createGateway(SHORT_TIMEOUT_MS).confirmPayment(authorizeOrder())).rejects.toThrow(
      'timeout',
    );
  });
});

describe('refund', () => {
  const buildRefund = (amountKrw: number) => ({
    ...chargeOrder(),
    amountKrw,
    refundId: randomUUID(),
    reason: '중복 납부',
  });

  test('a retry after a lost response refunds once', async () => {
    const refund = buildRefund(10_000);
    toss.queueFaults('dropResponse');
    await expect(gateway.refundPayment(refund)).rejects.toThrow('fetch failed');

    expect(await gateway.refundPayment(refund)).toEqual({ status: 'refunded' });
    expect(await gateway.getResult(refund.paymentId)).toMatchObject({ refundedKrw: 10_000 });
  });

  test('more than the balance is refused', async () => {
    expect(await gateway.refundPayment(buildRefund(38_121))).toEqual({
      status: 'refused',
      reason: 'NOT_CANCELABLE_AMOUNT',
    });
  });

  test('an outage leaves the outcome unknown', async () => {
    toss.queueFaults('unavailable');

    await expect(gateway.refundPayment(buildRefund(10_000))).rejects.toThrow('HTTP 503');
  });
});

describe('the charges of a day', () => {
  function setTransactionTimes(getSeoulTime: (index: number) => string | undefined) {
    for (const [index, transaction] of toss.records.transactions.entries()) {
      transaction.transactionAt = new Date(`${getSeoulTime(index)}+09:00`);
    }
  }

  test('are read from every page', async () => {
    const orders = Array.from({ length: 1001 }, chargeOrder);
    setTransactionTimes(() => '2024-06-16T12:00');

    expect(await Array.fromAsync(gateway.listCharges('2024-06-16'))).toMatchObject(orders);
  });

  test('follow the Seoul calendar', async () => {
    const orders = Array.from({ length: 3 }, chargeOrder);
    setTransactionTimes(
      (index) => ['2024-06-15T23:59', '2024-06-16T00:00', '2024-06-17T00:00'][index],
    );

    expect(await Array.fromAsync(gateway.listCharges('2024-06-16'))).toMatchObject([orders[1]]);
  });

  test.for(['2024-06-16', '2024-06-17'])(
    'show on %s a charge of the 16th with its refund of the 17th',
    async (date) => {
      const order = chargeOrder();
      toss.records.cancelPayment(order.gatewayTxId, 10_000);
      setTransactionTimes((index) => ['2024-06-16T12:00', '2024-06-17T12:00'][index]);

      expect(await Array.fromAsync(gateway.listCharges(date))).toMatchObject([
        { ...order, refundedKrw: 10_000 },
      ]);
    },
  );
});
