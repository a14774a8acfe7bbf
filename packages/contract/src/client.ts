import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from 'axios';
import { splitEndpointKey } from './endpoint.ts';
// Type-only, so that client bundles contain neither the schemas nor zod.
import type { EndpointKey, Problem, RequestOf, ResponseOf } from './types.ts';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The server answered with a problem. Timeouts and network failures reject with an `AxiosError`. */
export class ApiError extends Error {
  readonly status: Problem['status'];
  readonly code: Problem['code'];
  readonly field: Problem['field'];
  readonly values: Problem['values'];

  constructor(problem: Problem) {
    super(problem.detail ?? problem.title);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
    this.field = problem.field;
    this.values = problem.values;
  }
}

export interface CallOptions extends Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'onUploadProgress'
> {
  idempotencyKey?: string;
  /** Required for endpoints that respond with a file. */
  responseType?: 'arraybuffer';
}

export type CallArguments<Key extends EndpointKey> = keyof RequestOf<Key> extends never
  ? [request?: CallOptions]
  : [request: RequestOf<Key> & CallOptions];

export type ApiClient = <Key extends EndpointKey>(
  key: Key,
  ...callArguments: CallArguments<Key>
) => Promise<ResponseOf<Key>>;

export interface ClientOptions extends CreateAxiosDefaults {
  getToken?: () => string | null | undefined;
}

interface UntypedRequest extends CallOptions {
  params?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

export function buildPath(pattern: string, params: UntypedRequest['params'] = {}): string {
  return pattern.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

function readProblem(response: AxiosResponse<unknown> | undefined): Problem | undefined {
  const contentType = response?.headers['content-type'];
  if (typeof contentType !== 'string' || !contentType.startsWith('application/problem+json'))
    return undefined;
  if (response?.config.responseType !== 'arraybuffer') return response?.data as Problem;
  return JSON.parse(new TextDecoder().decode(response.data as ArrayBuffer)) as Problem;
}

export function createApiClient({ getToken, ...axiosDefaults }: ClientOptions): ApiClient {
  const http = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    ...axiosDefaults,
  });
  http.interceptors.request.use((config) => {
    const token = getToken?.();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  });
  http.interceptors.response.use(null, (error: unknown) => {
    const problem = axios.isAxiosError(error) ? readProblem(error.response) : undefined;
    throw problem ? new ApiError(problem) : error;
  });

  return async (key, ...[request]) => {
    const { params, query, body, idempotencyKey, ...options } = (request ?? {}) as UntypedRequest;
    const { method, path } = splitEndpointKey(key);
    const isBinary =
      body instanceof Blob || body instanceof ArrayBuffer || ArrayBuffer.isView(body);
    const bodyType = isBinary ? 'application/octet-stream' : 'application/json';
    const response = await http.request({
      ...options,
      method,
      url: buildPath(path, params),
      params: query,
      data: body,
      // `false` stops axios from adding a default Content-Type to a request with no body.
      headers: {
        'Content-Type': body === undefined ? false : bodyType,
        'Idempotency-Key': idempotencyKey,
      },
    });
    return response.data;
  };
}
