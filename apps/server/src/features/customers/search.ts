import { MAX_ADDRESS_CANDIDATES, type SearchTerm } from '@city-gas/rules/customers';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { fetchPage } from '../../http/pagination.ts';
import { RequestError } from '../../http/request-error.ts';
import type { ParsedInput } from '../../http/route-context.ts';

function matchTerm(term: SearchTerm): Expression<boolean> {
  switch (term.kind) {
    case 'namePrefix':
      return sql`starts_with(name_key, get_name_key(${term.name}))`;
    case 'customerNoPrefix':
      return sql`starts_with(customer_no, ${term.digits})`;
    case 'phone':
      return sql`id in (
        select contract_id from links join users on users.id = user_id where phone = ${term.digits}
        union all
        select id from contracts where customer_no = ${term.digits}
      )`;
  }
}

export async function searchContracts(
  db: Database,
  query: ParsedInput<'GET /office/customers'>['query'],
) {
  const keyedContracts = db
    .selectFrom('contracts')
    .selectAll()
    .select(sql<string>`get_name_key(payer_name) collate "C"`.as('nameKey'));
  let matches = db
    .selectFrom(keyedContracts.as('keyedContracts'))
    .selectAll()
    .where(matchTerm(query.q));
  const columns =
    query.q.kind === 'namePrefix'
      ? (['nameKey', 'id'] as const)
      : (['customerNo', 'startsOn'] as const);
  if (query.address) {
    const excessMatch = await matches
      .orderBy(columns[0])
      .offset(MAX_ADDRESS_CANDIDATES)
      .limit(1)
      .executeTakeFirst();
    if (excessMatch) throw new RequestError('searchTooBroad', { field: 'q' });
    matches = matches.where(
      sql`strpos(replace(address, ' ', ''), ${query.address.replaceAll(' ', '')})`,
      '>',
      0,
    );
  }
  return fetchPage(matches, { columns: [...columns], direction: 'asc' }, query);
}
