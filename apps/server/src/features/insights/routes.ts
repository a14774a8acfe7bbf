import type { Router } from '../../http/router.ts';
import { getBillInsights } from './bill-insights.ts';
import { loadEstimateFacts } from './estimate-facts.ts';

export function addInsightRoutes(router: Router): void {
  router.add('GET /bills/:id/insights', getBillInsights);

  router.add('GET /customers/:no/estimate-facts', (context) =>
    loadEstimateFacts(context, context.contract.id),
  );
}
