import { assert, expect, vi } from 'vitest';
import {
  createPendingPayment,
  decideAtGateway,
  listOpenIncidents,
  postBankReceipt,
  runWorkAfter,
  startPayment,
} from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

/** A pending payment of 38,120 won, with its session at the gateway. */
async function createGatewayPayment(server: TestServer) {
  const household = await createPendingPayment(server);
  const gateway = server.standIns.paymentGateway;
  const session = gateway.sessions.get(household.payment.id);
  assert(session);
  const refundFromDashboard = (amountKrw: number) =>
    gateway.refundPayment({
      ...session.transaction,
      amountKrw,
      refundId: 'dashboard',
      reason: 'Manual',
    });
  return { ...household, gateway, session, refundFromDashboard };
}

/** A pending payment of 38,120 won whose bill has since received 10,000 won at a bank. */
async function createExcessPayment(server: TestServer) {
  const household = await createGatewayPayment(server);
  await postBankReceipt(server, household.bill, 10_000);
  return household;
}

/** An unsettled charge of 38,120 won, of which `cancelledKrw` has been cancelled at the gateway. */
async function createCancelledCharge(server: TestServer, cancelledKrw: number) {
  const household = await createGatewayPayment(server);
  household.gateway.decidePayment(household.payment.id, 'approve');
  await household.refundFromDashboard(cancelledKrw);
  return household;
}

test('a late approval pays what is still owed and refunds the rest', async ({ server }) => {
  const { payment, session, fetchBill } = await createExcessPayment(server);
  await runWorkAfter(server, 31);

  await decideAtGateway(server, payment, 'approve');

  expect(await fetchBill()).toMatchObject({ status: 'paid', creditKrw: 0 });
  expect(session.result).toMatchObject({ refundedKrw: 10_000 });
});

test('a late approval for a bill that was paid again is refunded in full', async ({ server }) => {
  const { api, bill, payment, cancelPayment, fetchPayment } = await createPendingPayment(server);
  await cancelPayment();
  await decideAtGateway(server, await startPayment(api, [bill]), 'approve');

  await decideAtGateway(server, payment, 'approve');

  expect((await fetchPayment()).refund).toEqual({ amountKrw: 38_120, state: 'refunded' });
});

test('the payer gets one text about a refund', async ({ server }) => {
  const { payment, user } = await createExcessPayment(server);

  await Promise.all([
    decideAtGateway(server, payment, 'approve'),
    decideAtGateway(server, payment, 'approve'),
  ]);
  await runWorkAfter(server, 1);

  const texts = server.inbox.filter(
    ({ channel, text }) => channel === 'sms' && text.includes('환불'),
  );
  expect(texts).toMatchObject([{ to: user.phone, text: expect.stringContaining('10,000원') }]);
});

test('a refund whose response is lost is made once', async ({ server }) => {
  const { payment, gateway, session, fetchPayment } = await createExcessPayment(server);
  const refundPayment = gateway.refundPayment.bind(gateway);
  vi.spyOn(gateway, 'refundPayment').mockImplementationOnce(async (refund) => {
    await refundPayment(refund);
    throw new Error('Timeout');
  });
  await decideAtGateway(server, payment, 'approve');
  expect((await fetchPayment()).refund?.state).toBe('pending');

  await runWorkAfter(server, 1);

  expect((await fetchPayment()).refund?.state).toBe('refunded');
  expect(session.result).toMatchObject({ refundedKrw: 10_000 });
});

test('a refund that the gateway refuses becomes credit', async ({ server }) => {
  const { payment, gateway, fetchBill } = await createExcessPayment(server);
  vi.spyOn(gateway, 'refundPayment').mockResolvedValue({ status: 'refused', reason: 'EXPIRED' });

  await decideAtGateway(server, payment, 'approve');

  expect(await fetchBill()).toMatchObject({ creditKrw: 10_000 });
  expect(await listOpenIncidents(server)).toMatchObject([{ kind: 'refundRefused' }]);
});

test('a refund that is refused because it was made already adds no credit', async ({ server }) => {
  const { payment, gateway, refundFromDashboard, fetchBill } = await createExcessPayment(server);
  vi.spyOn(gateway, 'refundPayment').mockImplementationOnce(async () => {
    await refundFromDashboard(10_000);
    return { status: 'refused', reason: 'ALREADY_CANCELED' };
  });

  await decideAtGateway(server, payment, 'approve');

  expect(await fetchBill()).toMatchObject({ status: 'paid', creditKrw: 0 });
});

test('a charge of the wrong amount pays nothing and is refunded', async ({ server }) => {
  const { payment, session, fetchBill } = await createExcessPayment(server);
  session.transaction.amountKrw = 100;

  await decideAtGateway(server, payment, 'approve');

  expect(await fetchBill()).toMatchObject({ owedKrw: 28_120 });
  expect(session.result).toMatchObject({ refundedKrw: 100 });
});

test.for([38_120, 10_000])(
  'a charge of which %i won was cancelled before settlement pays nothing',
  async (cancelledKrw, { server }) => {
    const { session, fetchBill, fetchPayment } = await createCancelledCharge(server, cancelledKrw);

    expect(await fetchPayment()).toMatchObject({ status: 'failed' });
    expect(await fetchBill()).toMatchObject({ status: 'unpaid', owedKrw: 38_120 });
    expect(session.result).toMatchObject({ refundedKrw: 38_120 });
  },
);

test('a charge that was cancelled before settlement is reported once', async ({ server }) => {
  await createCancelledCharge(server, 38_120);

  await runWorkAfter(server, 24 * 60);

  expect(await listOpenIncidents(server)).toMatchObject([
    { kind: 'amountMismatch', expectedKrw: 38_120, gatewayKrw: 0 },
  ]);
});

test('an earlier cancellation is not mistaken for the refund of the balance', async ({
  server,
}) => {
  const { gateway, fetchPayment } = await createCancelledCharge(server, 30_000);
  vi.spyOn(gateway, 'refundPayment').mockResolvedValue({ status: 'refused', reason: 'EXPIRED' });

  expect((await fetchPayment()).refund).toEqual({ amountKrw: 8120, state: 'credited' });
});
