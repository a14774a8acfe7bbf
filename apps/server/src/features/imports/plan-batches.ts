import type { ImportRow } from '@city-gas/rules/import-columns';
import type { ImportError } from '@city-gas/rules/import-errors';
import type { ImportKind } from '@city-gas/rules/imports';
import { sql } from 'kysely';
import { buildTextArray } from '../../db/arrays.ts';
import type { Database } from '../../db/connection.ts';
import { type CopyData, serializeRecords } from './copy-records.ts';
import { type Header, listColumnNames } from './input/header.ts';
import type { ParsedBatch } from './input/parse-rows.ts';
import {
  type ImportContext,
  type Importer,
  refuseRow,
  type RowPlan,
  type RowRefusal,
  type TableRecord,
} from './kinds/importer.ts';

interface PlannableBatch<Kind extends ImportKind> extends ParsedBatch<Kind> {
  planRow: (row: ImportRow<Kind>) => RowPlan;
}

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
  const rowNos = buildTextArray(rows.map((row) => row.rowNo));
  const batch = sql`unnest(${buildTextArray(keys)}, ${rowNos}::int[]) as batch (key, row_no)`;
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

/**
 * Looks up what is stored about each batch. It writes only a temporary table in `session`, and locks
 * no row.
 */
export async function* lookUpBatches<Kind extends ImportKind>(
  { session, ...context }: ImportContext & { session: Database },
  importer: Importer<Kind>,
  batches: AsyncIterable<ParsedBatch<Kind>>,
): AsyncIterable<PlannableBatch<Kind>> {
  await sql`
    create temporary table seen_keys (key text collate "C" primary key, row_no integer)
  `.execute(session);
  for await (const batch of batches) {
    const [repeatedRows, planRow] = await Promise.all([
      findRepeatedRows(session, importer, batch.rows),
      importer.createPlanner(context, batch.rows, listColumnNames(batch.header)),
    ]);
    yield { ...batch, planRow: (row) => repeatedRows.get(row.rowNo) ?? planRow(row) };
  }
}

export async function* planBatches<Kind extends ImportKind>(
  importer: Importer<Kind>,
  batches: AsyncIterable<PlannableBatch<Kind>>,
): AsyncIterable<PlannedBatch> {
  for await (const { header, progress, rows, rowCount, errors, planRow } of batches) {
    const created: TableRecord[] = [];
    const updated: TableRecord[] = [];
    let unchangedCount = 0;
    let totalKrw = 0;
    for (const row of rows) {
      const plan = planRow(row);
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
