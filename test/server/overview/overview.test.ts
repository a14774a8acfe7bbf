import { getSeoulInstant } from '@city-gas/rules/calendar';
import { expect } from 'vitest';
import type { LedgerKind } from '../../../apps/server/src/db/schema.ts';
import { sampleCentres } from '../../../dev/sample-data/centres.ts';
import { createBill, createContract, createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { type TestServer, TODAY } from '../../support/test-server.ts';

async function createLedgerEntries(
  server: TestServer,
  entries: [kind: LedgerKind, amountKrw: number, receivedAt: Date][],
) {
  const bill = await createBill(server, await createContract(server));
  for (const [index, [kind, amountKrw, receivedAt]] of entries.entries()) {
    await server.db
      .insertInto('ledgerEntries')
      .values({ billId: bill.id, kind, amountKrw, receivedAt, reference: `r-${index}` })
      .execute();
  }
}

test('a role sees only its own queues', async ({ server }) => {
  const office = await createOfficeClient(server, 'dispatch');

  const { queues } = await office('GET /office/overview');

  expect(queues).toEqual([
    { kind: 'unconfirmedVisits', count: 0, longestWaitSeconds: null },
    { kind: 'uncompletedVisits', count: 0, longestWaitSeconds: null },
  ]);
});

test('a queue reports its waiting items and the wait of the oldest', async ({ server }) => {
  const office = await createOfficeClient(server);
  const report = {
    kind: 'gasSmell',
    location: '온누리로 12',
    contactPhone: '01000000000',
  } as const;
  await server.db
    .insertInto('reports')
    .values([
      { ...report, state: 'closed', createdAt: getSeoulInstant(TODAY, '05:00') },
      { ...report, createdAt: getSeoulInstant(TODAY, '08:00') },
      { ...report, createdAt: getSeoulInstant(TODAY, '09:30') },
    ])
    .execute();

  const { queues } = await office('GET /office/overview');

  expect(queues.filter((queue) => queue.count > 0)).toEqual([
    { kind: 'gasSmellReports', count: 2, longestWaitSeconds: expect.closeTo(2 * 3600, -3) },
  ]);
});

test('a confirmed visit waits for completion only after its day', async ({ server }) => {
  const office = await createOfficeClient(server, 'dispatch');
  const visit = {
    type: 'moveIn',
    region: 'gwangju',
    slot: 'am',
    address: '온누리로 12',
    state: 'confirmed',
    createdAt: getSeoulInstant('2026-06-01'),
  } as const;
  await server.db
    .insertInto('visits')
    .values([
      { ...visit, date: '2026-06-15' },
      { ...visit, date: TODAY },
    ])
    .execute();

  const { queues } = await office('GET /office/overview');

  expect(queues).toContainEqual({
    kind: 'uncompletedVisits',
    count: 1,
    longestWaitSeconds: expect.closeTo(10 * 3600, -3),
  });
});

test('collections are summed by Seoul date and source', async ({ server }) => {
  const office = await createOfficeClient(server, 'billing');
  await createLedgerEntries(server, [
    ['app', 1, getSeoulInstant('2026-05-31', '23:59')],
    ['app', 20, getSeoulInstant('2026-06-01', '00:00')],
    ['app', 300, getSeoulInstant('2026-06-01', '23:59')],
    ['bankCounter', 4000, getSeoulInstant('2026-06-01')],
    ['reversal', -500, getSeoulInstant('2026-06-01')],
    ['refund', -60, getSeoulInstant('2026-06-01')],
  ]);

  const { days } = await office('GET /office/collections', { query: { period: '2026-06' } });

  expect(days).toHaveLength(30);
  expect(days[0]).toEqual({
    date: '2026-06-01',
    appKrw: 320,
    autoDebitKrw: 0,
    bankCounterKrw: 4000,
    returnedKrw: -560,
  });
});

test('merging partial sums keeps a total beyond 32 bits', async ({ server }) => {
  await createLedgerEntries(server, [
    ['autoDebit', 2_000_000_000, getSeoulInstant(TODAY)],
    ['autoDebit', 2_000_000_000, getSeoulInstant(TODAY)],
  ]);

  await server.runDueWork();

  expect(
    await server.db.selectFrom('collectionTotals').select(['date', 'amountKrw']).execute(),
  ).toEqual([{ date: TODAY, amountKrw: 4_000_000_000 }]);
});

test('an empty database has every setup step left to do', async ({ server }) => {
  const office = await createOfficeClient(server, 'admin');

  const { setupSteps } = await office('GET /office/overview');

  expect(setupSteps.filter((step) => !step.isDone).map((step) => step.kind)).toEqual([
    'onCall',
    'centres',
    'contracts',
    'bills',
    'tariffs',
    'terms',
  ]);
});

test('the centres are not set up while an area has none', async ({ server }) => {
  const office = await createOfficeClient(server, 'dispatch');
  await server.db.insertInto('centres').values(sampleCentres.slice(1)).execute();

  const { setupSteps } = await office('GET /office/overview');

  expect(setupSteps).toEqual([{ kind: 'centres', isDone: false }]);
});
