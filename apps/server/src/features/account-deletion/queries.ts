import type { DeletionFacts } from '@city-gas/contract/features/account-deletion';
import { liveAutoDebitStates } from '@city-gas/rules/auto-debit';
import { openRequestStates } from '@city-gas/rules/requests';
import { openVisitStates } from '@city-gas/rules/visits';
import type { OperationContext } from '../../http/route-context.ts';

export function getDeletionFacts({
  db,
  today,
  userId,
}: OperationContext & { userId: string }): Promise<DeletionFacts> {
  const count = db.fn.countAll<number>().as('count');
  return db
    .selectNoFrom([
      db
        .selectFrom('payments')
        .select(count)
        .where('userId', '=', userId)
        .where('status', '=', 'pending')
        .as('pendingPaymentCount'),
      db
        .selectFrom('visits')
        .select(count)
        .where('userId', '=', userId)
        .where('state', 'in', openVisitStates)
        .where('date', '>=', today)
        .as('upcomingVisitCount'),
      db
        .selectFrom('autoDebits')
        .select(count)
        .where('userId', '=', userId)
        .where('state', 'in', liveAutoDebitStates)
        .as('liveMandateCount'),
      db
        .selectFrom('requests')
        .select(count)
        .where('userId', '=', userId)
        .where('state', 'in', openRequestStates)
        .as('openRequestCount'),
    ])
    .$castTo<DeletionFacts>()
    .executeTakeFirstOrThrow();
}
