import type { Router } from '../../http/router.ts';
import { getContractCreditKrw } from '../ledger/credit.ts';
import { getBillDetail, listBilledYears, listOwedBills } from './queries.ts';
import { listYearOfBills } from './year-of-bills.ts';

export function addBillRoutes(router: Router): void {
  router.addHotRead('GET /customers/:no/bills', listYearOfBills);

  router.add('GET /customers/:no/balance', async (context) => ({
    owedBills: await listOwedBills(context, context.contract),
    creditKrw: await getContractCreditKrw(context.db, context.contract.id),
    years: await listBilledYears(context.db, context.contract.id),
  }));

  router.add('GET /bills/:id', (context) =>
    getBillDetail(context, context.userId, context.params.id),
  );
}
