import { addDays } from '@city-gas/rules/calendar';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { findSampleContract, selectPayerLink } from './customers.ts';
import { sampleHouseholds } from './households.ts';
import { neighbours } from './neighbours.ts';

const technician = { technicianName: '문성호', technicianStaffNo: 'S-20418' };

const bookings = [
  { household: sampleHouseholds.visit, daysAhead: 2, state: 'confirmed', ...technician },
  { household: sampleHouseholds.queues, daysAhead: 6, state: 'requested' },
  { household: sampleHouseholds.website, daysAhead: 9, state: 'requested' },
  ...neighbours
    .slice(0, 3)
    .map((household) => ({ household, daysAhead: 0, state: 'confirmed' as const, ...technician })),
] as const;

/** Inserted directly, because the date that Home needs may be one on which the centre is closed. */
export async function loadSampleVisits(context: OperationContext): Promise<void> {
  for (const { household, daysAhead, ...booking } of bookings) {
    const { id: contractId, region, address } = await findSampleContract(context, household);
    const payer = await selectPayerLink(context, household).executeTakeFirst();
    const date = addDays(context.today, daysAhead);
    await context.db
      .insertInto('visits')
      .values({
        ...booking,
        contractId,
        userId: payer?.userId,
        region,
        address,
        type: 'safetyCheck',
        date,
        slot: 'am',
        createdAt: context.now,
      })
      .execute();
  }
}
