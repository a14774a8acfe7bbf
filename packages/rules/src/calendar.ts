/** A Seoul calendar date, `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** A calendar month, `YYYY-MM`. String order equals chronological order. */
export type Period = string;

export type Holidays = ReadonlySet<CalendarDate>;

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// Korea has no daylight saving time, so a fixed offset is exact.
const SEOUL_OFFSET_MS = 9 * 60 * MINUTE_MS;

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Runs several times in every request, and `toISOString` takes twice as long. */
function formatUtcDate(epochMs: number): CalendarDate {
  const date = new Date(epochMs);
  const month = formatTwoDigits(date.getUTCMonth() + 1);
  return `${date.getUTCFullYear()}-${month}-${formatTwoDigits(date.getUTCDate())}`;
}

export function getSeoulDate(instant: Date): CalendarDate {
  return formatUtcDate(instant.getTime() + SEOUL_OFFSET_MS);
}

/** Returns the Seoul wall-clock time of `instant` as `HH:MM`. */
export function getSeoulTime(instant: Date): string {
  return new Date(instant.getTime() + SEOUL_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the instant at which Seoul clocks show `time` (`HH:MM`) on `date`. */
export function getSeoulInstant(date: CalendarDate, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `end - start` in days, negative when `end` is the earlier date. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getPeriod(date: CalendarDate): Period {
  return date.slice(0, 7);
}

export function addMonths(period: Period, monthCount: number): Period {
  const monthIndex = Number(period.slice(0, 4)) * 12 + Number(period.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${formatTwoDigits((monthIndex % 12) + 1)}`;
}

export function getFirstDate(period: Period): CalendarDate {
  return `${period}-01`;
}

export function getLastDate(period: Period): CalendarDate {
  // `Date.UTC` counts months from 0, so this is day 0 of the next month.
  const lastDay = new Date(Date.UTC(Number(period.slice(0, 4)), Number(period.slice(5)), 0));
  return `${period}-${lastDay.getUTCDate()}`;
}

export function isBusinessDay(date: CalendarDate, holidays: Holidays): boolean {
  const weekday = getWeekday(date);
  return weekday !== 0 && weekday !== 6 && !holidays.has(date);
}

/** Returns `date` if it is a business day, otherwise the next business day. */
export function rollToBusinessDay(date: CalendarDate, holidays: Holidays): CalendarDate {
  let candidate = date;
  while (!isBusinessDay(candidate, holidays)) candidate = addDays(candidate, 1);
  return candidate;
}
