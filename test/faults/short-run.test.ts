import { expect, test } from 'vitest';
import { runFaults } from './run-faults.ts';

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
});
