import type { Bill, BillDetail } from '@city-gas/contract/features/bills';
import { queryClient } from '../../api/query-client';
import { useApiQuery } from '../../api/use-api-query';

export function useBalance(customerNo: string) {
  return useApiQuery(
    'GET /customers/:no/balance',
    { params: { no: customerNo } },
    { isPersisted: true },
  );
}

/** Sends no request while `year` is undefined. */
export function useYearOfBills(customerNo: string, year: number | undefined) {
  return useApiQuery(
    'GET /customers/:no/bills',
    { params: { no: customerNo }, query: { year } },
    { isPersisted: true, enabled: year !== undefined },
  );
}

function findListedBill(id: string): { data: BillDetail; dataUpdatedAt: number } | undefined {
  for (const { state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: ['GET /customers/:no/bills'] })) {
    const bill = (state.data as { items: Bill[] } | undefined)?.items.find(
      (item) => item.id === id,
    );
    if (bill)
      return { data: { ...bill, creditKrw: 0, entries: [] }, dataUpdatedAt: state.dataUpdatedAt };
  }
  return undefined;
}

/** Until the bill loads, and while offline, it is taken from a cached year, without its payments. */
export function useBill(id: string) {
  const query = useApiQuery('GET /bills/:id', { params: { id } });
  return query.data ? query : { ...query, ...findListedBill(id) };
}
