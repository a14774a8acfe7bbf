import { runDueWork } from '../apps/server/src/worker.ts';
import type { DevContext } from './context.ts';

/** Returns a function that moves the clock, and resolves when the work that became due is done. */
export function createClockMover({ services, standIns: { clock } }: DevContext) {
  const { db } = services;
  let lastMoveRealTime = new Date();

  /** `npm run office` stamps bills with real time, which would make them history on a clock in the past. */
  async function restampCommandLineBills(issuedAt: Date): Promise<void> {
    const realTime = new Date();
    const importTimes = db
      .selectFrom('imports')
      .select('startedAt')
      .where((builder) => builder.between('startedAt', lastMoveRealTime, realTime));
    await db.updateTable('bills').set({ issuedAt }).where('issuedAt', 'in', importTimes).execute();
    lastMoveRealTime = realTime;
  }

  /** Otherwise a limit or a retry that was seconds away would wait for the clock to catch up. */
  async function cancelDelays(now: Date): Promise<void> {
    await db.deleteFrom('rateLimits').execute();
    await db.updateTable('messageBatches').set({ dueAt: now }).execute();
  }

  return async (targetTime: Date): Promise<void> => {
    const previousTime = clock.now();
    const isBackward = targetTime < previousTime;
    await restampCommandLineBills(isBackward ? targetTime : previousTime);
    if (isBackward) await cancelDelays(targetTime);
    // Stopped during the work, so that the caller's next request is not already past a cut-off.
    clock.freezeTime(targetTime);
    await runDueWork(services).finally(() => clock.setTime(targetTime));
  };
}
