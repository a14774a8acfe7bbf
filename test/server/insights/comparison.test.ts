import { expect } from 'vitest';
import { createBill, createContract, createHousehold } from '../../support/factories.ts';
import { detailedBill } from '../../support/insights.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';

async function createMayBill(server: TestServer, contractStartsOn = '2020-01-01') {
  const { api, contract } = await createHousehold(server, { startsOn: contractStartsOn });
  const params = { id: (await createBill(server, contract, detailedBill)).id };
  const fetchComparisons = async () =>
    (await api('GET /bills/:id/insights', { params })).comparisons;
  return { contract, params, fetchComparisons };
}

test('a bill is compared with last month and with the same month last year', async ({ server }) => {
  const { contract, fetchComparisons } = await createMayBill(server);
  const april = { period: '2026-04', usageM3: 26, usageChargeKrw: 25_226, amountKrw: 28_730 };
  const lastMay = { period: '2025-05', usageChargeKrw: 11_613, amountKrw: 13_760 };
  await createBill(server, contract, { ...detailedBill, ...april });
  await createBill(server, contract, { ...detailedBill, ...lastMay });

  expect(await fetchComparisons()).toMatchObject([
    { basis: 'lastMonth', differenceKrw: -13_870, mainCause: 'dailyUse' },
    { basis: 'lastYear', differenceKrw: 1100, mainCause: 'price' },
  ]);
});

test('against a bill with no detail, the difference is given without causes', async ({
  server,
}) => {
  const { contract, fetchComparisons } = await createMayBill(server);
  await createBill(server, contract, { period: '2026-04' });

  expect(await fetchComparisons()).toMatchObject([
    { differenceKrw: -23_260, parts: [], mainCause: null },
  ]);
});

test('a comparison with an estimated bill is marked', async ({ server }) => {
  const { contract, fetchComparisons } = await createMayBill(server);
  await createBill(server, contract, { period: '2026-04', readingMethod: 'estimated' });
  await createBill(server, contract, { period: '2025-05', readingMethod: 'staff' });

  expect(await fetchComparisons()).toMatchObject([
    { hasEstimatedReading: true },
    { hasEstimatedReading: false },
  ]);
});

test('an earlier month with two bills counts as their sum', async ({ server }) => {
  const { contract, fetchComparisons } = await createMayBill(server);
  await createBill(server, contract, { period: '2026-04', usageM3: 10.1, amountKrw: 11_000 });
  await createBill(server, contract, { period: '2026-04', usageM3: 0.2, amountKrw: 200 });

  expect(await fetchComparisons()).toMatchObject([
    { earlier: { usageM3: 10.3, amountKrw: 11_200 } },
  ]);
});

test("a newcomer's bill is not compared with the previous tenant's", async ({ server }) => {
  const { contract, fetchComparisons } = await createMayBill(server, '2026-04-19');
  const endedContract = await createContract(server, {
    customerNo: contract.customerNo,
    endsOn: '2026-04-18',
  });
  await createBill(server, endedContract, { period: '2026-04' });

  expect(await fetchComparisons()).toEqual([]);
});

test("another household's bill is not found", async ({ server }) => {
  const { params } = await createMayBill(server);
  const stranger = await createHousehold(server);

  await expect(stranger.api('GET /bills/:id/insights', { params })).rejects.toMatchObject({
    code: 'notFound',
  });
});
