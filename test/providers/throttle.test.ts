import { expect, onTestFinished, test, vi } from 'vitest';
import { createThrottle } from '../../apps/server/providers/throttle.ts';

test('concurrent callers start no faster than the rate', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const waitForCapacity = createThrottle(500);

  const startTimes = [100, 100, 50, 100].map(async (unitCount) => {
    await waitForCapacity(unitCount);
    return performance.now();
  });
  await vi.runAllTimersAsync();

  expect(await Promise.all(startTimes)).toEqual([0, 200, 400, 500]);
});
