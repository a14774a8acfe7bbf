import { endpoints } from '@city-gas/contract/catalog';
import type { Endpoint } from '@city-gas/contract/endpoint';
import type { Sample } from '../access/samples/list-samples.ts';
import { encodeSample, type RequestHeaders } from '../access/send-request.ts';
import type { FuzzCase } from './field-cases.ts';
import { malformedFiles } from './files.ts';

interface RequestChange {
  headers?: RequestHeaders;
  body?: Buffer;
  pathSuffix?: string;
}

const contentTypes = [
  'application/json; charset=utf-16',
  'application/octet-stream',
  'application/x-www-form-urlencoded',
  'multipart/form-data; boundary=',
  'text/plain',
  ';',
];

const jsonBodies = ['', '{', 'null', '0', '""', '[]', '{}', '\0', '\ufeff{}', '['.repeat(60_000)];

const headerSets: RequestHeaders[] = [
  { 'idempotency-key': '' },
  { 'idempotency-key': 'ÿ'.repeat(255) },
  { 'idempotency-key': 'k'.repeat(10_000) },
  { authorization: `Bearer ${'ÿ'.repeat(5000)}` },
  { cookie: 'staff_session=%00%E0%A4%A; =; ;' },
  { 'content-encoding': 'gzip', range: 'bytes=9-1', 'x-forwarded-for': 'ÿ' },
];

function listChanges({ body, maxBodyBytes }: Endpoint): [string, RequestChange][] {
  const headers = { 'content-type': 'application/json' };
  const changes: [string, RequestChange][] = [
    ['repeated query fields', { pathSuffix: '&limit=1&limit=2&cursor[]=1&__proto__=%00&%ff=%' }],
    ['bytes that are not UTF-8', { headers, body: Buffer.from('22fffe22', 'hex') }],
    ['a body of 100 KB', { headers, body: Buffer.alloc(100_000, ' ') }],
  ];
  for (const type of contentTypes) {
    changes.push([type, { headers: { 'content-type': type }, body: Buffer.from('a=1') }]);
  }
  for (const json of jsonBodies) {
    changes.push([
      `the body ${JSON.stringify(json.slice(0, 9))}`,
      { headers, body: Buffer.from(json) },
    ]);
  }
  for (const headerSet of headerSets) {
    changes.push([JSON.stringify(headerSet).slice(0, 40), { headers: headerSet }]);
  }
  if (typeof body === 'object' && maxBodyBytes) {
    const rows = `{"rows":[${'0,'.repeat(maxBodyBytes / 2 - 10)}0]}`;
    changes.push(['an array that fills the body', { headers, body: Buffer.from(rows) }]);
  }
  return changes;
}

function createCase(sample: Sample, description: string, change: RequestChange): FuzzCase {
  return {
    description,
    buildRequest(caller) {
      const { method, path, headers, body } = encodeSample(sample, caller);
      return {
        method,
        path: path + (change.pathSuffix ?? ''),
        headers: { ...headers, ...change.headers },
        body: change.body ?? body,
      };
    },
  };
}

/** Returns the sample with malformed headers, or with its whole body replaced. */
export function listTransportCases(sample: Sample): FuzzCase[] {
  return listChanges(endpoints[sample.key]).map(([name, change]) =>
    createCase(sample, name, change),
  );
}

export function listFileCases(sample: Sample): FuzzCase[] {
  if (!(sample.body instanceof ArrayBuffer)) return [];
  const workbookSample = { ...sample, query: { ...sample.query, fileName: 'bills.xlsx' } };
  return Object.entries(malformedFiles).flatMap(([name, body]) => [
    createCase(sample, name, { body }),
    createCase(workbookSample, `${name}, named .xlsx`, { body }),
  ]);
}
