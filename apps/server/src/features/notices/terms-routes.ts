import { sql } from 'kysely';
import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { getTerms, listCurrentTerms, listTerms } from './terms.ts';

export function addTermsRoutes(router: Router): void {
  router.add('GET /terms', listTerms);
  router.add('GET /terms/current', async (context) => ({ items: await listCurrentTerms(context) }));
  router.add('GET /terms/:id', (context) => getTerms(context, context.params.id));

  router.add('GET /office/terms', listTerms);
  router.add('GET /office/terms/:id', (context) => getTerms(context, context.params.id));

  router.add('POST /office/terms', async (context) => {
    const { db, now, today, body } = context;
    const effectiveOn = body.effectiveOn ?? today;
    if (effectiveOn < today)
      throw new RequestError('effectiveDateInPast', { field: 'effectiveOn' });
    const { id } = await db
      .insertInto('terms')
      .values({
        ...body,
        version: sql`(select coalesce(max(version), 0) + 1 from terms where kind = ${body.kind})`,
        effectiveOn,
        publishedAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new RequestError('versionConflict'));
    return getTerms(context, id);
  });
}
