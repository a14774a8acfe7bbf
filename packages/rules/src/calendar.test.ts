import { expect, test } from 'vitest';
import { addMonths, getLastDate, getSeoulDate, rollToBusinessDay } from './calendar.ts';

test('the Seoul date changes at 15:00 UTC', () => {
  expect(getSeoulDate(new Date('2026-12-31T14:59:59Z'))).toBe('2026-12-31');
  expect(getSeoulDate(new Date('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
});

test('month arithmetic crosses years', () => {
  expect([addMonths('2026-01', -1), addMonths('2026-12', 14)]).toEqual(['2025-12', '2028-02']);
});

test('February of a leap year has 29 days', () => {
  expect([getLastDate('2027-02'), getLastDate('2028-02')]).toEqual(['2027-02-28', '2028-02-29']);
});

test('a date rolls past a holiday and the weekend after it', () => {
  expect(rollToBusinessDay('2026-09-25', new Set(['2026-09-25']))).toBe('2026-09-28');
});
