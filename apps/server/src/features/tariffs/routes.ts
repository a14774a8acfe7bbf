import { findTariffOn } from '@city-gas/rules/tariffs';
import { isConstraintViolation } from '../../db/connection.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { convertTariffRow, listTariffs } from './queries.ts';

function translateDateConflict(error: unknown): never {
  if (!isConstraintViolation(error, 'one_tariff_per_date')) throw error;
  throw new RequestError('tariffDateTaken', { field: 'effectiveOn' });
}

export function addTariffRoutes(router: Router): void {
  router.add('GET /office/tariffs', async ({ db, today }) => {
    const tariffs = await listTariffs(db);
    const currentId = findTariffOn(tariffs, today)?.id ?? null;
    return { items: tariffs.toReversed(), currentId, today };
  });

  router.add('POST /office/tariffs', async ({ db, body }) => {
    const row = await db
      .insertInto('tariffs')
      .values(body)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(translateDateConflict);
    return convertTariffRow(row);
  });

  router.add('PUT /office/tariffs/:id', async ({ db, params, body }) => {
    const { version } = await db
      .selectFrom('tariffs')
      .select('version')
      .where('id', '=', params.id)
      .forUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    if (version !== body.version) throw new RequestError('versionConflict');
    const row = await db
      .updateTable('tariffs')
      .set({ ...body, version: version + 1 })
      .where('id', '=', params.id)
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(translateDateConflict);
    return convertTariffRow(row);
  });

  router.add('DELETE /office/tariffs/:id', async ({ db, params }) => {
    await db.deleteFrom('tariffs').where('id', '=', params.id).execute();
    return {};
  });
}
