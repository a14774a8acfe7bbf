import type { Holidays } from '@city-gas/rules/calendar';
import type { Expression } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';
import { type BulkMessage, enqueueBulkMessages } from '../outbox/enqueue.ts';
import type { MessageDefinition } from '../outbox/message-definition.ts';

/** A message that is caused by the date and not by an event. */
export interface Reminder extends MessageDefinition {
  /** Selects everyone for whom the reminder is due, whether or not they have had it. */
  selectRecipients(context: OperationContext, holidays: Holidays): Expression<BulkMessage>;
}

export async function scheduleReminder(
  context: OperationContext,
  reminder: Reminder,
): Promise<void> {
  const { services, db, now } = context;
  const recipients = reminder.selectRecipients(
    context,
    await services.holidayCache.getHolidays(db),
  );
  await enqueueBulkMessages(db, recipients, { type: reminder.type, now });
}
