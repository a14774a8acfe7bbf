import type { ChannelPreference } from '@city-gas/rules/outbox';
import { createBill, createHousehold } from './factories.ts';
import type { TestServer } from './test-server.ts';

/** A household with a registered device and a bill for which `billDueSoon` is due on `TODAY`. */
export async function createHouseholdWithDueBill(
  server: TestServer,
  preference: Partial<ChannelPreference> = {},
) {
  const household = await createHousehold(server);
  const { api, contract, user } = household;
  const bill = await createBill(server, contract, { dueDate: '2026-06-18' });
  const pushToken = `token-${user.loginId}`;
  await api('POST /devices', { body: { pushToken, platform: 'android' } });
  await api('PATCH /notification-preferences/:type', {
    params: { type: 'payment' },
    body: preference,
  });
  return { ...household, bill, pushToken, phone: String(user.phone) };
}

export function listUsedChannels(server: TestServer) {
  return server.inbox.map((message) => message.channel);
}

export function listMessageRows(server: TestServer) {
  return server.db.selectFrom('messages').selectAll().orderBy('id').execute();
}

export function listDevices(server: TestServer) {
  return server.db.selectFrom('devices').select(['pushToken', 'userId']).execute();
}

/** Runs the due work at each of the Seoul wall-clock times, in order. */
export async function runDueWorkAt(server: TestServer, ...dateTimes: string[]) {
  for (const dateTime of dateTimes) {
    server.setSeoulTime(dateTime);
    await server.runDueWork();
  }
}
