import { parsePhone } from '@city-gas/rules/identifiers';
import { z } from 'zod';

export type ReadVariable = <Value>(name: string, schema: z.ZodType<Value>) => Value;

/**
 * Runs `build` with a reader of `environment`, then throws one error that names every invalid
 * variable. An empty variable counts as unset. The error never quotes a value, which may be a secret.
 */
export function readEnvironment<Result>(
  environment: NodeJS.ProcessEnv,
  build: (read: ReadVariable) => Result,
): Result {
  const problems: string[] = [];
  const result = build(<Value>(name: string, schema: z.ZodType<Value>) => {
    const input = environment[name] || undefined;
    const { data, error } = schema.safeParse(input);
    if (error) problems.push(`  ${name} ${input ? error.issues[0]?.message : 'is required'}`);
    // Undefined if invalid, in which case `result` is discarded.
    return data as Value;
  });
  if (problems.length > 0) {
    throw new Error(`Invalid settings (see .env.example):\n${problems.join('\n')}`);
  }
  return result;
}

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export const text = z.string();

export const positiveInteger = text
  .regex(/^[1-9]\d{0,8}$/, 'must be a positive integer')
  .transform(Number);

export const port = positiveInteger.refine((value) => value <= 65_535, 'must be a port number');

export const httpUrl = z
  .url({ protocol: /^https?$/, error: 'must be an http or https URL', abort: true })
  .transform((url) => url.replace(/\/$/, ''));

export const secureUrl = httpUrl.refine(
  (url) => url.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(url).hostname),
  'must use https, except on loopback',
);

export const phone = text.transform((input, context) => {
  const verdict = parsePhone(input);
  if (verdict.ok) return verdict.value;
  context.addIssue('must be a Korean phone number');
  return z.NEVER;
});

/** A comma-separated list. */
export function createListSchema<Item>(item: z.ZodType<Item, string>) {
  return text.transform((input) => input.split(',').map((part) => part.trim())).pipe(z.array(item));
}
