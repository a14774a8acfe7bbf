import { hash } from 'node:crypto';
import type { OnCallList } from '@city-gas/contract/features/reports';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import { RequestError } from '../../http/request-error.ts';
import type { Router } from '../../http/router.ts';

export async function getOnCallList(db: Database): Promise<OnCallList> {
  const items = await db
    .selectFrom('onCallContacts')
    .select(['name', 'phone', 'language'])
    .orderBy('position')
    .execute();
  return { items, revision: hash('sha256', JSON.stringify(items)) };
}

export function addOnCallRoutes(router: Router): void {
  router.add('GET /office/on-call', ({ db }) => getOnCallList(db));

  router.add('PUT /office/on-call', async ({ db, body }) => {
    // Serializes editors. This lock mode does not block the reads that paging makes.
    await sql`lock table on_call_contacts in exclusive mode`.execute(db);
    const { revision } = await getOnCallList(db);
    if (body.revision && body.revision !== revision) throw new RequestError('versionConflict');
    await db.deleteFrom('onCallContacts').execute();
    await db
      .insertInto('onCallContacts')
      .values(body.items.map((contact, index) => ({ ...contact, position: index + 1 })))
      .execute();
    return getOnCallList(db);
  });
}
