import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBillStatus, getOverdueCutoff } from './bills.ts';
import { addDays } from './calendar.ts';
import { getDueDateRanges, getReadingReminderType } from './reminders-schedule.ts';

const holidays = new Set(['2026-09-24', '2026-09-25', '2026-10-05', '2026-10-09']);
const today = fc.integer({ min: 0, max: 60 }).map((dayCount) => addDays('2026-09-01', dayCount));
const daysUntilDue = fc.integer({ min: -30, max: 60 });

function listStages(date: string, dueDate: string) {
  return Object.entries(getDueDateRanges(date, holidays))
    .filter(([, { first, last }]) => first <= dueDate && dueDate <= last)
    .map(([type]) => type);
}

test('an unpaid bill is at exactly one stage', async () => {
  const property = fc.property(today, daysUntilDue, (date, dayCount) => {
    expect(listStages(date, addDays(date, dayCount))).toHaveLength(1);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a reminder calls a bill overdue exactly when its status is overdue', async () => {
  const property = fc.property(today, daysUntilDue, (date, dayCount) => {
    const dueDate = addDays(date, dayCount);
    const bill = { amountKrw: 1000, paidKrw: 0, dueDate, isDebitScheduled: false };
    const status = getBillStatus(bill, getOverdueCutoff(date, holidays));
    expect(listStages(date, dueDate).includes('billOverdue')).toBe(status === 'overdue');
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('a one-day reading window is announced as opened', () => {
  const window = { start: '2026-06-16', end: '2026-06-16' };

  expect(getReadingReminderType(window, '2026-06-16')).toBe('readingWindowOpened');
});
