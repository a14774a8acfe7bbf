import { reminderTypeOfMessage } from '@city-gas/rules/reminders';
import { expect } from 'vitest';
import { features } from '../../../apps/server/src/features.ts';
import { enqueueMessage } from '../../../apps/server/src/features/outbox/enqueue.ts';
import { createLink, createUser } from '../../support/factories.ts';
import {
  createHouseholdWithDueBill,
  listMessageRows,
  listUsedChannels,
  runDueWorkAt,
} from '../../support/reminders.ts';
import { test } from '../../support/server-test.ts';

test('every message type has exactly one definition', () => {
  const definitions = features.flatMap((feature) => feature.messages ?? []);

  expect(definitions.map(({ type }) => type).toSorted()).toEqual(
    Object.keys(reminderTypeOfMessage).toSorted(),
  );
});

test('a payment reminder goes out on all three channels by default', async ({ server }) => {
  await createHouseholdWithDueBill(server);

  await server.runDueWork();

  expect(listUsedChannels(server)).toEqual(['push', 'messenger', 'sms']);
});

test('a reminder whose channels are all off is skipped', async ({ server }) => {
  await createHouseholdWithDueBill(server, { push: false, messenger: false, sms: false });

  await server.runDueWork();

  expect(server.inbox).toEqual([]);
  expect(await listMessageRows(server)).toMatchObject([{ state: 'skipped', reason: 'noChannel' }]);
});

test('a push names the bill and the customer number', async ({ server }) => {
  const { bill, contract } = await createHouseholdWithDueBill(server);

  await server.runDueWork();

  expect(server.inbox[0]?.data).toEqual({
    type: 'billDueSoon',
    refId: bill.id,
    customerNo: contract.customerNo,
  });
});

test("each member gets a text in their language, under the supplier's name", async ({ server }) => {
  const { contract } = await createHouseholdWithDueBill(server);
  await createLink(server, await createUser(server, { language: 'en' }), contract);

  await server.runDueWork();

  const texts = server.inbox.filter(({ channel }) => channel === 'sms').map(({ text }) => text);
  expect(texts.toSorted()).toEqual([
    `[Onnuri City Gas] Please pay ₩38,120 for May 2026 by Thu, Jun 18. Customer number ${contract.customerNo}`,
    `[온누리도시가스] 2026년 5월 요금 38,120원을 6월 18일 (목)까지 납부해 주세요. 고객번호 ${contract.customerNo}`,
  ]);
});

test('a reminder waits from 21:00 until 08:00', async ({ server }) => {
  await createHouseholdWithDueBill(server);

  await runDueWorkAt(server, '2026-06-16T21:00', '2026-06-17T07:58');
  expect(server.inbox).toEqual([]);

  await runDueWorkAt(server, '2026-06-17T08:00');
  expect(server.inbox).toHaveLength(3);
});

test('a bill that was paid while its reminder waited is not chased', async ({ server }) => {
  const { bill } = await createHouseholdWithDueBill(server);
  await runDueWorkAt(server, '2026-06-16T22:00');
  await server.db.updateTable('bills').set({ paidKrw: bill.amountKrw }).execute();

  await runDueWorkAt(server, '2026-06-17T08:00');

  expect(server.inbox).toEqual([]);
  expect(await listMessageRows(server)).toMatchObject([{ state: 'skipped', reason: 'obsolete' }]);
});

test('someone who unlinked while a reminder waited does not get it', async ({ server }) => {
  const { api, params } = await createHouseholdWithDueBill(server);
  await runDueWorkAt(server, '2026-06-16T22:00');
  await api('DELETE /links/:no', { params });

  await runDueWorkAt(server, '2026-06-17T08:00');

  expect(server.inbox).toEqual([]);
});

test('a message that cannot be rendered does not block its lane', async ({ server }) => {
  const { user, contract, bill } = await createHouseholdWithDueBill(server);
  const recipients = [{ userId: user.id, contractId: contract.id }];
  const now = server.standIns.clock.now();
  await enqueueMessage(server.db, recipients, { type: 'memberJoined', refId: 'not a UUID', now });
  await enqueueMessage(server.db, recipients, {
    type: 'billDueSoon',
    refId: bill.id,
    occurrence: bill.dueDate,
    now,
  });

  await server.runDueWork();

  expect(await listMessageRows(server)).toMatchObject([{ state: 'pending' }, { state: 'sent' }]);
});

test('a message is deleted after 90 days', async ({ server }) => {
  await createHouseholdWithDueBill(server);
  await server.runDueWork();

  await runDueWorkAt(server, '2026-09-15T10:00');

  expect(await listMessageRows(server)).toEqual([]);
});

test("deleting a user deletes the user's messages", async ({ server }) => {
  await createHouseholdWithDueBill(server);
  await server.runDueWork();

  await server.db.deleteFrom('users').execute();

  expect(await listMessageRows(server)).toEqual([]);
});
