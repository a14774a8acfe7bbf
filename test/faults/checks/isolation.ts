import { sql } from 'kysely';
import type { CheckResult, RunContext } from '../context.ts';

/** Lists every value that identifies a contract's data, with that contract's unique payer name. */
async function listIdentifiers({ cluster }: RunContext) {
  const { rows } = await sql<{ kind: string; value: string; payerName: string }>`
    select kind, value, payer_name from contracts join (
      select 'payer name' as kind, payer_name as value, id as contract_id from contracts
      union all select 'customer number', customer_no, id from contracts
      union all select 'bill', id, contract_id from bills
      union all select 'payment', id::text, contract_id from payments
      union all select 'reading', id::text, contract_id from readings
      union all select 'visit', id::text, contract_id from visits
    ) as identifiers on contract_id = contracts.id`.execute(cluster.db);
  return rows;
}

/** A member may have received only identifiers of contracts whose payer name they had given. */
export async function checkIsolation(context: RunContext): Promise<CheckResult> {
  // A customer number has two owners after a tenant change.
  const ownersByValue = Map.groupBy(await listIdentifiers(context), (row) => row.value);
  const members = context.households.flatMap((household) => household.members);
  const violations: string[] = [];
  let identifierCount = 0;

  for (const { loginId, receivedStrings, knownPayerNames } of members) {
    for (const value of receivedStrings) {
      const owners = ownersByValue.get(value);
      if (!owners) continue;
      identifierCount += 1;
      if (owners.some((owner) => knownPayerNames.has(owner.payerName))) continue;
      violations.push(`${loginId} received ${owners[0]?.kind} ${value} of another contract`);
    }
  }
  return {
    violations,
    figures: {
      'customers signed in': members.filter((member) => member.api).length,
      'identifiers traced to their contracts': identifierCount,
    },
  };
}
