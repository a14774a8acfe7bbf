import { sql } from 'kysely';
import type { CheckResult, RunContext } from '../context.ts';
import { CURRENT_PERIOD, listImportedRows } from '../imports.ts';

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

/** Finds the replies that answer another request, even if the member may see what they hold. */
function* findMisdirectedReplies(context: RunContext) {
  const rowsByContract = Map.groupBy(
    listImportedRows(context, 'bills'),
    (row) => `${row.customerNo} ${row.contractStartsOn}`,
  );
  for (const { loginId, contract, year, home, bills } of context.journal.reads) {
    const { customerNo, startsOn } = contract;
    const rows = rowsByContract.get(`${customerNo} ${startsOn}`) ?? [];
    if (!home.links.some((link) => link.nickname === loginId)) {
      yield `${loginId} received another user's Home`;
    }
    const homeBill = 'bill' in home.priority ? home.priority.bill : null;
    if (homeBill && !rows.some((row) => row.id === homeBill.id)) {
      yield `${loginId} received ${homeBill.id} on the Home of ${customerNo}`;
    }

    const yearRows = rows.filter((row) => String(row.period).startsWith(`${year}-`));
    const allowedIds = new Set(yearRows.map((row) => row.id));
    // A bill of the current period may have been issued after the reply.
    const requiredIds = new Set(
      yearRows.filter((row) => row.period !== CURRENT_PERIOD).map((row) => row.id),
    );
    const receivedIds = new Set(bills.map((bill) => bill.id));
    if (!receivedIds.isSubsetOf(allowedIds) || !receivedIds.isSupersetOf(requiredIds)) {
      yield `${loginId} received the wrong bills for ${customerNo} in ${year}`;
    }
  }
}

/** A member may have received only identifiers of contracts whose payer name they had given. */
export async function checkIsolation(context: RunContext): Promise<CheckResult> {
  // A customer number has two owners after a tenant change.
  const ownersByValue = Map.groupBy(await listIdentifiers(context), (row) => row.value);
  const members = context.households.flatMap((household) => household.members);
  const violations = [...findMisdirectedReplies(context)];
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
      'Home and Bills replies matched to their requests': 2 * context.journal.reads.length,
    },
  };
}
