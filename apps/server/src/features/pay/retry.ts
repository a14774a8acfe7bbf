const RETRY_DELAY_MS = 30_000;
const CONCURRENT_CALL_COUNT = 20;

/** Shorter than the sweep interval, so that the next sweep makes the retry. */
export function getRetryTime(now: Date): Date {
  return new Date(now.getTime() + RETRY_DELAY_MS);
}

/**
 * Claims and processes batches until none is left. `processItem` returns whether it succeeded. A
 * batch with no success means that the gateway is down, so the rest waits for the next sweep.
 */
export async function processDueItems<Item>(
  claimBatch: (batchSize: number) => Promise<Item[]>,
  processItem: (item: Item) => Promise<boolean>,
): Promise<void> {
  let outcomes: boolean[];
  do {
    const items = await claimBatch(CONCURRENT_CALL_COUNT);
    outcomes = await Promise.all(items.map(processItem));
  } while (outcomes.includes(true));
}
