import { ApiError, buildPath, createApiClient } from '@city-gas/contract/client';
import { splitEndpointKey } from '@city-gas/contract/endpoint';
import type { EndpointKey, RequestOf } from '@city-gas/contract/types';

export type ReadKey = Extract<EndpointKey, `GET ${string}`>;
export type WriteKey = Exclude<EndpointKey, ReadKey>;

/** Calls the console's own origin, so the browser attaches the session cookie. */
export const callApi = createApiClient({});

export function isUnauthenticated(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthenticated';
}

/** Whether the server refused the request, as opposed to failing or not answering. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}

/** Returns the URL of a read, for the browser to load as an image or a download. */
export function buildUrl<Key extends ReadKey>(
  key: Key,
  { params }: RequestOf<Key> & { params: Record<string, string>; query?: never },
): string {
  return buildPath(splitEndpointKey(key).path, params);
}
