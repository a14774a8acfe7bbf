import { expect } from 'vitest';
import { listSamples } from '../access/samples/list-samples.ts';
import { test } from '../access/scenario-test.ts';
import { runCases, selectCases } from './run-cases.ts';
import { listFileCases } from './transport-cases.ts';

const CASES_PER_ROUTE = 12;

test.for(['public', 'account', 'number', 'item', 'office'] as const)(
  'no malformed request makes a route of the %s group fail or hang',
  { timeout: 180_000 },
  async (group, { scenario }) => {
    for (const [seed, sample] of listSamples(scenario.ids, [group]).entries()) {
      const cases = await selectCases(sample, seed, CASES_PER_ROUTE);
      expect.soft(await runCases(scenario, sample, cases)).toEqual([]);
    }
  },
);

test('no malformed or enormous picture makes an upload fail or hang', async ({ scenario }) => {
  const [upload] = listSamples(scenario.ids).filter(({ key }) => key === 'POST /files');

  expect(await runCases(scenario, upload, listFileCases(upload))).toEqual([]);
});
