import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { expect, test, vi } from 'vitest';
import { createTossGateway } from '../../apps/server/providers/toss/gateway.ts';
import { tossRoutes } from '../../apps/server/providers/toss/routes.ts';
import { handleError } from '../../apps/server/src/http/error-handler.ts';
import type { GatewayOrder } from '../../apps/server/src/ports/payment-gateway.ts';

const publicUrl = 'https://gas.example';
const toss = {
  baseUrl: 'https://toss.example',
  sdkUrl: 'https://toss.example/sdk',
  clientKey: 'test_ck_1',
  secretKey: 'test_sk_1',
  timeoutMs: 1,
  slowCallTimeoutMs: 1,
  publicUrl,
};
const order: GatewayOrder = {
  paymentId: randomUUID(),
  orderName: '도시가스 요금',
  amountKrw: 38_120,
  method: 'card',
  issuer: 'gwangju',
  language: 'ko',
  returnUrl: `${publicUrl}/return`,
};

function createApp(onPaymentHint = async (_paymentId: string) => {}) {
  return Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setErrorHandler(handleError)
    .register(tossRoutes, { toss, onPaymentHint });
}

async function getCheckoutPage(overrides?: Partial<GatewayOrder>, secretKey = toss.secretKey) {
  const { url } = await createTossGateway({ ...toss, secretKey }).createSession({
    ...order,
    ...overrides,
  });
  return createApp().inject(url);
}

test("a card payment opens the chosen issuer's own window", async () => {
  const { body } = await getCheckoutPage();

  expect(body).toContain('"method":"CARD","card":{"flowMode":"DIRECT","cardCompany":"46"}');
});

test('a transfer opens the transfer window', async () => {
  const { body } = await getCheckoutPage({ method: 'transfer', issuer: null });

  expect(body).toContain('"method":"TRANSFER"}');
});

test('an order name cannot close the script element', async () => {
  const { body } = await getCheckoutPage({ orderName: '</script><b>' });

  expect(body).not.toContain('<b>');
});

test('an order that this server did not sign has no checkout page', async () => {
  const { statusCode } = await getCheckoutPage({}, 'test_sk_other');

  expect(statusCode).toBe(404);
});

test("Toss's payment key reaches the return URL as gatewayTxId", async () => {
  const response = await createApp().inject({
    url: '/toss/success',
    query: { next: order.returnUrl, paymentKey: 'key-1' },
  });

  expect(response.headers.location).toBe(`${order.returnUrl}?gatewayTxId=key-1`);
});

test('a return URL on another origin is refused', async () => {
  const response = await createApp().inject({
    url: '/toss/success',
    query: { next: 'https://other.example/', paymentKey: 'key-1' },
  });

  expect(response.json()).toMatchObject({ code: 'invalidValue', field: 'next' });
});

test.for([
  [order.paymentId, [[order.paymentId]]],
  ['an-order-of-the-website', []],
] as const)(
  'a webhook is acknowledged, and is a hint only for our own order IDs (%#)',
  async ([orderId, expectedCalls]) => {
    const onPaymentHint = vi.fn(async () => {});
    const body = { eventType: 'PAYMENT_STATUS_CHANGED', data: { orderId, status: 'DONE' } };

    const response = await createApp(onPaymentHint).inject({
      method: 'POST',
      url: '/toss/webhook',
      body,
    });

    expect(response.statusCode).toBe(200);
    expect(onPaymentHint.mock.calls).toEqual(expectedCalls);
  },
);
