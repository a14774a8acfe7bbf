import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { inspect, isDeepStrictEqual } from 'node:util';
import {
  type ApiClient,
  ApiError,
  type CallOptions,
  type ClientOptions,
  createApiClient,
} from '@city-gas/contract/client';
import type { EndpointKey, ErrorCode } from '@city-gas/contract/types';
import type { RunContext } from './context.ts';
import { incrementCount } from './journal.ts';

const LOST_REPLY_PROBABILITY = 0.04;
const ABORT_PROBABILITY = 0.04;
const MAX_ABORT_DELAY_MS = 40;
const RETRY_DELAY_MS = 200;
const RETRY_TIMEOUT_MS = 180_000;

type ClientContext = Pick<RunContext, 'cluster' | 'journal' | 'random'>;
type UntypedClient = (key: EndpointKey, request?: CallOptions) => Promise<unknown>;

/** Picks a running server, as a load balancer would. Throws if there is none. */
export function pickServerUrl({ cluster, random }: ClientContext): string {
  return random.pickItem(cluster.servers.filter((server) => server.isRunning())).getUrl();
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && error.code !== 'requestInProgress';
}

/** Resolves to `undefined` if `request` is refused with one of `expectedCodes`. */
export function allowRefusal<Reply>(request: Promise<Reply>, ...expectedCodes: ErrorCode[]) {
  return request.catch((error: unknown) => {
    if (isRefusal(error) && expectedCodes.includes(error.code)) return undefined;
    throw error;
  });
}

/**
 * A client on an unreliable network: it aborts some writes in flight and loses the replies to others.
 * Like the app, it retries with the same idempotency key until it gets a reply or a refusal.
 */
export function createUnreliableClient(
  context: ClientContext,
  { onReply, ...options }: ClientOptions & { onReply?: (reply: unknown) => void },
): ApiClient {
  const { journal, random } = context;

  async function sendRequest(key: EndpointKey, request: CallOptions) {
    const api = createApiClient({
      ...options,
      baseURL: pickServerUrl(context),
      proxy: false,
      timeout: RETRY_TIMEOUT_MS,
      // The return from the gateway's page redirects to the app's URL scheme.
      maxRedirects: 0,
      validateStatus: (status) => status < 400,
    }) as UntypedClient;
    const reply = await api(key, request);
    onReply?.(reply);
    return reply;
  }

  async function retryRequest(key: EndpointKey, request: CallOptions = {}) {
    const deadline = performance.now() + RETRY_TIMEOUT_MS;
    while (true) {
      try {
        return await sendRequest(key, request);
      } catch (error) {
        if (isRefusal(error)) throw error;
        if (performance.now() > deadline) {
          throw new Error(`${key} got no reply in ${RETRY_TIMEOUT_MS} ms`, { cause: error });
        }
        await setTimeout(RETRY_DELAY_MS);
      }
    }
  }

  async function sendWrite(key: EndpointKey, request: CallOptions) {
    if (random.drawBoolean(ABORT_PROBABILITY)) {
      const signal = AbortSignal.timeout(random.drawInteger(1, MAX_ABORT_DELAY_MS));
      await sendRequest(key, { ...request, signal }).catch(() => {
        if (signal.aborted) incrementCount(journal.faultCounts, 'write aborted in flight');
      });
    }
    const reply = await retryRequest(key, request);
    if (random.drawBoolean(LOST_REPLY_PROBABILITY)) {
      incrementCount(journal.faultCounts, 'write retried after a lost reply');
      const replay = await retryRequest(key, request).catch(String);
      if (!isDeepStrictEqual(replay, reply)) {
        journal.replayMismatches.push(`The retry of ${key} got ${inspect(replay)}`);
      }
    }
    return reply;
  }

  const client: UntypedClient = (key, request) =>
    key.startsWith('GET ')
      ? retryRequest(key, request)
      : sendWrite(key, { ...request, idempotencyKey: randomUUID() });
  return client as ApiClient;
}
