import { endpoints } from '@city-gas/contract/catalog';
import type { Endpoint } from '@city-gas/contract/endpoint';
import { expect } from 'vitest';
import { listSamples } from '../access/samples/list-samples.ts';
import { test } from '../access/scenario-test.ts';
import { encodeSample, sendRawRequest } from '../access/send-request.ts';
import { DEFAULT_MAX_BODY_BYTES, runCases, selectCases } from './run-cases.ts';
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

test.for(['POST /files', 'POST /office/imports/files/:kind'])(
  'no malformed or enormous file makes %s fail or hang',
  { timeout: 180_000 },
  async (routeKey, { scenario }) => {
    const [upload] = listSamples(scenario.ids).filter(({ key }) => key === routeKey);

    expect(await runCases(scenario, upload, listFileCases(upload))).toEqual([]);
  },
);

test('every route refuses a body over its limit before receiving it', async ({ scenario }) => {
  for (const sample of listSamples(scenario.ids).filter(({ body }) => body !== undefined)) {
    const { maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: Endpoint = endpoints[sample.key];
    const request = encodeSample(sample, {
      ...scenario.getAuthorizedCaller(sample.key),
      'content-length': String(maxBodyBytes + 1),
      // The body is never sent, so the connection cannot be reused.
      connection: 'close',
    });

    const { status } = await sendRawRequest(scenario.server.url, { ...request, body: undefined });

    expect.soft(status, sample.key).toBe(413);
  }
});
