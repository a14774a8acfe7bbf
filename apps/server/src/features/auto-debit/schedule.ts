import { getEarliestSchedulableDueDate } from '@city-gas/rules/auto-debit';
import type { CalendarDate } from '@city-gas/rules/calendar';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { OperationContext } from '../../http/route-context.ts';

/** The advisory lock that activations and cancellations share, and that `blockMandateChanges` takes. */
const lockKey = sql`hashtext('auto-debit'), 0`;

/**
 * Waits for the activations and cancellations in progress, and delays later ones until `transaction`
 * ends. Call it before locking any bill.
 */
export async function blockMandateChanges(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${lockKey})`.execute(transaction);
}

/** Whether a debit can be scheduled for a row of `bills`. */
export function buildSchedulableCondition(today: CalendarDate): RawBuilder<boolean> {
  return sql`(
    bills.paid_krw < bills.amount_krw
    and bills.due_date >= ${getEarliestSchedulableDueDate(today)}
    and exists (select from auto_debits where contract_id = bills.contract_id and state = 'active')
    and not exists (select from payment_bills where bill_id = bills.id and is_pending)
  )`;
}

/** Locks in ID order, as starting a payment does, so that the two can neither race nor deadlock. */
async function lockUnpaidBills({ db }: OperationContext, contractId: number): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${lockKey})`.execute(db);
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
    .where(buildSchedulableCondition(context.today))
    .execute();
}

/**
 * Makes a contract's scheduled bills payable again. One whose due date has come may have been debited,
 * so it stays scheduled until its result arrives, and the customer cannot pay it twice.
 */
export async function releaseDebits(context: OperationContext, contractId: number): Promise<void> {
  const { db, today } = context;
  await lockUnpaidBills(context, contractId);
  await db
    .updateTable('bills')
    .set({ isDebitScheduled: false })
    .where('contractId', '=', contractId)
    .where('isDebitScheduled', '=', true)
    .where('dueDate', '>=', getEarliestSchedulableDueDate(today))
    .execute();
}
