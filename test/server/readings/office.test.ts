import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { createMeteredHousehold, submitReading } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const acceptance = { state: 'accepted', version: 1 } as const;
const rejection = { state: 'rejected', rejectionReason: 'photoUnreadable', version: 1 } as const;

async function createSubmittedReading(server: TestServer) {
  const household = await createMeteredHousehold(server);
  const { id } = await submitReading(household, 1351);
  return { household, office: await createOfficeClient(server, 'billing'), params: { id } };
}

test('an accepted reading cannot be replaced', async ({ server }) => {
  const { household, office, params } = await createSubmittedReading(server);

  await office('PATCH /office/readings/:id', { params, body: acceptance });

  await expect(submitReading(household, 1352)).rejects.toMatchObject({
    code: 'readingAlreadyAccepted',
  });
});

test('a rejected reading can be sent again while the window is open', async ({ server }) => {
  const { household, office, params } = await createSubmittedReading(server);

  await office('PATCH /office/readings/:id', { params, body: rejection });

  expect(await submitReading(household, 1352)).toMatchObject({
    state: 'submitted',
    rejectionReason: null,
  });
});

test('a rejection needs a reason', async ({ server }) => {
  const { office, params } = await createSubmittedReading(server);

  const decision = office('PATCH /office/readings/:id', {
    params,
    body: { state: 'rejected', version: 1 },
  });

  await expect(decision).rejects.toMatchObject({ code: 'required', field: 'rejectionReason' });
});

test('the household is told why a reading was rejected', async ({ server }) => {
  const { office, params } = await createSubmittedReading(server);

  await office('PATCH /office/readings/:id', { params, body: rejection });
  await server.runDueWork();

  expect(server.inbox.map((message) => message.text).join()).toContain(
    '사진에서 숫자를 읽을 수 없어요.',
  );
});

test('a rejection is not announced once the reading has been sent again', async ({ server }) => {
  const { household, office, params } = await createSubmittedReading(server);
  await office('PATCH /office/readings/:id', { params, body: rejection });

  await submitReading(household, 1352);
  await server.runDueWork();

  expect(server.inbox.map((message) => message.text).join()).not.toContain('반려');
});

test('staff cannot accept a value that the customer has since corrected', async ({ server }) => {
  const { household, office, params } = await createSubmittedReading(server);
  await submitReading(household, 1352);

  const decision = office('PATCH /office/readings/:id', { params, body: acceptance });

  await expect(decision).rejects.toMatchObject({ code: 'versionConflict' });
});

test('a bulk decision skips what someone else decided first', async ({ server }) => {
  const { office, params: decided } = await createSubmittedReading(server);
  const { params: undecided } = await createSubmittedReading(server);
  await office('PATCH /office/readings/:id', { params: decided, body: rejection });

  const items = [decided, undecided].map(({ id }) => ({ id, version: 1 }));
  const result = await office('PATCH /office/readings', { body: { state: 'accepted', items } });

  expect(result).toMatchObject({
    items: [{ id: undecided.id, state: 'accepted' }],
    skippedIds: [decided.id],
  });
});

test('the queue marks unusual usage that the customer confirmed', async ({ server }) => {
  const { office } = await createSubmittedReading(server);
  server.setSeoulTime('2026-06-16T11:00');
  await submitReading(await createMeteredHousehold(server), 1851, { isUsageConfirmed: true });

  const { items } = await office('GET /office/readings', { query: { state: 'submitted' } });

  expect(items).toMatchObject([
    { value: 1351, isUnusual: false },
    { value: 1851, isUnusual: true },
  ]);
});

test('the audit log records whose photo staff saw', async ({ server }) => {
  const { household, office, params } = await createSubmittedReading(server);

  await office('GET /office/customers/:no/readings/:id/photo', {
    params: { ...household.params, ...params },
    responseType: 'arraybuffer',
  });

  const entries = await server.db.selectFrom('auditLog').select('customerNos').execute();
  expect(entries).toEqual([{ customerNos: [household.params.no] }]);
});

test('a reading and its photo are deleted after five years', async ({ server }) => {
  await createSubmittedReading(server);

  for (const time of ['2031-06-17T10:00', '2031-06-17T11:00']) {
    server.setSeoulTime(time);
    await server.runDueWork();
  }

  expect(await server.db.selectFrom('readings').select('id').execute()).toEqual([]);
  expect(await server.db.selectFrom('files').select('id').execute()).toEqual([]);
});
