import { getEarliestSchedulableDueDate } from '@city-gas/rules/auto-debit';
import type { OperationContext } from '../../http/route-context.ts';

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
    .where('dueDate', '>=', getEarliestSchedulableDueDate(context.today))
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
