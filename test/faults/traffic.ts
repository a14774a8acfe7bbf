import { setTimeout } from 'node:timers/promises';
import { inspect } from 'node:util';
import { billingClerkSteps } from './actors/billing-clerk.ts';
import { readInBurst } from './actors/burst-reader.ts';
import { customerSteps } from './actors/customer.ts';
import { deskStaffSteps } from './actors/desk-staff.ts';
import { reportSmell } from './actors/smell-reporter.ts';
import type { RunContext, RunSize, Step } from './context.ts';
import { deliverCallback } from './injectors/callbacks.ts';
import { processFaultSteps } from './injectors/processes.ts';
import { listOutageSteps, type ProviderName } from './injectors/providers.ts';
import { incrementCount } from './journal.ts';
import { createRandom, type Random } from './random.ts';

const TRAFFIC_TIMEOUT_MS = 60 * 60_000;
const MAX_UNEXPECTED_ERROR_COUNT = 100;
const POLL_INTERVAL_MS = 20;
const CLOCK_STEP_MINUTES = 0.25;

interface Loop {
  /** One round runs each of these once, in random order. */
  steps: Step[];
  /** The mean pause before a step. Counting payments keeps the mix the same on a slow machine. */
  pausePaymentCount: number;
}

async function advanceClock({ cluster }: RunContext): Promise<void> {
  cluster.clock.advanceTime(CLOCK_STEP_MINUTES);
}

function listLoops({ cluster }: RunContext, { concurrency, paymentsPerFault }: RunSize): Loop[] {
  const outageLoops = (Object.keys(cluster.providers) as ProviderName[]).map((name) => ({
    steps: listOutageSteps(name),
    pausePaymentCount: paymentsPerFault,
  }));
  const customerLoop = { steps: customerSteps, pausePaymentCount: 0 };
  const callbackLoop = { steps: [deliverCallback], pausePaymentCount: concurrency / 4 };
  return [
    ...Array.from({ length: concurrency }, () => [customerLoop, callbackLoop]).flat(),
    ...outageLoops,
    { steps: processFaultSteps, pausePaymentCount: paymentsPerFault },
    { steps: billingClerkSteps, pausePaymentCount: paymentsPerFault },
    { steps: [readInBurst], pausePaymentCount: paymentsPerFault / 2 },
    { steps: deskStaffSteps, pausePaymentCount: 20 },
    { steps: [reportSmell], pausePaymentCount: 20 },
    { steps: [advanceClock], pausePaymentCount: 5 },
  ];
}

/** Runs until `paymentCount` payments have started and every actor and injector has run a round. */
export async function runTraffic(context: RunContext, seed: number, size: RunSize) {
  const { paymentCount } = size;
  const { journal } = context;
  const loops = listLoops(context, size);
  const loopsInFirstRound = new Set(loops);
  const timeoutSignal = AbortSignal.timeout(TRAFFIC_TIMEOUT_MS);
  let errorCount = 0;

  const isComplete = () => loopsInFirstRound.size === 0 && journal.payments.size >= paymentCount;
  const shouldStop = () =>
    isComplete() || timeoutSignal.aborted || errorCount >= MAX_UNEXPECTED_ERROR_COUNT;

  async function pauseLoop(loop: Loop, random: Random): Promise<void> {
    let targetCount = journal.payments.size + random.drawInteger(0, 2 * loop.pausePaymentCount);
    // The bills can run out after `paymentCount`, and a first round must still finish.
    if (loopsInFirstRound.has(loop)) targetCount = Math.min(targetCount, paymentCount);
    while (journal.payments.size < targetCount && !shouldStop()) await setTimeout(POLL_INTERVAL_MS);
  }

  async function runLoop(loop: Loop, loopIndex: number): Promise<void> {
    const random = createRandom(`${seed} loop ${loopIndex}`);
    while (true) {
      for (const runStep of random.pickItems(loop.steps)) {
        await pauseLoop(loop, random);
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
