import type { Language } from '@city-gas/rules/languages';
import type { MessageType } from '@city-gas/rules/reminders';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';

const BULK_BATCH_SIZE = 1000;

/** A recipient gets one message for each combination of `type`, `refId` and `occurrence`. */
export interface NewMessage {
  type: MessageType;
  refId: string;
  /** Distinguishes repeats for one reference, such as each change of a booking. */
  occurrence?: string;
  now: Date;
}

type Recipient =
  /** With a `contractId`, the message is skipped if the user has unlinked it by the time of sending. */
  { userId: string; contractId: number | null } | { phone: string; language: Language };

/** A phone recipient gets an urgent text, which ignores preferences and quiet hours. */
export async function enqueueMessage(
  db: Database,
  recipients: Recipient[],
  { now, ...message }: NewMessage,
): Promise<void> {
  if (recipients.length === 0) return;
  const insertMessages = db
    .insertInto('messages')
    .values(recipients.map((recipient) => ({ ...recipient, ...message, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning([
      'id',
      sql`case when phone is null then 'event' else 'urgent' end::message_lane`.as('lane'),
    ]);
  await db
    .with('inserted', () => insertMessages)
    .insertInto('messageBatches')
    .columns(['lane', 'type', 'messageIds', 'dueAt'])
    .expression(
      sql`select lane, ${message.type}, array_agg(id), ${now} from inserted group by lane`,
    )
    .execute();
}

export interface BulkMessage {
  userId: string | null;
  contractId: number | null;
  refId: string;
  occurrence: string;
}

/** Enqueues a message for each row of `query` in one statement. No row leaves the database. */
export async function enqueueBulkMessages(
  db: Database,
  query: Expression<BulkMessage>,
  { type, now }: Pick<NewMessage, 'type' | 'now'>,
): Promise<void> {
  // Inserting in the order of the unique index keeps two concurrent runs from deadlocking.
  await sql`
    with inserted as (
      insert into messages (type, ref_id, occurrence, user_id, contract_id, created_at)
      select ${type}, ref_id, occurrence, user_id, contract_id, ${now}
      from (${query}) as recipients
      order by user_id, ref_id
      on conflict do nothing
      returning id
    )
    insert into message_batches (lane, type, message_ids, due_at)
    select 'bulk', ${type}, array_agg(id), ${now}
    from (select id, row_number() over () - 1 as row_index from inserted) as numbered
    group by row_index / ${BULK_BATCH_SIZE}`.execute(db);
}

export function listHouseholdRecipients(
  db: Database,
  contractId: number,
): Promise<{ userId: string; contractId: number }[]> {
  return db
    .selectFrom('links')
    .select(['userId', 'contractId'])
    .where('contractId', '=', contractId)
    .execute();
}
