import type { Home } from '@city-gas/contract/features/home';
import type { CalendarDate } from '@city-gas/rules/calendar';
import { hasContractEnded } from '@city-gas/rules/contracts';
import { chooseHomePriority } from '@city-gas/rules/home';
import { getContractWindow } from '@city-gas/rules/reading-window';
import { RequestError } from '../../http/request-error.ts';
import { type BillTuple, convertBillTuple } from '../bills/bill-tuple.ts';
import { convertLinkRow, findDefaultCustomerNo } from '../links/queries.ts';
import type { HomeLinkRow, HomeRow } from './home-query.ts';

function getPriority(
  row: HomeLinkRow,
  today: CalendarDate,
  overdueCutoff: CalendarDate,
): Home['priority'] {
  const convertBill = (tuple: BillTuple) => convertBillTuple(tuple, row.customerNo, overdueCutoff);
  const facts = {
    owedBills: row.owedBills.map(convertBill),
    latestBill: row.latestBill && convertBill(row.latestBill),
    readingWindow: hasContractEnded(row, today) ? null : getContractWindow(row, today),
    lastReadWindowStart: row.lastReadWindowStart,
    nextVisit: row.nextVisit,
    updatedRequest: row.updatedRequest,
  };
  return chooseHomePriority(facts, today);
}

export function buildHome(
  { linkRows, defaultCustomerNo: chosenCustomerNo, unseenPaymentId }: HomeRow,
  customerNo: string,
  today: CalendarDate,
  overdueCutoff: CalendarDate,
): Home {
  const defaultCustomerNo = findDefaultCustomerNo(linkRows, chosenCustomerNo);
  const entries = linkRows.map((row) => ({
    link: convertLinkRow(
      { ...row, hasOwedBills: row.owedBills.length > 0 },
      defaultCustomerNo,
      today,
    ),
    priority: getPriority(row, today, overdueCutoff),
  }));
  const requestedEntry = entries.find(({ link }) => link.customerNo === customerNo);
  if (!requestedEntry) throw new RequestError('notLinked');
  return {
    priority: requestedEntry.priority,
    unseenPaymentId,
    links: entries.map(({ link, priority }) => ({ ...link, priorityKind: priority.kind })),
  };
}
