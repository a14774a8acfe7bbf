import { Readable } from 'node:stream';
import { endpoints } from '@city-gas/contract/catalog';
import type { Endpoint } from '@city-gas/contract/endpoint';
import type { EndpointKey } from '@city-gas/contract/types';
import type { Database } from '../db/connection.ts';
import { appendAuditEntry } from './audit.ts';
import type { Caller } from './authenticate.ts';
import { getIdempotencyRecord, type ReplayableResult } from './idempotency.ts';
import { visitStrings } from './json-walk.ts';
import { RequestError } from './request-error.ts';
import type { HttpContext } from './route-context.ts';

export type UntypedContext = HttpContext &
  Caller & { params?: unknown; query?: unknown; body?: unknown };

export interface RouteSteps<Context = UntypedContext, Prepared = unknown, Result = unknown> {
  /**
   * Runs before the transaction, and not at all for a replayed request. It is for slow work (provider
   * calls, password hashing) and for writes that must survive a refusal (attempt counters).
   */
  prepare?(context: Context): Promise<Prepared>;
  handle(context: Context, prepared: Prepared): Result | Promise<Result>;
}

/** PostgreSQL cannot store a NUL character, and UTF-8 cannot encode a lone surrogate. */
function assertStorableText(text: string, field: string): void {
  if (text.includes('\0') || !text.isWellFormed()) {
    throw new RequestError('invalidValue', {
      field,
      detail: 'The text contains a NUL character or a lone surrogate.',
    });
  }
}

function replayResult({ reply }: HttpContext, { response, setCookie }: ReplayableResult): unknown {
  if (setCookie) reply.header('set-cookie', setCookie);
  return response;
}

export async function executeRoute(
  key: EndpointKey,
  steps: RouteSteps,
  context: UntypedContext,
): Promise<unknown> {
  const endpoint: Endpoint = endpoints[key];
  const { services, request, now, actor } = context;
  if (endpoint.body === 'binary' && !(context.body instanceof Readable)) {
    throw new RequestError('invalidRequest', {
      detail: 'Content-Type must be application/octet-stream.',
    });
  }
  // Only the declared parts have been validated, and so have a bounded depth.
  const input = [
    endpoint.params && context.params,
    endpoint.query && context.query,
    typeof endpoint.body === 'object' && context.body,
  ];
  visitStrings(input, assertStorableText);

  async function handleAndAudit(db: Database, prepared: unknown): Promise<unknown> {
    const response = await steps.handle({ ...context, db }, prepared);
    if (actor && endpoint.isAudited !== false) {
      const data = [input, endpoint.response === 'file' ? null : response];
      await appendAuditEntry(db, {
        actor,
        ip: request.ip,
        now,
        action: key,
        target: request.url,
        data,
      });
    }
    return response;
  }

  if (key.startsWith('GET ')) return handleAndAudit(services.db, await steps.prepare?.(context));

  const record = getIdempotencyRecord(request, context, services.cipher);
  const earlierResult = await record?.findResult(services.db);
  if (earlierResult) return replayResult(context, earlierResult);
  const prepared = await steps.prepare?.(context);

  return services.db.transaction().execute(async (transaction) => {
    await record?.acquireLock(transaction);
    // A duplicate of this request may have committed while `prepare` ran.
    const concurrentResult = await record?.findResult(transaction);
    if (concurrentResult) return replayResult(context, concurrentResult);
    const response = await handleAndAudit(transaction, prepared);
    const setCookie = context.reply.getHeader('set-cookie');
    await record?.saveResult(transaction, { response, setCookie }, now);
    return response;
  });
}
