import type { CalendarDate } from './calendar.ts';
import type { ReadingSchedule } from './reading-window.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const MAX_NAME_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_METER_NO_LENGTH = 30;

const LAST_END_DAY_IN_NEXT_MONTH = 27;

/** `endsOn` is the last day of the contract, inclusive. */
export function hasContractEnded(
  contract: { endsOn: CalendarDate | null },
  today: CalendarDate,
): boolean {
  return contract.endsOn !== null && contract.endsOn < today;
}

/** Refuses a schedule whose window could still be open when the next one opens in February. */
export function checkReadingSchedule(
  schedule: ReadingSchedule,
): Verdict<'readingScheduleInvalid', ReadingSchedule> {
  const { startDay, endDay } = schedule;
  return endDay >= startDay || endDay <= LAST_END_DAY_IN_NEXT_MONTH
    ? acceptValue(schedule)
    : refuseWith('readingScheduleInvalid');
}
