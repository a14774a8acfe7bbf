import { addMonths } from '@city-gas/rules/calendar';
import {
  compareBills,
  comparisonBases,
  monthOffsetOfBasis,
  summarizeBills,
} from '@city-gas/rules/insights-comparison';
import { explainBill } from '@city-gas/rules/insights-explanation';
import type { RouteContext, RouteResult } from '../../http/route-context.ts';
import { listTariffs } from '../tariffs/queries.ts';
import { convertBillRow, getLinkedBillRow } from './issued-bills.ts';

type Key = 'GET /bills/:id/insights';

export async function getBillInsights({
  db,
  userId,
  params,
}: RouteContext<Key>): Promise<RouteResult<Key>> {
  const bill = await getLinkedBillRow(db, userId, params.id);
  const bases = comparisonBases.map((basis) => ({
    basis,
    earlierPeriod: addMonths(bill.period, monthOffsetOfBasis[basis]),
  }));
  const earlierPeriods = bases.map(({ earlierPeriod }) => earlierPeriod);
  const earlierRows = await db
    .selectFrom('bills')
    .selectAll()
    .where('contractId', '=', bill.contractId)
    .where('period', 'in', earlierPeriods)
    .execute();
  const tariffs = await listTariffs(db);

  const explanation = explainBill(convertBillRow(bill), tariffs);
  const current = summarizeBills([explanation]);
  const comparisons = bases.flatMap(({ basis, earlierPeriod }) => {
    const rows = earlierRows.filter((row) => row.period === earlierPeriod);
    if (rows.length === 0) return [];
    const earlier = summarizeBills(rows.map((row) => explainBill(convertBillRow(row), tariffs)));
    const difference = compareBills(current, earlier);
    const hasEstimatedReading = [bill, ...rows].some((row) => row.readingMethod === 'estimated');
    return [{ basis, earlierPeriod, earlier, current, hasEstimatedReading, ...difference }];
  });
  return { explanation, comparisons };
}
