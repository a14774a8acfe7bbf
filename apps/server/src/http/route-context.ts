import type { Readable } from 'node:stream';
import type { EndpointKey, Endpoints, RequestPart } from '@city-gas/contract/types';
import type { CalendarDate } from '@city-gas/rules/calendar';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Database } from '../db/connection.ts';
import type { Services } from '../services.ts';
import type { HouseholdCaller, OfficeCaller, UserCaller } from './authenticate.ts';

/** What a unit of business logic needs, whether a route or a sweep runs it. */
export interface OperationContext {
  services: Services;
  /** In the `handle` step of a write, the request's transaction. Otherwise the pool. */
  db: Database;
  now: Date;
  today: CalendarDate;
}

export interface HttpContext extends OperationContext {
  request: FastifyRequest;
  reply: FastifyReply;
}

export type ParsedInput<Key extends EndpointKey> = {
  [Part in keyof Endpoints[Key] & RequestPart]: Endpoints[Key][Part] extends z.ZodType
    ? z.output<Endpoints[Key][Part]>
    : Readable;
};

interface CustomerCallers {
  public: unknown;
  user: UserCaller;
  household: HouseholdCaller;
}

type CallerOf<Access> = Access extends keyof CustomerCallers
  ? CustomerCallers[Access]
  : OfficeCaller;

export type RouteContext<Key extends EndpointKey> = HttpContext &
  ParsedInput<Key> &
  CallerOf<Endpoints[Key]['access']>;

export interface FileResult {
  fileName: string;
  contentType: string;
  content: Buffer | Readable;
}

export interface RedirectResult {
  location: string;
}

interface RawResults {
  file: FileResult;
  redirect: RedirectResult;
}

type ResultOfResponse<Response> = Response extends keyof RawResults
  ? RawResults[Response]
  : z.output<Response>;

export type RouteResult<Key extends EndpointKey> = ResultOfResponse<Endpoints[Key]['response']>;
