import { type CalendarDate, countDaysBetween } from './calendar.ts';
import type { Transitions } from './state-machine.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const reportKinds = ['gasSmell', 'digging'] as const;
export type ReportKind = (typeof reportKinds)[number];

export const reportStates = ['received', 'acknowledged', 'closed'] as const;
type ReportState = (typeof reportStates)[number];

export const reportTransitions: Transitions<ReportState> = {
  received: ['acknowledged'],
  acknowledged: ['closed'],
  closed: [],
};

export const MAX_REPORT_TEXT_LENGTH = 1000;
export const MAX_ON_CALL_COUNT = 10;

const MAX_DIGGING_DAYS_AGO = 30;
const MAX_DIGGING_DAYS_AHEAD = 365;

/** A past date is accepted, because work that has begun can be reported too. */
export function checkDiggingDate(
  startsOn: CalendarDate,
  today: CalendarDate,
): Verdict<'diggingDateOutOfRange', CalendarDate> {
  const daysAhead = countDaysBetween(today, startsOn);
  return -MAX_DIGGING_DAYS_AGO <= daysAhead && daysAhead <= MAX_DIGGING_DAYS_AHEAD
    ? acceptValue(startsOn)
    : refuseWith('diggingDateOutOfRange');
}
