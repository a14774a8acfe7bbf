import type { StaffInvitation, StaffMember } from '@city-gas/contract/features/staff';
import { addMinutes } from '@city-gas/rules/calendar';
import { SETUP_LINK_HOURS } from '@city-gas/rules/staff';
import type { Selectable } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import { createNotFoundError, RequestError } from '../../http/request-error.ts';
import { generateToken, hashToken } from '../../http/tokens.ts';
import { endAllSessions } from './sessions.ts';

export function convertMemberRow(row: Selectable<DB['staff']>): StaffMember {
  return {
    id: row.id,
    loginId: row.loginId,
    name: row.name,
    role: row.role,
    isSetUp: row.passwordHash !== null,
    isDisabled: row.disabledAt !== null,
    version: row.version,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listMembers(db: Database): Promise<StaffMember[]> {
  const rows = await db
    .selectFrom('staff')
    .selectAll()
    .orderBy('disabledAt', (order) => order.desc().nullsFirst())
    .orderBy('loginId')
    .execute();
  return rows.map(convertMemberRow);
}

function buildSetupColumns(setupToken: string, now: Date) {
  return {
    setupTokenHash: hashToken(setupToken),
    setupExpiresAt: addMinutes(now, SETUP_LINK_HOURS * 60),
  };
}

/** The member has no password until they choose one with the returned setup token. */
export async function addMember(
  db: Database,
  member: Pick<StaffMember, 'loginId' | 'name' | 'role'>,
  now: Date,
): Promise<StaffInvitation> {
  const setupToken = generateToken();
  const row = await db
    .insertInto('staff')
    .values({ ...member, ...buildSetupColumns(setupToken, now), createdAt: now })
    .onConflict((conflict) => conflict.column('loginId').doNothing())
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow(() => new RequestError('staffLoginIdTaken', { field: 'loginId' }));
  return { ...row, setupToken };
}

export async function resetCredentials(
  db: Database,
  staffId: string,
  now: Date,
): Promise<StaffInvitation> {
  const setupToken = generateToken();
  const row = await db
    .updateTable('staff')
    .set({ passwordHash: null, totpSecretEncrypted: null, ...buildSetupColumns(setupToken, now) })
    .where('id', '=', staffId)
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow(createNotFoundError);
  await endAllSessions(db, staffId);
  return { ...row, setupToken };
}
