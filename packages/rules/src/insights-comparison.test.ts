import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from './bill-arithmetic.ts';
import { type BillFigures, compareBills } from './insights-comparison.ts';

const FIXED_CHARGES_KRW = 990;
const propertyOptions = { seed: 1, numRuns: 1000 };

function createFigures({ usageM3 = 60, dayCount = 30, priceKrwPerM3 = 1000 } = {}): BillFigures {
  const amountKrw = Math.round(usageM3 * priceKrwPerM3) + FIXED_CHARGES_KRW;
  return { amountKrw, usageM3, dayCount, priceKrwPerM3: usageM3 === 0 ? null : priceKrwPerM3 };
}

const usages = fc.integer({ min: 1, max: 99_990 }).map((tenths) => tenths / 10);
const dayCounts = fc.integer({ min: 1, max: 70 });
const prices = fc.double({ min: 500, max: 2000, noNaN: true });
const arbitraryBills = fc.record({
  amountKrw: fc.nat(10_000_000),
  usageM3: usages,
  dayCount: fc.option(dayCounts),
  priceKrwPerM3: prices,
});
const consistentBills = fc
  .record({ usageM3: usages, dayCount: dayCounts, priceKrwPerM3: prices })
  .map(createFigures);

test('the parts are whole won and add up exactly to the difference', async () => {
  const property = fc.property(arbitraryBills, arbitraryBills, (current, earlier) => {
    const { parts } = compareBills(current, earlier);

    expect(parts.every((part) => Number.isInteger(part.amountKrw))).toBe(true);
    expect(sumAmounts(parts)).toBe(current.amountKrw - earlier.amountKrw);
  });
  await fc.assert(property, propertyOptions);
});

test('with equal fixed charges, other items hold nothing but rounding', async () => {
  const property = fc.property(consistentBills, consistentBills, (current, earlier) => {
    const otherParts = compareBills(current, earlier).parts.filter(
      (part) => part.cause === 'other',
    );

    expect(Math.abs(sumAmounts(otherParts))).toBeLessThanOrEqual(2);
  });
  await fc.assert(property, propertyOptions);
});

test.for([
  { cause: 'days', amountKrw: 6000, change: { dayCount: 33, usageM3: 66 } },
  { cause: 'days', amountKrw: -4000, change: { dayCount: 28, usageM3: 56 } },
  { cause: 'dailyUse', amountKrw: 30_000, change: { usageM3: 90 } },
  { cause: 'dailyUse', amountKrw: -60_000, change: { usageM3: 0 } },
  { cause: 'price', amountKrw: 3000, change: { priceKrwPerM3: 1050 } },
])('a change of $cause alone accounts for all $amountKrw won', ({ cause, amountKrw, change }) => {
  const { parts, mainCause } = compareBills(createFigures(change), createFigures());

  expect(parts.filter((part) => part.amountKrw !== 0)).toEqual([{ cause, amountKrw }]);
  expect(mainCause).toBe(cause);
});

test('a late fee counts as an other item', () => {
  const earlier = createFigures();

  expect(compareBills({ ...earlier, amountKrw: earlier.amountKrw + 700 }, earlier).mainCause).toBe(
    'other',
  );
});

test('a saving is never named as the cause of a higher bill', () => {
  // Days +12,000, daily use -14,000, price +11,600.
  const current = createFigures({ dayCount: 36, usageM3: 58, priceKrwPerM3: 1200 });

  expect(compareBills(current, createFigures())).toMatchObject({
    differenceKrw: 9600,
    mainCause: 'days',
  });
});

test('after a month without usage, the increase is attributed to daily use', () => {
  expect(compareBills(createFigures(), createFigures({ usageM3: 0 })).mainCause).toBe('dailyUse');
});

test('without a usage period, days and daily use are one part', () => {
  const { parts } = compareBills(createFigures(), { ...createFigures(), dayCount: null });

  expect(parts.map((part) => part.cause)).toEqual(['usage', 'price', 'other']);
});

test('equal amounts have no main cause', () => {
  expect(compareBills(createFigures({ dayCount: 31 }), createFigures()).mainCause).toBeNull();
});
