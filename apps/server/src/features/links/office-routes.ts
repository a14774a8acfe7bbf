import { linkReportTransitions } from '@city-gas/rules/links';
import { checkDecision } from '@city-gas/rules/state-machine';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, enforceVerdict } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

export function addLinkOfficeRoutes(router: Router): void {
  router.add('GET /office/link-reports', async ({ db, query }) => {
    let reports = db
      .selectFrom('linkReports')
      .innerJoin('contracts', 'contracts.id', 'linkReports.contractId')
      .innerJoin('users as reported', 'reported.id', 'linkReports.reportedUserId')
      .leftJoin('users as reporter', 'reporter.id', 'linkReports.reporterId')
      .select(['linkReports.id', 'state', 'linkReports.version', 'linkReports.createdAt'])
      .select(['contractId', 'customerNo', 'payerName'])
      .select(['reported.name as reportedName', 'reported.phone as reportedPhone'])
      .select(['reporter.name as reporterName', 'reporter.phone as reporterPhone']);
    if (query.state) reports = reports.where('state', '=', query.state);
    const { items, next } = await fetchPage(
      reports,
      { columns: ['linkReports.createdAt', 'linkReports.id'], direction: 'asc' },
      query,
    );
    return {
      items: items.map((row) => ({
        ...row,
        contractId: String(row.contractId),
        createdAt: row.createdAt.toISOString(),
      })),
      next,
    };
  });

  router.add('PATCH /office/link-reports/:id', async ({ db, now, params, body }) => {
    const report = await db
      .selectFrom('linkReports')
      .innerJoin('contracts', 'contracts.id', 'linkReports.contractId')
      .select(['state', 'linkReports.version', 'reportedUserId', 'contractId', 'customerNo'])
      .where('linkReports.id', '=', params.id)
      .forUpdate('linkReports')
      .executeTakeFirstOrThrow(createNotFoundError);
    enforceVerdict(checkDecision(linkReportTransitions, report, body));
    await db
      .updateTable('linkReports')
      .set({ state: body.state, version: report.version + 1, decidedAt: now })
      .where('id', '=', params.id)
      .execute();
    if (body.state === 'removed') {
      await db
        .deleteFrom('links')
        .where('userId', '=', report.reportedUserId)
        .where('contractId', '=', report.contractId)
        .execute();
    }
    return { customerNo: report.customerNo };
  });

  router.add('DELETE /office/links/:id', ({ db, params }) =>
    db
      .deleteFrom('links')
      .where('id', '=', params.id)
      .returning('customerNo')
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}
