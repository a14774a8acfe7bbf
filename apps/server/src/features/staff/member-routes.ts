import type { Database } from '../../db/connection.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import type { Router } from '../../http/router.ts';
import { addMember, convertMemberRow, listMembers, resetCredentials } from './members.ts';
import { endAllSessions } from './sessions.ts';

/** Locks every active admin, so that two admins cannot remove each other concurrently. */
async function assertNotLastAdmin(db: Database, staffId: string): Promise<void> {
  const admins = await db
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'admin')
    .where('disabledAt', 'is', null)
    .where('passwordHash', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (admins.length === 1 && admins[0]?.id === staffId) throw new RequestError('lastAdmin');
}

async function updateMember({ db, params, body, now }: RouteContext<'PATCH /office/staff/:id'>) {
  const { name, role, isDisabled } = body;
  if (isDisabled || (role && role !== 'admin')) await assertNotLastAdmin(db, params.id);
  const current = await db
    .selectFrom('staff')
    .select(['version', 'disabledAt'])
    .where('id', '=', params.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  if (current.version !== body.version) throw new RequestError('versionConflict');

  const shouldBeDisabled = isDisabled ?? current.disabledAt !== null;
  const disabledAt = shouldBeDisabled ? (current.disabledAt ?? now) : null;
  const row = await db
    .updateTable('staff')
    .set({ name, role, disabledAt, version: current.version + 1 })
    .where('id', '=', params.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (isDisabled) await endAllSessions(db, params.id);
  return convertMemberRow(row);
}

export function addMemberRoutes(router: Router): void {
  router.add('GET /office/staff', async ({ db }) => ({ items: await listMembers(db) }));

  router.add('POST /office/staff', ({ db, body, now }) => addMember(db, body, now));

  router.add('PATCH /office/staff/:id', updateMember);

  router.add('POST /office/staff/:id/reset', async ({ db, params, now }) => {
    await assertNotLastAdmin(db, params.id);
    return resetCredentials(db, params.id, now);
  });
}
