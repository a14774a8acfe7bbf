import { readFile, stat } from 'node:fs/promises';
import {
  type ImportKind,
  MAX_INFLATED_WORKBOOK_MEGABYTES,
  MAX_WORKBOOK_MEGABYTES,
  MEGABYTE,
} from '@city-gas/rules/imports';
import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { findHeader } from './header.ts';
import {
  createFileError,
  formatNumberCell,
  splitIntoBatches,
  type TableBatch,
  UnreadableInputError,
} from './table.ts';

// Deflate expands at most a thousandfold, so one slice overshoots the limit by 4 MB at most.
const SLICE_BYTE_COUNT = 4096;

function createSizeError() {
  return createFileError('workbookTooLarge', {
    maxMegabytes: MAX_WORKBOOK_MEGABYTES,
    maxInflatedMegabytes: MAX_INFLATED_WORKBOOK_MEGABYTES,
  });
}

/** Inflates the archive to measure it, because the sizes that it declares may be absent or false. */
function assertInflatedSize(archive: Buffer): void {
  let inflatedByteCount = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      inflatedByteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += SLICE_BYTE_COUNT) {
    const end = start + SLICE_BYTE_COUNT;
    unzip.push(archive.subarray(start, end), end >= archive.length);
    if (inflatedByteCount > MAX_INFLATED_WORKBOOK_MEGABYTES * MEGABYTE) throw createSizeError();
  }
}

async function readSheets(path: string) {
  const { size } = await stat(path);
  if (size > MAX_WORKBOOK_MEGABYTES * MEGABYTE) throw createSizeError();
  const archive = await readFile(path);
  try {
    assertInflatedSize(archive);
    return await readXlsxFile(archive);
  } catch (error) {
    throw error instanceof UnreadableInputError ? error : createFileError('workbookInvalid');
  }
}

function formatCell(cell: unknown): string {
  // The library returns a date cell as that date in UTC.
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? String(cell);
  if (typeof cell === 'number') return formatNumberCell(cell);
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

/** Reads the one sheet that has a header of `kind`. */
export async function* readWorkbook(kind: ImportKind, path: string): AsyncIterable<TableBatch> {
  const sheets = (await readSheets(path))
    .map(({ sheet: name, data }) => ({
      name,
      rows: data.map((cells, index) => ({ rowNo: index + 1, cells: cells.map(formatCell) })),
    }))
    .filter((sheet) => findHeader(kind, sheet.rows));
  if (sheets.length > 1) {
    throw createFileError('severalSheets', {
      sheetNames: sheets.map(({ name }) => name).join(', '),
    });
  }
  if (!sheets[0]) throw createFileError('headerNotFound');
  yield* splitIntoBatches(sheets[0].rows);
}
