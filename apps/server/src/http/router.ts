import { endpoints } from '@city-gas/contract/catalog';
import { type Endpoint, splitEndpointKey } from '@city-gas/contract/endpoint';
import type { EndpointKey } from '@city-gas/contract/types';
import { getSeoulDate } from '@city-gas/rules/calendar';
import { create as createContentDisposition } from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { Services } from '../services.ts';
import { authenticateCaller, type Caller } from './authenticate.ts';
import { executeRoute, type RouteSteps, type UntypedContext } from './execute-route.ts';
import { buildRouteSchema } from './openapi.ts';
import type {
  FileResult,
  HttpContext,
  ParsedInput,
  RedirectResult,
  RouteContext,
  RouteResult,
} from './route-context.ts';
import { getBearerTokenHash } from './tokens.ts';

type Handler<Context, Result> = (context: Context) => Result | Promise<Result>;

export type HotReadContext<Key extends EndpointKey> = HttpContext &
  ParsedInput<Key> & { tokenHash: Buffer };

export interface Router {
  /**
   * Implements an endpoint of the contract. The router validates the input, authenticates the caller,
   * writes the audit log, and runs a write in one idempotent transaction.
   */
  add<Key extends EndpointKey, Prepared = undefined>(
    key: Key,
    implementation:
      | Handler<RouteContext<Key>, NoInfer<RouteResult<Key>>>
      | RouteSteps<RouteContext<Key>, Prepared, NoInfer<RouteResult<Key>>>,
  ): void;
  /** Implements a household read whose own `HouseholdQuery` checks the token and the link. */
  addHotRead<Key extends EndpointKey & `GET /customers/:no/${string}`>(
    key: Key,
    handle: Handler<HotReadContext<Key>, NoInfer<RouteResult<Key>>>,
  ): void;
}

function getRouteOptions(key: EndpointKey): Omit<RouteOptions, 'handler'> {
  const endpoint: Endpoint = endpoints[key];
  const { method, path } = splitEndpointKey(key);
  return {
    method,
    url: path,
    bodyLimit: endpoint.maxBodyBytes,
    schema: buildRouteSchema(endpoint),
    config: { hasBinaryBody: endpoint.body === 'binary' },
  };
}

function sendResult(endpoint: Endpoint, reply: FastifyReply, result: unknown): FastifyReply {
  if (endpoint.response === 'redirect')
    return reply.redirect((result as RedirectResult).location, 303);
  if (endpoint.response !== 'file') return reply.send(result);
  const { contentType, fileName, content } = result as FileResult;
  return reply
    .type(contentType)
    .header('content-disposition', createContentDisposition(fileName))
    .send(content);
}

export function createRouter(app: FastifyInstance, services: Services): Router {
  const callers = new WeakMap<FastifyRequest, Caller>();

  // Fastify has validated the request against the endpoint's schemas, which justifies the casts below.
  function createContext(
    request: FastifyRequest,
    reply: FastifyReply,
    caller?: Caller,
  ): UntypedContext {
    const now = services.clock.now();
    const { params, query, body } = request;
    reply.header('cache-control', 'no-store');
    return {
      services,
      db: services.db,
      now,
      today: getSeoulDate(now),
      request,
      reply,
      params,
      query,
      body,
      ...caller,
    };
  }

  return {
    add(key, implementation) {
      const endpoint: Endpoint = endpoints[key];
      const steps =
        typeof implementation === 'function' ? { handle: implementation } : implementation;
      app.route({
        ...getRouteOptions(key),
        // Runs before the body is read, so an unauthenticated caller cannot make the server parse it.
        async onRequest(request) {
          const attempt = { request, services, now: services.clock.now() };
          callers.set(request, await authenticateCaller(endpoint.access, attempt));
        },
        async handler(request, reply) {
          const context = createContext(request, reply, callers.get(request));
          return sendResult(endpoint, reply, await executeRoute(key, steps as RouteSteps, context));
        },
      });
    },
    addHotRead(key, handle) {
      app.route({
        ...getRouteOptions(key),
        handler(request, reply) {
          const context = createContext(request, reply, { tokenHash: getBearerTokenHash(request) });
          return handle(context as HotReadContext<typeof key>);
        },
      });
    },
  };
}
