import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { type ImportEncoding, type ImportKind, MAX_HEADER_ROW_NO } from '@city-gas/rules/imports';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { findHeader } from './header.ts';
import { parseCsv } from './parse-csv.ts';
import { BATCH_ROW_COUNT, createFileError, type TableBatch, type TableRow } from './table.ts';

async function* readText(
  path: string,
  encoding: ImportEncoding,
  onRead?: (byteCount: number) => void,
) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const file = createReadStream(path);
  try {
    for await (const chunk of file as AsyncIterable<Buffer>) {
      onRead?.(file.bytesRead);
      yield decoder.decode(chunk, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    throw error instanceof TypeError ? createFileError('wrongEncoding', { encoding }) : error;
  }
}

/** Returns the delimiter that yields a header. A guess from cell counts would be misled by `38,120`. */
function findDelimiter(kind: ImportKind, head: string): string | undefined {
  const lines = head.split(/\r\n?|\n/, MAX_HEADER_ROW_NO);
  return [',', '\t', ';'].find((delimiter) =>
    findHeader(
      kind,
      lines.map((line, index) => ({ rowNo: index + 1, cells: line.split(delimiter) })),
    ),
  );
}

export async function* readCsv(
  kind: ImportKind,
  path: string,
  encoding: ImportEncoding,
): AsyncIterable<TableBatch> {
  const { size } = await stat(path);
  const [head = ''] = await Readable.from(readText(path, encoding)).take(1).toArray();
  const delimiter = findDelimiter(kind, head);
  if (!delimiter) throw createFileError('headerNotFound');

  let progress = 0;
  const text = readText(path, encoding, (byteCount) => (progress = byteCount / size));
  // With CRLF, the CR is trimmed from the last cell as white space.
  const newline = /^[^\r\n]*\r+[^\r\n]/.test(head) ? '\r' : '\n';
  const rows: TableRow[] = [];
  for await (const parsedRows of parseCsv(text, { delimiter, newline })) {
    for (const row of parsedRows) {
      rows.push(row);
      if (rows.length === BATCH_ROW_COUNT) yield { rows: rows.splice(0), progress };
    }
  }
  yield { rows, progress };
}
