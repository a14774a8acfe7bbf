import { expect } from 'vitest';
import { createUser } from '../../support/factories.ts';
import { listDevices } from '../../support/reminders.ts';
import { test } from '../../support/server-test.ts';

const DEVICE = { pushToken: 'token-1', platform: 'ios' } as const;

test('texts start on for payment reminders only', async ({ server }) => {
  const { api } = await createUser(server);

  const { items } = await api('GET /notification-preferences');

  expect(items).toEqual([
    { type: 'payment', push: true, messenger: true, sms: true },
    { type: 'reading', push: true, messenger: true, sms: false },
    { type: 'safety', push: true, messenger: true, sms: false },
    { type: 'visit', push: true, messenger: true, sms: false },
    { type: 'request', push: true, messenger: true, sms: false },
  ]);
});

test('changing one channel keeps earlier changes to the others', async ({ server }) => {
  const { api } = await createUser(server);
  const params = { type: 'visit' } as const;

  await api('PATCH /notification-preferences/:type', { params, body: { push: false } });
  await api('PATCH /notification-preferences/:type', { params, body: { sms: true } });

  const { items } = await api('GET /notification-preferences');
  expect(items).toContainEqual({ type: 'visit', push: false, messenger: true, sms: true });
});

test("a new push token replaces the session's old one", async ({ server }) => {
  const { api } = await createUser(server);
  await api('POST /devices', { body: DEVICE });

  await api('POST /devices', { body: { ...DEVICE, pushToken: 'token-2' } });

  expect(await listDevices(server)).toMatchObject([{ pushToken: 'token-2' }]);
});

test('a push token belongs to whoever registered it last', async ({ server }) => {
  const [firstUser, secondUser] = [await createUser(server), await createUser(server)];
  await firstUser.api('POST /devices', { body: DEVICE });

  await secondUser.api('POST /devices', { body: DEVICE });

  expect(await listDevices(server)).toMatchObject([{ userId: secondUser.id }]);
});

test.for(['POST /auth/logout', 'DELETE /devices/current'] as const)(
  '%s unbinds the push token',
  async (endpoint, { server }) => {
    const { api } = await createUser(server);
    await api('POST /devices', { body: DEVICE });

    await api(endpoint);

    expect(await listDevices(server)).toEqual([]);
  },
);
