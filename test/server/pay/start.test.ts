import type { ApiError } from '@city-gas/contract/client';
import { expect, vi } from 'vitest';
import { createBill, createContract, createLink } from '../../support/factories.ts';
import {
  addHouseholdMember,
  createBilledHousehold,
  createPendingPayment,
  postBankReceipt,
  startPayment,
} from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';

test('50 overlapping attempts by two household members leave one pending payment', async ({
  server,
}) => {
  const { api, params, contract, bill } = await createBilledHousehold(server);
  const bills = [bill, await createBill(server, contract, { period: '2026-04' })];
  const member = await addHouseholdMember(server, contract);

  const attempts = Array.from({ length: 25 }).flatMap(() => [
    startPayment(api, bills),
    startPayment(member.api, bills.toReversed()),
  ]);
  const outcomes = await Promise.all(
    attempts.map((attempt) =>
      attempt.then(
        (payment) => payment.status,
        (error: ApiError) => error.code,
      ),
    ),
  );

  expect(outcomes.filter((outcome) => outcome !== 'paymentPending')).toEqual(['pending']);
  const { items } = await api('GET /customers/:no/payments', { params, query: {} });
  expect(items).toHaveLength(1);
});

test('a retry with the same idempotency key returns the same payment', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);
  const sendRequest = () =>
    api('POST /payments', {
      body: { billIds: [bill.id], method: 'transfer', amountKrw: 38_120 },
      idempotencyKey: 'key-1',
    });

  expect(await sendRequest()).toEqual(await sendRequest());
});

test('an outdated total is refused with the new total', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);
  await postBankReceipt(server, bill, 30_000);

  await expect(startPayment(api, [bill])).rejects.toMatchObject({
    code: 'totalChanged',
    values: { totalKrw: 8120 },
  });
});

test('a bill that is paid while the gateway session opens is refused', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);
  vi.spyOn(server.standIns.paymentGateway, 'createSession').mockImplementation(async () => {
    await postBankReceipt(server, bill, bill.amountKrw);
    return { url: server.url };
  });

  await expect(startPayment(api, [bill])).rejects.toMatchObject({ code: 'billNotPayable' });
});

test('a bill that is scheduled for auto-debit cannot be paid', async ({ server }) => {
  const { api, contract } = await createBilledHousehold(server);
  const bill = await createBill(server, contract, { isDebitScheduled: true });

  await expect(startPayment(api, [bill])).rejects.toMatchObject({ code: 'billNotPayable' });
});

test("a total below the gateway's minimum is refused", async ({ server }) => {
  const { api, contract } = await createBilledHousehold(server);
  const bill = await createBill(server, contract, { amountKrw: 90 });

  await expect(startPayment(api, [bill])).rejects.toMatchObject({ code: 'amountBelowMinimum' });
});

test('a card payment needs an issuer', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);

  await expect(
    api('POST /payments', { body: { billIds: [bill.id], method: 'card', amountKrw: 38_120 } }),
  ).rejects.toMatchObject({ code: 'issuerRequired', field: 'issuer' });
});

test('a bill cannot be listed twice', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);

  await expect(startPayment(api, [bill, bill])).rejects.toMatchObject({ code: 'invalidValue' });
});

test("another customer's bill cannot be included", async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);
  const stranger = await createBilledHousehold(server);

  await expect(startPayment(api, [bill, stranger.bill])).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('one payment covers one customer number', async ({ server }) => {
  const { api, user, bill } = await createBilledHousehold(server);
  const secondContract = await createContract(server);
  await createLink(server, user, secondContract);

  await expect(
    startPayment(api, [bill, await createBill(server, secondContract)]),
  ).rejects.toMatchObject({ code: 'billsOfSeveralContracts' });
});

test('a gateway outage at the start does not lock the bill', async ({ server }) => {
  const { api, bill } = await createBilledHousehold(server);
  server.standIns.paymentGateway.faultMode = 'failing';
  await expect(startPayment(api, [bill])).rejects.toMatchObject({ code: 'serviceUnavailable' });

  server.standIns.paymentGateway.faultMode = 'working';

  expect(await startPayment(api, [bill])).toMatchObject({ status: 'pending' });
});

test('the last method and issuer are remembered', async ({ server }) => {
  const { api, params } = await createPendingPayment(server);

  expect(await api('GET /customers/:no/checkout', { params })).toMatchObject({
    lastMethod: 'card',
    lastIssuer: 'shinhan',
  });
});

test('a household member sees a pending payment with a masked name and no URL', async ({
  server,
}) => {
  const { contract, params } = await createPendingPayment(server);
  const member = await addHouseholdMember(server, contract);

  expect(await member.api('GET /customers/:no/checkout', { params })).toMatchObject({
    pendingPayments: [{ payerName: '홍*동', isOwn: false, url: null }],
  });
});
