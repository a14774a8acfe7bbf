import { addDays, type CalendarDate } from './calendar.ts';
import type { Transitions } from './state-machine.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const reportKinds = ['gasSmell', 'digging'] as const;
export type ReportKind = (typeof reportKinds)[number];

export const reportStates = ['received', 'acknowledged', 'closed'] as const;
export type ReportState = (typeof reportStates)[number];

export const reportTransitions: Transitions<ReportState> = {
  received: ['acknowledged'],
  acknowledged: ['closed'],
  closed: [],
};

export const MAX_REPORT_TEXT_LENGTH = 1000;
export const MAX_ON_CALL_COUNT = 10;

/** The range includes past dates, because work that has begun can be reported too. */
export function getDiggingDateRange(today: CalendarDate) {
  return { first: addDays(today, -30), last: addDays(today, 365) };
}

export function checkDiggingDate(
  startsOn: CalendarDate | null | undefined,
  today: CalendarDate,
): Verdict<'required' | 'diggingDateOutOfRange', CalendarDate> {
  if (!startsOn) return refuseWith('required');
  const { first, last } = getDiggingDateRange(today);
  return first <= startsOn && startsOn <= last
    ? acceptValue(startsOn)
    : refuseWith('diggingDateOutOfRange');
}
