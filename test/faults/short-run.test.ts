import { expect, test } from 'vitest';
import { runFaults } from './run-faults.ts';

/** A check would pass vacuously if one of these were 0. */
const REQUIRED_FIGURES = [
  'charges at the gateway',
  'bookings',
  'readings',
  'identifiers traced to their contracts',
  'Home and Bills replies matched to their requests',
  'due messages derived from their causes',
];

test('every check holds after a short run under faults', { timeout: 300_000 }, async () => {
  await using resources = new AsyncDisposableStack();

  const results = await runFaults(resources, {
    seed: 1,
    paymentCount: 200,
    concurrency: 16,
    paymentsPerFault: 20,
    shouldWaitForScheduler: false,
  });

  expect(Object.values(results).flatMap((result) => result.violations)).toEqual([]);
  const figures = Object.assign({}, ...Object.values(results).map((result) => result.figures));
  for (const name of REQUIRED_FIGURES) expect(figures[name], name).toBeGreaterThan(0);
});
