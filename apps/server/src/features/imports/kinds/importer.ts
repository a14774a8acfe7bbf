import { isDeepStrictEqual } from 'node:util';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { ImportRow } from '@city-gas/rules/import-columns';
import type { ImportCause, ImportError } from '@city-gas/rules/import-errors';
import type { ImportKind } from '@city-gas/rules/imports';
import type { RefusalValues } from '@city-gas/rules/verdict';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection.ts';

export interface ImportContext {
  db: Database;
  now: Date;
  today: CalendarDate;
}

/** Maps camelCase column names to the values to write. */
export type TableRecord = Record<string, unknown>;

export type RowRefusal = { action: 'refuse' } & Omit<ImportError, 'rowNo'>;

export type RowPlan =
  | { action: 'create' | 'update'; record: TableRecord }
  | { action: 'skip' }
  | RowRefusal;

/**
 * What is particular to one kind of import. Changed rows collect in the temporary table
 * `staged_rows` and are applied last, so that stored rows are locked only briefly. `columnNames` are
 * the columns that the input has.
 */
export interface Importer<Kind extends ImportKind> {
  /** The columns that identify a row. An input may not repeat their values. */
  keyColumns: [keyof ImportRow<Kind> & string, ...(keyof ImportRow<Kind>)[]];
  /** A query whose columns define `staged_rows`. They include `customer_no`, for the audit log. */
  stagingQuery: RawBuilder<unknown>;
  /** A table that takes created records without staging, where nothing needs to check them first. */
  directTable?: string;
  getAmountKrw?(row: ImportRow<Kind>): number;
  /** Loads what is stored about `rows`, and returns the function that plans each of them. */
  createPlanner(
    context: ImportContext,
    rows: ImportRow<Kind>[],
    columnNames: string[],
  ): Promise<(row: ImportRow<Kind>) => RowPlan>;
  /** Finds errors that depend on several rows of the input. */
  findConflicts?(context: ImportContext): Promise<ImportError[]>;
  applyStagedRows(context: ImportContext, columnNames: string[]): Promise<void>;
}

export function refuseRow(
  column: string,
  cause: ImportCause,
  values: RefusalValues = {},
): RowRefusal {
  return { action: 'refuse', column, cause, values };
}

export function hasChanges(stored: TableRecord, incoming: TableRecord): boolean {
  return Object.entries(incoming).some(([name, value]) => {
    // pg returns a `numeric` as a string, which may have trailing zeros.
    const isNumeric = typeof value === 'number' && typeof stored[name] === 'string';
    return isNumeric ? Number(stored[name]) !== value : !isDeepStrictEqual(stored[name], value);
  });
}
