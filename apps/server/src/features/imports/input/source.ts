import type { JsonRow } from '@city-gas/contract/features/imports';
import { type ImportEncoding, type ImportKind, isWorkbookName } from '@city-gas/rules/imports';
import { readCsv } from './read-csv.ts';
import { createFileError, formatNumberCell, splitIntoBatches, type TableBatch } from './table.ts';

/** Bounds the table that rows with differing properties expand to. */
const MAX_PROPERTY_COUNT = 200;

export type ImportSource =
  | { type: 'file'; path: string; fileName: string; encoding: ImportEncoding }
  | { type: 'json'; rows: JsonRow[] };

function formatJsonCell(value: JsonRow[string] | undefined): string | undefined {
  if (value === null) return '';
  return typeof value === 'number' ? formatNumberCell(value) : value;
}

/** The property names form a header in row 0, so that the first object is row 1. */
function readJsonRows(rows: JsonRow[]): Iterable<TableBatch> {
  const names = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  if (names.length > MAX_PROPERTY_COUNT) throw createFileError('tooManyCells');
  return splitIntoBatches([
    { rowNo: 0, cells: names },
    ...rows.map((row, index) => ({
      rowNo: index + 1,
      cells: names.map((name) =>
        Object.hasOwn(row, name) ? formatJsonCell(row[name]) : undefined,
      ),
    })),
  ]);
}

export async function* readSource(
  kind: ImportKind,
  source: ImportSource,
): AsyncIterable<TableBatch> {
  if (source.type === 'json') {
    yield* readJsonRows(source.rows);
  } else if (isWorkbookName(source.fileName)) {
    // Every import starts a new process, and few of them need the xlsx libraries.
    const { readWorkbook } = await import('./read-workbook.ts');
    yield* readWorkbook(kind, source.path);
  } else {
    yield* readCsv(kind, source.path, source.encoding);
  }
}
