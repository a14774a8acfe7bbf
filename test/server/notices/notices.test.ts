import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

const article = { title: '점검 안내', body: '본문' };

test('anyone can page through the notices, newest first', async ({ server }) => {
  const office = await createOfficeClient(server);
  for (const month of ['01', '03', '02']) {
    await office('POST /office/notices', {
      body: { ...article, title: month, publishedAt: `2026-${month}-01T00:00:00Z` },
    });
  }

  const firstPage = await server.api('GET /notices', { query: { limit: 2 } });
  const secondPage = await server.api('GET /notices', {
    query: { limit: 2, cursor: firstPage.next },
  });

  expect(firstPage.items).toMatchObject([{ title: '03' }, { title: '02' }]);
  expect(secondPage).toEqual({ items: [expect.objectContaining({ title: '01' })] });
});

test('a scheduled notice is hidden until its time', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id } = await office('POST /office/notices', {
    body: { ...article, publishedAt: '2026-06-17T00:00:00+09:00' },
  });

  expect(await server.api('GET /notices', { query: {} })).toEqual({ items: [] });
  await expect(server.api('GET /notices/:id', { params: { id } })).rejects.toMatchObject({
    code: 'notFound',
  });
  server.setSeoulTime('2026-06-17T00:00');
  expect(await server.api('GET /notices/:id', { params: { id } })).toMatchObject(article);
});

test('an edit keeps the publication time', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id, version, publishedAt } = await office('POST /office/notices', { body: article });
  server.setSeoulTime('2026-06-20T10:00');

  await office('PATCH /office/notices/:id', {
    params: { id },
    body: { ...article, title: '수정', version },
  });

  expect(await server.api('GET /notices/:id', { params: { id } })).toMatchObject({
    title: '수정',
    publishedAt,
  });
});

test('the second of two edits to one version is refused', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id, version } = await office('POST /office/notices', { body: article });
  const edit = { params: { id }, body: { ...article, version } };
  await office('PATCH /office/notices/:id', edit);

  await expect(office('PATCH /office/notices/:id', edit)).rejects.toMatchObject({
    code: 'versionConflict',
  });
});

test('a deleted notice leaves the list', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id } = await office('POST /office/notices', { body: article });

  await office('DELETE /office/notices/:id', { params: { id } });

  expect(await server.api('GET /notices', { query: {} })).toEqual({ items: [] });
});
