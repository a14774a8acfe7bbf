import type { Language } from '@city-gas/rules/languages';
import {
  type Channel,
  type ChannelPreference,
  type ChannelStatuses,
  getDefaultPreference,
  getMessageState,
} from '@city-gas/rules/outbox';
import { type MessageType, reminderTypeOfMessage } from '@city-gas/rules/reminders';
import { sql } from 'kysely';
import { buildIntegerArray } from '../../db/arrays.ts';
import type { Database } from '../../db/connection.ts';

const TEXT_ONLY: ChannelPreference = { push: false, messenger: false, sms: true };

/** A send that a provider has accepted, and whose outcome is still to be polled. */
export interface Ticket {
  messageId: number;
  channel: Channel;
  to: string;
  providerId: string;
}

/** A message with its recipient and its progress, which an attempt updates in place. */
export interface Delivery {
  messageId: number;
  refId: string;
  language: Language;
  customerNo: string | null;
  /** Whether the recipient has unlinked the contract since the message was enqueued. */
  isUnlinked: boolean;
  addresses: Record<Channel, string[]>;
  preference: ChannelPreference;
  /** Includes the current attempt. */
  attemptCount: number;
  statuses: ChannelStatuses;
  reason: string | null;
  tickets: Ticket[];
}

export interface Batch {
  type: MessageType;
  messageIds: number[];
  tickets: Ticket[];
}

function selectMessages(db: Database, { type, messageIds }: Batch) {
  return db
    .selectFrom('messages')
    // `limit` forces an index lookup. A plain join is planned as a scan of all users for each batch.
    .leftJoinLateral(
      (query) =>
        query
          .selectFrom('users')
          .select(['phone', 'language'])
          .whereRef('users.id', '=', 'messages.userId')
          .limit(1)
          .as('users'),
      (join) => join.onTrue(),
    )
    .select([
      'messages.id',
      'refId',
      'contractId',
      'attemptCount',
      'reason',
      'pushStatus as push',
      'messengerStatus as messenger',
      'smsStatus as sms',
      sql<boolean>`messages.user_id is null`.as('isUrgent'),
      sql<string | null>`coalesce(messages.phone, users.phone)`.as('phone'),
      sql<Language>`coalesce(messages.language, users.language, 'ko')`.as('language'),
      sql<string | null>`(
        select customer_no from links
        where user_id = messages.user_id and contract_id = messages.contract_id
      )`.as('customerNo'),
      sql<ChannelPreference | null>`(
        select json_build_object('push', push, 'messenger', messenger, 'sms', sms)
        from notification_preferences
        where user_id = messages.user_id and type = ${reminderTypeOfMessage[type]}
      )`.as('preference'),
      sql<string[]>`array_to_json(array(
        select push_token from devices where user_id = messages.user_id
      ))`.as('pushTokens'),
    ])
    .where(sql<boolean>`messages.id = any(${buildIntegerArray(messageIds)})`);
}

/** Reads each recipient's current phone, devices, language and preference. */
export async function loadDeliveries(db: Database, batch: Batch): Promise<Delivery[]> {
  const rows = await selectMessages(db, batch).execute();
  const defaultPreference = getDefaultPreference(reminderTypeOfMessage[batch.type]);
  const ticketsByMessageId = Map.groupBy(batch.tickets, (ticket) => ticket.messageId);
  return rows.map((row) => {
    const phones = row.phone ? [row.phone] : [];
    return {
      messageId: row.id,
      refId: row.refId,
      language: row.language,
      customerNo: row.customerNo,
      isUnlinked: row.contractId !== null && row.customerNo === null,
      addresses: { push: row.pushTokens, messenger: phones, sms: phones },
      preference: row.isUrgent ? TEXT_ONLY : (row.preference ?? defaultPreference),
      attemptCount: row.attemptCount + 1,
      statuses: { push: row.push, messenger: row.messenger, sms: row.sms },
      reason: row.reason,
      tickets: ticketsByMessageId.get(row.id) ?? [],
    };
  });
}

export async function saveDeliveries(
  db: Database,
  deliveries: Delivery[],
  now: Date,
): Promise<void> {
  // A batch has few distinct results, so one statement for each is cheaper than a row-wise update.
  const groups = Map.groupBy(
    deliveries,
    ({ statuses, attemptCount, reason }) =>
      `${statuses.push} ${statuses.messenger} ${statuses.sms} ${attemptCount} ${reason}`,
  );
  for (const group of groups.values()) {
    const [{ statuses, attemptCount, reason }] = group as [Delivery];
    const state = getMessageState(statuses);
    await db
      .updateTable('messages')
      .set({
        state,
        pushStatus: statuses.push,
        messengerStatus: statuses.messenger,
        smsStatus: statuses.sms,
        reason: reason ?? (state === 'skipped' ? 'noChannel' : null),
        attemptCount,
        sentAt: state === 'sent' ? sql`coalesce(sent_at, ${now})` : null,
      })
      .where(
        sql<boolean>`id = any(${buildIntegerArray(group.map((delivery) => delivery.messageId))})`,
      )
      .execute();
  }
}
