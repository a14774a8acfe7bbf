import { autoDebitTransitions } from '@city-gas/rules/auto-debit';
import { hasContractEnded } from '@city-gas/rules/contracts';
import { checkDecision } from '@city-gas/rules/state-machine';
import { createNotFoundError, enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { RouteContext } from '../../http/route-context.ts';
import { enqueueMessage, listHouseholdRecipients } from '../outbox/enqueue.ts';
import { endMandate } from './end-mandate.ts';
import { selectMandates } from './queries.ts';
import { scheduleDebits } from './schedule.ts';

export async function decideMandate(
  context: RouteContext<'PATCH /office/auto-debits/:id'>,
): Promise<void> {
  const { db, now, today, params, body } = context;
  const mandate = await selectMandates(db)
    .select('endsOn')
    .where('autoDebits.id', '=', params.id)
    .forUpdate('autoDebits')
    .executeTakeFirstOrThrow(createNotFoundError);
  enforceVerdict(checkDecision(autoDebitTransitions, mandate, body));
  if (body.state === 'cancelled') return endMandate(context, mandate.contractId);

  const isActivated = body.state === 'active';
  if (isActivated && hasContractEnded(mandate, today)) throw new RequestError('contractEnded');
  if (!isActivated && !body.rejectionReason) {
    throw new RequestError('required', { field: 'rejectionReason' });
  }
  await db
    .updateTable('autoDebits')
    .set({
      state: body.state,
      rejectionReason: isActivated ? null : body.rejectionReason,
      version: mandate.version + 1,
      updatedAt: now,
    })
    .where('id', '=', mandate.id)
    .execute();
  if (isActivated) await scheduleDebits(context, mandate.contractId);
  await enqueueMessage(db, await listHouseholdRecipients(db, mandate.contractId), {
    type: isActivated ? 'autoDebitActivated' : 'autoDebitRejected',
    refId: mandate.id,
    now,
  });
}
