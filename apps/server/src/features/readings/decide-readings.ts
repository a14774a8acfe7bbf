import type { OfficeReading, ReadingDecision } from '@city-gas/contract/features/readings';
import { readingTransitions } from '@city-gas/rules/readings';
import { checkDecision } from '@city-gas/rules/state-machine';
import { acceptValue, refuseWith, type Verdict } from '@city-gas/rules/verdict';
import { RequestError } from '../../http/request-error.ts';
import type { OperationContext, RouteContext } from '../../http/route-context.ts';
import { enqueueMessage, listHouseholdRecipients } from '../outbox/enqueue.ts';
import { getReadingRow, serializeOfficeReading } from './queries.ts';

export async function decideReading(
  { db, now }: OperationContext,
  id: string,
  decision: ReadingDecision & { version: number },
): Promise<Verdict<'notFound' | 'versionConflict' | 'transitionNotAllowed', OfficeReading>> {
  const isRejection = decision.state === 'rejected';
  if (isRejection && !decision.rejectionReason) {
    throw new RequestError('required', { field: 'rejectionReason' });
  }
  const reading = await db
    .selectFrom('readings')
    .select(['contractId', 'state', 'version'])
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!reading) return refuseWith('notFound');
  const verdict = checkDecision(readingTransitions, reading, decision);
  if (!verdict.ok) return verdict;

  const version = reading.version + 1;
  await db
    .updateTable('readings')
    .set({
      state: decision.state,
      rejectionReason: isRejection ? decision.rejectionReason : null,
      version,
      decidedAt: now,
    })
    .where('id', '=', id)
    .execute();
  if (isRejection) {
    await enqueueMessage(db, await listHouseholdRecipients(db, reading.contractId), {
      type: 'readingRejected',
      refId: id,
      occurrence: String(version),
      now,
    });
  }
  return acceptValue(serializeOfficeReading(await getReadingRow(db, id)));
}

export async function decideReadings(context: RouteContext<'PATCH /office/readings'>) {
  const { items: targets, ...decision } = context.body;
  const items: OfficeReading[] = [];
  const skippedIds: string[] = [];
  // Locking in ID order prevents a deadlock between two overlapping batches.
  for (const { id, version } of targets.toSorted((left, right) =>
    left.id.localeCompare(right.id),
  )) {
    const verdict = await decideReading(context, id, { ...decision, version });
    if (verdict.ok) items.push(verdict.value);
    else skippedIds.push(id);
  }
  return { items, skippedIds };
}
