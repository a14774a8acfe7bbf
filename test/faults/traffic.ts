import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';
import { billingClerkSteps } from './actors/billing-clerk.ts';
import { customerSteps } from './actors/customer.ts';
import { deskStaffSteps } from './actors/desk-staff.ts';
import { reportSmell } from './actors/smell-reporter.ts';
import type { RunContext, RunSize, Step } from './context.ts';
import { deliverCallback } from './injectors/callbacks.ts';
import { processFaultSteps } from './injectors/processes.ts';
import { listOutageSteps, type ProviderName } from './injectors/providers.ts';
import { incrementCount } from './journal.ts';
import { createRandom } from './random.ts';

const TRAFFIC_TIMEOUT_MS = 60 * 60_000;
const MAX_UNEXPECTED_ERROR_COUNT = 100;

interface Loop {
  /** One round runs each of these once, in random order. */
  steps: Step[];
  /** Each step is preceded by a random pause of up to this length. */
  maxPauseMs: number;
}

/** With its loop's pauses, about one business minute passes in each second. */
async function advanceClock({ cluster }: RunContext): Promise<void> {
  cluster.clock.advanceTime(0.25);
}

function listLoops({ cluster }: RunContext, concurrency: number): Loop[] {
  const providerNames = Object.keys(cluster.providers) as ProviderName[];
  return [
    ...Array.from({ length: concurrency }, () => ({ steps: customerSteps, maxPauseMs: 0 })),
    ...Array.from({ length: concurrency }, () => ({ steps: [deliverCallback], maxPauseMs: 300 })),
    { steps: billingClerkSteps, maxPauseMs: 2000 },
    { steps: deskStaffSteps, maxPauseMs: 1000 },
    { steps: [reportSmell], maxPauseMs: 2000 },
    { steps: [advanceClock], maxPauseMs: 500 },
    { steps: processFaultSteps, maxPauseMs: 4000 },
    ...providerNames.map((name) => ({ steps: listOutageSteps(name), maxPauseMs: 6000 })),
  ];
}

/** Runs until `paymentCount` payments have started and every actor and injector has run a round. */
export async function runTraffic(context: RunContext, seed: number, size: RunSize) {
  const { paymentCount, concurrency } = size;
  const { journal } = context;
  const loops = listLoops(context, concurrency);
  const loopsInFirstRound = new Set(loops);
  const timeoutSignal = AbortSignal.timeout(TRAFFIC_TIMEOUT_MS);
  let errorCount = 0;

  const isComplete = () => loopsInFirstRound.size === 0 && journal.payments.size >= paymentCount;
  const shouldStop = () =>
    isComplete() || timeoutSignal.aborted || errorCount >= MAX_UNEXPECTED_ERROR_COUNT;

  async function runLoop(loop: Loop, loopIndex: number): Promise<void> {
    const random = createRandom(`${seed} loop ${loopIndex}`);
    while (true) {
      for (const runStep of random.pickItems(loop.steps)) {
        await setTimeout(random.drawInteger(0, loop.maxPauseMs));
        if (shouldStop()) return;
        await runStep({ ...context, random }).catch((error: unknown) => {
          errorCount += 1;
          incrementCount(journal.unexpectedErrors, inspect(error, { depth: 0 }));
        });
      }
      loopsInFirstRound.delete(loop);
    }
  }

  await Promise.all(loops.map(runLoop));
  if (!isComplete()) {
    const message = `Traffic stopped early, at ${journal.payments.size} of ${paymentCount} payments`;
    incrementCount(journal.unexpectedErrors, message);
  }
}
