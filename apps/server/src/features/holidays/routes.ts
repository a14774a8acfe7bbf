import { isHolidayTableRunningOut } from '@city-gas/rules/holidays';
import { openVisitStates } from '@city-gas/rules/visits';
import type { HttpContext } from '../../http/route-context.ts';
import type { Router } from '../../http/router.ts';

/** Waits for the response: before the commit, another request could cache the old rows again. */
function invalidateCacheAfterCommit({ reply, services }: HttpContext): void {
  reply.raw.once('close', () => services.holidayCache.invalidate());
}

export function addHolidayRoutes(router: Router): void {
  router.add('GET /office/holidays', async ({ db, today }) => {
    const items = await db
      .selectFrom('holidays')
      .select(['date as id', 'date', 'name'])
      .where('date', '>=', `${today.slice(0, 4)}-01-01`)
      .orderBy('date')
      .execute();
    return { items, isRunningOut: isHolidayTableRunningOut(items.at(-1)?.date ?? null, today) };
  });

  router.add('PUT /office/holidays/:date', async (context) => {
    const { db, params, body } = context;
    const holiday = await db
      .insertInto('holidays')
      .values({ date: params.date, name: body.name })
      .onConflict((conflict) => conflict.column('date').doUpdateSet({ name: body.name }))
      .returning(['date as id', 'date', 'name'])
      .executeTakeFirstOrThrow();
    const { openVisitCount } = await db
      .selectFrom('visits')
      .select((eb) => eb.fn.countAll<number>().as('openVisitCount'))
      .where('date', '=', params.date)
      .where('state', 'in', openVisitStates)
      .executeTakeFirstOrThrow();
    invalidateCacheAfterCommit(context);
    return { ...holiday, openVisitCount };
  });

  router.add('DELETE /office/holidays/:date', async (context) => {
    await context.db.deleteFrom('holidays').where('date', '=', context.params.date).execute();
    invalidateCacheAfterCommit(context);
    return {};
  });
}
