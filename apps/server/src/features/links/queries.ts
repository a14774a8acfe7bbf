import type { Link } from '@city-gas/contract/features/links';
import type { Database } from '../../db/connection.ts';
import { RequestError } from '../../http/request-error.ts';

export async function listLinks(db: Database, userId: string): Promise<Link[]> {
  const rows = await db
    .selectFrom('links')
    .innerJoin('contracts', 'contracts.id', 'links.contractId')
    .innerJoin('users', 'users.id', 'links.userId')
    .select([
      'links.customerNo',
      'nickname',
      'linkedAt',
      'payerName',
      'address',
      'region',
      'endsOn',
      'defaultCustomerNo',
    ])
    .where('links.userId', '=', userId)
    .orderBy('links.position')
    .execute();
  const defaultRow = rows.find((row) => row.customerNo === row.defaultCustomerNo) ?? rows[0];
  return rows.map((row) => ({
    ...row,
    isDefault: row === defaultRow,
    linkedAt: row.linkedAt.toISOString(),
  }));
}

export async function getLink(db: Database, userId: string, customerNo: string): Promise<Link> {
  const links = await listLinks(db, userId);
  const link = links.find((candidate) => candidate.customerNo === customerNo);
  if (!link) throw new RequestError('notLinked');
  return link;
}
