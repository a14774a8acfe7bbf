import { expect } from 'vitest';
import { createHousehold } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';
import { createCentre, createVisit, safetyCheckBooking, VISIT_DATE } from '../../support/visits.ts';

const newTime = { date: '2026-06-22', slot: 'pm' } as const;

/** Each slot of the centre has a capacity of one. */
async function createConfirmedVisit(server: TestServer) {
  await createCentre(server, { amCapacity: 1, pmCapacity: 1 });
  const { api, contract } = await createHousehold(server);
  const { id } = await createVisit(server, {
    contractId: contract.id,
    state: 'confirmed',
    technicianName: '김안전',
    technicianStaffNo: 'G-1024',
  });
  return { api, params: { id } };
}

test('a changed visit has the new time and no technician', async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);

  const visit = await api('PATCH /visits/:id', { params, body: newTime });

  expect(visit).toMatchObject({ ...newTime, state: 'changed', technician: null });
});

test('a change to the same time keeps the confirmation', async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);

  const visit = await api('PATCH /visits/:id', { params, body: { date: VISIT_DATE, slot: 'am' } });

  expect(visit.state).toBe('confirmed');
});

test('a change to a full slot keeps the old booking', async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);
  await createVisit(server, { type: 'moveIn', ...newTime });

  const change = api('PATCH /visits/:id', { params, body: newTime });

  await expect(change).rejects.toMatchObject({ code: 'slotFull', field: 'slot' });
  expect(await api('GET /visits/:id', { params })).toMatchObject({
    date: VISIT_DATE,
    state: 'confirmed',
  });
});

test('a change works at 16:59:59 Seoul time on the day before', async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);
  server.standIns.clock.freezeTime(new Date('2026-06-17T16:59:59.999+09:00'));

  await expect(api('PATCH /visits/:id', { params, body: newTime })).resolves.toMatchObject(newTime);
});

test('changing and cancelling close at 17:00:00 Seoul time on the day before', async ({
  server,
}) => {
  const { api, params } = await createConfirmedVisit(server);
  server.standIns.clock.freezeTime(new Date('2026-06-17T17:00:00+09:00'));
  const expected = { code: 'changeCutoffPassed' };

  await expect(api('PATCH /visits/:id', { params, body: newTime })).rejects.toMatchObject(expected);
  await expect(api('POST /visits/:id/cancel', { params })).rejects.toMatchObject(expected);
});

test('after 17:00 the calendar marks tomorrow as too late to change', async ({ server }) => {
  const { api } = await createConfirmedVisit(server);
  server.setSeoulTime('2026-06-16T17:00');

  const { items } = await api('GET /centres/:region/days', { params: { region: 'gwangju' } });

  expect(items.filter((day) => !day.isChangeable)).toMatchObject([{ date: '2026-06-17' }]);
});

test('cancelling frees the slot', async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);
  const neighbour = await createHousehold(server);

  await api('POST /visits/:id/cancel', { params });

  const booking = neighbour.api('POST /customers/:no/visits', {
    params: neighbour.params,
    body: safetyCheckBooking,
  });
  await expect(booking).resolves.toMatchObject({ state: 'requested' });
});

test('a cancelled visit cannot be changed', async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);
  await api('POST /visits/:id/cancel', { params });

  const change = api('PATCH /visits/:id', { params, body: newTime });

  await expect(change).rejects.toMatchObject({ code: 'visitClosed' });
});

test('a change that is cancelled before its message is sent announces only the cancellation', async ({
  server,
}) => {
  const { api, params } = await createConfirmedVisit(server);

  await api('PATCH /visits/:id', { params, body: newTime });
  await api('POST /visits/:id/cancel', { params });
  await server.runDueWork();

  expect(server.inbox).toMatchObject([{ text: expect.stringContaining('방문이 취소됐어요') }]);
});

test('another household cannot see, change or cancel a visit', async ({ server }) => {
  const { params } = await createConfirmedVisit(server);
  const { api } = await createHousehold(server);
  const expected = { code: 'notFound' };

  await expect(api('GET /visits/:id', { params })).rejects.toMatchObject(expected);
  await expect(api('PATCH /visits/:id', { params, body: newTime })).rejects.toMatchObject(expected);
  await expect(api('POST /visits/:id/cancel', { params })).rejects.toMatchObject(expected);
});

test("the calendar file has the slot's hours and the technician", async ({ server }) => {
  const { api, params } = await createConfirmedVisit(server);

  const file = await api('GET /visits/:id/calendar', {
    params,
    query: { language: 'en' },
    responseType: 'arraybuffer',
  });

  const text = new TextDecoder().decode(file).replaceAll('\r\n ', '');
  expect(text).toContain('DTSTART:20260618T000000Z');
  expect(text).toContain('DTEND:20260618T030000Z');
  expect(text).toContain('Technician: 김안전 (staff no. G-1024)');
});
