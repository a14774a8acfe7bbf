import type { Account } from '@city-gas/contract/features/accounts';
import type { Database } from '../../db/connection.ts';
import { RequestError } from '../../http/request-error.ts';

// Another device can delete the account after this request was authenticated.
const createDeletedError = () => new RequestError('unauthenticated');

export async function getAccount(db: Database, userId: string): Promise<Account> {
  const user = await db
    .selectFrom('users')
    .leftJoin('links', (join) =>
      join.on('links.userId', '=', userId).onRef('links.customerNo', '=', 'defaultCustomerNo'),
    )
    .select(['users.id', 'source', 'loginId', 'name', 'phone', 'language', 'createdAt'])
    .select('links.customerNo as defaultCustomerNo')
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedError);
  return { ...user, createdAt: user.createdAt.toISOString() };
}

/** `passwordHash` is `null` for a website account. */
export function getCredentials(db: Database, userId: string) {
  return db
    .selectFrom('users')
    .select(['loginId', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedError);
}
