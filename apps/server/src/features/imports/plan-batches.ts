import type { ImportRow } from '@city-gas/rules/import-columns';
import type { ImportError } from '@city-gas/rules/import-errors';
import type { ImportKind } from '@city-gas/rules/imports';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { type CopyData, serializeRecords } from './copy-records.ts';
import type { Header } from './input/header.ts';
import type { ParsedBatch } from './input/parse-rows.ts';
import {
  type ImportContext,
  type Importer,
  refuseRow,
  type RowRefusal,
  type TableRecord,
} from './kinds/importer.ts';

export interface PlannedBatch {
  header: Header;
  progress: number;
  counts: Record<
    'rowCount' | 'createdCount' | 'updatedCount' | 'unchangedCount' | 'totalKrw',
    number
  >;
  errors: ImportError[];
  created: CopyData;
  updated: CopyData;
}

/** Returns refusals by row number. The keys are kept in PostgreSQL so that memory stays constant. */
async function findRepeatedRows<Kind extends ImportKind>(
  db: Database,
  { keyColumns }: Importer<Kind>,
  rows: ImportRow<Kind>[],
): Promise<Map<number, RowRefusal>> {
  const keys = rows.map((row) => keyColumns.map((name) => row[name]).join('\t'));
  const batch = sql`unnest(${keys}::text[], ${rows.map((row) => row.rowNo)}::int[]) as batch (key, row_no)`;
  const { numAffectedRows } = await sql`
    insert into seen_keys select * from ${batch} on conflict do nothing`.execute(db);
  if (Number(numAffectedRows) === rows.length) return new Map();

  const repeats = await sql<{ rowNo: number; firstRowNo: number; text: string }>`
    select batch.row_no, seen_keys.row_no as first_row_no, split_part(key, ${'\t'}, 1) as text
    from ${batch} join seen_keys using (key)
    where seen_keys.row_no <> batch.row_no`.execute(db);
  return new Map(
    repeats.rows.map(({ rowNo, ...values }) => [
      rowNo,
      refuseRow(keyColumns[0], 'rowRepeated', values),
    ]),
  );
}

/** Compares each batch with the stored data. It writes only a temporary table, and locks no row. */
export async function* planBatches<Kind extends ImportKind>(
  context: ImportContext,
  importer: Importer<Kind>,
  batches: AsyncIterable<ParsedBatch<Kind>>,
): AsyncIterable<PlannedBatch> {
  const { db } = context;
  await sql`create temporary table seen_keys (key text collate "C" primary key, row_no integer)`.execute(
    db,
  );

  for await (const { header, progress, rows, rowCount, errors } of batches) {
    const repeatedRows = await findRepeatedRows(db, importer, rows);
    const planRow = await importer.createPlanner(context, rows);
    const created: TableRecord[] = [];
    const updated: TableRecord[] = [];
    let unchangedCount = 0;
    let totalKrw = 0;
    for (const row of rows) {
      const plan = repeatedRows.get(row.rowNo) ?? planRow(row);
      if (plan.action === 'refuse') {
        errors.push({
          rowNo: row.rowNo,
          column: plan.column,
          cause: plan.cause,
          values: plan.values,
        });
        continue;
      }
      totalKrw += importer.getAmountKrw?.(row) ?? 0;
      if (plan.action === 'create') created.push(plan.record);
      else if (plan.action === 'update') updated.push(plan.record);
      else unchangedCount += 1;
    }
    yield {
      header,
      progress,
      counts: {
        rowCount,
        createdCount: created.length,
        updatedCount: updated.length,
        unchangedCount,
        totalKrw,
      },
      errors,
      created: serializeRecords(created),
      updated: serializeRecords(updated),
    };
  }
}
