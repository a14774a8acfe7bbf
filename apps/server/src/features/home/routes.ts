import type { Router } from '../../http/router.ts';
import { loadOverdueCutoff } from '../bills/overdue-cutoff.ts';
import { buildHome } from './build-home.ts';
import { homeQuery } from './home-query.ts';

export function addHomeRoutes(router: Router): void {
  router.addHotRead('GET /customers/:no/home', async (context) => {
    const { today, params } = context;
    const row = await homeQuery.execute(context, { today });
    return buildHome(row, params.no, today, await loadOverdueCutoff(context));
  });
}
