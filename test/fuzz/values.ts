const NESTING_DEPTH = 10_000;

const encodeCursor = (values: unknown) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** Text that does not compress, so that PostgreSQL's limit on an index entry applies to all of it. */
export function generateHangul(length: number): string {
  return Array.from({ length }, (_, index) =>
    String.fromCharCode(0xac00 + ((index * index * 7919) % 11_171)),
  ).join('');
}

const texts = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  'a\udfffb',
  'a\r\nb\t\u001b',
  '\u202e\ufeff\uffff',
  `'"\\%_{},$1`,
  '../..',
  '#{customerNo}',
  '__proto__',
  'constructor',
  '１２３４５６',
  '😀'.repeat(10),
  // NFKC expands this character to 18.
  '\ufdfa'.repeat(60),
  // Normalization takes quadratic time to reorder these marks.
  `a${'\u0301'.repeat(15_000)}${'\u0323'.repeat(15_000)}`,
  '9'.repeat(400),
  generateHangul(999),
  ' '.repeat(60_000) + 'a',
];

const dates = [
  '0000-01-01',
  '1900-01-01',
  '2026-02-30',
  '2099-12-31',
  '9999-12-31',
  '1900-01',
  '2099-12',
  '2000-01-01T00:00:00+23:59',
  '2099-12-31T23:59:59.999999999-23:59',
  '+275760-09-13T00:00:00Z',
];

const identifiers = [
  '00000000-0000-0000-0000-000000000000',
  'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF',
  ...[1, 2, 3].flatMap((length) =>
    ['\0', 'infinity', 1e308, null].map((value) =>
      encodeCursor(Array.from({ length }, () => value)),
    ),
  ),
];

const numbers = [0, -1, 0.5, 5e-324, 32_768, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e21, -1e308];
const structures = [null, true, [], {}, [null], Array.from({ length: 20_000 }, () => 0)];

/** JSON text, because `JSON.stringify` cannot produce the last few. */
export const malformedValues: string[] = [
  ...[...texts, ...dates, ...identifiers, ...numbers, ...structures].map((value) =>
    JSON.stringify(value),
  ),
  '-0',
  '1e999',
  '{"toString":0,"valueOf":0}',
  '{"__proto__":{"role":"admin"}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
];
