import { MAX_LINK_COUNT } from '@city-gas/rules/links';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { linkContract } from '../links/link-contract.ts';

async function hasUnsettledBills(db: Database, contractId: number): Promise<boolean> {
  const bill = await db
    .selectFrom('bills')
    .select('id')
    .where('contractId', '=', contractId)
    .whereRef('paidKrw', '<>', 'amountKrw')
    .limit(1)
    .executeTakeFirst();
  return bill !== undefined;
}

/**
 * Links the user who booked a move-in to its contract. It links nothing if the account has no free
 * link, or if its link to the number's previous contract still has a debt or a credit. The move-in
 * succeeds either way, and the app offers the new number for linking.
 */
export async function linkNewTenant(
  context: OperationContext,
  userId: string,
  contract: { id: number; customerNo: string },
): Promise<void> {
  const { db } = context;
  // The lock that `linkContract` takes, held early so that the links read here cannot change.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const links = await db
    .selectFrom('links')
    .select(['id', 'customerNo', 'contractId'])
    .where('userId', '=', userId)
    .execute();

  const sameNumberLink = links.find((link) => link.customerNo === contract.customerNo);
  if (sameNumberLink) {
    if (sameNumberLink.contractId === contract.id) return;
    if (await hasUnsettledBills(db, sameNumberLink.contractId)) return;
    await db.deleteFrom('links').where('id', '=', sameNumberLink.id).execute();
  } else if (links.length >= MAX_LINK_COUNT) {
    return;
  }
  await linkContract(context, userId, contract);
}
