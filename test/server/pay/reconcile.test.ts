import { assert, expect, vi } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { importFile, RECEIPT_HEADER } from '../../support/imports.ts';
import {
  createPendingPayment,
  decideAtGateway,
  listOpenIncidents,
  runWorkAfter,
} from '../../support/payments.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const DAY_MINUTES = 24 * 60;

async function createApprovedPayment(server: TestServer) {
  const { payment, fetchBill } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve');
  const gateway = server.standIns.paymentGateway;
  const session = gateway.sessions.get(payment.id);
  assert(session);
  return { payment, gateway, session, fetchBill };
}

/** Runs the hourly reconciliation `runCount` times while the gateway cannot list its charges. */
async function failReconciliation(server: TestServer, runCount: number) {
  const listCharges = vi.spyOn(server.standIns.paymentGateway, 'listCharges');
  listCharges.mockImplementation(() => {
    throw new Error('HTTP 503');
  });
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) await runWorkAfter(server, 60);
  return listCharges;
}

test('matching records open no incident', async ({ server }) => {
  await createApprovedPayment(server);

  await runWorkAfter(server, DAY_MINUTES);

  expect(await listOpenIncidents(server)).toEqual([]);
});

test('a charge that is made before midnight and settled after it opens no incident', async ({
  server,
}) => {
  server.setSeoulTime('2026-06-16T23:50');
  const { payment } = await createPendingPayment(server);
  await decideAtGateway(server, payment, 'approve', { callback: false });
  await runWorkAfter(server, 31);

  await runWorkAfter(server, DAY_MINUTES);

  expect(await listOpenIncidents(server)).toEqual([]);
});

test('a charge that is made after the last recheck is settled', async ({ server }) => {
  const { payment, fetchBill } = await createPendingPayment(server);
  await runWorkAfter(server, 2 * DAY_MINUTES);
  await decideAtGateway(server, payment, 'approve', { callback: false });

  await runWorkAfter(server, 3 * DAY_MINUTES);

  expect(await fetchBill()).toMatchObject({ status: 'paid' });
});

test("a refund from the gateway's dashboard is reported", async ({ server }) => {
  const { gateway, session } = await createApprovedPayment(server);
  await gateway.refundPayment({ ...session.transaction, refundId: 'dashboard', reason: 'Manual' });

  await runWorkAfter(server, DAY_MINUTES);

  expect(await listOpenIncidents(server)).toMatchObject([
    { kind: 'refundMismatch', expectedKrw: 0, gatewayKrw: 38_120 },
  ]);
});

test('staff can reverse a payment that was cancelled at the gateway', async ({ server }) => {
  const { payment, gateway, session, fetchBill } = await createApprovedPayment(server);
  await gateway.refundPayment({ ...session.transaction, refundId: 'dashboard', reason: 'Manual' });
  await runWorkAfter(server, DAY_MINUTES);

  await importFile(server, 'receipts', [
    RECEIPT_HEADER,
    `R-1,${payment.billIds[0]},reversal,38120,2026-06-17`,
  ]);

  expect(await fetchBill()).toMatchObject({ owedKrw: 38_120 });
});

test('a charge for an unknown order is reported', async ({ server }) => {
  vi.spyOn(server.standIns.paymentGateway, 'listCharges').mockImplementation(async function* () {
    yield { paymentId: 'order-1', gatewayTxId: 'T1', amountKrw: 5000, refundedKrw: 0 };
  });

  await server.runDueWork();

  expect(await listOpenIncidents(server)).toMatchObject([
    { kind: 'unknownCharge', orderId: 'order-1', gatewayKrw: 5000 },
  ]);
});

test('an approved payment that the gateway has no charge for is reported', async ({ server }) => {
  const { payment, gateway } = await createApprovedPayment(server);
  gateway.sessions.delete(payment.id);

  await runWorkAfter(server, DAY_MINUTES);

  expect(await listOpenIncidents(server)).toMatchObject([{ kind: 'missingCharge' }]);
});

test('the second staff member to resolve an incident is told of the conflict', async ({
  server,
}) => {
  const { payment, gateway } = await createApprovedPayment(server);
  gateway.sessions.delete(payment.id);
  await runWorkAfter(server, DAY_MINUTES);
  const [incident] = await listOpenIncidents(server);
  assert(incident);
  const office = await createOfficeClient(server, 'billing');
  const resolveIncident = (note: string) =>
    office('PATCH /office/payment-incidents/:id', {
      params: { id: incident.id },
      body: { state: 'resolved', version: incident.version, note },
    });

  expect(await resolveIncident('First')).toMatchObject({ state: 'resolved', note: 'First' });
  await expect(resolveIncident('Second')).rejects.toMatchObject({ code: 'versionConflict' });
});

test('a reconciliation that fails twice opens no incident', async ({ server }) => {
  await failReconciliation(server, 2);

  expect(await listOpenIncidents(server)).toEqual([]);
});

test('a reconciliation that keeps failing is reported once', async ({ server }) => {
  await failReconciliation(server, 4);

  expect(await listOpenIncidents(server)).toMatchObject([
    { kind: 'reconciliationFailed', unreconciledDate: '2026-06-15', orderId: null },
  ]);
});

test('a successful retry on a later day resolves a failed reconciliation', async ({ server }) => {
  const listCharges = await failReconciliation(server, 3);
  listCharges.mockRestore();

  await runWorkAfter(server, 2 * DAY_MINUTES);

  expect(await listOpenIncidents(server)).toEqual([]);
});

test('a date that is too old to retry stays reported', async ({ server }) => {
  const listCharges = await failReconciliation(server, 3);
  listCharges.mockRestore();

  await runWorkAfter(server, 7 * DAY_MINUTES);

  expect(await listOpenIncidents(server)).toMatchObject([{ unreconciledDate: '2026-06-15' }]);
});
