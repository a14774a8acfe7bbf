import { errors } from '@city-gas/contract/catalog';
import type { ErrorCode, Problem } from '@city-gas/contract/types';
import type { Verdict } from '@city-gas/rules/verdict';

/** The one way to refuse a request. Throwing it rolls back the request's transaction. */
export class RequestError extends Error {
  readonly problem: Problem;

  constructor(
    code: ErrorCode,
    details: Pick<Problem, 'field' | 'values' | 'detail'> = {},
    options?: ErrorOptions,
  ) {
    super(errors[code].title, options);
    this.name = 'RequestError';
    this.problem = { code, ...errors[code], ...details };
  }
}

/** Returns the value of a rule's verdict, or throws its refusal as an error on `field`. */
export function enforceVerdict<Value>(verdict: Verdict<ErrorCode, Value>, field?: string): Value {
  if (verdict.ok) return verdict.value;
  throw new RequestError(verdict.reason, { field, values: verdict.values });
}

/** An error factory for Kysely's `executeTakeFirstOrThrow`. */
export function createNotFoundError(): RequestError {
  return new RequestError('notFound');
}

/** A rejection handler that reports a provider's failure to the client as a retryable 503. */
export function throwServiceUnavailable(cause: unknown): never {
  throw new RequestError('serviceUnavailable', {}, { cause });
}
