import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { type TableRow, UnreadableInputError } from './table.ts';

/** The parser reads an unfinished row again with every chunk, so an unclosed quote must end early. */
const MAX_ROW_LENGTH = 100_000;

export interface CsvDialect {
  delimiter: string;
  newline: '\n' | '\r';
}

function createQuoteError(rowNo: number): UnreadableInputError {
  return new UnreadableInputError([{ rowNo, column: null, cause: 'quoteNotClosed', values: {} }]);
}

/** Yields the rows that each of `textChunks` completes. */
export function parseCsv(
  textChunks: AsyncIterable<string>,
  dialect: CsvDialect,
): AsyncIterable<TableRow[]> {
  const input = Readable.from(textChunks, { highWaterMark: 1 });
  const output = new Readable({ objectMode: true, highWaterMark: 1, read: () => input.resume() });
  let inputLength = 0;
  let rowCount = 0;
  input.on('data', (text: string) => (inputLength += text.length));

  Papa.parse<string[]>(input, {
    ...dialect,
    chunk({ data, errors, meta }) {
      // An error in the unfinished last row may be due only to the end of the chunk.
      const errorIndex = errors[0]?.row ?? data.length;
      if (errorIndex < data.length || inputLength - meta.cursor > MAX_ROW_LENGTH) {
        throw createQuoteError(rowCount + errorIndex + 1);
      }
      const rows = data.map((cells, index) => ({ rowNo: rowCount + index + 1, cells }));
      rowCount += rows.length;
      if (!output.push(rows)) input.pause();
    },
    complete: () => output.push(null),
    error(error) {
      input.destroy();
      output.destroy(error);
    },
  });
  return output;
}
