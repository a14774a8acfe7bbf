import type { MessageType } from '@city-gas/rules/reminders';
import type { Database } from '../../db/connection.ts';

export async function listLinkedUsers(db: Database, contractId: number) {
  const rows = await db
    .selectFrom('links')
    .innerJoin('users', 'users.id', 'links.userId')
    .select([
      'links.id',
      'links.linkedAt',
      'users.name as userName',
      'users.loginId',
      'users.phone',
    ])
    .where('links.contractId', '=', contractId)
    .orderBy('links.linkedAt')
    .execute();
  return rows.map((row) => ({ ...row, linkedAt: row.linkedAt.toISOString() }));
}

export function listVisits(db: Database, contractId: number) {
  return db
    .selectFrom('visits')
    .select(['id', 'type', 'date', 'slot', 'state', 'technicianName', 'note'])
    .where('contractId', '=', contractId)
    .orderBy('date', 'desc')
    .execute();
}

export async function listReadings(db: Database, contractId: number) {
  const rows = await db
    .selectFrom('readings')
    .select(['id', 'value', 'state', 'submittedAt'])
    .where('contractId', '=', contractId)
    .orderBy('windowStart', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, submittedAt: row.submittedAt.toISOString() }));
}

export async function listRequests(db: Database, contractId: number) {
  const rows = await db
    .selectFrom('requests')
    .select(['id', 'kind', 'state', 'createdAt'])
    .where('contractId', '=', contractId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Lists the contract's messages to anyone, and its linked users' messages that have no contract. */
export async function listMessages(db: Database, contractId: number) {
  const contractMessages = db
    .selectFrom('messages')
    .selectAll()
    .where('contractId', '=', contractId);
  const accountMessages = db
    .selectFrom('links')
    .innerJoin('messages', 'messages.userId', 'links.userId')
    .selectAll('messages')
    .where('links.contractId', '=', contractId)
    .where('messages.contractId', 'is', null);
  const rows = await db
    .selectFrom(contractMessages.unionAll(accountMessages).as('messages'))
    .innerJoin('users', 'users.id', 'messages.userId')
    .select([
      'messages.id',
      'messages.type',
      'messages.state',
      'messages.pushStatus as push',
      'messages.messengerStatus as messenger',
      'messages.smsStatus as sms',
      'messages.reason',
      'messages.createdAt',
      'users.name as userName',
    ])
    .orderBy('messages.createdAt', 'desc')
    .orderBy('messages.id', 'desc')
    .$narrowType<{ type: MessageType }>()
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
