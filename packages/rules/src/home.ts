import type { BillStatus } from './bills.ts';
import { type CalendarDate, countDaysBetween } from './calendar.ts';
import { sumOwedKrw } from './pay.ts';
import { isWindowOpen, type ReadingWindow } from './reading-window.ts';

const VISIT_SOON_DAYS = 3;
const BILL_DUE_SOON_DAYS = 7;

export const priorityKinds = [
  'overdueBill',
  'readingOpen',
  'visitSoon',
  'billDueSoon',
  'requestUpdate',
  'currentBill',
] as const;

interface OwedBill {
  status: BillStatus;
  dueDate: CalendarDate;
  owedKrw: number;
}

interface HomeFacts<Bill, Visit, Request> {
  /** In order of due date. */
  owedBills: Bill[];
  latestBill: Bill | null;
  /** The current or next window, or `null` if the contract takes no self-readings. */
  readingWindow: ReadingWindow | null;
  /** The start of the latest window that has a reading which was not rejected. */
  lastReadWindowStart: CalendarDate | null;
  /** The earliest live booking from today on. */
  nextVisit: Visit | null;
  /** The latest request with an update that its author has not seen. */
  updatedRequest: Request | null;
}

type HomePriority<Bill, Visit, Request> =
  | { kind: 'overdueBill'; bill: Bill; billCount: number; totalOwedKrw: number }
  | { kind: 'readingOpen'; windowEnd: CalendarDate }
  | { kind: 'visitSoon'; visit: Visit }
  | { kind: 'billDueSoon'; bill: Bill }
  | { kind: 'requestUpdate'; request: Request }
  | { kind: 'currentBill'; bill: Bill | null };

/** Returns the first case that applies, in the order of `priorityKinds`. */
export function chooseHomePriority<
  Bill extends OwedBill,
  Visit extends { date: CalendarDate },
  Request,
>(facts: HomeFacts<Bill, Visit, Request>, today: CalendarDate): HomePriority<Bill, Visit, Request> {
  const { owedBills, readingWindow, nextVisit, updatedRequest } = facts;

  const overdueBills = owedBills.filter((bill) => bill.status === 'overdue');
  if (overdueBills[0]) {
    return {
      kind: 'overdueBill',
      bill: overdueBills[0],
      billCount: overdueBills.length,
      totalOwedKrw: sumOwedKrw(overdueBills),
    };
  }
  if (
    readingWindow &&
    isWindowOpen(readingWindow, today) &&
    facts.lastReadWindowStart !== readingWindow.start
  ) {
    return { kind: 'readingOpen', windowEnd: readingWindow.end };
  }
  if (nextVisit && countDaysBetween(today, nextVisit.date) <= VISIT_SOON_DAYS) {
    return { kind: 'visitSoon', visit: nextVisit };
  }
  const billDueSoon = owedBills.find(
    (bill) =>
      bill.status === 'unpaid' && countDaysBetween(today, bill.dueDate) <= BILL_DUE_SOON_DAYS,
  );
  if (billDueSoon) return { kind: 'billDueSoon', bill: billDueSoon };
  if (updatedRequest) return { kind: 'requestUpdate', request: updatedRequest };
  return { kind: 'currentBill', bill: facts.latestBill };
}
