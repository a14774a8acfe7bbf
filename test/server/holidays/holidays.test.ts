import { expect } from 'vitest';
import { createOfficeClient, createUser } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createCentre, createVisit, moveInBooking, VISIT_DATE } from '../../support/visits.ts';

const newHoliday = { params: { date: VISIT_DATE }, body: { name: '임시공휴일' } };

test('a new holiday stops bookings at once', async ({ server }) => {
  await createCentre(server);
  const { api } = await createUser(server);
  const office = await createOfficeClient(server, 'dispatch');
  await server.services.holidayCache.getHolidays(server.db);

  await office('PUT /office/holidays/:date', newHoliday);

  await expect(api('POST /visits', { body: moveInBooking })).rejects.toMatchObject({
    code: 'dayClosed',
  });
});

test('a removed holiday is bookable again', async ({ server }) => {
  await createCentre(server);
  const { api } = await createUser(server);
  const office = await createOfficeClient(server, 'dispatch');
  await office('PUT /office/holidays/:date', newHoliday);
  await server.services.holidayCache.getHolidays(server.db);

  await office('DELETE /office/holidays/:date', { params: newHoliday.params });

  await expect(api('POST /visits', { body: moveInBooking })).resolves.toMatchObject({
    date: VISIT_DATE,
  });
});

test('a new holiday reports the visits already booked on it', async ({ server }) => {
  await createVisit(server, { type: 'moveIn' });
  const office = await createOfficeClient(server, 'dispatch');

  expect(await office('PUT /office/holidays/:date', newHoliday)).toMatchObject({
    openVisitCount: 1,
  });
});

test.for([
  { today: '2027-09-28', isRunningOut: false },
  { today: '2027-09-29', isRunningOut: true },
  { today: '2028-01-02', isRunningOut: true },
])(
  'on $today the warning that the table is running out is $isRunningOut',
  async ({ today, isRunningOut }, { server }) => {
    const office = await createOfficeClient(server, 'billing');
    server.setSeoulTime(`${today}T10:00`);

    expect(await office('GET /office/holidays')).toMatchObject({ isRunningOut });
  },
);
