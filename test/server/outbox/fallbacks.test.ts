import { addDays } from '@city-gas/rules/calendar';
import { MAX_ATTEMPT_COUNT } from '@city-gas/rules/outbox';
import { expect } from 'vitest';
import {
  createHouseholdWithDueBill,
  listDevices,
  listMessageRows,
  listUsedChannels,
  runDueWorkAt,
} from '../../support/reminders.ts';
import { test } from '../../support/server-test.ts';

const PUSH_ONLY = { messenger: false, sms: false };
const NO_KAKAOTALK = { status: 'failed', reason: '3104' } as const;

test('a failed messenger message goes as a text', async ({ server }) => {
  const { phone } = await createHouseholdWithDueBill(server, { sms: false });
  server.standIns.messengerSender.immediateFailures.set(phone, NO_KAKAOTALK);

  await server.runDueWork();

  expect(listUsedChannels(server)).toEqual(['push', 'sms']);
});

test('a messenger outage falls back to a text at once', async ({ server }) => {
  await createHouseholdWithDueBill(server, { sms: false });
  server.standIns.messengerSender.faultMode = 'failing';

  await server.runDueWork();

  expect(listUsedChannels(server)).toEqual(['push', 'sms']);
});

test('a messenger message that fails after acceptance goes as a text', async ({ server }) => {
  const { phone } = await createHouseholdWithDueBill(server, { sms: false });
  server.standIns.messengerSender.lateFailures.set(phone, NO_KAKAOTALK);
  await server.runDueWork();
  expect(listUsedChannels(server)).toEqual(['push']);

  await runDueWorkAt(server, '2026-06-16T10:05');

  expect(listUsedChannels(server)).toEqual(['push', 'sms']);
});

test('a ticket survives an outage of the outcome lookup', async ({ server }) => {
  const { phone } = await createHouseholdWithDueBill(server, { push: false, sms: false });
  const { messengerSender } = server.standIns;
  messengerSender.lateFailures.set(phone, NO_KAKAOTALK);
  await server.runDueWork();
  messengerSender.faultMode = 'failing';
  await runDueWorkAt(server, '2026-06-16T10:05');
  expect(server.inbox).toEqual([]);

  messengerSender.faultMode = 'working';
  await runDueWorkAt(server, '2026-06-16T10:10');

  expect(listUsedChannels(server)).toEqual(['sms']);
});

test('a reminder makes one text however many channels fail', async ({ server }) => {
  const { phone, pushToken } = await createHouseholdWithDueBill(server);
  server.standIns.pushSender.lateFailures.set(pushToken, { status: 'invalidToken' });
  server.standIns.messengerSender.lateFailures.set(phone, NO_KAKAOTALK);

  await runDueWorkAt(server, '2026-06-16T10:05', '2026-06-16T10:10', '2026-06-16T11:00');

  expect(listUsedChannels(server)).toEqual(['sms']);
});

test.for(['immediateFailures', 'lateFailures'] as const)(
  'an invalid push token is dropped and the reminder falls back (%s)',
  async (failures, { server }) => {
    const { pushToken } = await createHouseholdWithDueBill(server, PUSH_ONLY);
    server.standIns.pushSender[failures].set(pushToken, { status: 'invalidToken' });

    await runDueWorkAt(server, '2026-06-16T10:05', '2026-06-16T10:10');

    expect(listUsedChannels(server)).toEqual(['messenger']);
    expect(await listDevices(server)).toEqual([]);
  },
);

test('a push failure that is not about the token keeps the token', async ({ server }) => {
  const { pushToken } = await createHouseholdWithDueBill(server, PUSH_ONLY);
  const failure = { status: 'failed', reason: 'MessageTooBig' } as const;
  server.standIns.pushSender.immediateFailures.set(pushToken, failure);

  await server.runDueWork();

  expect(await listDevices(server)).toMatchObject([{ pushToken }]);
});

test('a push that reaches one of two devices does not fall back', async ({ server }) => {
  const { user, pushToken } = await createHouseholdWithDueBill(server, PUSH_ONLY);
  const { token } = await server.api('POST /auth/login', {
    body: { loginId: user.loginId, password: user.password },
  });
  await server.createClient(token)('POST /devices', {
    body: { pushToken: 'tablet', platform: 'ios' },
  });
  server.standIns.pushSender.lateFailures.set(pushToken, { status: 'invalidToken' });

  await runDueWorkAt(server, '2026-06-16T10:05', '2026-06-16T10:10');

  expect(server.inbox).toMatchObject([{ channel: 'push', to: 'tablet' }]);
});

test('a short push outage is retried with no fallback', async ({ server }) => {
  await createHouseholdWithDueBill(server, PUSH_ONLY);
  server.standIns.pushSender.faultMode = 'failing';
  await server.runDueWork();

  server.standIns.pushSender.faultMode = 'working';
  await runDueWorkAt(server, '2026-06-16T10:05');

  expect(listUsedChannels(server)).toEqual(['push']);
});

test('a long push outage falls back and keeps the token', async ({ server }) => {
  await createHouseholdWithDueBill(server, PUSH_ONLY);
  server.standIns.pushSender.faultMode = 'failing';

  await runDueWorkAt(server, '2026-06-16T10:05', '2026-06-16T10:10', '2026-06-16T10:15');

  expect(listUsedChannels(server)).toEqual(['messenger']);
  expect(await listDevices(server)).toHaveLength(1);
});

test('a retry repeats only the channel that failed', async ({ server }) => {
  await createHouseholdWithDueBill(server);
  server.standIns.smsSender.faultMode = 'failing';
  await server.runDueWork();

  server.standIns.smsSender.faultMode = 'working';
  await runDueWorkAt(server, '2026-06-16T10:05');

  expect(listUsedChannels(server)).toEqual(['push', 'messenger', 'sms']);
});

test('a text that fails on its last attempt is recorded as failed', async ({ server }) => {
  await createHouseholdWithDueBill(server, { push: false, messenger: false });
  server.standIns.smsSender.faultMode = 'failing';
  const overdueDates = Array.from({ length: MAX_ATTEMPT_COUNT }, (_, dayCount) =>
    addDays('2026-06-19', dayCount),
  );

  await runDueWorkAt(server, ...overdueDates.map((date) => `${date}T10:00`));

  expect(await listMessageRows(server)).toMatchObject([
    { state: 'failed', reason: 'sms: providerUnavailable' },
  ]);
});

test('the outcome is recorded for each channel', async ({ server }) => {
  const { phone } = await createHouseholdWithDueBill(server, { push: false });
  server.standIns.messengerSender.immediateFailures.set(phone, NO_KAKAOTALK);

  await server.runDueWork();

  expect(await listMessageRows(server)).toMatchObject([
    {
      state: 'sent',
      pushStatus: null,
      messengerStatus: 'failed',
      smsStatus: 'delivered',
      reason: 'messenger: 3104',
    },
  ]);
});
