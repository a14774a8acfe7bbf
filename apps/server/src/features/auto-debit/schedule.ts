import { getEarliestSchedulableDueDate, getInFlightDueDates } from '@city-gas/rules/auto-debit';
import type { CalendarDate } from '@city-gas/rules/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { OperationContext } from '../../http/route-context.ts';

/**
 * Builds the SQL value of `is_debit_scheduled` for a new bill. `tableAlias` names a relation with the
 * columns `contract_id` and `due_date`. A corrected bill keeps its value, or a bounced debit would be
 * scheduled again.
 */
export function buildDebitCondition(tableAlias: string, today: CalendarDate): RawBuilder<boolean> {
  const bill = sql.table(tableAlias);
  return sql`(
    ${bill}.due_date >= ${sql.lit(getEarliestSchedulableDueDate(today))} and exists (
      select from auto_debits
      where auto_debits.contract_id = ${bill}.contract_id and auto_debits.state = 'active'
    ))`;
}

/** Locks in ID order, as starting a payment does, so that the two can neither race nor deadlock. */
async function lockUnpaidBills({ db }: OperationContext, contractId: number): Promise<void> {
  await db
    .selectFrom('bills')
    .select('id')
    .where('contractId', '=', contractId)
    .whereRef('paidKrw', '<', 'amountKrw')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Schedules the unpaid bills of a contract whose mandate has just become active. */
export async function scheduleDebits(context: OperationContext, contractId: number): Promise<void> {
  await lockUnpaidBills(context, contractId);
  await context.db
    .updateTable('bills')
    .set({ isDebitScheduled: true })
    .where('contractId', '=', contractId)
    .whereRef('paidKrw', '<', 'amountKrw')
    .where(buildDebitCondition('bills', context.today))
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('paymentBills')
            .select('billId')
            .whereRef('billId', '=', 'bills.id')
            .where('isPending', '=', true),
        ),
      ),
    )
    .execute();
}

/**
 * Makes a contract's scheduled bills payable again. A bill whose debit is with the bank stays
 * scheduled until its result arrives, so that the customer does not pay it twice.
 */
export async function releaseDebits(context: OperationContext, contractId: number): Promise<void> {
  const { services, db, today } = context;
  const inFlight = getInFlightDueDates(today, await services.holidayCache.getHolidays(db));
  await lockUnpaidBills(context, contractId);
  await db
    .updateTable('bills')
    .set({ isDebitScheduled: false })
    .where('contractId', '=', contractId)
    .where('isDebitScheduled', '=', true)
    .where((eb) => eb.not(eb.between('dueDate', inFlight.start, inFlight.end)))
    .execute();
}
