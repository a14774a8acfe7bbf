import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { type ImportEncoding, type ImportKind, MAX_HEADER_ROW_NO } from '@city-gas/rules/imports';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { CsvError, parse } from 'csv-parse';
import { findHeader } from './header.ts';
import {
  BATCH_ROW_COUNT,
  createFileError,
  type TableBatch,
  type TableRow,
  UnreadableInputError,
} from './table.ts';

const MAX_ROW_LENGTH = 100_000;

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

/** Returns the delimiter that yields a header. csv-parse's `delimiter_auto` throws on Hangul. */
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
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: MAX_ROW_LENGTH,
  });
  let rows: TableRow[] = [];
  let rowNo = 0;
  try {
    for await (const cells of Readable.from(text).compose(parser) as AsyncIterable<string[]>) {
      rowNo += 1;
      rows.push({ rowNo, cells });
      if (rows.length < BATCH_ROW_COUNT) continue;
      yield { rows, progress };
      rows = [];
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnreadableInputError([
      { rowNo: parser.info.records + 1, column: null, cause: 'quoteNotClosed', values: {} },
    ]);
  }
  yield { rows, progress };
}
