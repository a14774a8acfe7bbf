import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { busanTariff, createTariff } from '../../support/insights.ts';
import { test } from '../../support/server-test.ts';

test('a future tariff is listed first, and is not yet the current one', async ({ server }) => {
  const current = await createTariff(server);
  const office = await createOfficeClient(server, 'billing');
  const revision = { ...busanTariff, effectiveOn: '2026-07-01' };

  await office('POST /office/tariffs', { body: revision });

  expect(await office('GET /office/tariffs')).toMatchObject({
    items: [revision, busanTariff],
    currentId: current.id,
  });
});

test('two tariffs cannot start on one date', async ({ server }) => {
  await createTariff(server);
  const office = await createOfficeClient(server, 'billing');

  await expect(office('POST /office/tariffs', { body: busanTariff })).rejects.toMatchObject({
    code: 'tariffDateTaken',
    field: 'effectiveOn',
  });
});

test.for([
  { field: 'heatingRateKrwPerMj', value: 232_186 },
  { field: 'cookingRateKrwPerMj', value: 23.21861 },
  { field: 'baseFeeKrw', value: -1 },
])('$field cannot be $value', async ({ field, value }, { server }) => {
  const office = await createOfficeClient(server, 'billing');

  await expect(
    office('POST /office/tariffs', { body: { ...busanTariff, [field]: value } }),
  ).rejects.toMatchObject({ code: 'tariffValueInvalid', field });
});

test('a correction made from an outdated version is refused', async ({ server }) => {
  const { id, version } = await createTariff(server);
  const office = await createOfficeClient(server, 'billing');
  const correctBaseFee = (baseFeeKrw: number) =>
    office('PUT /office/tariffs/:id', {
      params: { id },
      body: { ...busanTariff, version, baseFeeKrw },
    });
  await correctBaseFee(1000);

  await expect(correctBaseFee(750)).rejects.toMatchObject({ code: 'versionConflict' });
});

test('removing the current tariff puts the one before it back in effect', async ({ server }) => {
  const earlier = await createTariff(server);
  const { id } = await createTariff(server, { effectiveOn: '2026-06-01' });
  const office = await createOfficeClient(server, 'billing');

  await office('DELETE /office/tariffs/:id', { params: { id } });

  expect(await office('GET /office/tariffs')).toMatchObject({ currentId: earlier.id });
});
