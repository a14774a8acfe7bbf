import { addDays, type CalendarDate, type Holidays, isBusinessDay } from './calendar.ts';

export const MAX_BILL_ID_LENGTH = 64;

export const billStatuses = ['unpaid', 'paid', 'overdue', 'autoDebit'] as const;
export type BillStatus = (typeof billStatuses)[number];

export interface BillBalance {
  amountKrw: number;
  /** The sum of the bill's ledger entries. It exceeds `amountKrw` after an overpayment. */
  paidKrw: number;
}

export interface BillFacts extends BillBalance {
  dueDate: CalendarDate;
  isDebitScheduled: boolean;
}

export function getOwedKrw(bill: BillBalance): number {
  return Math.max(bill.amountKrw - bill.paidKrw, 0);
}

export function getCreditKrw(bill: BillBalance): number {
  return Math.max(bill.paidKrw - bill.amountKrw, 0);
}

/** Credit on one bill does not reduce what another is owed. */
export function sumBalances(bills: BillBalance[]): { owedKrw: number; creditKrw: number } {
  return {
    owedKrw: bills.reduce((total, bill) => total + getOwedKrw(bill), 0),
    creditKrw: bills.reduce((total, bill) => total + getCreditKrw(bill), 0),
  };
}

/**
 * Returns the latest due date that is overdue on `today`. A due date moves past weekends and
 * holidays, so this is the last business day before `today`.
 */
export function getOverdueCutoff(today: CalendarDate, holidays: Holidays): CalendarDate {
  let cutoff = addDays(today, -1);
  while (!isBusinessDay(cutoff, holidays)) cutoff = addDays(cutoff, -1);
  return cutoff;
}

export function getBillStatus(bill: BillFacts, overdueCutoff: CalendarDate): BillStatus {
  if (getOwedKrw(bill) === 0) return 'paid';
  if (bill.isDebitScheduled) return 'autoDebit';
  return bill.dueDate <= overdueCutoff ? 'overdue' : 'unpaid';
}

export function isPayable(status: BillStatus): boolean {
  return status === 'unpaid' || status === 'overdue';
}
