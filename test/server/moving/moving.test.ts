import type { ApiClient } from '@city-gas/contract/client';
import { expect } from 'vitest';
import { createBill, createHousehold, createLink, createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';
import { completeMoveVisit, createCentre, VISIT_DATE } from '../../support/visits.ts';

const body = {
  moveOut: { date: VISIT_DATE, slot: 'am' },
  moveIn: { date: VISIT_DATE, slot: 'pm', region: 'naju', address: '빛가람로 1' },
} as const;

async function createMover(server: TestServer, najuCapacity = 10) {
  await createCentre(server);
  await createCentre(server, { region: 'naju', pmCapacity: najuCapacity });
  return createHousehold(server);
}

/** Books a move and completes both of its visits. */
async function createCompletedMove(server: TestServer) {
  const household = await createMover(server);
  await household.api('POST /customers/:no/moves', { params: household.params, body });
  server.setSeoulTime(`${VISIT_DATE}T18:00`);
  for (const visit of (await household.api('GET /visits')).items) {
    await completeMoveVisit(server, visit);
  }
  return household;
}

async function getChecklist(api: ApiClient) {
  const { items } = await api('GET /moves');
  return Object.fromEntries(
    items.flatMap((move) => move.steps).map((step) => [step.kind, step.status]),
  );
}

test('a move books both visits', async ({ server }) => {
  const { api, params, contract } = await createMover(server);

  const move = await api('POST /customers/:no/moves', { params, body });

  expect(move.moveOut).toMatchObject({
    ...body.moveOut,
    type: 'moveOut',
    address: contract.address,
  });
  expect(move.moveIn).toMatchObject({ ...body.moveIn, type: 'moveIn' });
});

test('a full move-in slot books neither visit', async ({ server }) => {
  const { api, params } = await createMover(server, 0);

  const move = api('POST /customers/:no/moves', { params, body });

  await expect(move).rejects.toMatchObject({ code: 'slotFull', field: 'moveIn.slot' });
  expect((await api('GET /visits')).items).toEqual([]);
});

test('concurrent moves in opposite directions all succeed', async ({ server }) => {
  await createMover(server);
  const directions = [
    { from: 'gwangju', to: 'naju' },
    { from: 'naju', to: 'gwangju' },
  ] as const;

  const moves = [...directions, ...directions, ...directions].map(async ({ from, to }) => {
    const { api, params } = await createHousehold(server, { region: from });
    return api('POST /customers/:no/moves', {
      params,
      body: { ...body, moveIn: { ...body.moveIn, region: to } },
    });
  });

  await expect(Promise.all(moves)).resolves.toHaveLength(6);
});

test("a move out of the supplier's area has no step for a new number", async ({ server }) => {
  const { api, params } = await createMover(server);

  await api('POST /customers/:no/moves', { params, body: { ...body, moveIn: null } });

  expect(await getChecklist(api)).toEqual({
    finalReading: 'waiting',
    finalBill: 'waiting',
    autoDebit: 'done',
  });
});

test('members of the old household do not see the new address', async ({ server }) => {
  const { api, params, contract } = await createMover(server);
  const member = await createUser(server);
  await createLink(server, member, contract);

  await api('POST /customers/:no/moves', { params, body });

  expect((await member.api('GET /moves')).items).toEqual([]);
  expect((await member.api('GET /visits')).items).toMatchObject([{ type: 'moveOut' }]);
});

test('completed visits complete the final reading and the new number', async ({ server }) => {
  const { api } = await createCompletedMove(server);

  expect(await getChecklist(api)).toMatchObject({ finalReading: 'done', newNumber: 'done' });
});

test.for([
  { name: 'an earlier bill', bill: { usageEndsOn: '2026-05-31' }, expected: 'waiting' },
  { name: 'an unpaid final bill', bill: { usageEndsOn: VISIT_DATE }, expected: 'actionNeeded' },
  {
    name: 'a paid final bill',
    bill: { usageEndsOn: VISIT_DATE, paidKrw: 38_120 },
    expected: 'done',
  },
  {
    name: 'a later bill with no usage dates',
    bill: { period: '2026-06', issuedAt: new Date('2026-06-19') },
    expected: 'actionNeeded',
  },
])('with $name the final bill step is $expected', async ({ bill, expected }, { server }) => {
  const { api, contract } = await createCompletedMove(server);

  await createBill(server, contract, bill);

  expect(await getChecklist(api)).toMatchObject({ finalBill: expected });
});
