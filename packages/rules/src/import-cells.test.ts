import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDecimalParser,
  createIntegerParser,
  createNameParser,
  normalizeLabel,
  parseCustomerNoCell,
} from './import-cells.ts';
import { listImportColumns } from './import-columns.ts';
import { importKinds } from './imports.ts';

const parseWon = createIntegerParser(0, 999_999_999);

test.each([
  '38120',
  '38,120',
  '38,120원',
  '38,120 원',
  '₩38,120',
  '\\38,120',
  '38120.00',
  '３８１２０',
])('%s is 38120 won', (text) => {
  expect(parseWon(text)).toEqual({ ok: true, value: 38_120 });
});

test.each([
  ['38.120', 'notWholeNumber'],
  ['38.000', 'notWholeNumber'],
  ['3,81,20', 'numberInvalid'],
  ['1.23E+09', 'scientificNotation'],
  ['-500', 'numberOutOfRange'],
  ['9999999999', 'numberOutOfRange'],
])('the amount %s is refused as %s', (text, reason) => {
  expect(parseWon(text)).toMatchObject({ reason });
});

test('any amount survives thousands separators', async () => {
  await fc.assert(
    fc.property(fc.nat(999_999_999), (value) => {
      expect(parseWon(`${value.toLocaleString('en-US')}원`)).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});

test.each(['42,5', '0,984'])('the decimal comma in %s is refused', (text) => {
  expect(createDecimalParser(9999)(text)).toMatchObject({ reason: 'numberInvalid' });
});

test.each([
  ['12345678', 'leadingZerosLost'],
  ['1.23E+09', 'scientificNotation'],
  ['00123456789', 'customerNoInvalid'],
])('the customer number %s is refused as %s', (text, reason) => {
  expect(parseCustomerNoCell(text)).toMatchObject({ reason });
});

test('decomposed Hangul is composed', () => {
  expect(createNameParser(60)('홍길동'.normalize('NFD'))).toEqual({ ok: true, value: '홍길동' });
});

test.each(['김?', '김\ufffd', '김\0'])('the name %j is refused as damaged', (text) => {
  expect(createNameParser(60)(text)).toMatchObject({ reason: 'textDamaged' });
});

test.each(importKinds)('no header names two columns of %s', (kind) => {
  const labels = listImportColumns(kind).flatMap(({ name, aliases }) =>
    [name, ...aliases].map(normalizeLabel),
  );

  expect(labels).toEqual([...new Set(labels)]);
});
