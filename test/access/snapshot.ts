import type pg from 'pg';

/** A refused request may be counted and logged. */
const BOOKKEEPING_TABLES = ['audit_log', 'rate_limits'];

async function listNames(pool: pg.Pool, query: string): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(query);
  return rows.map((row) => row.name);
}

/** Foreign keys are checked at the end of a statement, so the order of `statements` is irrelevant. */
function combineStatements(statements: string[]): string {
  const steps = statements.map((statement, index) => `step_${index} as (${statement})`);
  return `with ${steps.join(', ')} select`;
}

/** Copies every table. Restoring the copy is much faster than cloning a database for each request. */
export async function takeSnapshot(pool: pg.Pool) {
  const tables = await listNames(
    pool,
    `select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const tablesWithTriggers = await listNames(
    pool,
    'select distinct tgrelid::regclass::text as name from pg_trigger where not tgisinternal',
  );
  const copyStatements = tables.map((table) => `create table snapshot.${table} as table ${table}`);
  await pool.query(['create schema snapshot', ...copyStatements].join(';'));

  const restoreStatements = [
    ...tablesWithTriggers.map((table) => `alter table ${table} disable trigger user`),
    combineStatements(tables.map((table) => `delete from ${table}`)),
    combineStatements(
      tables.map((table) => `insert into ${table} overriding system value table snapshot.${table}`),
    ),
    'set constraints all immediate',
    ...tablesWithTriggers.map((table) => `alter table ${table} enable trigger user`),
  ];
  const rowQuery = tables
    .filter((table) => !BOOKKEEPING_TABLES.includes(table))
    .map((table) => `select '${table} ' || to_json(${table}) as name from ${table}`)
    .join(' union all ');
  const readRows = async () => new Set(await listNames(pool, rowQuery));
  const originalRows = await readRows();

  return {
    restoreRows: () => pool.query(restoreStatements.join(';')),
    /** Returns the old and the new form of each changed row, as its table's name and its JSON. */
    listChangedRows: async () => [...originalRows.symmetricDifference(await readRows())],
  };
}
