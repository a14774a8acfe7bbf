import type { CalendarDate } from '@city-gas/rules/calendar';
import { hasContractEnded } from '@city-gas/rules/contracts';
import { isRoleAllowed } from '@city-gas/rules/staff';
import type { Selectable } from 'kysely';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import {
  listLinkedUsers,
  listMessages,
  listReadings,
  listRequests,
  listVisits,
} from './activity.ts';
import { getMoney } from './money.ts';
import { searchContracts } from './search.ts';

function convertContractRow(row: Selectable<DB['contracts']>, today: CalendarDate) {
  return { ...row, id: String(row.id), hasEnded: hasContractEnded(row, today) };
}

export function addCustomerRoutes(router: Router): void {
  router.add('GET /office/customers', async ({ db, query, today }) => {
    const { items, next } = await searchContracts(db, query);
    return { items: items.map((row) => convertContractRow(row, today)), next };
  });

  router.add('GET /office/customers/:no', async (context) => {
    const { db, actor, params, query, today } = context;
    const contracts = await db
      .selectFrom('contracts')
      .selectAll()
      .where('customerNo', '=', params.no)
      .orderBy('startsOn', 'desc')
      .execute();
    const contract = query.contractId
      ? contracts.find(({ id }) => String(id) === query.contractId)
      : (contracts.find(({ startsOn }) => startsOn <= today) ?? contracts.at(-1));
    if (!contract) throw createNotFoundError();

    const canSeeMoney = isRoleAllowed(actor.role, ['billing', 'dispatch']);
    return {
      contracts: contracts.map((row) => convertContractRow(row, today)),
      contract: convertContractRow(contract, today),
      money: canSeeMoney ? await getMoney(context, contract.id) : null,
      links: await listLinkedUsers(db, contract.id),
      visits: await listVisits(db, contract.id),
      readings: await listReadings(db, contract.id),
      requests: await listRequests(db, contract.id),
      messages: await listMessages(db, contract.id),
    };
  });
}
