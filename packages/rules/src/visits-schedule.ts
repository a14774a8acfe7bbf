import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getSeoulInstant,
  getWeekday,
  type Holidays,
} from './calendar.ts';
import { allowed, refuseWith, type Verdict } from './verdict.ts';
import { isVisitOpen, type VisitSlot, type VisitState } from './visits.ts';

const MIN_DAYS_AHEAD = 1;
const MAX_DAYS_AHEAD = 30;
const CHANGE_CUTOFF_TIME = '17:00';

export type SlotCounts = Record<VisitSlot, number>;

interface DayLoad {
  capacity: SlotCounts;
  booked: SlotCounts;
}

interface CentreSchedule {
  capacity: SlotCounts;
  /** 0 for Sunday through 6 for Saturday. */
  closedWeekdays: number[];
}

export const closedCapacity: SlotCounts = { am: 0, pm: 0 };

export function listBookableDates(today: CalendarDate): CalendarDate[] {
  const length = MAX_DAYS_AHEAD - MIN_DAYS_AHEAD + 1;
  return Array.from({ length }, (_, index) => addDays(today, MIN_DAYS_AHEAD + index));
}

export function checkVisitDate(
  date: CalendarDate,
  today: CalendarDate,
): Verdict<'visitDateOutOfRange'> {
  const daysAhead = countDaysBetween(today, date);
  if (daysAhead >= MIN_DAYS_AHEAD && daysAhead <= MAX_DAYS_AHEAD) return allowed;
  return refuseWith('visitDateOutOfRange', { minDays: MIN_DAYS_AHEAD, maxDays: MAX_DAYS_AHEAD });
}

/** Returns the capacity of a day for which staff have set none. */
export function getDefaultCapacity(
  centre: CentreSchedule,
  date: CalendarDate,
  holidays: Holidays,
): SlotCounts {
  const isClosed = holidays.has(date) || centre.closedWeekdays.includes(getWeekday(date));
  return isClosed ? closedCapacity : centre.capacity;
}

export function isDayClosed(capacity: SlotCounts): boolean {
  return capacity.am === 0 && capacity.pm === 0;
}

export function checkSlotFree(day: DayLoad, slot: VisitSlot): Verdict<'dayClosed' | 'slotFull'> {
  if (isDayClosed(day.capacity)) return refuseWith('dayClosed');
  return day.booked[slot] < day.capacity[slot] ? allowed : refuseWith('slotFull');
}

/** A slot becomes overbooked when staff close it or lower its capacity. */
export function isSlotOverbooked(day: DayLoad, slot: VisitSlot): boolean {
  return day.booked[slot] > day.capacity[slot];
}

/** Returns the first instant at which a customer can no longer change a visit on `date`. */
export function getChangeCutoff(date: CalendarDate): Date {
  return getSeoulInstant(addDays(date, -1), CHANGE_CUTOFF_TIME);
}

/** Checks that a customer may change or cancel `visit`. Staff are not bound by the cut-off. */
export function checkVisitChangeable(
  visit: { date: CalendarDate; state: VisitState },
  now: Date,
): Verdict<'visitClosed' | 'changeCutoffPassed'> {
  if (!isVisitOpen(visit.state)) return refuseWith('visitClosed');
  return now < getChangeCutoff(visit.date) ? allowed : refuseWith('changeCutoffPassed');
}

export function checkVisitCompletable(
  date: CalendarDate,
  today: CalendarDate,
): Verdict<'visitInFuture'> {
  return date <= today ? allowed : refuseWith('visitInFuture');
}
