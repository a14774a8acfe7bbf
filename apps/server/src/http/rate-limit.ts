import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../db/connection.ts';
import { RequestError } from './request-error.ts';

export interface RateLimit {
  /** Names the action and its subject, such as `link:user:<id>`. */
  key: string;
  maxAttempts: number;
  windowSeconds: number;
}

const hashKey = (limit: RateLimit) => hash('sha256', limit.key, 'buffer');

/**
 * Counts an attempt against each limit in order, and throws `rateLimited` at the first one that is
 * exceeded. A refused attempt counts against none, so a burst of valid requests locks nobody out.
 * Call it from a route's `prepare` step: a rollback would undo the count.
 */
export async function consumeRateLimits(
  db: Database,
  limits: RateLimit[],
  now: Date,
): Promise<void> {
  for (const [index, limit] of limits.entries()) {
    const isExpired = sql`rate_limits.resets_at <= ${now}`;
    const { attemptCount, resetsAt } = await db
      .insertInto('rateLimits')
      .values({
        keyHash: hashKey(limit),
        attemptCount: 1,
        resetsAt: new Date(now.getTime() + limit.windowSeconds * 1000),
      })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          attemptCount: sql`case when ${isExpired} then 1 else rate_limits.attempt_count + 1 end`,
          resetsAt: sql`case when ${isExpired} then excluded.resets_at else rate_limits.resets_at end`,
        }),
      )
      .returning(['attemptCount', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (attemptCount > limit.maxAttempts) {
      await releaseRateLimits(db, limits.slice(0, index + 1));
      const retryAfterSeconds = Math.ceil((resetsAt.getTime() - now.getTime()) / 1000);
      throw new RequestError('rateLimited', { values: { retryAfterSeconds } });
    }
  }
}

/**
 * Undoes `consumeRateLimits` after a success, for limits that count failures only. Counting first
 * and releasing afterwards stops concurrent attempts from exceeding a limit.
 */
export async function releaseRateLimits(db: Database, limits: RateLimit[]): Promise<void> {
  // Locks in key order, so that two releases cannot deadlock.
  const keyHashes = db
    .selectFrom('rateLimits')
    .select('keyHash')
    .where('keyHash', 'in', limits.map(hashKey))
    .orderBy('keyHash')
    .forNoKeyUpdate();
  await db
    .updateTable('rateLimits')
    .set({ attemptCount: sql`greatest(attempt_count - 1, 0)` })
    .where('keyHash', 'in', keyHashes)
    .execute();
}
