import { maxHeaderSize, request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { buildPath } from '@city-gas/contract/client';
import { splitEndpointKey } from '@city-gas/contract/endpoint';
import type { Sample } from './samples/list-samples.ts';

const RESPONSE_TIMEOUT_MS = 30_000;

export type RequestHeaders = Record<string, string>;

export interface RawRequest {
  method: string;
  path: string;
  headers: RequestHeaders;
  body?: Buffer;
}

export interface RawResponse {
  status: number;
  contentType: string;
  text: string;
}

export function encodeSample(
  { key, params, query = {}, body }: Sample,
  credentials: RequestHeaders,
): RawRequest {
  const { method, path: pattern } = splitEndpointKey(key);
  const pairs = Object.entries(query).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  const path = `${buildPath(pattern, params)}?${pairs.join('&')}`;
  if (body === undefined) return { method, path, headers: credentials };
  const isBinary = body instanceof ArrayBuffer;
  return {
    method,
    path,
    headers: {
      ...credentials,
      'content-type': isBinary ? 'application/octet-stream' : 'application/json',
    },
    body: isBinary ? Buffer.from(body) : Buffer.from(JSON.stringify(body)),
  };
}

/** Unlike `fetch`, this sends `path` and `headers` exactly as given. */
export function sendRawRequest(
  serverUrl: string,
  { body, ...options }: RawRequest,
): Promise<RawResponse> {
  return new Promise((resolve, reject) => {
    // The server drops the connection after an oversized URL, so it must not be reused.
    const agent = options.path.length > maxHeaderSize ? false : undefined;
    const request = createRequest(serverUrl, { ...options, agent, timeout: RESPONSE_TIMEOUT_MS });
    if (body) request.setHeader('content-length', body.length);
    request.on('timeout', () =>
      request.destroy(new Error(`No response in ${RESPONSE_TIMEOUT_MS} ms`)),
    );
    request.on('error', reject);
    request.on('response', (response) => {
      const { statusCode: status = 0, headers } = response;
      const contentType = headers['content-type'] ?? '';
      text(response).then((content) => resolve({ status, contentType, text: content }), reject);
    });
    request.end(body);
  });
}
