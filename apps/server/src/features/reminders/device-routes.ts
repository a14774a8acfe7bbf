import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

export function addDeviceRoutes(router: Router): void {
  router.add('POST /devices', async ({ db, userId, tokenHash, body }) => {
    // Serializes this with a sign-out, and with another registration by the same session.
    await db
      .selectFrom('sessions')
      .select('userId')
      .where('tokenHash', '=', tokenHash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new RequestError('unauthenticated'));
    await db.deleteFrom('devices').where('tokenHash', '=', tokenHash).execute();
    // On a shared phone the push token moves to whoever signed in last.
    const device = { ...body, userId, tokenHash };
    await db
      .insertInto('devices')
      .values(device)
      .onConflict((conflict) => conflict.column('pushToken').doUpdateSet(device))
      .execute();
    return {};
  });

  router.add('DELETE /devices/current', async ({ db, tokenHash }) => {
    await db.deleteFrom('devices').where('tokenHash', '=', tokenHash).execute();
    return {};
  });
}
