import { useApiQuery } from '../../api/use-api-query';

export function useBillInsights(billId: string) {
  return useApiQuery('GET /bills/:id/insights', { params: { id: billId } });
}

/** Loaded with the screen, so that typing a reading sends no requests. */
export function useEstimateFacts(customerNo: string) {
  return useApiQuery('GET /customers/:no/estimate-facts', { params: { no: customerNo } });
}
