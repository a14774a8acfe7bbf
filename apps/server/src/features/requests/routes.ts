import { fetchPage } from '../../http/pagination.ts';
import { consumeRateLimits } from '../../http/rate-limit.ts';
import type { Router } from '../../http/router.ts';
import { createRequest } from './create-request.ts';
import { getOwnRequest, openAttachment, selectRequests, serializeRequest } from './queries.ts';

const REQUESTS_PER_USER_PER_HOUR = 20;

export function addRequestRoutes(router: Router): void {
  router.add('GET /customers/:no/requests', async ({ db, userId, contract, query }) => {
    const page = await fetchPage(
      selectRequests(db)
        .where('requests.userId', '=', userId)
        .where('contractId', '=', contract.id),
      { columns: ['requests.createdAt', 'requests.id'], direction: 'desc' },
      query,
    );
    return { ...page, items: page.items.map(serializeRequest) };
  });

  router.add('POST /customers/:no/requests', {
    async prepare({ db, now, userId }) {
      const limit = {
        key: `request:user:${userId}`,
        maxAttempts: REQUESTS_PER_USER_PER_HOUR,
        windowSeconds: 3600,
      };
      await consumeRateLimits(db, [limit], now);
    },
    handle: createRequest,
  });

  router.add('GET /requests/:id', async ({ db, userId, params }) =>
    serializeRequest(await getOwnRequest(db, userId, params.id)),
  );

  router.add('PUT /requests/:id/seen', async ({ db, userId, params, body }) => {
    const { id } = await getOwnRequest(db, userId, params.id);
    await db
      .updateTable('requests')
      .set({ hasUnseenUpdate: false })
      .where('id', '=', id)
      // A decision made after the app loaded the request stays unseen.
      .where('version', '=', body.version)
      .execute();
    return {};
  });

  router.add('GET /requests/:id/attachments/:fileId', async (context) => {
    const { db, userId, params } = context;
    return openAttachment(context, await getOwnRequest(db, userId, params.id), params.fileId);
  });
}
