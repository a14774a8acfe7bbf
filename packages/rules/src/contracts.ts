import { type CalendarDate, getPeriod, type Period } from './calendar.ts';
import type { ReadingSchedule } from './reading-window.ts';
import { acceptValue, allowed, refuseWith, type Verdict } from './verdict.ts';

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

/** Outside its dates, the home belongs to another tenant. */
export function checkContractCovers(
  contract: { startsOn: CalendarDate; endsOn: CalendarDate | null },
  date: CalendarDate,
): Verdict<'contractNotStarted' | 'contractEnded'> {
  if (date < contract.startsOn) return refuseWith('contractNotStarted');
  return hasContractEnded(contract, date) ? refuseWith('contractEnded') : allowed;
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

interface DatedContract {
  id: number;
  startsOn: CalendarDate;
  endsOn: CalendarDate | null;
}

/**
 * Chooses which of a customer number's contracts a bill belongs to. A bill that names its contract
 * may lie outside it, as a final bill does. Otherwise exactly one contract must cover the period,
 * except that a stored bill keeps its contract when a successor arrives later in the same month.
 */
export function chooseBilledContract<Contract extends DatedContract>(
  contracts: Contract[],
  bill: { period: Period; contractStartsOn?: CalendarDate | null; currentContractId?: number },
): Verdict<'contractUnknown' | 'periodNotCovered' | 'contractAmbiguous', Contract> {
  if (bill.contractStartsOn) {
    const named = contracts.find((contract) => contract.startsOn === bill.contractStartsOn);
    return named ? acceptValue(named) : refuseWith('contractUnknown');
  }
  const covering = contracts.filter(
    ({ startsOn, endsOn }) =>
      getPeriod(startsOn) <= bill.period && (endsOn === null || bill.period <= getPeriod(endsOn)),
  );
  const current = covering.find((contract) => contract.id === bill.currentContractId);
  if (current) return acceptValue(current);
  if (covering.length > 1) {
    const startDates = covering.map((contract) => contract.startsOn).sort();
    return refuseWith('contractAmbiguous', { startDates: startDates.join(', ') });
  }
  return covering[0] ? acceptValue(covering[0]) : refuseWith('periodNotCovered');
}
