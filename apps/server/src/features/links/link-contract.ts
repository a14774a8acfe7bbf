import { MAX_LINK_COUNT } from '@city-gas/rules/links';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { enqueueMessage, listHouseholdRecipients } from '../outbox/enqueue.ts';

/** Links a user to a contract and notifies those already linked. `db` must be a transaction. */
export async function linkContract(
  { db, now }: OperationContext,
  userId: string,
  contract: { id: number; customerNo: string },
): Promise<void> {
  const { id: contractId, customerNo } = contract;
  // Serializes one user's link requests, so that two cannot take the same position.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const links = await db
    .selectFrom('links')
    .select(['customerNo', 'position'])
    .where('userId', '=', userId)
    .execute();
  if (links.some((link) => link.customerNo === customerNo)) {
    throw new RequestError('alreadyLinked', { field: 'customerNo' });
  }
  if (links.length >= MAX_LINK_COUNT) throw new RequestError('linkLimitReached');

  const usedPositions = new Set(links.map((link) => link.position));
  let position = 1;
  while (usedPositions.has(position)) position += 1;

  const earlierMembers = await listHouseholdRecipients(db, contractId);
  const link = await db
    .insertInto('links')
    .values({ userId, customerNo, contractId, position, linkedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (links.length === 0) {
    await db
      .updateTable('users')
      .set({ defaultCustomerNo: customerNo })
      .where('id', '=', userId)
      .execute();
  }
  await enqueueMessage(db, earlierMembers, { type: 'memberJoined', refId: link.id, now });
}
