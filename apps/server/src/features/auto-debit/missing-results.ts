import { getDebitResultCutoff } from '@city-gas/rules/auto-debit';
import { getOwedKrw } from '@city-gas/rules/bills';
import type { Holidays } from '@city-gas/rules/calendar';
import { fetchPage } from '../../http/pagination.ts';
import type { OperationContext, RouteContext } from '../../http/route-context.ts';

/** Selects the bills that are still scheduled although the bank should have answered. */
export function selectBillsMissingResult({ db, today }: OperationContext, holidays: Holidays) {
  return db
    .selectFrom('bills')
    .whereRef('paidKrw', '<', 'amountKrw')
    .where('dueDate', '<=', getDebitResultCutoff(today, holidays))
    .where('isDebitScheduled', '=', true);
}

export async function listMissingResults(
  context: RouteContext<'GET /office/auto-debits/missing-results'>,
) {
  const { services, db, query } = context;
  const bills = selectBillsMissingResult(context, await services.holidayCache.getHolidays(db))
    .innerJoin('contracts', 'contracts.id', 'bills.contractId')
    .select(['bills.id', 'period', 'dueDate', 'amountKrw', 'paidKrw'])
    .select(['contractId', 'customerNo', 'payerName']);
  const page = await fetchPage(
    bills,
    { columns: ['dueDate', 'bills.id'], direction: 'asc' },
    query,
  );
  const items = page.items.map((bill) => ({
    ...bill,
    contractId: String(bill.contractId),
    owedKrw: getOwedKrw(bill),
  }));
  return { ...page, items };
}
