import type { Link } from '@city-gas/contract/features/links';
import type { CalendarDate } from '@city-gas/rules/calendar';
import { hasContractEnded } from '@city-gas/rules/contracts';
import { sql } from 'kysely';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext } from '../../http/route-context.ts';

export interface LinkRow extends Omit<Link, 'isDefault' | 'hasEnded' | 'linkedAt'> {
  linkedAt: Date | string;
}

/** The first link is the default while the user's chosen number is not linked. */
export function findDefaultCustomerNo(
  rows: { customerNo: string }[],
  chosenCustomerNo: string | null | undefined,
): string | undefined {
  return (rows.find((row) => row.customerNo === chosenCustomerNo) ?? rows[0])?.customerNo;
}

export function convertLinkRow(
  row: LinkRow,
  defaultCustomerNo: string | undefined,
  today: CalendarDate,
): Link {
  return {
    customerNo: row.customerNo,
    payerName: row.payerName,
    address: row.address,
    region: row.region,
    nickname: row.nickname,
    isDefault: row.customerNo === defaultCustomerNo,
    endsOn: row.endsOn,
    hasEnded: hasContractEnded(row, today),
    hasOwedBills: row.hasOwedBills,
    linkedAt: new Date(row.linkedAt).toISOString(),
  };
}

type UserContext = OperationContext & { userId: string };

export async function listLinks({ db, today, userId }: UserContext): Promise<Link[]> {
  const rows = await db
    .selectFrom('links')
    .innerJoin('contracts', 'contracts.id', 'links.contractId')
    .innerJoin('users', 'users.id', 'links.userId')
    .select(['links.customerNo', 'nickname', 'linkedAt', 'defaultCustomerNo'])
    .select(['payerName', 'address', 'region', 'endsOn'])
    .select(
      sql<boolean>`exists (select from bills where contract_id = contracts.id and paid_krw < amount_krw)`.as(
        'hasOwedBills',
      ),
    )
    .where('links.userId', '=', userId)
    .orderBy('links.position')
    .execute();
  const defaultCustomerNo = findDefaultCustomerNo(rows, rows[0]?.defaultCustomerNo);
  return rows.map((row) => convertLinkRow(row, defaultCustomerNo, today));
}

export async function getLink(context: UserContext, customerNo: string): Promise<Link> {
  const links = await listLinks(context);
  const link = links.find((candidate) => candidate.customerNo === customerNo);
  if (!link) throw new RequestError('notLinked');
  return link;
}
