import { expect } from 'vitest';
import { importAnnouncementSweep } from '../../../apps/server/src/features/reminders/announce-imports.ts';
import { reminders } from '../../../apps/server/src/features/reminders/feature.ts';
import { enqueueNextRange } from '../../../apps/server/src/features/reminders/ranges.ts';
import { createBill, createHousehold, createLink, createUser } from '../../support/factories.ts';
import { BILL_HEADER, importFile } from '../../support/imports.ts';
import { listMessageRows, runDueWorkAt } from '../../support/reminders.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';
import { createCentre, createVisit } from '../../support/visits.ts';

const OPEN_WINDOW = { readingStartDay: 16, readingEndDay: 20 };

async function listScheduledTypes(server: TestServer) {
  return (await listMessageRows(server)).map((message) => message.type);
}

test('an unpaid bill is announced once at each stage', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, { issuedAt: server.standIns.clock.now() });

  await runDueWorkAt(server, ...[16, 17, 22, 23, 25, 26, 29].map((day) => `2026-06-${day}T11:00`));

  expect(await listMessageRows(server)).toMatchObject([
    { type: 'billIssued', state: 'sent' },
    { type: 'billDueSoon', state: 'sent' },
    { type: 'billOverdue', state: 'sent' },
  ]);
});

test('concurrent runs of the scheduler send one reminder', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, { dueDate: '2026-06-18' });

  await Promise.all([server.runDueWork(), server.runDueWork(), server.runDueWork()]);

  expect(server.inbox).toMatchObject([{ channel: 'messenger' }, { channel: 'sms' }]);
});

test('after downtime only the current stage is sent', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, { issuedAt: server.standIns.clock.now() });

  await runDueWorkAt(server, '2026-06-23T10:00');

  expect(await listScheduledTypes(server)).toEqual(['billDueSoon']);
});

test('a bill that is due on a Saturday is not called overdue on Monday', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, { dueDate: '2026-06-20' });

  await runDueWorkAt(server, '2026-06-22T10:00');

  expect(await listScheduledTypes(server)).toEqual(['billDueSoon']);
});

test('a bill that is loaded after its due date reminds nobody', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, {
    dueDate: '2026-06-10',
    issuedAt: server.standIns.clock.now(),
  });

  await server.runDueWork();

  expect(await listScheduledTypes(server)).toEqual([]);
});

test('a bill on auto-debit is announced but not chased', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await createBill(server, contract, {
    isDebitScheduled: true,
    issuedAt: server.standIns.clock.now(),
  });

  await runDueWorkAt(server, '2026-06-16T11:00', '2026-06-23T10:00', '2026-06-26T10:00');

  expect(await listScheduledTypes(server)).toEqual(['billIssued']);
});

test('a reading window is announced when it opens and before it closes', async ({ server }) => {
  await createHousehold(server, { readingStartDay: 29, readingEndDay: 2 });
  const dates = ['06-28', '06-29', '06-30', '07-01', '07-02', '07-03'];

  await runDueWorkAt(server, ...dates.map((date) => `2026-${date}T10:00`));

  expect(await listMessageRows(server)).toMatchObject([
    { type: 'readingWindowOpened', state: 'sent' },
    { type: 'readingWindowClosing', state: 'sent' },
  ]);
});

test("each month's reading window is announced", async ({ server }) => {
  await createHousehold(server, OPEN_WINDOW);

  await runDueWorkAt(server, '2026-06-16T11:00', '2026-07-16T10:00');

  expect(await listScheduledTypes(server)).toEqual(['readingWindowOpened', 'readingWindowOpened']);
});

test.for([
  { state: 'submitted', expectedTypes: [] },
  { state: 'rejected', expectedTypes: ['readingWindowClosing'] },
] as const)(
  'a $state reading leaves the reminders $expectedTypes',
  async ({ state, expectedTypes }, { server }) => {
    const { contract } = await createHousehold(server, OPEN_WINDOW);
    await server.db
      .insertInto('readings')
      .values({
        contractId: contract.id,
        windowStart: '2026-06-16',
        windowEnd: '2026-06-20',
        value: 1250,
        state,
        submittedAt: server.standIns.clock.now(),
      })
      .execute();

    await runDueWorkAt(server, '2026-06-19T10:00');

    expect(await listScheduledTypes(server)).toEqual(expectedTypes);
  },
);

test('someone who has moved out is not asked for a reading or a safety check', async ({
  server,
}) => {
  await createHousehold(server, {
    ...OPEN_WINDOW,
    inspectionDueOn: '2026-06-20',
    endsOn: '2026-06-15',
  });

  await server.runDueWork();

  expect(await listScheduledTypes(server)).toEqual([]);
});

test('a safety check is announced 14 days before it is due', async ({ server }) => {
  await createHousehold(server, { inspectionDueOn: '2026-07-01' });
  await server.runDueWork();
  expect(server.inbox).toEqual([]);

  await runDueWorkAt(server, '2026-06-17T10:00', '2026-06-18T10:00');

  expect(server.inbox).toMatchObject([{ text: expect.stringContaining('7월 1일 (수)까지') }]);
});

test('a safety check that is already booked is not announced', async ({ server }) => {
  await createCentre(server);
  const { contract } = await createHousehold(server, { inspectionDueOn: '2026-06-25' });
  await createVisit(server, { contractId: contract.id });

  await server.runDueWork();

  expect(await listScheduledTypes(server)).toEqual([]);
});

test('everyone linked is reminded on the day before a visit', async ({ server }) => {
  await createCentre(server);
  const { contract, user } = await createHousehold(server);
  const member = await createUser(server);
  await createLink(server, member, contract);
  await createVisit(server, { contractId: contract.id, userId: user.id });

  await runDueWorkAt(server, '2026-06-16T11:00', '2026-06-17T10:00', '2026-06-18T08:00');

  expect(server.inbox.map((message) => message.to).toSorted()).toEqual([user.phone, member.phone]);
});

test('a move-in reminds the person who booked it', async ({ server }) => {
  await createCentre(server);
  const user = await createUser(server);
  await createVisit(server, { type: 'moveIn', userId: user.id });

  await runDueWorkAt(server, '2026-06-17T10:00');

  expect(server.inbox).toMatchObject([{ to: user.phone }]);
});

test('a reminder that was held overnight does not call today "tomorrow"', async ({ server }) => {
  await createCentre(server);
  const { contract } = await createHousehold(server);
  await createVisit(server, { contractId: contract.id });

  await runDueWorkAt(server, '2026-06-17T22:00', '2026-06-18T08:00');

  expect(server.inbox).toEqual([]);
});

test('an imported bill is announced without waiting for the hourly sweep', async ({ server }) => {
  const { contract } = await createHousehold(server);
  await importFile(server, 'bills', [
    BILL_HEADER,
    `b-1,${contract.customerNo},2026-05,1,1000,2026-06-25`,
  ]);
  const { services, db } = server;

  await importAnnouncementSweep.run({ services, db, now: services.clock.now(), today: TODAY });
  while (await enqueueNextRange(services, reminders, 'wait'));

  expect(await listScheduledTypes(server)).toEqual(['billIssued']);
});
