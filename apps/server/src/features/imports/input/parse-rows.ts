import type { ImportColumn, ImportRow } from '@city-gas/rules/import-columns';
import type { ImportError } from '@city-gas/rules/import-errors';
import type { ImportKind } from '@city-gas/rules/imports';
import { acceptValue, refuseWith } from '@city-gas/rules/verdict';
import { type Header, requireHeader } from './header.ts';
import { type ImportSource, readSource } from './source.ts';
import type { TableRow } from './table.ts';

const MAX_QUOTED_TEXT_LENGTH = 60;
const TOTAL_LABEL = /^(합\s*계|총\s*계|총\s*합\s*계|소\s*계|(sub|grand )?total)$/i;
// ="001" and '001 are the two ways in which a file tells Excel to keep leading zeros.
const EXCEL_TEXT_WRAPPER = /^="(.*)"$|^'(\d+)$/;

export interface ParsedBatch<Kind extends ImportKind> {
  header: Header;
  /** The rows whose cells are all valid. */
  rows: ImportRow<Kind>[];
  /** Valid and invalid rows. */
  rowCount: number;
  errors: ImportError[];
  progress: number;
}

function parseCell(column: ImportColumn, cell: string) {
  const text = cell.trim().replace(EXCEL_TEXT_WRAPPER, '$1$2');
  if (text !== '' && text !== '-') return column.parseCell(text);
  return column.isRequired ? refuseWith('required') : acceptValue(null);
}

function parseRow(header: Header, { rowNo, cells }: TableRow) {
  const row: Record<string, unknown> = { rowNo };
  const errors: ImportError[] = [];
  if (cells.slice(header.cells.length).some((cell) => cell?.trim())) {
    errors.push({ rowNo, column: null, cause: 'tooManyCells', values: {} });
    return { row, errors };
  }
  for (const column of header.columns) {
    const cell = cells[column.cellIndex];
    if (cell === undefined && !column.isRequired) continue;
    const verdict = parseCell(column, cell ?? '');
    if (verdict.ok) {
      row[column.name] = verdict.value;
    } else {
      const values = { ...verdict.values, text: cell?.slice(0, MAX_QUOTED_TEXT_LENGTH) ?? '' };
      errors.push({ rowNo, column: column.name, cause: verdict.reason, values });
    }
  }
  return { row, errors };
}

/** Recognizes an empty row, a row of totals, and the header repeated on a later page. */
function isLayoutRow(header: Header, { cells }: TableRow): boolean {
  const filledCells = cells.map((cell) => cell?.trim() ?? '').filter(Boolean);
  if (!filledCells[0]) return true;
  const requiredColumnCount = header.columns.filter((column) => column.isRequired).length;
  if (TOTAL_LABEL.test(filledCells[0]) && filledCells.length < requiredColumnCount) return true;
  return header.cells.every((cell, index) => cell === cells[index]);
}

export async function* parseSource<Kind extends ImportKind>(
  kind: Kind,
  source: ImportSource,
): AsyncIterable<ParsedBatch<Kind>> {
  let header: Header | undefined;
  for await (const { rows, progress } of readSource(kind, source)) {
    header ??= requireHeader(kind, rows);
    const batch: ParsedBatch<Kind> = { header, rows: [], rowCount: 0, errors: [], progress };
    for (const tableRow of rows) {
      if (tableRow.rowNo <= header.rowNo) continue;
      const { row, errors } = parseRow(header, tableRow);
      if (errors.length > 0 && source.type === 'file' && isLayoutRow(header, tableRow)) continue;
      batch.rowCount += 1;
      batch.errors.push(...errors);
      // Every value came from its column's parser, and the header has every required column.
      if (errors.length === 0) batch.rows.push(row as ImportRow<Kind>);
    }
    yield batch;
  }
}
