import type { Notice } from '@city-gas/contract/features/notices';
import type { PageQuery } from '@city-gas/contract/pagination';
import type { Database } from '../../db/connection.ts';
import { fetchPage } from '../../http/pagination.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { serializeArticle } from './serialize.ts';

const selectAllNotices = (db: Database) => db.selectFrom('notices').selectAll();
const selectPublishedNotices = (db: Database, now: Date) =>
  selectAllNotices(db).where('publishedAt', '<=', now);

type NoticeQuery = ReturnType<typeof selectAllNotices>;

async function listNotices(notices: NoticeQuery, query: PageQuery) {
  const page = await fetchPage(
    notices,
    { columns: ['publishedAt', 'id'], direction: 'desc' },
    query,
  );
  return { ...page, items: page.items.map(serializeArticle) };
}

async function getNotice(notices: NoticeQuery, id: string): Promise<Notice> {
  const row = await notices.where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
  return serializeArticle(row);
}

export function addNoticeRoutes(router: Router): void {
  router.add('GET /notices', ({ db, now, query }) =>
    listNotices(selectPublishedNotices(db, now), query),
  );
  router.add('GET /notices/:id', ({ db, now, params }) =>
    getNotice(selectPublishedNotices(db, now), params.id),
  );

  router.add('GET /office/notices', async ({ db, now, query }) => {
    const page = await listNotices(selectAllNotices(db), query);
    const items = page.items.map((notice) => ({
      ...notice,
      isScheduled: new Date(notice.publishedAt) > now,
    }));
    return { ...page, items };
  });

  router.add('POST /office/notices', async ({ db, now, body }) => {
    const row = await db
      .insertInto('notices')
      .values({ ...body, publishedAt: body.publishedAt ? new Date(body.publishedAt) : now })
      .returningAll()
      .executeTakeFirstOrThrow();
    return serializeArticle(row);
  });

  router.add('PATCH /office/notices/:id', async ({ db, params, body }) => {
    const current = await getNotice(selectAllNotices(db).forUpdate(), params.id);
    if (current.version !== body.version) throw new RequestError('versionConflict');
    const publishedAt = new Date(body.publishedAt ?? current.publishedAt);
    await db
      .updateTable('notices')
      .set({ ...body, publishedAt, version: current.version + 1 })
      .where('id', '=', params.id)
      .execute();
    return getNotice(selectAllNotices(db), params.id);
  });

  router.add('DELETE /office/notices/:id', async ({ db, params }) => {
    await db
      .deleteFrom('notices')
      .where('id', '=', params.id)
      .returning('id')
      .executeTakeFirstOrThrow(createNotFoundError);
    return {};
  });
}
