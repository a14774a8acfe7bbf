import { expect } from 'vitest';
import { createBill, createOfficeClient } from '../../support/factories.ts';
import { createMeteredHousehold, type Household, submitReading } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';

async function getPreviousReading({ api, params }: Household) {
  const meter = await api('GET /customers/:no/meter', { params });
  return meter.previous;
}

test.for(['M-100', null])(
  'a new meter starts from its own value, when the last bill names meter %s',
  async (meterNo, { server }) => {
    const household = await createMeteredHousehold(
      server,
      { meterNo, previousReading: 2775, currentReading: 2793, usageM3: 18 },
      { meterNo: 'M-200', meterStartReading: 0, meterStartsOn: '2026-05-18' },
    );

    expect(await submitReading(household, 14)).toMatchObject({ previousValue: 0, usageM3: 14 });
  },
);

test('an accepted reading is the previous reading of the next window', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  const office = await createOfficeClient(server, 'billing');
  const { id } = await submitReading(household, 1351);
  await office('PATCH /office/readings/:id', {
    params: { id },
    body: { state: 'accepted', version: 1 },
  });

  server.setSeoulTime('2026-07-14T09:00');

  expect(await getPreviousReading(household)).toMatchObject({ value: 1351, source: 'accepted' });
});

test('a reading that staff have not accepted is not a previous reading', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  await submitReading(household, 1351);

  server.setSeoulTime('2026-07-14T09:00');

  expect(await getPreviousReading(household)).toMatchObject({ value: 1339, source: 'billed' });
});

test('a bill read inside the window is not its previous reading', async ({ server }) => {
  const household = await createMeteredHousehold(server);
  await createBill(server, household.contract, {
    period: '2026-06',
    currentReading: 1360,
    usageEndsOn: '2026-06-15',
  });

  expect(await getPreviousReading(household)).toMatchObject({ value: 1339 });
});

test('a bill with no usage dates counts as read at the end of its month', async ({ server }) => {
  const household = await createMeteredHousehold(server, { usageEndsOn: null });

  expect(await getPreviousReading(household)).toMatchObject({ value: 1339, readOn: '2026-05-31' });
});

test('no previous reading is invented when the imports had none', async ({ server }) => {
  const household = await createMeteredHousehold(server, { currentReading: null });

  expect(await submitReading(household, 23_456)).toMatchObject({
    previousValue: null,
    usageM3: null,
  });
});
