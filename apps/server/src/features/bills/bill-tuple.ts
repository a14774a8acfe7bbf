import type { Bill } from '@city-gas/contract/features/bills';
import { getBillStatus, getOwedKrw } from '@city-gas/rules/bills';
import type { CalendarDate, Period } from '@city-gas/rules/calendar';

/** Encodes a row of `bills` as a `BillTuple`, which is cheaper to build and parse than an object. */
export const BILL_TUPLE_SQL = `json_build_array(
  bills.id, bills.period, bills.usage_m3, bills.amount_krw, bills.paid_krw, bills.due_date,
  bills.is_debit_scheduled, bills.paid_at)`;

export type BillTuple = [
  id: string,
  period: Period,
  usageM3: number,
  amountKrw: number,
  paidKrw: number,
  dueDate: CalendarDate,
  isDebitScheduled: boolean,
  paidAt: string | null,
];

export function convertBillTuple(
  tuple: BillTuple,
  customerNo: string,
  overdueCutoff: CalendarDate,
): Bill {
  const [id, period, usageM3, amountKrw, paidKrw, dueDate, isDebitScheduled, paidAt] = tuple;
  const facts = { amountKrw, paidKrw, dueDate, isDebitScheduled };
  const status = getBillStatus(facts, overdueCutoff);
  return {
    id,
    customerNo,
    period,
    usageM3,
    amountKrw,
    owedKrw: getOwedKrw(facts),
    dueDate,
    status,
    paidAt: status === 'paid' ? paidAt : null,
  };
}
