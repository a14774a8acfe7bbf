import type { ApiClient } from '@city-gas/contract/client';
import { allowRefusal } from '../client.ts';
import type { RunContext } from '../context.ts';
import type { Household, Session } from '../households.ts';

async function requestContractData(
  { cluster }: RunContext,
  api: ApiClient,
  { contract }: Household,
): Promise<void> {
  const params = { no: contract.customerNo };
  const listRequests: Promise<unknown>[] = [
    api('GET /customers/:no/home', { params }),
    api('GET /customers/:no/bills', { params, query: {} }),
    api('GET /customers/:no/payments', { params, query: {} }),
    api('GET /customers/:no/readings', { params, query: {} }),
  ];
  await Promise.all(listRequests.map((request) => allowRefusal(request, 'notLinked')));

  for (const table of ['bills', 'payments', 'visits'] as const) {
    const item = await cluster.db
      .selectFrom(table)
      .select('id')
      .where('contractId', '=', (query) =>
        query
          .selectFrom('contracts')
          .select('contracts.id')
          .where('customerNo', '=', contract.customerNo)
          .where('startsOn', '=', contract.startsOn),
      )
      .executeTakeFirst();
    if (item) await allowRefusal(api(`GET /${table}/:id`, { params: item }), 'notFound');
  }
}

/**
 * Requests the member's own data, and that of the number's other tenant or of a random contract. The
 * client records the replies, and the isolation check judges them.
 */
export async function viewOwnAndForeignData(context: RunContext, session: Session): Promise<void> {
  const { household, member } = session;
  const otherHousehold = household.otherTenant ?? context.random.pickItem(context.households);
  await member.api('GET /visits');
  await requestContractData(context, member.api, household);
  await requestContractData(context, member.api, otherHousehold);
}
