import { Readable } from 'node:stream';
import type { ImportSummary } from '@city-gas/contract/features/imports';
import { getSeoulDate } from '@city-gas/rules/calendar';
import type { ImportKind, ImportState } from '@city-gas/rules/imports';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { fetchInBatches } from '../../db/cursor.ts';
import { appendAuditEntry } from '../../http/audit.ts';
import { BATCHES_PER_COPY, createCopyWriter, type CopyTransaction } from './copy-records.ts';
import { acquireWriteLock, recordImportEnd, recordImportStart, recordProgress } from './history.ts';
import { listColumnNames } from './input/header.ts';
import { parseSource } from './input/parse-rows.ts';
import { UnreadableInputError } from './input/table.ts';
import { billImporter } from './kinds/bills.ts';
import { contractImporter } from './kinds/contracts.ts';
import type { Importer } from './kinds/importer.ts';
import { receiptImporter } from './kinds/receipts.ts';
import { lookUpBatches, planBatches } from './plan-batches.ts';
import type { ImportJob, ProgressListener } from './run-import.ts';
import { addBatch, addErrors, createEmptySummary } from './summary.ts';
import { throttleBatches } from './throttle-batches.ts';

const importers: { [Kind in ImportKind]: Importer<Kind> } = {
  contracts: contractImporter,
  bills: billImporter,
  receipts: receiptImporter,
};

/** With separate connections, PostgreSQL checks one batch while it writes an earlier one. */
interface ImportConnections {
  /** Reads the stored data. */
  pool: Database;
  /** One connection outside any transaction, which holds the import's lock and the keys seen so far. */
  session: Database;
  /** The one transaction that makes every change. */
  writer: CopyTransaction;
}

/** Produces up to `itemCount` items while the consumer works on the current one. */
function prefetchItems<Item>(items: AsyncIterable<Item>, itemCount = 1): AsyncIterable<Item> {
  return Readable.from(items, { highWaterMark: itemCount });
}

function getFinalState(job: ImportJob, summary: ImportSummary): ImportState {
  if (summary.errorCount > 0) return 'refused';
  return job.isPreview ? 'previewed' : 'imported';
}

async function auditStagedRows(db: Database, job: ImportJob): Promise<void> {
  for await (const data of fetchInBatches(db, sql`select customer_no from staged_rows`)) {
    await appendAuditEntry(db, { ...job.auditEvent, data });
  }
}

/** Runs `job` up to the commit. The caller commits `writer` if the returned state is `imported`. */
export async function executeImport<Kind extends ImportKind>(
  { pool, session, writer }: ImportConnections,
  job: ImportJob & { kind: Kind },
  onProgress: ProgressListener,
): Promise<{ importId: number; state: ImportState }> {
  const { kind, source, isPreview } = job;
  const { now, actor } = job.auditEvent;
  const importer: Importer<Kind> = importers[kind];
  const context = { db: writer.db, now, today: getSeoulDate(now) };
  const summary = createEmptySummary();
  const fileName = source.type === 'file' ? source.fileName : null;
  const importId = await recordImportStart(
    session,
    { kind, fileName, actorName: actor.name, isPreview, summary },
    now,
  );

  if (!isPreview) await acquireWriteLock(writer.db);
  await sql`create temporary table staged_rows as ${importer.stagingQuery} with no data`.execute(
    writer.db,
  );

  let reportedPercent = 0;
  async function reportProgress(progressPercent: number): Promise<void> {
    if (progressPercent === reportedPercent) return;
    reportedPercent = progressPercent;
    const progress = { importId, progressPercent, summary };
    onProgress(progress);
    await recordProgress(pool, progress);
  }

  const copyWriter = createCopyWriter(writer);
  let columnNames: string[] = [];
  try {
    const parsedBatches = prefetchItems(throttleBatches(pool, parseSource<Kind>(kind, source)));
    const plannableBatches = lookUpBatches(
      { ...context, db: pool, session },
      importer,
      parsedBatches,
    );
    const plannedBatches = planBatches(importer, prefetchItems(plannableBatches));
    for await (const batch of prefetchItems(plannedBatches, BATCHES_PER_COPY)) {
      columnNames = listColumnNames(batch.header);
      addBatch(summary, batch);
      if (summary.errorCount === 0 && !(isPreview && importer.directTable)) {
        await copyWriter.writeRecords(importer.directTable ?? 'stagedRows', batch.created);
        await copyWriter.writeRecords('stagedRows', batch.updated);
      }
      await reportProgress(Math.floor(batch.progress * 100));
    }
  } catch (error) {
    if (!(error instanceof UnreadableInputError)) throw error;
    addErrors(summary, error.errors);
  }
  await copyWriter.flush();

  // Autovacuum cannot see a temporary table, so the planner would have no statistics for it.
  await sql`analyze staged_rows`.execute(writer.db);
  if (summary.errorCount === 0) addErrors(summary, (await importer.findConflicts?.(context)) ?? []);

  const state = getFinalState(job, summary);
  if (state === 'imported') {
    await auditStagedRows(writer.db, job);
    await importer.applyStagedRows(context, columnNames);
  }
  // The history says `imported` if and only if the data is committed.
  const historyDb = state === 'imported' ? writer.db : session;
  await recordImportEnd(historyDb, importId, { state, summary });
  return { importId, state };
}
