import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkReadingValue, getUsualUsageM3, parseReading } from './readings-value.ts';

const options = { seed: 1, numRuns: 2000 };
const meterValue = fc.integer({ min: 0, max: 99_999 });
const usualUsage = fc.option(fc.integer({ min: 0, max: 400 }));

test('a confirmed reading is accepted exactly from the previous value to 9,999 above it', async () => {
  const usage = fc.oneof(
    fc.constantFrom(-1, 0, 9999, 10_000),
    fc.integer({ min: -20_000, max: 20_000 }),
  );
  await fc.assert(
    fc.property(meterValue, usage, usualUsage, (previousValue, usageM3, usualUsageM3) => {
      const verdict = checkReadingValue(
        previousValue + usageM3,
        { previousValue, usualUsageM3 },
        true,
      );
      expect(verdict.ok).toBe(usageM3 >= 0 && usageM3 <= 9999);
    }),
    options,
  );
});

test('a reading typed with its red digits is answered with the value of the black ones', async () => {
  const usage = fc.integer({ min: 1, max: 9999 });
  await fc.assert(
    fc.property(
      meterValue,
      usage,
      fc.nat(999),
      usualUsage,
      (previousValue, usageM3, litres, usualUsageM3) => {
        const suggested = previousValue + usageM3;
        const verdict = checkReadingValue(
          suggested * 1000 + litres,
          { previousValue, usualUsageM3 },
          false,
        );
        expect(verdict).toEqual({
          ok: false,
          reason: 'readingHasDecimalDigits',
          values: { suggested },
        });
      },
    ),
    options,
  );
});

test('usage above twice the usual plus 30 needs confirmation', () => {
  const baseline = { previousValue: 1000, usualUsageM3: 20 };

  expect(checkReadingValue(1070, baseline, false).ok).toBe(true);
  expect(checkReadingValue(1071, baseline, false)).toMatchObject({ reason: 'readingUnusual' });
});

test('usual usage follows the season', () => {
  const bills = [
    { period: '2026-10', usageM3: 15 },
    { period: '2026-02', usageM3: 160 },
    { period: '2025-12', usageM3: 110 },
  ];

  expect(getUsualUsageM3(bills, '2026-11')).toBe(110);
});

test.for(['1351', ' 01351 ', '1,351', '１３５１'])('%j is the reading 1351', (input) => {
  expect(parseReading(input)).toEqual({ ok: true, value: 1351 });
});

test.for(['12.5', '1 2', '12,5', '1351,482', '-5', '1e3', '0x10', '1234567890'])(
  '%j is not a reading',
  (input) => {
    expect(parseReading(input)).toEqual({ ok: false, reason: 'readingInvalid' });
  },
);
