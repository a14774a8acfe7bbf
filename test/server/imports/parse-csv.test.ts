import { Readable } from 'node:stream';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCsv } from '../../../apps/server/src/features/imports/input/parse-csv.ts';

async function parseChunks(chunks: Iterable<string>) {
  const batches = parseCsv(Readable.from(chunks), { delimiter: ',', newline: '\n' });
  return (await Array.fromAsync(batches)).flat();
}

test('the rows do not depend on where a chunk ends', async () => {
  const cell = fc.string({ unit: fc.constantFrom('a', '똠', ',', '"', '\r', '\n') });
  const table = fc.array(fc.array(cell, { minLength: 2 }), { minLength: 1 });
  const property = fc.property(table, fc.nat(), async (rows, offset) => {
    const text = rows
      .map((cells) => `${cells.map((value) => `"${value.replaceAll('"', '""')}"`).join()}\r\n`)
      .join('');
    const splitIndex = offset % text.length;

    const parsedRows = await parseChunks([text.slice(0, splitIndex), text.slice(splitIndex)]);

    expect(parsedRows).toEqual(rows.map((cells, index) => ({ rowNo: index + 1, cells })));
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a stray quote is refused, and does not merge the rows up to the next one', async () => {
  await expect(parseChunks(['a,b\n"c,d\ne,"f"\n'])).rejects.toMatchObject({
    errors: [{ rowNo: 2, cause: 'quoteNotClosed' }],
  });
});

test('an unclosed quote is refused without reading to the end of the input', async () => {
  function* generateEndlessText() {
    yield 'a,b\n"';
    while (true) yield 'c,d\n'.repeat(1000);
  }

  await expect(parseChunks(generateEndlessText())).rejects.toMatchObject({
    errors: [{ rowNo: 2, cause: 'quoteNotClosed' }],
  });
});
