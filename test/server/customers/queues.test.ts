import { expect } from 'vitest';
import { openIncident } from '../../../apps/server/src/features/pay/incidents.ts';
import {
  CONTRACT_ENDS_ON,
  seedHousehold,
  seedHouseholdItems,
} from '../../access/seed-household.ts';
import { createBill, createContract, createOfficeClient } from '../../support/factories.ts';
import { test } from '../../support/server-test.ts';
import { createCentre } from '../../support/visits.ts';

const queues = [
  'GET /office/auto-debits',
  'GET /office/auto-debits/missing-results',
  'GET /office/link-reports',
  'GET /office/payment-incidents',
  'GET /office/readings',
  'GET /office/requests',
  'GET /office/visits',
] as const;

test("a former tenant's queue items name that tenant's contract", async ({ server }) => {
  await createCentre(server);
  const household = await seedHousehold(server, 'warm kitchen table');
  const { id, customerNo } = household.contract;
  const { pendingPaymentId } = await seedHouseholdItems(server, household);
  await createBill(server, household.contract, { isDebitScheduled: true });
  await openIncident(
    server.db,
    { kind: 'gatewayUnreachable', orderId: pendingPaymentId, expectedKrw: 38_120 },
    server.standIns.clock.now(),
  );
  await createContract(server, { customerNo, startsOn: CONTRACT_ENDS_ON });
  server.setSeoulTime('2026-12-15T10:00');
  const office = await createOfficeClient(server);

  for (const queue of queues) {
    const { items } = await office(queue, { query: {} });
    expect(items, queue).toContainEqual(
      expect.objectContaining({ customerNo, contractId: String(id) }),
    );
  }
});
