import { expect } from 'vitest';
import { getRetentionCutoff } from '../../../apps/server/src/retention.ts';
import { test } from '../../support/server-test.ts';

test.for([
  ['idempotencyKeys', '2026-06-18T09:55', 1],
  ['idempotencyKeys', '2026-06-18T10:05', 0],
  ['rateLimits', '2026-06-16T09:55', 1],
  ['rateLimits', '2026-06-16T10:05', 0],
] as const)(
  '%s at %s holds %i rows of 2026-06-16T10:00',
  async ([table, time, expected], { server }) => {
    const { db } = server;
    const now = server.standIns.clock.now();
    const keyHash = Buffer.from('key');
    await db
      .insertInto('idempotencyKeys')
      .values({ keyHash, resultEncrypted: Buffer.from('result'), createdAt: now })
      .execute();
    await db.insertInto('rateLimits').values({ keyHash, attemptCount: 1, resetsAt: now }).execute();

    server.setSeoulTime(time);
    await server.runDueWork();

    expect(await db.selectFrom(table).select('keyHash').execute()).toHaveLength(expected);
  },
);

test('a leap day does not shorten a retention period', () => {
  const cutoff = getRetentionCutoff('complaint', '2028-02-29');

  expect(cutoff).toEqual(new Date('2025-02-28T00:00+09:00'));
});
