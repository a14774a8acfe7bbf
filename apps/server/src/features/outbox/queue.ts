import { MAX_ATTEMPT_COUNT } from '@city-gas/rules/outbox';
import type { MessageType } from '@city-gas/rules/reminders';
import { sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { MessageLane } from '../../db/schema.ts';
import type { Batch, Delivery, Ticket } from './deliveries.ts';

const MAX_BACKOFF_SECONDS = 3600;

/** A bulk row is a full batch. The other lanes have a row for each event, so they claim many. */
const laneOptions: Record<MessageLane, { rowLimit: number; backoffSeconds: number }> = {
  urgent: { rowLimit: 100, backoffSeconds: 5 },
  event: { rowLimit: 100, backoffSeconds: 60 },
  bulk: { rowLimit: 1, backoffSeconds: 60 },
};

export interface ClaimOptions {
  lane: MessageLane;
  /** What to do about a batch that another worker is sending. */
  onLocked: 'skip' | 'wait';
}

/**
 * Removes the oldest due rows from the queue, and merges them into one batch for each type. If the
 * worker dies before `transaction` commits, the rollback returns them to the queue.
 */
export async function claimBatches(
  transaction: Database,
  { lane, onLocked }: ClaimOptions,
  now: Date,
): Promise<Batch[]> {
  const dueRowIds = transaction
    .selectFrom('messageBatches')
    .select('id')
    .where('lane', '=', lane)
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('id')
    .limit(laneOptions[lane].rowLimit)
    .forUpdate()
    .$if(onLocked === 'skip', (query) => query.skipLocked());
  const rows = await transaction
    .deleteFrom('messageBatches')
    .where(sql<boolean>`id = any(array${dueRowIds})`)
    .returning([
      sql<MessageType>`type`.as('type'),
      sql<number[]>`to_json(message_ids)`.as('messageIds'),
      sql<Ticket[]>`tickets`.as('tickets'),
    ])
    .execute();
  return [...Map.groupBy(rows, (row) => row.type)].map(([type, group]) => ({
    type,
    messageIds: group.flatMap((row) => row.messageIds),
    tickets: group.flatMap((row) => row.tickets),
  }));
}

export async function requeueBatch(
  db: Database,
  lane: MessageLane,
  batch: Batch,
  dueAt: Date,
): Promise<void> {
  await db
    .insertInto('messageBatches')
    .values({ ...batch, tickets: JSON.stringify(batch.tickets), lane, dueAt })
    .execute();
}

export function getNextAttemptTime(lane: MessageLane, attemptCount: number, now: Date): Date {
  const backoffSeconds = laneOptions[lane].backoffSeconds * 2 ** (attemptCount - 1);
  return new Date(now.getTime() + Math.min(backoffSeconds, MAX_BACKOFF_SECONDS) * 1000);
}

export function needsAnotherAttempt({ attemptCount, tickets, statuses }: Delivery): boolean {
  if (attemptCount >= MAX_ATTEMPT_COUNT) return false;
  return tickets.length > 0 || Object.values(statuses).includes('retrying');
}
