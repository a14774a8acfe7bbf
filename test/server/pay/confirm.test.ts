import { assert, expect, vi } from 'vitest';
import { advanceClock, createPendingPayment, runWorkAfter } from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

/** The customer has authorized, and the gateway reports the order as open until it is confirmed. */
async function createAuthorizedPayment(server: TestServer) {
  const household = await createPendingPayment(server);
  const { id } = household.payment;
  const gateway = server.standIns.paymentGateway;
  gateway.decidePayment(id, 'authorize');
  const session = gateway.sessions.get(id);
  assert(session);
  const getResult = vi
    .spyOn(gateway, 'getResult')
    .mockImplementation(async () =>
      session.result.status === 'authorized' ? { status: 'open' } : session.result,
    );
  const sendReturn = (gatewayTxId = session.transaction.gatewayTxId) =>
    server.app.inject(`/payments/${id}/return/app?gatewayTxId=${gatewayTxId}`);
  return { ...household, gateway, session, getResult, sendReturn };
}

test("the return's transaction ID is confirmed", async ({ server }) => {
  const { sendReturn, readStatus } = await createAuthorizedPayment(server);

  await sendReturn();

  expect(await readStatus()).toBe('approved');
});

test('a poll confirms an authorization that the gateway reports', async ({ server }) => {
  const { getResult, fetchPayment } = await createAuthorizedPayment(server);
  getResult.mockRestore();

  expect(await fetchPayment()).toMatchObject({ status: 'approved' });
});

test('an authorization for another amount is not confirmed', async ({ server }) => {
  const { getResult, session, sendReturn } = await createAuthorizedPayment(server);
  getResult.mockResolvedValue({ status: 'authorized', ...session.transaction, amountKrw: 100 });

  await sendReturn();

  expect(session.result.status).toBe('authorized');
});

test('a cancelled payment is never confirmed', async ({ server }) => {
  const { session, sendReturn, cancelPayment } = await createAuthorizedPayment(server);
  await cancelPayment();

  await sendReturn();

  expect(session.result.status).toBe('authorized');
});

test('a payment that is cancelled during the look-up is not confirmed', async ({ server }) => {
  const { session, getResult, sendReturn, cancelPayment } = await createAuthorizedPayment(server);
  getResult.mockImplementationOnce(async () => {
    await cancelPayment();
    return { status: 'open' };
  });

  await sendReturn();

  expect(session.result.status).toBe('authorized');
});

test('a payment older than 30 minutes is never confirmed', async ({ server }) => {
  const { session, sendReturn, readStatus } = await createAuthorizedPayment(server);
  advanceClock(server, 31);

  await sendReturn();

  expect(session.result.status).toBe('authorized');
  expect(await readStatus()).toBe('failed');
});

test('the worker repeats a confirm call whose outcome is unknown', async ({ server }) => {
  const { gateway, sendReturn, readStatus } = await createAuthorizedPayment(server);
  vi.spyOn(gateway, 'confirmPayment').mockRejectedValueOnce(new Error('Timeout'));
  await sendReturn();
  expect(await readStatus()).toBe('pending');

  await runWorkAfter(server, 1);

  expect(await readStatus()).toBe('approved');
});

test('a forged transaction ID does not replace the real one', async ({ server }) => {
  const { gateway, sendReturn, readStatus } = await createAuthorizedPayment(server);
  vi.spyOn(gateway, 'confirmPayment').mockRejectedValueOnce(new Error('Timeout'));
  await sendReturn();

  await sendReturn('forged');
  await runWorkAfter(server, 1);

  expect(await readStatus()).toBe('approved');
});

test('a forged transaction ID does not block cancellation', async ({ server }) => {
  const { sendReturn, cancelPayment } = await createAuthorizedPayment(server);

  await sendReturn('forged');

  expect(await cancelPayment()).toMatchObject({ status: 'cancelled' });
});

test('a payment cannot be cancelled while its confirm call may be in flight', async ({
  server,
}) => {
  const { gateway, sendReturn, cancelPayment } = await createAuthorizedPayment(server);
  vi.spyOn(gateway, 'confirmPayment').mockRejectedValueOnce(new Error('Timeout'));
  await sendReturn();

  await expect(cancelPayment()).rejects.toMatchObject({ code: 'paymentConfirming' });
});

test('no database connection is held during a confirm call', async ({ server }) => {
  const { gateway, sendReturn } = await createAuthorizedPayment(server);
  const { pool } = server.services;
  let busyConnectionCount;
  vi.spyOn(gateway, 'confirmPayment').mockImplementation(async () => {
    busyConnectionCount = pool.totalCount - pool.idleCount;
    return { status: 'open' };
  });

  await sendReturn();

  expect(busyConnectionCount).toBe(0);
});
