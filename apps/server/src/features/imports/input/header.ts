import { normalizeLabel } from '@city-gas/rules/import-cells';
import { type ImportColumn, listImportColumns } from '@city-gas/rules/import-columns';
import type { ImportError } from '@city-gas/rules/import-errors';
import { type ImportKind, MAX_HEADER_ROW_NO } from '@city-gas/rules/imports';
import { createFileError, type TableRow, UnreadableInputError } from './table.ts';

/** A title row may hold a column's name by chance. */
const MIN_HEADER_COLUMN_COUNT = 2;

// On a paper bill 청구금액 includes arrears, so it is the amount only where no other column is.
const TOTAL_WITH_ARREARS = '청구금액';

interface LocatedColumn extends ImportColumn {
  name: string;
  cellIndex: number;
}

export interface Header extends TableRow {
  columns: LocatedColumn[];
}

function locateColumns(kind: ImportKind, row: TableRow): LocatedColumn[] {
  const labels = row.cells.map((cell) => normalizeLabel(cell ?? ''));
  return listImportColumns(kind).flatMap((column) => {
    const acceptedLabels = [column.name, ...column.aliases].map(normalizeLabel);
    const indexes = labels.flatMap((label, index) =>
      acceptedLabels.includes(label) ? [index] : [],
    );
    const preferredIndexes = indexes.filter((index) => labels[index] !== TOTAL_WITH_ARREARS);
    return (preferredIndexes.length > 0 ? preferredIndexes : indexes).map((cellIndex) => ({
      ...column,
      cellIndex,
    }));
  });
}

/** Returns the first of the top rows that names the most columns of `kind`. */
export function findHeader(kind: ImportKind, rows: TableRow[]): Header | undefined {
  return rows
    .slice(0, MAX_HEADER_ROW_NO)
    .map((row) => ({ ...row, columns: locateColumns(kind, row) }))
    .filter((header) => header.columns.length >= MIN_HEADER_COLUMN_COUNT)
    .sort((first, second) => second.columns.length - first.columns.length)[0];
}

/** Returns the header, or throws if it is absent, lacks a required column or repeats a column. */
export function requireHeader(kind: ImportKind, rows: TableRow[]): Header {
  const header = findHeader(kind, rows);
  if (!header) throw createFileError('headerNotFound');
  const errors = listImportColumns(kind).flatMap(({ name, isRequired }): ImportError[] => {
    const matchCount = header.columns.filter((column) => column.name === name).length;
    const location = { rowNo: header.rowNo, column: name, values: {} };
    if (matchCount > 1) return [{ ...location, cause: 'columnRepeated' }];
    return matchCount === 0 && isRequired ? [{ ...location, cause: 'columnMissing' }] : [];
  });
  if (errors.length > 0) throw new UnreadableInputError(errors);
  return header;
}

export function listColumnNames(header: Header): string[] {
  return header.columns.map((column) => column.name);
}

export function listIgnoredHeaders({ cells, columns }: Header): string[] {
  const usedIndexes = new Set(columns.map((column) => column.cellIndex));
  return cells.flatMap((cell, index) =>
    cell?.trim() && !usedIndexes.has(index) ? [cell.trim()] : [],
  );
}
