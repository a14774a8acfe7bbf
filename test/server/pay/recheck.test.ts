import { expect } from 'vitest';
import {
  createPendingPayment,
  decideAtGateway,
  listOpenIncidents,
  runWorkAfter,
} from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';

test('a payment that is not approved fails after 30 minutes', async ({ server }) => {
  const { readStatus } = await createPendingPayment(server);

  await runWorkAfter(server, 29);
  expect(await readStatus()).toBe('pending');
  await runWorkAfter(server, 1);
  expect(await readStatus()).toBe('failed');
});

test('the recheck settles an approval whose callback was lost', async ({ server }) => {
  const { payment, fetchBill } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve', { callback: false });

  await runWorkAfter(server, 31);

  expect(await fetchBill()).toMatchObject({ status: 'paid' });
});

test('an approval after expiry is found without a callback', async ({ server }) => {
  const { payment, fetchBill } = await createPendingPayment(server);
  await runWorkAfter(server, 31);
  await decideAtGateway(server, payment, 'approve', { callback: false });

  await runWorkAfter(server, 10);

  expect(await fetchBill()).toMatchObject({ status: 'paid' });
});

test('an unreachable gateway leaves the payment pending and in front of staff', async ({
  server,
}) => {
  const { params, readStatus } = await createPendingPayment(server);
  server.standIns.paymentGateway.faultMode = 'failing';

  await runWorkAfter(server, 31);
  await runWorkAfter(server, 1);

  expect(await readStatus()).toBe('pending');
  expect(await listOpenIncidents(server)).toMatchObject([
    { kind: 'gatewayUnreachable', customerNo: params.no },
  ]);
});

test('the recheck completes once the gateway recovers', async ({ server }) => {
  const { readStatus } = await createPendingPayment(server);
  server.standIns.paymentGateway.faultMode = 'failing';
  await runWorkAfter(server, 31);

  server.standIns.paymentGateway.faultMode = 'working';
  await runWorkAfter(server, 1);

  expect(await readStatus()).toBe('failed');
  expect(await listOpenIncidents(server)).toEqual([]);
});
