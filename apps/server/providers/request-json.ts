export interface ProviderConnection {
  /** With no trailing slash. */
  baseUrl: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
}

export interface JsonRequest {
  path: string;
  headers?: Record<string, string>;
  /** The request is a POST if it has a body, and a GET otherwise. */
  body?: unknown;
}

export interface JsonResponse {
  status: number;
  /** `undefined` if the response is not JSON, such as a load balancer's error page. */
  body: unknown;
}

/** Sends one request and never retries it: only the caller knows whether a repeat is safe. */
export async function requestJson(
  { baseUrl, timeoutMs }: ProviderConnection,
  { path, headers, body }: JsonRequest,
): Promise<JsonResponse> {
  const response = await fetch(`${baseUrl}${path}`, {
    ...(body !== undefined && { method: 'POST', body: JSON.stringify(body) }),
    headers: { accept: 'application/json', 'content-type': 'application/json', ...headers },
    // A redirect would send a customer's password or message to a host that nobody configured.
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const text = await response.text();
  try {
    return { status: response.status, body: JSON.parse(text) };
  } catch {
    return { status: response.status, body: undefined };
  }
}
