import type { Bill } from '@city-gas/contract/features/bills';
import { prepareHouseholdQuery } from '../../http/household-query.ts';
import type { HotReadContext } from '../../http/router.ts';
import { BILL_TUPLE_SQL, type BillTuple, convertBillTuple } from './bill-tuple.ts';
import { loadOverdueCutoff } from './overdue-cutoff.ts';

export const yearOfBillsQuery = prepareHouseholdQuery<{ bills: BillTuple[] }, 'year'>({
  name: 'year-of-bills',
  parameterTypes: { year: 'text' },
  columns: `array_to_json(array(
     select ${BILL_TUPLE_SQL} from bills
     where bills.contract_id = links.contract_id
       and bills.period between request.year || '-01' and request.year || '-12'
     order by bills.period desc, bills.id desc
   )) as bills`,
});

export async function listYearOfBills(
  context: HotReadContext<'GET /customers/:no/bills'>,
): Promise<{ items: Bill[] }> {
  const year = context.query.year?.toString() ?? context.today.slice(0, 4);
  const { bills } = await yearOfBillsQuery.execute(context, { year });
  const overdueCutoff = await loadOverdueCutoff(context);
  return { items: bills.map((bill) => convertBillTuple(bill, context.params.no, overdueCutoff)) };
}
