import { useEffect } from 'react';
import { queryClient } from '../../api/query-client';
import { useApiQuery } from '../../api/use-api-query';

const POLL_INTERVAL_MS = 4_000;

/** Polls while anyone in the household has a payment pending. */
export function useCheckout(customerNo: string) {
  return useApiQuery(
    'GET /customers/:no/checkout',
    { params: { no: customerNo } },
    {
      refetchInterval: ({ state }) =>
        Boolean(state.data?.pendingPayments.length) && POLL_INTERVAL_MS,
    },
  );
}

/** Polls while the payment is pending. Its outcome refreshes the screens that show bills. */
export function usePayment(id: string) {
  const query = useApiQuery(
    'GET /payments/:id',
    { params: { id } },
    { refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS },
  );
  const status = query.data?.status;
  useEffect(() => {
    if (status === undefined || status === 'pending') return;
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== 'GET /payments/:id',
    });
  }, [status]);
  return query;
}
