import type { CalendarDate } from '@city-gas/rules/calendar';
import { sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';

/** A shorter outage ends without any action by staff, so it opens no incident. */
const INCIDENT_FAILURE_COUNT = 3;

export function recordReconciliationSuccess(
  { db, now }: OperationContext,
  date: CalendarDate,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('reconciliations')
      .values({ date, completedAt: now })
      .onConflict((conflict) => conflict.column('date').doUpdateSet({ completedAt: now }))
      .execute();
    await transaction
      .updateTable('paymentIncidents')
      .set({ state: 'resolved', resolvedAt: now, version: sql`version + 1` })
      .where('unreconciledDate', '=', date)
      .where('state', '=', 'open')
      .execute();
  });
}

/** Opens one incident for `date` when its failures reach `INCIDENT_FAILURE_COUNT`. */
export function recordReconciliationFailure(
  { db, now }: OperationContext,
  date: CalendarDate,
): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    const { failureCount } = await transaction
      .insertInto('reconciliations')
      .values({ date, failureCount: 1 })
      .onConflict((conflict) =>
        conflict
          .column('date')
          .doUpdateSet({ failureCount: sql`reconciliations.failure_count + 1` }),
      )
      .returning('failureCount')
      .executeTakeFirstOrThrow();
    if (failureCount !== INCIDENT_FAILURE_COUNT) return;
    await transaction
      .insertInto('paymentIncidents')
      .values({ kind: 'reconciliationFailed', unreconciledDate: date, createdAt: now })
      .execute();
  });
}
