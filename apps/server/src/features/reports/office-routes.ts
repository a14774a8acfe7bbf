import { reportTransitions } from '@city-gas/rules/reports';
import { checkDecision } from '@city-gas/rules/state-machine';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, enforceVerdict } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { getReport, getSafetyStatus, loadReportDetails } from './queries.ts';

export function addReportOfficeRoutes(router: Router): void {
  router.add('GET /office/safety-status', ({ db }) => getSafetyStatus(db));

  router.add('GET /office/reports', async ({ db, query }) => {
    let reports = db.selectFrom('reports').selectAll();
    if (query.state) reports = reports.where('state', '=', query.state);
    if (query.kind) reports = reports.where('kind', '=', query.kind);
    // A new report goes last, so that it never moves under a pointer that is about to acknowledge.
    const direction = query.state === 'received' ? 'asc' : 'desc';
    const page = await fetchPage(reports, { columns: ['createdAt', 'id'], direction }, query);
    return { ...page, items: await loadReportDetails(db, page.items) };
  });

  router.add('GET /office/reports/:id', ({ db, params }) => getReport(db, params.id));

  router.add('PATCH /office/reports/:id', async ({ db, now, actor, params, body }) => {
    const current = await db
      .selectFrom('reports')
      .select(['state', 'version'])
      .where('id', '=', params.id)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceVerdict(checkDecision(reportTransitions, current, body));
    const changes =
      body.state === 'acknowledged'
        ? { acknowledgedAt: now, acknowledgedBy: actor.name, nextPageAt: null }
        : { closedAt: now, closedBy: actor.name, resolution: body.resolution };
    await db
      .updateTable('reports')
      .set({ ...changes, state: body.state, version: current.version + 1 })
      .where('id', '=', params.id)
      .execute();
    return getReport(db, params.id);
  });
}
