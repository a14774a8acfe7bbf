import { expect } from 'vitest';
import { createBill, createHousehold, createUser } from '../../support/factories.ts';
import { uploadPhoto } from '../../support/files.ts';
import {
  createBilledHousehold,
  createPendingPayment,
  decideAtGateway,
  startPayment,
} from '../../support/payments.ts';
import { SMELL_REPORT } from '../../support/reports.ts';
import { claimRefund, createHouseholdInCredit } from '../../support/requests.ts';
import { test } from '../../support/server-test.ts';

test('a JSON content type with an empty body counts as no body', async ({ server }) => {
  const { token } = await createUser(server);

  const response = await fetch(`${server.url}/auth/logout`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
  });

  expect(response.status).toBe(200);
});

test('an attachment is found by its IDs in upper case', async ({ server }) => {
  const household = await createHouseholdInCredit(server);
  const fileId = await uploadPhoto(household.api);
  const { id } = await claimRefund(household, { attachments: [fileId] });

  const download = household.api('GET /requests/:id/attachments/:fileId', {
    params: { id: id.toUpperCase(), fileId: fileId.toUpperCase() },
  });

  await expect(download).resolves.toBeTruthy();
});

test('the stand-in gateway finds a payment by its ID in upper case', async ({ server }) => {
  const { payment, readStatus } = await createPendingPayment(server);

  await decideAtGateway(server, { id: payment.id.toUpperCase() }, 'approve');

  expect(await readStatus()).toBe('approved');
});

test.for(['B/2026 #5?%', `{"a",\\'}`, '청'.repeat(64)])(
  'the bill %s can be paid and read',
  async (id, { server }) => {
    const { api, contract } = await createHousehold(server);
    const bill = await createBill(server, contract, { id });

    await decideAtGateway(server, await startPayment(api, [bill]), 'approve');

    expect(await api('GET /bills/:id', { params: { id } })).toMatchObject({ id, status: 'paid' });
  },
);

test('a digging report needs only the fields that every report has', async ({ server }) => {
  const report = await server.api('POST /reports', { body: { ...SMELL_REPORT, kind: 'digging' } });

  expect(report).toMatchObject({ kind: 'digging', state: 'received' });
});

test('a write whose account is deleted while it runs is refused as signed out', async ({
  server,
}) => {
  const { api, bill, user } = await createBilledHousehold(server);
  server.standIns.paymentGateway.createSession = async () => {
    await api('POST /me/deletion', { body: { password: user.password } });
    return { url: server.url };
  };

  await expect(startPayment(api, [bill])).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the OpenAPI document describes uploads, the idempotency key and problems', async ({
  server,
}) => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();

  expect(paths['/files'].post).toMatchObject({
    parameters: [{ name: 'name' }, { name: 'Idempotency-Key', in: 'header' }],
    requestBody: { content: { 'application/octet-stream': {} } },
    responses: { default: { content: { 'application/problem+json': {} } } },
  });
});
