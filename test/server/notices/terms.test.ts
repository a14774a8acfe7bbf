import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';

const serviceTerms = { kind: 'service', title: '서비스 이용약관', body: '본문' } as const;

test('a new version takes over on its effective date', async ({ server }) => {
  const office = await createOfficeClient(server);
  await office('POST /office/terms', { body: serviceTerms });
  await office('POST /office/terms', { body: { ...serviceTerms, effectiveOn: '2026-07-01' } });

  server.setSeoulTime('2026-06-30T23:50');
  expect((await server.api('GET /terms/current')).items).toMatchObject([{ version: 1 }]);
  server.setSeoulTime('2026-07-01T00:00');
  expect((await server.api('GET /terms/current')).items).toMatchObject([{ version: 2 }]);
});

test('a superseded version stays readable', async ({ server }) => {
  const office = await createOfficeClient(server);
  const { id } = await office('POST /office/terms', { body: serviceTerms });

  await office('POST /office/terms', { body: { ...serviceTerms, body: '개정' } });

  expect(await server.api('GET /terms/:id', { params: { id } })).toMatchObject({
    body: '본문',
    status: 'superseded',
  });
});

test('terms cannot be backdated', async ({ server }) => {
  const office = await createOfficeClient(server);

  const publication = office('POST /office/terms', {
    body: { ...serviceTerms, effectiveOn: '2026-06-15' },
  });

  await expect(publication).rejects.toMatchObject({ code: 'effectiveDateInPast' });
});
