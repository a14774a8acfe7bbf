import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';
import { lockCentres } from '../centres/queries.ts';
import { bookContractVisit, bookMoveIn } from '../visits/book.ts';
import { listMoves, loadMove } from './queries.ts';

/** Returns a rejection handler that turns a refusal on `date` into one on `<prefix>.date`. */
function prefixErrorField(prefix: 'moveOut' | 'moveIn') {
  return (error: unknown): never => {
    if (!(error instanceof RequestError) || !error.problem.field) throw error;
    const { code, field, values } = error.problem;
    throw new RequestError(code, { field: `${prefix}.${field}`, values });
  };
}

export function addMovingRoutes(router: Router): void {
  router.add('GET /moves', async (context) => ({ items: await listMoves(context) }));

  router.add('POST /customers/:no/moves', async (context) => {
    const { db, now, userId, contract } = context;
    const { moveOut, moveIn } = context.body;
    await lockCentres(db, moveIn ? [contract.region, moveIn.region] : [contract.region]);

    const moveOutId = await bookContractVisit(context, contract, {
      ...moveOut,
      type: 'moveOut',
      address: contract.address,
    }).catch(prefixErrorField('moveOut'));
    const moveInId =
      moveIn && (await bookMoveIn(context, moveIn).catch(prefixErrorField('moveIn')));

    const move = await db
      .insertInto('moves')
      .values({ userId, moveOutId, moveInId, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    return loadMove(context, { ...move, contractId: contract.id, customerNo: contract.customerNo });
  });
}
