import { expect } from 'vitest';
import { createHousehold, createLink, createUser } from '../../support/factories.ts';
import { pdfContent, uploadFile, uploadPhoto } from '../../support/files.ts';
import { createMeteredHousehold, submitReading } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';

test('a reading in the open window is stored with its usage', async ({ server }) => {
  const household = await createMeteredHousehold(server);

  expect(await submitReading(household, 1351)).toMatchObject({
    windowStart: '2026-06-14',
    windowEnd: '2026-06-18',
    usageM3: 12,
    state: 'submitted',
  });
});

test.for([
  [26, { code: 'readingBelowPrevious', values: { previous: 1339 } }],
  [12.5, { code: 'readingInvalid' }],
  ['1 2', { code: 'readingInvalid' }],
  [11_339, { code: 'readingTooHigh' }],
  [1_351_482, { code: 'readingHasDecimalDigits', values: { suggested: 1351 } }],
  [1851, { code: 'readingUnusual', values: { usageM3: 512 } }],
] as const)('after 1339, %j is refused with %j', async ([value, expected], { server }) => {
  const household = await createMeteredHousehold(server);

  await expect(submitReading(household, value)).rejects.toMatchObject({
    field: 'value',
    ...expected,
  });
});

test('a window includes its last day', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  server.setSeoulTime('2026-06-18T23:55');

  expect(await submitReading(household, 1351)).toMatchObject({ state: 'submitted' });
});

test('after the window a reading is refused with the next opening date', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  server.setSeoulTime('2026-06-19T00:00');

  await expect(submitReading(household, 1351)).rejects.toMatchObject({
    code: 'readingWindowClosed',
    values: { opensOn: '2026-07-14' },
  });
});

test('an ended contract takes no reading', async ({ server }) => {
  const household = await createMeteredHousehold(server, {}, { endsOn: '2026-06-15' });

  await expect(submitReading(household, 1351)).rejects.toMatchObject({ code: 'contractEnded' });
});

test('a first reading needs a photo', async ({ server }) => {
  const household = await createMeteredHousehold(server);

  const submission = submitReading(household, 1351, { photoId: null });

  await expect(submission).rejects.toMatchObject({ code: 'photoRequired' });
});

test('a PDF is not a photo', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  const pdf = await uploadFile(household.api, 'meter.pdf', pdfContent);

  const submission = submitReading(household, 1351, { photoId: pdf.id });

  await expect(submission).rejects.toMatchObject({ code: 'photoRequired' });
});

test('a correction replaces the reading and may keep its photo', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  const { id, photoUrl } = await submitReading(household, 1361);

  const correction = await submitReading(household, 1351, { photoId: null });

  expect(correction).toMatchObject({ id, photoUrl, value: 1351 });
});

test('a retry after a lost reply succeeds and leaves one reading', async ({ server }) => {
  const { api, params } = await createMeteredHousehold(server, { currentReading: 1240 });
  const body = { value: 1250, photoId: await uploadPhoto(api) };
  await api('POST /customers/:no/readings', { params, body, idempotencyKey: 'key' });

  const retry = await api('POST /customers/:no/readings', { params, body, idempotencyKey: 'key' });

  const stored = await server.db.selectFrom('readings').select(['id', 'version']).execute();
  expect(stored).toEqual([{ id: retry.id, version: 1 }]);
});

test('concurrent submissions leave one reading and one attached photo', async ({ server }) => {
  const household = await createMeteredHousehold(server);

  await Promise.all(
    Array.from({ length: 8 }, (_, index) => submitReading(household, 1350 + index)),
  );

  const photos = await server.db.selectFrom('readings').select('photoId as id').execute();
  const attached = await server.db
    .selectFrom('files')
    .select('id')
    .where('expiresAt', 'is', null)
    .execute();
  expect(photos).toHaveLength(1);
  expect(attached).toEqual(photos);
});

test('a household member can download the photo', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  const member = await createUser(server);
  await createLink(server, member, household.contract);
  const { id } = await submitReading(household, 1351);

  const photo = await member.api('GET /customers/:no/readings/:id/photo', {
    params: { ...household.params, id },
    responseType: 'arraybuffer',
  });

  expect(Buffer.from(photo).toString('hex', 0, 3)).toBe('ffd8ff');
});

test('the next tenant of the number sees neither the reading nor its photo', async ({ server }) => {
  const leaver = await createMeteredHousehold(server, {}, { endsOn: '2026-06-16' });
  const { id, customerNo } = await submitReading(leaver, 1351);
  const { api, params } = await createHousehold(server, { customerNo, startsOn: '2026-06-17' });

  const history = await api('GET /customers/:no/readings', { params, query: {} });
  const download = api('GET /customers/:no/readings/:id/photo', { params: { ...params, id } });

  expect(history.items).toEqual([]);
  await expect(download).rejects.toMatchObject({ code: 'notFound' });
});

test('no window opens before the contract starts', async ({ server }) => {
  const { api, params } = await createHousehold(server, {
    startsOn: '2026-06-18',
    readingStartDay: 15,
    readingEndDay: 20,
  });

  const submission = api('POST /customers/:no/readings', { params, body: { value: 10 } });

  await expect(submission).rejects.toMatchObject({
    code: 'readingWindowClosed',
    values: { opensOn: '2026-06-18' },
  });
});
