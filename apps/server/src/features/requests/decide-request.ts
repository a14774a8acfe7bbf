import type { OfficeRequestDetail } from '@city-gas/contract/features/requests';
import { isReplyRequired, isRequestOpen, requestTransitions } from '@city-gas/rules/requests';
import { checkDecision } from '@city-gas/rules/state-machine';
import { createNotFoundError, enforceVerdict, RequestError } from '../../http/request-error.ts';
import type { OperationContext, RouteContext } from '../../http/route-context.ts';
import { payOutCredit } from '../ledger/credit.ts';
import { enqueueMessage } from '../outbox/enqueue.ts';
import { lockReadings, saveReading } from '../readings/save-reading.ts';
import { getOfficeRequestDetail, type RequestRow, selectRequests } from './queries.ts';

async function payRefund({ db, now }: OperationContext, request: RequestRow): Promise<void> {
  const { id, contractId, amountKrw } = request;
  if (amountKrw === null) throw new Error(`Refund claim ${id} has no amount_krw`);
  await payOutCredit(db, { contractId, amountKrw, reference: id, now });
}

/** Makes the reviewed value the accepted reading of its window, so the next window starts from it. */
async function acceptReviewedReading(
  context: OperationContext,
  request: RequestRow,
): Promise<void> {
  const { id, contractId, userId, meterNo, readingValue, previousValue, windowStart, windowEnd } =
    request;
  if (readingValue === null || windowStart === null || windowEnd === null) {
    throw new Error(`Meter review ${id} has no reading_value or no window`);
  }
  await lockReadings(context.db, contractId);
  await saveReading(context, {
    contractId,
    userId,
    windowStart,
    windowEnd,
    meterNo,
    value: readingValue,
    previousValue,
    isUnusual: false,
    photoId: null,
    state: 'accepted',
    submittedAt: request.createdAt,
    decidedAt: context.now,
  });
}

export async function decideRequest(
  context: RouteContext<'PATCH /office/requests/:id'>,
): Promise<OfficeRequestDetail> {
  const { db, now, params, body: decision } = context;
  // With the version check, this lock lets only one of two concurrent decisions pay a refund.
  const request = await selectRequests(db)
    .where('requests.id', '=', params.id)
    .forUpdate('requests')
    .executeTakeFirstOrThrow(createNotFoundError);
  const { id, kind, userId, contractId } = request;
  const { state, reply } = decision;
  enforceVerdict(checkDecision(requestTransitions, request, decision));
  if (isReplyRequired(state) && !reply) throw new RequestError('required', { field: 'reply' });

  if (state === 'done' && kind === 'refund') await payRefund(context, request);
  if (state === 'done' && kind === 'meterReview') await acceptReviewedReading(context, request);
  await db
    .updateTable('requests')
    .set({ state, reply, hasUnseenUpdate: true, version: request.version + 1, updatedAt: now })
    .where('id', '=', id)
    .execute();
  if (userId && !isRequestOpen(state)) {
    await enqueueMessage(db, [{ userId, contractId }], { type: 'requestDecided', refId: id, now });
  }
  return getOfficeRequestDetail(context, id);
}
