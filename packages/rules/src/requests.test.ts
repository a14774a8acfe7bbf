import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { instalmentCounts, splitIntoInstalments } from './requests.ts';

test('instalments add up to the pledged amount', async () => {
  const amount = fc.integer({ min: 1, max: 50_000_000 });
  await fc.assert(
    fc.property(amount, fc.constantFrom(...instalmentCounts), (amountKrw, count) => {
      const { firstKrw, laterKrw } = splitIntoInstalments(amountKrw, count);
      expect(firstKrw + laterKrw * (count - 1)).toBe(amountKrw);
    }),
    { seed: 1 },
  );
});
