import { errors } from '@city-gas/contract/catalog';
import type { ErrorCode, Problem } from '@city-gas/contract/types';
import type { RefusalValues } from '@city-gas/rules/verdict';
import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import pg from 'pg';
import { RequestError } from './request-error.ts';

function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(errors, text);
}

function convertValidationIssue(issue: FastifySchemaValidationError): RequestError {
  const { message = '', instancePath, params } = issue;
  const field = instancePath.slice(1).replaceAll('/', '.') || undefined;
  // `applyRule` reports a rule's reason as the issue's message, and its values as `params`.
  return isErrorCode(message)
    ? new RequestError(message, { field, values: params.params as RefusalValues | undefined })
    : new RequestError('invalidValue', { field, detail: message });
}

/** Another device can delete the account between a request's authentication and its insert. */
function isDeletedUserReference(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint === `${error.table}_user_id_fkey`;
}

export function getProblem(error: FastifyError | RequestError): Problem {
  if (error instanceof RequestError) return error.problem;
  const [issue] = error.validation ?? [];
  if (issue) return convertValidationIssue(issue).problem;
  if (error.statusCode === 413) return new RequestError('bodyTooLarge').problem;
  if (error.statusCode === 415) {
    const detail = 'Content-Type must be application/json, or application/octet-stream for a file.';
    return new RequestError('invalidRequest', { detail }).problem;
  }
  if (isDeletedUserReference(error)) return new RequestError('unauthenticated').problem;
  if (error.statusCode && error.statusCode < 500) {
    return new RequestError('invalidRequest', { detail: error.message }).problem;
  }
  return new RequestError('internalError').problem;
}

export function handleError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const problem = getProblem(error);
  if (problem.status >= 500) request.log.error({ err: error }, 'Request failed');
  const retryAfterSeconds = problem.values?.retryAfterSeconds;
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  return reply
    .status(problem.status)
    .type('application/problem+json')
    .send(JSON.stringify(problem));
}
