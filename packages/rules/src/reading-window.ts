import { addMonths, type CalendarDate, getLastDate, getPeriod, type Period } from './calendar.ts';

/**
 * The days of the month (1 to 31) on which a contract's reading window opens and closes. A day past
 * the end of a month means its last day. With `endDay < startDay` it closes in the following month,
 * by the 27th at the latest so that two windows never overlap.
 */
export interface ReadingSchedule {
  startDay: number;
  endDay: number;
}

/** Both dates are inclusive. */
export interface ReadingWindow {
  start: CalendarDate;
  end: CalendarDate;
}

function getClampedDate(period: Period, day: number): CalendarDate {
  const date = `${period}-${String(day).padStart(2, '0')}`;
  const lastDate = getLastDate(period);
  return date < lastDate ? date : lastDate;
}

/** Returns the window that opens in `period`. */
export function getWindowOfPeriod(schedule: ReadingSchedule, period: Period): ReadingWindow {
  const endPeriod = schedule.endDay < schedule.startDay ? addMonths(period, 1) : period;
  return {
    start: getClampedDate(period, schedule.startDay),
    end: getClampedDate(endPeriod, schedule.endDay),
  };
}

/** Returns the window that contains `today`, or the next one to open. */
export function getCurrentOrNextWindow(
  schedule: ReadingSchedule,
  today: CalendarDate,
): ReadingWindow {
  for (let monthOffset = -1; ; monthOffset++) {
    const window = getWindowOfPeriod(schedule, addMonths(getPeriod(today), monthOffset));
    if (today <= window.end) return window;
  }
}

interface ScheduledContract {
  startsOn: CalendarDate;
  readingStartDay: number | null;
  readingEndDay: number | null;
}

/**
 * Returns a contract's current or next window, or `null` if it has no schedule. Until the contract
 * starts the meter is someone else's, so no window opens before that date.
 */
export function getContractWindow(
  contract: ScheduledContract,
  today: CalendarDate,
): ReadingWindow | null {
  const { startsOn, readingStartDay: startDay, readingEndDay: endDay } = contract;
  if (startDay === null || endDay === null) return null;
  if (startsOn <= today) return getCurrentOrNextWindow({ startDay, endDay }, today);
  const { start, end } = getCurrentOrNextWindow({ startDay, endDay }, startsOn);
  return { start: start < startsOn ? startsOn : start, end };
}

export function isWindowOpen(window: ReadingWindow, today: CalendarDate): boolean {
  return window.start <= today && today <= window.end;
}
