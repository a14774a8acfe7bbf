import { getSeoulDate } from '@city-gas/rules/calendar';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';
import type { Services } from '../../services.ts';
import { enqueueBulkMessages } from '../outbox/enqueue.ts';
import type { ClaimOptions } from '../outbox/queue.ts';
import type { Reminder } from './reminder.ts';

export const CONTRACTS_PER_RANGE = 10_000;

/** Queues every range of contracts for `reminder`. A range that is queued already keeps its position. */
export async function scheduleReminder(
  { db, now }: OperationContext,
  { type }: Reminder,
): Promise<void> {
  await sql`
    insert into reminder_ranges (type, first_contract_id, last_contract_id, created_at)
    select ${type}, first_id, first_id + ${CONTRACTS_PER_RANGE} - 1, ${now}
    from generate_series(0, (select coalesce(max(id), 0) from contracts), ${CONTRACTS_PER_RANGE}) as first_id
    on conflict do nothing`.execute(db);
}

/** If the worker dies before `transaction` commits, the rollback returns the range to the queue. */
function claimRange(transaction: Database, onLocked: ClaimOptions['onLocked']) {
  const oldestRange = transaction
    .selectFrom('reminderRanges')
    .select(['type', 'firstContractId'])
    .orderBy('createdAt')
    .orderBy('firstContractId')
    .orderBy('type')
    .limit(1)
    .forUpdate()
    .$if(onLocked === 'skip', (query) => query.skipLocked());
  return transaction
    .deleteFrom('reminderRanges')
    .where(sql<boolean>`(type, first_contract_id) = ${oldestRange}`)
    .returningAll()
    .executeTakeFirst();
}

/** Enqueues the messages of the oldest queued range. Returns `false` if no range was queued. */
export function enqueueNextRange(
  services: Services,
  reminders: Reminder[],
  onLocked: ClaimOptions['onLocked'],
): Promise<boolean> {
  return services.db.transaction().execute(async (db) => {
    const range = await claimRange(db, onLocked);
    if (!range) return false;
    const reminder = reminders.find(({ type }) => type === range.type);
    if (!reminder) throw new Error(`No reminder has the type "${range.type}"`);
    const now = services.clock.now();
    const recipients = reminder.selectRecipients(
      { services, db, now, today: getSeoulDate(now) },
      range,
      await services.holidayCache.getHolidays(db),
    );
    await enqueueBulkMessages(db, recipients, { type: reminder.type, now });
    return true;
  });
}
