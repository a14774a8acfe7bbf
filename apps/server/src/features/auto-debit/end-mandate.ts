import { liveAutoDebitStates } from '@city-gas/rules/auto-debit';
import type { OperationContext } from '../../http/route-context.ts';
import { releaseDebits } from './schedule.ts';

/** Cancels the contract's applied or active mandate, if it has one, and releases its bills. */
export async function endMandate(context: OperationContext, contractId: number): Promise<void> {
  await context.db
    .updateTable('autoDebits')
    .set((eb) => ({ state: 'cancelled', version: eb('version', '+', 1), updatedAt: context.now }))
    .where('contractId', '=', contractId)
    .where('state', 'in', liveAutoDebitStates)
    .execute();
  await releaseDebits(context, contractId);
}
