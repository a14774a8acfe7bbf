import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createCentre } from '../../support/visits.ts';

const params = { id: 'naju' } as const;
const body = {
  name: '나주 고객센터',
  phone: '061-000-1002',
  hours: '평일 09:00~18:00',
  nameEn: 'Naju Service Centre',
  capacity: { am: 4, pm: 6 },
  closedWeekdays: [0, 6],
};

test('a signed-out visitor finds a centre that staff added', async ({ server }) => {
  const office = await createOfficeClient(server, 'dispatch');

  await office('PUT /office/centres/:id', { params, body });

  expect(await server.api('GET /centres')).toEqual({
    items: [
      {
        id: 'naju',
        region: 'naju',
        name: body.name,
        phone: '0610001002',
        hours: body.hours,
        nameEn: body.nameEn,
        hoursEn: null,
      },
    ],
    callCentrePhone: '0620000100',
  });
});

test('the second of two edits to one version of a centre is refused', async ({ server }) => {
  await createCentre(server, { region: 'naju' });
  const office = await createOfficeClient(server, 'dispatch');
  await office('PUT /office/centres/:id', { params, body: { ...body, version: 1 } });

  const edit = office('PUT /office/centres/:id', { params, body: { ...body, version: 1 } });

  await expect(edit).rejects.toMatchObject({ code: 'versionConflict' });
});
