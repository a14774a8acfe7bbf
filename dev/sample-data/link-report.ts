import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import { linkContract } from '../../apps/server/src/features/links/link-contract.ts';
import type { OperationContext } from '../../apps/server/src/http/route-context.ts';
import { findSampleContract, selectPayerLink } from './customers.ts';
import { sampleHouseholds } from './households.ts';

/** A stranger who has linked a household's number, and whom its payer has reported. */
export async function loadSampleLinkReport(context: OperationContext): Promise<void> {
  const { db, today } = context;
  const household = sampleHouseholds.queues;
  const payer = await selectPayerLink(context, household).executeTakeFirstOrThrow();
  const linkedAt = getSeoulInstant(addDays(today, -1), '16:20');
  const stranger = await db
    .insertInto('users')
    .values({
      loginId: 'stranger',
      source: 'website',
      name: '배준혁',
      phone: '01000002999',
      createdAt: linkedAt,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  const contract = await findSampleContract(context, household);
  await linkContract({ ...context, now: linkedAt }, stranger.id, contract);
  await db
    .insertInto('linkReports')
    .values({
      contractId: contract.id,
      reportedUserId: stranger.id,
      reporterId: payer.userId,
      createdAt: getSeoulInstant(addDays(today, -1), '18:45'),
    })
    .execute();
}
