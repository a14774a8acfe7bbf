import { endpoints } from '@city-gas/contract/catalog';
import type { Endpoint } from '@city-gas/contract/endpoint';
import type { Sample } from '../access/samples/list-samples.ts';
import { encodeSample, type RawRequest, type RequestHeaders } from '../access/send-request.ts';
import { VISIT_DATE } from '../support/visits.ts';
import { adaptSample, convertToJsonSchema, listBranches, listFields } from './schema-fields.ts';
import { malformedValues } from './values.ts';

/** Stands for the malformed value until the request is encoded, since the encoders would reject it. */
const PLACEHOLDER = 'MALFORMED_VALUE';

export interface FuzzCase {
  description: string;
  buildRequest(caller: RequestHeaders): RawRequest;
}

function insertPlaceholder(sample: Sample, path: string[]): Sample {
  const copy = structuredClone(sample);
  let parent = Object(copy);
  for (const [index, name] of path.entries()) {
    const childName = path[index + 1];
    if (childName === undefined) parent[name] = PLACEHOLDER;
    else parent[name] ??= childName === '0' ? [] : {};
    parent = parent[name];
  }
  return copy;
}

function encodeForUrl(json: string): string {
  const text: string = json.startsWith('"') ? JSON.parse(json) : json;
  return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

function createFieldCase(sample: Sample, path: string[], json: string): FuzzCase {
  return {
    description: `${path.join('.')} = ${json.slice(0, 40)} (${json.length} characters)`,
    buildRequest(caller) {
      const request = encodeSample(insertPlaceholder(sample, path), caller);
      return path[0] === 'body'
        ? {
            ...request,
            body: Buffer.from(String(request.body).replace(`"${PLACEHOLDER}"`, () => json)),
          }
        : { ...request, path: request.path.replace(PLACEHOLDER, () => encodeForUrl(json)) };
    },
  };
}

/** Returns the sample with one field replaced, for every field of the route's schemas and every value. */
export function listFieldCases(sample: Sample): FuzzCase[] {
  const endpoint: Endpoint = endpoints[sample.key];
  const cases: FuzzCase[] = [];
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = endpoint[part];
    if (typeof schema !== 'object') continue;
    for (const branch of listBranches(convertToJsonSchema(schema))) {
      const branchSample = { ...sample, [part]: adaptSample(branch, sample[part], VISIT_DATE) };
      for (const { path, boundaryValues } of listFields(branch, sample[part], [part])) {
        const values = [...boundaryValues, ...malformedValues];
        cases.push(...values.map((json) => createFieldCase(branchSample, path, json)));
      }
    }
  }
  return cases;
}
