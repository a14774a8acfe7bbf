import type { RefusalValues } from '@city-gas/rules/verdict';
import type { z } from 'zod';
import type { endpoints, errors } from './catalog.ts';

export type Endpoints = typeof endpoints;
export type EndpointKey = keyof Endpoints;
export type ErrorCode = keyof typeof errors;

/** An `application/problem+json` body. */
export interface Problem {
  status: number;
  code: ErrorCode;
  title: string;
  detail?: string;
  /** The request field at fault, such as `payerName`. */
  field?: string;
  values?: RefusalValues;
}

export type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to the endpoint `Key`. */
export type RequestOf<Key extends EndpointKey> = {
  [Part in keyof Endpoints[Key] & RequestPart]: Endpoints[Key][Part] extends z.ZodType
    ? z.input<Endpoints[Key][Part]>
    : Blob | ArrayBuffer;
};

/** What a client receives from the endpoint `Key`. */
export type ResponseOf<Key extends EndpointKey> = Endpoints[Key]['response'] extends z.ZodType
  ? z.output<Endpoints[Key]['response']>
  : ArrayBuffer;
