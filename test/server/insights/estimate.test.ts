import { estimateAmountKrw, getPeriodSinceReading } from '@city-gas/rules/insights-estimate';
import { expect } from 'vitest';
import { createBill, createHousehold } from '../../support/factories.ts';
import { conversion, createTariff } from '../../support/insights.ts';
import { createMeteredHousehold, type Household } from '../../support/readings.ts';
import { test } from '../../support/server-test.ts';

function fetchFacts({ api, params }: Household) {
  return api('GET /customers/:no/estimate-facts', { params });
}

async function estimateUsage(household: Household, usageM3: number) {
  const { today, pricing } = await fetchFacts(household);
  return estimateAmountKrw(usageM3, getPeriodSinceReading('2026-05-18', today), pricing);
}

test('at 00:10 on the 1st, an estimate uses the last known heat value', async ({ server }) => {
  await createTariff(server);
  const household = await createMeteredHousehold(server, conversion);
  await createBill(server, household.contract, { ...conversion, period: '2026-04', heatValue: 40 });
  server.setSeoulTime('2026-06-01T00:10');

  expect(await estimateUsage(household, 13)).toBe(14_860);
});

test('a later bill without a heat value does not hide the last known one', async ({ server }) => {
  const household = await createMeteredHousehold(server, conversion);
  await createBill(server, household.contract, { period: '2026-06' });

  expect((await fetchFacts(household)).pricing.conversion).toEqual(conversion);
});

test("if no bill states a heat value, the tariff's default is used", async ({ server }) => {
  await createTariff(server, { defaultCorrectionFactor: 0.9846, defaultHeatValue: 42.444 });

  expect(await estimateUsage(await createMeteredHousehold(server), 13)).toBe(14_860);
});

test('with no tariff there is no estimate', async ({ server }) => {
  expect(await estimateUsage(await createMeteredHousehold(server, conversion), 13)).toBeNull();
});

test("after a meter change, a forecast starts from the new meter's value", async ({ server }) => {
  const household = await createMeteredHousehold(
    server,
    { previousReading: 2775, currentReading: 2793, usageM3: 18 },
    { meterNo: 'M-200', meterStartReading: 0, meterStartsOn: '2026-05-18' },
  );

  expect((await fetchFacts(household)).meter).toMatchObject({
    previous: { value: 0, source: 'meterStart' },
    billingPeriod: { startsOn: '2026-05-19', endsOn: '2026-06-18' },
  });
});

test('with no known reading there is nothing to forecast from', async ({ server }) => {
  expect((await fetchFacts(await createHousehold(server))).meter).toBeNull();
});
