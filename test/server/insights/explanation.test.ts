import { expect } from 'vitest';
import { createBill, createHousehold } from '../../support/factories.ts';
import { createTariff, detailedBill } from '../../support/insights.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

const statedLines = [
  { kind: 'usageCharge', amountKrw: 12_613 },
  { kind: 'baseFee', amountKrw: 900 },
  { kind: 'vat', amountKrw: 1351 },
  { kind: 'rounding', amountKrw: -4 },
];
const billWithoutLines = {
  ...detailedBill,
  usageChargeKrw: null,
  baseFeeKrw: null,
  vatKrw: null,
  roundingKrw: null,
};

async function explainNewBill(server: TestServer, columns: Parameters<typeof createBill>[2]) {
  const { api, contract } = await createHousehold(server);
  const { id } = await createBill(server, contract, columns);
  const { explanation } = await api('GET /bills/:id/insights', { params: { id } });
  return explanation;
}

test('a detailed bill is explained from its readings to its total', async ({ server }) => {
  await createTariff(server);

  expect(await explainNewBill(server, detailedBill)).toMatchObject({
    isUsageVerified: true,
    segments: [{ usageM3: 13, energyMj: 543.2747 }],
    rateLines: [{ amountKrw: 11_980 }, { amountKrw: 633 }],
    lines: statedLines,
    isTotalVerified: true,
  });
});

test('missing lines are calculated when they reproduce the amount to the won', async ({
  server,
}) => {
  await createTariff(server);
  const segments = JSON.stringify([
    { usageM3: 8, correctionFactor: 0.9846, heatValue: 42.535 },
    { usageM3: 10, correctionFactor: 0.9845, heatValue: 42.367 },
  ]);
  const bill = { ...billWithoutLines, segments, usageM3: 18, energyMj: null, amountKrw: 20_190 };

  expect(await explainNewBill(server, bill)).toMatchObject({
    energyMj: 752.1427,
    rateLines: [{ amountKrw: 11_980 }, { amountKrw: 5482 }],
    isTotalVerified: true,
  });
});

test('missing lines stay missing when the calculation is 10 won off', async ({ server }) => {
  await createTariff(server);

  expect(await explainNewBill(server, { ...billWithoutLines, amountKrw: 14_870 })).toMatchObject({
    amountKrw: 14_870,
    rateLines: [],
    lines: [],
  });
});

test("with no tariff, only the supplier's own lines are shown", async ({ server }) => {
  expect(await explainNewBill(server, detailedBill)).toMatchObject({
    rateLines: [],
    lines: statedLines,
    isTotalVerified: true,
  });
});

test('a tariff that does not reproduce the usage charge is not shown', async ({ server }) => {
  await createTariff(server, { heatingRateKrwPerMj: 23.3 });

  expect(await explainNewBill(server, detailedBill)).toMatchObject({
    rateLines: [],
    lines: statedLines,
  });
});

test('a bill with no detail has only its usage and its amount', async ({ server }) => {
  await createTariff(server);

  expect(await explainNewBill(server, {})).toMatchObject({
    usageM3: 42.5,
    amountKrw: 38_120,
    usagePeriod: null,
    energyMj: null,
    segments: [],
    lines: [],
  });
});

test('lines that do not add up are shown as stated, and marked', async ({ server }) => {
  await createTariff(server);

  expect(await explainNewBill(server, { ...detailedBill, amountKrw: 17_860 })).toMatchObject({
    amountKrw: 17_860,
    lines: statedLines,
    isTotalVerified: false,
  });
});

test('a formula that does not give the stated energy is not shown', async ({ server }) => {
  expect(await explainNewBill(server, { ...detailedBill, energyMj: 550 })).toMatchObject({
    energyMj: 550,
    segments: [],
  });
});

test('after a meter change, the billed usage stands and is not negative', async ({ server }) => {
  const bill = { previousReading: 2775, currentReading: 0, usageM3: 18 };

  expect(await explainNewBill(server, bill)).toMatchObject({ usageM3: 18, isUsageVerified: false });
});
