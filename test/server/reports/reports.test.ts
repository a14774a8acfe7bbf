import { expect } from 'vitest';
import { runDueWorkAt } from '../../support/reminders.ts';
import { createSafetyDesk, SMELL_REPORT } from '../../support/reports.ts';
import { test } from '../../support/server-test.ts';

test('a visitor who is signed out can report a gas smell', async ({ server }) => {
  const office = await createSafetyDesk(server);

  await server.api('POST /reports', { body: { ...SMELL_REPORT, contactPhone: '010-0000-1234' } });

  const { items } = await office('GET /office/reports', { query: { state: 'received' } });
  expect(items).toMatchObject([SMELL_REPORT]);
});

test.for([
  { changes: { location: ' ' }, field: 'location', code: 'required' },
  { changes: { contactPhone: '12' }, field: 'contactPhone', code: 'phoneInvalid' },
  {
    changes: { kind: 'digging', startsOn: '2027-06-17' },
    field: 'startsOn',
    code: 'diggingDateOutOfRange',
  },
] as const)('$changes is refused with $code', async ({ changes, field, code }, { server }) => {
  const request = server.api('POST /reports', { body: { ...SMELL_REPORT, ...changes } });

  await expect(request).rejects.toMatchObject({ field, code });
});

test('a sixth report in an hour from one phone is told which number to call', async ({
  server,
}) => {
  const sendReport = () => server.api('POST /reports', { body: SMELL_REPORT });
  await Promise.all(Array.from({ length: 5 }, sendReport));

  await expect(sendReport()).rejects.toMatchObject({
    code: 'reportLimitReached',
    values: { emergencyPhone: server.services.settings.supplier.emergencyPhone },
  });
});

test('a report cannot be closed before it is acknowledged', async ({ server }) => {
  const office = await createSafetyDesk(server);
  const { id } = await server.api('POST /reports', { body: SMELL_REPORT });

  const request = office('PATCH /office/reports/:id', {
    params: { id },
    body: { state: 'closed', version: 1 },
  });

  await expect(request).rejects.toMatchObject({ code: 'transitionNotAllowed' });
});

test('the second person to acknowledge a report is told of the first', async ({ server }) => {
  const office = await createSafetyDesk(server);
  const { id } = await server.api('POST /reports', { body: SMELL_REPORT });
  const request = { params: { id }, body: { state: 'acknowledged', version: 1 } } as const;
  await office('PATCH /office/reports/:id', request);

  await expect(office('PATCH /office/reports/:id', request)).rejects.toMatchObject({
    code: 'versionConflict',
  });
});

test('a new report changes the status that the desk polls', async ({ server }) => {
  const office = await createSafetyDesk(server);
  const statusBefore = await office('GET /office/safety-status');

  await server.api('POST /reports', { body: SMELL_REPORT });

  const statusAfter = await office('GET /office/safety-status');
  expect(statusAfter.unacknowledgedSmellCount).toBe(1);
  expect(statusAfter.revision).not.toBe(statusBefore.revision);
});

test('polling the status writes no audit entry', async ({ server }) => {
  const office = await createSafetyDesk(server);

  await office('GET /office/safety-status');

  expect(await server.db.selectFrom('auditLog').select('action').execute()).toEqual([
    { action: 'PUT /office/on-call' },
  ]);
});

test('a report is kept for three years after it is closed', async ({ server }) => {
  const office = await createSafetyDesk(server);
  const params = await server.api('POST /reports', { body: SMELL_REPORT });
  await office('PATCH /office/reports/:id', {
    params,
    body: { state: 'acknowledged', version: 1 },
  });
  await office('PATCH /office/reports/:id', { params, body: { state: 'closed', version: 2 } });

  await runDueWorkAt(server, '2029-06-16T10:00');
  await expect(office('GET /office/reports/:id', { params })).resolves.toBeDefined();

  await runDueWorkAt(server, '2029-07-01T10:00');
  await expect(office('GET /office/reports/:id', { params })).rejects.toMatchObject({
    code: 'notFound',
  });
});
