import { type Selectable, sql } from 'kysely';
import type { Database } from '../../db/connection.ts';
import type { DB } from '../../db/schema.ts';
import type { OperationContext } from '../../http/route-context.ts';
import { releaseFiles } from '../files/attach-files.ts';

type NewReading = Omit<Selectable<DB['readings']>, 'id' | 'version' | 'rejectionReason'>;

/**
 * Blocks other submissions for the contract, and staff decisions on its readings, until the
 * transaction ends. The contract is locked too because a first submission has no row to lock.
 */
export async function lockReadings(db: Database, contractId: number): Promise<void> {
  await db
    .selectFrom('contracts')
    .select('id')
    .where('id', '=', contractId)
    .forNoKeyUpdate()
    .execute();
  await db
    .selectFrom('readings')
    .select('id')
    .where('contractId', '=', contractId)
    .where('state', '=', 'submitted')
    .orderBy('id')
    .forUpdate()
    .execute();
}

/** Stores a window's reading, replacing any earlier one, and returns its ID. Call `lockReadings` first. */
export async function saveReading(context: OperationContext, reading: NewReading): Promise<string> {
  const { db } = context;
  const replaced = await db
    .selectFrom('readings')
    .select('photoId')
    .where('contractId', '=', reading.contractId)
    .where('windowStart', '=', reading.windowStart)
    .executeTakeFirst();
  const { id } = await db
    .insertInto('readings')
    .values(reading)
    .onConflict((conflict) =>
      conflict
        .columns(['contractId', 'windowStart'])
        .doUpdateSet({ ...reading, rejectionReason: null, version: sql`readings.version + 1` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (replaced?.photoId && replaced.photoId !== reading.photoId) {
    await releaseFiles(context, [replaced.photoId]);
  }
  return id;
}
