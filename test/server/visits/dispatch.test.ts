import { expect } from 'vitest';
import { createHousehold, createOfficeClient, createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { TODAY } from '../../support/test-server.ts';
import {
  createCentre,
  createVisit,
  decideVisit,
  moveInBooking,
  VISIT_DATE,
} from '../../support/visits.ts';

const technician = { name: '김안전', staffNo: 'G-1024' };

test('a confirmation tells the customer who is coming', async ({ server }) => {
  await createCentre(server);
  const user = await createUser(server);
  const visit = await createVisit(server, { type: 'moveIn', userId: user.id });

  await decideVisit(server, visit, { state: 'confirmed', version: 1, technician });
  await server.runDueWork();

  expect(server.inbox).toMatchObject([
    { to: user.phone, text: expect.stringContaining('김안전 (사번 G-1024)') },
  ]);
});

test('a dispatcher cannot confirm a time that the customer has since changed', async ({
  server,
}) => {
  await createCentre(server);
  const { api, contract } = await createHousehold(server);
  const visit = await createVisit(server, { contractId: contract.id });
  await api('PATCH /visits/:id', {
    params: { id: visit.id },
    body: { date: VISIT_DATE, slot: 'pm' },
  });

  const decision = decideVisit(server, visit, { state: 'confirmed', version: 1 });

  await expect(decision).rejects.toMatchObject({ code: 'versionConflict' });
});

test('a dispatcher can reschedule after the cut-off', async ({ server }) => {
  await createCentre(server);
  const visit = await createVisit(server, { type: 'moveIn', date: TODAY });

  const decision = decideVisit(server, visit, {
    state: 'changed',
    version: 1,
    date: TODAY,
    slot: 'pm',
  });

  await expect(decision).resolves.toMatchObject({ state: 'changed', slot: 'pm' });
});

test('the customer sees why staff cancelled', async ({ server }) => {
  await createCentre(server);
  const { api, contract } = await createHousehold(server);
  const visit = await createVisit(server, { contractId: contract.id });

  await decideVisit(server, visit, { state: 'cancelled', version: 1, reason: '폭설' });

  expect((await api('GET /visits')).items).toMatchObject([
    { state: 'cancelled', cancelReason: '폭설' },
  ]);
});

test('a visit cannot be completed before its date', async ({ server }) => {
  const { contract } = await createHousehold(server);
  const visit = await createVisit(server, { contractId: contract.id, state: 'confirmed' });

  const decision = decideVisit(server, visit, { state: 'done', version: 1 });

  await expect(decision).rejects.toMatchObject({ code: 'visitInFuture' });
});

test('a completed safety check moves the inspection date', async ({ server }) => {
  const { contract } = await createHousehold(server, { inspectionDueOn: '2026-06-30' });
  const visit = await createVisit(server, {
    contractId: contract.id,
    state: 'confirmed',
    date: TODAY,
  });

  await decideVisit(server, visit, { state: 'done', version: 1 });

  const contracts = await server.db.selectFrom('contracts').select('inspectionDueOn').execute();
  expect(contracts).toEqual([{ inspectionDueOn: '2026-12-31' }]);
});

test("a centre's day lists its visits, mornings first", async ({ server }) => {
  const afternoon = await createVisit(server, { type: 'moveIn', slot: 'pm' });
  const morning = await createVisit(server, { type: 'moveIn' });
  await createVisit(server, { type: 'moveIn', region: 'naju' });
  await createVisit(server, { type: 'moveIn', date: TODAY });
  const office = await createOfficeClient(server, 'dispatch');

  const { items } = await office('GET /office/visits', {
    query: { region: 'gwangju', date: VISIT_DATE },
  });

  expect(items.map((visit) => visit.id)).toEqual([morning.id, afternoon.id]);
});

test('closing a day lists its open bookings and keeps them', async ({ server }) => {
  await createCentre(server);
  const visit = await createVisit(server, { type: 'moveIn' });
  await createVisit(server, { type: 'moveIn', state: 'cancelled' });
  const office = await createOfficeClient(server, 'dispatch');

  const { affectedVisits } = await office('PUT /office/centres/:region/days/:date', {
    params: { region: 'gwangju', date: VISIT_DATE },
    body: { capacity: { am: 0, pm: 0 } },
  });

  expect(affectedVisits).toMatchObject([{ id: visit.id, state: 'requested' }]);
});

test('a day that staff closed takes no booking', async ({ server }) => {
  await createCentre(server);
  const { api } = await createUser(server);
  const office = await createOfficeClient(server, 'dispatch');

  await office('PUT /office/centres/:region/days/:date', {
    params: { region: 'gwangju', date: VISIT_DATE },
    body: { capacity: { am: 0, pm: 0 } },
  });

  await expect(api('POST /visits', { body: moveInBooking })).rejects.toMatchObject({
    code: 'dayClosed',
  });
});

test('staff can open a day that is usually closed', async ({ server }) => {
  await createCentre(server);
  const { api } = await createUser(server);
  const office = await createOfficeClient(server, 'dispatch');
  const sunday = '2026-06-21';

  await office('PUT /office/centres/:region/days/:date', {
    params: { region: 'gwangju', date: sunday },
    body: { capacity: { am: 3, pm: 0 } },
  });

  const booking = api('POST /visits', { body: { ...moveInBooking, date: sunday } });
  await expect(booking).resolves.toMatchObject({ date: sunday });
});

test("a deleted account's move-in is removed", async ({ server }) => {
  const user = await createUser(server);
  await createVisit(server, { type: 'moveIn', userId: user.id });

  await server.db.deleteFrom('users').execute();
  await server.runDueWork();

  expect(await server.db.selectFrom('visits').select('id').execute()).toEqual([]);
});

test('the days of a centre can be listed from the last accepted date', async ({ server }) => {
  await createCentre(server);
  const office = await createOfficeClient(server, 'dispatch');

  const { items } = await office('GET /office/centres/:region/days', {
    params: { region: 'gwangju' },
    query: { from: '2099-12-31' },
  });

  expect(items.at(-1)?.date).toBe('2100-01-30');
});
