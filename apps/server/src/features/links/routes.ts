import { consumeRateLimits } from '../../http/rate-limit.ts';
import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { linkContract } from './link-contract.ts';
import { matchContract } from './match-contract.ts';
import { getLink, listLinks } from './queries.ts';

/** Each link sends a paid message to everyone who is already linked. */
const LINKS_PER_USER_PER_DAY = 20;

export function addLinkRoutes(router: Router): void {
  router.add('GET /links', async (context) => ({ items: await listLinks(context) }));

  router.add('POST /links', {
    prepare: matchContract,
    async handle(context, contract) {
      const { db, now, userId } = context;
      await linkContract(context, userId, contract);
      const limit = {
        key: `linked:user:${userId}`,
        maxAttempts: LINKS_PER_USER_PER_DAY,
        windowSeconds: 86_400,
      };
      await consumeRateLimits(db, [limit], now);
      return getLink(context, contract.customerNo);
    },
  });

  router.add('PATCH /links/:no', async (context) => {
    const { db, userId, params, body } = context;
    await db
      .updateTable('links')
      .set({ nickname: body.nickname })
      .where('userId', '=', userId)
      .where('customerNo', '=', params.no)
      .execute();
    return getLink(context, params.no);
  });

  router.add('PUT /links/:no/default', async (context) => {
    const { db, userId, params } = context;
    await db
      .updateTable('users')
      .set({ defaultCustomerNo: params.no })
      .where('id', '=', userId)
      .execute();
    return getLink(context, params.no);
  });

  router.add('DELETE /links/:no', async ({ db, userId, params }) => {
    await db
      .deleteFrom('links')
      .where('userId', '=', userId)
      .where('customerNo', '=', params.no)
      .returning('id')
      .executeTakeFirstOrThrow(() => new RequestError('notLinked'));
    return {};
  });
}
