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
  let text = cell.trim();
  if (EXCEL_TEXT_WRAPPER.test(text)) text = text.replace(EXCEL_TEXT_WRAPPER, '$1$2');
  if (text !== '' && text !== '-') return column.parseCell(text);
  return column.isRequired ? refuseWith('required') : acceptValue(null);
}

/** Caches the last result, because a month or a due date is usually the same in every row. */
function createCellReader(column: ImportColumn) {
  let lastCell = '';
  let lastVerdict = parseCell(column, lastCell);
  return (cell: string) => {
    if (cell !== lastCell) lastVerdict = parseCell(column, cell);
    lastCell = cell;
    return lastVerdict;
  };
}

function createRowParser(header: Header) {
  const columns = header.columns.map((column) => ({
    ...column,
    readCell: createCellReader(column),
  }));
  return ({ rowNo, cells }: TableRow) => {
    const row: Record<string, unknown> = { rowNo };
    const errors: ImportError[] = [];
    if (cells.slice(header.cells.length).some((cell) => cell?.trim())) {
      errors.push({ rowNo, column: null, cause: 'tooManyCells', values: {} });
      return { row, errors };
    }
    for (const column of columns) {
      const cell = cells[column.cellIndex];
      if (cell === undefined && !column.isRequired) continue;
      const verdict = column.readCell(cell ?? '');
      if (verdict.ok) {
        row[column.name] = verdict.value;
      } else {
        const values = { ...verdict.values, text: cell?.slice(0, MAX_QUOTED_TEXT_LENGTH) ?? '' };
        errors.push({ rowNo, column: column.name, cause: verdict.reason, values });
      }
    }
    return { row, errors };
  };
}

/** Recognizes an empty row, a row of totals, and the header repeated on a later page. */
function isLayoutRow(header: Header, { cells }: TableRow): boolean {
  const firstText = cells.map((cell) => cell?.trim()).find(Boolean);
  if (!firstText) return true;
  const isIncomplete = header.columns.some(
    (column) => column.isRequired && !cells[column.cellIndex]?.trim(),
  );
  if (isIncomplete && TOTAL_LABEL.test(firstText)) return true;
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
    const parseRow = createRowParser(header);
    for (const tableRow of rows) {
      if (tableRow.rowNo <= header.rowNo) continue;
      const { row, errors } = parseRow(tableRow);
      if (errors.length > 0 && source.type === 'file' && isLayoutRow(header, tableRow)) continue;
      batch.rowCount += 1;
      batch.errors.push(...errors);
      // Every value came from its column's parser, and the header has every required column.
      if (errors.length === 0) batch.rows.push(row as ImportRow<Kind>);
    }
    yield batch;
  }
}
