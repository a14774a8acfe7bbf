import { setTimeout } from 'node:timers/promises';
import { getSeoulDate } from '@city-gas/rules/calendar';
import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { connectDatabase } from './db/connection.ts';
import type { MessageLane } from './db/schema.ts';
import type { Sweep } from './feature.ts';
import { features } from './features.ts';
import type { ClaimOptions } from './features/outbox/queue.ts';
import { sendNextBatches } from './features/outbox/send-batches.ts';
import { reminders } from './features/reminders/feature.ts';
import { enqueueNextRange } from './features/reminders/ranges.ts';
import type { Services } from './services.ts';

const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
const definitions = features.flatMap((feature) => feature.messages ?? []);

/** Each lane has its own loops, so that a code or a safety page never waits behind reminders. */
const lanes: { lane: MessageLane; loopCount: number; pollIntervalMs: number }[] = [
  { lane: 'urgent', loopCount: 2, pollIntervalMs: 250 },
  { lane: 'event', loopCount: 1, pollIntervalMs: 1000 },
  { lane: 'bulk', loopCount: 3, pollIntervalMs: 2000 },
];

/** Must exceed the number of send loops: each holds one connection and borrows a second. */
const POOL_SIZE = 10;
const FAST_SWEEP_INTERVAL_MS = 5000;
const cronOfInterval = { minute: '* * * * *', hour: '0 * * * *' };

export interface Worker {
  /** Takes no more work, and resolves when the work in hand is finished. */
  stop(): Promise<void>;
}

function runSweep(services: Services, sweep: Sweep): Promise<void> {
  const now = services.clock.now();
  return sweep.run({ services, db: services.db, now, today: getSeoulDate(now) });
}

/**
 * Returns `false` if the lane had no work. Reminders are enqueued only when no bulk batch is due, so
 * that a run loads the database at the senders' rate and not all at once.
 */
export async function runLaneStep(services: Services, options: ClaimOptions): Promise<boolean> {
  if (await sendNextBatches(services, definitions, options)) return true;
  return options.lane === 'bulk' && enqueueNextRange(services, reminders, options.onLocked);
}

/** Runs every sweep once, then sends every message that is due. */
export async function runDueWork(services: Services): Promise<void> {
  for (const sweep of sweeps) await runSweep(services, sweep);
  for (const { lane } of lanes) {
    let hasMoreWork = true;
    while (hasMoreWork) hasMoreWork = await runLaneStep(services, { lane, onLocked: 'wait' });
  }
}

interface Loop {
  name: string;
  intervalMs: number;
  /** Resolves to `true` to run again without waiting for `intervalMs`. */
  runStep(): Promise<boolean | void>;
}

async function runLoop(loop: Loop, signal: AbortSignal, log: Logger): Promise<void> {
  while (!signal.aborted) {
    const hasMoreWork = await loop.runStep().catch((error: unknown) => {
      log.error({ err: error, loop: loop.name }, 'Worker step failed');
    });
    // An abort rejects the timer, and the loop's condition then ends it.
    if (!hasMoreWork) await setTimeout(loop.intervalMs, undefined, { signal }).catch(() => {});
  }
}

function listLoops(services: Services): Loop[] {
  const sendLoops = lanes.flatMap(({ lane, loopCount, pollIntervalMs }) =>
    Array.from({ length: loopCount }, () => ({
      name: `send-${lane}`,
      intervalMs: pollIntervalMs,
      runStep: () => runLaneStep(services, { lane, onLocked: 'skip' }),
    })),
  );
  // Cron resolves minutes, so every worker runs the five-second sweeps itself.
  const sweepLoops = sweeps
    .filter((sweep) => sweep.interval === 'fiveSeconds')
    .map((sweep) => ({
      name: sweep.name,
      intervalMs: FAST_SWEEP_INTERVAL_MS,
      runStep: () => runSweep(services, sweep),
    }));
  return [...sendLoops, ...sweepLoops];
}

/** Runs each minute and hour sweep on one worker at a time, and once at start to catch up. */
async function startScheduler(services: Services): Promise<PgBoss> {
  const boss = new PgBoss({ connectionString: services.settings.databaseUrl, max: 2 });
  boss.on('error', (error) => services.log.warn({ reason: error.message }, 'Job queue error'));
  await boss.start();
  for (const sweep of sweeps) {
    if (sweep.interval === 'fiveSeconds') continue;
    await boss.createQueue(sweep.name, { policy: 'exclusive', heartbeatSeconds: 30 });
    await boss.schedule(sweep.name, cronOfInterval[sweep.interval]);
    await boss.send(sweep.name);
    await boss.work(sweep.name, { pollingIntervalSeconds: 10 }, () =>
      runSweep(services, sweep).catch((error: unknown) => {
        services.log.error({ err: error, sweep: sweep.name }, 'Sweep failed');
        throw error;
      }),
    );
  }
  return boss;
}

export async function startWorker(sharedServices: Services): Promise<Worker> {
  const { settings, log } = sharedServices;
  // The loops have their own pool, so that neither requests nor slow sweeps can delay a code.
  const connection = connectDatabase({
    databaseUrl: settings.databaseUrl,
    poolSize: POOL_SIZE,
    onConnectionError: (error) => log.warn({ reason: error.message }, 'Database connection lost'),
  });
  const boss = await startScheduler(sharedServices);
  const stopController = new AbortController();
  const runningLoops = listLoops({ ...sharedServices, ...connection }).map((loop) =>
    runLoop(loop, stopController.signal, log),
  );
  return {
    async stop() {
      stopController.abort();
      await Promise.all([...runningLoops, boss.stop({ graceful: true })]);
      await connection.pool.end();
    },
  };
}
