import { getSeoulDate } from '@city-gas/rules/calendar';
import { getQuietHoursEnd } from '@city-gas/rules/outbox';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { MessageLane } from '../../db/schema.ts';
import type { OperationContext } from '../../http/route-context.ts';
import type { Services } from '../../services.ts';
import { attemptDeliveries } from './attempt.ts';
import { type Batch, loadDeliveries, saveDeliveries } from './deliveries.ts';
import type { MessageDefinition } from './message-definition.ts';
import {
  claimBatches,
  type ClaimOptions,
  getNextAttemptTime,
  needsAnotherAttempt,
  requeueBatch,
} from './queue.ts';
import { renderDeliveries } from './render.ts';

/** `db` is the pool, so that a failed query of a definition does not abort `transaction`. */
interface SendContext extends OperationContext {
  transaction: Database;
  lane: MessageLane;
  definitions: MessageDefinition[];
}

async function prepareBatch(context: SendContext, batch: Batch) {
  const definition = context.definitions.find(({ type }) => type === batch.type);
  if (!definition) throw new Error(`No feature defines the message type "${batch.type}"`);
  const deliveries = await loadDeliveries(context.db, batch);
  return { deliveries, contents: await renderDeliveries(context, definition, deliveries) };
}

async function sendBatch(context: SendContext, batch: Batch): Promise<void> {
  const { services, transaction, lane, now } = context;
  const quietHoursEnd = lane === 'urgent' ? null : getQuietHoursEnd(now, services.settings.limits);
  if (quietHoursEnd) return requeueBatch(transaction, lane, batch, quietHoursEnd);

  const prepared = await prepareBatch(context, batch).catch((error: unknown) => {
    services.log.error({ err: error, type: batch.type }, 'Failed to prepare a message batch');
  });
  // A rollback would leave the batch at the head of its lane, where it would block the rest.
  if (!prepared) return requeueBatch(transaction, lane, batch, getNextAttemptTime(lane, 1, now));

  const { deliveries, contents } = prepared;
  await attemptDeliveries(context, deliveries, contents);
  await saveDeliveries(transaction, deliveries, now);

  const unfinished = deliveries.filter(needsAnotherAttempt);
  for (const [attemptCount, group] of Map.groupBy(unfinished, (item) => item.attemptCount)) {
    const nextBatch = {
      type: batch.type,
      messageIds: group.map((delivery) => delivery.messageId),
      tickets: group.flatMap((delivery) => delivery.tickets),
    };
    await requeueBatch(transaction, lane, nextBatch, getNextAttemptTime(lane, attemptCount, now));
  }
}

/** Claims and sends the next due batches of a lane. Returns `false` if none was due. */
export function sendNextBatches(
  services: Services,
  definitions: MessageDefinition[],
  options: ClaimOptions,
): Promise<boolean> {
  return services.db.transaction().execute(async (transaction) => {
    const now = services.clock.now();
    const batches = await claimBatches(transaction, options, now);
    if (batches.length === 0) return false;
    // Releases the claim of a worker whose host vanished without closing its connection.
    await sql`set local idle_in_transaction_session_timeout = '10min'`.execute(transaction);
    const context = { services, db: services.db, now, today: getSeoulDate(now) };
    for (const batch of batches) {
      await sendBatch({ ...context, transaction, lane: options.lane, definitions }, batch);
    }
    return true;
  });
}
