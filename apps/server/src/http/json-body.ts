import { MAX_JSON_BATCH_ROW_COUNT } from '@city-gas/rules/imports';
import type { FastifyInstance } from 'fastify';
import { RequestError } from './request-error.ts';

const MAX_DEPTH = 16;
/** The longest array in the contract. */
const MAX_ITEM_COUNT = MAX_JSON_BATCH_ROW_COUNT;
/** Unicode's Stream-Safe Text Format allows 30. Normalizing a run takes time quadratic in its length. */
const EXCESSIVE_COMBINING_MARKS = /[\p{M}\p{Grapheme_Extend}]{31}/u;

/** Finds what would be expensive to validate. zod, for one, reports every invalid item of an array. */
function findExcess(value: unknown, path: string[]): RequestError | undefined {
  const createError = (detail: string) =>
    new RequestError('invalidValue', { field: path.join('.') || undefined, detail });
  if (typeof value === 'string' && EXCESSIVE_COMBINING_MARKS.test(value)) {
    return createError('The text has more than 30 consecutive combining marks.');
  }
  if (typeof value !== 'object' || value === null) return undefined;
  if (path.length >= MAX_DEPTH) return createError(`The nesting exceeds ${MAX_DEPTH} levels.`);
  const itemCount = Array.isArray(value) ? value.length : Object.keys(value).length;
  if (itemCount > MAX_ITEM_COUNT) return createError(`It has more than ${MAX_ITEM_COUNT} items.`);
  for (const [name, item] of Object.entries(value)) {
    const error = findExcess(item, [...path, name]);
    if (error) return error;
  }
  return undefined;
}

export function registerJsonParser(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Many HTTP clients send this content type on every request, with or without a body.
      if (text === '') return done(null, undefined);
      return parseJson(request, text, (error, body: unknown) =>
        done(error ?? findExcess(body, []) ?? null, body),
      );
    },
  );
}
