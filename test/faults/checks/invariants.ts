import { sql } from 'kysely';
import type { CheckResult, RunContext } from '../context.ts';

/** Not imported from the rules, so that a wrong limit there fails the check. */
const MAX_LINK_COUNT = 5;

/** The column whose value identifies a row of each kind of import. */
const keyColumns = { contracts: 'payerName', bills: 'id', receipts: 'receiptNo' };

interface Group {
  kind: 'slot' | 'account' | 'window';
  name: string;
  rowCount: number;
  maxCount: number;
}

async function listLimitedGroups({ cluster }: RunContext): Promise<Group[]> {
  const { rows } = await sql<Group>`
    select 'slot' as kind, 'Visits on ' || date || ' ' || slot as name, count(*) as row_count,
      min(case slot when 'am' then am_capacity else pm_capacity end) as max_count
    from visits join centres using (region) where state <> 'cancelled' group by region, date, slot
    union all
    select 'account', 'Links of user ' || user_id, count(*), ${MAX_LINK_COUNT}
    from links group by user_id
    union all
    select 'window', 'Readings of contract ' || contract_id || ' from ' || window_start, count(*), 1
    from readings group by contract_id, window_start`.execute(cluster.db);
  return rows;
}

async function* findPartialImports({ cluster, journal }: RunContext) {
  const { rows: storedRows } = await sql<{ key: string }>`
    select payer_name as key from contracts
    union all select id from bills
    union all select reference from ledger_entries`.execute(cluster.db);
  const storedKeys = new Set(storedRows.map((row) => row.key));

  for (const { kind, rows, summary } of journal.imports) {
    const name = `${summary ? 'An accepted' : 'A refused'} import of ${rows.length} ${kind}`;
    const storedCount = rows.filter((row) => storedKeys.has(String(row[keyColumns[kind]]))).length;
    if (storedCount !== (summary ? rows.length : 0)) yield `${name} stored ${storedCount} rows`;
    // A retry would complete an interrupted import, so what it found must be all rows or none.
    if (summary && ![0, rows.length].includes(summary.unchangedCount)) {
      yield `${name} found ${summary.unchangedCount} rows from an interrupted attempt`;
    }
  }
}

export async function checkInvariants(context: RunContext): Promise<CheckResult> {
  const groups = await listLimitedGroups(context);
  const countFullGroups = (kind: Group['kind']) =>
    groups.filter((group) => group.kind === kind && group.rowCount === group.maxCount).length;
  const imports = await context.cluster.db.selectFrom('imports').select(['id', 'state']).execute();
  const {
    running = [],
    imported = [],
    refused = [],
    failed = [],
  } = Object.groupBy(imports, (row) => row.state);

  return {
    violations: [
      ...groups
        .filter(({ rowCount, maxCount }) => rowCount > maxCount)
        .map(({ name, rowCount, maxCount }) => `${name}: ${rowCount}, limit ${maxCount}`),
      ...(await Array.fromAsync(findPartialImports(context))),
      ...running.map(({ id }) => `Import ${id} is still running`),
    ],
    figures: {
      'full slots': countFullGroups('slot'),
      'accounts with five links': countFullGroups('account'),
      'windows with one reading': countFullGroups('window'),
      'imports committed': imported.length,
      'imports refused': refused.length,
      'imports interrupted': failed.length,
    },
  };
}
