import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumAmounts } from './bill-arithmetic.ts';
import { addMinutes } from './calendar.ts';
import { allocatePayment, checkPayment, getNextLateCheck } from './pay.ts';

const shareLists = fc
  .array(fc.record({ amountKrw: fc.integer({ min: 1, max: 500_000 }), owedKrw: fc.nat(500_000) }))
  .map((shares) => shares.map((share, index) => ({ ...share, billId: `b-${index}` })));

test('every won of a payment goes to a bill or to the excess', async () => {
  await fc.assert(
    fc.asyncProperty(shareLists, async (shares) => {
      const { allocations, excessKrw } = allocatePayment(shares);
      expect(sumAmounts(allocations) + excessKrw).toBe(sumAmounts(shares));
    }),
    { seed: 1 },
  );
});

test('a bill receives no more than it is owed', () => {
  expect(allocatePayment([{ billId: 'b-1', amountKrw: 1000, owedKrw: 400 }])).toEqual({
    allocations: [{ billId: 'b-1', amountKrw: 400 }],
    excessKrw: 600,
  });
});

test.each([
  ['card', 99, false],
  ['card', 100, true],
  ['transfer', 199, false],
  ['transfer', 200, true],
] as const)('a %s payment of %i won meets the minimum: %s', (method, amountKrw, isAllowed) => {
  expect(checkPayment([{ status: 'unpaid', owedKrw: amountKrw }], { method, amountKrw }).ok).toBe(
    isAllowed,
  );
});

test('checks for a late approval stop after a day', () => {
  const createdAt = new Date('2026-06-16T10:00:00+09:00');
  expect(getNextLateCheck(createdAt, addMinutes(createdAt, 1439))).not.toBeNull();
  expect(getNextLateCheck(createdAt, addMinutes(createdAt, 1440))).toBeNull();
});
