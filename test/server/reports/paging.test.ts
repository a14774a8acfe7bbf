import { expect } from 'vitest';
import { runDueWorkAt } from '../../support/reminders.ts';
import {
  createSafetyDesk,
  FIRST_ON_CALL,
  listPagedPhones,
  SECOND_ON_CALL,
  SMELL_REPORT,
} from '../../support/reports.ts';
import { test } from '../../support/server-test.ts';

test('a gas smell pages the first on-call phone at once, at night too', async ({ server }) => {
  await createSafetyDesk(server);
  server.setSeoulTime('2026-06-17T03:00');

  await server.api('POST /reports', { body: SMELL_REPORT });
  await server.runDueWork();

  expect(server.inbox).toEqual([
    {
      channel: 'sms',
      to: FIRST_ON_CALL.phone,
      text: expect.stringContaining(SMELL_REPORT.location),
    },
  ]);
});

test('the next phone is not paged within two minutes', async ({ server }) => {
  await createSafetyDesk(server);
  await server.api('POST /reports', { body: SMELL_REPORT });

  server.standIns.clock.freezeTime(new Date('2026-06-16T10:01:59+09:00'));
  await server.runDueWork();

  expect(listPagedPhones(server)).toEqual([FIRST_ON_CALL.phone]);
});

test('an unacknowledged smell pages each phone in turn and starts over', async ({ server }) => {
  await createSafetyDesk(server);
  await server.api('POST /reports', { body: SMELL_REPORT });
  await server.runDueWork();

  await runDueWorkAt(server, '2026-06-16T10:03', '2026-06-16T10:06');

  expect(listPagedPhones(server)).toEqual([
    FIRST_ON_CALL.phone,
    SECOND_ON_CALL.phone,
    FIRST_ON_CALL.phone,
  ]);
});

test('two workers escalate a report once', async ({ server }) => {
  await createSafetyDesk(server);
  await server.api('POST /reports', { body: SMELL_REPORT });
  server.setSeoulTime('2026-06-16T10:03');

  await Promise.all([server.runDueWork(), server.runDueWork()]);

  expect(server.inbox).toHaveLength(2);
});

test('acknowledging a report stops the paging', async ({ server }) => {
  const office = await createSafetyDesk(server);
  const { id } = await server.api('POST /reports', { body: SMELL_REPORT });
  await server.runDueWork();

  await office('PATCH /office/reports/:id', {
    params: { id },
    body: { state: 'acknowledged', version: 1 },
  });
  await runDueWorkAt(server, '2026-06-16T10:05');

  expect(listPagedPhones(server)).toEqual([FIRST_ON_CALL.phone]);
});

test('a report that arrived with nobody on call pages the first phone added', async ({
  server,
}) => {
  await server.api('POST /reports', { body: SMELL_REPORT });
  await server.runDueWork();

  await createSafetyDesk(server);
  await server.runDueWork();

  expect(listPagedPhones(server)).toEqual([FIRST_ON_CALL.phone]);
});

test('a digging report pages nobody', async ({ server }) => {
  await createSafetyDesk(server);

  await server.api('POST /reports', {
    body: { ...SMELL_REPORT, kind: 'digging', startsOn: '2026-06-20' },
  });
  await runDueWorkAt(server, '2026-06-16T10:05');

  expect(server.inbox).toEqual([]);
});

test('the desk sees that a page failed', async ({ server }) => {
  const office = await createSafetyDesk(server);
  server.standIns.smsSender.immediateFailures.set(FIRST_ON_CALL.phone, {
    status: 'failed',
    reason: '3059',
  });
  const { id } = await server.api('POST /reports', { body: SMELL_REPORT });
  await server.runDueWork();

  const report = await office('GET /office/reports/:id', { params: { id } });

  expect(report.pages).toMatchObject([{ name: FIRST_ON_CALL.name, state: 'failed' }]);
});

test('an edit of an outdated on-call list is refused', async ({ server }) => {
  const office = await createSafetyDesk(server);
  const { revision } = await office('GET /office/on-call');
  await office('PUT /office/on-call', { body: { items: [SECOND_ON_CALL], revision } });

  const secondEdit = office('PUT /office/on-call', { body: { items: [FIRST_ON_CALL], revision } });

  await expect(secondEdit).rejects.toMatchObject({ code: 'versionConflict' });
});
