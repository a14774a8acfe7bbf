import { type CalendarDate, countDaysBetween } from './calendar.ts';

export const MAX_HOLIDAY_NAME_LENGTH = 40;

/** Covers the booking horizon and the due dates of the bills that are about to be issued. */
const WARNING_DAYS = 90;

export function isHolidayTableRunningOut(
  lastHoliday: CalendarDate | null,
  today: CalendarDate,
): boolean {
  return lastHoliday === null || countDaysBetween(today, lastHoliday) < WARNING_DAYS;
}
