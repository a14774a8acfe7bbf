import { maxHeaderSize } from 'node:http';
import * as fc from 'fast-check';
import type { Scenario } from '../access/restorable-scenario.ts';
import type { Sample } from '../access/samples/list-samples.ts';
import { type RawRequest, sendRawRequest } from '../access/send-request.ts';
import { type FuzzCase, listFieldCases } from './field-cases.ts';
import { listTransportCases } from './transport-cases.ts';

export const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

/** Returns at most `maxCount` field and transport cases. `seed` decides which, and their order. */
export async function selectCases(
  sample: Sample,
  seed: number,
  maxCount: number,
): Promise<FuzzCase[]> {
  const cases = [...listFieldCases(sample), ...listTransportCases(sample)];
  const length = Math.min(maxCount, cases.length);
  const selection = fc.shuffledSubarray(cases, { minLength: length, maxLength: length });
  const [selectedCases = []] = await fc.sample(selection, { seed, numRuns: 1 });
  return selectedCases;
}

/** The server closes the connection of an oversized request, which can overtake its response. */
function isExpectedDisconnect({ path, body }: RawRequest, error: NodeJS.ErrnoException): boolean {
  const isOversized = path.length > maxHeaderSize || (body?.length ?? 0) > DEFAULT_MAX_BODY_BYTES;
  return isOversized && (error.code === 'EPIPE' || error.code === 'ECONNRESET');
}

/** Returns what is wrong with the server's answer, or `undefined` if nothing is. */
async function findFault(scenario: Scenario, request: RawRequest): Promise<string | undefined> {
  const response = await sendRawRequest(scenario.server.url, request).catch(
    (error: Error) => error,
  );
  if (response instanceof Error) {
    return isExpectedDisconnect(request, response) ? undefined : response.message;
  }
  const { status, contentType } = response;
  // Otherwise a version conflict or a rate limit would keep the next case from the route's logic.
  if (status === 429 || (status < 400 && request.method !== 'GET')) await scenario.restoreRows();
  if (status === 429) return findFault(scenario, request);
  // Node's HTTP parser sends the 431, before any route is chosen.
  const isRefusal =
    status === 431 || (status < 500 && contentType.startsWith('application/problem+json'));
  return status < 400 || isRefusal ? undefined : `${status} ${contentType}`;
}

/** Sends `cases` as the route's authorized caller, and returns a line for each fault. */
export async function runCases(
  scenario: Scenario,
  { key }: Sample,
  cases: FuzzCase[],
): Promise<string[]> {
  const faults: string[] = [];
  for (const fuzzCase of cases) {
    const fault = await findFault(
      scenario,
      fuzzCase.buildRequest(scenario.getAuthorizedCaller(key)),
    );
    if (fault) faults.push(`${key} with ${fuzzCase.description}: ${fault}`);
  }
  return faults;
}
