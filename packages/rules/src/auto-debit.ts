import { getOverdueCutoff } from './bills.ts';
import { addDays, type CalendarDate, getLastDate, getPeriod, type Holidays } from './calendar.ts';
import { stripSeparators } from './identifiers.ts';
import type { Localized } from './languages.ts';
import type { Transitions } from './state-machine.ts';
import { acceptValue, refuseWith, type Verdict } from './verdict.ts';

export const autoDebitStates = ['applied', 'active', 'rejected', 'cancelled'] as const;
export type AutoDebitState = (typeof autoDebitStates)[number];

/** A contract has at most one mandate in these states. */
export const liveAutoDebitStates: readonly AutoDebitState[] = ['applied', 'active'];

export const autoDebitTransitions: Transitions<AutoDebitState> = {
  applied: ['active', 'rejected'],
  active: ['cancelled'],
  rejected: [],
  cancelled: [],
};

export function canCancelAutoDebit(state: AutoDebitState): boolean {
  return autoDebitTransitions[state].includes('cancelled');
}

export const debitRejectionReasons = [
  'noSuchAccount',
  'holderMismatch',
  'birthDateMismatch',
  'accountClosed',
  'other',
] as const;
type DebitRejectionReason = (typeof debitRejectionReasons)[number];

export const debitRejectionNames: Record<DebitRejectionReason, Localized> = {
  noSuchAccount: { ko: '없는 계좌번호', en: 'No such account' },
  holderMismatch: { ko: '예금주 이름 불일치', en: "The holder's name does not match" },
  birthDateMismatch: { ko: '예금주 생년월일 불일치', en: 'The date of birth does not match' },
  accountClosed: { ko: '해지되었거나 출금할 수 없는 계좌', en: 'The account is closed or blocked' },
  other: { ko: '기타 (콜센터로 문의해 주세요)', en: 'Other (please ask the call centre)' },
};

/** Accepts `YYYYMMDD`, with or without separators, for a real date before `today`. */
export function parseBirthDate(
  input: string,
  today: CalendarDate,
): Verdict<'birthDateInvalid', CalendarDate> {
  const digits = stripSeparators(input).replace(/[./]/g, '');
  const match = /^((?:19|20)\d\d)(0[1-9]|1[0-2])(0[1-9]|[1-3]\d)$/.exec(digits);
  const date = match?.slice(1).join('-');
  return date && date <= getLastDate(getPeriod(date)) && date < today
    ? acceptValue(date)
    : refuseWith('birthDateInvalid');
}

/** The bank takes a debit order before the due date, so a bill that is due today is too late. */
export function getEarliestSchedulableDueDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

/**
 * Returns the latest due date whose debit the bank should have answered before `today`. It debits on
 * the due date, moved to a business day, and answers on the next business day.
 */
export function getDebitResultCutoff(today: CalendarDate, holidays: Holidays): CalendarDate {
  const previousBusinessDay = getOverdueCutoff(today, holidays);
  return getOverdueCutoff(previousBusinessDay, holidays);
}
