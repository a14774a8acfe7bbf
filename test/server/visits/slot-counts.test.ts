import { expect } from 'vitest';
import { createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import type { TestServer } from '../../support/test-server.ts';
import { createCentre, createVisit, VISIT_DATE } from '../../support/visits.ts';

async function getBookedCounts(server: TestServer) {
  const office = await createOfficeClient(server, 'dispatch');
  const { items } = await office('GET /office/centres/:region/days', {
    params: { region: 'gwangju' },
    query: { from: VISIT_DATE },
  });
  return items[0]?.booked;
}

test('two open transactions that change one slot are both counted', async ({ server }) => {
  await createCentre(server);
  const movedVisit = await createVisit(server, { type: 'moveIn' });
  const cancelledVisit = await createVisit(server, { type: 'moveIn' });

  await server.db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('visits')
      .set({ slot: 'pm' })
      .where('id', '=', movedVisit.id)
      .execute();
    await server.db
      .updateTable('visits')
      .set({ state: 'cancelled' })
      .where('id', '=', cancelledVisit.id)
      .execute();
  });

  expect(await getBookedCounts(server)).toEqual({ am: 0, pm: 1 });
});

test('a deleted visit frees its slot', async ({ server }) => {
  await createCentre(server);
  await createVisit(server, { type: 'moveIn' });

  await server.db.deleteFrom('visits').execute();

  expect(await getBookedCounts(server)).toEqual({ am: 0, pm: 0 });
});
