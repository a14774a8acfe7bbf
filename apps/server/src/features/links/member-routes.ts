import { maskName } from '@city-gas/rules/format';
import { createNotFoundError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

export function addMemberRoutes(router: Router): void {
  router.add('GET /customers/:no/members', async ({ db, userId, contract }) => {
    const rows = await db
      .selectFrom('links')
      .innerJoin('users', 'users.id', 'links.userId')
      .leftJoin('linkReports', (join) =>
        join
          .onRef('linkReports.reportedUserId', '=', 'links.userId')
          .on('linkReports.contractId', '=', contract.id)
          .on('linkReports.state', '=', 'received'),
      )
      .select(['links.id', 'links.userId', 'linkedAt', 'users.name', 'linkReports.id as reportId'])
      .select((builder) =>
        builder
          .selectFrom('payments')
          .select(({ fn }) => fn.max('approvedAt').as('approvedAt'))
          .where('payments.contractId', '=', contract.id)
          .whereRef('payments.userId', '=', 'links.userId')
          .as('lastPaidAt'),
      )
      .where('links.contractId', '=', contract.id)
      .orderBy('linkedAt')
      .execute();
    const items = rows.map((row) => {
      const isSelf = row.userId === userId;
      return {
        id: row.id,
        name: isSelf ? row.name : maskName(row.name),
        isSelf,
        isReported: !isSelf && row.reportId !== null,
        linkedAt: row.linkedAt.toISOString(),
        lastPaidAt: row.lastPaidAt?.toISOString() ?? null,
      };
    });
    return { items };
  });

  router.add(
    'POST /customers/:no/members/:id/report',
    async ({ db, now, userId, contract, params }) => {
      const reportedLink = await db
        .selectFrom('links')
        .select(['contractId', 'userId as reportedUserId'])
        .where('id', '=', params.id)
        .where('contractId', '=', contract.id)
        .where('userId', '<>', userId)
        .executeTakeFirstOrThrow(createNotFoundError);
      await db
        .insertInto('linkReports')
        .values({ ...reportedLink, reporterId: userId, createdAt: now })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      return {};
    },
  );
}
