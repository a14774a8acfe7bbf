import { expect } from 'vitest';
import {
  createBill,
  createContract,
  createHousehold,
  createLink,
  createUser,
} from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createVisit } from '../../support/visits.ts';

const openWindow = { readingStartDay: 15, readingEndDay: 20 };

async function getPriority({ api, params }) {
  return (await api('GET /customers/:no/home', { params })).priority;
}

test('a contract with no bills has an empty current bill', async ({ server }) => {
  expect(await getPriority(await createHousehold(server))).toEqual({
    kind: 'currentBill',
    bill: null,
  });
});

test('the current bill is that of the latest month', async ({ server }) => {
  const household = await createHousehold(server);
  await createBill(server, household.contract, { id: 'may' });
  await createBill(server, household.contract, { period: '2026-04', paidKrw: 38_120 });

  expect(await getPriority(household)).toMatchObject({ kind: 'currentBill', bill: { id: 'may' } });
});

test('overdue bills are totalled by what is still owed', async ({ server }) => {
  const household = await createHousehold(server, openWindow);
  await createBill(server, household.contract, { dueDate: '2026-04-24', paidKrw: 8120 });
  await createBill(server, household.contract, { dueDate: '2026-05-22' });
  await createBill(server, household.contract);

  expect(await getPriority(household)).toMatchObject({
    kind: 'overdueBill',
    billCount: 2,
    totalOwedKrw: 68_120,
  });
});

test.for([
  ['2026-09-25', '2026-09-28', '2026-09-29'],
  ['2027-02-06', '2027-02-10', '2027-02-11'],
  ['2027-12-25', '2027-12-28', '2027-12-29'],
])(
  'a bill due on %s can be paid until the end of %s',
  async ([dueDate, lastDate, overdueDate], { server }) => {
    const household = await createHousehold(server);
    await createBill(server, household.contract, { dueDate });

    server.setSeoulTime(`${lastDate}T23:55`);
    expect((await getPriority(household)).kind).toBe('billDueSoon');
    server.setSeoulTime(`${overdueDate}T00:00`);
    expect((await getPriority(household)).kind).toBe('overdueBill');
  },
);

test.for([
  ['submitted', 'currentBill'],
  ['rejected', 'readingOpen'],
])(
  'with a %s reading in the open window, Home shows %s',
  async ([state, expectedKind], { server }) => {
    const household = await createHousehold(server, openWindow);
    await server.db
      .insertInto('readings')
      .values({
        contractId: household.contract.id,
        windowStart: '2026-06-15',
        windowEnd: '2026-06-20',
        value: 10,
        state,
        submittedAt: server.standIns.clock.now(),
      })
      .execute();

    expect((await getPriority(household)).kind).toBe(expectedKind);
  },
);

test('a contract that has ended is not asked for a reading', async ({ server }) => {
  const household = await createHousehold(server, { ...openWindow, endsOn: '2026-06-01' });

  expect((await getPriority(household)).kind).toBe('currentBill');
});

test.for([
  ['requested', 'visitSoon'],
  ['cancelled', 'currentBill'],
])('with a %s visit in two days, Home shows %s', async ([state, expectedKind], { server }) => {
  const household = await createHousehold(server);
  await createVisit(server, { contractId: household.contract.id, state });

  expect((await getPriority(household)).kind).toBe(expectedKind);
});

test('a request update is shown to its author alone', async ({ server }) => {
  const household = await createHousehold(server);
  const member = await createUser(server);
  await createLink(server, member, household.contract);
  const now = server.standIns.clock.now();
  await server.db
    .insertInto('requests')
    .values({
      contractId: household.contract.id,
      userId: household.user.id,
      kind: 'refund',
      state: 'inReview',
      hasUnseenUpdate: true,
      createdAt: now,
      updatedAt: now,
    })
    .execute();

  expect((await getPriority(household)).kind).toBe('requestUpdate');
  expect((await getPriority({ ...household, api: member.api })).kind).toBe('currentBill');
});

test("Home lists the caller's numbers as GET /links does, each with its priority", async ({
  server,
}) => {
  const { api, params, user } = await createHousehold(server);
  const otherContract = await createContract(server);
  await createLink(server, user, otherContract);
  await createBill(server, otherContract, { dueDate: '2026-05-22' });

  const { links } = await api('GET /customers/:no/home', { params });

  const { items } = await api('GET /links');
  expect(links).toEqual([
    { ...items[0], priorityKind: 'currentBill' },
    { ...items[1], priorityKind: 'overdueBill' },
  ]);
});
