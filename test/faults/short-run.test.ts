import { expect, test } from 'vitest';
import { runFaults } from './run-faults.ts';

test('every check holds after a short run under faults', { timeout: 300_000 }, async () => {
  const results = await runFaults({ seed: 1, paymentCount: 200, shouldWaitForScheduler: false });

  expect(Object.values(results).flatMap((result) => result.violations)).toEqual([]);
});
