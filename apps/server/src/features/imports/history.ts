import type { ImportRun, ImportSummary } from '@city-gas/contract/features/imports';
import { addDays, getSeoulInstant } from '@city-gas/rules/calendar';
import { type Selectable, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { Imports } from '../../db/schema.ts';
import type { Sweep } from '../../feature.ts';
import type { ImportProgress } from './run-import.ts';

const RETENTION_DAYS = 365;

/** The first key of the advisory locks. The second is an import's ID, or 0 for the right to write. */
const lockNamespace = sql`hashtext('imports')`;

/** Records a running import. `connection` holds the import's lock until it closes. */
export async function recordImportStart(
  connection: Database,
  run: Pick<ImportRun, 'kind' | 'fileName' | 'actorName' | 'isPreview' | 'summary'>,
  now: Date,
): Promise<number> {
  const { id } = await connection
    .insertInto('imports')
    .values({ ...run, summary: JSON.stringify(run.summary), startedAt: now })
    .returning(['id', sql`pg_advisory_lock(${lockNamespace}, id)`.as('lock')])
    .executeTakeFirstOrThrow();
  return id;
}

export async function recordProgress(db: Database, progress: ImportProgress): Promise<void> {
  await db
    .updateTable('imports')
    .set({ progressPercent: progress.progressPercent, summary: JSON.stringify(progress.summary) })
    .where('id', '=', progress.importId)
    .where('state', '=', 'running')
    .execute();
}

export async function recordImportEnd(
  db: Database,
  id: number,
  { state, summary }: Pick<ImportRun, 'state' | 'summary'>,
): Promise<void> {
  await db
    .updateTable('imports')
    .set({ state, progressPercent: 100, summary: JSON.stringify(summary) })
    .where('id', '=', id)
    .execute();
}

/** Waits for any other import to end, so that this one is planned against its result. */
export async function acquireWriteLock(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${lockNamespace}, 0)`.execute(transaction);
}

export function formatImport(row: Selectable<Imports>): ImportRun {
  return {
    ...row,
    id: String(row.id),
    summary: row.summary as ImportSummary,
    startedAt: row.startedAt.toISOString(),
  };
}

export function selectImport(db: Database, id: number) {
  return db.selectFrom('imports').selectAll().where('id', '=', id);
}

export const importHistorySweep: Sweep = {
  name: 'import-history',
  interval: 'minute',
  async run({ db, today }) {
    // The lock of a running import is free only if its process has died.
    await db
      .updateTable('imports')
      .set({ state: 'failed' })
      .where('state', '=', 'running')
      .where(sql<boolean>`pg_try_advisory_xact_lock(${lockNamespace}, id)`)
      .execute();
    await db
      .deleteFrom('imports')
      .where('startedAt', '<', getSeoulInstant(addDays(today, -RETENTION_DAYS)))
      .execute();
  },
};
