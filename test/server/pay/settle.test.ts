import { expect } from 'vitest';
import { createBill, createHousehold } from '../../support/factories.ts';
import {
  addHouseholdMember,
  createPendingPayment,
  decideAtGateway,
  runWorkAfter,
  startPayment,
} from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';

test('an approval pays the bill and issues a receipt number', async ({ server }) => {
  const { payment, fetchBill } = await createPendingPayment(server);

  await decideAtGateway(server, payment, 'approve');

  expect(await fetchBill()).toMatchObject({
    status: 'paid',
    entries: [{ kind: 'app', amountKrw: 38_120, receiptNo: '20260616-000001', payerName: '홍*동' }],
  });
});

test('a refusal fails the payment and leaves the bill payable', async ({ server }) => {
  const { api, bill, payment, readStatus } = await createPendingPayment(server);

  await decideAtGateway(server, payment, 'refuse');

  expect(await readStatus()).toBe('failed');
  expect(await startPayment(api, [bill])).toMatchObject({ status: 'pending' });
});

test.for(['approved', 'failed'])(
  'a callback that says %s changes nothing unless the gateway agrees',
  async (status, { server }) => {
    const { payment, readStatus, fetchBill } = await createPendingPayment(server);

    await server.api('POST /payments/callback', {
      body: { paymentId: payment.id, status, gatewayTxId: 'T123' },
    });

    expect(await readStatus()).toBe('pending');
    expect(await fetchBill()).toMatchObject({ status: 'unpaid' });
  },
);

test('a callback for an unknown order is ignored', async ({ server }) => {
  const body = { paymentId: 'p1', status: 'approved', gatewayTxId: 'T123' };

  expect(await server.api('POST /payments/callback', { body })).toEqual({});
});

test('callbacks, returns and polls that arrive together make one receipt', async ({ server }) => {
  const { payment, fetchPayment, fetchBill } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve', { callback: false });

  await Promise.all(
    Array.from({ length: 5 }).flatMap(() => [
      server.api('POST /payments/callback', {
        body: { paymentId: payment.id, status: 'approved' },
      }),
      server.app.inject(`/payments/${payment.id}/return/app`),
      fetchPayment(),
    ]),
  );

  expect(await fetchPayment()).toMatchObject({ receiptNo: '20260616-000001', refund: null });
  expect((await fetchBill()).entries).toHaveLength(1);
});

test('a late failure of an earlier payment does not reopen the bill', async ({ server }) => {
  const { api, bill, payment, fetchBill } = await createPendingPayment(server);
  await runWorkAfter(server, 31);
  await decideAtGateway(server, await startPayment(api, [bill]), 'approve');

  await decideAtGateway(server, payment, 'refuse');

  expect(await fetchBill()).toMatchObject({ status: 'paid' });
});

test('money goes to the chosen bill, not to the oldest', async ({ server }) => {
  const { api, params, contract } = await createHousehold(server);
  await createBill(server, contract, {
    period: '2026-01',
    amountKrw: 259_290,
    dueDate: '2026-02-25',
  });
  const april = await createBill(server, contract, { period: '2026-04' });

  await decideAtGateway(server, await startPayment(api, [april]), 'approve');

  expect((await api('GET /customers/:no/bills', { params, query: {} })).items).toMatchObject([
    { period: '2026-04', status: 'paid' },
    { period: '2026-01', status: 'overdue', owedKrw: 259_290 },
  ]);
});

test('the return redirects to the payment screen of the phone or the browser app', async ({
  server,
}) => {
  const { payment } = await createPendingPayment(server);
  const getLocation = async (client: string) =>
    (await server.app.inject(`/payments/${payment.id}/return/${client}`)).headers.location;

  expect(await getLocation('app')).toBe(`citygas://payments/${payment.id}`);
  expect(await getLocation('browser')).toBe(
    `${server.services.settings.appUrl}/payments/${payment.id}`,
  );
});

test('a poll during a gateway outage reports the payment as pending', async ({ server }) => {
  const { fetchPayment } = await createPendingPayment(server);
  server.standIns.paymentGateway.faultMode = 'failing';

  expect(await fetchPayment()).toMatchObject({ status: 'pending' });
});

test('a receipt stays unseen until the payer marks it', async ({ server }) => {
  const { api, payment, fetchPayment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');
  expect(await fetchPayment()).toMatchObject({ hasUnseenResult: true });

  await api('PUT /payments/:id/seen', { params: { id: payment.id } });

  expect(await fetchPayment()).toMatchObject({ hasUnseenResult: false });
});

test('cancelling frees the bill at once', async ({ server }) => {
  const { api, bill, cancelPayment } = await createPendingPayment(server);

  expect(await cancelPayment()).toMatchObject({ status: 'cancelled' });
  expect(await startPayment(api, [bill])).toMatchObject({ status: 'pending' });
});

test('cancelling a payment that the gateway has charged settles it', async ({ server }) => {
  const { payment, cancelPayment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve', { callback: false });

  expect(await cancelPayment()).toMatchObject({ status: 'approved' });
});

test('only the payer can cancel', async ({ server }) => {
  const { contract, payment } = await createPendingPayment(server);
  const member = await addHouseholdMember(server, contract);

  await expect(
    member.api('POST /payments/:id/cancel', { params: { id: payment.id } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});
