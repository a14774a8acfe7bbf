import { expect } from 'vitest';
import { createHousehold, createLink, createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import {
  createCentre,
  createVisit,
  moveInBooking,
  safetyCheckBooking,
  VISIT_DATE,
} from '../../support/visits.ts';

test('a household member sees a booking that another member made', async ({ server }) => {
  await createCentre(server);
  const { api, params, contract } = await createHousehold(server);
  const member = await createUser(server);
  await createLink(server, member, contract);

  const visit = await api('POST /customers/:no/visits', { params, body: safetyCheckBooking });

  expect(visit).toMatchObject({ ...safetyCheckBooking, state: 'requested', customerNo: params.no });
  expect((await member.api('GET /visits')).items).toEqual([visit]);
});

test('everyone linked is told of a booking', async ({ server }) => {
  await createCentre(server);
  const { api, params, contract, user } = await createHousehold(server);
  const member = await createUser(server, { language: 'en' });
  await createLink(server, member, contract);

  await api('POST /customers/:no/visits', { params, body: safetyCheckBooking });
  await server.runDueWork();

  expect(Object.fromEntries(server.inbox.map(({ to, text }) => [to, text]))).toEqual({
    [String(user.phone)]: expect.stringContaining(
      '안전점검 방문이 6월 18일 (목) 오전에 예약됐어요',
    ),
    [String(member.phone)]: expect.stringContaining('Safety check booked for Thu, Jun 18, morning'),
  });
});

test.for(['2026-06-17', '2026-07-16'])(
  '%s, at an end of the range, is bookable',
  async (date, { server }) => {
    await createCentre(server);
    const { api, params } = await createHousehold(server);

    const booking = api('POST /customers/:no/visits', {
      params,
      body: { ...safetyCheckBooking, date },
    });

    await expect(booking).resolves.toMatchObject({ date });
  },
);

test.for([
  { name: 'today', date: '2026-06-16', code: 'visitDateOutOfRange' },
  { name: 'day 31', date: '2026-07-17', code: 'visitDateOutOfRange' },
  { name: 'a closed weekday', date: '2026-06-21', code: 'dayClosed' },
  { name: 'a date that does not exist', date: '2026-06-31', code: 'invalidValue' },
])('$name is refused', async ({ date, code }, { server }) => {
  await createCentre(server);
  const { api, params } = await createHousehold(server);

  const booking = api('POST /customers/:no/visits', {
    params,
    body: { ...safetyCheckBooking, date },
  });

  await expect(booking).rejects.toMatchObject({ code, field: 'date' });
});

test('the calendar offers no full slot', async ({ server }) => {
  await createCentre(server, { amCapacity: 1 });
  const { api, contract } = await createHousehold(server);
  await createVisit(server, { contractId: contract.id });

  const { items } = await api('GET /centres/:region/days', { params: { region: 'gwangju' } });

  expect(items.find((day) => day.date === VISIT_DATE)?.freeSlots).toEqual(['pm']);
});

test('30 concurrent bookings for a slot with capacity for one more leave one', async ({
  server,
}) => {
  await createCentre(server, { amCapacity: 2 });
  await createVisit(server, { type: 'moveIn' });
  const households = await Promise.all(Array.from({ length: 30 }, () => createHousehold(server)));

  const results = await Promise.allSettled(
    households.map(({ api, params }) =>
      api('POST /customers/:no/visits', { params, body: safetyCheckBooking }),
    ),
  );

  const refusals = results.filter((result) => result.status === 'rejected');
  expect(refusals.map(({ reason }) => reason.code)).toEqual(Array(29).fill('slotFull'));
  expect(await server.db.selectFrom('visits').select('id').execute()).toHaveLength(2);
});

test('a supply restart at another address is refused', async ({ server }) => {
  await createCentre(server);
  const { api, params } = await createHousehold(server);

  const booking = api('POST /customers/:no/visits', {
    params,
    body: { ...safetyCheckBooking, type: 'supplyRestart', address: '광주 북구 무등로 1' },
  });

  await expect(booking).rejects.toMatchObject({ code: 'addressMismatch', field: 'address' });
});

test('a move-in needs no linked number', async ({ server }) => {
  await createCentre(server);
  const { api } = await createUser(server);

  await api('POST /visits', { body: moveInBooking });

  expect((await api('GET /visits')).items).toMatchObject([{ type: 'moveIn', customerNo: null }]);
});

test('a move-in whose address names another area is refused', async ({ server }) => {
  await createCentre(server);
  const { api } = await createUser(server);

  const booking = api('POST /visits', {
    body: { ...moveInBooking, address: '전남광주통합특별시 나주시 빛가람로 1' },
  });

  await expect(booking).rejects.toMatchObject({ code: 'addressInOtherRegion', field: 'address' });
});

test('an area with no centre takes no booking', async ({ server }) => {
  const { api } = await createUser(server);

  await expect(api('POST /visits', { body: moveInBooking })).rejects.toMatchObject({
    code: 'centreMissing',
  });
});

test('a visit after the end of the contract is refused', async ({ server }) => {
  await createCentre(server);
  const { api, params } = await createHousehold(server, { endsOn: '2026-06-17' });

  const booking = api('POST /customers/:no/visits', { params, body: safetyCheckBooking });

  await expect(booking).rejects.toMatchObject({ code: 'contractEnded' });
});

test('a contract has at most one open move-out', async ({ server }) => {
  await createCentre(server);
  const { api, params, contract } = await createHousehold(server);
  await createVisit(server, { contractId: contract.id, type: 'moveOut' });

  const booking = api('POST /customers/:no/visits', {
    params,
    body: { ...safetyCheckBooking, type: 'moveOut' },
  });

  await expect(booking).rejects.toMatchObject({ code: 'moveOutAlreadyBooked' });
});

test.for([
  { type: 'safetyCheck', maxCount: 6 },
  { type: 'moveIn', maxCount: 2 },
] as const)(
  'concurrent $type bookings by one account stop at $maxCount',
  async ({ type, maxCount }, { server }) => {
    await createCentre(server);
    const { api, params } = await createHousehold(server);
    const body = { ...safetyCheckBooking, type };

    await Promise.allSettled(
      Array.from({ length: 10 }, () => api('POST /customers/:no/visits', { params, body })),
    );

    expect((await api('GET /visits')).items).toHaveLength(maxCount);
  },
);

test("the next tenant cannot book a visit to the current tenant's home", async ({ server }) => {
  await createCentre(server);
  const { api, params } = await createHousehold(server, { startsOn: '2026-06-19' });

  const booking = api('POST /customers/:no/visits', {
    params,
    body: { ...safetyCheckBooking, type: 'supplyStop' },
  });

  await expect(booking).rejects.toMatchObject({ code: 'contractNotStarted' });
});

test('a visit cannot be moved to before the start of its contract', async ({ server }) => {
  await createCentre(server);
  const { api, params } = await createHousehold(server, { startsOn: VISIT_DATE });
  const { id } = await api('POST /customers/:no/visits', { params, body: safetyCheckBooking });

  const change = api('PATCH /visits/:id', {
    params: { id },
    body: { date: '2026-06-17', slot: 'am' },
  });

  await expect(change).rejects.toMatchObject({ code: 'contractNotStarted' });
});
