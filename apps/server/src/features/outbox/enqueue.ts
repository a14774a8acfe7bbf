import type { Language } from '@city-gas/rules/languages';
import type { MessageType } from '@city-gas/rules/reminders';
import type { Database } from '../../db/connection.ts';

/** A recipient gets one message for each combination of `type`, `refId` and `occurrence`. */
export interface NewMessage {
  type: MessageType;
  refId: string;
  /** Distinguishes repeats for one reference, such as each change of a booking. */
  occurrence?: string;
  now: Date;
}

type Recipient =
  | { userId: string; contractId: number | null }
  | { phone: string; language: Language };

/** A phone recipient gets an urgent text, which ignores preferences and quiet hours. */
export async function enqueueMessage(
  db: Database,
  recipients: Recipient[],
  { now, ...message }: NewMessage,
): Promise<void> {
  if (recipients.length === 0) return;
  await db
    .insertInto('messages')
    .values(
      recipients.map((recipient) => ({ ...recipient, ...message, createdAt: now, dueAt: now })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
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
