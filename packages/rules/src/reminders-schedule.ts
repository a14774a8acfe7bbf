import { getOverdueCutoff } from './bills.ts';
import { addDays, type CalendarDate, type Holidays } from './calendar.ts';
import {
  getCurrentOrNextWindow,
  isWindowOpen,
  type ReadingSchedule,
  type ReadingWindow,
} from './reading-window.ts';

// A reminder is due throughout a stage of several days, so downtime delays it and does not lose it.
const DUE_SOON_DAYS = 3;
const OVERDUE_REMINDER_DAYS = 30;
const MAX_DAYS_UNTIL_DUE = 365;
export const NEW_BILL_DAYS = 7;
export const INSPECTION_NOTICE_DAYS = 14;

export type BillReminderType = 'billIssued' | 'billDueSoon' | 'billOverdue';
export type ReadingReminderType = 'readingWindowOpened' | 'readingWindowClosing';

/** Returns the inclusive range of due dates for each stage of an unpaid bill. No two overlap. */
export function getDueDateRanges(
  today: CalendarDate,
  holidays: Holidays,
): Record<BillReminderType, { first: CalendarDate; last: CalendarDate }> {
  const overdueCutoff = getOverdueCutoff(today, holidays);
  const dueSoonCutoff = addDays(today, DUE_SOON_DAYS);
  return {
    billOverdue: { first: addDays(overdueCutoff, -OVERDUE_REMINDER_DAYS), last: overdueCutoff },
    billDueSoon: { first: addDays(overdueCutoff, 1), last: dueSoonCutoff },
    billIssued: { first: addDays(dueSoonCutoff, 1), last: addDays(today, MAX_DAYS_UNTIL_DUE) },
  };
}

/** A window is closing on its last two days, but never on its first. */
export function getReadingReminderType(
  window: ReadingWindow,
  today: CalendarDate,
): ReadingReminderType | null {
  if (!isWindowOpen(window, today)) return null;
  const isClosing = today > window.start && today >= addDays(window.end, -1);
  return isClosing ? 'readingWindowClosing' : 'readingWindowOpened';
}

/** Lists every possible schedule whose window is at the stage `type`, for SQL to join against. */
export function listDueReadingWindows(
  type: ReadingReminderType,
  today: CalendarDate,
): (ReadingSchedule & ReadingWindow)[] {
  const days = Array.from({ length: 31 }, (_, index) => index + 1);
  return days
    .flatMap((startDay) => days.map((endDay) => ({ startDay, endDay })))
    .map((schedule) => ({ ...schedule, ...getCurrentOrNextWindow(schedule, today) }))
    .filter((window) => getReadingReminderType(window, today) === type);
}
