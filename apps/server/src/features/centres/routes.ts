import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { getCentre, listCentres } from './queries.ts';

export function addCentreRoutes(router: Router): void {
  router.add('GET /centres', async ({ db, services }) => ({
    items: await listCentres(db),
    callCentrePhone: services.settings.supplier.callCentrePhone,
  }));

  router.add('GET /office/centres', async ({ db }) => ({ items: await listCentres(db) }));

  router.add('PUT /office/centres/:id', async ({ db, params, body }) => {
    const { capacity, version = 0, ...details } = body;
    const columns = { ...details, amCapacity: capacity.am, pmCapacity: capacity.pm };
    await db
      .insertInto('centres')
      .values({ region: params.id, ...columns })
      .onConflict((conflict) =>
        conflict
          .column('region')
          .doUpdateSet((eb) => ({ ...columns, version: eb('centres.version', '+', 1) }))
          .where('centres.version', '=', version),
      )
      .returning('region')
      .executeTakeFirstOrThrow(() => new RequestError('versionConflict'));
    return getCentre(db, params.id);
  });
}
