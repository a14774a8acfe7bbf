import type { MeterStatus, Reading } from '@city-gas/contract/features/readings';
import { queryClient } from '../../api/query-client';
import { useApiQuery } from '../../api/use-api-query';

const METER_KEY = 'GET /customers/:no/meter';

export function useMeterStatus(customerNo: string) {
  return useApiQuery(METER_KEY, { params: { no: customerNo } });
}

/** Makes the confirmation show even if the refetch after a submission fails. */
export function cacheReading(reading: Reading): void {
  queryClient.setQueryData<MeterStatus>(
    [METER_KEY, { params: { no: reading.customerNo } }],
    (meter) => meter && { ...meter, reading },
  );
}
